import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {useWindowClass} from '../../components/useWindowClass';
import {useProfileForm} from '../../hooks/profile/useProfileForm';
import {useProfileDraftStore} from '../../store/profileDraft';
import {FormHeading} from '../common/FormHeading';
import {InvalidFieldsHint} from '../common/InvalidFieldsHint';
import {BasicFields} from './components/BasicFields';
import {BioField} from './components/BioField';
import {ClubGridField} from './components/ClubFields';
import {FanFields} from './components/FanFields';
import {LeaveSetupSheet} from './components/LeaveSetupSheet';
import {PhotoField} from './components/PhotoField';
import {SaveProfileFooter} from './components/SaveProfileFooter';
import {SetupHeader} from './components/SetupHeader';

const STEPS = [
  {
    name: 'basics',
    fieldNames: ['nickname', 'gender', 'birth_year', 'prefecture_code'],
  },
  {name: 'club', fieldNames: ['club_id']},
  {name: 'fan', fieldNames: ['fan_level', 'favourite_player']},
  {name: 'introduction', fieldNames: ['bio']},
] as const;

/** Saving the profile moves the user to the signed-in area. */
export function ProfileSetupScreen(): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useWindowClass();
  const profileForm = useProfileForm(useProfileDraftStore.getState());
  const {form, photoUploads} = profileForm;
  const {errors} = form.formState;
  const [stepIndex, setStepIndex] = useState(0);
  const [isLeaving, setIsLeaving] = useState(false);
  const step = STEPS[stepIndex];

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => useProfileDraftStore.setState(values),
      }),
    [form],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setStepIndex(Math.max(0, stepIndex - 1));
          return stepIndex > 0;
        },
      );
      return (): void => subscription.remove();
    }, [stepIndex]),
  );

  async function advanceStep(): Promise<void> {
    // A touched field is validated on each change, so its error clears when it is corrected.
    for (const name of step.fieldNames) {
      form.setValue(name, form.getValues(name), {shouldTouch: true});
    }
    if (await form.trigger(step.fieldNames)) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <>
      {/* The key resets the scroll position for each step. */}
      <FormScreen
        key={step.name}
        header={
          <SetupHeader
            stepIndex={stepIndex}
            stepCount={STEPS.length}
            onBack={() =>
              stepIndex === 0 ? setIsLeaving(true) : setStepIndex(stepIndex - 1)
            }
          />
        }
        footer={
          step.name === 'introduction' ? (
            <SaveProfileFooter
              label={t('profile.setup.finish')}
              profileForm={profileForm}
            />
          ) : (
            <>
              {step.fieldNames.some(name => name in errors) && (
                <InvalidFieldsHint />
              )}
              <Button
                variant="inverse"
                label={t('common.next')}
                onPress={advanceStep}
              />
            </>
          )
        }>
        <FormHeading
          title={t(`profile.setup.${step.name}`)}
          description={
            isShort ? undefined : t(`profile.setup.descriptions.${step.name}`)
          }
        />
        {step.name === 'basics' && <BasicFields control={form.control} />}
        {step.name === 'club' && <ClubGridField control={form.control} />}
        {step.name === 'fan' && <FanFields control={form.control} />}
        {step.name === 'introduction' && (
          <>
            <PhotoField photoUploads={photoUploads} />
            <BioField control={form.control} />
          </>
        )}
      </FormScreen>
      <LeaveSetupSheet isOpen={isLeaving} onClose={() => setIsLeaving(false)} />
    </>
  );
}
