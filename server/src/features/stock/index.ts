import { countHandlers } from './counts';
import { itemHandlers } from './items';
import { movementHandlers } from './movements';
import { stockItemHandlers } from './stock-items';
import { totalHandlers } from './totals';
import { transferHandlers } from './transfers';

export const stockHandlers = [
  ...itemHandlers,
  ...stockItemHandlers,
  ...totalHandlers,
  ...movementHandlers,
  ...countHandlers,
  ...transferHandlers,
];
