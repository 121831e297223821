import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {useProfileForm} from '../../hooks/profile/useProfileForm';
import {useMe} from '../../hooks/session/useMe';
import type {ScreenProps} from '../../utils/navigation';
import {DiscardGuard} from '../common/DiscardGuard';
import {BasicFields} from './components/BasicFields';
import {BioField} from './components/BioField';
import {ClubSelectField} from './components/ClubFields';
import {FanFields} from './components/FanFields';
import {PhotoField} from './components/PhotoField';
import {SaveProfileFooter} from './components/SaveProfileFooter';

function SectionHeading({title}: {title: string}): ReactElement {
  return (
    <Text role="heading" variant="title" className="-mb-1 mt-3">
      {title}
    </Text>
  );
}

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const {t} = useTranslation();
  const {
    photos = [],
    photo_ids: savedPhotoIds = [],
    ...savedValues
  } = useMe().data?.profile ?? {};
  const profileForm = useProfileForm(savedValues, photos);
  const {form, photoUploads, isSaved} = profileForm;
  const hasPhotoChanges =
    photoUploads.uploads.map(upload => upload.key).join() !==
    savedPhotoIds.join();
  const hasChanges = form.formState.isDirty || hasPhotoChanges;

  useEffect(() => {
    if (isSaved) {
      showToast({type: 'success', message: t('profile.edit.saved')});
      navigation.goBack();
    }
  }, [isSaved, navigation, t]);

  return (
    <FormScreen
      header={<StackHeader title={t('profile.edit.title')} />}
      footer={
        <SaveProfileFooter label={t('common.save')} profileForm={profileForm} />
      }>
      <PhotoField photoUploads={photoUploads} />
      <BioField control={form.control} />
      <SectionHeading title={t('profile.edit.basics')} />
      <BasicFields control={form.control} />
      <SectionHeading title={t('profile.edit.baseball')} />
      <ClubSelectField control={form.control} />
      <FanFields control={form.control} />
      <DiscardGuard hasChanges={hasChanges && !isSaved} />
    </FormScreen>
  );
}
