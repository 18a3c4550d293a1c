import { openPurchaseStatuses, routes, type Permission, type Shift, type Summary } from '@backoffice/core';
import { sql } from 'kysely';
import { hiddenFromPlanner } from '../../db/filters';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { isOpenStore } from '../brands/open-stores';
import { isUnfinished } from '../orders/conditions';
import { shiftRows } from '../shifts/rows';

/** Alerts watch every store, and reread the low levels only when this changes. */
function lowStockStamp({ brand, access }: MemberContext) {
  const watched = hiddenFromPlanner(access.storesWith('stock.read', access.listedStoreIds), 'uuid[]');
  return sql<number>`(
    select coalesce(sum(uuid_hash(id)), 0) from stock_items
    where brand_id = ${brand.id} and low ${access.hasEveryStore ? sql`` : sql`and store_id = any(${watched})`})`;
}

/** Every phone polls this, so it is one query, and each store costs a few index lookups. */
async function readSummary(context: MemberContext): Promise<Summary> {
  const { db, brand, access, storeIds, memberId, now } = context;
  const whereHeld = (permission: Permission, alsoWhere = sql`is_open`) => {
    const held = access.storesWith(permission, storeIds);
    // Null is all of them, which spares a large brand the comparing.
    const stores = hiddenFromPlanner(held.length === storeIds.length ? null : held, 'uuid[]');
    return sql`filter (where (store = any(${stores})) is not false and ${alsoWhere})`;
  };
  // A store that shut today has still made today's sales.
  const whereSalesShow = whereHeld('reports.read', sql`true`);
  // In any of the caller's stores: nobody should miss a shift because Home shows another store.
  const nextShift = shiftRows(context)
    .where('memberId', '=', memberId)
    .where('endsAt', '>', now)
    .orderBy('endsAt')
    .limit(1);

  const summary = await db
    .selectFrom(
      sql<Omit<Summary, 'nextShift'>>`(
        select
          coalesce(sum(sales.amount_minor) ${whereSalesShow}, 0) as sales_total_minor,
          coalesce(sum(sales.count) ${whereSalesShow}, 0) as order_count,
          coalesce(sum((
            select balance_minor from cash_drawers where store_id = store
          )) ${whereHeld('cash.read')}, 0) as cash_in_drawer_minor,
          coalesce(sum((
            select count(*) from stock_items where brand_id = ${brand.id} and store_id = store and low
          )) ${whereHeld('stock.read')}, 0) as low_stock_count,
          coalesce(sum((
            select count(*) from purchase_orders
            where store_id = store and status in (${sql.join(openPurchaseStatuses.map(sql.lit))})
          )) ${whereHeld('purchasing.read')}, 0) as open_purchase_orders,
          coalesce(sum(unfinished.count) ${whereHeld('orders.read')}, 0) as unfinished_order_count,
          jsonb_path_query_array(
            coalesce(jsonb_agg(unfinished.statuses) ${whereHeld('orders.read')}, '[]'), '$[*][*] ? (@ != null)'
          ) as unfinished_statuses
        from (
          select store, ${isOpenStore(context, 'store')} as is_open from unnest((select ${storeIds}::uuid[])) as store offset 0
        ) as covered
        cross join lateral (
          select count(*), array_agg(distinct status) as statuses from orders where store_id = store and ${isUnfinished}
        ) as unfinished
        left join lateral (
          select amount_minor, count from period_totals
          where store_id = store and measure = 'sales' and span = 'day'
            and day = (${now}::timestamptz at time zone ${brand.timezone})::date
          limit 1
        ) as sales on true
      )`.as('tiles'),
    )
    .selectAll()
    .select(lowStockStamp(context).as('lowStockStamp'))
    .select(sql<Shift | null>`(select to_json(shift) from ${nextShift} as shift)`.as('nextShift'))
    .executeTakeFirstOrThrow();

  const shift = summary.nextShift;
  const inUtc = (instant: string) => new Date(instant).toISOString();
  return {
    ...summary,
    unfinishedStatuses: [...new Set(summary.unfinishedStatuses)],
    nextShift: shift && { ...shift, start: inUtc(shift.start), end: inUtc(shift.end) },
  };
}

export const summaryHandlers = [
  handle(routes.getStoreSummary, readSummary),
  handle(routes.getBrandSummary, readSummary),
];
