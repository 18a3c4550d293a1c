import { menuHandler } from './menu';
import { onlineOrderHandlers } from './online-orders';
import { previewHandler } from './preview';

export const menuHandlers = [menuHandler, previewHandler, ...onlineOrderHandlers];
