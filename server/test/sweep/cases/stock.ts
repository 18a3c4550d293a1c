import { newName } from '../world';
import { brand, inBrand, inStore, the, store } from './shapes';

export const cases = {
  listItems: inBrand('catalog.edit', ({ brandId, product }) => ({ brandId, productId: product.id })),
  listStockItems: inStore('stock.read', store),
  getStockItem: inStore('stock.read', the('stock')),
  createStockItem: inStore('stock.edit', ({ storeId }) => ({ storeId, name: newName(), unit: 'pcs', reorderLevel: 0 })),
  updateStockItem: inStore('stock.edit', the('stock', { reorderLevel: 2 })),
  listMovements: inStore('stock.read', the('stock')),
  createMovement: inStore('stock.count', the('stock', { reason: 'count', counted: 90 })),
  listStockTotals: inBrand('stock.read', brand),
  getCountClock: inStore('stock.count', store),
  countStock: inStore('stock.count', ({ storeId, stock }) => ({
    storeId,
    lines: [{ stockItemId: stock.id, counted: 90 }],
  })),
  transferStock: {
    ...inStore('stock.edit', async ({ owner, brandId, storeId, stock }) => ({
      fromStoreId: storeId,
      toStoreId: (await owner.call('listStores', { brandId })).items.find(({ id }) => id !== storeId).id,
      lines: [{ itemId: stock.itemId, qty: 0.01 }],
    })),
    needsBothStores: true,
  },
};
