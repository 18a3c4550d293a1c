import Big from 'big.js';
import { toMajor } from '../money/currency';
import type { Order } from './contract';
import { COMPLETED } from './flow';
import { netValue } from './payments';

type ValuedOrder = Pick<Order, 'status' | 'totalMinor' | 'refundedMinor'>;

export interface CustomerWorth {
  spendMinor: number;
  visits: number;
  points: number;
}

/** What an order adds to its customer's spend, visits and points. */
export function worthToCustomer(order: ValuedOrder, currency: string): CustomerWorth {
  if (order.status !== COMPLETED) return { spendMinor: 0, visits: 0, points: 0 };
  const spendMinor = netValue(order);
  const isFullyRefunded = order.refundedMinor > 0 && spendMinor === 0;
  const points = toMajor(spendMinor, currency).round(0, Big.roundDown).toNumber();
  return { spendMinor, visits: isFullyRefunded ? 0 : 1, points };
}

export function changeInWorth(before: ValuedOrder, after: ValuedOrder, currency: string): CustomerWorth {
  const [was, is] = [worthToCustomer(before, currency), worthToCustomer(after, currency)];
  return { spendMinor: is.spendMinor - was.spendMinor, visits: is.visits - was.visits, points: is.points - was.points };
}
