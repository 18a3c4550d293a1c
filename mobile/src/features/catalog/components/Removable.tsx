import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';

/** Fields, with a bin beside the first one's box. */
export function Removable({ label, onRemove, children }: { label: string; onRemove: () => void; children: ReactNode }) {
  return (
    <View className="-mr-2 flex-row gap-1">
      <View className="flex-1">{children}</View>
      <View className="pt-7">
        <IconButton icon="trash-outline" label={label} onPress={onRemove} />
      </View>
    </View>
  );
}
