import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, IconButton, Text, type IconName } from '@/components/ui';
import { palette } from '@/theme';
import { Field, fieldBox, type FieldText } from './field';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const kinds = {
  text: {},
  name: { autoCapitalize: 'words' },
  notes: { multiline: true, textAlignVertical: 'top' },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'one-time-code' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export interface TextBoxProps extends FieldText, TextInputProps {
  kind?: keyof typeof kinds;
  icon?: IconName;
  /** A unit or currency after the text. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, hint, error, kind = 'text', icon, suffix, onBlur, ...input }: TextBoxProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={fieldBox(error, isFocused)}>
        {icon && <Icon name={icon} color="hint" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.hint}
          secureTextEntry={isSecret && !isRevealed}
          {...kinds[kind]}
          {...input}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 py-3 text-[16px] text-ink web:outline-none ${kind === 'notes' ? 'min-h-24' : ''}`}
        />
        {suffix ? <Text kind="small">{suffix}</Text> : null}
        {isSecret && (
          <View className="-mr-3">
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'hidePassword' : 'showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
