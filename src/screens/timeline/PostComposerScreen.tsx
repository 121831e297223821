import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ClubBadge} from '../../components/ClubBadge';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {SelectField} from '../../components/SelectField';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {useMe} from '../../hooks/session/useMe';
import {usePostForm} from '../../hooks/timeline/usePostForm';
import {ApiError} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {MAX_POST_LENGTH} from '../../validation/timeline';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {PhotoPermissionSheet} from '../common/PhotoPermissionSheet';
import {PhotoAttachment} from './components/PhotoAttachment';
import {useOrderedClubs} from '../common/useOrderedClubs';

/** The server purges an upload after 24 hours, which a stored draft can outlast. */
function isExpiredPhotoError(error: unknown): boolean {
  return error instanceof ApiError && 'photo_id' in error.fieldErrors;
}

export function PostComposerScreen({
  navigation,
  route,
}: ScreenProps<'PostComposer'>): ReactElement {
  const {t} = useTranslation();
  const clubs = useOrderedClubs();
  const ownClubId = useMe().data?.profile?.club_id;
  const {form, photoUploads, submitForm, isPending, formError} = usePostForm(
    route.params?.clubId ?? ownClubId,
    handlePosted,
  );
  const {field: clubField} = useController({
    control: form.control,
    name: 'club_id',
  });

  function handlePosted(): void {
    showToast({type: 'success', message: t('timeline.composer.posted')});
    // The user can have left while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      header={<StackHeader title={t('timeline.composer.title')} />}
      footer={
        <>
          {isExpiredPhotoError(formError) ? (
            <Notice tone="danger" message={t('timeline.photo.expired')} />
          ) : (
            <FormErrorNotice error={formError} />
          )}
          <View className="flex-row items-center gap-3">
            <IconButton
              icon="imageAdd"
              size={52}
              label={t('timeline.photo.add')}
              isDisabled={isPending || photoUploads.uploads.length > 0}
              onPress={photoUploads.addPhoto}
            />
            <Button
              label={t('timeline.composer.submit')}
              isPending={isPending}
              isDisabled={photoUploads.hasUnfinishedUpload}
              onPress={submitForm}
              className="flex-1"
            />
          </View>
        </>
      }>
      <FormTextField
        control={form.control}
        name="body"
        multiline
        autoFocus
        readOnly={isPending}
        label={t('timeline.composer.bodyLabel')}
        placeholder={t('timeline.composer.placeholder')}
        hint={t('timeline.composer.hint')}
        characterLimit={MAX_POST_LENGTH}
      />
      <SelectField
        label={t('timeline.composer.topicLabel')}
        options={clubs.map(club => ({
          value: club.id,
          label: club.name,
          leading: <ClubBadge clubId={club.id} size={24} />,
        }))}
        value={clubField.value}
        onChange={clubField.onChange}
        isDisabled={isPending}
      />
      <PhotoAttachment photoUploads={photoUploads} isDisabled={isPending} />
      <PhotoPermissionSheet photoUploads={photoUploads} />
    </FormScreen>
  );
}
