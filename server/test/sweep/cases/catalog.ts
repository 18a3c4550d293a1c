import { visitor } from '../../support/people';
import { createProduct } from '../../support/sales';
import { fieldsOf, photo } from '../world';
import { aNew, inBrand, inStore, the, brand } from './shapes';

export const cases = {
  listCategories: inBrand('catalog.read', brand),
  getCategory: inBrand('catalog.read', the('category')),
  createCategory: inBrand('catalog.edit', fieldsOf.named),
  updateCategory: inBrand('catalog.edit', the('category', { sort: 3 })),
  deleteCategory: inBrand('catalog.edit', aNew('category')),
  listProducts: inBrand('catalog.read', ({ brandId, category }) => ({ brandId, categoryId: category.id })),
  getProduct: inBrand('catalog.read', the('product')),
  createProduct: inBrand('catalog.edit', (place) => ({
    ...fieldsOf.named(place),
    ...fieldsOf.productParts(place),
    priceMinor: 500,
    taxRatePct: 0,
  })),
  updateProduct: inBrand('catalog.edit', (place) => ({ id: place.product.id, ...fieldsOf.productParts(place) })),
  markSoldOut: inStore('orders.sell', ({ product, storeId }) => ({ id: product.id, storeId, soldOut: false })),
  getMenuPreview: inStore('catalog.edit', the('store')),
  uploadPhoto: inBrand('catalog.edit', ({ brandId }) => ({ brandId, file: photo })),
};

export async function furnish(place) {
  const { server, owner, store, storeId, product } = place;
  const lines = [{ productId: product.id, qty: 1 }];
  await visitor(server).call('placeOnlineOrder', { slug: store.publicSlug, name: 'Sam', phone: '555 0101', lines });
  await owner.call('markSoldOut', { id: (await createProduct(place)).id, storeId, soldOut: true });
}
