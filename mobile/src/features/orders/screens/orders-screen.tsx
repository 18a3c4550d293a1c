import { CANCELLED, channels, COMPLETED, routes, type Order } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName, useStores } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { ChoiceFilter } from '../components/choice-filter';
import { DateFilter, type OrderDays } from '../components/date-filter';
import { OrderRow } from '../components/order-row';
import { useStatusName } from '../use-status-name';

export function OrdersScreen() {
  const { t } = useTranslation(['orders', 'common']);
  const { storeId, storeFilter } = useScope();
  const { open } = useOpen();
  const { data: stores = [] } = useStores();
  const storeName = useStoreName();
  const statusName = useStatusName();
  const [channel, setChannel] = useState<Order['channel']>();
  const [status, setStatus] = useState<string>();
  const [days, setDays] = useState<OrderDays>();
  const orders = useList(routes.listOrders, { ...storeFilter, channel, status, ...days }, { live: true });

  const openSteps = stores
    .filter(({ id }) => !storeId || id === storeId)
    .flatMap(({ orderFlow }) => orderFlow.slice(0, -1));
  const statuses = new Set([...openSteps, COMPLETED, CANCELLED, ...(status ? [status] : [])]);
  const recordSale = { label: t('recordSale'), onPress: () => open('RecordSale') };
  return (
    <ListScreen
      title={t('title')}
      subtitle={storeId ? storeName(storeId) : t('common:allStores')}
      list={orders}
      add={recordSale}
      empty={{ icon: 'receipt-outline', title: t('emptyTitle'), detail: t('emptyDetail'), action: recordSale }}
      isFiltered={Boolean(channel ?? status ?? days)}
      filters={
        <>
          <ChoiceFilter
            label={t('channel')}
            options={channels.map((value) => ({ value, label: t(value) }))}
            value={channel}
            onChange={setChannel}
          />
          <ChoiceFilter
            label={t('status')}
            options={[...statuses].map((value) => ({ value, label: statusName(value) }))}
            value={status}
            onChange={setStatus}
          />
          <DateFilter value={days} onChange={setDays} />
        </>
      }
      row={(order) => (
        <OrderRow order={order} about={[order.customerName, storeId ? null : storeName(order.storeId)]} />
      )}
    />
  );
}
