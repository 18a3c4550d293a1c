import type { ScreenTable } from '@/navigation/screen-table';

export interface TeamParams {
  Team: undefined;
}

export const teamScreens: ScreenTable<TeamParams> = {};
