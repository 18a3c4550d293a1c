import type { ErrorTable } from '../contract/errors';

export const menuErrors = {} satisfies ErrorTable;
