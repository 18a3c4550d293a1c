import type { ScreenTable } from '@/navigation/screen-table';
import { SettingsScreen } from './screens/settings-screen';

export interface SettingsParams {
  Settings: undefined;
}

export const settingsScreens: ScreenTable<SettingsParams> = {
  Settings: { component: SettingsScreen, access: 'brand.read' },
};
