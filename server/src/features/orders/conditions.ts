import { sql } from 'kysely';

// Each is the condition of a partial index, word for word, so that a prepared statement can use that index.

export const isUnfinished = sql<boolean>`status not in ('completed', 'cancelled')`;

/** Core's `canTakePayment`. */
export const isUnpaid = sql<boolean>`(paid_minor < total_minor and status <> 'cancelled')`;

export const isRefunded = sql<boolean>`refunded_minor > 0`;
