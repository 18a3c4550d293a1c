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

/** The write was not sent, because the app is offline. */
export class BlockedOffline extends Error {}

export const isRefused = (error: unknown, ...statuses: number[]): error is Refused =>
  error instanceof Refused && statuses.includes(error.status);
