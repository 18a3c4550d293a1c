import type { ScreenTable } from '@/navigation/screen-table';

export interface InventoryParams {
  Inventory: undefined;
  StockMovements: { id: string };
}

export const inventoryScreens: ScreenTable<InventoryParams> = {};
