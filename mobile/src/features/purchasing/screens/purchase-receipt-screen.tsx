import { field, leftToReceive, routes, type PurchaseOrder } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FieldError, FormScreen } from '@/components/form';
import { Text } from '@/components/ui';
import { useUnits } from '@/features/stock/use-units';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen, useParams } from '@/navigation/use-open';
import { LineFields } from '../components/line-fields';

const receiptLine = routes.receivePurchaseOrder.input.shape.lines.element;

export function PurchaseReceiptScreen() {
  const { t } = useTranslation('purchasing');
  const opened = useParams<'PurchaseReceipt'>().order;
  const [order, setOrder] = useState(opened);
  const { back } = useOpen();
  const { quantity } = useUnits();
  // The same rows throughout, so that a colleague's receipt cannot shift what is being typed.
  const awaitedIds = opened.lines.filter((line) => leftToReceive(line) > 0).map(({ id }) => id);
  const awaited = order.lines.filter(({ id }) => awaitedIds.includes(id));
  const form = useSaveForm({
    // The route takes only what arrived. The form lists every line, with 0 for one that did not.
    schema: z.object({
      lines: z
        .array(receiptLine.extend({ qty: field.quantity }))
        .refine((lines) => lines.some(({ qty }) => qty > 0), t('nothingArrived')),
    }),
    values: {
      lines: awaited.map((line) => ({ lineId: line.id, qty: leftToReceive(line), unitCostMinor: line.unitCostMinor })),
    },
    save: ({ lines }, send) =>
      send(routes.receivePurchaseOrder, {
        id: order.id,
        lines: lines.filter(({ qty }) => qty > 0),
        expected: { lines: order.lines },
      }),
    onRefused: ({ current }) => current && setOrder(current as PurchaseOrder),
    fieldOf: (sentField, { lines }) =>
      sentField.replace(/\d+/, (at) => String(lines.flatMap(({ qty }, index) => (qty > 0 ? [index] : []))[Number(at)])),
    done: t('addedToStock'),
    onSaved: () => back(),
  });
  const { lines: linesError } = form.formState.errors;
  return (
    <FormScreen form={form} title={t('receive')} subtitle={order.supplierName} submitLabel={t('addToStock')}>
      <Text kind="small">{t('receiveDetail')}</Text>
      <FieldError error={linesError?.message ?? linesError?.root?.message} />
      {awaited.map((line, index) => (
        <LineFields
          key={line.id}
          form={form}
          item={line}
          detail={t('left', { quantity: quantity(leftToReceive(line), line.unit) })}
          quantityName={`lines.${index}.qty`}
          costName={`lines.${index}.unitCostMinor`}
          emptyQuantity={0}
        />
      ))}
    </FormScreen>
  );
}
