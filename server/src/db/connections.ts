import type pg from 'pg';
import type { Database } from './database';
import { timed } from './deadline';
import { unavailable } from './errors';

// A read has nothing to commit, so nobody waits for its end. On a busy server that is sent with the next beginning,
// which serves about a tenth more reads. No connection leaves this file before its last read has been told to end.

const LONGEST_HOLD_MS = 5;

interface FinishedRead {
  client: pg.PoolClient;
  timer: NodeJS.Timeout;
}
const heldByPool = new WeakMap<pg.Pool, Set<FinishedRead>>();

export interface Loan {
  client: pg.PoolClient;
  /** The result of the last opening statement. */
  opened: Promise<pg.QueryResult | undefined>;
  /** In place of the client's own `release`: gives the connection back, and sees to the end of its read. */
  releaseAfterRead: () => void;
}

/** A connection on which `opening` has been sent, behind the end of any earlier borrower's read. */
export async function borrowConnection({ pool, answerTimeoutMs }: Database, opening = ''): Promise<Loan> {
  const held = heldByPool.get(pool) ?? new Set<FinishedRead>();
  heldByPool.set(pool, held);
  const [finished] = held;
  if (finished) held.delete(finished);
  clearTimeout(finished?.timer);
  const client: pg.PoolClient =
    finished?.client ?? (await pool.connect().catch((cause: unknown) => Promise.reject(unavailable(cause))));

  const send = async (text: string) => [await client.query(timed(text, answerTimeoutMs))].flat().at(-1);
  const first = finished ? `commit; ${opening}` : opening;

  function endRead(): void {
    // Queued ahead of the connection's next statement. It fails only with its connection, which the pool then drops.
    send('commit').catch(() => undefined);
    client.release();
  }

  return {
    client,
    opened: first ? send(first) : Promise.resolve(undefined),
    releaseAfterRead() {
      if (pool.waitingCount > 0) return endRead();
      const read: FinishedRead = { client, timer: setTimeout(() => held.delete(read) && endRead(), LONGEST_HOLD_MS) };
      held.add(read);
    },
  };
}
