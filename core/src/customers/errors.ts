import type { ErrorTable } from '../contract/errors';

export const customersErrors = {} satisfies ErrorTable;
