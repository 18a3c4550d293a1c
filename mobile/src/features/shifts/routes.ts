import type { ScreenTable } from '@/navigation/screen-table';

export interface ShiftsParams {
  Shifts: undefined;
}

export const shiftsScreens: ScreenTable<ShiftsParams> = {};
