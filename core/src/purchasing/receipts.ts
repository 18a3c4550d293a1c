import Big from 'big.js';
import { Refusal } from '../refusal';
import type { PurchaseLine, ReceiptLine } from './contract';
import { checkPurchaseCost, costOfLots, type Lot } from './costs';

export const leftToReceive = (line: PurchaseLine): number => Big(line.qtyOrdered).minus(line.qtyReceived).toNumber();

export interface PlannedReceipt {
  arrivals: (Lot & { stockItemId: string })[];
  /** Every line, with this receipt added. */
  lines: PurchaseLine[];
  status: 'received' | 'received_partial';
}

/** What a receipt does to a purchase order. A line named twice is held to what is left of it all the same. */
export function planReceipt(ordered: readonly PurchaseLine[], receipt: readonly ReceiptLine[]): PlannedReceipt {
  const linesById = new Map(ordered.map((line) => [line.id, line]));
  const arrivals = receipt.map(({ lineId, qty, unitCostMinor }, index) => {
    const line = linesById.get(lineId);
    if (!line) throw new Refusal('not_found', { field: `lines.${index}.lineId` });
    const remaining = leftToReceive(line);
    if (qty > remaining)
      throw new Refusal('receipt_too_large', { field: `lines.${index}.qty`, details: { remaining, unit: line.unit } });
    linesById.set(lineId, { ...line, qtyReceived: Big(line.qtyReceived).plus(qty).toNumber() });
    const { stockItemId, costPer } = line;
    return { stockItemId, costPer, qty, unitCostMinor: unitCostMinor ?? line.unitCostMinor };
  });
  checkPurchaseCost(costOfLots(arrivals));
  const lines = [...linesById.values()];
  return { arrivals, lines, status: lines.some((line) => leftToReceive(line) > 0) ? 'received_partial' : 'received' };
}
