import { Refusal, routes, type StockItem } from '@backoffice/core';
import { sql } from 'kysely';
import { inStores, matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { hasChanges, notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';
import { isOpenStore } from '../brands/open-stores';
import { setArchived } from './archiving';
import { changeItem, findOrAddItem } from './items';
import { addLevels, changeLevels } from './levels';

const stockItems = ({ db }: MemberContext) =>
  db
    .selectFrom('stockItems')
    .innerJoin('items', 'items.id', 'stockItems.itemId')
    .select(['stockItems.id', 'storeId', 'itemId', 'onHand', 'reorderLevel', 'low', 'avgUnitCostMinor'])
    .select(['name', 'unit', 'costPer', 'archived']);

const readStockItem = (context: MemberContext, id: string): Promise<StockItem> =>
  stockItems(context).where('stockItems.id', '=', id).executeTakeFirstOrThrow(notFound);

export const stockItemHandlers = [
  handle(routes.listStockItems, async (context, { storeId, itemId, q, low, archived, ...page }) => {
    await checkIds(context, 'items', { itemId });
    let found = stockItems(context)
      .where(inStores(context, 'stockItems'))
      .where('items.brandId', '=', context.brand.id)
      .where('archived', '=', sql.lit(archived))
      .where(matches('nameKey', q));
    if (!storeId) found = found.where(isOpenStore(context, 'storeId'));
    if (itemId) found = found.where('itemId', '=', itemId);
    // A literal, which a prepared statement needs to use the index of low levels.
    if (low !== undefined) found = found.where('low', '=', sql.lit(low));
    return fetchPage(found, page, { by: { nameKey: 'text', 'stockItems.id': 'uuid' } });
  }),

  handle(routes.getStockItem, (context, { id }) => readStockItem(context, id)),

  handle(routes.createStockItem, {
    async run(context, { storeId, name, unit, costPer, ...level }) {
      const itemId = await findOrAddItem(context, { name, unit, costPer });
      const [added] = await addLevels(context, storeId, [{ ...level, itemId }]);
      if (added) return readStockItem(context, added.id);
      const held = await stockItems(context)
        .where((where) => where.and({ storeId, itemId }))
        .executeTakeFirstOrThrow();
      if (held.archived) throw new Refusal('item_archived', { field: 'name', details: { name: held.name } });
      throw new Refusal('item_already_stocked', { field: 'name' });
    },
    replay: readStockItem,
  }),

  handle(routes.updateStockItem, async (context, { id, name, unit, costPer, archived, ...level }) => {
    const item = { name, unit, costPer };
    if (hasChanges(item)) await changeItem(context, (await readStockItem(context, id)).itemId, item);
    if (archived !== undefined) await setArchived(context, id, archived);
    if (hasChanges(level)) await changeLevels(context, [{ ...level, id }]);
    return readStockItem(context, id);
  }),
];
