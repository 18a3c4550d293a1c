import { addDays, type DayRange } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateOrTimeBox } from '@/components/form';
import { Button, Chip, Chips, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

export function DateFilter({
  value,
  onChange,
}: {
  value: DayRange | undefined;
  onChange: (days: DayRange | undefined) => void;
}) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const [draft, setDraft] = useState<DayRange>();
  const today = format.today();
  const yesterday = addDays(today, -1);
  const presets = [
    { label: t('anyDate'), days: undefined },
    { label: t('today'), days: { from: today, to: today } },
    { label: t('yesterday'), days: { from: yesterday, to: yesterday } },
    { label: t('lastWeek'), days: { from: addDays(today, -6), to: today } },
  ];
  const current = presets.findIndex(({ days }) => days?.from === value?.from && days?.to === value?.to);
  const label = value
    ? (presets[current]?.label ?? [...new Set([value.from, value.to])].map(format.date).join(' – '))
    : t('date');
  const apply = (days: DayRange | undefined) => {
    onChange(days);
    setDraft(undefined);
  };
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label}
        selected={value !== undefined}
        onPress={() => setDraft(value ?? { from: today, to: today })}
      />
      {draft && (
        <Sheet
          title={t('date')}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('showOrders')} onPress={() => apply(draft)} />}
        >
          <Chips
            label={t('date')}
            options={presets.map((preset, index) => ({ value: index, label: preset.label }))}
            value={current}
            onChange={(index) => apply(presets[index]?.days)}
          />
          <DateOrTimeBox
            mode="date"
            label={t('from')}
            value={draft.from}
            onChange={(from) => setDraft({ from, to: from > draft.to ? from : draft.to })}
          />
          <DateOrTimeBox
            mode="date"
            label={t('to')}
            value={draft.to}
            onChange={(to) => setDraft({ from: to < draft.from ? to : draft.from, to })}
          />
        </Sheet>
      )}
    </>
  );
}
