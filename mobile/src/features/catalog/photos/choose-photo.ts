import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { photoFileOf } from './photo-file';

/** Asks for the photo library only now, when a photo is being added. */
export async function choosePhoto(): Promise<Blob | 'denied' | 'cancelled'> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';
  // iOS always crops square, and Android to the aspect. A browser does not crop, so there the server does.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] });
  return assets?.[0] ? photoFileOf(assets[0]) : 'cancelled';
}
