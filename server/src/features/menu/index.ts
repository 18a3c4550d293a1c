import type { Handler } from '../../http/handlers';

export const menuHandlers: Handler[] = [];
