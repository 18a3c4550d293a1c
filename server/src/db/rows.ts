import { fold, Refusal } from '@backoffice/core';

/** For `executeTakeFirstOrThrow`, where a record may have been deleted since the guard saw it. */
export const notFound = (): Refusal => new Refusal('not_found');

/** A PATCH may name no field, and SQL has no empty update. */
export const hasChanges = (changes: object): boolean => Object.values(changes).some((value) => value !== undefined);

/** The folded column that goes with a name, when the name is being written. */
export const nameKeyOf = (name: string | undefined): string | undefined =>
  name === undefined ? undefined : fold(name);
