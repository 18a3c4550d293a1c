import { cashKinds, sumOf, takesCashOut, type DayRange, type Report, type SalesFigures } from '@backoffice/core';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context';
import { totalsOver, type Measure, type Total } from './totals';

/** One store's total of a measure over a range. Only `rate` has several, one for each tax rate. */
export type StoreSum = Omit<Total, 'day' | 'key'>;

export async function readStoreSums(context: MemberContext, range: DayRange): Promise<StoreSum[]> {
  const { rows } = await sql<StoreSum>`
    select store_id, measure, rate_pct, sum(amount_minor) as amount_minor, sum(count) as count, sum(tax_minor) as tax_minor
    from ${totalsOver(context, ['sales', 'refunds', 'discounts', 'rate', 'over_short', ...cashKinds], range)} as totals
    group by store_id, measure, rate_pct`.execute(context.db);
  return rows;
}

const amountOf = (sums: StoreSum[], ...measures: Measure[]): number =>
  sumOf(sums, ({ measure, amountMinor }) => (measures.includes(measure) ? amountMinor : 0));

export function salesFiguresOf(sums: StoreSum[]): SalesFigures {
  const [salesTotalMinor, refundsMinor] = [amountOf(sums, 'sales'), amountOf(sums, 'refunds')];
  return {
    grossSalesMinor: salesTotalMinor + refundsMinor,
    refundsMinor,
    salesTotalMinor,
    taxMinor: sumOf(sums, (sum) => sum.taxMinor),
    netSalesMinor: amountOf(sums, 'rate'),
    discountsMinor: amountOf(sums, 'discounts'),
    orderCount: sumOf(sums, (sum) => sum.count),
  };
}

export function taxRatesOf(sums: StoreSum[]): Report['byTaxRate'] {
  const rated = sums.filter(({ measure }) => measure === 'rate');
  return [...new Set(rated.map(({ ratePct }) => ratePct))]
    .sort((one, other) => one - other)
    .map((ratePct) => {
      const { netSalesMinor, taxMinor } = salesFiguresOf(rated.filter((sum) => sum.ratePct === ratePct));
      return { ratePct, netMinor: netSalesMinor, taxMinor };
    })
    .filter(({ netMinor, taxMinor }) => netMinor !== 0 || taxMinor !== 0);
}

export const overShortOf = (sums: StoreSum[]): number => amountOf(sums, 'over_short');

export function cashFiguresOf(sums: StoreSum[]) {
  const inMinor = amountOf(sums, ...cashKinds.filter((kind) => !takesCashOut(kind)));
  const outMinor = amountOf(sums, ...cashKinds.filter(takesCashOut));
  const [netMinor, floatsMinor] = [inMinor - outMinor, amountOf(sums, 'float')];
  return {
    cashFlow: { inMinor, outMinor, netMinor },
    floatsMinor,
    netWithoutFloatsMinor: netMinor - floatsMinor,
    overShortMinor: overShortOf(sums),
  };
}
