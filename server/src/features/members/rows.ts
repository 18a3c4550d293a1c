import { fold, hasStore, mayOffer, reachOf, Refusal, type Grant, type Membership } from '@backoffice/core';
import { sql, type Expression, type Selectable } from 'kysely';
import type { Db } from '../../db/query-builder';
import type { Memberships } from '../../db/tables';
import type { MemberContext } from '../../http/context';

export type MemberRow = Selectable<Memberships>;

export const memberSearchKey = (name: string | null, email: string): string => fold(`${name ?? ''} ${email}`);

export const loadMember = (db: Db, id: string): Promise<MemberRow> =>
  db.selectFrom('memberships').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Owners see everyone; managers the owners and those who share a store; staff themselves. */
export function isVisibleMember({ member, memberId }: MemberContext): Expression<boolean> {
  const reach = reachOf(member.role, 'members.read');
  if (reach === 'brand') return sql`true`;
  if (reach === 'stores') return sql`(memberships.role = 'owner' or memberships.store_ids && ${member.storeIds})`;
  return sql`memberships.id = ${memberId}`;
}

/** A membership as the viewer may see it, with only the stores that they share. */
export const shownTo = (viewer: Grant, row: MemberRow): Membership => ({
  ...row,
  storeIds: row.storeIds.filter((storeId) => hasStore(viewer, storeId)),
  mayResend: row.status === 'invited' && mayOffer(viewer, row),
});

export async function readMembership(context: MemberContext, id: string): Promise<Membership> {
  const row = await context.db
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', id)
    .where(isVisibleMember(context))
    .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
  return shownTo(context.member, row);
}
