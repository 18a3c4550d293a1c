import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createProduct } from '../../server/test/support/sales';
import { pricedOptions } from '../shop';
import { edits, IS_NEW, isGone, listsOnce, reads, renames } from '../write-checks';
import { radio } from '../write-steps';

const milk = { name: 'Milk', minChoices: 0, maxChoices: 1, options: pricedOptions({ Oat: 50, Soy: 60, Almond: 70 }) };
const aProduct = async (shop) => ({ product: await createProduct(shop, { addonGroups: [milk] }) });
const aCategory = async ({ owner, brandId }) => ({
  category: await owner.call('createCategory', { brandId, name: 'Tea' }),
});
const productForm = {
  file: 'catalog/screens/product-edit-screen',
  route: 'updateProduct',
  arrange: aProduct,
  button: 'Save',
};
const typeOnSoy = (page) => page.getByLabel('Price change').nth(1).fill('9.99');

const editsOptions =
  (change) =>
  ({
    manager,
    product: {
      id,
      addonGroups: [group],
    },
  }) =>
    manager.call('updateProduct', { id, addonGroups: [{ ...group, options: change(group.options) }] });

async function pricesOf({ owner, product }) {
  const { addonGroups } = await owner.call('getProduct', { id: product.id });
  return Object.fromEntries(addonGroups[0].options.map(({ name, priceDeltaMinor }) => [name, priceDeltaMinor]));
}
const soyIsSaved = async (shop) => expect(await pricesOf(shop)).toMatchObject({ Soy: 999, Almond: 70 });

const buffer = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

export const writes = {
  'Add a product': {
    ...productForm,
    route: 'createProduct',
    arrange: aCategory,
    steps: ['Catalog', 'Add product', { Name: 'Mine', Price: '3' }, /^Category:/, radio('Tea')],
    colleague: IS_NEW,
    check: listsOnce('listProducts', 'Mine'),
  },
  'Rename a product': {
    ...productForm,
    steps: ['Catalog', /^Mug/, { Name: 'Mine' }],
    colleague: {
      does: ({ manager, product: { id, addonGroups } }) =>
        manager.call('updateProduct', {
          id,
          priceMinor: 1200,
          addonGroups: [...addonGroups, { ...milk, name: 'Foam' }],
        }),
      kept: reads('getProduct', 'product', { priceMinor: 1200, addonGroups: [{ name: 'Milk' }, { name: 'Foam' }] }),
    },
    check: reads('getProduct', 'product', { name: 'Mine' }),
  },
  'Price an option while another is deleted': {
    ...productForm,
    steps: ['Catalog', /^Mug/, typeOnSoy],
    colleague: {
      does: editsOptions((options) => options.slice(1)),
      kept: async (shop) => expect(await pricesOf(shop)).toEqual({ Soy: 999, Almond: 70 }),
    },
    check: soyIsSaved,
  },
  'Price an option that a colleague prices too': {
    ...productForm,
    steps: ['Catalog', /^Mug/, typeOnSoy],
    colleague: {
      does: editsOptions(([, soy, almond]) => [{ ...soy, priceDeltaMinor: 80 }, almond]),
      shows: 'Someone else changed this to “$0.80”',
    },
    check: soyIsSaved,
  },
  'Mark a product sold out': {
    file: 'catalog/screens/sold-out-screen',
    route: 'markSoldOut',
    arrange: aProduct,
    steps: ['Catalog', 'Mark sold out'],
    button: ['Mug', 'switch'],
    colleague: { does: edits('updateProduct', 'product', { priceMinor: 1200 }) },
    check: async ({ owner, brandId, storeId }) =>
      expect((await owner.call('listProducts', { brandId, storeId })).items).toMatchObject([{ soldOut: true }]),
  },
  'Add a category': {
    file: 'catalog/components/category-sheet',
    route: 'createCategory',
    steps: ['Catalog', 'Categories', 'Add category', { Name: 'Mine' }],
    button: 'Save',
    colleague: IS_NEW,
    check: listsOnce('listCategories', 'Mine'),
  },
  'Rename a category': {
    file: 'catalog/components/category-sheet',
    route: 'updateCategory',
    arrange: aCategory,
    steps: ['Catalog', 'Categories', /^Tea/, { Name: 'Mine' }],
    button: 'Save',
    colleague: renames('updateCategory', 'category'),
    check: reads('getCategory', 'category', { name: 'Mine' }),
  },
  'Delete a category': {
    file: 'catalog/components/category-sheet',
    route: 'deleteCategory',
    arrange: aCategory,
    steps: ['Catalog', 'Categories', /^Tea/, 'Delete category'],
    button: 'Delete',
    again: ['Delete category'],
    colleague: { does: edits('updateCategory', 'category', { name: 'Theirs' }) },
    check: isGone('getCategory', 'category'),
  },
  'Add a photo': {
    file: 'catalog/components/photo-field',
    route: 'uploadPhoto',
    arrange: aProduct,
    steps: [
      'Catalog',
      /^Mug/,
      (page) =>
        page.on('filechooser', (chooser) => chooser.setFiles({ name: 'mug.png', mimeType: 'image/png', buffer })),
    ],
    button: 'Add photo',
    colleague: { does: edits('updateProduct', 'product', { name: 'Theirs' }) },
    // The photo joins the product only when the form is saved.
    check: reads('getProduct', 'product', { photoUrl: null }),
  },
};
