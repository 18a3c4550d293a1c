import { CANCELLED, type Order } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Pill, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useOpen } from '@/navigation/useOpen';

export function CustomerOrderRow({ order, storeName }: { order: Order; storeName: string | undefined }) {
  const { t } = useTranslation('customers');
  const { money, dateTime } = useFormat();
  const { open, canOpen } = useOpen();
  return (
    <RowCard
      title={t('orderNumber', { number: order.number })}
      figure={money(order.totalMinor)}
      detail={[dateTime(order.createdAt), storeName].filter(Boolean).join(' · ')}
      pills={
        order.status === CANCELLED ? (
          <Pill label={t('cancelled')} />
        ) : (
          order.refundedMinor > 0 && <Pill tone="amber" label={t('refunded', { amount: money(order.refundedMinor) })} />
        )
      }
      onPress={canOpen('OrderDetail') ? () => open('OrderDetail', { id: order.id }) : undefined}
    />
  );
}
