import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '../../../components/Field';
import {FormTextField} from '../../../components/FormTextField';
import {IconCircle} from '../../../components/IconCircle';
import {ListSection} from '../../../components/ListSection';
import {OptionRow} from '../../../components/OptionRow';
import {useErrorText} from '../../../components/useErrorText';
import {FAN_LEVELS, MAX_PLAYER_NAME_LENGTH} from '../../../validation/profile';
import type {ProfileFieldProps} from './BasicFields';

const FAN_LEVEL_ICONS = {
  beginner: {icon: 'sun', tone: 'secondary'},
  regular: {icon: 'ticket', tone: 'accent'},
  devoted: {icon: 'flag', tone: 'like'},
} as const;

/** Fan level and favourite player. */
export function FanFields({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'fan_level'});
  const error = useErrorText(fieldState.error);

  return (
    <>
      <Field label={t('profile.fanLevel')} error={error}>
        <View role="radiogroup" aria-label={t('profile.fanLevel')}>
          <ListSection>
            {FAN_LEVELS.map(level => (
              <OptionRow
                key={level}
                label={t(`components.fanLevel.${level}`)}
                description={t(`profile.fanLevelDescription.${level}`)}
                leading={<IconCircle {...FAN_LEVEL_ICONS[level]} size={44} />}
                isSelected={field.value === level}
                onPress={() => field.onChange(level)}
              />
            ))}
          </ListSection>
        </View>
      </Field>
      <FormTextField
        control={control}
        name="favourite_player"
        icon="star"
        label={t('profile.favouritePlayer')}
        placeholder={t('profile.favouritePlayerPlaceholder')}
        hint={t('profile.favouritePlayerHint')}
        characterLimit={MAX_PLAYER_NAME_LENGTH}
        returnKeyType="done"
      />
    </>
  );
}
