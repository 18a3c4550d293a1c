import type pg from 'pg';
import { endRead, releaseAfterRead, takeConnection, unavailable } from './connections';
import type { Database } from './database';
import { isDeadlock } from './errors';
import { queryBuilderOn, type Db } from './query-builder';

interface Transaction<Row> {
  db: Db;
  client: pg.PoolClient;
  /** The first row of the last opening statement. */
  opened: Row | undefined;
}
export type Work<Row, Result> = (transaction: Transaction<Row>) => Promise<Result>;

const DEADLOCK_RETRIES = 3;

async function commit(client: pg.PoolClient): Promise<void> {
  const { command } = await client.query('commit');
  if (command !== 'COMMIT') throw new Error('A failed query was ignored, so the transaction was rolled back');
}

async function attempt<Row, Result>(
  { pool }: Database,
  { opening, isRead = false }: { opening?: string; isRead?: boolean },
  work: Work<Row, Result>,
): Promise<Result> {
  const { client, isInRead } = await takeConnection(pool);
  let open = true;
  try {
    if (isInRead && !opening) endRead(client);
    const begun = opening ? await client.query(isInRead ? `commit; ${opening}` : opening) : [];
    const opened = [begun].flat().at(-1)?.rows[0] as Row | undefined;
    const result = await work({ db: queryBuilderOn(client, () => open), client, opened });
    open = false;
    if (opening && !isRead) await commit(client);
    if (isRead) releaseAfterRead(pool, client);
    else client.release();
    return result;
  } catch (error) {
    open = false;
    const lost = await client.query('rollback').then(
      () => false,
      () => true,
    );
    client.release(lost);
    throw lost ? unavailable(error) : error;
  }
}

/** Runs `work` in a transaction that `opening` begins, in one round trip. `work` may run again after a deadlock. */
export async function transact<Row, Result>(
  database: Database,
  opening: string,
  work: Work<Row, Result>,
): Promise<Result> {
  for (let retries = 0; ; retries++) {
    try {
      return await attempt(database, { opening }, work);
    } catch (error) {
      if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
    }
  }
}

/** Runs `work` in a transaction that only reads, and reads one consistent moment. `first` goes with its beginning. */
export const read = <Row, Result>(database: Database, first: string, work: Work<Row, Result>): Promise<Result> =>
  attempt(database, { opening: `begin isolation level repeatable read, read only; ${first}`, isRead: true }, work);

/** Runs each of `work`'s statements by itself, which saves the two round trips of a transaction. */
export const withoutTransaction = <Result>(database: Database, work: Work<never, Result>): Promise<Result> =>
  attempt(database, {}, work);
