import { fieldsOf, photo } from '../world';
import { aNew, inBrand, the, brand } from './shapes';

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
  uploadPhoto: inBrand('catalog.edit', ({ brandId }) => ({ brandId, file: photo })),
};
