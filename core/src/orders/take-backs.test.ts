import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planRefund, sumOf, takeBackOf, totalsOf, valueOfUnits, withTaxShares } from '.';

/** A paid order of [unit price, rate, units] lines, and a refund that answers with what each rate gave. */
function paidOrder(...sold) {
  const lines = withTaxShares(
    sold.map(([each, taxRatePct, qty = 1], index) => ({
      id: `${index}`,
      qty,
      refundedQty: 0,
      totalMinor: each * qty,
      taxRatePct,
    })),
  );
  const totals = totalsOf(lines);
  const order = { ...totals, lines, status: 'completed', paidMinor: totals.totalMinor, refundedMinor: 0 };
  const earlier = [];
  function refund(wanted) {
    const { takenBackMinor: amountMinor = 0, returned = new Map() } = planRefund(order, {
      methodId: 'cash',
      ...wanted,
    });
    const { rates } = takeBackOf(lines, earlier, { amountMinor, returned });
    earlier.push(...rates);
    order.refundedMinor += amountMinor;
    for (const line of lines) line.refundedQty += returned.get(line.id) ?? 0;
    return rates.map(({ netMinor, taxMinor }) => [netMinor, taxMinor]);
  }
  return { order, earlier, refund };
}

const oneOf = (lineId) => ({ lines: [{ lineId, qty: 1 }] });

test('two rates that would each round up share the one rounding', () => {
  expect(paidOrder([50, 21], [105, 10], [999, 0]).order.lines.map((line) => line.taxMinor)).toEqual([10, 11, 0]);
});

test('a line comes out of its own rate, and an amount out of all that is left', () => {
  const { refund } = paidOrder([1000, 0], [1000, 20, 2]);
  expect(refund(oneOf('1')).join(' ')).toBe('0,0 1000,200');
  expect(refund({ amountMinor: 1100 }).join(' ')).toBe('500,0 500,100');
  expect(refund(oneOf('0')).join(' ')).toBe('500,0 417,83');
  expect(refund({}).join(' ')).toBe('0,0 83,17');
});

test('no refund adds to a rate, and any run of them that ends in a full one leaves every rate at zero', () => {
  const price = fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 10 ** 10 }));
  const line = fc.tuple(price, fc.constantFrom(0, 4.1, 8.875, 10, 21, 100), fc.integer({ min: 1, max: 4 }));
  const step = fc.oneof(fc.record({ line: fc.nat(5) }), fc.record({ amountMinor: price }));
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 6 }), fc.array(step), (sold, steps) => {
      const { order, earlier, refund } = paidOrder(...sold);
      expect(sumOf(order.lines, (line) => line.taxMinor)).toBe(order.taxMinor);
      for (const { line = 0, amountMinor } of steps) {
        const { id, qty, refundedQty } = order.lines[line % sold.length];
        const value = amountMinor ?? (refundedQty < qty ? valueOfUnits(order.lines, new Map([[id, 1]])) : Infinity);
        if (order.refundedMinor + value < order.totalMinor) refund(amountMinor ? { amountMinor } : oneOf(id));
        expect(sumOf(earlier, (share) => share.netMinor + share.taxMinor)).toBe(order.refundedMinor);
      }
      refund({});
      expect(earlier.filter((share) => share.netMinor < 0 || share.taxMinor < 0)).toEqual([]);
      for (const { taxRatePct } of order.lines) {
        const lines = order.lines.filter((line) => line.taxRatePct === taxRatePct);
        const shares = earlier.filter((share) => share.ratePct === taxRatePct);
        expect(sumOf(shares, (share) => share.netMinor)).toBe(sumOf(lines, (line) => line.totalMinor));
        expect(sumOf(shares, (share) => share.taxMinor)).toBe(sumOf(lines, (line) => line.taxMinor));
      }
    }),
    { seed: 20_260_610, numRuns: 500 },
  );
});
