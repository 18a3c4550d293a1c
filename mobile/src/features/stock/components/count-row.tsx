import { field, fillWording, languageOf, limits, problemsIn, readTypedNumber, type StockItem } from '@backoffice/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { fieldBox, FieldError } from '@/components/form/field';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useCountDrafts, type CountEntry } from '../count-drafts';
import { useUnits } from '../use-units';

/** What the rows of one sheet share. It never changes, so that typing draws only its own row again. */
export interface CountRows {
  draftKey: string;
  onType: (id: string, typed: Pick<CountEntry, 'name' | 'text' | 'counted'> | undefined) => void;
  attach: (id: string, box: TextInput | null) => void;
  focus: (id: string | undefined) => void;
}

interface Props {
  item: StockItem;
  nextId: string | undefined;
  rows: CountRows;
}

export const CountRow = memo(function CountRow({ item: { id, name, unit, onHand }, nextId, rows }: Props) {
  const { t, i18n } = useTranslation('stock');
  const { decimalMarks } = useFormat();
  const { quantity, unitName } = useUnits();
  const entry = useCountDrafts((drafts) => drafts[rows.draftKey]?.[id]);
  const [isFocused, setIsFocused] = useState(false);

  function read(text: string): { counted?: number; problem?: string } {
    const language = languageOf(i18n.language);
    const reading = readTypedNumber(text, limits.quantityDecimals, decimalMarks.meant);
    if (!('value' in reading)) return { problem: fillWording(reading.problem, language, reading.values) };
    const { data, error } = field.quantity.safeParse(reading.value, { error: problemsIn(language) });
    return { counted: data, problem: error?.issues[0]?.message };
  }

  const error = entry && entry.counted === undefined && !isFocused ? read(entry.text).problem : undefined;
  return (
    <View className="gap-1.5 rounded-2xl border border-line bg-card py-2.5 pl-4 pr-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text kind="strong">{name}</Text>
          <Text kind="small">{t('onRecord', { quantity: quantity(onHand, unit) })}</Text>
        </View>
        <View className={`w-36 ${fieldBox(error, isFocused)}`}>
          <TextInput
            ref={(box) => rows.attach(id, box)}
            aria-label={name}
            value={entry?.text ?? ''}
            onChangeText={(text) =>
              rows.onType(id, text.trim() ? { name, text, counted: read(text).counted } : undefined)
            }
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            keyboardType="decimal-pad"
            returnKeyType={nextId ? 'next' : 'done'}
            submitBehavior={nextId ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => rows.focus(nextId)}
            className="min-w-0 flex-1 py-3 text-right text-[16px] font-bold text-ink web:outline-none"
          />
          <Text kind="small">{unitName(unit)}</Text>
        </View>
      </View>
      <FieldError error={error} />
    </View>
  );
});
