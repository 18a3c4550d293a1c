import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { palette, tints, type Tone } from '@/theme';
import { Text } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: keyof typeof palette;
}) {
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}

const circles = { small: ['h-9 w-9', 18], medium: ['h-12 w-12', 24], large: ['h-20 w-20', 38] } as const;

export function IconCircle({
  name,
  tone = 'red',
  size = 'medium',
}: {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof circles;
}) {
  const [box, glyph] = circles[size];
  return (
    <View className={`items-center justify-center rounded-full ${box} ${tints[tone]}`}>
      <Icon name={name} size={glyph} color={tone} />
    </View>
  );
}

export function Initial({ of, onBrand }: { of: string; onBrand?: boolean }) {
  return (
    <View
      aria-hidden
      className={`h-12 w-12 items-center justify-center rounded-full ${onBrand ? 'bg-ink/20' : tints.red}`}
    >
      <Text kind="heading" tone={onBrand ? 'white' : 'red'} maxFontSizeMultiplier={1.2}>
        {Array.from(of.trim())[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
