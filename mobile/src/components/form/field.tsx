import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Text, useErrorMark, type IconAction } from '@/components/ui';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error: string | undefined }) {
  const mark = useErrorMark(Boolean(error));
  if (!error) return null;
  return (
    <View ref={mark} aria-live="polite" className="flex-row gap-1">
      <Icon name="alert-circle" size={18} color="red" />
      <Text kind="small" tone="red" className="flex-1">
        {error}
      </Text>
    </View>
  );
}

/** A label over a control, with its error or hint beneath. */
export function Field({ label, hint, error, children }: FieldText & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text kind="label" tone="muted">
        {label}
      </Text>
      {children}
      {hint && !error ? <Text kind="caption">{hint}</Text> : <FieldError error={error} />}
    </View>
  );
}

/** Fields, with a round button beside the first one's box. */
export function FieldWithAction({ children, ...action }: IconAction & { children: ReactNode }) {
  return (
    <View className="-mr-2 flex-row gap-1">
      <View className="flex-1">{children}</View>
      <View className="pt-7">
        <IconButton {...action} />
      </View>
    </View>
  );
}

export const fieldBox = (error: string | undefined, isFocused = false): string =>
  `min-h-12 flex-row items-center gap-2 rounded-2xl border bg-page px-4 ${error ? 'border-red' : isFocused ? 'border-ink' : 'border-line'}`;
