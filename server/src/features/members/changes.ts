import { isSameGrant, mayOffer, Refusal, type AccessAction, type Grant } from '@backoffice/core';
import { isAnyOf } from '../../db/filters';
import type { Db } from '../../db/query-builder';
import { logAccess, type AccessChange } from './access-log';
import type { MemberRow } from './rows';

export const noInvitation = { codeHash: null, expiresAt: null, invitedBy: null, wrongTries: 0 };

const owners = (db: Db, brandId: string) =>
  db
    .selectFrom('memberships')
    .where('brandId', '=', brandId)
    .where('role', '=', 'owner')
    .where('status', '=', 'active');

/** Invited owners do not count, nor do those awaiting deletion. */
export const hasOwner = async (db: Db, brandId: string): Promise<boolean> =>
  (await owners(db, brandId).select('id').where('awaitsDeletion', '=', false).executeTakeFirst()) !== undefined;

const futureShifts = ({ db, now }: AccessChange, memberId: string) =>
  db.deleteFrom('shifts').where('memberId', '=', memberId).where('startsAt', '>', now);

export async function changeGrant(
  change: AccessChange,
  member: MemberRow,
  after: Grant,
  action: 'changed' | 'transferred',
): Promise<void> {
  if (action === 'changed' && isSameGrant(member, after)) return;
  const ownerSince = after.role === 'owner' && member.status === 'active' ? (member.ownerSince ?? change.now) : null;
  await change.db
    .updateTable('memberships')
    .set({ role: after.role, storeIds: after.storeIds, ownerSince })
    .where('id', '=', member.id)
    .execute();
  if (after.role !== 'owner')
    await futureShifts(change, member.id)
      .where(({ not }) => not(isAnyOf('storeId', after.storeIds)))
      .execute();
  await logAccess(change, action, member.id, member, after);
}

export async function endMembership(change: AccessChange, member: MemberRow, action: AccessAction): Promise<void> {
  await change.db
    .updateTable('memberships')
    .set({ status: 'removed', ownerSince: null, ...noInvitation })
    .where('id', '=', member.id)
    .execute();
  await futureShifts(change, member.id).execute();
  await logAccess(change, action, member.id, member, null);
}

async function revokeOrphanedInvitations(change: AccessChange): Promise<void> {
  const invitations = await change.db
    .selectFrom('memberships as invited')
    .innerJoin('memberships as inviter', 'inviter.id', 'invited.invitedBy')
    .selectAll('invited')
    .select([
      'inviter.role as inviterRole',
      'inviter.storeIds as inviterStoreIds',
      'inviter.status as inviterStatus',
      'inviter.awaitsDeletion as inviterAwaitsDeletion',
    ])
    .where('invited.brandId', '=', change.brandId)
    .execute();
  for (const invitation of invitations) {
    const inviter = { role: invitation.inviterRole, storeIds: invitation.inviterStoreIds };
    const stands =
      invitation.inviterStatus === 'active' && !invitation.inviterAwaitsDeletion && mayOffer(inviter, invitation);
    if (!stands) await endMembership(change, invitation, 'revoked');
  }
}

/** Follows every loss of rights: ends the invitations that rested on them, and keeps `ownerId` on an owner. */
export async function followLossOfRights(change: AccessChange): Promise<void> {
  const { db, brandId } = change;
  await revokeOrphanedInvitations(change);
  const longestStanding = owners(db, brandId)
    .select('userId')
    .$narrowType<{ userId: string }>()
    .orderBy('awaitsDeletion')
    .orderBy('ownerSince')
    .orderBy('id');
  await db
    .updateTable('brands')
    .set({ ownerId: longestStanding.limit(1) })
    .where('id', '=', brandId)
    .where('ownerId', 'not in', longestStanding)
    .execute();
}

/** Ends a member's change to roles. Under the exclusive lock, so two owners acting at once cannot both pass. */
export async function concludeChange(change: AccessChange): Promise<void> {
  if (!(await hasOwner(change.db, change.brandId))) throw new Refusal('last_owner');
  await followLossOfRights(change);
}
