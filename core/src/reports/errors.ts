import type { ErrorTable } from '../contract/errors';

export const reportsErrors = {} satisfies ErrorTable;
