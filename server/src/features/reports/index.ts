import type { Handler } from '../../http/handlers';

export const reportsHandlers: Handler[] = [];
