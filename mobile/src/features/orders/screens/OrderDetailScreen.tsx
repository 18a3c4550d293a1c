import { CANCELLED, routes, stepsAhead } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useParams } from '@/navigation/useOpen';
import { CancelButton } from '../components/CancelButton';
import { AdvanceButton } from '../components/OrderActions';
import { OrderSections } from '../components/OrderSections';

export function OrderDetailScreen() {
  const { t } = useTranslation('orders');
  const { id } = useParams<'OrderDetail'>();
  const reading = useRead(routes.getOrder, { id }, { live: true });
  const { data } = reading;
  const next = data && stepsAhead(data)[0];
  return (
    <Screen
      title={t('detailTitle')}
      onRefresh={reading.refetch}
      footer={data && next && <AdvanceButton order={data} next={next} />}
    >
      <Loaded reading={reading}>
        {(order) => (
          <>
            <OrderSections order={order} />
            {order.status !== CANCELLED && <CancelButton order={order} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
