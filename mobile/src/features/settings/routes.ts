import type { ScreenTable } from '@/navigation/screen-table';

export interface SettingsParams {
  Settings: undefined;
}

export const settingsScreens: ScreenTable<SettingsParams> = {};
