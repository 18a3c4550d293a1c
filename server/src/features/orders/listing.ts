import { channels, endOfDay, startOfDay, type Order, type Page, type RouteInput, type routes } from '@backoffice/core';
import { sql } from 'kysely';
import { hiddenFromPlanner } from '../../db/filters';
import { fetchPage, limitToPage, type Ordering } from '../../db/paging';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';

type Filters = RouteInput<typeof routes.listOrders>;

// With a limit that it can see, the planner takes any two dates for a narrow range, and sorts a store's whole history.
const newestFirst: Ordering = {
  by: { createdAt: 'timestamptz', number: 'bigint', id: 'uuid' },
  descending: true,
  hidesLimit: true,
};

const customerName = sql<string | null>`(select name from customers where customers.id = customer_id)`.as(
  'customerName',
);

function matching({ db, brand }: MemberContext, { status, from, to }: Filters) {
  let query = db
    .selectFrom('orders')
    .select(['id', 'storeId', 'number', 'channel', 'status', 'customerId', 'employeeId', 'createdAt'])
    .select(['subtotalMinor', 'taxMinor', 'totalMinor', 'paidMinor', 'refundedMinor', 'externalPaymentRef']);
  if (status) query = query.where('status', '=', status);
  if (from) query = query.where('createdAt', '>=', startOfDay(from, brand.timezone));
  if (to) query = query.where('createdAt', '<', endOfDay(to, brand.timezone));
  return query;
}

export async function listOrders(context: MemberContext, filters: Filters): Promise<Page<Order>> {
  const { db, brand, access, storeIds } = context;
  const { customerId, storeId, channel } = filters;
  await checkIds(context, 'customers', { customerId });

  // Each place and channel is one range of an index, so a page never reads past orders that it does not want.
  const isWholeBrand = !storeId && access.hasEveryStore;
  const [placeColumn, places] = isWholeBrand ? ['brandId', [brand.id]] : ['storeId', storeIds];
  let range = matching(context, filters).where(sql<boolean>`${sql.ref(placeColumn)} = wanted.place`);
  if (customerId) range = range.where('customerId', '=', customerId);
  // A customer's index has no channel, so it is read once for both.
  const ways = channel ? [channel] : customerId ? null : channels;
  if (ways) range = range.where(sql<boolean>`channel = wanted.way`);
  const ranges = sql`(select * from unnest(${hiddenFromPlanner(places, 'uuid[]')}) as place
    ${ways ? sql`, unnest(${hiddenFromPlanner(ways, 'text[]')}) as way` : sql``})`;

  const newest = limitToPage(range, filters, newestFirst);
  const merged = db.selectFrom(ranges.as('wanted')).crossJoinLateral(newest.as('newest')).selectAll('newest');
  return fetchPage(merged.select(customerName), { limit: filters.limit }, newestFirst);
}
