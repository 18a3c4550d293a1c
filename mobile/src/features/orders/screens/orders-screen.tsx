import { CANCELLED, channels, COMPLETED, isSameStep, routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui';
import { useSummary } from '@/features/home/use-summary';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useStoreName, useStores } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { ChoiceFilter } from '../components/choice-filter';
import { DateFilter } from '../components/date-filter';
import { OrderRow } from '../components/order-row';
import { passes, paymentStates, queryOf, type OrdersChoice } from '../order-filters';
import { useStatusName } from '../use-status-name';

export function OrdersScreen() {
  const { t } = useTranslation(['orders', 'common']);
  const { storeId, storeFilter, timezone } = useScope();
  const { open, canOpen } = useOpen();
  const { data: stores = [] } = useStores();
  const storeName = useStoreName();
  const statusName = useStatusName();
  const search = useSearch();
  const { q } = search;
  const filters = useParams<'Orders'>() ?? {};
  const { channel, status, payment, days } = filters;
  const choose = (changed: OrdersChoice) => open('Orders', { ...filters, ...changed });
  const orders = useList(
    routes.listOrders,
    { ...storeFilter, q, ...queryOf(filters) },
    { live: true, offline: { from: storeFilter, keep: (order) => passes(order, { ...filters, q }, timezone) } },
  );
  // Orders keep their flow, so they can be at a step that the store no longer has.
  const stepsInUse = useSummary().data?.unfinishedStatuses ?? [];

  const openSteps = stores
    .filter(({ id }) => !storeId || id === storeId)
    .flatMap(({ orderFlow }) => orderFlow.slice(0, -1));
  const statuses = [...openSteps, ...stepsInUse, COMPLETED, CANCELLED, ...(status ? [status] : [])].filter(
    (step, index, all) => all.findIndex((other) => isSameStep(other, step)) === index,
  );
  const recordSale = canOpen('RecordSale') ? { label: t('recordSale'), onPress: () => open('RecordSale') } : undefined;
  return (
    <ListScreen
      title={t('title')}
      subtitle={storeId ? storeName(storeId) : t('common:allStores')}
      list={orders}
      search={search}
      add={recordSale}
      empty={{ icon: 'receipt-outline', title: t('emptyTitle'), detail: t('emptyDetail'), action: recordSale }}
      isFiltered={Boolean(channel ?? status ?? payment ?? days)}
      filters={
        <>
          <DateFilter value={days} onChange={(value) => choose({ days: value })} />
          <ChoiceFilter
            label={t('channel')}
            options={channels.map((value) => ({ value, label: t(value) }))}
            value={channel}
            onChange={(value) => choose({ channel: value })}
          />
          <ChoiceFilter
            label={t('status')}
            options={statuses.map((value) => ({ value, label: statusName(value) }))}
            value={status}
            onChange={(value) => choose({ status: value })}
          />
          <ChoiceFilter
            label={t('payment')}
            options={paymentStates.map((value) => ({ value, label: t(value) }))}
            value={payment}
            onChange={(value) => choose({ payment: value })}
          />
        </>
      }
      row={(order) => (
        <OrderRow order={order} about={[order.customerName, storeId ? null : storeName(order.storeId)]} />
      )}
    />
  );
}
