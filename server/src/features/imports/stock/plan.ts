import { errorTable, fold, itemKey } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf } from '../../../db/filters';
import type { MemberContext } from '../../../http/context';
import { byId, indexBy, keysIn, matchRows, type Way } from '../matching';
import { changedFields, needRight, willBeSaved, type Plan } from '../plan';
import type { ItemField } from '../reading/headings';
import type { ItemEntry } from '../reading/item-rows';
import { storeOf } from '../store';
import { isCount } from './is-count';
import { saveLevels } from './save';
import { storedItems, type StoredItem } from './stored-items';

interface Keyed {
  id?: string;
  /** On a row: the item of the product with its SKU. */
  itemId?: string | null;
  name?: string;
}

const ways: Way<Keyed, ItemField>[] = [
  byId,
  { field: 'sku', index: indexBy(({ id, itemId }: Keyed) => itemId ?? id), rows: ({ itemId }) => itemId },
  { field: 'name', index: indexBy(({ name }: Keyed) => name && itemKey(name)) },
];

/** An item has no SKU of its own, but the product that takes from it may. */
async function withItemsOfSkus({ db, brand }: MemberContext, entries: ItemEntry[]) {
  const links = await db
    .selectFrom('products')
    .select(['skuKey', 'itemId'])
    .distinct()
    .where('brandId', '=', brand.id)
    .where('itemId', 'is not', null)
    .where(
      isAnyOf(
        'skuKey',
        keysIn(
          entries.map(({ sku }) => sku),
          fold,
        ),
      ),
    )
    .execute();
  const bySku = indexBy(({ skuKey }: Partial<(typeof links)[number]>) => skuKey)();
  links.forEach(bySku.add);
  return entries.map((entry) => {
    const [link, rival] = bySku.find({ skuKey: entry.sku && fold(entry.sku) });
    if (rival && !entry.id) entry.remarks.problem('sku', 'several_matches');
    return { ...entry, itemId: link?.itemId };
  });
}

function stepOf({ remarks, stock = {}, ...entry }: ItemEntry, item: StoredItem | undefined) {
  const { unit = item?.unit ?? 'pcs', onHand, reorderLevel, avgUnitCostMinor } = stock;
  // As in the app, grams and millilitres are costed by the thousand.
  const { costPer = item?.costPer ?? (unit === 'g' || unit === 'ml' ? 1000 : 1) } = stock;
  // Only our own id renames: beside a SKU stands the product's name.
  const name = (item && entry.id !== item.id ? item.name : entry.name) ?? item?.name ?? '';
  if (!name && remarks.isSound) remarks.problem('name', 'name_missing');
  if (item && unit !== item.unit) remarks.problem('unit', 'unit_differs', { unit: item.unit });
  else if (item && costPer !== item.costPer)
    remarks.problem('costPer', 'cost_per_differs', { unit, costPer: item.costPer });
  if (item?.archived) remarks.note('name', 'archived');
  const after = item?.archived ? { name: item.name } : { name, unit, onHand, reorderLevel, avgUnitCostMinor };
  return { remarks, name: after.name, item, costPer, before: item?.levelId ? item : undefined, after };
}
export type StockStep = ReturnType<typeof stepOf>;

function checkRight(context: MemberContext, storeId: string, step: StockStep): void {
  const edits = changedFields(step).filter(
    (field) => field !== 'onHand' || !isCount(context, storeId, step.after.onHand ?? 0),
  );
  if (edits.length > 0) needRight(context, step.remarks, { right: 'stock.edit', field: null, storeId });
}

/** A name is the brand's, so it changes only while no store that the caller lacks holds the item. */
async function checkRenames({ db, language }: MemberContext, steps: StockStep[], items: StoredItem[]): Promise<void> {
  const renamed = steps.filter(({ item, name }) => item && item.name !== name);
  if (renamed.length === 0) return;
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${renamed.map(({ item }) => item?.id)}::uuid[]) as id where app.is_held_elsewhere(id)`.execute(
    db,
  );
  const shared = new Set<string | undefined>(rows.map(({ id }) => id));
  const holders = new Map(items.map(({ id, name }) => [itemKey(name), id]));
  for (const { item, name } of steps) if (!item) holders.set(itemKey(name), 'new');
  for (const { item, name, remarks } of renamed) {
    if ((holders.get(itemKey(name)) ?? item?.id) !== item?.id) remarks.problem('name', 'name_taken');
    else if (shared.has(item?.id)) remarks.problem('name', 'invalid', { reason: errorTable.item_shared[language] });
    else holders.set(itemKey(name), 'renamed');
  }
}

export async function planStock(context: MemberContext, entries: ItemEntry[]): Promise<Plan> {
  const { id: storeId } = await storeOf(context);
  const rows = await withItemsOfSkus(
    context,
    entries.filter(({ stock }) => stock),
  );
  const items = await storedItems(context, storeId, {
    ids: rows.flatMap(({ id, itemId }) => [id, itemId]),
    names: rows.map(({ name }) => name),
  });
  const matches = matchRows(rows, items, ways);
  const steps = rows.map((row) => stepOf(row, matches.get(row)));
  const storedNames = new Set(items.map(({ name }) => itemKey(name)));
  for (const step of steps.filter(({ remarks }) => remarks.isSound)) {
    // Another row has matched the item of this name.
    if (!step.item && storedNames.has(itemKey(step.name))) step.remarks.problem('name', 'name_taken');
    checkRight(context, storeId, step);
  }
  await checkRenames(context, steps, items);
  return { steps, save: () => saveLevels(context, storeId, steps.filter(willBeSaved)) };
}
