import Big from 'big.js';
import { limits } from '../contract/limits';
import type { StockItem } from '../stock/contract';

type Supply = Pick<StockItem, 'unit' | 'onHand' | 'reorderLevel'> & { onOrder: number };

/** Enough to reach twice the reorder level, or 1 where that level is 0. Negative stock is an empty shelf. */
export function quantityToReorder({ unit, onHand, reorderLevel, onOrder }: Supply): number {
  const wanted = reorderLevel > 0 ? Big(reorderLevel).times(2) : Big(1);
  const missing = wanted.minus(Math.max(onHand, 0)).minus(onOrder);
  return Math.min((unit === 'pcs' ? missing.round(0, Big.roundUp) : missing).toNumber(), limits.quantity);
}
