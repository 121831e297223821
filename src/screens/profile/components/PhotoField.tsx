import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionSheet, type SheetAction} from '../../../components/ActionSheet';
import {Field} from '../../../components/Field';
import type {
  PhotoUpload,
  PhotoUploads,
} from '../../../hooks/photos/usePhotoUploads';
import {MAX_PHOTO_COUNT} from '../../../validation/profile';
import {PhotoPermissionSheet} from '../../common/PhotoPermissionSheet';
import {PhotoCropper} from './PhotoCropper';
import {PhotoSlot} from './PhotoSlot';

const SLOT_INDEXES = Array.from({length: MAX_PHOTO_COUNT}, (_, index) => index);

/** The main photo beside the other three. Pressing a photo offers to reorder or remove it. */
export function PhotoField({
  photoUploads,
}: {
  photoUploads: PhotoUploads;
}): ReactElement {
  const {t} = useTranslation();
  const {uploads, cropRequest, addPhoto, movePhoto, removePhoto} = photoUploads;
  const [selectedKey, setSelectedKey] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedUpload = uploads.find(upload => upload.key === selectedKey);

  function listActions(upload: PhotoUpload): SheetAction[] {
    const index = uploads.indexOf(upload);
    const moveTo = (targetIndex: number) => (): void =>
      movePhoto(upload.key, targetIndex);
    const actions: (SheetAction | false)[] = [
      upload.status === 'failed' && {
        label: t('profile.photos.retry'),
        icon: 'retry',
        onPress: upload.retry,
      },
      index > 0 && {
        label: t('profile.photos.makeMain'),
        icon: 'star',
        onPress: moveTo(0),
      },
      index > 1 && {
        label: t('profile.photos.moveEarlier'),
        icon: 'up',
        onPress: moveTo(index - 1),
      },
      index < uploads.length - 1 && {
        label: t('profile.photos.moveLater'),
        icon: 'down',
        onPress: moveTo(index + 1),
      },
      {
        label: t('profile.photos.remove'),
        icon: 'trash',
        isDestructive: true,
        onPress: () => removePhoto(upload.key),
      },
    ];
    return actions.filter(action => action !== false);
  }

  function handleSlotPress(index: number): void {
    if (index < uploads.length) {
      setSelectedKey(uploads[index].key);
      setIsMenuOpen(true);
    } else {
      void addPhoto();
    }
  }

  const [mainSlot, ...otherSlots] = SLOT_INDEXES.map(index => (
    <PhotoSlot
      key={index}
      index={index}
      upload={uploads[index]}
      onPress={() => handleSlotPress(index)}
    />
  ));
  const hasFailure = uploads.some(upload => upload.status === 'failed');

  return (
    <Field
      label={t('profile.photos.label')}
      hint={uploads.length > 0 ? t('profile.photos.hint') : undefined}
      error={hasFailure ? t('profile.photos.failure') : undefined}>
      <View className="flex-row gap-2">
        <View className="aspect-square w-3/4">{mainSlot}</View>
        <View className="flex-1 gap-2">{otherSlots}</View>
      </View>
      <ActionSheet
        title={t('profile.photos.menuTitle')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={selectedUpload ? listActions(selectedUpload) : []}
      />
      {cropRequest && (
        <PhotoCropper key={cropRequest.uri} request={cropRequest} />
      )}
      <PhotoPermissionSheet photoUploads={photoUploads} />
    </Field>
  );
}
