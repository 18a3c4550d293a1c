import type { Handler } from '../../http/handlers';

export const customersHandlers: Handler[] = [];
