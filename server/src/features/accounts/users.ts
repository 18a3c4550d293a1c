import { Refusal, type User } from '@backoffice/core';
import type { Db } from '../../db/query-builder';

export const userColumns = ['id', 'name', 'email', 'locale', 'deletionRequestedAt'] as const;

/** Makes the account's other changes wait, so that none slips past a deletion request. Take it before any brand's lock. */
export async function lockUser(db: Db, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(userColumns)
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
}

export async function lockLivingUser(db: Db, userId: string): Promise<User> {
  const user = await lockUser(db, userId);
  if (user.deletionRequestedAt) throw new Refusal('deletion_pending');
  return user;
}
