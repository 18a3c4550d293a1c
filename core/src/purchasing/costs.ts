import Big from 'big.js';
import { limits } from '../contract/limits';
import { Refusal } from '../refusal';

/** A quantity at a cost for `costPer` units. */
export interface Lot {
  qty: number;
  unitCostMinor: number;
  costPer: number;
}

const toMinor = (amount: Big) => amount.round(0, Big.roundHalfUp).toNumber();

export const quantityOfLots = (lots: readonly { qty: number }[]): Big =>
  lots.reduce((sum, lot) => sum.plus(lot.qty), Big(0));

/** The exact sum, rounded once. */
export const costOfLots = (lots: readonly Lot[]): number =>
  toMinor(lots.reduce((sum, lot) => sum.plus(Big(lot.qty).times(lot.unitCostMinor).div(lot.costPer)), Big(0)));

export const costOfPurchase = (lines: readonly (Omit<Lot, 'qty'> & { qtyOrdered: number })[]): number =>
  costOfLots(lines.map((line) => ({ ...line, qty: line.qtyOrdered })));

export function checkPurchaseCost(totalMinor: number): void {
  if (totalMinor > limits.amountMinor) throw new Refusal('amount_too_large', { field: 'lines' });
}

/** The weighted average once these lots of one item arrive. Stock that is negative, or of unknown cost, weighs nothing. */
export function averageCostAfter(
  { onHand, avgUnitCostMinor }: { onHand: number; avgUnitCostMinor: number },
  arrivals: readonly Omit<Lot, 'costPer'>[],
): number {
  if (arrivals.length === 0) return avgUnitCostMinor;
  const lots = [
    { qty: avgUnitCostMinor === 0 ? 0 : Math.max(onHand, 0), unitCostMinor: avgUnitCostMinor },
    ...arrivals,
  ];
  const cost = lots.reduce((sum, lot) => sum.plus(Big(lot.qty).times(lot.unitCostMinor)), Big(0));
  return toMinor(cost.div(quantityOfLots(lots)));
}
