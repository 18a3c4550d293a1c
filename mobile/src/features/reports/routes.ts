import type { QuickRange } from '@backoffice/core';
import type { ScreenTable } from '@/navigation/screen-table';
import { PerformanceScreen } from './screens/performance-screen';
import { ReportsScreen } from './screens/reports-screen';

export interface ReportsParams {
  Reports: { period: QuickRange } | undefined;
  Performance: undefined;
}

export const reportsScreens: ScreenTable<ReportsParams> = {
  Reports: { component: ReportsScreen, access: 'reports.read' },
  Performance: { component: PerformanceScreen, access: 'reports.read' },
};
