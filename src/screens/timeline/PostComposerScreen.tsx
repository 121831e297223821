import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {usePhotoUser} from '../../hooks/session/usePhotoUser';
import {usePostForm} from '../../hooks/timeline/usePostForm';
import {ApiError} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {PhotoPermissionSheet} from '../common/PhotoPermissionSheet';
import {SubmissionConflictSheet} from '../common/SubmissionConflictSheet';
import {PhotoAttachment} from './components/PhotoAttachment';
import {PostBodyInput} from './components/PostBodyInput';
import {TopicChip} from './components/TopicChip';

/** The server purges an upload after 24 hours, which a stored draft can outlast. */
function isExpiredPhotoError(error: unknown): boolean {
  return error instanceof ApiError && 'photo_id' in error.fieldErrors;
}

export function PostComposerScreen({
  navigation,
  route,
}: ScreenProps<'PostComposer'>): ReactElement {
  const {t} = useTranslation();
  const author = usePhotoUser();
  const {form, photoUploads, conflict, submitForm, isPending, formError} =
    usePostForm(route.params?.clubId ?? author?.club_id, handlePosted);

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
      <View className="gap-2">
        <Card className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            {author && <Avatar user={author} size={44} />}
            <View className="shrink">
              <TopicChip control={form.control} isDisabled={isPending} />
            </View>
          </View>
          <PostBodyInput control={form.control} isReadOnly={isPending} />
          <PhotoAttachment photoUploads={photoUploads} isDisabled={isPending} />
        </Card>
        <View className="flex-row items-center gap-1.5 px-2">
          <Icon name="globe" size={16} color="text-muted" />
          <Text variant="caption" color="text-muted" className="shrink">
            {t('timeline.composer.hint')}
          </Text>
        </View>
      </View>
      <PhotoPermissionSheet photoUploads={photoUploads} />
      <SubmissionConflictSheet
        itemType="post"
        conflict={conflict}
        submitForm={submitForm}
      />
    </FormScreen>
  );
}
