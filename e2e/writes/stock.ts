import { expect } from '@playwright/test';
import { createStock } from '../../server/test/support/sales';
import { edits, IS_NEW, listsOnce, reads } from '../write-checks';
import { tab } from '../write-steps';

const someMilk = async (shop) => ({ stock: await createStock(shop, { name: 'Milk', avgUnitCostMinor: 100 }) });
const toMilk = [tab('Inventory'), /Milk/];

export const writes = {
  'Add a stock item': {
    file: 'stock/screens/stock-item-form-screen',
    route: 'createStockItem',
    steps: [tab('Inventory'), 'Add item', { Name: 'Mine' }],
    button: 'Save',
    colleague: IS_NEW,
    check: listsOnce('listStockItems', 'Mine'),
  },
  'Edit a stock item': {
    file: 'stock/screens/stock-item-form-screen',
    route: 'updateStockItem',
    arrange: someMilk,
    steps: [...toMilk, 'Edit item', { 'Reorder level': '4' }],
    button: 'Save',
    colleague: {
      does: edits('updateStockItem', 'stock', { reorderLevel: 9, avgUnitCostMinor: 150 }),
      shows: 'Someone else changed this to “9”',
    },
    check: reads('getStockItem', 'stock', { reorderLevel: 4 }),
  },
  'Record waste': {
    file: 'stock/components/adjustment-sheet',
    route: 'createMovement',
    arrange: someMilk,
    steps: [...toMilk, 'Waste', { 'Wasted quantity': '2' }],
    button: 'Save',
    colleague: {
      does: edits('createMovement', 'stock', { reason: 'count', counted: 10 }),
      kept: reads('getStockItem', 'stock', { onHand: 8 }),
    },
    async check({ owner, stock }) {
      const { items } = await owner.call('listMovements', { id: stock.id });
      expect(items.filter(({ reason }) => reason === 'waste')).toMatchObject([{ delta: -2 }]);
    },
  },
};
