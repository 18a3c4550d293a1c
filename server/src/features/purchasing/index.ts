import type { Handler } from '../../http/handlers';

export const purchasingHandlers: Handler[] = [];
