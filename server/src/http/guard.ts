import { can, hasStore, Refusal, type Permission, type RecordKind, type Role, type Route } from '@backoffice/core';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/query-builder';
import { readAsSystem } from '../db/system';
import { read, transact, type Work } from '../db/transaction';
import type { Services } from '../services';
import type { MemberContext, MenuContext, SignedInRequest, IncomingRequest } from './context';

export interface Target {
  kind: RecordKind;
  id: string;
  /** A brand that the request names beside its store. */
  claimedBrandId?: string;
}

/** A request that takes no lock only reads. */
type LockMode = 'none' | 'shared' | 'exclusive';

interface Entry extends Pick<MemberContext, 'brand' | 'storeIds' | 'member' | 'userId'> {
  awaitsDeletion: boolean;
  memberId: string | null;
  /** The store of the target, if it has one. */
  storeId: string | null;
}

type MenuEntry = Pick<MenuContext, 'brand' | 'storeId' | 'takesOrders'>;

/** Opens a transaction through one of the database's entrances. With literals, the two share a round trip. */
function enter<Found, Result>(
  { database }: Services,
  { entrance, values, lock }: { entrance: 'enter' | 'enter_menu'; values: string[]; lock: LockMode },
  work: (db: Db, entry: Found | undefined) => Promise<Result>,
): Promise<Result> {
  const call = `select app.${entrance}(${[...values, lock].map(pg.escapeLiteral).join(', ')}) as entry`;
  const inside: Work<{ entry: Found | null }, Result> = ({ db, opened }) => work(db, opened?.entry ?? undefined);
  return lock === 'none' ? read(database, call, inside) : transact(database, `begin; ${call}`, inside);
}

export function requireRight(member: { role: Role }, permission: Permission): void {
  if (!can(member.role, permission)) throw new Refusal('forbidden');
}

/** Reads the sign-in and the membership afresh, checks the right and the store, and runs `work` under that scope. */
export function asMember<Result>(
  { services, caller, language }: SignedInRequest,
  { permission, target, lock }: { permission: Permission; target: Target; lock: LockMode },
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  const values = [caller.signInId, target.kind, target.id];
  return enter<Entry, Result>(services, { entrance: 'enter', values, lock }, (db, entry) => {
    if (!entry) throw new Refusal('not_signed_in');
    if (entry.awaitsDeletion) throw new Refusal('deletion_pending');
    const { brand, member, memberId, storeId, storeIds, userId } = entry;
    if (!memberId || (target.claimedBrandId ?? brand.id) !== brand.id) throw new Refusal('not_found');
    requireRight(member, permission);
    if (storeId && !hasStore(member, storeId)) throw new Refusal('store_forbidden');
    return work({
      db,
      brand,
      member,
      memberId,
      storeIds,
      userId,
      language,
      now: services.now(),
      publicUrl: services.publicUrl(),
    });
  });
}

/** Runs `work` under the scope of one public menu's store. */
export function asMenuVisitor<Result>(
  { services }: IncomingRequest,
  { slug, lock }: { slug: string; lock: LockMode },
  work: (context: MenuContext) => Promise<Result>,
): Promise<Result> {
  return enter<MenuEntry, Result>(services, { entrance: 'enter_menu', values: [slug], lock }, (db, entry) => {
    if (!entry) throw new Refusal('not_found');
    const [now, publicUrl] = [services.now(), services.publicUrl()];
    return work({ ...entry, db, now, publicUrl, storeIds: [entry.storeId], memberId: null });
  });
}

/** For routes that concern the account and no one brand. */
export async function checkSignIn({ services, caller }: SignedInRequest, route: Route): Promise<void> {
  const signIn = await readAsSystem(services.database, (db) =>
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
