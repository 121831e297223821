import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoLibrary, PhotoSelection} from '../appServices';

async function pickPhoto(): Promise<PhotoSelection> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    // Lets iOS transcode HEIC and RAW photos.
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return {outcome: 'cancelled'};
  }
  if (response.errorCode === 'permission') {
    return {outcome: 'denied'};
  }
  const uri = response.assets?.[0]?.uri;
  return uri === undefined ? {outcome: 'failed'} : {outcome: 'selected', uri};
}

export const systemPhotoLibrary: PhotoLibrary = {pickPhoto};
