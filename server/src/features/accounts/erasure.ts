import { DELETED_USER_NAME, DELETION_DELAY_DAYS } from '@backoffice/core';
import { sql } from 'kysely';
import type { Db } from '../../db/query-builder';
import { asSystemJob, lockBrands } from '../../db/system';
import type { Services } from '../../services';
import { endMembership, followLossOfRights } from '../members/changes';
import { loadMember, memberSearchKey } from '../members/rows';
import { lockMemberships } from './deletion';
import { daysBefore } from './expiry';

export async function eraseAccount(db: Db, user: { id: string; email: string }, now: string): Promise<void> {
  const traces = db.selectFrom('memberships').selectAll().where('email', '=', user.email);
  await lockBrands(
    db,
    (await traces.execute()).map((membership) => membership.brandId),
  );

  for (const { brandId, hasColleagues } of await lockMemberships(db, user.id)) {
    if (!hasColleagues) await sql`call app.erase_brand(${brandId})`.execute(db);
  }
  for (const membership of await traces.where('status', '!=', 'removed').execute()) {
    const change = { db, now, brandId: membership.brandId, actorId: membership.id };
    await endMembership(change, await loadMember(change, membership.id), 'erased');
    await followLossOfRights(change);
  }
  await db
    .updateTable('memberships')
    .set({ userId: null, email: null, name: DELETED_USER_NAME, searchKey: memberSearchKey(DELETED_USER_NAME, '') })
    .where('email', '=', user.email)
    .execute();
  await db.deleteFrom('idempotencyKeys').where('callerId', '=', user.id).execute();
  await db.deleteFrom('users').where('id', '=', user.id).execute();
}

/** One transaction an account. An account that another process is erasing is skipped, and one that fails holds up no other. */
export async function eraseDueAccounts({ database, now }: Services): Promise<void> {
  const due = (db: Db) =>
    db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('deletionRequestedAt', '<=', daysBefore(now(), DELETION_DELAY_DAYS));
  const failures: unknown[] = [];
  for (const { id } of await asSystemJob(database, (db) => due(db).execute())) {
    await asSystemJob(database, async (db) => {
      const user = await due(db).where('id', '=', id).forNoKeyUpdate().skipLocked().executeTakeFirst();
      if (user) await eraseAccount(db, user, now());
    }).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
