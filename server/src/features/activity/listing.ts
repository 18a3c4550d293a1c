import { activityKinds, routes, type ActivityRow, type RouteInput } from '@backoffice/core';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { withinDays } from '../../db/day-bounds';
import { hiddenFromPlanner } from '../../db/filters';
import { fetchPage, limitToPage, type Ordering } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';

type Filters = RouteInput<typeof routes.listActivity>;

const newestFirst: Ordering = { by: { at: 'timestamptz', seq: 'bigint' }, descending: true, hidesLimit: true };

/** The brand is the place of what all its stores share. */
const placesOf = ({ brand, storeIds }: MemberContext, storeId?: string) => [
  brand.id,
  ...(storeId ? [storeId] : storeIds),
];

/** Only the authors' index has this order. Given an equality, the planner may read all of a place's rows instead. */
const byAuthor = <Row>(rows: SelectQueryBuilder<DB, 'activity', Row>, memberId: Expression<unknown>) =>
  rows.where(sql<boolean>`member_id = any(array[${memberId}])`).orderBy('memberId', 'desc');

/** Each place, or place and kind, is one range of an index, so a page never reads past rows that it does not want. */
function newestOfEachRange(context: MemberContext, filters: Filters) {
  const { db, brand, access } = context;
  const { storeId, memberId, kind } = filters;
  const isWholeBrand = access.hasEveryStore && !storeId && !memberId;
  const [placeColumn, places] = isWholeBrand ? ['brandId', [brand.id]] : ['placeId', placesOf(context, storeId)];
  const kinds = kind ? [kind] : isWholeBrand || memberId ? activityKinds : null;

  let range = db
    .selectFrom('activity')
    .selectAll()
    .where(sql<boolean>`${sql.ref(placeColumn)} = wanted.place`)
    .where(withinDays('at', filters, brand.timezone));
  if (kinds) range = range.where(sql<boolean>`kind = wanted.sort`);
  if (memberId) range = byAuthor(range, sql`${memberId}::uuid`);
  const ranges = sql`(select * from unnest(${hiddenFromPlanner(places, 'uuid[]')}) as place
    ${kinds ? sql`, unnest(${hiddenFromPlanner(kinds, 'text[]')}) as sort` : sql``})`;

  const newest = limitToPage(range, filters, newestFirst);
  return db.selectFrom(ranges.as('wanted')).crossJoinLateral(newest.as('newest')).selectAll('newest');
}

const ofItem = (column: 'name' | 'unit') =>
  sql`(select ${sql.ref(column)} from items where id = (select item_id from stock_items where id = record_id))`;

function listActivity(context: MemberContext, filters: Filters) {
  const firstPage = { limit: filters.limit };
  const page = limitToPage(newestOfEachRange(context, filters), firstPage, newestFirst);
  const described = context.db
    .selectFrom(page.as('page'))
    .select(['id', 'kind', 'at', 'storeId', 'memberId', 'recordType', 'note'])
    .select(['amountMinor', 'newAmountMinor', 'qty', 'costMinor', 'datedAt'])
    .select([
      sql<string | null>`(select name from memberships where id = member_id)`.as('userName'),
      sql<string | null>`case when record_type <> 'customer' then record_id
        when ${context.access.can('customers.read')} then (select id from customers where id = record_id)
        end`.as('recordId'),
      sql<number | null>`case record_type
        when 'order' then (select number from orders where id = record_id) end`.as('orderNumber'),
      sql<ActivityRow['cashKind']>`case record_type
        when 'cash_entry' then (select kind from cash_entries where id = record_id) end`.as('cashKind'),
      sql<string | null>`case record_type when 'stock_item' then ${ofItem('name')}
        when 'product' then (select name from products where id = record_id) end`.as('name'),
      sql<ActivityRow['unit']>`case record_type when 'stock_item' then ${ofItem('unit')} end`.as('unit'),
    ]);
  return fetchPage(described, firstPage, newestFirst);
}

export const activityHandlers = [
  handle(routes.listActivity, async (context, filters) => {
    const { storeId, memberId } = filters;
    await checkIds(context, 'stores', { storeId });
    await checkIds(context, 'memberships', { memberId });
    return listActivity(context, filters);
  }),

  handle(routes.listActivityAuthors, (context, page) => {
    const places = hiddenFromPlanner(placesOf(context), 'uuid[]');
    const inPlace = context.db
      .selectFrom('activity')
      .selectAll()
      .where(sql<boolean>`place_id = place`);
    const first = byAuthor(inPlace, sql.ref('memberships.id')).limit(sql.lit(1));
    const hasActed = sql<boolean>`(select true from unnest(${places}) as place, lateral ${first} as first limit 1)`;
    const members = context.db.selectFrom('memberships').select(['id', 'name']).where('brandId', '=', context.brand.id);
    return fetchPage(members.where(hasActed), page, { by: { id: 'uuid' } });
  }),
];
