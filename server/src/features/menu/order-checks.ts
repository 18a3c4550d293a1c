import { Refusal, type FullOrder } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/filters';
import type { MenuContext } from '../../http/context';
import { isMarkedSoldOut, unitsLeft } from '../catalog/sold-out';

// Both checks come after the order is written. It then holds its stock and the store's next number, so visitors who
// race are judged one after another, and a refusal takes everything back.

const MOST_UNPAID_ORDERS = 20;

export async function refuseSoldOut({ db, storeId }: MenuContext, { lines }: FullOrder): Promise<void> {
  const productIds = lines.map(({ productId }) => productId);
  const short = await db
    .selectFrom('products')
    .select(['id', isMarkedSoldOut(storeId).as('isMarked'), unitsLeft(storeId).as('leftAfter')])
    .where(isAnyOf('id', productIds))
    .where(sql<boolean>`(${isMarkedSoldOut(storeId)} or ${unitsLeft(storeId)} < 0)`)
    .executeTakeFirst();
  if (!short) return;
  const line = `lines.${productIds.indexOf(short.id)}`;
  const left = Math.floor(
    lines.reduce((sum, { productId, qty }) => sum + (productId === short.id ? qty : 0), short.leftAfter ?? 0),
  );
  throw short.isMarked || left < 1
    ? new Refusal('sold_out', { field: `${line}.productId` })
    : new Refusal('too_few_left', { field: `${line}.qty`, details: { left } });
}

export async function countUnpaidOrder(
  { db, brand, storeId }: MenuContext,
  orderId: string,
  addressDigest: string,
): Promise<void> {
  const earlier = await db
    .selectFrom('unpaidOnlineOrders')
    .select('orderId')
    .where('addressDigest', '=', addressDigest)
    .execute();
  if (earlier.length >= MOST_UNPAID_ORDERS)
    throw new Refusal('too_many_unpaid_orders', { details: { limit: MOST_UNPAID_ORDERS } });
  await db.insertInto('unpaidOnlineOrders').values({ brandId: brand.id, storeId, orderId, addressDigest }).execute();
}
