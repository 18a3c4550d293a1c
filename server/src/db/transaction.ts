import { Refusal } from '@backoffice/core';
import type pg from 'pg';
import type { Database } from './database';
import { isDeadlock } from './errors';
import { queryBuilderOn, type Db } from './query-builder';

export type LockMode = 'none' | 'shared' | 'exclusive';

/** A request that takes no lock only reads, and reads one consistent moment. */
export const beginFor = (lock: LockMode): string =>
  lock === 'none' ? 'begin isolation level repeatable read, read only' : 'begin';

interface Transaction<Row> {
  db: Db;
  client: pg.PoolClient;
  /** The first row of the last opening statement. */
  opened: Row | undefined;
}

const DEADLOCK_RETRIES = 3;

async function attempt<Row, Result>(
  database: Database,
  opening: string,
  work: (transaction: Transaction<Row>) => Promise<Result>,
): Promise<Result> {
  const client = await database.pool.connect().catch((cause: unknown) => {
    throw Object.assign(new Refusal('database_unavailable'), { cause });
  });
  let open = true;
  let lost = false;
  try {
    const opened = [await client.query(opening)].flat().at(-1)?.rows[0] as Row | undefined;
    const result = await work({ db: queryBuilderOn(client, () => open), client, opened });
    open = false;
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('A failed query was ignored, so the transaction was rolled back');
    return result;
  } catch (error) {
    open = false;
    lost = await client.query('rollback').then(
      () => false,
      () => true,
    );
    throw lost ? Object.assign(new Refusal('database_unavailable'), { cause: error }) : error;
  } finally {
    client.release(lost);
  }
}

/** Runs `work` in a transaction that `opening` begins, in one round trip. `work` may run again after a deadlock. */
export async function transact<Row, Result>(
  database: Database,
  opening: string,
  work: (transaction: Transaction<Row>) => Promise<Result>,
): Promise<Result> {
  for (let retries = 0; ; retries++) {
    try {
      return await attempt(database, opening, work);
    } catch (error) {
      if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
    }
  }
}
