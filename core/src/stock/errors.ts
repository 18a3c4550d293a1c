import type { ErrorTable } from '../contract/errors';

export const stockErrors = {} satisfies ErrorTable;
