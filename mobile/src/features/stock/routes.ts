import type { ScreenTable } from '@/navigation/screen-table';
import { CountSheetScreen } from './screens/count-sheet-screen';
import { InventoryScreen } from './screens/inventory-screen';
import { StockItemFormScreen } from './screens/stock-item-form-screen';
import { StockMovementsScreen } from './screens/stock-movements-screen';
import { StockTransferScreen } from './screens/stock-transfer-screen';

export interface StockParams {
  Inventory: { onlyLow: boolean; archived?: boolean } | undefined;
  CountSheet: { storeId: string };
  StockTransfer: undefined;
  StockItemForm: { id: string } | undefined;
  StockMovements: { id: string };
}

export const stockScreens: ScreenTable<StockParams> = {
  Inventory: { component: InventoryScreen, access: 'stock.read' },
  CountSheet: { component: CountSheetScreen, access: 'stock.count' },
  StockTransfer: { component: StockTransferScreen, access: 'stock.edit' },
  StockItemForm: { component: StockItemFormScreen, access: 'stock.edit' },
  StockMovements: { component: StockMovementsScreen, access: 'stock.read' },
};
