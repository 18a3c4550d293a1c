import { useState } from 'react';
import { View } from 'react-native';
import { palette } from '@/theme';
import { Field, fieldBox } from './field';
import type { DateOrTimeBoxProps } from './date-or-time-box';

const style = {
  flex: 1,
  minWidth: 0,
  height: 46,
  fontSize: 16,
  fontFamily: 'system-ui, sans-serif',
  background: 'none',
  color: palette.ink,
};

export function DateOrTimeBox({ mode, value, onChange, ...field }: DateOrTimeBoxProps) {
  // A half-typed date stays here until it is whole and in range.
  const [draft, setDraft] = useState<string>();
  const range = mode === 'date' ? { min: '2000-01-01', max: '2199-12-31' } : {};
  return (
    <Field {...field}>
      <View className={fieldBox(field.error)}>
        <input
          type={mode}
          aria-label={field.label}
          required
          {...range}
          style={style}
          value={draft ?? value}
          onBlur={() => setDraft(undefined)}
          onChange={({ target }) => {
            setDraft(target.validity.valid ? undefined : target.value);
            if (target.validity.valid) onChange(target.value);
          }}
        />
      </View>
    </Field>
  );
}
