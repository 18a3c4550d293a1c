import { routes } from '@backoffice/core';
import { sql } from 'kysely';
import { handle } from '../../http/handlers';
import { checkNamedStore } from './named-store';

export const isMarkedSoldOut = (storeId: string) => sql<boolean>`(
  select count(*) > 0 from sold_out_products where store_id = ${storeId} and product_id = products.id)`;

/** What a store has of a stocked product, where a missing level is zero. Null for any other product. */
export const unitsLeft = (storeId: string) => sql<number | null>`
  case when products.item_id is not null
    and (select count(*) = 0 from recipe_lines where product_id = products.id)
  then coalesce((select on_hand from stock_items where item_id = products.item_id and store_id = ${storeId}), 0) end`;

export const isOutOfStock = (storeId: string) => sql<boolean>`coalesce(${unitsLeft(storeId)} < 1, false)`;

export const soldOutHandler = handle(routes.markSoldOut, async (context, { id: productId, storeId, soldOut }) => {
  const { db, brand } = context;
  await checkNamedStore(context, { storeId, field: 'storeId', right: 'orders.sell' });
  const write = soldOut
    ? db
        .insertInto('soldOutProducts')
        .values({ brandId: brand.id, storeId, productId })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('soldOutProducts').where((where) => where.and({ storeId, productId }));
  await write.execute();
  return { productId, storeId, soldOut };
});
