import type { ScreenTable } from '@/navigation/screen-table';

export interface CashParams {
  CashDrawer: undefined;
}

export const cashScreens: ScreenTable<CashParams> = {};
