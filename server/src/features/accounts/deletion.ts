import { DELETION_DELAY_DAYS, Refusal, routes } from '@backoffice/core';
import type { Db } from '../../db/query-builder';
import { lockBrands } from '../../db/system';
import { handleSignedIn } from '../../http/handlers';
import { hasOwner, followLossOfRights } from '../members/changes';
import { daysAfter } from './expiry';
import { lockUser } from './users';
import { writeAccount } from './writes';

/** The person's active memberships, read once their brands are locked. */
export async function lockMemberships(db: Db, userId: string) {
  const query = db
    .selectFrom('memberships as m')
    .innerJoin('brands', 'brands.id', 'm.brandId')
    .selectAll('m')
    .select('brands.name as brandName')
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('memberships as other')
          .select('other.id')
          .whereRef('other.brandId', '=', 'm.brandId')
          .whereRef('other.id', '!=', 'm.id')
          .where('other.status', '=', 'active'),
      ).as('hasColleagues'),
    )
    .where('m.userId', '=', userId)
    .where('m.status', '=', 'active')
    .orderBy('brands.name');
  await lockBrands(
    db,
    (await query.execute()).map((membership) => membership.brandId),
  );
  return query.execute();
}

async function markAccount(db: Db, userId: string, deletionRequestedAt: string | null) {
  await lockUser(db, userId);
  const memberships = await lockMemberships(db, userId);
  await db.updateTable('users').set({ deletionRequestedAt }).where('id', '=', userId).execute();
  await db
    .updateTable('memberships')
    .set({ erasesAt: deletionRequestedAt && daysAfter(deletionRequestedAt, DELETION_DELAY_DAYS) })
    .where('userId', '=', userId)
    .execute();
  return memberships;
}

async function requestDeletion(db: Db, userId: string, now: string): Promise<void> {
  const memberships = await markAccount(db, userId, now);
  const stranded = [];
  for (const membership of memberships) {
    if (membership.hasColleagues && !(await hasOwner(db, membership.brandId))) stranded.push(membership);
  }
  if (stranded.length > 0) {
    const [brands, brandIds] = [stranded.map((m) => m.brandName).join(', '), stranded.map((m) => m.brandId).join(',')];
    throw new Refusal('sole_owner', { details: { brands, brandIds } });
  }
  for (const { brandId, id } of memberships) await followLossOfRights({ db, now, brandId, actorId: id });
  await db.deleteFrom('signIns').where('userId', '=', userId).execute();
}

export const deletionHandlers = [
  handleSignedIn(routes.requestDeletion, (request) =>
    writeAccount(request, (db) => ({ run: () => requestDeletion(db, request.caller.userId, request.services.now()) })),
  ),

  handleSignedIn(routes.withdrawDeletion, (request) =>
    writeAccount(request, (db) => ({ run: async () => void (await markAccount(db, request.caller.userId, null)) })),
  ),
];
