import { CANCELLED, routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useStoreName } from '@/hooks/useStores';
import { useParams } from '@/navigation/useOpen';
import { CancelButton } from '../components/CancelButton';
import { hasNextAction, OrderActions } from '../components/OrderActions';
import { OrderSections } from '../components/OrderSections';
import { PaymentSheet } from '../components/PaymentSheet';
import { RefundSheet } from '../components/RefundSheet';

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
