import type { ScreenTable } from '@/navigation/screen-table';
import { CashDrawerScreen } from './screens/CashDrawerScreen';

export interface CashParams {
  CashDrawer: undefined;
}

export const cashScreens: ScreenTable<CashParams> = {
  CashDrawer: { component: CashDrawerScreen, access: 'cash.manage' },
};
