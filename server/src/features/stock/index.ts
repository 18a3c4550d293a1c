import { itemHandlers } from './items';
import { movementHandlers } from './movements';
import { stockItemHandlers } from './stock-items';

export const stockHandlers = [...itemHandlers, ...stockItemHandlers, ...movementHandlers];
