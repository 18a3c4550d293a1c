import { readTypedNumber, type OrderLine } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FieldError } from '@/components/form';
import { IconButton, Text } from '@/components/ui';

/** A longer name and amount take a row of their own, above the buttons. */
const SHORT_LINE = 30;

interface Props {
  line: Pick<OrderLine, 'name' | 'addons'>;
  detail: string;
  note?: string;
  error?: string;
  qty: number;
  most: number;
  /** The line goes away at zero. */
  removable?: boolean;
  onChange: (qty: number) => void;
}

/** A line whose units are stepped or typed. */
export function UnitsRow({ line: { name, addons }, detail, note, error, qty, most, removable, onChange }: Props) {
  const { t } = useTranslation('orders');
  // Emptying the box to type another number must not remove the line.
  const [isEmptied, setIsEmptied] = useState(false);
  function change(next: number) {
    setIsEmptied(false);
    onChange(next);
  }
  function type(text: string) {
    const typed = readTypedNumber(text, 0);
    if (text.trim() === '') return removable ? setIsEmptied(true) : change(0);
    if ('value' in typed && typed.value >= 0) change(Math.min(typed.value, most));
  }
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
      <View className={`shrink grow ${name.length + detail.length > SHORT_LINE ? 'basis-full' : 'basis-20'}`}>
        <Text kind="strong">{name}</Text>
        {addons.length > 0 && <Text kind="small">{addons.map((addon) => addon.name).join(', ')}</Text>}
        <Text kind="label">{detail}</Text>
        {note ? <Text kind="small">{note}</Text> : null}
        <FieldError error={error} />
      </View>
      <View className="flex-row items-center">
        <IconButton
          kind="soft"
          icon={removable && qty === 1 ? 'trash-outline' : 'remove'}
          label={t('fewer', { name })}
          disabled={qty === 0}
          repeats={!removable || qty > 1}
          onPress={() => change(qty - 1)}
        />
        <TextInput
          aria-label={t('unitsOf', { name })}
          inputMode="numeric"
          selectTextOnFocus
          value={isEmptied ? '' : String(qty)}
          onChangeText={type}
          onBlur={() => setIsEmptied(false)}
          className={`min-h-11 p-0 text-center text-[16px] font-bold text-ink ${qty > 999 ? 'w-16' : 'w-11'}`}
        />
        <IconButton
          kind="soft"
          icon="add"
          label={t('more', { name })}
          disabled={qty >= most}
          repeats
          onPress={() => change(qty + 1)}
        />
      </View>
    </View>
  );
}
