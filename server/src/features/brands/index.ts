import { brandHandlers } from './brands';
import { ownBrandHandlers } from './own-brands';
import { storeHandlers } from './stores';

export const brandsHandlers = [...ownBrandHandlers, ...brandHandlers, ...storeHandlers];
