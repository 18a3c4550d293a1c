import { routes, type AccessAction, type LoggedExport, type LoggedGrant } from '@backoffice/core';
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

type Loggable = Pick<LoggedGrant, 'role' | 'storeIds'> & {
  [Field in 'roleId' | 'roleName' | 'startsAt' | 'endsAt']?: string | null;
} & { definition?: Pick<LoggedGrant, 'permissions' | 'managersMayInvite'> };

interface Details {
  before?: Partial<LoggedGrant>;
  after?: Partial<LoggedGrant>;
  exported?: LoggedExport;
}

const detailsOf = (grant: Loggable | null): Partial<LoggedGrant> => ({
  roleId: grant?.roleId ?? undefined,
  roleName: grant?.roleName ?? undefined,
  startsAt: grant?.startsAt ?? undefined,
  endsAt: grant?.endsAt ?? undefined,
  ...grant?.definition,
});

export async function logAccess(
  { db, now, brandId, actorId }: AccessChange,
  action: AccessAction,
  membershipId: string | null,
  before: Loggable | null,
  after: Loggable | null,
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
      details: JSON.stringify({ before: detailsOf(before), after: detailsOf(after) } satisfies Details),
    })
    .execute();
}

export async function logExport(context: MemberContext, exported: LoggedExport): Promise<void> {
  const { db, now: at, brandId, actorId } = changeBy(context);
  const details = JSON.stringify({ exported } satisfies Details);
  await db.insertInto('accessLog').values({ brandId, actorId, action: 'exported', at, details }).execute();
}

const loggedGrant = (role: LoggedGrant['role'] | null, storeIds: string[] | null, details?: Partial<LoggedGrant>) =>
  role && { ...details, role, storeIds: storeIds ?? [] };

export const accessLogHandlers = [
  handle(routes.listAccessLog, async (context, input) => {
    await checkIds(context, 'memberships', { membershipId: input.membershipId });
    let entries = context.db
      .selectFrom('accessLog as log')
      .innerJoin('memberships as actor', 'actor.id', 'log.actorId')
      .leftJoin('memberships as subject', 'subject.id', 'log.membershipId')
      .selectAll('log')
      .select(['actor.name as actorName', 'actor.email as actorEmail', 'subject.name', 'subject.email'])
      .$narrowType<{ action: AccessAction }>()
      .where('log.brandId', '=', context.brand.id);
    if (input.membershipId) entries = entries.where('log.membershipId', '=', input.membershipId);
    const { items, nextCursor } = await fetchPage(entries, input, { by: { 'log.seq': 'bigint' }, descending: true });
    return {
      nextCursor,
      items: items.map((entry) => {
        const { before, after, exported } = entry.details as Details;
        return {
          ...entry,
          // Someone who declines never gave this brand their name.
          actorName: entry.actorName ?? entry.actorEmail ?? '',
          before: loggedGrant(entry.roleBefore, entry.storeIdsBefore, before),
          after: loggedGrant(entry.roleAfter, entry.storeIdsAfter, after),
          exported,
        };
      }),
    };
  }),
];
