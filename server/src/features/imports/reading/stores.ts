import { fold, limits } from '@backoffice/core';
import { columnsIn, plainHeading, tidy, type Column } from './columns';
import type { Line } from './grid';
import { storeHeadings, type ItemField } from './headings';

export interface StoreColumn extends Column {
  field: ItemField;
  store: string;
}

const patterns = storeHeadings.map(
  ([field, names]) => [field, new RegExp(`^(?:${names})(?: ?\\[(.+)\\]| (.+))$`, 'i')] as const,
);

/** The columns that another system repeats for each of its stores. */
export function storeColumnsOf(header: Line): StoreColumn[] {
  const found = columnsIn(header).flatMap((column) =>
    patterns.flatMap(([field, pattern]) => {
      const [, bracketed, store = bracketed] = pattern.exec(plainHeading(column)) ?? [];
      return store ? { ...column, field, store, isSure: field !== 'price' || bracketed !== undefined } : [];
    }),
  );
  // Shopify's "Price / International" names no store.
  const stores = new Set(found.filter(({ isSure }) => isSure).map(({ store }) => store));
  return found.filter(({ store }) => stores.has(store));
}

export const storeOfLine = ({ cells }: Line, { index }: Column): string =>
  tidy(String(cells[index] ?? '').slice(0, limits.nameLength));

/** The one that the person chose, or else the one with our store's name, or the only one. */
export function chooseStore(stores: string[], chosen: string | undefined, ourName: string): string | undefined {
  const wanted = chosen ?? ourName;
  const named = stores.find((store) => store === wanted) ?? stores.find((store) => fold(store) === fold(wanted));
  return named ?? (stores.length === 1 ? stores[0] : undefined);
}
