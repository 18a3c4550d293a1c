import { Refusal } from '../refusal';
import type { Order, OrderPayment, WantedPayment } from './contract';
import { CANCELLED } from './flow';

/** Money that changes hands by one method. */
export type Tender = Pick<OrderPayment, 'methodId' | 'kind' | 'amountMinor'> & { reason?: string | null };

export const stillToPay = (order: Pick<Order, 'totalMinor' | 'paidMinor'>): number =>
  order.totalMinor - order.paidMinor;

export const stillPaid = (order: Pick<Order, 'paidMinor' | 'refundedMinor'>): number =>
  order.paidMinor - order.refundedMinor;

export const netValue = (order: Pick<Order, 'totalMinor' | 'refundedMinor'>): number =>
  order.totalMinor - order.refundedMinor;

/** Such an order is "unpaid", also when a part has been paid. */
export const canTakePayment = (order: Pick<Order, 'status' | 'totalMinor' | 'paidMinor'>): boolean =>
  order.status !== CANCELLED && stillToPay(order) > 0;

export const sumOfTenders = (tenders: readonly Tender[], kind: Tender['kind']): number =>
  tenders.reduce((sum, tender) => sum + (tender.kind === kind ? tender.amountMinor : 0), 0);

/** Gives the payment without an amount whatever the others leave, and drops it if that is nothing. */
export function settle(dueMinor: number, wanted: readonly WantedPayment[], field: string): Tender[] {
  const rest = wanted.reduce((left, { amountMinor = 0 }) => left - amountMinor, dueMinor);
  if (rest < 0) throw new Refusal('payment_too_large', { field });
  return wanted
    .map(({ methodId, amountMinor = rest, reason }): Tender => ({ methodId, kind: 'payment', amountMinor, reason }))
    .filter(({ amountMinor }) => amountMinor > 0);
}
