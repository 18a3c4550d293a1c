import { limits } from '@backoffice/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

/** A camera's photo is often HEIC or over 5 MB, and the server takes neither. */
export async function photoFileOf(asset: ImagePickerAsset): Promise<Blob> {
  const editor = ImageManipulator.manipulate(asset.uri);
  const image = await (
    asset.width > limits.photoSide ? editor.resize({ width: limits.photoSide }) : editor
  ).renderAsync();
  // Saved as JPEG, a transparent background could turn black.
  const { uri } = await image.saveAsync({
    format: asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.9,
  });
  editor.release();
  image.release();
  return new File(uri);
}
