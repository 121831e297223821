import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const FONT_FILE_NAMES = [
  'Poppins-Regular.ttf',
  'Poppins-SemiBold.ttf',
  'Poppins-Bold.ttf',
];

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}
