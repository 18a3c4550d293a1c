import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme';
import { Icon, IconCircle, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export function Section({
  title,
  detail,
  action,
  children,
}: {
  title?: string;
  detail?: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <View className="gap-4 rounded-3xl border border-line bg-card p-5">
      {title ? (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text kind="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {detail ? <Text kind="small">{detail}</Text> : null}
          </View>
          {action}
        </View>
      ) : null}
      {children}
    </View>
  );
}

/** A label and its value on one line. A long value drops to the next. */
export function Fact({
  label,
  value,
  strong,
  struck,
}: {
  label: string;
  value: string;
  strong?: boolean;
  struck?: boolean;
}) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text struck={struck} kind={strong ? 'strong' : 'small'} className="max-w-full">
        {label}
      </Text>
      <Text struck={struck} kind={strong ? 'strong' : 'body'} selectable className="max-w-full grow text-right">
        {value}
      </Text>
    </View>
  );
}

/** A row inside a section that leads somewhere. */
export function LinkRow({
  icon,
  tone,
  label,
  detail,
  onPress,
}: {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  onPress: () => unknown;
}) {
  return (
    <Tappable
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <IconCircle name={icon} tone={tone} size="small" />
      <View className="flex-1">
        <Text>{label}</Text>
        {detail ? <Text kind="small">{detail}</Text> : null}
      </View>
      <Icon name="chevron-forward" color="hint" />
    </Tappable>
  );
}
