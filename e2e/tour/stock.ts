import { tab } from '../tour-steps';

export const ways = {
  Inventory: [tab('Inventory')],
  StockItemForm: [tab('Inventory'), 'Organic', 'Edit item'],
  StockMovements: [tab('Inventory'), 'Organic'],
};
