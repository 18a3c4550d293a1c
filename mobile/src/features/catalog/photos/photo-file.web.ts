import type { ImagePickerAsset } from 'expo-image-picker';

/** A browser's picker hands over the file itself. */
export const photoFileOf = (asset: ImagePickerAsset): Promise<Blob> => Promise.resolve(asset.file ?? new Blob());
