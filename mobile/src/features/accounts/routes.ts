import type { ScreenTable } from '@/navigation/screen-table';
import { PasswordScreen } from './screens/password-screen';
import { ProfileScreen } from './screens/profile-screen';
import { DeletionPendingScreen } from './screens/deletion-pending-screen';

export interface AccountsParams {
  Profile: undefined;
  Password: undefined;
  DeletionPending: undefined;
}

export const accountsScreens: ScreenTable<AccountsParams> = {
  Password: { component: PasswordScreen, access: 'signedIn' },
  Profile: { component: ProfileScreen, access: 'signedIn' },
  DeletionPending: { component: DeletionPendingScreen, access: 'awaitingDeletion' },
};
