import type { ScreenTable } from '@/navigation/screen-table';

export interface HomeParams {
  Home: undefined;
}

export const homeScreens: ScreenTable<HomeParams> = {};
