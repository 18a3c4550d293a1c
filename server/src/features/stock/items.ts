import { fold, itemKey, Refusal, routes, type Item } from '@backoffice/core';
import { sql } from 'kysely';
import { refuseOn } from '../../db/errors';
import { isAnyOf, matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';

// An item is the part of a stock item that all the brand's stores share.

type ItemFields = Omit<Item, 'id'>;

const items = ({ db, brand }: MemberContext) =>
  db.selectFrom('items').select(['id', 'name', 'unit', 'costPer']).where('brandId', '=', brand.id);

const keysOf = (name: string) => ({ matchKey: itemKey(name), nameKey: fold(name) });

type WantedItem = Omit<ItemFields, 'costPer'> & { costPer?: number };

/** The brand's item for each name, in the same order. Missing ones are added; one that exists keeps its own unit. */
export async function findOrAddItems(context: MemberContext, wanted: readonly WantedItem[]): Promise<Item[]> {
  if (wanted.length === 0) return [];
  const keyed = wanted.map(({ name, unit, costPer = 1 }) => ({ name, unit, costPer, ...keysOf(name) }));
  await sql`
    insert into items (brand_id, name, unit, cost_per, match_key, name_key)
    select ${context.brand.id}::uuid, * from jsonb_to_recordset(${JSON.stringify(keyed)})
      as (name text, unit stock_unit, "costPer" integer, "matchKey" text, "nameKey" text)
    on conflict on constraint items_name_key do nothing`.execute(context.db);
  const keys = keyed.map(({ matchKey }) => matchKey);
  const found = await items(context).select('matchKey').where(isAnyOf('matchKey', keys)).forKeyShare().execute();
  const itemsByKey = new Map(found.map(({ matchKey, ...item }) => [matchKey, item]));
  return keys.map((key) => {
    const item = itemsByKey.get(key);
    // It was renamed between the two statements.
    if (!item) throw new Refusal('item_name_taken', { field: 'name' });
    return item;
  });
}

/** The id of the brand's item of this name, which must be kept in the same unit. */
export async function findOrAddItem(context: MemberContext, { name, unit, costPer }: WantedItem): Promise<string> {
  const [item] = await findOrAddItems(context, [{ name, unit, costPer }]);
  if (!item) throw notFound();
  const details = { unit: item.unit, costPer: item.costPer };
  if (unit !== item.unit) throw new Refusal('item_unit_differs', { field: 'unit', details: { unit: item.unit } });
  if ((costPer ?? item.costPer) !== item.costPer)
    throw new Refusal('item_cost_basis_differs', { field: 'costPer', details });
  return item.id;
}

/** Whether anything but a count gives a quantity of the item. The caller must have every store that holds it. */
async function isInUse({ db, brand }: MemberContext, itemId: string): Promise<boolean> {
  // Waits for a first movement or purchase line that is being written.
  await db.selectFrom('stockItems').select('id').where('itemId', '=', itemId).orderBy('id').forUpdate().execute();
  const { rows } = await sql`
    select from stock_items as level
    where level.item_id = ${itemId} and (
      exists (select from stock_movements where stock_item_id = level.id and reason <> 'count')
      or exists (select from purchase_lines where stock_item_id = level.id)
      or exists (select from recipe_lines where item_id = ${itemId})
      or exists (select from addon_options where item_id = ${itemId})
      or exists (select from products where brand_id = ${brand.id} and item_id = ${itemId}))`.execute(db);
  return rows.length > 0;
}

async function isHeldElsewhere({ db }: MemberContext, itemId: string): Promise<boolean> {
  const { rows } = await sql`select where app.is_held_elsewhere(${itemId})`.execute(db);
  return rows.length > 0;
}

const differences = (item: ItemFields, changes: Partial<ItemFields>) =>
  (['name', 'unit', 'costPer'] as const).filter((field) => (changes[field] ?? item[field]) !== item[field]);

/** Changes what differs. A form that sends the present name and unit back needs no right to change them. */
export async function changeItem(context: MemberContext, itemId: string, changes: Partial<ItemFields>): Promise<void> {
  const item = items(context).where('id', '=', itemId);
  if (differences(await item.executeTakeFirstOrThrow(), changes).length === 0) return;

  // The lock keeps another store from joining the item, and a recipe from naming it, between the checks and the change.
  const changed = differences(await item.forUpdate().executeTakeFirstOrThrow(), changes);
  if (await isHeldElsewhere(context, itemId)) throw new Refusal('item_shared', { field: changed[0] });
  const measure = changed.find((field) => field !== 'name');
  if (measure && (await isInUse(context, itemId))) throw new Refusal('item_in_use', { field: measure });
  await context.db
    .updateTable('items')
    .set({ ...changes, ...(changes.name !== undefined && keysOf(changes.name)) })
    .where('id', '=', itemId)
    .execute()
    .catch(refuseOn('items_name_key', () => new Refusal('item_name_taken', { field: 'name' })));
}

const usedBy = (productId: string) => sql<boolean>`id = any(array(
  select item_id from products where id = ${productId}
  union all select item_id from recipe_lines where product_id = ${productId}
  union all select item_id from addon_options where group_id in (select id from addon_groups where product_id = ${productId})))`;

export const itemHandlers = [
  handle(routes.listItems, async (context, { q, name, productId, ...page }) => {
    await checkIds(context, 'products', { productId });
    let found = items(context).where(matches('nameKey', q));
    if (name) found = found.where('matchKey', '=', itemKey(name));
    if (productId) found = found.where(usedBy(productId));
    if (!name && !productId) found = found.where(sql<boolean>`not app.is_archived_everywhere(id)`);
    return fetchPage(found, page, { by: { nameKey: 'text', id: 'uuid' } });
  }),
];
