import { itemKey } from '@backoffice/core';
import { isAnyOf } from '../../../db/filters';
import type { MemberContext } from '../../../http/context';
import { indexBy } from '../matching';
import { changedFields, needRight } from '../plan';
import { fitName, type StockFigures } from '../reading/item-rows';
import { storedItems, type StoredItem } from '../stock/stored-items';
import type { ProductStep } from './plan';

export type TrackedStep = ProductStep & {
  /** `stockItem` names the item that the product takes from. */
  after: StockFigures & { stockItem?: string };
  item?: StoredItem;
};

/** The names that a product's own item could take, best first. Products of one name are told apart by their SKUs. */
function itemNamesFor({ name, after: { sku } }: ProductStep, isNameShared: boolean): string[] {
  const marked = (mark: string | number) => fitName(name, ` (${mark})`);
  return sku ? [...(isNameShared ? [] : [name]), marked(sku), marked(`${sku} 2`)] : [name, marked(2)];
}

async function linkedItemIds({ db, brand }: MemberContext, items: StoredItem[]) {
  const links = await db
    .selectFrom('products')
    .select('itemId')
    .where('brandId', '=', brand.id)
    .where(
      isAnyOf(
        'itemId',
        items.map(({ id }) => id),
      ),
    )
    .execute();
  return new Set(links.map(({ itemId }) => itemId));
}

/** Gives each row that tracks stock its item. The level and cost are set only where the store has no level yet. */
export async function planTracking(
  context: MemberContext,
  storeId: string,
  steps: ProductStep[],
  storedProducts: { id: string; name: string }[],
): Promise<TrackedStep[]> {
  const tracked = steps.filter(({ stock, remarks }) => stock && remarks.isSound);
  if (tracked.length === 0) return steps;
  const namesakes = indexBy(itemKey)();
  new Map([...storedProducts, ...steps].map(({ id, name }) => [id, name])).forEach(namesakes.add);
  const unlinked = tracked.filter(({ before }) => !before?.itemId);
  const choices = new Map(unlinked.map((step) => [step, itemNamesFor(step, namesakes.find(step.name).length > 1)]));

  const ids = tracked.map(({ before }) => before?.itemId);
  const items = await storedItems(context, storeId, { ids, names: [...choices.values()].flat() });
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const itemsByName = new Map(items.map((item) => [itemKey(item.name), item]));
  // An item that was added by hand is joined, unless it is an ingredient or another product's.
  const linked = await linkedItemIds(context, unlinked.length > 0 ? items : []);
  const taken = new Set(items.flatMap(({ id, name, unit }) => (unit !== 'pcs' || linked.has(id) ? itemKey(name) : [])));

  return steps.map((step) => {
    const { remarks, stock, before: product } = step;
    if (!stock || !remarks.isSound) return step;
    if (product?.hasRecipe) return remarks.note('onHand', 'has_recipe') ?? step;
    const own = itemsById.get(product?.itemId ?? '');
    const stockItem = own?.name ?? choices.get(step)?.find((name) => !taken.has(itemKey(name)));
    if (!stockItem) return remarks.problem('name', 'name_taken') ?? step;
    taken.add(itemKey(stockItem));

    const item = own ?? itemsByName.get(itemKey(stockItem));
    const before = { stockItem: own?.name, reorderLevel: item?.reorderLevel };
    const after = { stockItem, ...(item?.levelId ? { reorderLevel: stock.reorderLevel } : stock) };
    if (!item?.levelId || changedFields({ before, after }).includes('reorderLevel'))
      needRight(context, remarks, { right: 'stock.edit', field: 'onHand', storeId });
    // A new level is a change even where the file gives it no figure.
    const opening = !item?.levelId && { onHand: stock.onHand ?? 0 };
    return {
      ...step,
      item,
      before: product && { ...product, ...before },
      after: { ...step.after, ...after, ...opening },
    };
  });
}
