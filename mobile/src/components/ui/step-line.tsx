import { View } from 'react-native';
import type { Tone } from '@/theme';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';

export interface Step {
  title: string;
  detail?: string;
  /** A tick, unless given. */
  icon?: IconName;
  tone?: Tone;
}

/** A history, as a vertical line of steps. */
export function StepLine({ steps }: { steps: Step[] }) {
  return (
    <View>
      {steps.map(({ title, detail, icon = 'checkmark', tone = 'green' }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} className="flex-row gap-3">
            <View className="items-center">
              <IconCircle name={icon} tone={tone} size="small" />
              {!isLast && <View className="w-0.5 flex-1 bg-line" />}
            </View>
            <View className={`flex-1 justify-center ${isLast ? '' : 'pb-4'}`}>
              <Text kind="label">{title}</Text>
              {detail ? <Text kind="small">{detail}</Text> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
