import type { ErrorTable } from '../contract/errors';

export const catalogErrors = {} satisfies ErrorTable;
