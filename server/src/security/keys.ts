import { createHmac, randomBytes, timingSafeEqual, webcrypto } from 'node:crypto';
import type { Database } from '../db/database';
import { asSystem } from '../db/system';

export interface Keys {
  accessTokens: webcrypto.CryptoKey;
  /** A keyed digest. Each purpose gives unrelated digests. */
  digest: (
    purpose: 'refresh' | 'code' | 'attempt' | 'idempotency' | 'address' | 'preview',
    content: string | Buffer,
  ) => string;
}

async function storedSecret(database: Database): Promise<string> {
  return asSystem(database, async (db) => {
    const secret = db.selectFrom('secrets').select('value').where('name', '=', 'signing');
    // Writes only at the first start, so that a server whose disk is full still starts.
    if (!(await secret.executeTakeFirst())) {
      await db
        .insertInto('secrets')
        .values({ name: 'signing', value: randomBytes(32).toString('base64url') })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return (await secret.executeTakeFirstOrThrow()).value;
  });
}

export async function loadKeys(database: Database, configuredSecret: string | undefined): Promise<Keys> {
  const stored = await storedSecret(database);
  const signing = configuredSecret ?? stored;
  return {
    accessTokens: await webcrypto.subtle.importKey(
      'raw',
      Buffer.from(signing),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
    // Changing the configured secret ends sign-ins, but leaves invitations and idempotency keys good.
    digest: (purpose, content) =>
      createHmac('sha256', purpose === 'refresh' ? signing : stored)
        .update(`${purpose}\0`)
        .update(content)
        .digest('base64url'),
  };
}

export function isSameDigest(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
