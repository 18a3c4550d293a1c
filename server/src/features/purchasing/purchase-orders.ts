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
import { refuseOn } from '../../db/errors';
import { inStores } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import type { MemberContext } from '../../http/context';
import { checkIds, idsIn } from '../../http/guard';
import { handle } from '../../http/handlers';
import { lockPurchaseOrder, purchaseHeaders, readLines, readPurchaseOrder, setStatus, withLines } from './rows';
import { SUPPLIER_KEY } from './suppliers';

const refuseUnknownSupplier = refuseOn(SUPPLIER_KEY, () => new Refusal('not_found', { field: 'supplierId' }));

async function addLines(
  context: MemberContext,
  { id, storeId }: { id: string; storeId: string },
  lines: Pick<PurchaseLine, 'stockItemId' | 'qtyOrdered' | 'unitCostMinor'>[],
): Promise<PurchaseOrder> {
  await checkIds(context, 'stock_items', idsIn('lines', lines, 'stockItemId'), storeId);
  await sql`
    insert into purchase_lines (brand_id, store_id, purchase_order_id, stock_item_id, qty_ordered, unit_cost_minor, position)
    select ${context.brand.id}::uuid, ${storeId}::uuid, ${id}::uuid, line.*
    from unnest(
      ${lines.map((line) => line.stockItemId)}::uuid[],
      ${lines.map((line) => line.qtyOrdered)}::numeric[],
      ${lines.map((line) => line.unitCostMinor)}::bigint[]
    ) with ordinality as line`.execute(context.db);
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
    const linesByOrder = new Map<string, PurchaseLine[]>(items.map(({ id }) => [id, []]));
    for (const line of await readLines(context, [...linesByOrder.keys()]))
      linesByOrder.get(line.purchaseOrderId)?.push(line);
    return { items: items.map((header) => withLines(header, linesByOrder.get(header.id) ?? [])), nextCursor };
  }),

  handle(routes.getPurchaseOrder, (context, { id }) => readPurchaseOrder(context, id)),

  handle(routes.createPurchaseOrder, {
    async run(context, { lines, ...header }) {
      const order = await context.db
        .insertInto('purchaseOrders')
        .values({ ...header, brandId: context.brand.id, status: 'draft', createdAt: context.now })
        .returning(['id', 'storeId'])
        .executeTakeFirstOrThrow()
        .catch(refuseUnknownSupplier);
      return addLines(context, order, lines);
    },
    replay: readPurchaseOrder,
  }),

  handle(routes.updatePurchaseOrder, async (context, { id, supplierId, lines }) => {
    const { db } = context;
    const storeId = await lockPurchaseOrder(context, id, 'edit');
    if (supplierId)
      await db
        .updateTable('purchaseOrders')
        .set({ supplierId })
        .where('id', '=', id)
        .execute()
        .catch(refuseUnknownSupplier);
    if (!lines) return readPurchaseOrder(context, id);
    await db.deleteFrom('purchaseLines').where('purchaseOrderId', '=', id).execute();
    return addLines(context, { id, storeId }, lines);
  }),

  handle(routes.sendPurchaseOrder, step('send', 'sent')),
  handle(routes.closePurchaseOrder, step('close', 'closed')),
  handle(routes.cancelPurchaseOrder, step('cancel', 'cancelled')),
];
