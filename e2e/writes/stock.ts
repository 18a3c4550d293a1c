import { expect } from '@playwright/test';
import { createStock } from '../../server/test/support/sales';
import { edits, IS_NEW, listsOnce, reads } from '../write-checks';
import { radio, tab } from '../write-steps';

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
  'Archive a stock item': {
    file: 'stock/screens/stock-item-form-screen',
    route: 'updateStockItem',
    arrange: someMilk,
    steps: [...toMilk, 'Edit item', 'Archive'],
    button: 'Archive',
    again: ['Archive'],
    colleague: { does: edits('updateStockItem', 'stock', { reorderLevel: 9 }) },
    check: reads('getStockItem', 'stock', { archived: true }),
  },
  'Restore a stock item': {
    file: 'stock/screens/stock-movements-screen',
    route: 'updateStockItem',
    async arrange(shop) {
      const { stock } = await someMilk(shop);
      return { stock: await shop.owner.call('updateStockItem', { id: stock.id, archived: true }) };
    },
    steps: [tab('Inventory'), radio('Archived'), /Milk/],
    button: 'Restore',
    colleague: { does: edits('updateStockItem', 'stock', { reorderLevel: 9 }) },
    check: reads('getStockItem', 'stock', { archived: false }),
  },
  'Save a count sheet': {
    file: 'stock/components/count-review-sheet',
    route: 'countStock',
    arrange: someMilk,
    steps: [tab('Inventory'), 'Count sheet', { Milk: '12' }, 'Review (1)'],
    button: 'Save count',
    colleague: {
      does: edits('createMovement', 'stock', { reason: 'waste', delta: -2 }),
      kept: reads('getStockItem', 'stock', { onHand: 10 }),
    },
    async check({ owner, stock }) {
      const { items } = await owner.call('listMovements', { id: stock.id });
      expect(items.filter(({ reason }) => reason === 'count')).toMatchObject([{ delta: -3 }, { delta: 15 }]);
    },
  },
  'Move stock': {
    file: 'stock/screens/stock-transfer-screen',
    route: 'transferStock',
    arrange: someMilk,
    steps: [tab('Inventory'), 'Move stock', 'Add item', radio('Milk'), { Milk: '4' }],
    button: 'Move stock',
    colleague: IS_NEW,
    check: reads('getStockItem', 'stock', { onHand: 11 }),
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
