import { View } from 'react-native';
import { tints, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** Red is the brand's colour too, so a warning also takes an icon. */
export function Pill({ label, tone = 'grey', icon }: { label: string; tone?: Tone | 'gold'; icon?: IconName }) {
  const ink = tone === 'gold' ? 'ink' : tone;
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-0.5 ${tone === 'gold' ? 'bg-gold' : tints[tone]}`}
    >
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text kind="tag" tone={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
