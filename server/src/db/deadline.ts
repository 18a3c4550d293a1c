import type pg from 'pg';

// The deadline is for each statement, so work in many short steps, such as an import or an export, may take any time.

/** After this PostgreSQL cancels a statement. */
export const STATEMENT_TIMEOUT_MS = 10_000;

/** After this it has not even said so: it has stalled, or the network has. The driver then drops the connection. */
export const ANSWER_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;

export const LIFT_STATEMENT_TIMEOUT = 'set local statement_timeout = 0';

/** A statement whose answer is awaited for `timeoutMs` at most. */
export const timed = (
  text: string,
  timeoutMs: number | undefined,
): { text: string } & Pick<pg.ClientConfig, 'query_timeout'> => ({
  text,
  query_timeout: timeoutMs,
});
