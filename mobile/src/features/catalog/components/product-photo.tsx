import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { onServer } from '@/config/server-address';

export function ProductPhoto({ url, side }: { url: string | null; side: number }) {
  const size = { width: side, height: side };
  return (
    <View aria-hidden className="items-center justify-center overflow-hidden rounded-2xl bg-grey-tint" style={size}>
      {url ? (
        <Image source={{ uri: onServer(url) }} recyclingKey={url} accessibilityLabel="" style={size} />
      ) : (
        <Icon name="image-outline" size={side / 2.5} color="hint" />
      )}
    </View>
  );
}
