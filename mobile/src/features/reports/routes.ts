import type { ScreenTable } from '@/navigation/screen-table';

export interface ReportsParams {
  Reports: undefined;
  Performance: undefined;
}

export const reportsScreens: ScreenTable<ReportsParams> = {};
