import {
  decimalsOf,
  languageOf,
  limits,
  readTypedMoney,
  readTypedNumber,
  readTypedPercentage,
  fillWording,
  toMajor,
  writeTypedNumber,
} from '@backoffice/core';
import Big from 'big.js';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useField, type Binding } from './form-fields';
import { TextBox, type TextBoxProps } from './text-box';

interface Props extends Omit<TextBoxProps, 'kind'> {
  /** Money is held in minor units. */
  kind: 'money' | 'quantity' | 'percentage' | 'whole';
  /** Gives a keypad with a minus. */
  signed?: boolean;
  /** The value of an empty field, if not undefined. */
  whenEmpty?: number | null;
}

/** Holds a number in the form, and the text as typed on screen. Text that is no number holds NaN, which no schema takes. */
export function FormNumber<Values extends FieldValues, Valid>({
  form,
  name,
  kind,
  signed,
  whenEmpty,
  ...box
}: Binding<Values, Valid> & Props) {
  const { i18n } = useTranslation();
  const { currency } = useScope();
  const format = useFormat();
  const { decimalMarks } = format;
  const { value, onChange, onBlur, attach, error } = useField({ form, name }, (theirs) =>
    (kind === 'money' ? format.money : format.number)(Number(theirs)),
  );
  const [typed, setTyped] = useState<{ text: string; value: unknown; problem?: string }>();

  const read = (text: string) => {
    if (kind === 'money') return readTypedMoney(text, currency, decimalMarks.meant);
    return kind === 'percentage'
      ? readTypedPercentage(text, limits.quantityDecimals, decimalMarks.meant)
      : readTypedNumber(text, kind === 'whole' ? 0 : limits.quantityDecimals, decimalMarks.meant);
  };
  const write = (number: number) =>
    kind === 'money'
      ? writeTypedNumber(toMajor(number, currency), decimalMarks, decimalsOf(currency))
      : writeTypedNumber(Big(number), decimalMarks);
  const type = (text: string) => {
    const reading = text.trim() === '' ? { value: whenEmpty } : read(text);
    const next =
      'value' in reading
        ? reading
        : { value: NaN, problem: fillWording(reading.problem, languageOf(i18n.language), reading.values) };
    setTyped({ text, ...next });
    onChange(next.value);
  };

  const current = typed && Object.is(typed.value, value) ? typed : undefined;
  const text = current?.text ?? (typeof value === 'number' && Number.isFinite(value) ? write(value) : '');
  // iOS's number pads have no minus.
  const keypad = signed
    ? Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' } as const)
    : kind === 'whole'
      ? 'number-pad'
      : 'decimal-pad';
  const suffix = kind === 'money' ? currency : kind === 'percentage' ? '%' : undefined;
  return (
    <TextBox
      suffix={suffix}
      {...box}
      ref={attach}
      keyboardType={keypad}
      selectTextOnFocus={Platform.OS !== 'web'}
      value={text}
      onChangeText={type}
      onBlur={onBlur}
      error={error && (current?.problem ?? error)}
    />
  );
}
