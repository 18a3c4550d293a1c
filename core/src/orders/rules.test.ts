import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocateRefund, openingSteps, worthToCustomer, settle, stepsAhead, totalsOf, valueOfUnits } from '.';

const at = (taxRatePct, ...totals) => totals.map((totalMinor) => ({ totalMinor, taxRatePct }));
const paid = (methodId, amountMinor) => ({ methodId, kind: 'payment', amountMinor });
const refunded = (methodId, amountMinor) => ({ methodId, kind: 'refund', amountMinor });

test.each([
  [at(21, 592, 152, 154, 39), 197],
  [at(4.1, 1500), 62],
  [[...at(10, 4), ...at(2.5, 4)], 1],
  [at(0.0001, 499_999_499_999), 499_999],
])('tax is summed exactly and rounded once: %j', (lines, taxMinor) => {
  expect(totalsOf(lines).taxMinor).toBe(taxMinor);
});

test('a total past the limit is refused, also when only its tax takes it there', () => {
  expect(totalsOf(at(0, 10 ** 12)).totalMinor).toBe(10 ** 12);
  expect(() => totalsOf(at(1, 10 ** 12))).toThrow('at most 10^12');
});

test('units refunded one by one, in any order, add up to the total', () => {
  const line = fc.record({ each: fc.nat(999), qty: fc.integer({ min: 1, max: 4 }), rate: fc.nat(300) });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), fc.infiniteStream(fc.nat()), (drawn, picks) => {
      const lines = drawn.map(({ each, qty, rate }, index) => ({
        id: `${index}`,
        qty,
        refundedQty: 0,
        totalMinor: each * qty,
        taxRatePct: rate / 10,
      }));
      const units = lines.flatMap((line) => Array(line.qty).fill(line));
      let sum = 0;
      while (units.length > 0) {
        const [next] = units.splice(picks.next().value % units.length, 1);
        sum += valueOfUnits(lines, new Map([[next.id, 1]]));
        next.refundedQty += 1;
      }
      expect(sum).toBe(totalsOf(lines).totalMinor);
    }),
    { seed: 1 },
  );
});

test.each([
  [[], 500, [refunded('card', 400), refunded('cash', 100)]],
  [[refunded('card', 300)], 200, [refunded('card', 100), refunded('cash', 100)]],
  [[refunded('cash', 600)], 400, [refunded('card', 400)]],
  [[refunded('cash', 700)], 300, [refunded('card', 300)]],
  [[refunded('voucher', 500)], 500, [refunded('cash', 500)]],
  [[refunded('card', 400), paid('cash', 50)], 650, [refunded('cash', 650)]],
])('after 600 cash, 400 card and %j, a refund of %i goes to the latest payment first', (later, amount, parts) => {
  expect(allocateRefund([paid('cash', 600), paid('card', 400), ...later], amount)).toEqual(parts);
});

test('the payment without an amount is the rest, wherever it stands', () => {
  expect(settle(1000, [{ methodId: 'cash' }, { methodId: 'card', amountMinor: 300 }], 'payments')).toEqual([
    paid('cash', 700),
    paid('card', 300),
  ]);
  expect(settle(0, [{ methodId: 'cash' }], 'payments')).toEqual([]);
});

test.each([
  ['completed', 'USD', 12],
  ['completed', 'JPY', 1299],
  ['completed', 'JOD', 1],
  ['ready', 'USD', 0],
  ['cancelled', 'USD', 0],
])('a %s order of 1299 in %s is worth %i points', (status, currency, points) => {
  expect(worthToCustomer({ status, totalMinor: 1300, refundedMinor: 1 }, currency).points).toBe(points);
});

test('an order walks its own flow', () => {
  const flow = ['new', 'ready', 'completed'];
  expect([openingSteps(flow, false), openingSteps(flow, true), openingSteps(['completed'], true)]).toEqual([
    ['new'],
    ['new', 'completed'],
    ['completed'],
  ]);
  expect([stepsAhead({ flow, status: 'new' }), stepsAhead({ flow, status: 'cancelled' })]).toEqual([
    ['ready', 'completed'],
    [],
  ]);
});
