import type { StockTotal } from '@backoffice/core';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, ListScreen } from '@/components/ui';
import { useImportAction } from '@/features/imports/kinds';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useStoreName, useStores } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { ItemStoresSheet } from '../components/item-stores-sheet';
import { LevelCard } from '../components/level-card';
import { RoundButtons } from '../components/round-buttons';
import { TotalCard } from '../components/total-card';
import { useStockTotals, useStoreStock, type StockQuery } from '../use-stock-lists';

function useInventoryQuery() {
  const search = useSearch();
  const { onlyLow, archived } = useParams<'Inventory'>() ?? {};
  const query: StockQuery = { q: search.q, low: onlyLow || undefined, archived: archived || undefined };
  return { search, query };
}

type ListProps<Row> = Pick<ComponentProps<typeof ListScreen<Row>>, 'list' | 'row' | 'search' | 'children'>;

function InventoryList<Row>({ query, ...rows }: ListProps<Row> & { query: StockQuery }) {
  const { t } = useTranslation('stock');
  const { t: common } = useTranslation();
  const { storeId, can } = useScope();
  const { open, canOpen } = useOpen();
  const storeName = useStoreName();
  const importAction = useImportAction('stock');
  const { data: editable = [] } = useStores('stock.edit');
  const filter = query.low ? 'low' : query.archived ? 'archived' : 'all';
  const add = can('stock.edit') && { label: t('addItem'), onPress: () => open('StockItemForm') };
  const jobs = { mayCount: can('stock.count'), mayMove: can('stock.edit') && editable.length > 1 };
  const showsJobs = (jobs.mayCount || jobs.mayMove) && !query.archived && Boolean(rows.list.data?.length);
  return (
    <ListScreen
      {...rows}
      title={common('screens.Inventory')}
      subtitle={storeId ? storeName(storeId) : common('allStores')}
      actions={[
        importAction,
        canOpen('Purchasing') && {
          icon: 'cart-outline',
          label: common('screens.Purchasing'),
          onPress: () => open('Purchasing'),
        },
      ]}
      add={add}
      filters={
        <Chips
          label={t('filter')}
          options={[
            { value: 'all', label: common('all') },
            { value: 'low', label: t('lowStock') },
            { value: 'archived', label: t('archivedOnes') },
          ]}
          value={filter}
          onChange={(chosen) => open('Inventory', { onlyLow: chosen === 'low', archived: chosen === 'archived' })}
        />
      }
      isFiltered={filter !== 'all'}
      lead={showsJobs ? <RoundButtons {...jobs} /> : undefined}
      empty={{
        icon: 'cube-outline',
        title: t('empty'),
        detail: t(add ? 'emptyDetail' : 'emptyForCounter'),
        action: add || undefined,
      }}
    />
  );
}

function StoreInventory({ storeId }: { storeId: string }) {
  const { open } = useOpen();
  const filters = useInventoryQuery();
  return (
    <InventoryList
      {...filters}
      list={useStoreStock(storeId, filters.query)}
      row={(item) => (
        <LevelCard
          item={item}
          title={item.name}
          icon="cube-outline"
          onPress={() => open('StockMovements', { id: item.id })}
        />
      )}
    />
  );
}

function BrandInventory() {
  const filters = useInventoryQuery();
  const [opened, setOpened] = useState<StockTotal>();
  return (
    <InventoryList
      {...filters}
      list={useStockTotals(filters.query)}
      row={(total) => <TotalCard total={total} onPress={() => setOpened(total)} />}
    >
      {opened && (
        <ItemStoresSheet total={opened} archived={filters.query.archived} onClose={() => setOpened(undefined)} />
      )}
    </InventoryList>
  );
}

export function InventoryScreen() {
  const { storeId } = useScope();
  return storeId ? <StoreInventory storeId={storeId} /> : <BrandInventory />;
}
