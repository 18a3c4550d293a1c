import { canTakePayment, dayOf, fold, isSameStep, type DayRange, type Order } from '@backoffice/core';

export const paymentStates = ['unpaid', 'refunded'] as const;

export interface OrdersChoice {
  channel?: Order['channel'];
  status?: string;
  payment?: (typeof paymentStates)[number];
  days?: DayRange;
}

export const queryOf = ({ channel, status, payment, days }: OrdersChoice) => ({
  channel,
  status,
  unpaid: payment === 'unpaid' || undefined,
  refunded: payment === 'refunded' || undefined,
  ...days,
});

/** The same filters over the rows that the device holds, for when it is offline. */
export function passes(order: Order, filters: OrdersChoice & { q?: string }, timezone: string): boolean {
  const { channel = order.channel, status = order.status, payment, days, q = '' } = filters;
  const day = dayOf(order.createdAt, timezone);
  const states = { unpaid: canTakePayment(order), refunded: order.refundedMinor > 0 };
  const text = fold([`#${order.number}`, order.customerName, order.externalPaymentRef].join(' '));
  return (
    order.channel === channel &&
    isSameStep(order.status, status) &&
    (!payment || states[payment]) &&
    (!days || (days.from <= day && day <= days.to)) &&
    text.includes(fold(q))
  );
}
