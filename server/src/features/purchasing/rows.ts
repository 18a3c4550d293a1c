import {
  checkPurchaseAllows,
  costOfPurchase,
  type PurchaseAction,
  type PurchaseLine,
  type PurchaseOrder,
  type PurchaseOrderStatus,
} from '@backoffice/core';
import { isAnyOf } from '../../db/filters';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';

type Header = Omit<PurchaseOrder, 'lines' | 'totalMinor'>;

export const purchaseHeaders = ({ db }: MemberContext) =>
  db
    .selectFrom('purchaseOrders')
    .innerJoin('suppliers', 'suppliers.id', 'purchaseOrders.supplierId')
    .select(['purchaseOrders.id', 'storeId', 'supplierId', 'suppliers.name as supplierName', 'status', 'createdAt'])
    .$narrowType<{ status: PurchaseOrderStatus }>();

/** The lines of these purchase orders, in the order in which they were entered. */
export const readLines = ({ db }: MemberContext, purchaseOrderIds: string[]) =>
  db
    .selectFrom('purchaseLines')
    .innerJoin('stockItems', 'stockItems.id', 'purchaseLines.stockItemId')
    .innerJoin('items', 'items.id', 'stockItems.itemId')
    .select(['purchaseLines.id', 'purchaseOrderId', 'stockItemId', 'qtyOrdered', 'qtyReceived', 'unitCostMinor'])
    .select(['name', 'unit', 'costPer'])
    .where(isAnyOf('purchaseOrderId', purchaseOrderIds))
    .orderBy('position')
    .execute();

export const withLines = (header: Header, lines: PurchaseLine[]): PurchaseOrder => ({
  ...header,
  lines,
  totalMinor: costOfPurchase(lines),
});

export async function readPurchaseOrder(context: MemberContext, id: string): Promise<PurchaseOrder> {
  const header = await purchaseHeaders(context).where('purchaseOrders.id', '=', id).executeTakeFirstOrThrow(notFound);
  return withLines(header, await readLines(context, [id]));
}

/** Waits for other changes to the purchase order, checks that its status allows this one, and answers with its store. */
export async function lockPurchaseOrder({ db }: MemberContext, id: string, action: PurchaseAction): Promise<string> {
  const { status, storeId } = await db
    .selectFrom('purchaseOrders')
    .select(['status', 'storeId'])
    .$narrowType<{ status: PurchaseOrderStatus }>()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  checkPurchaseAllows(status, action);
  return storeId;
}

export async function setStatus(
  context: MemberContext,
  id: string,
  status: PurchaseOrderStatus,
): Promise<PurchaseOrder> {
  await context.db.updateTable('purchaseOrders').set({ status }).where('id', '=', id).execute();
  return readPurchaseOrder(context, id);
}
