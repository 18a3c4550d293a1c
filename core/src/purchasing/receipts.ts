import Big from 'big.js';
import { Refusal } from '../refusal';
import type { PurchaseLine, PurchaseOrder, PurchaseReceipt, ReceiptLine, ReceivedLine } from './contract';
import { checkPurchaseCost, costOfLots, quantityOfLots, type Lot } from './costs';

export const leftToReceive = (line: PurchaseLine): number => Big(line.qtyOrdered).minus(line.qtyReceived).toNumber();

/** What a receipt brings into stock. */
export function lotsOfReceipt(
  ordered: readonly PurchaseLine[],
  received: readonly ReceivedLine[],
): (Lot & { stockItemId: string })[] {
  const linesById = new Map(ordered.map((line) => [line.id, line]));
  return received.flatMap(({ lineId, qty, unitCostMinor }) => {
    const line = linesById.get(lineId);
    return line ? [{ stockItemId: line.stockItemId, costPer: line.costPer, qty, unitCostMinor }] : [];
  });
}

export const costOfReceipt = (ordered: readonly PurchaseLine[], received: readonly ReceivedLine[]): number =>
  costOfLots(lotsOfReceipt(ordered, received));

/** The lines as they would be had this not arrived. */
export const linesWithout = (ordered: readonly PurchaseLine[], received: readonly ReceivedLine[]): PurchaseLine[] =>
  ordered.map((line) => {
    const arrived = quantityOfLots(received.filter(({ lineId }) => lineId === line.id));
    return { ...line, qtyReceived: Big(line.qtyReceived).minus(arrived).toNumber() };
  });

/** The receipts that stand. What 0.1.0 received has no receipt, and counts at the ordered cost. */
export function costOfReceived(ordered: readonly PurchaseLine[], receipts: readonly PurchaseReceipt[]): number {
  const standing = receipts.filter(({ voided }) => !voided);
  const unrecorded = linesWithout(
    ordered,
    standing.flatMap(({ lines }) => lines),
  );
  const unrecordedMinor = costOfLots(unrecorded.map((line) => ({ ...line, qty: line.qtyReceived })));
  return standing.reduce((sum, { totalMinor }) => sum + totalMinor, unrecordedMinor);
}

/** A receipt, and its purchase order once it is added. */
export interface PlannedReceipt extends Pick<PurchaseOrder, 'lines' | 'status'> {
  received: ReceivedLine[];
}

/** What a receipt does to a purchase order. A line named twice is held to what is left of it all the same. */
export function planReceipt(ordered: readonly PurchaseLine[], receipt: readonly ReceiptLine[]): PlannedReceipt {
  const linesById = new Map(ordered.map((line) => [line.id, line]));
  const received = receipt.map(({ lineId, qty, unitCostMinor }, index) => {
    const line = linesById.get(lineId);
    if (!line) throw new Refusal('not_found', { field: `lines.${index}.lineId` });
    const remaining = leftToReceive(line);
    if (qty > remaining)
      throw new Refusal('receipt_too_large', { field: `lines.${index}.qty`, details: { remaining, unit: line.unit } });
    linesById.set(lineId, { ...line, qtyReceived: Big(line.qtyReceived).plus(qty).toNumber() });
    return { lineId, qty, unitCostMinor: unitCostMinor ?? line.unitCostMinor };
  });
  checkPurchaseCost(costOfReceipt(ordered, received));
  const lines = [...linesById.values()];
  return { received, lines, status: lines.some((line) => leftToReceive(line) > 0) ? 'received_partial' : 'received' };
}

/** Puts what was meant in a receipt's place. A closed order stays closed, unless nothing is left that arrived. */
export function planReceiptVoid(
  order: Pick<PurchaseOrder, 'lines' | 'status'>,
  voided: readonly ReceivedLine[],
  meant: readonly ReceiptLine[],
): PlannedReceipt {
  const plan = planReceipt(linesWithout(order.lines, voided), meant);
  if (plan.lines.every(({ qtyReceived }) => qtyReceived === 0)) return { ...plan, status: 'sent' };
  return order.status === 'closed' ? { ...plan, status: 'closed' } : plan;
}
