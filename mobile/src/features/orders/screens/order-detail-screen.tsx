import { CANCELLED, routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useStoreName } from '@/hooks/use-stores';
import { useParams } from '@/navigation/use-open';
import { CancelButton } from '../components/cancel-button';
import { hasNextAction, OrderActions } from '../components/order-actions';
import { OrderSections } from '../components/order-sections';
import { PaymentSheet } from '../components/payment-sheet';
import { RefundSheet } from '../components/refund-sheet';

export function OrderDetailScreen() {
  const { t } = useTranslation('orders');
  const { id } = useParams<'OrderDetail'>();
  const reading = useRead(routes.getOrder, { id }, { live: true });
  const storeName = useStoreName();
  const [sheet, setSheet] = useState<'payment' | 'refund'>();
  const close = () => setSheet(undefined);
  const { data } = reading;
  return (
    <Screen
      title={t('detailTitle')}
      subtitle={data && storeName(data.storeId)}
      onRefresh={reading.refetch}
      footer={data && hasNextAction(data) && <OrderActions order={data} onPay={() => setSheet('payment')} />}
    >
      <Loaded reading={reading}>
        {(order) => (
          <>
            <OrderSections order={order} onRefund={() => setSheet('refund')} />
            {order.status !== CANCELLED && <CancelButton order={order} />}
            {sheet === 'payment' && <PaymentSheet order={order} onClose={close} />}
            {sheet === 'refund' && <RefundSheet order={order} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
