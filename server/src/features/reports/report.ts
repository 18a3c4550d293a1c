import { cashKinds, routes, takesCashOut, type DayRange, type Report } from '@backoffice/core';
import { sql } from 'kysely';
import { inStores } from '../../db/filters';
import type { MemberContext } from '../../http/context';
import { narrowedTo } from '../../http/guard';
import { handle } from '../../http/handlers';
import { totalsOver } from './totals';

const TOP_PRODUCTS = 10;

const sum = (amounts: number[]): number => amounts.reduce((total, amount) => total + amount, 0);

async function readDays(context: MemberContext, range: DayRange) {
  const { rows } = await sql<{ date: string; totalMinor: number; orderCount: number }>`
    select ${range.from}::date + n as date, coalesce(total, 0) as total_minor, coalesce(orders, 0) as order_count
    from generate_series(0, ${range.to}::date - ${range.from}::date) as n
    left join (
      select day, sum(amount_minor) as total, sum(count) as orders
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
      group by key having sum(count) > 0 order by total_minor desc, qty desc, key limit ${sql.lit(TOP_PRODUCTS)}
    ) as top
    order by total_minor desc, qty desc, key`.execute(context.db);
  return rows;
}

async function readCashAndRefunds(context: MemberContext, range: DayRange) {
  const totals = await context.db
    .selectFrom(totalsOver(context, [...cashKinds, 'refunds'], range).as('totals'))
    .select(({ fn }) => ['measure', fn.sum<number>('amountMinor').as('amountMinor')])
    .groupBy('measure')
    .execute();
  const totalOf = (measure: string) => totals.find((total) => total.measure === measure)?.amountMinor ?? 0;
  const inMinor = sum(cashKinds.filter((kind) => !takesCashOut(kind)).map(totalOf));
  const outMinor = sum(cashKinds.filter(takesCashOut).map(totalOf));
  return {
    refundsMinor: totalOf('refunds'),
    floatsMinor: totalOf('float'),
    cashFlow: { inMinor, outMinor, netMinor: inMinor - outMinor },
  };
}

async function readInventoryValue(context: MemberContext): Promise<number> {
  // A product, since a quotient would be cut to a limited number of digits before the one rounding.
  const { value } = await context.db
    .selectFrom('stockItems')
    .innerJoin('items', 'items.id', 'stockItems.itemId')
    .select(sql<number>`round(coalesce(sum(on_hand * avg_unit_cost_minor * (1.0 / cost_per)), 0))`.as('value'))
    .where(inStores(context, 'stockItems'))
    .where('onHand', '>', 0)
    .executeTakeFirstOrThrow();
  return value;
}

export const reportHandler = handle(routes.getReport, async (context, { from, to }) => {
  const range = { from, to };
  const salesByDay = await readDays(context, range);
  const byPaymentMethod = await readMethods(context, range);
  const salesTotalMinor = sum(salesByDay.map((day) => day.totalMinor));
  return {
    salesTotalMinor,
    orderCount: sum(salesByDay.map((day) => day.orderCount)),
    salesByDay,
    byPaymentMethod,
    unpaidMinor: salesTotalMinor - sum(byPaymentMethod.map((method) => method.totalMinor)),
    topProducts: await readTopProducts(context, range),
    ...(await readCashAndRefunds(narrowedTo(context, 'cash.read'), range)),
    refundsMinor: (await readCashAndRefunds(context, range)).refundsMinor,
    inventoryValueMinor: await readInventoryValue(narrowedTo(context, 'costs.read')),
  };
});
