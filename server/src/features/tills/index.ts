import { ownTillHandler } from './own-till';
import { tillHandlers } from './tills';

export const tillsHandlers = [...tillHandlers, ownTillHandler];
