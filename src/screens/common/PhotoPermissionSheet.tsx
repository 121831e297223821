import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {PhotoUploads} from '../../hooks/photos/usePhotoUploads';
import {useServices} from '../../services/appServices';

/** Opens when the photo library denies access, and leads to the device settings. */
export function PhotoPermissionSheet({
  photoUploads,
}: {
  photoUploads: PhotoUploads;
}): ReactElement {
  const {t} = useTranslation();
  const {deviceSettings} = useServices();

  function openSettings(): void {
    photoUploads.dismissPermissionNotice();
    void deviceSettings.openSettings();
  }

  return (
    <ConfirmSheet
      isOpen={photoUploads.isPermissionDenied}
      onClose={photoUploads.dismissPermissionNotice}
      icon="image"
      title={t('errors.photoPermission.title')}
      message={t('errors.photoPermission.message')}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('components.later')}
      onConfirm={openSettings}
    />
  );
}
