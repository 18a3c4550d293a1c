import type { ScreenTable } from '@/navigation/screen-table';
import { HomeScreen } from './screens/home-screen';

export interface HomeParams {
  Home: undefined;
}

export const homeScreens: ScreenTable<HomeParams> = {
  Home: { component: HomeScreen, access: 'home.read' },
};
