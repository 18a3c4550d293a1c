import { cashEntryHandlers } from './cash-entries';
import { drawerCloseHandlers } from './drawer-closes';
import { methodHandlers } from './methods';

export const paymentsHandlers = [...methodHandlers, ...cashEntryHandlers, ...drawerCloseHandlers];
