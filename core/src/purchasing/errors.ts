import type { ErrorTable } from '../contract/errors';

export const purchasingErrors = {} satisfies ErrorTable;
