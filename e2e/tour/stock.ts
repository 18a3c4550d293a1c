import { tab } from '../tour-steps';

export const ways = {
  Inventory: [tab('Inventory')],
  CountSheet: [tab('Inventory'), 'Count sheet'],
  StockTransfer: [tab('Inventory'), 'Move stock', 'Add item', ['Organic', 'radio']],
  StockItemForm: [tab('Inventory'), 'Organic', 'Edit item'],
  StockMovements: [tab('Inventory'), 'Organic'],
};
