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
};

export type ErrorCode = keyof typeof table;
export const errorTable: Record<ErrorCode, ErrorDefinition> = table;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; fields?: Record<string, string>; details?: WordingValues };
}

interface RefusalAbout {
  /** The input field at fault, as a dotted path. */
  field?: string;
  /** Ready messages, where several fields are at fault. */
  fields?: Record<string, string>;
  /** The values that the error's wording names. */
  details?: WordingValues;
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
    const { field, fields, details } = this.about;
    const message = fillWording(errorTable[this.code], language, details);
    return { error: { code: this.code, message, fields: field ? { [field]: message } : fields, details } };
  }
}
