import { CANCELLED, canTakePayment, COMPLETED, stillPaid, type Order } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import { useStatusName } from '../use-status-name';

export function OrderPills({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const statusName = useStatusName();
  const { status, channel, paidMinor, refundedMinor } = order;
  return (
    <>
      <Pill label={statusName(status)} tone={status === COMPLETED ? 'green' : status === CANCELLED ? 'grey' : 'blue'} />
      <Pill label={t(channel)} icon={channel === 'online' ? 'globe-outline' : 'storefront-outline'} />
      {canTakePayment(order) && <Pill tone="amber" label={t(paidMinor > 0 ? 'partlyPaid' : 'unpaid')} />}
      {refundedMinor > 0 && <Pill tone="violet" label={t(stillPaid(order) > 0 ? 'partlyRefunded' : 'refunded')} />}
    </>
  );
}
