import {
  checkPurchaseAllows,
  costOfPurchase,
  costOfReceipt,
  costOfReceived,
  type PurchaseAction,
  type PurchaseOrder,
  type PurchaseOrderStatus,
  type ReceivedLine,
} from '@backoffice/core';
import { isAnyOf } from '../../db/filters';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { memberNameOf, voidOfRow } from '../payments/authorship';

type Header = Omit<PurchaseOrder, 'lines' | 'totalMinor' | 'receipts' | 'receivedTotalMinor'>;

export const purchaseHeaders = ({ db }: MemberContext) =>
  db
    .selectFrom('purchaseOrders')
    .innerJoin('suppliers', 'suppliers.id', 'purchaseOrders.supplierId')
    .select(['purchaseOrders.id', 'number', 'storeId', 'supplierId', 'name as supplierName', 'status', 'createdAt']);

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

const readReceipts = ({ db }: MemberContext, purchaseOrderIds: string[]) =>
  db
    .selectFrom('purchaseReceipts')
    .select(['id', 'purchaseOrderId', 'at', 'lines', 'replacesId'])
    .select([memberNameOf('memberId').as('userName'), voidOfRow.as('voided')])
    .$narrowType<{ lines: ReceivedLine[] }>()
    .where(isAnyOf('purchaseOrderId', purchaseOrderIds))
    .orderBy('seq')
    .execute();

export async function withLinesAndReceipts(context: MemberContext, headers: Header[]): Promise<PurchaseOrder[]> {
  const ids = headers.map(({ id }) => id);
  const [allLines, allReceipts] = [await readLines(context, ids), await readReceipts(context, ids)];
  return headers.map((header) => {
    const isOwn = ({ purchaseOrderId }: { purchaseOrderId: string }) => purchaseOrderId === header.id;
    const lines = allLines.filter(isOwn);
    const receipts = allReceipts
      .filter(isOwn)
      .map((receipt) => ({ ...receipt, totalMinor: costOfReceipt(lines, receipt.lines) }));
    const [totalMinor, receivedTotalMinor] = [costOfPurchase(lines), costOfReceived(lines, receipts)];
    return { ...header, lines, receipts, totalMinor, receivedTotalMinor };
  });
}

export async function readPurchaseOrder(context: MemberContext, id: string): Promise<PurchaseOrder> {
  const headers = await purchaseHeaders(context).where('purchaseOrders.id', '=', id).execute();
  const [order] = await withLinesAndReceipts(context, headers);
  if (!order) throw notFound();
  return order;
}

/** Waits for other changes to the purchase order, and checks that its status allows this action. */
export async function lockPurchaseOrder({ db }: MemberContext, id: string, action?: PurchaseAction) {
  const order = await db
    .selectFrom('purchaseOrders')
    .select(['id', 'status', 'storeId'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (action) checkPurchaseAllows(order.status, action);
  return order;
}

export async function setStatus(
  context: MemberContext,
  id: string,
  status: PurchaseOrderStatus,
): Promise<PurchaseOrder> {
  await context.db.updateTable('purchaseOrders').set({ status }).where('id', '=', id).execute();
  return readPurchaseOrder(context, id);
}
