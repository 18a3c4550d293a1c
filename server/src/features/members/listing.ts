import { mayOffer, Refusal, routes, type Access, type Assignment, type Membership } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf, matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';
import { hasStoreFrom, holdsRight, isUnended, isVisibleMember } from './placement';
import { memberRows, withGrants, type MemberRow } from './rows';

/** The assignments that are current or yet to start. */
export const assignmentRows = ({ db, now }: Pick<MemberContext, 'db' | 'now'>) =>
  db
    .selectFrom('assignments')
    .selectAll()
    .select(sql<string | null>`(select name from roles where roles.id = role_id)`.as('roleName'))
    .where(isUnended('assignments', now));

/** Only an owner hires back someone who was removed, by a new invitation or a fresh code for one. */
export const mayRehire = (access: Access, { departure }: Pick<MemberRow, 'departure'>): boolean =>
  departure !== 'removed' || access.can('members.manage');

/** A membership as the viewer may see it: of someone else's, only the stores where the viewer sees the team. */
export function shownTo(
  { access, memberId }: Pick<MemberContext, 'access' | 'memberId'>,
  row: MemberRow,
  assignments: Assignment[] = [],
): Membership {
  const inSharedStores = <Held extends { storeIds: string[] }>(held: Held) =>
    row.id === memberId ? held : { ...held, storeIds: access.storesWith('members.read', held.storeIds) };
  const mayInvite = row.status !== 'active' && mayOffer(access, row) && mayRehire(access, row);
  return {
    ...inSharedStores(row),
    assignments: assignments
      .filter((assignment) => assignment.memberId === row.id)
      .map(inSharedStores)
      .filter(({ storeIds }) => storeIds.length > 0),
    mayResend: mayInvite && row.status === 'invited',
    mayInviteAgain: mayInvite && row.status === 'removed' && row.email !== null,
  };
}

const assignmentsOf = (context: MemberContext, memberIds: string[]) =>
  assignmentRows(context).where(isAnyOf('memberId', memberIds)).orderBy('seq').execute();

export async function readMembership(context: MemberContext, id: string): Promise<Membership> {
  const row = await memberRows(context)
    .where('id', '=', id)
    .where(isVisibleMember(context))
    .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
  return shownTo(context, withGrants(row), await assignmentsOf(context, [id]));
}

export const listingHandlers = [
  handle(routes.listMemberships, async (context, { status, role, roleId, storeId, permission, invitedBy, ...page }) => {
    const { access, memberId, now } = context;
    await checkIds(context, 'roles', { roleId });
    await checkIds(context, 'memberships', { invitedBy });
    let members = memberRows(context)
      .where('brandId', '=', context.brand.id)
      .where(isVisibleMember(context))
      .where(matches('searchKey', page.q));
    members = status ? members.where('status', '=', status) : members.where('status', '!=', 'removed');
    // An invitation that came to nothing is in the log only.
    if (status === 'removed') members = members.where('departure', 'is not', null);
    if (role) members = members.where('role', '=', role).where('roleId', 'is', null);
    if (roleId) {
      const assigned = assignmentRows(context).clearSelect().select('memberId').where('roleId', '=', roleId);
      members = members.where((is) => is('roleId', '=', roleId).or('id', 'in', assigned));
    }
    if (invitedBy) members = members.where('invitedBy', '=', invitedBy);
    // A filter tells nothing of someone else in a store where the caller does not see the team.
    const teamStoreIds = access.storesWith('members.read', context.storeIds);
    const seesTeam = teamStoreIds.length > 0 || access.hasEveryStore;
    if (!seesTeam) members = members.where('id', '=', memberId);
    if (storeId) members = members.where(hasStoreFrom([storeId], now));
    if (permission) members = members.where(holdsRight(permission, seesTeam ? teamStoreIds : context.storeIds, now));

    const { items, nextCursor } = await fetchPage(members, page, { by: { searchKey: 'text', id: 'uuid' } });
    const assignments = await assignmentsOf(
      context,
      items.map(({ id }) => id),
    );
    return { items: items.map((row) => shownTo(context, withGrants(row), assignments)), nextCursor };
  }),

  handle(routes.getMembership, (context, { id }) => readMembership(context, id)),
];
