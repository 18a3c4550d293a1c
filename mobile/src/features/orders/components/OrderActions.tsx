import { CANCELLED, routes, stepsAhead, stillPaid, stillToPay, type FullOrder } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useSave';
import { useStatusName } from '../useStatusName';
import { PaymentSheet } from './PaymentSheet';
import { RefundSheet } from './RefundSheet';

export function AdvanceButton({ order: { id, status }, next }: { order: FullOrder; next: string }) {
  const { t } = useTranslation('orders');
  const statusName = useStatusName();
  const { run, isSaving } = useAction();
  return (
    <Button
      label={t('advance', { status: statusName(next) })}
      busy={isSaving}
      onPress={() => run((send) => send(routes.advanceOrder, { id, from: status }))}
    />
  );
}

export function PaymentActions({ order }: { order: FullOrder }) {
  const { t } = useTranslation('orders');
  const [sheet, setSheet] = useState<'payment' | 'refund'>();
  const close = () => setSheet(undefined);
  if (order.status === CANCELLED) return null;
  return (
    <>
      {stillToPay(order) > 0 && (
        <Button
          kind={stepsAhead(order).length > 0 ? 'outline' : 'main'}
          icon="card-outline"
          label={t('takePayment')}
          onPress={() => setSheet('payment')}
        />
      )}
      {stillPaid(order) > 0 && (
        <Button kind="outline" icon="arrow-undo-outline" label={t('refund')} onPress={() => setSheet('refund')} />
      )}
      {sheet === 'payment' && <PaymentSheet order={order} onClose={close} />}
      {sheet === 'refund' && <RefundSheet order={order} onClose={close} />}
    </>
  );
}
