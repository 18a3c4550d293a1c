import { splitIntoPeriods, type CashKind, type DayRange } from '@backoffice/core';
import { sql } from 'kysely';
import { hiddenFromPlanner } from '../../db/filters';
import type { MemberContext } from '../../http/context';

export type Measure =
  'sales' | 'refunds' | 'discounts' | 'rate' | 'employee' | 'method' | 'product' | 'over_short' | CashKind;

export interface Total {
  storeId: string;
  measure: Measure;
  day: string;
  key: string;
  amountMinor: number;
  count: number;
  ratePct: number;
  taxMinor: number;
}

/**
 * The rows of `period_totals` that together cover a range in the request's stores, as a subquery.
 * `offset 0` keeps the plan at one index range for each store, measure and period, whatever the statistics say.
 */
export function totalsOver(
  { storeIds }: MemberContext,
  measures: readonly Measure[],
  range: DayRange,
  { byDay = false } = {},
) {
  const periods = byDay ? [{ ...range, span: 'day' }] : splitIntoPeriods(range);
  const column = (name: 'span' | 'from' | 'to') =>
    hiddenFromPlanner(
      periods.map((period) => period[name]),
      'text[]',
    );
  return sql<Total>`(
    select found.*
    from unnest(${hiddenFromPlanner(storeIds, 'uuid[]')}) as store,
      unnest(${hiddenFromPlanner(measures, 'text[]')}) as wanted,
      unnest(${column('span')}, ${column('from')}::date[], ${column('to')}::date[])
        as period (span, first_day, last_day),
      lateral (
        select store_id, measure, day, key, amount_minor, count, rate_pct, tax_minor from period_totals
        where store_id = store and measure = wanted and span = period.span and day between first_day and last_day
        offset 0
      ) as found
  )`;
}
