import { CANCELLED, planCancellation, Refusal, routes, type FullOrder } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText } from '@/components/form';
import { Button, Text, toast } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { attempt } from '../attempt';

function CancelSheet({ order, onClose }: { order: FullOrder; onClose: () => void }) {
  const { t } = useTranslation('orders');
  const { id, status, number } = order;
  const form = useSaveForm({
    schema: routes.cancelOrder.input,
    values: { reason: '' },
    save: ({ reason }, send) => send(routes.cancelOrder, { id, reason, expected: { status } }),
    done: t('cancelDone'),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t('cancelTitle', { number })} submitLabel={t('cancelOrder')} onClose={onClose}>
      <Text>{t('cancelDetail')}</Text>
      <FormText form={form} name="reason" label={t('optionalReason')} />
    </FormSheet>
  );
}

export function CancelButton({ order }: { order: FullOrder }) {
  const { t } = useTranslation(['orders', 'errors']);
  const [isAsking, setIsAsking] = useState(false);
  function ask() {
    const plan = attempt(() => planCancellation(order));
    if (plan instanceof Refusal) toast({ tone: 'amber', title: t(`errors:${plan.code}`) });
    else setIsAsking(true);
  }
  return (
    <>
      {order.status !== CANCELLED && <Button kind="danger" label={t('cancelOrder')} onPress={ask} />}
      {isAsking && <CancelSheet order={order} onClose={() => setIsAsking(false)} />}
    </>
  );
}
