import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const kinds = {
  main: { box: 'min-h-14 bg-brand', tone: 'white' },
  outline: { box: 'min-h-12 border border-line bg-card', tone: 'ink' },
  danger: { box: 'min-h-12 bg-red-tint', tone: 'red' },
  link: { box: 'min-h-11', tone: 'red' },
} as const;

interface Props {
  label: string;
  onPress: () => unknown;
  /** One `main` a screen. */
  kind?: keyof typeof kinds;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({ label, onPress, kind = 'main', icon, busy, disabled, className = '' }: Props) {
  const { box, tone } = kinds[kind];
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`justify-center overflow-hidden rounded-2xl px-3 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {kind === 'main' && (
        <LinearGradient
          colors={[palette['brand-bright'], palette.brand]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="flex-row items-center justify-center gap-2">
        {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} color={tone} />}
        <Text kind="strong" tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const iconKinds = {
  plain: { box: 'h-11 w-11 rounded-full', color: 'muted' },
  soft: { box: 'h-11 w-11 rounded-full bg-grey-tint', color: 'ink' },
  onBrand: { box: 'h-11 w-11 rounded-full bg-white/15', color: 'white' },
  add: { box: 'h-12 w-12 rounded-2xl bg-brand', color: 'white' },
} as const;

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'plain',
  disabled,
  repeats,
}: IconAction & { kind?: keyof typeof iconKinds; disabled?: boolean; repeats?: boolean }) {
  const { box, color } = iconKinds[kind];
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`items-center justify-center active:opacity-60 ${box} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={kind === 'add' ? 28 : 22} color={color} />
    </Tappable>
  );
}
