import { openPurchaseStatuses, routes, type Shift, type Summary } from '@backoffice/core';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
import { hiddenFromPlanner } from '../../db/filters';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { isOpenStore } from '../brands/open-stores';
import { isUnfinished } from '../orders/conditions';
import { shiftRows } from '../shifts/rows';

const tileRights = ['reports.read', 'cash.read', 'stock.read', 'purchasing.read', 'orders.read'] as const;
type TileRight = (typeof tileRights)[number];

/** Null is all the stores, which spares a large brand the comparing. */
type SomeStores = string[] | null;

interface Asked extends Record<TileRight, SomeStores>, Pick<MemberContext, 'storeIds' | 'memberId' | 'now'> {
  brandId: string;
  timezone: string;
  alertStoreIds: SomeStores;
}

/** Every phone polls this, so it is one query, and each store costs a few index lookups. */
const readTiles = compiledOnce((db, asked: Asked) => {
  const { storeIds, memberId, now } = asked;
  const brand = { id: asked.brandId, timezone: asked.timezone };
  const whereHeld = (right: TileRight, alsoWhere = sql`is_open`) =>
    sql`filter (where (store = any(${hiddenFromPlanner(asked[right], 'uuid[]')})) is not false and ${alsoWhere})`;
  // A store that shut today has still made today's sales.
  const whereSalesShow = whereHeld('reports.read', sql`true`);
  // In any of the caller's stores: nobody should miss a shift because Home shows another store.
  const nextShift = shiftRows({ db })
    .where('memberId', '=', memberId)
    .where('endsAt', '>', now)
    .orderBy('endsAt')
    .limit(sql.lit(1));
  const lowStockStamp = sql<number>`(
    select coalesce(abs(sum(uuid_hash(id))), 0) from stock_items
    where brand_id = ${brand.id} and low and store_id = any(coalesce(
      ${hiddenFromPlanner(asked.alertStoreIds, 'uuid[]')}, array(select id from stores where brand_id = ${brand.id}))))`;

  return db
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
          select store, ${isOpenStore({ brand }, 'store')} as is_open from unnest((select ${storeIds}::uuid[])) as store offset 0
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
    .select(lowStockStamp.as('lowStockStamp'))
    .select(sql<Shift | null>`(select to_json(shift) from ${nextShift} as shift)`.as('nextShift'));
});

async function readSummary({ db, brand, access, storeIds, memberId, now }: MemberContext): Promise<Summary> {
  const alertStoreIds = access.hasEveryStore ? null : access.storesWith('stock.read', access.listedStoreIds);
  const asked = { brandId: brand.id, timezone: brand.timezone, storeIds, memberId, now, alertStoreIds } as Asked;
  for (const right of tileRights) {
    const held = access.storesWith(right, storeIds);
    asked[right] = held.length === storeIds.length ? null : held;
  }
  const [summary] = await readTiles(db, asked);
  if (!summary) throw notFound();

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
