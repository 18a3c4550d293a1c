import { randomUUID } from 'node:crypto';
import { checkProductAddons, fold, Refusal, routes, type Product, type RouteInput } from '@backoffice/core';
import { refuseOn } from '../../db/errors';
import { matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { requireQuota } from '../../db/quotas';
import { hasChanges, nameKeyOf, notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';
import { recordActivity } from '../activity/record';
import { photoIdOf, unknownPhoto } from './photo-url';
import { priceChanges } from './price-changes';
import { itemsByField, refuseArchivedItems } from './product-items';
import { replaceAddonGroups, replaceRecipe } from './product-parts';
import { productRows } from './product-rows';
import { isMarkedSoldOut, isOutOfStock } from './sold-out';
import { stockedItemFor } from './track-stock';

type Changes = RouteInput<typeof routes.updateProduct>;

const byName = { 'products.nameKey': 'text', 'products.id': 'uuid' } as const;
const byCategory = { 'categories.sort': 'bigint', 'categories.nameKey': 'text', 'categories.id': 'uuid' } as const;

const readProduct = ({ db }: MemberContext, id: string): Promise<Product> =>
  productRows(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Both keys include the brand, and hold even if the category or photo is being deleted at this moment. */
const checkingKeys = <Row>(write: Promise<Row>): Promise<Row> =>
  write
    .catch(refuseOn('products_category_fkey', () => new Refusal('not_found', { field: 'categoryId' })))
    .catch(refuseOn('products_photo_fkey', unknownPhoto));

/** What goes in the product's own row, once the items that it names are checked and any that it needs is made. */
async function prepareRow<Given extends Changes>(context: MemberContext, given: Given, name: string) {
  const { photoUrl, recipe, addonGroups, trackStock, ...columns } = given;
  await checkIds(context, 'items', itemsByField(given));
  return {
    ...columns,
    itemId: trackStock ? await stockedItemFor(context, { id: given.id, name }, trackStock) : given.itemId,
    skuKey: given.sku && fold(given.sku),
    photoId: photoIdOf(photoUrl),
  };
}

async function saveParts(context: MemberContext, { id, recipe, addonGroups }: Changes, stored?: Product) {
  if (recipe) await replaceRecipe(context, id, recipe);
  if (addonGroups) await replaceAddonGroups(context, id, addonGroups);
  const product = await readProduct(context, id);
  await refuseArchivedItems(context, product, stored);
  return product;
}

function checkRules({ trackStock, ...changes }: Omit<Changes, 'id'>, stored?: Product): void {
  const { priceMinor = 0, addonGroups = [], recipe = [], itemId } = { ...stored, ...changes };
  checkProductAddons({ priceMinor, addonGroups }, stored);
  if (trackStock && (itemId || recipe.length > 0)) throw new Refusal('already_takes_stock', { field: 'trackStock' });
}

export const productHandlers = [
  handle(routes.listProducts, async (context, { brandId, storeId, categoryId, active, q, orderBy, ...page }) => {
    await checkIds(context, 'categories', { categoryId });
    let products = productRows(context.db)
      .where('products.brandId', '=', brandId)
      .where(matches('products.searchKey', q));
    if (storeId)
      products = products.select([isMarkedSoldOut(storeId).as('soldOut'), isOutOfStock(storeId).as('outOfStock')]);
    if (categoryId) products = products.where('categoryId', '=', categoryId);
    if (active !== undefined) products = products.where('active', '=', active);
    if (orderBy !== 'category') return fetchPage(products, page, { by: byName });
    const inCategories = products
      .innerJoin('categories', 'categories.id', 'products.categoryId')
      .where('categories.brandId', '=', brandId);
    return fetchPage(inCategories, page, { by: { ...byCategory, ...byName } });
  }),

  handle(routes.getProduct, (context, { id }) => readProduct(context, id)),

  handle(routes.createProduct, {
    async run(context, fields) {
      checkRules(fields);
      await requireQuota(context.db, 'products', fields.brandId);
      const given = { ...fields, id: randomUUID() };
      const row = { ...(await prepareRow(context, given, given.name)), nameKey: fold(given.name) };
      await checkingKeys(context.db.insertInto('products').values(row).execute());
      return saveParts(context, given);
    },
    replay: readProduct,
  }),

  handle(routes.updateProduct, async (context, changes) => {
    const { db } = context;
    // Two edits take turns, so that each is checked against what the other left.
    await db.selectFrom('products').select('id').where('id', '=', changes.id).forNoKeyUpdate().execute();
    const stored = await readProduct(context, changes.id);
    checkRules(changes, stored);
    const { id, ...columns } = await prepareRow(context, changes, changes.name ?? stored.name);
    const row = { ...columns, nameKey: nameKeyOf(changes.name) };
    if (hasChanges(row)) await checkingKeys(db.updateTable('products').set(row).where('id', '=', id).execute());
    const product = await saveParts(context, changes, stored);
    await recordActivity(context, priceChanges(stored, product));
    return product;
  }),
];
