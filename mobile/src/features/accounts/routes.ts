import type { ScreenTable } from '@/navigation/screen-table';
import { DevicesScreen } from './screens/devices-screen';
import { PasswordScreen } from './screens/password-screen';
import { ProfileScreen } from './screens/profile-screen';
import { DeletionPendingScreen } from './screens/deletion-pending-screen';

export interface AccountsParams {
  Profile: undefined;
  Password: undefined;
  Devices: undefined;
  DeletionPending: undefined;
}

export const accountsScreens: ScreenTable<AccountsParams> = {
  Password: { component: PasswordScreen, access: 'signedIn' },
  Profile: { component: ProfileScreen, access: 'signedIn' },
  Devices: { component: DevicesScreen, access: 'brand.read' },
  DeletionPending: { component: DeletionPendingScreen, access: 'awaitingDeletion' },
};
