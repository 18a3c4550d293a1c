import { openPurchaseStatuses, quantityToReorder, routes } from '@backoffice/core';
import { sql } from 'kysely';
import { fetchPage } from '../../db/paging';
import { handle } from '../../http/handlers';

// From the open orders, so that the cost does not grow with those that are done.
const awaitedIn = (storeId: string) => sql<{ stockItemId: string; qty: number }>`(
  select stock_item_id, sum(qty_ordered - qty_received) as qty from purchase_lines
  where purchase_order_id = any (array(
    select id from purchase_orders
    where store_id = ${storeId} and status in (${sql.join(openPurchaseStatuses.map(sql.lit))})))
  group by stock_item_id)`;

const onOrder = sql<number>`coalesce(awaited.qty, 0)`;

export const reorderHandlers = [
  handle(routes.listReorderLines, async ({ db, brand }, { storeId, ...page }) => {
    const short = db
      .selectFrom('stockItems as level')
      .innerJoin('items', 'items.id', 'level.itemId')
      .leftJoin(awaitedIn(storeId).as('awaited'), 'awaited.stockItemId', 'level.id')
      .select(['level.id as stockItemId', 'name', 'unit', 'costPer', 'onHand', 'reorderLevel'])
      .select(['avgUnitCostMinor as unitCostMinor', onOrder.as('onOrder')])
      .where('level.brandId', '=', brand.id)
      .where('storeId', '=', storeId)
      .where(sql<boolean>`low and greatest(on_hand, 0) + ${onOrder} <= reorder_level`);
    const { items, nextCursor } = await fetchPage(short, page, { by: { nameKey: 'text', 'level.id': 'uuid' } });
    return { items: items.map((item) => ({ ...item, qtyOrdered: quantityToReorder(item) })), nextCursor };
  }),
];
