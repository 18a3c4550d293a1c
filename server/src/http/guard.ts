import {
  Access,
  giversOf,
  heldRoleOf,
  permissions,
  permissionTable,
  Refusal,
  tillRights,
  type BuiltInRole,
  type Grant,
  type Permission,
  type RecordKind,
  type RoleDefinition,
  type Route,
} from '@backoffice/core';
import { sql } from 'kysely';
import pg from 'pg';
import { compiledOnce } from '../db/compiled-once';
import type { Db } from '../db/query-builder';
import { readAsSystem } from '../db/system';
import { read, transact, type Work } from '../db/transaction';
import { isTill } from '../security/callers';
import { noteTillUse } from '../security/till-keys';
import type { Services } from '../services';
import type { IncomingRequest, MemberContext, MemberRequest, MenuContext } from './context';

export interface Target {
  kind: RecordKind;
  id: string;
  /** A brand that the request names beside its store. */
  claimedBrandId?: string;
}

/** A request that takes no lock only reads. */
type LockMode = 'none' | 'shared' | 'exclusive';

/** A grant as `app.grants_at` describes it. */
export interface StoredGrant {
  role: BuiltInRole | RoleDefinition;
  storeIds: string[];
  endsAt: string | null;
}

export const grantOf = ({ role, storeIds, endsAt }: StoredGrant): Grant => ({ ...heldRoleOf(role), storeIds, endsAt });

interface Entry extends Pick<MemberContext, 'brand'> {
  memberId?: string;
  userId?: string;
  awaitsDeletion?: boolean;
  grants?: StoredGrant[];
  till?: { storeId: string; mayRefund: boolean };
  /** The store of the target, if it has one. */
  storeId: string | null;
  /** An owner's stores, which no grant lists. */
  everyStoreId?: string[] | null;
  isShut?: boolean | null;
}

type MenuEntry = Pick<MenuContext, 'brand' | 'storeId' | 'takesOrders'>;

/** Opens a transaction through one of the database's entrances. With literals, the two share a round trip. */
function enter<Found, Result>(
  { database }: Services,
  { entrance, values, lock }: { entrance: string; values: (string | undefined)[]; lock: LockMode },
  work: (db: Db, entry: Found | undefined) => Promise<Result>,
): Promise<Result> {
  const literals = values.map((value) => (value === undefined ? 'null' : pg.escapeLiteral(value)));
  const call = `select app.${entrance}(${literals.join(', ')}) as entry`;
  const inside: Work<{ entry: Found | null }, Result> = ({ db, opened }) => work(db, opened?.entry ?? undefined);
  return lock === 'none' ? read(database, call, inside) : transact(database, `begin; ${call}`, inside);
}

// The other rights are held in all of a member's stores or in none, so every grant counts toward their scope.
const giversByRight = new Map(
  permissions
    .filter((right) => permissionTable[right].heldBy !== 'everyMember' && !permissionTable[right].brandWide)
    .map((right) => [right, `{${giversOf(right).join()}}`]),
);

function accessOf({ grants = [], till }: Entry): Access {
  if (!till) return new Access(grants.map(grantOf));
  return new Access([{ ...heldRoleOf('staff'), permissions: tillRights(till), storeIds: [till.storeId] }]);
}

/** Refuses unless the right is held in this store or, without one, somewhere. */
export function requireRight({ access }: { access: Access }, permission: Permission, storeId?: string | null): void {
  if (!access.can(permission)) throw new Refusal('forbidden');
  if (!access.can(permission, storeId)) throw new Refusal('store_forbidden');
}

/** The request over those of its stores where another right is held too. Work out a protected figure from this. */
export const narrowedTo = (context: MemberContext, permission: Permission): MemberContext => ({
  ...context,
  storeIds: context.access.storesWith(permission, context.storeIds),
});

export interface Guard extends Pick<Route, 'openWhenShut'> {
  /** The route's right, whose stores become the database scope. */
  permission: Permission;
  furtherRights?: Permission[];
  target: Target;
  lock: LockMode;
}

/** Reads the sign-in and the grants afresh, checks the rights and the store, and runs `work` under that scope. */
export function asMember<Result>(
  { services, caller, language }: MemberRequest,
  { permission, furtherRights = [], target, lock, openWhenShut }: Guard,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  const place = [target.kind, target.id, lock];
  const way = isTill(caller)
    ? { entrance: 'enter_as_till', values: [caller.keyHash, ...place] }
    : { entrance: 'enter', values: [caller.signInId, ...place, services.now(), giversByRight.get(permission)] };
  return enter<Entry, Result>(services, { ...way, lock }, (db, entry) => {
    if (!entry) throw new Refusal(isTill(caller) ? 'till_key_stopped' : 'not_signed_in');
    if (entry.awaitsDeletion) throw new Refusal('deletion_pending');
    const { brand, memberId, storeId, userId = null } = entry;
    if (!memberId || (target.claimedBrandId ?? brand.id) !== brand.id) throw new Refusal('not_found');
    const access = accessOf(entry);
    for (const right of [permission, ...furtherRights]) requireRight({ access }, right, storeId);
    if (entry.isShut && !openWhenShut) throw new Refusal('store_shut');
    return work({
      db,
      brand,
      access,
      memberId,
      storeIds: storeId ? [storeId] : access.storesWith(permission, entry.everyStoreId ?? access.listedStoreIds),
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
  return enter<MenuEntry, Result>(services, { entrance: 'enter_menu', values: [slug, lock], lock }, (db, entry) => {
    if (!entry) throw new Refusal('not_found');
    const [now, publicUrl] = [services.now(), services.publicUrl()];
    return work({ ...entry, db, now, publicUrl, storeIds: [entry.storeId], memberId: null });
  });
}

const readSignIn = compiledOnce((db, { signInId }: { signInId: string }) =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select('deletionRequestedAt')
    .where('signIns.id', '=', signInId),
);

/** Reads the sign-in or the till's key afresh, for routes that concern no one brand. */
export async function checkCaller({ services, caller }: MemberRequest, route: Route): Promise<void> {
  if (isTill(caller)) return void (await noteTillUse(services, caller.keyHash));
  const [signIn] = await readAsSystem(services.database, (db) => readSignIn(db, caller));
  if (!signIn) throw new Refusal('not_signed_in');
  if (signIn.deletionRequestedAt && !route.openDuringDeletion) throw new Refusal('deletion_pending');
}

/**
 * Checks ids from a query or body, given by field: 404 for another brand's, 403 for a store outside the scope,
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
