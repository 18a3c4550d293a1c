import { canTakePayment, COMPLETED, routes, stepsAhead, type FullOrder } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/use-save';
import { useStatusName } from '../use-status-name';

export const hasNextAction = (order: FullOrder): boolean => stepsAhead(order).length > 0 || canTakePayment(order);

/** Paying comes first once the order is about to be handed over. */
export function OrderActions({ order, onPay }: { order: FullOrder; onPay: () => void }) {
  const { t } = useTranslation('orders');
  const statusName = useStatusName();
  const { run, isSaving } = useAction();
  const [next] = stepsAhead(order);
  const isPaymentDue = canTakePayment(order) && (next ?? COMPLETED) === COMPLETED;
  return (
    <>
      {next ? (
        <Button
          kind={isPaymentDue ? 'outline' : 'main'}
          label={t('advance', { status: statusName(next) })}
          busy={isSaving}
          onPress={() => run((send) => send(routes.advanceOrder, { id: order.id, from: order.status }))}
        />
      ) : null}
      {canTakePayment(order) && (
        <Button kind={isPaymentDue ? 'main' : 'outline'} icon="card-outline" label={t('takePayment')} onPress={onPay} />
      )}
    </>
  );
}
