import type { Handler } from '../../http/handlers';

export const shiftsHandlers: Handler[] = [];
