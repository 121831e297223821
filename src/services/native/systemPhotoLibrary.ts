import {File} from 'expo-file-system';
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

/** The copy is the full-size original with its location data, in the app's temporary or cache directory. */
function deleteCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system may already have purged the directory.
  }
}

export const systemPhotoLibrary: PhotoLibrary = {pickPhoto, deleteCopy};
