// The figures of docs/reports.md and docs/cash.md, worked out slowly from the rows, with none of the server's rules.
import { expect } from 'vitest';

export const sum = (list, valueOf = (entry) => entry.amount) =>
  list.reduce((total, entry) => total + valueOf(entry), 0);

export function sumsBy(list, key, field = 'amount') {
  const sums = {};
  for (const entry of list) sums[entry[key]] = (sums[entry[key]] ?? 0) + entry[field];
  return Object.fromEntries(Object.entries(sums).filter(([, total]) => total !== 0));
}

export const reached = (order, status) => order.history.find((step) => step.status === status)?.at;
export const later = (one, other) => (one > other ? one : other);

/** An amount at its time, and its opposite at the time of its void. */
export const withVoid = ({ at, voided }, fact) => [
  { ...fact, at },
  ...(voided ? [{ ...fact, at: voided.at, amount: -fact.amount }] : []),
];

/** The dated sales, refunds, discounts and payments of an order as `GET /orders/:id` gives it. */
export function factsOf(order) {
  const [completedAt, cancelledAt] = [reached(order, 'completed'), reached(order, 'cancelled')];
  const facts = order.payments.flatMap((payment) =>
    withVoid(payment, {
      is: 'payment',
      method: payment.methodName,
      amount: payment.kind === 'refund' ? -payment.amountMinor : payment.amountMinor,
    }),
  );
  if (completedAt) {
    facts.push({ is: 'sale', at: completedAt, amount: order.totalMinor });
    facts.push({
      is: 'discount',
      at: completedAt,
      amount: sum(order.lines, (line) => line.qty * line.unitDiscountMinor),
    });
    for (const { at, amountMinor } of order.payments.filter(({ kind }) => kind === 'refund'))
      facts.push({ is: 'refund', at: later(at, completedAt), amount: -amountMinor });
    if (cancelledAt) facts.push({ is: 'refund', at: cancelledAt, amount: order.refundedMinor - order.totalMinor });
  }
  return facts.map((fact) => ({ ...fact, storeId: order.storeId, employeeId: order.employeeId }));
}

export const only = (facts, ...kinds) => facts.filter(({ is }) => kinds.includes(is));

export function within(facts, { from, to }, timeZone) {
  // Swedish dates are YYYY-MM-DD.
  const calendar = new Intl.DateTimeFormat('sv', { timeZone });
  return facts
    .map((fact) => ({ ...fact, date: calendar.format(new Date(fact.at)) }))
    .filter(({ date }) => date >= from && date <= to);
}

export const salesOf = (facts) => ({
  grossSalesMinor: sum(only(facts, 'sale')),
  orderCount: only(facts, 'sale').length,
  refundsMinor: 0 - sum(only(facts, 'refund')),
  salesTotalMinor: sum(only(facts, 'sale', 'refund')),
  discountsMinor: sum(only(facts, 'discount')),
});

/** Holds a report's sales and payments against the facts `within` its range. */
export function expectSales(report, facts) {
  const sales = salesOf(facts);
  expect(report).toMatchObject({ ...sales, unpaidMinor: sales.salesTotalMinor - sum(only(facts, 'payment')) });
  expect(sumsBy(report.salesByDay, 'date', 'totalMinor')).toEqual(sumsBy(only(facts, 'sale', 'refund'), 'date'));
  expect(sumsBy(report.byPaymentMethod, 'name', 'totalMinor')).toEqual(sumsBy(only(facts, 'payment'), 'method'));
  expect(report.netSalesMinor + report.taxMinor).toBe(sales.salesTotalMinor);
  expect(sum(report.byTaxRate, (rate) => rate.netMinor)).toBe(report.netSalesMinor);
  expect(sum(report.byTaxRate, (rate) => rate.taxMinor)).toBe(report.taxMinor);
}

export const goesOut = (kind) => ['pay_out', 'refund_cash'].includes(kind);

/** Goes through one drawer's entries and closes in order, as if no voided entry had ever been made. */
export function replayDrawer(events) {
  let [held, overShort] = [0, 0];
  for (const { kind, amountMinor, countedMinor, leftMinor } of events.filter(({ voided }) => !voided)) {
    if (kind === undefined) [held, overShort] = [leftMinor, overShort + countedMinor - held];
    else if (kind === 'float') held = amountMinor;
    else held += goesOut(kind) ? -amountMinor : amountMinor;
  }
  return { held, overShort };
}
