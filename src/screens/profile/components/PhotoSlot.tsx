import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconCircle} from '../../../components/IconCircle';
import {Photo} from '../../../components/Photo';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {PhotoUpload} from '../../../hooks/photos/usePhotoUploads';

interface PhotoSlotProps {
  /** 0 is the main photo. */
  index: number;
  upload: PhotoUpload | undefined;
  onPress: () => void;
}

function UploadOverlay({upload}: {upload: PhotoUpload}): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center px-3">
      <View className="absolute inset-0 bg-scrim opacity-60" />
      {upload.status === 'uploading' ? (
        <View className="h-1.5 w-full max-w-32 overflow-hidden rounded-full bg-on-scrim">
          <View
            className="h-full rounded-full bg-accent"
            style={{width: `${upload.progress * 100}%`}}
          />
        </View>
      ) : (
        <IconCircle icon="warning" tone="danger" size={40} />
      )}
    </View>
  );
}

export function PhotoSlot({
  index,
  upload,
  onPress,
}: PhotoSlotProps): ReactElement {
  const {t} = useTranslation();
  const isMain = index === 0;
  const className = `flex-1 overflow-hidden active:opacity-70 ${
    isMain ? 'rounded-card' : 'rounded-field'
  }`;

  if (upload === undefined) {
    return (
      <Pressable
        role="button"
        aria-label={t('profile.photos.add')}
        onPress={onPress}
        className={`${className} items-center justify-center gap-3 border-2 border-dashed border-border bg-surface`}>
        {isMain ? (
          <>
            <IconCircle icon="imageAdd" tone="accent" size={72} />
            <Text weight="bold">{t('profile.photos.add')}</Text>
          </>
        ) : (
          <Icon name="add" size={28} color="text-muted" />
        )}
      </Pressable>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t(`profile.photos.${upload.status}`, {position: index + 1})}
      onPress={onPress}
      className={className}>
      <Photo url={upload.previewUri} className="flex-1" />
      {upload.status !== 'uploaded' && <UploadOverlay upload={upload} />}
      {upload.status === 'uploaded' && (
        <View
          className={`absolute ${
            isMain ? 'right-3 top-3' : 'right-1.5 top-1.5'
          }`}>
          <IconCircle icon="edit" size={isMain ? 32 : 24} />
        </View>
      )}
      {isMain && (
        <View className="absolute bottom-3 left-3">
          <Tag label={t('profile.photos.main')} tone="accent" icon="star" />
        </View>
      )}
    </Pressable>
  );
}
