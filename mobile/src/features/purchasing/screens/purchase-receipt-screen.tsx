import { leftToReceive, routes, type PurchaseOrder } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '@/components/form';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen, useParams } from '@/navigation/use-open';
import { ReceiptRows } from '../components/receipt-rows';
import { arrivedOf, receiptRows, rowFieldOf } from '../receipt-form';

export function PurchaseReceiptScreen() {
  const { t } = useTranslation('purchasing');
  const opened = useParams<'PurchaseReceipt'>().order;
  const [order, setOrder] = useState(opened);
  const { back } = useOpen();
  // The same rows throughout, so that a colleague's receipt cannot shift what is being typed.
  const awaitedIds = opened.lines.filter((line) => leftToReceive(line) > 0).map(({ id }) => id);
  const awaited = order.lines.filter(({ id }) => awaitedIds.includes(id));
  const form = useSaveForm({
    schema: z.object({ lines: receiptRows.refine((lines) => arrivedOf(lines).length > 0, t('nothingArrived')) }),
    values: {
      lines: awaited.map((line) => ({ lineId: line.id, qty: leftToReceive(line), unitCostMinor: line.unitCostMinor })),
    },
    save: ({ lines }, send) =>
      send(routes.receivePurchaseOrder, {
        id: order.id,
        lines: arrivedOf(lines),
        expected: { lines: order.lines },
      }),
    onRefused: ({ current }) => current && setOrder(current as PurchaseOrder),
    fieldOf: rowFieldOf,
    done: t('addedToStock'),
    onSaved: () => back(),
  });
  return (
    <FormScreen form={form} title={t('receive')} subtitle={order.supplierName} submitLabel={t('addToStock')}>
      <ReceiptRows form={form} awaited={awaited} error={form.formState.errors.lines} />
    </FormScreen>
  );
}
