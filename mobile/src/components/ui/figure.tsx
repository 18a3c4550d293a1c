import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme';
import { IconCircle, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const LONG_FIGURE = 11;
const LONG_HEADLINE = 13;

/** Figure cards side by side. One whose number needs the room moves to a row of its own. */
export const Figures = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap gap-3">{children}</View>
);

export function Figure({
  icon,
  tone,
  value,
  label,
  onPress,
}: {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress?: () => unknown;
}) {
  const width = value.length > LONG_FIGURE ? 'basis-full' : value.length > 5 ? 'basis-[44%]' : 'basis-[28%]';
  return (
    <Tappable
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      tabIndex={onPress ? 0 : -1}
      className={`grow items-center gap-1 rounded-2xl border border-line bg-card px-1 py-3 ${width} ${onPress ? 'active:bg-grey-tint' : ''}`}
    >
      <IconCircle name={icon} tone={tone} size="small" />
      {/* In the order of the spoken name, though drawn the other way up. */}
      <View className="max-w-full flex-col-reverse gap-1">
        <Text kind="caption" className="text-center">
          {label}
        </Text>
        <Text kind="title" className="text-center">
          {value}
        </Text>
      </View>
    </Tappable>
  );
}

/** The one figure that a section is about. */
export const Headline = ({ label, value }: { label: string; value: string }) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} className="gap-1">
    <Text kind="label" tone="muted">
      {label}
    </Text>
    <Text kind={value.length > LONG_HEADLINE ? 'title' : 'display'}>{value}</Text>
  </View>
);
