import { leftToReceive, routes } from '@backoffice/core';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form';
import { Text, toast } from '@/components/ui';
import { useUnits } from '@/features/inventory/useUnits';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useOpen, useParams } from '@/navigation/useOpen';
import { LineFields } from '../components/LineFields';

export function PurchaseReceiptScreen() {
  const { t } = useTranslation('purchasing');
  const { order } = useParams<'PurchaseReceipt'>();
  const { back } = useOpen();
  const { quantity } = useUnits();
  const awaited = order.lines.filter((line) => leftToReceive(line) > 0);
  const form = useSaveForm({
    schema: routes.receivePurchaseOrder.input,
    values: {
      lines: awaited.map((line) => ({ lineId: line.id, qty: leftToReceive(line), unitCostMinor: line.unitCostMinor })),
    },
    save: (valid, send) => send(routes.receivePurchaseOrder, { ...valid, id: order.id }),
    onSaved: () => {
      toast({ title: t('addedToStock') });
      back();
    },
  });
  const { fields, remove } = useFieldArray({ control: form.control, name: 'lines' });
  return (
    <FormScreen form={form} title={t('receive')} subtitle={order.supplierName} submitLabel={t('addToStock')}>
      <Text kind="small">{t('receiveDetail')}</Text>
      {fields.map(({ id, lineId }, index) => {
        const line = awaited.find((candidate) => candidate.id === lineId);
        return (
          line && (
            <LineFields
              key={id}
              form={form}
              item={line}
              detail={t('left', { quantity: quantity(leftToReceive(line), line.unit) })}
              quantityName={`lines.${index}.qty`}
              costName={`lines.${index}.unitCostMinor`}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
          )
        );
      })}
    </FormScreen>
  );
}
