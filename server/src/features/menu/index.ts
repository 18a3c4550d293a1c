import { menuHandler } from './menu';
import { onlineOrderHandler } from './online-orders';

export const menuHandlers = [menuHandler, onlineOrderHandler];
