import type { ScreenTable } from '@/navigation/screen-table';
import { ProfileScreen } from './screens/ProfileScreen';
import { DeletionPendingScreen } from './screens/DeletionPendingScreen';

export interface AccountParams {
  Profile: undefined;
  DeletionPending: undefined;
}

export const accountScreens: ScreenTable<AccountParams> = {
  Profile: { component: ProfileScreen, access: 'signedIn' },
  DeletionPending: { component: DeletionPendingScreen, access: 'awaitingDeletion' },
};
