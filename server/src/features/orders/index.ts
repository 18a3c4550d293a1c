import type { Handler } from '../../http/handlers';

export const ordersHandlers: Handler[] = [];
