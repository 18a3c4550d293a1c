import { Socket } from 'node:net';
import { Refusal } from '@backoffice/core';
import type pg from 'pg';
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
const LONGEST_HOLD_MS = 5;

// The embedded database has no socket.
const socketOf = ({ connection: { stream } }: pg.PoolClient) => (stream instanceof Socket ? stream : undefined);
const releaseTimers = new WeakMap<Socket, NodeJS.Timeout>();

/**
 * A read has nothing to commit, so nobody waits for its end. That is queued ahead of the connection's next statement,
 * and held for a moment so that on a busy server the two share a packet.
 */
function endRead(client: pg.PoolClient): void {
  const socket = socketOf(client);
  if (socket) {
    socket.cork();
    releaseTimers.set(
      socket,
      releaseTimers.get(socket)?.refresh() ?? setTimeout(() => socket.uncork(), LONGEST_HOLD_MS),
    );
  }
  // It fails only with its connection, which the pool then drops.
  client.query('commit', () => undefined);
}

async function commit(client: pg.PoolClient): Promise<void> {
  const { command } = await client.query('commit');
  if (command !== 'COMMIT') throw new Error('A failed query was ignored, so the transaction was rolled back');
}

async function attempt<Row, Result>(
  database: Database,
  opening: string | null,
  work: Work<Row, Result>,
  end: (client: pg.PoolClient) => Promise<void> | void,
): Promise<Result> {
  const client = await database.pool.connect().catch((cause: unknown) => {
    throw Object.assign(new Refusal('database_unavailable'), { cause });
  });
  let open = true;
  let lost = false;
  try {
    const begun = opening === null ? undefined : client.query(opening);
    socketOf(client)?.uncork();
    const opened = [await begun].flat().at(-1)?.rows[0] as Row | undefined;
    const result = await work({ db: queryBuilderOn(client, () => open), client, opened });
    open = false;
    await end(client);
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
  work: Work<Row, Result>,
): Promise<Result> {
  for (let retries = 0; ; retries++) {
    try {
      return await attempt(database, opening, work, commit);
    } catch (error) {
      if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
    }
  }
}

/** Runs `work` in a transaction that only reads, and reads one consistent moment. `first` goes with its beginning. */
export const read = <Row, Result>(database: Database, first: string, work: Work<Row, Result>): Promise<Result> =>
  attempt(database, `begin isolation level repeatable read, read only; ${first}`, work, endRead);

/** Runs each of `work`'s statements by itself, which saves the two round trips of a transaction. */
export const withoutTransaction = <Result>(database: Database, work: Work<never, Result>): Promise<Result> =>
  attempt(database, null, work, () => undefined);
