import type { ScreenTable } from '@/navigation/screen-table';
import { CashDrawerScreen } from './screens/cash-drawer-screen';
import { CashEntryScreen } from './screens/cash-entry-screen';
import { DrawerClosesScreen } from './screens/drawer-closes-screen';

export interface PaymentsParams {
  CashDrawer: undefined;
  CashEntry: { id: string };
  /** One store's closes up to a day, or else all those in scope. */
  DrawerCloses: { storeId: string; to: string } | undefined;
}

export const paymentsScreens: ScreenTable<PaymentsParams> = {
  CashDrawer: { component: CashDrawerScreen, access: 'cash.read' },
  CashEntry: { component: CashEntryScreen, access: 'cash.read' },
  DrawerCloses: { component: DrawerClosesScreen, access: 'cash.read' },
};
