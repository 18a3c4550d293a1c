import { Refusal, routes, type StockItem } from '@backoffice/core';
import { sql } from 'kysely';
import { inStores, matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { hasChanges, notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { changeItem, findOrAddItem } from './items';
import { addLevels, changeLevels } from './levels';

const stockItems = ({ db }: MemberContext) =>
  db
    .selectFrom('stockItems')
    .innerJoin('items', 'items.id', 'stockItems.itemId')
    .select(['stockItems.id', 'storeId', 'itemId', 'onHand', 'reorderLevel', 'low', 'avgUnitCostMinor'])
    .select(['name', 'unit', 'costPer']);

const readStockItem = (context: MemberContext, id: string): Promise<StockItem> =>
  stockItems(context).where('stockItems.id', '=', id).executeTakeFirstOrThrow(notFound);

export const stockItemHandlers = [
  handle(routes.listStockItems, (context, { q, low, ...page }) => {
    const found = stockItems(context)
      .where(inStores(context, 'stockItems'))
      .where('items.brandId', '=', context.brand.id)
      .where(matches('nameKey', q));
    // A literal, which a prepared statement needs to use the index of low levels.
    return fetchPage(low === undefined ? found : found.where('low', '=', sql.lit(low)), page, {
      by: { nameKey: 'text', 'stockItems.id': 'uuid' },
    });
  }),

  handle(routes.getStockItem, (context, { id }) => readStockItem(context, id)),

  handle(routes.createStockItem, {
    async run(context, { storeId, name, unit, costPer, ...level }) {
      const itemId = await findOrAddItem(context, { name, unit, costPer });
      const [added] = await addLevels(context, storeId, [{ ...level, itemId }]);
      if (!added) throw new Refusal('item_already_stocked', { field: 'name' });
      return readStockItem(context, added.id);
    },
    replay: readStockItem,
  }),

  handle(routes.updateStockItem, async (context, { id, name, unit, costPer, ...level }) => {
    const item = { name, unit, costPer };
    if (hasChanges(item)) await changeItem(context, (await readStockItem(context, id)).itemId, item);
    if (hasChanges(level)) await changeLevels(context, [{ ...level, id }]);
    return readStockItem(context, id);
  }),
];
