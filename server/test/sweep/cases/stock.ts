import { newName } from '../world';
import { inBrand, inStore, the, store } from './shapes';

export const cases = {
  listItems: inBrand('catalog.edit', ({ brandId, product }) => ({ brandId, productId: product.id })),
  listStockItems: inStore('stock.read', store),
  getStockItem: inStore('stock.read', the('stock')),
  createStockItem: inStore('stock.edit', ({ storeId }) => ({ storeId, name: newName(), unit: 'pcs', reorderLevel: 0 })),
  updateStockItem: inStore('stock.edit', the('stock', { reorderLevel: 2 })),
  listMovements: inStore('stock.read', the('stock')),
  createMovement: inStore('stock.count', the('stock', { reason: 'count', counted: 90 })),
};
