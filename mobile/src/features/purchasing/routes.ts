import type { ScreenTable } from '@/navigation/screen-table';

export interface PurchasingParams {
  Purchasing: undefined;
}

export const purchasingScreens: ScreenTable<PurchasingParams> = {};
