import {
  checkPurchaseCost,
  openPurchaseStatuses,
  Refusal,
  routes,
  type PurchaseAction,
  type PurchaseLine,
  type PurchaseOrder,
  type PurchaseOrderStatus,
} from '@backoffice/core';
import { sql } from 'kysely';
import { inStores, isAnyOf } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import type { MemberContext } from '../../http/context';
import { checkIds, idsIn } from '../../http/guard';
import { handle } from '../../http/handlers';
import { lockPurchaseOrder, purchaseHeaders, readPurchaseOrder, setStatus, withLinesAndReceipts } from './rows';
import { holdSupplier } from './suppliers';

/** Each store counts its own. Writers take turns until they commit, so that no number is skipped or given twice. */
async function nextNumber({ db }: MemberContext, storeId: string): Promise<number> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${storeId} purchase_orders`}, 0))`.execute(db);
  const last = await db
    .selectFrom('purchaseOrders')
    .select('number')
    .where('storeId', '=', storeId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (last?.number ?? 0) + 1;
}

/** Call it once the lines are written: from then on, archiving one of their items waits for them. */
async function refuseArchivedItems({ db }: MemberContext, stockItemIds: string[]): Promise<void> {
  const level = await db
    .selectFrom('stockItems')
    .innerJoin('items', 'items.id', 'stockItems.itemId')
    .select(['stockItems.id', 'name'])
    .where(isAnyOf('stockItems.id', stockItemIds))
    .where('archived', '=', true)
    .executeTakeFirst();
  if (!level) return;
  const field = `lines.${stockItemIds.indexOf(level.id)}.stockItemId`;
  throw new Refusal('item_archived', { field, details: { name: level.name } });
}

async function addLines(
  context: MemberContext,
  { id, storeId }: { id: string; storeId: string },
  lines: Pick<PurchaseLine, 'stockItemId' | 'qtyOrdered' | 'unitCostMinor'>[],
): Promise<PurchaseOrder> {
  await checkIds(context, 'stock_items', idsIn('lines', lines, 'stockItemId'), storeId);
  const stockItemIds = lines.map((line) => line.stockItemId);
  await sql`
    insert into purchase_lines (brand_id, store_id, purchase_order_id, stock_item_id, qty_ordered, unit_cost_minor, position)
    select ${context.brand.id}::uuid, ${storeId}::uuid, ${id}::uuid, line.*
    from unnest(
      ${stockItemIds}::uuid[],
      ${lines.map((line) => line.qtyOrdered)}::numeric[],
      ${lines.map((line) => line.unitCostMinor)}::bigint[]
    ) with ordinality as line`.execute(context.db);
  await refuseArchivedItems(context, stockItemIds);
  const order = await readPurchaseOrder(context, id);
  checkPurchaseCost(order.totalMinor);
  return order;
}

const step = (action: PurchaseAction, status: PurchaseOrderStatus) => ({
  async run(context: MemberContext, { id }: { id: string }) {
    await lockPurchaseOrder(context, id, action);
    return setStatus(context, id, status);
  },
  replay: readPurchaseOrder,
});

export const purchaseOrderHandlers = [
  handle(routes.listPurchaseOrders, async (context, { status, open, ...page }) => {
    let found = purchaseHeaders(context).where(inStores(context, 'purchaseOrders'));
    if (status) found = found.where('status', '=', status);
    if (open !== undefined) found = found.where('status', open ? 'in' : 'not in', openPurchaseStatuses.map(sql.lit));
    const { items, nextCursor } = await fetchPage(found, page, {
      by: { seq: 'bigint' },
      descending: true,
    });
    return { items: await withLinesAndReceipts(context, items), nextCursor };
  }),

  handle(routes.getPurchaseOrder, (context, { id }) => readPurchaseOrder(context, id)),

  handle(routes.createPurchaseOrder, {
    async run(context, { lines, ...header }) {
      await holdSupplier(context, header.supplierId);
      const number = await nextNumber(context, header.storeId);
      const order = await context.db
        .insertInto('purchaseOrders')
        .values({ ...header, number, brandId: context.brand.id, status: 'draft', createdAt: context.now })
        .returning(['id', 'storeId'])
        .executeTakeFirstOrThrow();
      return addLines(context, order, lines);
    },
    replay: readPurchaseOrder,
  }),

  handle(routes.updatePurchaseOrder, async (context, { id, supplierId, lines }) => {
    const { db } = context;
    const order = await lockPurchaseOrder(context, id, 'edit');
    if (supplierId) {
      await holdSupplier(context, supplierId);
      await db.updateTable('purchaseOrders').set({ supplierId }).where('id', '=', id).execute();
    }
    if (!lines) return readPurchaseOrder(context, id);
    await db.deleteFrom('purchaseLines').where('purchaseOrderId', '=', id).execute();
    return addLines(context, order, lines);
  }),

  handle(routes.sendPurchaseOrder, step('send', 'sent')),
  handle(routes.closePurchaseOrder, step('close', 'closed')),
  handle(routes.cancelPurchaseOrder, step('cancel', 'cancelled')),
];
