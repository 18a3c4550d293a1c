import type { ErrorTable } from '../contract/errors';

export const paymentsErrors = {} satisfies ErrorTable;
