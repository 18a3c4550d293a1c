import type { ScreenTable } from '@/navigation/screen-table';
import { InventoryScreen } from './screens/inventory-screen';
import { StockItemFormScreen } from './screens/stock-item-form-screen';
import { StockMovementsScreen } from './screens/stock-movements-screen';

export interface StockParams {
  Inventory: { onlyLow: boolean } | undefined;
  StockItemForm: { id: string } | undefined;
  StockMovements: { id: string };
}

export const stockScreens: ScreenTable<StockParams> = {
  Inventory: { component: InventoryScreen, access: 'stock.read' },
  StockItemForm: { component: StockItemFormScreen, access: 'stock.edit' },
  StockMovements: { component: StockMovementsScreen, access: 'stock.read' },
};
