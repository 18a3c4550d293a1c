import { itemKey, limits, type StockTracking } from '@backoffice/core';
import type { MemberContext } from '../../http/context';
import { countLevels } from '../stock/counts';
import { findOrAddItem } from '../stock/items';
import { addLevels } from '../stock/levels';
import { checkNamedStore } from './named-store';

const NUMBER_ROOM = ' (100000)'.length;

/** Products may share a name and must not share a count, so the name is numbered if its item is another's, or no pieces. */
async function itemNameFor({ db, brand }: MemberContext, { id, name }: { id: string; name: string }): Promise<string> {
  const stem = [...name].slice(0, limits.nameLength - NUMBER_ROOM).join('');
  const ofOtherProducts = db
    .selectFrom('products')
    .select('itemId')
    .where('brandId', '=', brand.id)
    .where('products.id', '<>', id);
  const unusable = await db
    .selectFrom('items')
    .select('matchKey')
    .where('brandId', '=', brand.id)
    .where('matchKey', '^@', itemKey(stem))
    .where((where) => where.or([where('unit', '<>', 'pcs'), where('id', 'in', ofOtherProducts)]))
    .execute();
  const taken = new Set(unusable.map(({ matchKey }) => matchKey));
  let free = name;
  for (let number = 2; taken.has(itemKey(free)); number++) free = `${stem.trim()} (${number})`;
  return free;
}

/** The item that counts this product in a store. One of its name that Inventory already has is taken as it is. */
export async function stockedItemFor(
  context: MemberContext,
  product: { id: string; name: string },
  { storeId, onHand }: StockTracking,
): Promise<string> {
  await checkNamedStore(context, { storeId, field: 'trackStock.storeId', right: 'stock.edit' });
  const itemId = await findOrAddItem(context, { name: await itemNameFor(context, product), unit: 'pcs' });
  const added = await addLevels(context, storeId, [{ itemId, onHand: onHand ?? undefined }]);
  if (added.length > 0) return itemId;

  const level = await context.db
    .updateTable('stockItems')
    .set({ archived: false })
    .where((where) => where.and({ itemId, storeId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (typeof onHand === 'number') await countLevels(context, [{ stockItemId: level.id, counted: onHand }]);
  return itemId;
}
