import type { ErrorBody } from '@backoffice/core';

/** The server answered, and said no. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly reason: ErrorBody['error'],
  ) {
    super(reason.code);
  }
}

/** No answer came, so a write may or may not have been saved. */
export class Unreachable extends Error {}

/** No answer came, and the server has since confirmed that the write was not saved and never will be. */
export class NotSaved extends Error {}

/** The server has confirmed that the write was saved, but its reply could not be had. */
export class SavedWithoutReply extends Error {}

/** The write was not sent, because an earlier one like it has just turned out to be saved. */
export class SavedEarlier extends Error {}

/** The write was not sent, because the app is offline. */
export class BlockedOffline extends Error {}

export const isRefused = (error: unknown, ...statuses: number[]): error is Refused =>
  error instanceof Refused && statuses.includes(error.status);
