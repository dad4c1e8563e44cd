import { devicePhotoStorage } from '@/adapters/photos/devicePhotoStorage';

import { directoryUris, File, fileContents } from './fileSystemMock';

jest.mock('expo-file-system', () => require('./fileSystemMock'));

const SOURCE_URI = 'file:///cache/picked.jpg';
const STORED_URI = 'file:///documents/photos/a-0.jpg';

beforeEach(() => {
  directoryUris.clear();
  fileContents.clear();
  fileContents.set(SOURCE_URI, 'first');
});

test('a saved photo survives the removal of its source', async () => {
  await devicePhotoStorage.savePhoto(SOURCE_URI, 'a-0.jpg');
  fileContents.delete(SOURCE_URI);

  expect(await devicePhotoStorage.getPhotoUri('a-0.jpg')).toBe(STORED_URI);
});

test('saving to the same path replaces the photo', async () => {
  await devicePhotoStorage.savePhoto(SOURCE_URI, 'a-0.jpg');
  fileContents.set(SOURCE_URI, 'second');

  await devicePhotoStorage.savePhoto(SOURCE_URI, 'a-0.jpg');

  expect(fileContents.get(STORED_URI)).toBe('second');
});

test('saving a missing source rejects', async () => {
  await expect(devicePhotoStorage.savePhoto('file:///none', 'a-0.jpg')).rejects.toThrow();
});

test('deleting a photo is idempotent', async () => {
  await devicePhotoStorage.savePhoto(SOURCE_URI, 'a-0.jpg');

  await devicePhotoStorage.deletePhoto('a-0.jpg');

  expect(await devicePhotoStorage.getPhotoUri('a-0.jpg')).toBeNull();
});

test("the upload part is expo-file-system's File", async () => {
  expect(await devicePhotoStorage.createUploadPart(SOURCE_URI)).toStrictEqual(new File(SOURCE_URI));
});
