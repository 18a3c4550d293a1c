import type { Handler } from '../../http/handlers';

export const paymentsHandlers: Handler[] = [];
