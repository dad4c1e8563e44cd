import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from '@/adapters/photos/createPhotoPicker';

import { createFakeAdapters } from '../support/fakeAdapters';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// A source URI is "<width>x<height>"; a saved URI is "<width>x<height>@<quality>.<format>".
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let [width = 0, height = 0] = uri.split('x').map(Number);
      return {
        release() {},
        resize(size: { width?: number; height?: number }) {
          const scale = size.width ? size.width / width : size.height! / height;
          [width, height] = [Math.round(width * scale), Math.round(height * scale)];
        },
        renderAsync: async () => ({
          width,
          height,
          release() {},
          saveAsync: async ({ compress, format }: Record<string, string>) => ({
            uri: `${width}x${height}@${compress}.${format}`,
          }),
        }),
      };
    },
  },
}));

const imagePicker = jest.mocked(ImagePicker);

function createResult(...uris: string[]) {
  return { canceled: false as const, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

function createPicker(...byteCounts: number[]) {
  const { photoStorage } = createFakeAdapters();
  for (const size of byteCounts) {
    photoStorage.createUploadPart.mockResolvedValueOnce({ size } as Blob);
  }
  return createPhotoPicker(photoStorage);
}

test.each([
  ['4000x3000', '1600x1200'],
  ['3000x4000', '1200x1600'],
  ['1600x1600', '1600x1600'],
  ['800x600', '800x600'],
])('a %s photo becomes a %s JPEG', async (sourceSize, expectedSize) => {
  imagePicker.launchCameraAsync.mockResolvedValue(createResult(sourceSize));

  expect(await createPicker().takePhoto()).toEqual([`${expectedSize}@0.8.jpeg`]);
});

test('lowers the quality until the file is at most 1,500,000 bytes', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(createResult('800x600'));

  expect(await createPicker(1_500_001, 1_500_000).takePhoto()).toEqual(['800x600@0.6.jpeg']);
});

test('rejects a photo that is too large at the lowest quality', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(createResult('800x600'));

  await expect(createPicker(2e6, 2e6, 2e6, 2e6).takePhoto()).rejects.toThrow('1500000 bytes');
});

test('returns no photos when the user cancels', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPicker().pickPhotos(5)).toEqual([]);
});

test('enforces the limit when the picker ignores it', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('1x1', '2x2', '3x3'));

  expect(await createPicker().pickPhotos(2)).toEqual(['1x1@0.8.jpeg', '2x2@0.8.jpeg']);
});

test('recovers and compresses a result that outlived the activity', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(createResult('3200x1600'));

  expect(await createPicker().recoverPhotos()).toEqual(['1600x800@0.8.jpeg']);
});

test.each([[null], [{ code: 'E_FAILED', message: 'Failed' }]])(
  'recovers nothing from the pending result %j',
  async (pendingResult) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await createPicker().recoverPhotos()).toEqual([]);
  }
);
