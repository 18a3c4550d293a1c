import type { ScreenTable } from '@/navigation/screen-table';
import { PasswordScreen } from './screens/PasswordScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { DeletionPendingScreen } from './screens/DeletionPendingScreen';

export interface AccountParams {
  Profile: undefined;
  Password: undefined;
  DeletionPending: undefined;
}

export const accountScreens: ScreenTable<AccountParams> = {
  Password: { component: PasswordScreen, access: 'signedIn' },
  Profile: { component: ProfileScreen, access: 'signedIn' },
  DeletionPending: { component: DeletionPendingScreen, access: 'awaitingDeletion' },
};
