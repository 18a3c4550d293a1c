import { quickRange, quickRanges, type DayRange, type ExportKind, type QuickRange } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, DateOrTimeBox } from '@/components/form';
import { Button, Chips, Notice, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { describeFailure } from '@/i18n/failures';
import { isDated, useExport, useExportable } from '../use-export';

/** Where the sheet starts. A `storeId` of null is all stores. */
export interface ExportChoice {
  period?: QuickRange | DayRange;
  storeId?: string | null;
}

export function ExportSheet({ onClose, ...first }: ExportChoice & { onClose: () => void }) {
  const { t } = useTranslation(['exports', 'common', 'members', 'reports']);
  const scope = useScope();
  const { today } = useFormat();
  const exportable = useExportable();
  const { mutate, isPending, error } = useExport();
  const [chosenKind, setKind] = useState<ExportKind>();
  const [chosenStoreId, setStoreId] = useState(first.storeId === undefined ? scope.storeId : first.storeId);
  const [period, setPeriod] = useState(first.period ?? 'thisMonth');

  const { kind, stores = [] } = exportable.find((offer) => offer.kind === chosenKind) ?? exportable[0] ?? {};
  if (!kind) return null;
  const hasStores = isDated(kind) || kind === 'stock';
  const storeId = (hasStores && stores.find(({ id }) => id === chosenStoreId)?.id) || null;
  const range = typeof period === 'string' ? quickRange(period, today()) : period;
  const { from, to } = range;
  const footer = (
    <>
      {error && <Notice tone="red" {...describeFailure(error, t('failed'))} />}
      <Button
        icon="share-outline"
        label={t('exportCsv')}
        busy={isPending}
        onPress={() => mutate({ kind, storeId, range })}
      />
    </>
  );
  return (
    <Sheet title={t('title')} onClose={onClose} footer={footer} opensSystemSheet>
      <Chips
        label={t('kind')}
        options={exportable.map((offer) => ({ value: offer.kind, label: t(`members:exportKinds.${offer.kind}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Text kind="small">{t(`about.${kind}`)}</Text>
      {hasStores && stores.length > 1 && (
        <ChoiceBox<string | null>
          label={t('common:store')}
          options={[
            { value: null, label: t('common:allStores') },
            ...stores.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={storeId}
          onChange={setStoreId}
        />
      )}
      {isDated(kind) && (
        <ChoiceBox<QuickRange | 'custom'>
          label={t('reports:range')}
          options={[
            ...quickRanges.map((value) => ({ value, label: t(`reports:ranges.${value}`) })),
            { value: 'custom' as const, label: t('reports:customRange') },
          ]}
          value={typeof period === 'string' ? period : 'custom'}
          onChange={(value) => setPeriod(value === 'custom' ? range : value)}
        />
      )}
      {isDated(kind) && typeof period !== 'string' && (
        <>
          <DateOrTimeBox
            mode="date"
            label={t('reports:from')}
            value={from}
            onChange={(day) => setPeriod({ from: day, to })}
          />
          <DateOrTimeBox
            mode="date"
            label={t('reports:to')}
            value={to}
            onChange={(day) => setPeriod({ from, to: day })}
          />
        </>
      )}
    </Sheet>
  );
}
