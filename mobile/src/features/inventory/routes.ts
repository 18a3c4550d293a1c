import type { ScreenTable } from '@/navigation/screen-table';
import { InventoryScreen } from './screens/InventoryScreen';
import { StockItemFormScreen } from './screens/StockItemFormScreen';
import { StockMovementsScreen } from './screens/StockMovementsScreen';

export interface InventoryParams {
  Inventory: { onlyLow: boolean } | undefined;
  StockItemForm: { id: string } | undefined;
  StockMovements: { id: string };
}

export const inventoryScreens: ScreenTable<InventoryParams> = {
  Inventory: { component: InventoryScreen, access: 'stock.count' },
  StockItemForm: { component: StockItemFormScreen, access: 'stock.edit' },
  StockMovements: { component: StockMovementsScreen, access: 'stock.count' },
};
