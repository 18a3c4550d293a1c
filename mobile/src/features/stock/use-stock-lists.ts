import { fold, limits, routes } from '@backoffice/core';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';

export interface StockQuery {
  q?: string;
  low?: true;
  archived?: true;
}

// A long first page, since it is what there will be offline.
const limit = limits.pageSize;

/** The server's search and filter, for the rows that are at hand offline. */
const fits = ({ q = '', low }: StockQuery, name: string, isLow: boolean) =>
  (isLow || !low) &&
  fold(q)
    .split(' ')
    .every((word) => fold(name).includes(word));

export function useStoreStock(storeId: string, query: StockQuery) {
  const from = { storeId, limit, archived: query.archived };
  return useList(
    routes.listStockItems,
    { ...from, ...query },
    { live: true, offline: { from, keep: ({ name, low }) => fits(query, name, low) } },
  );
}

export function useStockTotals(query: StockQuery) {
  const from = { brandId: useScope().brandId, limit, archived: query.archived };
  return useList(
    routes.listStockTotals,
    { ...from, ...query },
    { live: true, offline: { from, keep: ({ name, lowCount }) => fits(query, name, lowCount > 0) } },
  );
}
