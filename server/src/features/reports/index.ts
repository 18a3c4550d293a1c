import { summaryHandlers } from './summary';

export const reportsHandlers = [...summaryHandlers];
