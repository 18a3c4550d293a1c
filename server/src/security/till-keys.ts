import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '@backoffice/core';
import { asSystem, readAsSystem } from '../db/system';
import type { Services } from '../services';
import type { TillCaller } from './callers';

export const TILL_KEY_PREFIX = 'till_';
/** How exact a till's last use is. */
export const TILL_USE_STEP_MS = 60_000;

// The key is 256 random bits, so a plain hash is as strong as a slow one.
export const hashTillKey = (key: string): string => createHash('sha256').update(key).digest('base64url');

export const makeTillKey = (): string => TILL_KEY_PREFIX + randomBytes(32).toString('base64url');

/** Answers with the till that has this key, and records the use. */
export async function noteTillUse({ database, now }: Services, keyHash: string): Promise<TillCaller> {
  const { id } = await readAsSystem(database, (db) =>
    db
      .selectFrom('tills')
      .select('id')
      .where('keyHash', '=', keyHash)
      .executeTakeFirstOrThrow(() => new Refusal('till_key_stopped')),
  );
  // A database that takes no writes, as on a full disk, still answers a till's reads.
  await asSystem(database, (db) =>
    db.updateTable('tills').set({ lastUsedAt: now() }).where('id', '=', id).execute(),
  ).catch(() => undefined);
  return { tillId: id, keyHash };
}
