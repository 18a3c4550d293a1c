import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { IconCircle, type IconName } from './icon';
import { Layer } from './layer';
import { TapShield } from './tappable';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onClose: () => void;
  children?: ReactNode;
  buttons: ReactNode;
}

export function Dialog({ icon, title, detail, onClose, children, buttons }: Props) {
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 items-center justify-center bg-ink/50 px-5">
        <View className="max-h-[85%] w-full max-w-sm gap-4 rounded-3xl bg-card p-5">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3" tabIndex={0}>
            <View className="items-center gap-2 pt-2">
              <IconCircle name={icon} />
              <Text kind="title" role="heading" className="max-w-full text-center">
                {title}
              </Text>
              {detail ? (
                <Text tone="muted" className="max-w-full text-center">
                  {detail}
                </Text>
              ) : null}
            </View>
            {children}
          </ScrollView>
          <View className="flex-row gap-3">{buttons}</View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Layer>
  );
}
