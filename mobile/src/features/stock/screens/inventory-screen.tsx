import { limits, routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Chips, IconCircle, ListScreen, RowCard } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { LevelPill, needsAttention } from '../components/level-pill';
import { useUnits } from '../use-units';

export function InventoryScreen() {
  const { t } = useTranslation('stock');
  const { t: common } = useTranslation();
  const { storeId, storeFilter, can } = useScope();
  const { open, canOpen } = useOpen();
  const { quantity } = useUnits();
  const storeName = useStoreName();
  const search = useSearch();
  const { onlyLow = false } = useParams<'Inventory'>() ?? {};
  const list = useList(
    routes.listStockItems,
    // A long first page, since it is what there will be offline.
    { ...storeFilter, q: search.q, low: onlyLow || undefined, limit: limits.pageSize },
    { live: true },
  );
  const add = can('stock.edit') && { label: t('addItem'), onPress: () => open('StockItemForm') };
  return (
    <ListScreen
      title={common('screens.Inventory')}
      subtitle={storeId ? storeName(storeId) : common('allStores')}
      actions={[
        canOpen('Purchasing') && {
          icon: 'cart-outline',
          label: common('screens.Purchasing'),
          onPress: () => open('Purchasing'),
        },
      ]}
      list={list}
      search={search}
      add={add}
      filters={
        <Chips
          label={t('filter')}
          options={[
            { value: false, label: common('all') },
            { value: true, label: t('lowStock') },
          ]}
          value={onlyLow}
          onChange={(chosen) => open('Inventory', { onlyLow: chosen })}
        />
      }
      isFiltered={onlyLow}
      empty={{
        icon: 'cube-outline',
        title: t('empty'),
        detail: t(add ? 'emptyDetail' : 'emptyForCounter'),
        action: add || undefined,
      }}
      row={(item) => (
        <RowCard
          lead={
            <IconCircle name="cube-outline" size="small" tone={item.onHand < 0 ? 'red' : item.low ? 'amber' : 'grey'} />
          }
          title={item.name}
          figure={quantity(item.onHand, item.unit)}
          detail={[
            !storeId && storeName(item.storeId),
            t('reorderAt', { quantity: quantity(item.reorderLevel, item.unit) }),
          ]
            .filter(Boolean)
            .join(' · ')}
          pills={needsAttention(item) && <LevelPill item={item} />}
          onPress={() => open('StockMovements', { id: item.id })}
        />
      )}
    />
  );
}
