import type { ErrorTable } from '../contract/errors';

export const importsErrors = {} satisfies ErrorTable;
