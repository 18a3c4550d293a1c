import type { OrderLine } from './contract';
import type { Tender } from './payments';
import { partOfLine, totalsOf } from './pricing';

export type RefundableLine = Pick<OrderLine, 'id' | 'qty' | 'refundedQty' | 'totalMinor' | 'taxRatePct'>;
/** Units by line id. */
export type LineUnits = ReadonlyMap<string, number>;

export const unitsLeft = (line: RefundableLine): number => line.qty - line.refundedQty;

/** The value of all that will have been refunded less that of what already was, so the parts add up to the total. */
export function valueOfUnits(lines: readonly RefundableLine[], units: LineUnits): number {
  const worth = (unitsOf: (line: RefundableLine) => number) =>
    totalsOf(lines.map((line) => partOfLine(line, unitsOf(line)))).totalMinor;
  return worth((line) => line.refundedQty + (units.get(line.id) ?? 0)) - worth((line) => line.refundedQty);
}

/** Takes an amount out of these payments in turn, and answers with what each method gave. */
function drawFrom(payments: Tender[], amountMinor: number): Map<string, number> {
  const drawn = new Map<string, number>();
  let left = amountMinor;
  for (const payment of payments) {
    const part = Math.min(left, payment.amountMinor);
    if (part > 0) drawn.set(payment.methodId, (drawn.get(payment.methodId) ?? 0) + part);
    payment.amountMinor -= part;
    left -= part;
  }
  return drawn;
}

/** Splits a refund over what remains of the payments, latest first. `ledger` is the order's, oldest first. */
export function allocateRefund(ledger: readonly Tender[], amountMinor: number): Tender[] {
  const remaining: Tender[] = [];
  for (const entry of ledger) {
    if (entry.kind === 'payment') remaining.unshift({ ...entry });
    else {
      // A refund to a named method may be more than that method paid.
      const ownFirst = [...remaining.filter(({ methodId }) => methodId === entry.methodId), ...remaining];
      drawFrom(ownFirst, entry.amountMinor);
    }
  }
  return [...drawFrom(remaining, amountMinor)].map(([methodId, part]) => ({
    methodId,
    kind: 'refund',
    amountMinor: part,
  }));
}
