import { generalErrors, type ErrorDefinition } from './contract/errors';
import { accountsErrors } from './accounts/errors';
import { brandsErrors } from './brands/errors';
import { membersErrors } from './members/errors';
import { catalogErrors } from './catalog/errors';
import { stockErrors } from './stock/errors';
import { ordersErrors } from './orders/errors';
import { paymentsErrors } from './payments/errors';
import { customersErrors } from './customers/errors';
import { menuErrors } from './menu/errors';
import { purchasingErrors } from './purchasing/errors';
import { shiftsErrors } from './shifts/errors';
import { reportsErrors } from './reports/errors';
import { tillsErrors } from './tills/errors';
import { importsErrors } from './imports/errors';
import { fillWording, type Language, type WordingValues } from './text/language';

const table = {
  ...generalErrors,
  ...accountsErrors,
  ...brandsErrors,
  ...membersErrors,
  ...catalogErrors,
  ...stockErrors,
  ...ordersErrors,
  ...paymentsErrors,
  ...customersErrors,
  ...menuErrors,
  ...purchasingErrors,
  ...shiftsErrors,
  ...reportsErrors,
  ...tillsErrors,
  ...importsErrors,
};

export type ErrorCode = keyof typeof table;
export const errorTable: Record<ErrorCode, ErrorDefinition> = table;

export interface ErrorBody {
  error: {
    code: ErrorCode;
    message: string;
    fields?: Record<string, string>;
    details?: WordingValues;
    current?: object;
  };
}

interface RefusalAbout {
  /** The input field or fields at fault, as dotted paths. */
  field?: string | string[];
  /** Ready messages, where several fields are at fault. */
  fields?: Record<string, string>;
  /** The values that the error's wording names. */
  details?: WordingValues;
  /** The record as it is now, where it is not as the caller expected. */
  current?: object;
}

/** A request that a rule turns down. Throwing one rolls back the transaction and becomes the error reply. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly about: RefusalAbout = {},
  ) {
    super(fillWording(errorTable[code], 'en', about.details));
  }

  bodyIn(language: Language): ErrorBody {
    const { field, fields, details, current } = this.about;
    const message = fillWording(errorTable[this.code], language, details);
    const named = field ? Object.fromEntries([field].flat().map((name) => [name, message])) : fields;
    return { error: { code: this.code, message, fields: named, details, current } };
  }
}
