import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import type {PhotoUploads} from '../../../hooks/photos/usePhotoUploads';
import {PhotoFallback} from './PhotoFallback';

function UploadProgress({progress}: {progress: number}): ReactElement {
  const {t} = useTranslation();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('timeline.photo.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 w-40 overflow-hidden rounded-full bg-on-scrim">
      <View
        className="h-full rounded-full bg-accent"
        style={{width: `${percentage}%`}}
      />
    </View>
  );
}

interface PhotoAttachmentProps {
  photoUploads: PhotoUploads;
  isDisabled: boolean;
}

/** The preview of the composer's one photo, with its upload state. */
export function PhotoAttachment({
  photoUploads,
  isDisabled,
}: PhotoAttachmentProps): ReactElement | null {
  const {t} = useTranslation();
  const upload = photoUploads.uploads.at(0);

  if (upload === undefined) {
    return null;
  }
  return (
    <View className="h-52 overflow-hidden rounded-field">
      <Photo
        url={upload.previewUri}
        label={t('timeline.photo.attached')}
        fallback={<PhotoFallback />}
        className="flex-1"
      />
      {upload.status !== 'uploaded' && (
        <View className="absolute inset-0 items-center justify-center gap-3 px-4">
          <View className="absolute inset-0 bg-scrim opacity-70" />
          <Text variant="label" color="on-scrim" className="text-center">
            {t(`timeline.photo.${upload.status}`)}
          </Text>
          {upload.status === 'uploading' ? (
            <UploadProgress progress={upload.progress} />
          ) : (
            <Button
              size="small"
              icon="retry"
              label={t('common.retry')}
              onPress={upload.retry}
            />
          )}
        </View>
      )}
      <IconButton
        icon="trash"
        variant="surface"
        label={t('timeline.photo.remove')}
        isDisabled={isDisabled}
        onPress={() => photoUploads.removePhoto(upload.key)}
        className="absolute right-2 top-2"
      />
    </View>
  );
}
