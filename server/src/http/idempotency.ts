import { Refusal, type Route } from '@backoffice/core';
import type { Db } from '../db/query-builder';
import type { Keys } from '../security/keys';

export const IDEMPOTENCY_DAYS = 7;

export interface KeyedWrite {
  route: string;
  key: string;
  digest: string;
}

export function keyedWriteOf(
  keys: Keys,
  route: Route,
  header: unknown,
  input: object,
  file: Buffer | undefined,
): KeyedWrite | undefined {
  if (route.method !== 'POST' || header === undefined) return undefined;
  if (typeof header !== 'string' || !/^[ -~]{1,255}$/.test(header))
    throw new Refusal('invalid_input', { field: 'Idempotency-Key' });
  // Validation has put the fields in the schema's order, so the same body always gives the same text.
  const body = Buffer.from(JSON.stringify({ ...input, password: undefined }));
  return {
    route: route.path,
    key: header,
    digest: keys.digest('idempotency', file ? Buffer.concat([body, file]) : body),
  };
}

/** Runs a write unless its key has been used, in the write's own transaction. A simultaneous repeat waits for the first. */
export async function runOncePerKey<Result extends { id: string } | void>(
  { db, now }: { db: Db; now: string },
  callerId: string,
  keyedWrite: KeyedWrite | undefined,
  write: { run: () => Promise<Result>; replay: (recordId: string) => Promise<Result> },
): Promise<Result> {
  if (!keyedWrite) return write.run();
  const key = { callerId, route: keyedWrite.route, key: keyedWrite.key };
  const isFirst = await db
    .insertInto('idempotencyKeys')
    .values({ ...key, digest: keyedWrite.digest, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (isFirst) {
    const result = await write.run();
    if (result)
      await db
        .updateTable('idempotencyKeys')
        .set({ recordId: result.id })
        .where((where) => where.and(key))
        .execute();
    return result;
  }
  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['digest', 'recordId'])
    .where((where) => where.and(key))
    .executeTakeFirstOrThrow();
  if (first.digest !== keyedWrite.digest) throw new Refusal('idempotency_mismatch');
  return first.recordId === null ? (undefined as Result) : write.replay(first.recordId);
}
