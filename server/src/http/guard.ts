import { can, hasStore, Refusal, type Permission, type RecordKind, type Role, type Route } from '@backoffice/core';
import { sql } from 'kysely';
import pg from 'pg';
import { asSystem } from '../db/system';
import { beginFor, transact, type LockMode } from '../db/transaction';
import type { MemberContext, MenuContext, SignedInVisit, Visit } from './context';

export interface Target {
  kind: RecordKind;
  id: string;
  /** A brand that the request names beside its store. */
  claimedBrandId?: string;
}

interface Entry {
  user_id: string;
  awaits_deletion: boolean;
  member_id: string | null;
  role: Role;
  member_store_ids: string[];
  brand_id: string;
  currency: string;
  timezone: string;
  store_id: string | null;
  covered_store_ids: string[];
}

// Literals, so that beginning and entering share a round trip.
const opening = (lock: LockMode, entrance: string, values: string[]) =>
  `${beginFor(lock)}; select * from app.${entrance}(${[...values, lock].map(pg.escapeLiteral).join(', ')})`;

export function demand(member: { role: Role }, permission: Permission): void {
  if (!can(member.role, permission)) throw new Refusal('forbidden');
}

/** Reads the sign-in and the membership afresh, checks the right and the store, and runs `work` under that scope. */
export function asMember<Result>(
  { services, caller, language }: SignedInVisit,
  { permission, target, lock }: { permission: Permission; target: Target; lock: LockMode },
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return transact<Entry, Result>(
    services.database,
    opening(lock, 'enter', [caller.signInId, target.kind, target.id]),
    ({ db, opened: entry }) => {
      if (!entry) throw new Refusal('not_signed_in');
      if (entry.awaits_deletion) throw new Refusal('deletion_pending');
      if (!entry.member_id || (target.claimedBrandId ?? entry.brand_id) !== entry.brand_id)
        throw new Refusal('not_found');
      const member = { role: entry.role, storeIds: entry.member_store_ids };
      demand(member, permission);
      if (entry.store_id && !hasStore(member, entry.store_id)) throw new Refusal('store_forbidden');
      return work({
        db,
        member,
        language,
        now: services.now(),
        publicUrl: services.publicUrl(),
        brand: { id: entry.brand_id, currency: entry.currency, timezone: entry.timezone },
        storeIds: entry.covered_store_ids,
        memberId: entry.member_id,
        userId: entry.user_id,
      });
    },
  );
}

type MenuEntry = Pick<Entry, 'brand_id' | 'currency' | 'timezone'> & { store_id: string; takes_orders: boolean };

/** Runs `work` under the scope of one public menu's store. */
export function asMenuVisitor<Result>(
  { services }: Visit,
  { slug, lock }: { slug: string; lock: LockMode },
  work: (context: MenuContext) => Promise<Result>,
): Promise<Result> {
  return transact<MenuEntry, Result>(
    services.database,
    opening(lock, 'enter_menu', [slug]),
    ({ db, opened: entry }) => {
      if (!entry) throw new Refusal('not_found');
      return work({
        db,
        now: services.now(),
        publicUrl: services.publicUrl(),
        brand: { id: entry.brand_id, currency: entry.currency, timezone: entry.timezone },
        storeId: entry.store_id,
        storeIds: [entry.store_id],
        memberId: null,
        takesOrders: entry.takes_orders,
      });
    },
  );
}

/** For routes that concern the account and no one brand. */
export async function checkSignIn({ services, caller }: SignedInVisit, route: Route): Promise<void> {
  const signIn = await asSystem(services.database, (db) =>
    db
      .selectFrom('signIns')
      .innerJoin('users', 'users.id', 'signIns.userId')
      .select('deletionRequestedAt')
      .where('signIns.id', '=', caller.signInId)
      .executeTakeFirst(),
  );
  if (!signIn) throw new Refusal('not_signed_in');
  if (signIn.deletionRequestedAt && !route.openDuringDeletion) throw new Refusal('deletion_pending');
}

/**
 * Checks ids from a query or body, given by field: 404 for another brand's, 403 for a store that the caller lacks,
 * and 400 for one of the caller's stores other than `storeId`.
 */
export async function checkIds(
  { db }: Pick<MemberContext, 'db'>,
  kind: RecordKind,
  idsByField: Record<string, string | null | undefined>,
  storeId?: string,
): Promise<void> {
  const given = Object.entries(idsByField).filter(([, id]) => id);
  if (given.length === 0) return;
  const { rows } = await sql<{ field: string; code: 'not_found' | 'store_forbidden' | 'wrong_store' }>`
    select field, code
    from unnest(${given.map(([field]) => field)}::text[], ${given.map(([, id]) => id)}::uuid[]) as given (field, id),
      app.standing_of(${kind}, id, ${storeId ?? null}) as code
    where code is not null limit 1`.execute(db);
  if (rows[0]) throw new Refusal(rows[0].code, { field: rows[0].field });
}

/** The ids in a list, by the field that holds each: `idsIn('lines', lines, 'productId')`. */
export const idsIn = <Key extends string>(
  list: string,
  entries: Partial<Record<Key, string | null>>[] | undefined,
  key: Key,
) => Object.fromEntries((entries ?? []).map((entry, index) => [`${list}.${index}.${key}`, entry[key]]));
