import { builtInStatuses, channels, type Order, type Page, routes, type RouteInput } from '@backoffice/core';
import { sql } from 'kysely';
import { withinDays } from '../../db/day-bounds';
import { hiddenFromPlanner, isAnyOf } from '../../db/filters';
import { jsonPageReader } from '../../db/json-pages';
import { limitToPage, type Ordering } from '../../db/paging';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { isRefunded, isUnfinished, isUnpaid } from './conditions';
import { searchOrders } from './search';

type Filters = RouteInput<typeof routes.listOrders>;

// With a limit that it can see, the planner takes any two dates for a narrow range, and sorts a store's whole history.
const newestFirst: Ordering = {
  by: { createdAt: 'timestamptz', number: 'bigint', id: 'uuid' },
  descending: true,
  hidesLimit: true,
};

const readPage = jsonPageReader<Order>(routes.listOrders.output.shape.items.element.keyof().options, newestFirst);

const customerName = sql<string | null>`(select name from customers where customers.id = customer_id)`.as(
  'customerName',
);

const isOwnStep = (status: string | undefined) => status !== undefined && !builtInStatuses.includes(status);

function matching({ db, brand }: MemberContext, { status, from, to, customerId, unpaid, refunded }: Filters) {
  // The database reads only the columns that the page takes.
  let query = db.selectFrom('orders').selectAll();
  if (isOwnStep(status))
    query = query
      .where(isUnfinished)
      .where(sql<boolean>`lower(status) in (lower(${status}), ${status?.toLowerCase()})`);
  else if (status) query = query.where('status', '=', status);
  if (from ?? to) query = query.where(withinDays('createdAt', { from, to }, brand.timezone));
  if (customerId) query = query.where('customerId', '=', customerId);
  if (unpaid !== undefined) query = query.where((where) => (unpaid ? isUnpaid : where.not(isUnpaid)));
  if (refunded !== undefined) query = query.where((where) => (refunded ? isRefunded : where.not(isRefunded)));
  return query;
}

type Matching = ReturnType<typeof matching>;

/** Each place and channel is one range of an index, so a page never reads past orders that it does not want. */
function pageFromRanges({ db, brand, access, storeIds }: MemberContext, orders: Matching, filters: Filters) {
  const { customerId, storeId, channel, status, unpaid, refunded } = filters;
  const isIndexedByStore = unpaid === true || refunded === true || isOwnStep(status);
  const isWholeBrand = !storeId && access.hasEveryStore && !isIndexedByStore;
  const [placeColumn, places] = isWholeBrand ? ['brandId', [brand.id]] : ['storeId', storeIds];
  let range = orders.where(sql<boolean>`${sql.ref(placeColumn)} = wanted.place`);
  // A customer's index has no channel, so it is read once for both.
  const ways = channel ? [channel] : customerId ? null : channels;
  if (ways) range = range.where(sql<boolean>`channel = wanted.way`);
  const ranges = sql`(select * from unnest(${hiddenFromPlanner(places, 'uuid[]')}) as place
    ${ways ? sql`, unnest(${hiddenFromPlanner(ways, 'text[]')}) as way` : sql``})`;

  const newest = limitToPage(range, filters, newestFirst);
  const merged = db.selectFrom(ranges.as('wanted')).crossJoinLateral(newest.as('newest')).selectAll('newest');
  const { limit } = filters;
  return readPage(db, limitToPage(merged.select(customerName), { limit }, newestFirst), limit);
}

function pageFromIds({ db, storeIds }: MemberContext, orders: Matching, ids: string[], filters: Filters) {
  const wanted = sql`(select unnest(${hiddenFromPlanner([...new Set(ids)], 'uuid[]')}) as order_id)`;
  // The offset keeps the plan at one lookup for each id.
  const found = orders.where(sql<boolean>`id = wanted.order_id`).offset(sql.lit(0));
  const inScope = db
    .selectFrom(wanted.as('wanted'))
    .crossJoinLateral(found.as('found'))
    .selectAll('found')
    .where(isAnyOf('storeId', storeIds))
    .where(isAnyOf('channel', filters.channel ? [filters.channel] : channels));
  return readPage(db, limitToPage(inScope.select(customerName), filters, newestFirst), filters.limit);
}

export async function listOrders(context: MemberContext, filters: Filters): Promise<Page<Order>> {
  await checkIds(context, 'customers', { customerId: filters.customerId });
  const orders = matching(context, filters);
  if (!filters.q) return pageFromRanges(context, orders, filters);
  const { matches, candidateIds } = await searchOrders(context, filters.q);
  const found = orders.where(matches);
  return candidateIds ? pageFromIds(context, found, candidateIds, filters) : pageFromRanges(context, found, filters);
}
