import type { ScreenTable } from '@/navigation/screen-table';
import { TillsScreen } from './screens/tills-screen';

export interface TillsParams {
  Tills: undefined;
}

export const tillsScreens: ScreenTable<TillsParams> = {
  Tills: { component: TillsScreen, access: 'tills.manage' },
};
