import { routes, type StockTotal } from '@backoffice/core';
import { sql } from 'kysely';
import { inStores, matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { handle } from '../../http/handlers';
import { isOpenStore } from '../brands/open-stores';

export const totalHandlers = [
  handle(routes.listStockTotals, (context, { q, low, archived, ...page }) => {
    const levels = sql`stock_items
      where ${inStores(context, 'stockItems')} and ${isOpenStore(context, 'storeId')} and archived = ${sql.lit(archived)}`;
    const sums = sql<Omit<StockTotal, 'id' | 'name' | 'unit'>>`(
      select sum(on_hand) as on_hand, count(*) as store_count, count(*) filter (where low) as low_count,
        count(*) filter (where on_hand < 0) as negative_count
      from ${levels} and item_id = items.id having count(*) > 0)`;
    let found = context.db
      .selectFrom('items')
      .innerJoinLateral(sums.as('sums'), (join) => join.onTrue())
      .select(['id', 'name', 'unit', 'onHand', 'storeCount', 'lowCount', 'negativeCount'])
      .where('brandId', '=', context.brand.id)
      .where(matches('nameKey', q));
    // From the index of low levels, so that no other item is added up.
    if (low) found = found.where(sql<boolean>`id = any (array(select item_id from ${levels} and low))`);
    if (low === false) found = found.where('lowCount', '=', 0);
    return fetchPage(found, page, { by: { nameKey: 'text', id: 'uuid' } });
  }),
];
