import { performanceHandler } from './performance';
import { reportHandler } from './report';
import { summaryHandlers } from './summary';

export const reportsHandlers = [...summaryHandlers, reportHandler, performanceHandler];
