import {File, Paths} from 'expo-file-system';
import {Image} from 'expo-image';

/** Where expo-image-manipulator saves converted photos. */
const CONVERTED_PHOTO_DIRECTORY = 'ImageManipulator';

/**
 * Deletes downloaded and converted photos, and the files at the top of the cache
 * directory: the data export and, on Android, the photo picker's copies. Other
 * directories belong to libraries that have them open.
 */
export async function clearCachedFiles(): Promise<void> {
  await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File || entry.name === CONVERTED_PHOTO_DIRECTORY) {
      entry.delete();
    }
  }
}
