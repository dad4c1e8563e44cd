import * as ImagePicker from 'expo-image-picker';

import { compressPhoto } from '@/adapters/photos/compressPhoto';
import type { PhotoPicker, PhotoStorage } from '@/adapters/photos/photos';

// Quality 1 leaves compression to compressPhoto, so that a photo loses detail only once.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

export function createPhotoPicker(storage: PhotoStorage): PhotoPicker {
  async function countBytes(uri: string): Promise<number> {
    return (await storage.createUploadPart(uri)).size;
  }

  async function compressAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
    const uris: string[] = [];
    // Sequential, because one decoded 48-megapixel photo occupies about 190 MB.
    for (const asset of assets) uris.push(await compressPhoto(asset.uri, countBytes));
    return uris;
  }

  return {
    async takePhoto() {
      const { assets } = await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
      return compressAssets(assets ?? []);
    },
    async pickPhotos(limit) {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      });
      // A picker that is not the system photo picker can ignore selectionLimit.
      return compressAssets(assets?.slice(0, limit) ?? []);
    },
    async recoverPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? compressAssets(result.assets ?? []) : [];
    },
  };
}
