import type { Order } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useOpen } from '@/navigation/use-open';
import { OrderPills } from './order-pills';

/** `about` is what the list does not already say: the customer, the store, or both. */
export function OrderRow({ order, about }: { order: Order; about: (string | null | undefined)[] }) {
  const { t } = useTranslation('orders');
  const { money, dateTime } = useFormat();
  const { open } = useOpen();
  return (
    <RowCard
      title={t('numbered', { number: order.number })}
      figure={money(order.totalMinor)}
      detail={`${dateTime(order.createdAt)}\n${about.filter(Boolean).join(' · ')}`.trim()}
      pills={<OrderPills order={order} />}
      onPress={() => open('OrderDetail', { id: order.id })}
    />
  );
}
