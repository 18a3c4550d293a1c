import { routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Notice, Screen } from '@/components/ui';
import { useMayChange } from '@/hooks/use-may-change';
import { useListedRow, useRead } from '@/hooks/use-read';
import { useStoreName } from '@/hooks/use-stores';
import { useParams } from '@/navigation/use-open';
import { CancelButton } from '../components/cancel-button';
import { hasNextAction, OrderActions } from '../components/order-actions';
import { OrderHeading, OrderSections } from '../components/order-sections';
import { PaymentSheet } from '../components/payment-sheet';
import { Totals } from '../components/totals';

export function OrderDetailScreen() {
  const { t } = useTranslation('orders');
  const { id } = useParams<'OrderDetail'>();
  const mayChange = useMayChange();
  const reading = useRead(routes.getOrder, { id }, { live: true });
  const listed = useListedRow(routes.listOrders, id, reading);
  const storeName = useStoreName();
  const [isPaying, setIsPaying] = useState(false);
  const { data } = reading;
  const storeId = (data ?? listed)?.storeId;
  const mayAct = data && hasNextAction(data) && mayChange('orders.sell', data);
  return (
    <Screen
      title={t('detailTitle')}
      subtitle={storeId && storeName(storeId)}
      onRefresh={reading.refetch}
      footer={mayAct && <OrderActions order={data} onPay={() => setIsPaying(true)} />}
    >
      {listed ? (
        <OrderHeading order={listed}>
          <Totals of={listed} />
          <Notice title={t('restOnline')} />
        </OrderHeading>
      ) : (
        <Loaded reading={reading}>
          {(order) => (
            <>
              <OrderSections order={order} />
              {mayChange('orders.refund', order) && <CancelButton order={order} />}
              {isPaying && <PaymentSheet order={order} onClose={() => setIsPaying(false)} />}
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
