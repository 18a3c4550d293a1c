import { endOfOffer, isOwner, isSameGrant, mayOffer, Refusal, type Grant } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/filters';
import type { Db } from '../../db/query-builder';
import { stopTills } from '../tills/stopping';
import { logAccess, type AccessChange } from './access-log';
import { assignmentRows, mayRehire } from './listing';
import { hasStoreAt, isWorking } from './placement';
import { accessOfMember, memberRows, withGrants, type MemberRow } from './rows';

export const noInvitation = { codeHash: null, expiresAt: null, invitedBy: null, wrongTries: 0 };

const owners = (db: Db, brandId: string) =>
  db.selectFrom('memberships').where('brandId', '=', brandId).where('role', '=', 'owner').where(isWorking);

/** Invited and suspended owners do not count, nor do those awaiting deletion. */
const actingOwners = (db: Db, brandId: string) => owners(db, brandId).select('id').where('awaitsDeletion', '=', false);

export const hasOwner = async (db: Db, brandId: string): Promise<boolean> =>
  (await actingOwners(db, brandId).executeTakeFirst()) !== undefined;

/** Deletes a member's future shifts in stores that they will not have when those start. */
async function dropUnworkableShifts({ db, now }: AccessChange, memberId: string): Promise<void> {
  const hasTheStore = hasStoreAt(sql`array[shifts.store_id]`, sql.ref('shifts.startsAt'));
  await db
    .deleteFrom('shifts')
    .where('memberId', '=', memberId)
    .where('startsAt', '>', now)
    .where(
      sql<boolean>`not exists (select from memberships where id = ${memberId} and status = 'active' and ${hasTheStore})`,
    )
    .execute();
}

/** Ends a member's assignments, or one of them. */
export async function endAssignments(change: AccessChange, which: { memberId: string; id?: string }): Promise<void> {
  for (const assignment of await assignmentRows(change)
    .where((where) => where.and(which))
    .orderBy('seq')
    .execute())
    await logAccess(change, 'unassigned', which.memberId, assignment, null);
  await change.db
    .deleteFrom('assignments')
    .where((where) => where.and(which))
    .execute();
  await dropUnworkableShifts(change, which.memberId);
}

export async function changeGrant(
  change: AccessChange,
  member: MemberRow,
  after: Grant,
  action: 'changed' | 'transferred',
): Promise<void> {
  if (action === 'changed' && isSameGrant(member, after)) return;
  const ownerSince = isOwner(after) && member.status === 'active' ? (member.ownerSince ?? change.now) : null;
  await change.db
    .updateTable('memberships')
    .set({ role: after.role, roleId: after.roleId, storeIds: after.storeIds, ownerSince })
    .where('id', '=', member.id)
    .execute();
  await logAccess(change, action, member.id, member, after);
  // An owner's assignments would show nowhere, and come back to life at a demotion.
  if (isOwner(after)) await endAssignments(change, { memberId: member.id });
  else await dropUnworkableShifts(change, member.id);
}

export async function endMembership(
  change: AccessChange,
  member: MemberRow,
  action: 'removed' | 'left' | 'erased' | 'revoked' | 'declined',
): Promise<void> {
  const wasMember = member.status === 'active' && action !== 'revoked' && action !== 'declined';
  await change.db
    .updateTable('memberships')
    .set({ status: 'removed', suspended: false, ownerSince: null, ...noInvitation })
    .set({ departure: wasMember ? action : member.departure })
    .where('id', '=', member.id)
    .execute();
  await endAssignments(change, { memberId: member.id });
  await logAccess(change, action, member.id, member, null);
}

/** An invitation lasts only as long as its inviter could make it again. */
async function holdInvitationsToInviters(change: AccessChange): Promise<void> {
  const invitations = await memberRows(change)
    .where('brandId', '=', change.brandId)
    .where('invitedBy', 'is not', null)
    .execute();
  const inviterIds = invitations.flatMap(({ invitedBy }) => invitedBy ?? []);
  const inviters = await memberRows(change).where(isAnyOf('id', inviterIds)).execute();
  const accessById = new Map(inviters.map((inviter) => [inviter.id, accessOfMember(withGrants(inviter))]));
  for (const invitation of invitations.map(withGrants)) {
    const inviter = accessById.get(invitation.invitedBy ?? '');
    if (!inviter || !mayOffer(inviter, invitation) || !mayRehire(inviter, invitation)) {
      await endMembership(change, invitation, 'revoked');
      continue;
    }
    const expiresAt = endOfOffer(inviter, invitation);
    if (expiresAt)
      await change.db
        .updateTable('memberships')
        .set({ expiresAt })
        .where('id', '=', invitation.id)
        .where('expiresAt', '>', expiresAt)
        .execute();
  }
}

/** Ends the invitations and till keys that rested on lost rights, and keeps `ownerId` on an owner. */
export async function followLossOfRights(change: AccessChange): Promise<void> {
  const { db, brandId } = change;
  await holdInvitationsToInviters(change);
  await stopTills(change, sql`keyed_by not in ${actingOwners(db, brandId)}`);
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
