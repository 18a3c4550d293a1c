import { z } from 'zod';
import { resource } from '../contract/crud';
import {
  amount,
  clearable,
  flag,
  id,
  name,
  nothing,
  percentage,
  positiveQuantity,
  quantity,
  searchText,
  signedAmount,
  text,
} from '../contract/fields';
import { limits } from '../contract/limits';
import { brandList } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import type { Wording } from '../text/language';

const category = z.object({ id: z.string(), brandId: z.string(), name: z.string(), sort: z.number() });
export type Category = z.output<typeof category>;
const categoryFields = z.strictObject({ name, sort: z.int().min(-1_000_000).max(1_000_000).optional() });

const addonOption = z.object({
  id: z.string(),
  name: z.string(),
  priceDeltaMinor: z.number(),
  itemId: z.string().nullable(),
  qty: z.number().nullable(),
});
const addonGroup = z.object({
  id: z.string(),
  name: z.string(),
  minChoices: z.number(),
  maxChoices: z.number(),
  options: z.array(addonOption),
});
const product = z.object({
  id: z.string(),
  brandId: z.string(),
  categoryId: z.string(),
  name: z.string(),
  sku: z.string().nullable(),
  barcode: z.string().nullable(),
  priceMinor: z.number(),
  taxRatePct: z.number(),
  photoUrl: z.string().nullable(),
  onlineVisible: z.boolean(),
  active: z.boolean(),
  itemId: z.string().nullable(),
  recipe: z.array(z.object({ itemId: z.string(), qty: z.number() })),
  addonGroups: z.array(addonGroup),
  /** These two come only in a list that names a store: marked there by hand, and with no stock left there. */
  soldOut: z.boolean().optional(),
  outOfStock: z.boolean().optional(),
});
export type Product = z.output<typeof product>;

const addonOptionFields = z
  .strictObject({
    id: id.optional(),
    name,
    priceDeltaMinor: signedAmount,
    itemId: id.nullish(),
    /** One unit of the item, unless given. */
    qty: positiveQuantity.nullish(),
  })
  .refine(
    (option) => !option.qty || Boolean(option.itemId),
    problem({ en: 'Choose the item that this uses', es: 'Elige el artículo que consume' }, 'itemId'),
  );
const addonGroupFields = z
  .strictObject({
    id: id.optional(),
    name,
    minChoices: z.int().min(0),
    maxChoices: z.int().min(0),
    options: z.array(addonOptionFields).max(100),
  })
  .refine(
    (group) => group.minChoices <= group.maxChoices,
    problem(
      { en: 'The minimum cannot be more than the maximum', es: 'El mínimo no puede superar el máximo' },
      'minChoices',
    ),
  )
  .refine(
    (group) => group.maxChoices <= group.options.length,
    problem(
      {
        en: 'The maximum cannot be more than the number of options',
        es: 'El máximo no puede superar el número de opciones',
      },
      'maxChoices',
    ),
  );

export type AddonGroupFields = z.output<typeof addonGroupFields>;

/** Marks each value that an earlier entry already has. */
function refuseRepeats(
  context: z.RefinementCtx,
  wording: Wording,
  entries: { value: string | undefined; path: PropertyKey[] }[],
): void {
  const seen = new Set<string>();
  for (const { value, path } of entries) {
    if (value === undefined) continue;
    if (seen.has(value)) context.addIssue({ code: 'custom', ...problem(wording), path });
    seen.add(value);
  }
}

const recipe = z
  .array(z.strictObject({ itemId: id, qty: positiveQuantity }))
  .max(100)
  .superRefine((lines, context) =>
    refuseRepeats(
      context,
      { en: 'This ingredient is already in the recipe', es: 'Este ingrediente ya está en la receta' },
      lines.map((line, index) => ({ value: line.itemId, path: [index, 'itemId'] })),
    ),
  );

const addonGroups = z
  .array(addonGroupFields)
  .max(50)
  .superRefine((groups, context) =>
    refuseRepeats(
      context,
      { en: 'This id is given twice', es: 'Este id aparece dos veces' },
      groups.flatMap((group, index) => [
        { value: group.id, path: [index, 'id'] },
        ...group.options.map((option, place) => ({ value: option.id, path: [index, 'options', place, 'id'] })),
      ]),
    ),
  );

const stockTracking = z.strictObject({ storeId: id, onHand: quantity.nullish() });
export type StockTracking = z.output<typeof stockTracking>;

const productFields = z.strictObject({
  categoryId: id,
  name,
  sku: clearable(name),
  barcode: clearable(name),
  priceMinor: amount,
  taxRatePct: percentage,
  photoUrl: clearable(text(500)),
  onlineVisible: z.boolean().optional(),
  active: z.boolean().optional(),
  /** The stocked item that a sale takes one of, for as long as the product has no recipe. */
  itemId: id.nullish(),
  /** Makes the stocked item in that store, under the product's name, and links it. */
  trackStock: stockTracking.nullish(),
  recipe: recipe.optional(),
  addonGroups: addonGroups.optional(),
});

const access = { read: 'catalog.read', write: 'catalog.edit' } as const;
const categories = resource({
  noun: 'category',
  path: '/categories',
  record: 'categories',
  entity: category,
  ...access,
});
const products = resource({ noun: 'product', path: '/products', record: 'products', entity: product, ...access });

const furtherRights = ({ trackStock }: { trackStock?: unknown }) => [Boolean(trackStock) && ('stock.edit' as const)];

export const catalogRoutes = {
  listCategories: categories.list(brandList({})),
  getCategory: categories.get,
  createCategory: categories.create(categoryFields.extend({ brandId: id })),
  updateCategory: categories.update(categoryFields.partial()),
  deleteCategory: categories.remove,
  listProducts: products.list(
    brandList({
      storeId: id.optional(),
      categoryId: id.optional(),
      active: flag.optional(),
      q: searchText,
      orderBy: z.enum(['name', 'category']).optional(),
    }),
  ),
  getProduct: products.get,
  createProduct: route({ ...products.create(productFields.extend({ brandId: id })), furtherRights }),
  updateProduct: route({ ...products.update(productFields.partial()), furtherRights }),
  markSoldOut: route({
    summary: 'Mark a product as sold out on one store’s menu, or take the mark off',
    method: 'POST',
    path: '/products/:id/sold-out',
    access: 'orders.sell',
    record: 'products',
    input: z.strictObject({ storeId: id, soldOut: z.boolean() }),
    output: z.object({ productId: z.string(), storeId: z.string(), soldOut: z.boolean() }),
  }),
  uploadPhoto: route({
    summary: 'Upload a product photo',
    method: 'POST',
    path: '/uploads',
    access: 'catalog.edit',
    upload: { mostBytes: limits.photoBytes, tooLarge: 'photo_too_large' },
    input: z.strictObject({ brandId: id }),
    output: z.object({ photoUrl: z.string() }),
    creates: true,
  }),
  getPhoto: route({
    summary: 'Read a product photo',
    method: 'GET',
    path: '/photos/:id',
    access: 'public',
    input: nothing,
    serves: 'image/jpeg',
  }),
};
