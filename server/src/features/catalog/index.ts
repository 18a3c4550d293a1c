import { categoryHandlers } from './categories';
import { productHandlers } from './products';

export const catalogHandlers = [...categoryHandlers, ...productHandlers];
