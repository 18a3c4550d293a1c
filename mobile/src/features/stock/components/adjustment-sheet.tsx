import { field, routes, type StockItem } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import { useSaveForm } from '@/hooks/use-save-form';
import { call } from '@/services/api/client';
import { useOverdrawQuestion } from '../use-overdraw-question';
import { useUnits } from '../use-units';

const [count, , correction] = routes.createMovement.input.options;
// Waste is typed as what was lost, and sent as a negative change.
const amounts = { count: count.shape.counted, waste: field.positiveQuantity, correction: correction.shape.delta };
export type Adjustment = keyof typeof amounts;

export function AdjustmentSheet({
  item,
  reason,
  onClose,
}: {
  item: StockItem;
  reason: Adjustment;
  onClose: () => void;
}) {
  const { t } = useTranslation('stock');
  const overdrawQuestion = useOverdrawQuestion();
  const { quantity, unitName } = useUnits();
  const deltaOf = (amount: number) => (reason === 'waste' ? -amount : amount);
  const form = useSaveForm({
    schema: z.object({ amount: amounts[reason], note: count.shape.note }),
    values: { amount: undefined, note: '' },
    async question({ amount }) {
      if (reason === 'count' || deltaOf(amount) > 0) return false;
      return overdrawQuestion(await call(routes.getStockItem, { id: item.id }), Math.abs(amount));
    },
    save: ({ amount, note }, send) =>
      send(routes.createMovement, {
        id: item.id,
        note,
        expected: { unit: item.unit },
        ...(reason === 'count' ? { reason, counted: amount } : { reason, delta: deltaOf(amount) }),
      }),
    done: t('updated'),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t(`adjust.${reason}.title`)} onClose={onClose}>
      <FormNumber
        form={form}
        name="amount"
        kind="quantity"
        signed={reason === 'correction'}
        label={t(`adjust.${reason}.label`)}
        hint={t(`adjust.${reason}.hint`, { quantity: quantity(item.onHand, item.unit) })}
        suffix={unitName(item.unit)}
        autoFocus
      />
      <FormText form={form} name="note" label={t('why')} />
    </FormSheet>
  );
}
