import { purchaseOrderStatuses, routes, type PurchaseOrderStatus } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, LinkRow, ListScreen, Pill, RowCard, Section } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { PurchaseStatusPill } from '../components/purchase-status-pill';

type Filter = PurchaseOrderStatus | 'open' | undefined;

export function PurchasingScreen() {
  const { t } = useTranslation('purchasing');
  const { t: common } = useTranslation();
  const { storeId, storeFilter } = useScope();
  const { open, canOpen } = useOpen();
  const { money, date } = useFormat();
  const storeName = useStoreName();
  const [status, setStatus] = useState<Filter>(useParams<'Purchasing'>()?.filter);
  const list = useList(routes.listPurchaseOrders, {
    ...storeFilter,
    ...(status === 'open' ? { open: true } : { status }),
  });
  const add = canOpen('PurchaseOrderForm') && { label: t('newOrder'), onPress: () => open('PurchaseOrderForm') };
  const statuses = purchaseOrderStatuses.map((value) => ({ value, label: t(`statuses.${value}`) }));
  return (
    <ListScreen
      title={common('screens.Purchasing')}
      subtitle={storeId ? storeName(storeId) : common('allStores')}
      list={list}
      add={add}
      filters={
        <Chips<Filter>
          label={t('status')}
          options={[{ value: undefined, label: common('all') }, { value: 'open', label: t('open') }, ...statuses]}
          value={status}
          onChange={setStatus}
        />
      }
      isFiltered={status !== undefined}
      lead={
        canOpen('Suppliers') ? (
          <Section>
            <LinkRow icon="business-outline" label={t('suppliers')} onPress={() => open('Suppliers')} />
          </Section>
        ) : undefined
      }
      empty={{ icon: 'cart-outline', title: t('noOrders'), ...(add && { detail: t('noOrdersDetail'), action: add }) }}
      row={(order) => (
        <RowCard
          title={order.supplierName}
          figure={money(order.totalMinor)}
          detail={`#${order.number} · ${date(order.createdAt)} · ${order.lines.map(({ name }) => name).join(', ')}`}
          pills={
            <>
              <PurchaseStatusPill status={order.status} />
              {!storeId && <Pill icon="storefront-outline" label={storeName(order.storeId) ?? ''} />}
            </>
          }
          onPress={() => open('PurchaseOrder', { id: order.id })}
        />
      )}
    />
  );
}
