import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/showToast';
import type {Photo} from '../../services/api/types';
import {uploadPhoto} from '../../services/api/uploadPhoto';
import {useServices} from '../../services/appServices';
import {
  convertToJpeg,
  readPhotoSize,
  type CropArea,
  type PhotoSize,
} from '../../services/photoConversion';
import {showErrorToast} from '../showErrorToast';

/** A `square` photo is cropped by the user before its upload. */
export type PhotoShape = 'square' | 'original';

export interface CropRequest {
  uri: string;
  size: PhotoSize;
  confirmCrop: (area: CropArea) => void;
  cancelCrop: () => void;
}

export type PhotoUpload = {
  key: string;
  /** A local file for a new photo, the thumbnail's path for a stored one. */
  previewUri: string;
} & (
  | {status: 'uploading'; progress: number}
  | {status: 'failed'; retry: () => void}
  | {status: 'uploaded'; photo: Photo}
);

export interface PhotoUploads {
  uploads: PhotoUpload[];
  /** The photos that the server has stored, in display order. */
  photos: Photo[];
  /** True while an upload is in progress or has failed. */
  hasUnfinishedUpload: boolean;
  /** The picked photo that waits for its crop area. */
  cropRequest: CropRequest | null;
  isPermissionDenied: boolean;
  dismissPermissionNotice: () => void;
  /** Opens the library, then converts and uploads the selected photo. */
  addPhoto: () => Promise<void>;
  removePhoto: (key: string) => void;
  movePhoto: (key: string, targetIndex: number) => void;
}

function toStoredUpload(photo: Photo): PhotoUpload {
  return {
    key: photo.id,
    previewUri: photo.thumbnail_url,
    status: 'uploaded',
    photo,
  };
}

/** Manages an ordered list of photos, each picked, converted to JPEG and uploaded. */
export function usePhotoUploads(
  shape: PhotoShape,
  initialPhotos: Photo[] = [],
): PhotoUploads {
  const {t} = useTranslation();
  const {photoLibrary} = useServices();
  const [uploads, setUploads] = useState(() =>
    initialPhotos.map(toStoredUpload),
  );
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [cropRequest, setCropRequest] = useState<CropRequest | null>(null);

  function replaceUpload(next: PhotoUpload): void {
    setUploads(current =>
      current.map(upload => (upload.key === next.key ? next : upload)),
    );
  }

  function removePhoto(key: string): void {
    setUploads(current => current.filter(upload => upload.key !== key));
  }

  function movePhoto(key: string, targetIndex: number): void {
    setUploads(current => {
      const reordered = current.filter(upload => upload.key !== key);
      reordered.splice(
        targetIndex,
        0,
        ...current.filter(upload => upload.key === key),
      );
      return reordered;
    });
  }

  function showUnreadableToast(): void {
    showToast({type: 'error', message: t('errors.photoUnreadable')});
  }

  async function convertAndUpload(uri: string, area?: CropArea): Promise<void> {
    const key = randomUUID();
    setUploads(current => [
      ...current,
      {key, previewUri: uri, status: 'uploading', progress: 0},
    ]);
    const jpeg = await convertToJpeg(uri, area).catch(() => null);
    photoLibrary.deleteCopy(uri);
    if (jpeg === null) {
      removePhoto(key);
      showUnreadableToast();
      return;
    }
    const identity = {key, previewUri: jpeg.uri};
    const setProgress = (progress: number): void =>
      replaceUpload({...identity, status: 'uploading', progress});
    const sendPhoto = async (): Promise<void> => {
      setProgress(0);
      try {
        const photo = await uploadPhoto(jpeg.bytes, setProgress);
        replaceUpload({...identity, status: 'uploaded', photo});
      } catch (error) {
        replaceUpload({...identity, status: 'failed', retry: sendPhoto});
        showErrorToast(error);
      }
    };
    await sendPhoto();
  }

  async function requestCrop(uri: string): Promise<void> {
    const size = await readPhotoSize(uri).catch(() => null);
    if (size === null) {
      photoLibrary.deleteCopy(uri);
      showUnreadableToast();
      return;
    }
    setCropRequest({
      uri,
      size,
      confirmCrop: area => {
        setCropRequest(null);
        void convertAndUpload(uri, area);
      },
      cancelCrop: () => {
        setCropRequest(null);
        photoLibrary.deleteCopy(uri);
      },
    });
  }

  async function addPhoto(): Promise<void> {
    const selection = await photoLibrary.pickPhoto();
    setIsPermissionDenied(selection.outcome === 'denied');
    if (selection.outcome === 'failed') {
      showUnreadableToast();
    } else if (selection.outcome === 'selected') {
      await (shape === 'square'
        ? requestCrop(selection.uri)
        : convertAndUpload(selection.uri));
    }
  }

  const photos = uploads.flatMap(upload =>
    upload.status === 'uploaded' ? [upload.photo] : [],
  );
  return {
    uploads,
    photos,
    hasUnfinishedUpload: photos.length < uploads.length,
    cropRequest,
    isPermissionDenied,
    dismissPermissionNotice: () => setIsPermissionDenied(false),
    addPhoto,
    removePhoto,
    movePhoto,
  };
}
