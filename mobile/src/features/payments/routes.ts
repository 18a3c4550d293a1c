import type { ScreenTable } from '@/navigation/screen-table';
import { CashDrawerScreen } from './screens/cash-drawer-screen';

export interface PaymentsParams {
  CashDrawer: undefined;
}

export const paymentsScreens: ScreenTable<PaymentsParams> = {
  CashDrawer: { component: CashDrawerScreen, access: 'cash.read' },
};
