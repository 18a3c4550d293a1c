import { routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListScreen, Loaded, Screen, Text, type FrameProps } from '@/components/ui';
import { OrderRow } from '@/features/orders/components/order-row';
import { useList, useRead } from '@/hooks/use-read';
import { useAction } from '@/hooks/use-save';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { CustomerSheet } from '../components/customer-sheet';
import { CustomerSummary } from '../components/customer-summary';
import { PointsSheet } from '../components/points-sheet';
import { forgetCustomer } from '../forget-customer';

export function CustomerDetailScreen() {
  const { t } = useTranslation(['customers', 'common']);
  const { id } = useParams<'CustomerDetail'>();
  const { brandId, can } = useScope();
  const { back } = useOpen();
  const { run } = useAction();
  const storeName = useStoreName();
  const [isErased, setIsErased] = useState(false);
  const reading = useRead(routes.getCustomer, { id }, { enabled: !isErased });
  const seesOrders = can('customers.history') && can('orders.read');
  const orders = useList(routes.listOrders, { brandId, customerId: id }, { enabled: !isErased && seesOrders });
  const [sheet, setSheet] = useState<'edit' | 'points'>();
  const customer = reading.data;
  const close = () => setSheet(undefined);

  const erase = (name: string) =>
    run(
      async (send) => {
        await send(routes.eraseCustomer, { id });
        setIsErased(true);
        forgetCustomer(id);
      },
      {
        question: {
          icon: 'trash-outline',
          title: t('eraseTitle', { name }),
          detail: t('eraseDetail'),
          confirmLabel: t('erase'),
        },
        done: t('erased'),
        onSaved: back,
      },
    );

  const mayEdit = customer && can('customers.edit');
  const frame: FrameProps = {
    title: t('customer'),
    actions: [
      mayEdit && { icon: 'create-outline', label: t('editCustomer'), onPress: () => setSheet('edit') },
      customer &&
        can('customers.erase') && {
          icon: 'trash-outline',
          label: t('eraseCustomer'),
          onPress: () => erase(customer.name),
        },
    ],
    footer: mayEdit && <Button label={t('adjustPoints')} onPress={() => setSheet('points')} />,
  };
  const summary = <Loaded reading={reading}>{(loaded) => <CustomerSummary customer={loaded} />}</Loaded>;
  const OpenSheet = sheet === 'edit' ? CustomerSheet : PointsSheet;
  const openSheet = sheet && customer && <OpenSheet customer={customer} onClose={close} />;

  if (!customer || !seesOrders)
    return (
      <Screen {...frame} onRefresh={reading.refetch}>
        {summary}
        {openSheet}
      </Screen>
    );
  return (
    <ListScreen
      {...frame}
      list={{ ...orders, refetch: () => Promise.all([reading.refetch(), orders.refetch()]) }}
      lead={
        <View className="gap-4">
          {summary}
          <Text kind="heading" role="heading" aria-level={2} className="px-1">
            {t('common:screens.Orders')}
          </Text>
        </View>
      }
      empty={{ icon: 'receipt-outline', title: t('noOrders'), detail: t('noOrdersDetail') }}
      row={(order) => <OrderRow order={order} about={[storeName(order.storeId)]} />}
    >
      {openSheet}
    </ListScreen>
  );
}
