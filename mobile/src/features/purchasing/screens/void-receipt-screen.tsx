import { leftToReceive, linesWithout, quantityOfLots, routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormText } from '@/components/form';
import { Fact, Section } from '@/components/ui';
import { MeantChips } from '@/features/payments/components/meant-chips';
import { useByline } from '@/hooks/use-byline';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen, useParams } from '@/navigation/use-open';
import { isSameValue } from '@/utils/merge-edits';
import { ReceiptRows } from '../components/receipt-rows';
import { arrivedOf, receiptRows, rowFieldOf } from '../receipt-form';

export function VoidReceiptScreen() {
  const { t } = useTranslation(['purchasing', 'payments']);
  const { order, receipt } = useParams<'VoidReceipt'>();
  const { back } = useOpen();
  const { money } = useFormat();
  const byline = useByline();
  const [isCorrected, setIsCorrected] = useState(true);
  const awaited = linesWithout(order.lines, receipt.lines).filter((line) => leftToReceive(line) > 0);
  const recorded = awaited.map(({ id, unitCostMinor }) => {
    const arrived = receipt.lines.filter(({ lineId }) => lineId === id);
    return {
      lineId: id,
      qty: quantityOfLots(arrived).toNumber(),
      unitCostMinor: arrived[0]?.unitCostMinor ?? unitCostMinor,
    };
  });
  const form = useSaveForm({
    schema: routes.voidPurchaseReceipt.input.extend({
      lines: receiptRows.refine((lines) => !isCorrected || !isSameValue(lines, recorded), t('sameAsRecorded')),
    }),
    values: { reason: '', lines: recorded },
    save: ({ reason, lines }, send) =>
      send(routes.voidPurchaseReceipt, { id: receipt.id, reason, lines: isCorrected ? arrivedOf(lines) : [] }),
    fieldOf: rowFieldOf,
    done: t('receiptVoided'),
    onSaved: () => back(),
  });
  function choose(corrects: boolean) {
    setIsCorrected(corrects);
    // Hidden rows must not hold up the save.
    if (!corrects) form.setValue('lines', recorded);
    form.clearErrors();
  }
  return (
    <FormScreen form={form} title={t('voidReceipt')} subtitle={order.supplierName} submitLabel={t('voidReceipt')}>
      <Section>
        <Fact label={byline(receipt)} value={money(receipt.totalMinor)} />
        <FormText form={form} name="reason" label={t('payments:reason')} />
        <MeantChips correction={t('otherFigures')} isCorrected={isCorrected} onChange={choose} />
      </Section>
      {isCorrected && <ReceiptRows form={form} awaited={awaited} error={form.formState.errors.lines} />}
    </FormScreen>
  );
}
