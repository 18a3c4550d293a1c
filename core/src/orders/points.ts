import Big from 'big.js';
import { toMajor } from '../money/currency';
import type { Order } from './contract';
import { COMPLETED } from './flow';

/** What an order is worth to its customer. A balance moves by the change in this. */
export function pointsWorth(order: Pick<Order, 'status' | 'totalMinor' | 'refundedMinor'>, currency: string): number {
  if (order.status !== COMPLETED) return 0;
  return toMajor(order.totalMinor - order.refundedMinor, currency)
    .round(0, Big.roundDown)
    .toNumber();
}
