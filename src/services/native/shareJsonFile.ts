import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

/**
 * Opens the system's share sheet. The file stays in the app's cache, because on
 * Android the receiving app can read it after `shareAsync` has resolved.
 */
export async function shareJsonFile(
  fileName: string,
  json: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({overwrite: true});
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}
