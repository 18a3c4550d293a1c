import type { Handler } from '../../http/handlers';

export const stockHandlers: Handler[] = [];
