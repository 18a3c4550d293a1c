import { fold } from '@backoffice/core';
import { sql, type Expression } from 'kysely';
import type { BrandContext } from '../http/context';

/** Limits a store's table to the stores that the request covers. */
export function inStores({ brand, storeIds }: BrandContext, table: string): Expression<boolean> {
  const store = sql.ref(`${table}.storeId`);
  if (storeIds.length === 1) return sql`${store} = ${storeIds[0]}`;
  return sql`(${sql.ref(`${table}.brandId`)} = ${brand.id} and ${store} = any(${storeIds}))`;
}

/** One parameter for any number of ids, so that the statement is prepared once. */
export const isAnyOf = (column: string, values: readonly string[]): Expression<boolean> =>
  sql`${sql.ref(column)} = any(${values})`;

/** The LIKE pattern that finds a word as it is written, wildcards included. */
export const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** Every word of the search occurs in a folded column. No search matches everything. */
export function matches(column: string, search: string | undefined): Expression<boolean> {
  const patterns = fold(search ?? '')
    .split(' ')
    .filter(Boolean)
    .map(containing);
  return patterns.length === 0 ? sql`true` : sql`${sql.ref(column)} like all(${patterns})`;
}

/** A value that the planner cannot see. It plans a statement anew on every run while a list's length or a null helps. */
export const hiddenFromPlanner = <Value>(
  value: Value,
  type: 'integer' | 'uuid' | 'uuid[]' | 'text[]',
): Expression<Value> => sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;
