import { routes, type AccessAction, type Grant, type Role } from '@backoffice/core';
import { fetchPage } from '../../db/paging';
import type { Db } from '../../db/query-builder';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';

/** A transaction that holds its brand's exclusive lock, and the membership that acts in it. */
export interface AccessChange {
  db: Db;
  now: string;
  brandId: string;
  actorId: string;
}

export const changeBy = ({ db, now, brand, memberId }: MemberContext): AccessChange => ({
  db,
  now,
  brandId: brand.id,
  actorId: memberId,
});

export async function logAccess(
  { db, now, brandId, actorId }: AccessChange,
  action: AccessAction,
  membershipId: string,
  before: Grant | null,
  after: Grant | null,
): Promise<void> {
  await db
    .insertInto('accessLog')
    .values({
      brandId,
      actorId,
      membershipId,
      action,
      at: now,
      roleBefore: before?.role,
      storeIdsBefore: before?.storeIds,
      roleAfter: after?.role,
      storeIdsAfter: after?.storeIds,
    })
    .execute();
}

const grantOf = (role: Role | null, storeIds: string[] | null) => role && { role, storeIds: storeIds ?? [] };

export const accessLogHandlers = [
  handle(routes.listAccessLog, async (context, input) => {
    await checkIds(context, 'memberships', { membershipId: input.membershipId });
    let entries = context.db
      .selectFrom('accessLog as log')
      .innerJoin('memberships as actor', 'actor.id', 'log.actorId')
      .innerJoin('memberships as subject', 'subject.id', 'log.membershipId')
      .selectAll('log')
      .select(['actor.name as actorName', 'actor.email as actorEmail', 'subject.name', 'subject.email'])
      .where('log.brandId', '=', context.brand.id);
    if (input.membershipId) entries = entries.where('log.membershipId', '=', input.membershipId);
    const { items, nextCursor } = await fetchPage(entries, input, { by: { 'log.seq': 'bigint' }, descending: true });
    return {
      nextCursor,
      items: items.map((entry) => ({
        ...entry,
        // Someone who declines never gave this brand their name.
        actorName: entry.actorName ?? entry.actorEmail ?? '',
        before: grantOf(entry.roleBefore, entry.storeIdsBefore),
        after: grantOf(entry.roleAfter, entry.storeIdsAfter),
      })),
    };
  }),
];
