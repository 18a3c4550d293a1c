import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tints } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';

const icons = { red: 'alert-circle', amber: 'information-circle', green: 'checkmark-circle' } as const;

export interface NoticeText {
  title: string;
  detail?: string;
  tone?: keyof typeof icons;
}

export function Notice({ title, detail, tone = 'amber', children }: NoticeText & { children?: ReactNode }) {
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-2xl p-3.5 ${tints[tone]}`}
    >
      <Icon name={icons[tone]} color={tone} />
      <View className="flex-1 gap-0.5">
        <Text kind="label" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text kind="small" tone="ink">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
