import { Refusal } from '@backoffice/core';
import type pg from 'pg';

// A read has nothing to commit, so nobody waits for its end. On a busy server that is sent with the next beginning.

const LONGEST_HOLD_MS = 5;

interface FinishedRead {
  client: pg.PoolClient;
  timer: NodeJS.Timeout;
}
const heldByPool = new WeakMap<pg.Pool, Set<FinishedRead>>();

export const unavailable = (cause: unknown): Refusal => Object.assign(new Refusal('database_unavailable'), { cause });

/** Queued ahead of the connection's next statement. It fails only with its connection, which the pool then drops. */
export const endRead = (client: pg.PoolClient): void => client.query('commit', () => undefined);

/** A connection. If it `isInRead`, that read must be ended before anything else is sent. */
export async function takeConnection(pool: pg.Pool): Promise<{ client: pg.PoolClient; isInRead: boolean }> {
  const held = heldByPool.get(pool);
  const [finished] = held ?? [];
  if (!finished) {
    const client = await pool.connect().catch((cause: unknown) => Promise.reject(unavailable(cause)));
    return { client, isInRead: false };
  }
  held?.delete(finished);
  clearTimeout(finished.timer);
  return { client: finished.client, isInRead: true };
}

/** Keeps a connection from the pool for a moment, with its read still open, unless someone is waiting for one. */
export function releaseAfterRead(pool: pg.Pool, client: pg.PoolClient): void {
  const release = () => {
    endRead(client);
    client.release();
  };
  if (pool.waitingCount > 0) return release();
  const held = heldByPool.get(pool) ?? new Set();
  const finished: FinishedRead = {
    client,
    timer: setTimeout(() => held.delete(finished) && release(), LONGEST_HOLD_MS),
  };
  heldByPool.set(pool, held.add(finished));
}
