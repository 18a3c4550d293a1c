import { routes, type CashEntry } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import { Fact } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { MeantChips } from './meant-chips';

export function VoidEntrySheet({
  entry,
  onVoided,
  onClose,
}: {
  entry: CashEntry;
  onVoided: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  const [isCorrected, setIsCorrected] = useState(true);
  const form = useSaveForm({
    schema: routes.voidCashEntry.input,
    // Without an amount nothing takes the entry's place, so it starts out invalid, never absent.
    values: { amountMinor: NaN, reason: '' },
    save: (meant, send) => send(routes.voidCashEntry, { id: entry.id, ...meant }),
    done: t('entryVoided'),
    onSaved: onVoided,
  });
  function choose(corrects: boolean) {
    setIsCorrected(corrects);
    form.setValue('amountMinor', corrects ? NaN : undefined, { shouldDirty: true });
    form.clearErrors();
  }
  return (
    <FormSheet form={form} title={t('voidEntry')} submitLabel={t('voidEntry')} onClose={onClose}>
      <Fact strong label={t(`kinds.${entry.kind}`)} value={money(entry.amountMinor)} />
      <MeantChips correction={t('anotherAmount')} isCorrected={isCorrected} onChange={choose} />
      {isCorrected && (
        <FormNumber form={form} name="amountMinor" kind="money" label={t('rightAmount')} whenEmpty={null} />
      )}
      <FormText form={form} name="reason" label={t('reason')} />
    </FormSheet>
  );
}
