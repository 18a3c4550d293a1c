import type { ErrorTable } from '../contract/errors';

export const ordersErrors = {} satisfies ErrorTable;
