import { giversOf, permissionTable, type Permission } from '@backoffice/core';
import { sql, type Expression } from 'kysely';
import { hiddenFromPlanner } from '../../db/filters';
import type { MemberContext } from '../../http/context';

// Conditions on a row of `memberships`, by its own grant and its assignments.

type Stores = string[] | Expression<string[]>;

function hasStoreDuring(stores: Stores, isAssignmentCounted: Expression<boolean>): Expression<boolean> {
  const ids = Array.isArray(stores) ? hiddenFromPlanner(stores, 'uuid[]') : stores;
  return sql`(memberships.role = 'owner' or memberships.store_ids && ${ids} or exists (
    select from assignments as cover
    where cover.member_id = memberships.id and cover.store_ids && ${ids} and ${isAssignmentCounted}))`;
}

/** Has one of the stores at this moment. */
export const hasStoreAt = (stores: Stores, moment: string | Expression<string>): Expression<boolean> =>
  hasStoreDuring(stores, sql`tstzrange(cover.starts_at, cover.ends_at) @> ${moment}::timestamptz`);

/** Has one of the stores now, or has cover there that is yet to start. */
export const hasStoreFrom = (stores: Stores, now: string): Expression<boolean> =>
  hasStoreDuring(stores, isUnended('cover', now));

export const isUnended = (assignment: string, now: string): Expression<boolean> =>
  sql`(${sql.ref(`${assignment}.endsAt`)} <= ${now}) is not true`;

/** Neither invited, removed nor suspended. */
export const isWorking = sql<boolean>`(memberships.status = 'active' and not memberships.suspended)`;

/** Everyone sees themselves. With the right, they also see the owners and those who share one of its stores. */
export function isVisibleMember({ access, memberId, now }: MemberContext): Expression<boolean> {
  if (access.hasEveryStore) return sql`true`;
  const isSelf = sql<boolean>`memberships.id = ${memberId}`;
  if (!access.can('members.read')) return isSelf;
  return sql`(${isSelf} or ${hasStoreFrom(access.storesWith('members.read', access.listedStoreIds), now)})`;
}

/** Holds the right now, in one of the stores. */
export function holdsRight(permission: Permission, storeIds: string[], now: string): Expression<boolean> {
  const { heldBy, brandWide } = permissionTable[permission];
  const isInStores = brandWide ? sql`true` : sql`(memberships.role = 'owner' or held.store_ids && ${storeIds})`;
  const gives = heldBy === 'everyMember' ? sql`true` : sql`held.gives && ${giversOf(permission)}`;
  return sql`(${isWorking} and not memberships.awaits_deletion and ${hasStoreAt(storeIds, now)} and exists (
    select from app.grants_at(memberships.id, ${now}) as held where ${gives} and ${isInStores}))`;
}
