import { routes, stillToPay, type Order } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet, useField } from '@/components/form';
import { Fact } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { MethodChips, useEnabledMethods } from './method-chips';

export function PaymentSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const [first, second] = useEnabledMethods(order.storeId).data ?? [];
  const form = useSaveForm({
    schema: routes.payOrder.input,
    values: { methodId: first && !second ? first.id : '', amountMinor: stillToPay(order) },
    save: (payment, send) =>
      send(routes.payOrder, { id: order.id, ...payment, expected: { paidMinor: order.paidMinor } }),
    done: t('paymentTaken'),
    onSaved: onClose,
  });
  const method = useField({ form, name: 'methodId' });
  return (
    <FormSheet form={form} title={t('takePayment')} submitLabel={t('takePayment')} onClose={onClose}>
      <Fact strong label={t('stillToPay')} value={money(stillToPay(order))} />
      <MethodChips
        storeId={order.storeId}
        value={String(method.value)}
        onChange={method.onChange}
        error={method.error}
      />
      <FormNumber form={form} name="amountMinor" kind="money" label={t('amount')} whenEmpty={null} />
    </FormSheet>
  );
}
