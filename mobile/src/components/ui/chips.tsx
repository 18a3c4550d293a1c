import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** With an icon it is a button, such as one that opens a sheet. Otherwise it is one of a `Chips` group. */
export function Chip({
  label,
  selected,
  icon,
  onPress,
}: {
  label: string;
  selected: boolean;
  icon?: IconName;
  onPress: () => unknown;
}) {
  return (
    <Tappable
      role={icon ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={icon ? undefined : selected}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={`min-w-11 max-w-64 flex-row items-center justify-center gap-1.5 rounded-[20px] border px-4 py-2 ${selected ? 'border-brand bg-brand' : 'border-line bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} color={selected ? 'white' : 'muted'} />}
        <Text kind="label" tone={selected ? 'white' : 'muted'} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. Wraps, unless it is in a `ChipRow`. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A sideways scrolling row of filters. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
