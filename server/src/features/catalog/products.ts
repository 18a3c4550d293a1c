import { fold, Refusal, routes, type Product, type RouteInput } from '@backoffice/core';
import { refuseOn } from '../../db/errors';
import { matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { nameKeyOf, notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { checkIds, idsIn } from '../../http/guard';
import { handle } from '../../http/handlers';
import { photoIdOf, unknownPhoto } from './photo-url';
import { replaceAddonGroups, replaceRecipe } from './product-parts';
import { productRows } from './product-rows';

type Parts = Pick<RouteInput<typeof routes.updateProduct>, 'recipe' | 'addonGroups'>;

const byName = { 'products.nameKey': 'text', 'products.id': 'uuid' } as const;
const byCategory = { 'categories.sort': 'bigint', 'categories.nameKey': 'text', 'categories.id': 'uuid' } as const;

const skuKeyOf = ({ sku }: { sku?: string | null }) => sku && fold(sku);

const readProduct = ({ db }: MemberContext, id: string): Promise<Product> =>
  productRows(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const checkItems = (context: MemberContext, itemId: string | null | undefined, { recipe, addonGroups = [] }: Parts) =>
  checkIds(context, 'items', {
    itemId,
    ...idsIn('recipe', recipe, 'itemId'),
    ...Object.fromEntries(
      addonGroups.flatMap(({ options }, index) =>
        Object.entries(idsIn(`addonGroups.${index}.options`, options, 'itemId')),
      ),
    ),
  });

/** Both keys include the brand, and hold even if the category or photo is being deleted at this moment. */
const checkingKeys = <Row>(write: Promise<Row>): Promise<Row> =>
  write
    .catch(refuseOn('products_category_fkey', () => new Refusal('not_found', { field: 'categoryId' })))
    .catch(refuseOn('products_photo_fkey', unknownPhoto));

async function saveParts(context: MemberContext, id: string, { recipe, addonGroups }: Parts): Promise<Product> {
  if (recipe) await replaceRecipe(context, id, recipe);
  if (addonGroups) await replaceAddonGroups(context, id, addonGroups);
  return readProduct(context, id);
}

export const productHandlers = [
  handle(routes.listProducts, async (context, { brandId, categoryId, active, q, orderBy, ...page }) => {
    await checkIds(context, 'categories', { categoryId });
    let products = productRows(context.db)
      .where('products.brandId', '=', brandId)
      .where(matches('products.searchKey', q));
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
    async run(context, { photoUrl, recipe, addonGroups, ...fields }) {
      await checkItems(context, fields.itemId, { recipe, addonGroups });
      const { id } = await checkingKeys(
        context.db
          .insertInto('products')
          .values({ ...fields, nameKey: fold(fields.name), skuKey: skuKeyOf(fields), photoId: photoIdOf(photoUrl) })
          .returning('id')
          .executeTakeFirstOrThrow(),
      );
      return saveParts(context, id, { recipe, addonGroups });
    },
    replay: readProduct,
  }),

  handle(routes.updateProduct, async (context, { id, photoUrl, recipe, addonGroups, ...changes }) => {
    await checkItems(context, changes.itemId, { recipe, addonGroups });
    // Runs even with no field to change: its row lock makes two edits of the parts take turns.
    await checkingKeys(
      context.db
        .updateTable('products')
        .set({
          id,
          ...changes,
          nameKey: nameKeyOf(changes.name),
          skuKey: skuKeyOf(changes),
          photoId: photoIdOf(photoUrl),
        })
        .where('id', '=', id)
        .execute(),
    );
    return saveParts(context, id, { recipe, addonGroups });
  }),
];
