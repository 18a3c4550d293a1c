import type { ErrorTable } from '../contract/errors';

export const shiftsErrors = {} satisfies ErrorTable;
