import type pg from 'pg';
import { borrowConnection } from './connections';
import type { Database } from './database';
import { LIFT_STATEMENT_TIMEOUT, timed } from './deadline';
import { isDeadlock, isTimeout, storageFull, unavailable } from './errors';
import { queryBuilderOn, type Db } from './query-builder';

interface Transaction<Row> {
  db: Db;
  client: pg.PoolClient;
  /** The first row of the last opening statement. */
  opened: Row | undefined;
}
export type Work<Row, Result> = (transaction: Transaction<Row>) => Promise<Result>;

const DEADLOCK_RETRIES = 3;

async function attempt<Row, Result>(
  database: Database,
  { opening, isRead = false }: { opening?: string; isRead?: boolean },
  work: Work<Row, Result>,
): Promise<Result> {
  const { answerTimeoutMs, disk } = database;
  const loan = await borrowConnection(database, opening).catch((refusal: Error) => {
    throw disk?.isCauseOf(refusal.cause) ? storageFull(refusal.cause) : refusal;
  });
  const { client } = loan;
  let open = true;
  try {
    const opened = (await loan.opened)?.rows[0] as Row | undefined;
    const result = await work({ db: queryBuilderOn(client, () => open, answerTimeoutMs), client, opened });
    open = false;
    if (opening && !isRead && (await client.query(timed('commit', answerTimeoutMs))).command !== 'COMMIT')
      throw new Error('A failed query was ignored, so the transaction was rolled back');
    if (isRead) loan.releaseAfterRead();
    else client.release();
    return result;
  } catch (error) {
    open = false;
    const lost = await client.query(timed('rollback', answerTimeoutMs)).then(
      () => false,
      () => true,
    );
    client.release(lost);
    if (disk?.isCauseOf(error)) throw storageFull(error);
    throw lost || isTimeout(error) ? unavailable(error) : error;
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

/** Like `transact`, for a migration, a backup or a job, whose statements take as long as the data needs. */
export const transactWithoutDeadline = <Row, Result>(
  database: Database,
  opening: string,
  work: Work<Row, Result>,
): Promise<Result> =>
  transact({ ...database, answerTimeoutMs: undefined }, `${LIFT_STATEMENT_TIMEOUT}; ${opening}`, work);

/** Runs `work` in a transaction that only reads, and reads one consistent moment. `first` goes with its beginning. */
export const read = <Row, Result>(database: Database, first: string, work: Work<Row, Result>): Promise<Result> =>
  attempt(database, { opening: `begin isolation level repeatable read, read only; ${first}`, isRead: true }, work);

/** Runs each of `work`'s statements by itself, which saves the two round trips of a transaction. */
export const withoutTransaction = <Result>(database: Database, work: Work<never, Result>): Promise<Result> =>
  attempt(database, {}, work);
