import { cashEntryHandlers } from './cash-entries';
import { methodHandlers } from './methods';

export const paymentsHandlers = [...methodHandlers, ...cashEntryHandlers];
