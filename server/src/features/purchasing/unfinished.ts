import { Refusal, unfinishedPurchaseStatuses } from '@backoffice/core';
import { sql } from 'kysely';
import { inStores } from '../../db/filters';
import type { MemberContext } from '../../http/context';

/** How many records a refusal names. */
export const MOST_NAMED = 5;

export const firstFew = (names: string[]): string =>
  names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? '…' : '');

export const unfinishedPurchases = (context: MemberContext) =>
  context.db
    .selectFrom('purchaseOrders')
    .innerJoin('stores', 'stores.id', 'purchaseOrders.storeId')
    .select(['number', 'name'])
    .where(inStores(context, 'purchaseOrders'))
    .where('status', 'in', unfinishedPurchaseStatuses.map(sql.lit));

/** Refuses to archive what these purchase orders still need, and names them. */
export async function refuseIfAnyPurchase(needing: ReturnType<typeof unfinishedPurchases>): Promise<void> {
  const found = await needing
    .orderBy('seq')
    .limit(MOST_NAMED + 1)
    .execute();
  const orders = firstFew(found.map(({ number, name }) => `#${number} (${name})`));
  if (orders) throw new Refusal('purchase_unfinished', { field: 'archived', details: { orders } });
}
