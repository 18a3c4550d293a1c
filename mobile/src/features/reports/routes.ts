import type { ScreenTable } from '@/navigation/screen-table';
import { ActivityScreen } from './screens/activity-screen';
import { PerformanceScreen } from './screens/performance-screen';
import { ReportsScreen } from './screens/reports-screen';
import type { ReportChoice } from './use-report-filter';

export interface ReportsParams {
  Reports: ReportChoice | undefined;
  Performance: ReportChoice | undefined;
  Activity: ReportChoice | undefined;
}

export const reportsScreens: ScreenTable<ReportsParams> = {
  Reports: { component: ReportsScreen, access: 'reports.read' },
  Performance: { component: PerformanceScreen, access: 'reports.read' },
  Activity: { component: ActivityScreen, access: 'activity.read' },
};
