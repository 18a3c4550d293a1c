import { routes, fillWording, UNASSIGNED, type PerformanceRow } from '@backoffice/core';
import { sql } from 'kysely';
import { withinDays } from '../../db/day-bounds';
import { inStores } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { handle } from '../../http/handlers';
import { hasStoreAt } from '../members/placement';
import { totalsOver } from './totals';

/** The stores' current members, and anyone else with sales or shifts there in the range. Best sellers come first. */
export const performanceHandler = handle(routes.listPerformance, (context, { from, to, ...page }) => {
  const { brand, storeIds, language } = context;
  const rows = sql<PerformanceRow>`(
    select memberships.id as member_id, sales_total_minor, order_count, hours,
      case when memberships.id is null then ${fillWording(UNASSIGNED, language)} else coalesce(name, '') end as name,
      -sales_total_minor as rank, coalesce(search_key, '') as name_key, key
    from (
      select key, sum(sales) as sales_total_minor, sum(orders) as order_count, round(sum(seconds) / 3600, 2) as hours
      from (
        select key, sum(amount_minor) as sales, sum(count) as orders, 0 as seconds
        from ${totalsOver(context, ['employee'], { from, to })} as totals
        group by key having sum(amount_minor) <> 0 or sum(count) <> 0
        union all
        select member_id, 0, 0, extract(epoch from sum(ends_at - starts_at)) from shifts
        where ${inStores(context, 'shifts')} and ${withinDays('startsAt', { from, to }, brand.timezone)}
        group by member_id
        union all
        select id, 0, 0, 0 from memberships
        where brand_id = ${brand.id} and status = 'active' and ${hasStoreAt(storeIds, context.now)}
      ) as parts
      group by key
    ) as figures
    left join memberships on memberships.id = key
  )`;
  return fetchPage(context.db.selectFrom(rows.as('performance')).selectAll(), page, {
    by: { rank: 'bigint', nameKey: 'text', key: 'uuid' },
  });
});
