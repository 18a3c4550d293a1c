import { languageOf, problemsIn, quickRanges, reportRange, type Permission } from '@backoffice/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateOrTime } from '@/components/form';
import { Button, Chip, ChoiceSheet, Sheet } from '@/components/ui';
import { useStoresWithShut } from '@/hooks/use-stores';
import type { ReportFilter } from '../use-report-filter';

interface Props {
  filter: ReportFilter;
}

// Not useSaveForm: nothing is written, so a range can be chosen offline too.
function CustomRangeSheet({ filter, onClose }: Props & { onClose: () => void }) {
  const { t, i18n } = useTranslation('reports');
  const form = useForm({
    resolver: zodResolver(reportRange, { error: problemsIn(languageOf(i18n.language)) }),
    defaultValues: filter.range,
  });
  const apply = form.handleSubmit((range) => {
    filter.choose({ period: range });
    onClose();
  });
  return (
    <Sheet title={t('customRange')} onClose={onClose} footer={<Button label={t('apply')} onPress={() => apply()} />}>
      <FormDateOrTime form={form} name="from" mode="date" label={t('from')} />
      <FormDateOrTime form={form} name="to" mode="date" label={t('to')} />
    </Sheet>
  );
}

/** Chips for a `ChipRow`, with the sheets that they open. */
export function ReportFilters({ filter, right = 'reports.read' }: Props & { right?: Permission }) {
  const { t } = useTranslation('reports');
  const { t: common } = useTranslation();
  const { data: stores = [] } = useStoresWithShut(right);
  const [sheet, setSheet] = useState<'store' | 'range' | 'custom'>();
  const close = () => setSheet(undefined);
  const period = typeof filter.choice.period === 'string' ? filter.choice.period : 'custom';
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={period === 'custom' ? t('customRange') : t(`ranges.${period}`)}
        selected
        onPress={() => setSheet('range')}
      />
      {stores.length > 1 && (
        <Chip icon="storefront-outline" label={filter.storeText} selected={false} onPress={() => setSheet('store')} />
      )}
      {sheet === 'range' && (
        <ChoiceSheet
          title={t('range')}
          options={[
            ...quickRanges.map((value) => ({ value, label: t(`ranges.${value}`) })),
            { value: 'custom' as const, label: t('customRange') },
          ]}
          isSelected={(value) => value === period}
          onPick={(value) => {
            if (value === 'custom') return setSheet('custom');
            filter.choose({ period: value });
            close();
          }}
          onClose={close}
        />
      )}
      {sheet === 'custom' && <CustomRangeSheet filter={filter} onClose={close} />}
      {sheet === 'store' && (
        <ChoiceSheet<string | null>
          title={common('store')}
          options={[
            { value: null, label: common('allStores') },
            ...stores.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          isSelected={(value) => value === filter.choice.storeId}
          onPick={(value) => {
            filter.choose({ storeId: value });
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
