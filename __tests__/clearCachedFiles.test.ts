import {File, Paths} from 'expo-file-system';
import {Image} from 'expo-image';
import {clearCachedFiles} from '../src/services/native/clearCachedFiles';

jest.mock('expo-image', () => ({
  Image: {clearDiskCache: jest.fn(), clearMemoryCache: jest.fn()},
}));
jest.mock('expo-file-system', () => ({
  File: class {},
  Paths: {cache: {list: jest.fn(() => [])}},
}));

it('clears both image caches', async () => {
  await clearCachedFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

it("deletes the export and converted photos, but no other library's directory", async () => {
  const deletedNames: string[] = [];
  const createEntry = (name: string) => ({
    name,
    delete: () => deletedNames.push(name),
  });
  Paths.cache.list.mockReturnValue([
    Object.assign(new File(), createEntry('tonaseki-data.json')),
    createEntry('ImageManipulator'),
    createEntry('http-cache'),
  ]);

  await clearCachedFiles();

  expect(deletedNames).toEqual(['tonaseki-data.json', 'ImageManipulator']);
});
