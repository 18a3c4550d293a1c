import { CANCELLED, COMPLETED, openPurchaseStatuses, Refusal, type ErrorCode } from '@backoffice/core';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context';

const MOST_NAMED = 10;

function refuseIfAny(code: ErrorCode, names: string[]): void {
  if (names.length === 0) return;
  const numbers = names.map((name, index) => (index < MOST_NAMED ? name : '…')).join(', ');
  throw new Refusal(code, { field: 'archived', details: { numbers } });
}

/** Readies a store to be shut. It takes no write afterwards, so nothing may be left there that needs one. */
export async function windDown({ db, now }: MemberContext, storeId: string): Promise<void> {
  const orders = await db
    .selectFrom('orders')
    .select('number')
    .where('storeId', '=', storeId)
    .where('status', 'not in', [sql.lit(COMPLETED), sql.lit(CANCELLED)])
    .orderBy('createdAt')
    .limit(MOST_NAMED + 1)
    .execute();
  refuseIfAny(
    'store_has_open_orders',
    orders.map(({ number }) => `#${number}`),
  );

  const purchases = await db
    .selectFrom('purchaseOrders')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['number', 'name'])
    .where('storeId', '=', storeId)
    .where('status', 'in', openPurchaseStatuses)
    .orderBy('seq')
    .limit(MOST_NAMED + 1)
    .execute();
  refuseIfAny(
    'store_has_open_purchases',
    purchases.map(({ number, name }) => `#${number} (${name})`),
  );

  // They would show as someone's next shift, and stand in the way of one in another store.
  await db.deleteFrom('shifts').where('storeId', '=', storeId).where('startsAt', '>', now).execute();
}
