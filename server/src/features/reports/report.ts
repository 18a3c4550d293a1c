import { routes, sumOf, type DayRange, type Report } from '@backoffice/core';
import { sql } from 'kysely';
import { inStores, isAnyOf } from '../../db/filters';
import type { MemberContext } from '../../http/context';
import { narrowedTo } from '../../http/guard';
import { handle } from '../../http/handlers';
import { cashFiguresOf, overShortOf, readStoreSums, salesFiguresOf, taxRatesOf, type StoreSum } from './sums';
import { totalsOver } from './totals';

const TOP_PRODUCTS = 10;

async function readDays(context: MemberContext, range: DayRange): Promise<Report['salesByDay']> {
  const { rows } = await sql<Report['salesByDay'][number]>`
    select ${range.from}::date + n as date, coalesce(total, 0) as total_minor
    from generate_series(0, ${range.to}::date - ${range.from}::date) as n
    left join (
      select day, sum(amount_minor) as total
      from ${totalsOver(context, ['sales'], range, { byDay: true })} as totals group by day
    ) as sales on day = ${range.from}::date + n
    order by n`.execute(context.db);
  return rows;
}

/** Each store has methods of its own. Those with one name, such as Cash, are one row. */
async function readMethods(context: MemberContext, range: DayRange): Promise<Report['byPaymentMethod']> {
  const { rows } = await sql<Report['byPaymentMethod'][number]>`
    select min(name collate "C") as name, sum(total) as total_minor
    from (
      select (select name from payment_methods where id = key), sum(amount_minor) as total
      from ${totalsOver(context, ['method'], range)} as totals group by key having sum(amount_minor) <> 0
    ) as methods
    group by lower(name) order by total_minor desc, name`.execute(context.db);
  return rows;
}

async function readTopProducts(context: MemberContext, range: DayRange): Promise<Report['topProducts']> {
  const { rows } = await sql<Report['topProducts'][number]>`
    select key as product_id, (select name from products where id = key), qty, total_minor
    from (
      select key, sum(count) as qty, sum(amount_minor) as total_minor
      from ${totalsOver(context, ['product'], range)} as totals
      group by key having sum(count) <> 0 or sum(amount_minor) <> 0
      order by total_minor desc, qty desc, key limit ${sql.lit(TOP_PRODUCTS)}
    ) as top
    order by total_minor desc, qty desc, key`.execute(context.db);
  return rows;
}

/** Each store's figures, highest sales first. A shut store is listed only for a range in which it has any. */
async function readByStore({ db, storeIds }: MemberContext, sums: StoreSum[]): Promise<Report['byStore']> {
  if (storeIds.length < 2) return undefined;
  const stores = await db
    .selectFrom('stores')
    .select(['id', 'name', 'archived'])
    .where(isAnyOf('id', storeIds))
    .orderBy('nameKey')
    .orderBy('id')
    .execute();
  const sumsByStore = new Map(storeIds.map((id): [string, StoreSum[]] => [id, []]));
  for (const sum of sums) sumsByStore.get(sum.storeId)?.push(sum);
  return stores
    .map((store) => ({ ...store, own: sumsByStore.get(store.id) ?? [] }))
    .filter(({ archived, own }) => !archived || own.length > 0)
    .map(({ id, name, own }) => ({ storeId: id, name, ...salesFiguresOf(own), overShortMinor: overShortOf(own) }))
    .sort((one, other) => other.salesTotalMinor - one.salesTotalMinor);
}

const readInventory = (context: MemberContext) =>
  context.db
    .selectFrom('stockItems')
    .innerJoin('items', 'items.id', 'stockItems.itemId')
    .select([
      // A product, since a quotient would be cut to a limited number of digits before the one rounding.
      sql<number>`round(coalesce(sum(on_hand * avg_unit_cost_minor * (1.0 / cost_per)), 0))`.as('inventoryValueMinor'),
      sql<number>`count(*) filter (where avg_unit_cost_minor = 0)`.as('itemsWithoutCost'),
    ])
    .where(inStores(context, 'stockItems'))
    .where('onHand', '>', 0)
    .executeTakeFirstOrThrow();

export const reportHandler = handle(routes.getReport, async (context, { from, to }) => {
  const range = { from, to };
  const sums = await readStoreSums(context, range);
  const sales = salesFiguresOf(sums);
  const byPaymentMethod = await readMethods(context, range);
  const cashStoreIds = new Set(narrowedTo(context, 'cash.read').storeIds);
  return {
    ...sales,
    byTaxRate: taxRatesOf(sums),
    byStore: await readByStore(context, sums),
    salesByDay: await readDays(context, range),
    byPaymentMethod,
    unpaidMinor: sales.salesTotalMinor - sumOf(byPaymentMethod, (method) => method.totalMinor),
    topProducts: await readTopProducts(context, range),
    ...cashFiguresOf(sums.filter(({ storeId }) => cashStoreIds.has(storeId))),
    ...(await readInventory(narrowedTo(context, 'costs.read'))),
  };
});
