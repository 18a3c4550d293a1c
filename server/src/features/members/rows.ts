import { Access, fold, heldRoleOf, Refusal, type Grant, type Permission, type RoleAndStores } from '@backoffice/core';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../db/query-builder';
import type { Memberships } from '../../db/tables';
import type { MemberContext } from '../../http/context';
import { checkIds, grantOf, type StoredGrant } from '../../http/guard';

/** A membership with its own grant spelled out, and all that it holds now if nothing stands in the way. */
export type MemberRow = Selectable<Memberships> & Grant & { grants: Grant[] };

export const memberSearchKey = (name: string | null, email: string): string => fold(`${name ?? ''} ${email}`);

/** The grants of a row of `memberships`, its own first. */
export const currentGrants = (now: string) =>
  sql<StoredGrant[]>`(
    select json_agg(described order by seq) from app.grants_at(memberships.id, ${now}))`.as('currentGrants');

export const memberRows = ({ db, now }: { db: Db; now: string }) =>
  db.selectFrom('memberships').selectAll('memberships').select(currentGrants(now));

export function withGrants<Row extends { currentGrants: StoredGrant[] }>(row: Row): Row & Grant & { grants: Grant[] } {
  const grants = row.currentGrants.map(grantOf) as [Grant, ...Grant[]];
  return { ...row, ...grants[0], grants };
}

export const loadMember = async (context: { db: Db; now: string }, id: string): Promise<MemberRow> =>
  withGrants(await memberRows(context).where('id', '=', id).executeTakeFirstOrThrow());

export async function loadActiveMember(context: MemberContext, id: string): Promise<MemberRow> {
  const member = await loadMember(context, id);
  if (member.status !== 'active') throw new Refusal('member_not_active');
  return member;
}

/** What a member can use at this moment. */
export const accessOfMember = ({ status, suspended, awaitsDeletion, grants }: MemberRow): Access =>
  new Access(status === 'active' && !suspended && !awaitsDeletion ? grants : []);

/** Checks the role and stores that a request names, and answers with the grant that they make. */
export async function checkGrant(context: MemberContext, { role, roleId, storeIds }: RoleAndStores): Promise<Grant> {
  await checkIds(context, 'stores', Object.fromEntries(storeIds.map((id, index) => [`storeIds.${index}`, id])));
  const source = roleId
    ? await context.db
        .selectFrom('roles')
        .selectAll()
        .$narrowType<{ permissions: Permission[] }>()
        .where('id', '=', roleId)
        .executeTakeFirst()
    : role;
  if (!source) throw new Refusal('not_found', { field: 'roleId' });
  return { ...heldRoleOf(source), storeIds };
}
