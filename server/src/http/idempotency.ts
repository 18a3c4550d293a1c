import { idempotencyKey, Refusal, type Route } from '@backoffice/core';
import type { Db } from '../db/query-builder';
import type { Keys } from '../security/keys';

export const IDEMPOTENCY_DAYS = 7;

export interface KeyedWrite {
  route: string;
  key: string;
  digest: string;
}

/** A transaction, and whose keys it uses. */
interface KeyOwner {
  db: Db;
  now: string;
  callerId: string;
}

const routeColumnOf = ({ method, path }: Route) => (method === 'POST' ? path : `${method} ${path}`);

export function keyedWriteOf(
  keys: Keys,
  route: Route,
  header: unknown,
  input: object,
  file: Buffer | undefined,
): KeyedWrite | undefined {
  if (route.method === 'GET' || header === undefined) return undefined;
  const { data: key } = idempotencyKey.safeParse(header);
  if (!key) throw new Refusal('invalid_input', { field: 'Idempotency-Key' });
  // Validation has put the fields in the schema's order, so the same body always gives the same text.
  const body = Buffer.from(JSON.stringify({ ...input, password: undefined, newPassword: undefined }));
  return {
    route: routeColumnOf(route),
    key,
    digest: keys.digest('idempotency', file ? Buffer.concat([body, file]) : body),
  };
}

/** Takes a key, or else answers with its earlier use. It waits for a write that is using the key at this moment. */
async function takeKey({ db, now, callerId }: KeyOwner, use: { route: string; key: string; digest: string | null }) {
  const isFirst = await db
    .insertInto('idempotencyKeys')
    .values({ ...use, callerId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (isFirst) return undefined;
  return db
    .selectFrom('idempotencyKeys')
    .select(['digest', 'recordId', 'reply'])
    .where((where) => where.and({ callerId, route: use.route, key: use.key }))
    .executeTakeFirstOrThrow();
}

export interface RepeatableWrite<Result> {
  run: () => Promise<Result>;
  /** Reads afresh the record whose `id` the result carried. Without it, a repeat gets the first result. */
  replay?: (recordId: string) => Promise<Result>;
}

/** Runs a write unless its key has been used, in the write's own transaction. */
export async function runOncePerKey<Result>(
  owner: KeyOwner,
  keyedWrite: KeyedWrite | undefined,
  { run, replay }: RepeatableWrite<Result>,
): Promise<Result> {
  if (!keyedWrite) return run();
  const earlier = await takeKey(owner, keyedWrite);
  if (earlier) {
    if (earlier.digest === null) throw new Refusal('idempotency_key_closed');
    if (earlier.digest !== keyedWrite.digest) throw new Refusal('idempotency_mismatch');
    return earlier.recordId && replay ? replay(earlier.recordId) : (earlier.reply as Result);
  }
  const result = await run();
  if (result)
    await owner.db
      .updateTable('idempotencyKeys')
      .set(replay ? { recordId: (result as { id?: string }).id } : { reply: JSON.stringify(result) })
      .where((where) => where.and({ callerId: owner.callerId, route: keyedWrite.route, key: keyedWrite.key }))
      .execute();
  return result;
}

/** Whether a write was saved. If not, its key is closed, so that the answer stays true if the write is still on its way. */
export async function settleKey(owner: KeyOwner, route: Route, key: string): Promise<{ saved: boolean }> {
  const earlier = await takeKey(owner, { route: routeColumnOf(route), key, digest: null });
  return { saved: Boolean(earlier?.digest) };
}
