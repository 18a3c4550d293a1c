import type { Handler } from '../../http/handlers';

export const catalogHandlers: Handler[] = [];
