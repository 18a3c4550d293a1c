import { Refusal } from '@backoffice/core';

/** Tries one of the server's rules on a draft, and answers with its refusal in place of throwing it. */
export function attempt<Result>(rule: () => Result): Result | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
