import {
  stockChangesFor,
  takeBackOf,
  type FullOrder,
  type LineUnits,
  type OrderChange,
  type RateShare,
  type StockUse,
} from '@backoffice/core';
import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';
import { moveStock } from '../stock/ledger';

async function recordValue(
  { db, brand, now }: BrandContext,
  order: FullOrder,
  amountMinor: number,
  returned: LineUnits,
) {
  const earlier = await db
    .selectFrom('takeBacks')
    .select('rates')
    .where('orderId', '=', order.id)
    .$castTo<{ rates: RateShare[] }>()
    .execute();
  const { rates, products } = takeBackOf(
    order.lines,
    earlier.flatMap((row) => row.rates),
    { amountMinor, returned },
  );
  const shares = { rates: JSON.stringify(rates), products: JSON.stringify(products) };
  await db
    .insertInto('takeBacks')
    .values({ ...shares, amountMinor, brandId: brand.id, storeId: order.storeId, orderId: order.id, at: now })
    .execute();
}

/** Marks units as no longer sold, and answers with the stock that they took. */
async function markReturned({ db }: BrandContext, order: FullOrder, returned: LineUnits) {
  const { rows } = await sql<{ stockPerUnit: StockUse; units: number }>`
    update order_lines set refunded_qty = refunded_qty + units
    from unnest(${[...returned.keys()]}::uuid[], ${[...returned.values()]}::integer[]) as back (line_id, units)
    where order_id = ${order.id} and id = line_id
    returning stock_per_unit, units`.execute(db);
  return rows.flatMap(({ stockPerUnit, units }) => stockChangesFor(stockPerUnit, units));
}

/** Takes value and units out of a locked order, if the change is a refund or a cancellation. */
export async function takeBack(context: BrandContext, order: FullOrder, change: OrderChange): Promise<void> {
  const { takenBackMinor = 0, returned = new Map<string, number>(), unstocked } = change;
  if (takenBackMinor > 0 || returned.size > 0) await recordValue(context, order, takenBackMinor, returned);
  if (unstocked === 'all')
    await context.db.updateTable('orderLines').set({ stockPerUnit: '[]' }).where('orderId', '=', order.id).execute();
  if (returned.size === 0) return;
  const stock = await markReturned(context, order, returned);
  if (!unstocked) await moveStock(context, order.storeId, stock, { reason: 'refund', refId: order.id });
}
