import { View } from 'react-native';
import { Tappable, Text } from '@/components/ui';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? <Text kind="small">{hint}</Text> : null}
      </View>
      <View className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-brand' : 'items-start bg-hint'}`}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tappable>
  );
}
