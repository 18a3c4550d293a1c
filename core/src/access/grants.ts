import { permissionTable, type Permission } from './permissions';
import { isOwner, type BuiltInRole, type HeldRole } from './roles';

/** A role in some stores: a member's own, or a further one by assignment. An owner has every store, and lists none. */
export interface Grant extends HeldRole {
  storeIds: string[];
  endsAt?: string | null;
}

export const hasStore = (grant: Pick<Grant, 'role' | 'storeIds'>, storeId: string): boolean =>
  isOwner(grant) || grant.storeIds.includes(storeId);

export const hasEnded = ({ endsAt }: Pick<Grant, 'endsAt'>, now: string): boolean => !!endsAt && endsAt <= now;

type Placement = Pick<Grant, 'role' | 'roleId' | 'storeIds'>;

export const isSameGrant = (a: Placement, b: Placement): boolean =>
  a.role === b.role &&
  a.roleId === b.roleId &&
  a.storeIds.length === b.storeIds.length &&
  a.storeIds.every((id) => b.storeIds.includes(id));

/** Which rights someone holds in which stores. The guard, the replies and the app all ask this. */
export class Access {
  /** Takes the grants that are current. */
  constructor(readonly grants: Grant[]) {}

  /** Future stores included. */
  get hasEveryStore(): boolean {
    return this.grants.some(isOwner);
  }

  /** The stores that the grants list. */
  get listedStoreIds(): string[] {
    return [...new Set(this.grants.flatMap(({ storeIds }) => storeIds))];
  }

  /** Whether the right is held in this store or, without one, anywhere. */
  can(permission: Permission, storeId?: string | null): boolean {
    return storeId
      ? this.storesWith(permission, [storeId]).length > 0
      : this.grants.some(({ permissions }) => permissions.includes(permission));
  }

  /** Those of the stores where the right is held. */
  storesWith(permission: Permission, storeIds: string[]): string[] {
    const giving = this.grants.filter(({ permissions }) => permissions.includes(permission));
    if (giving.some(isOwner)) return storeIds;
    const counted = giving.length > 0 && permissionTable[permission].brandWide ? this.grants : giving;
    const held = new Set(counted.flatMap((grant) => grant.storeIds));
    return storeIds.filter((id) => held.has(id));
  }
}

/** Granting the owner role, or taking it from someone else, needs the caller's password. */
export function needsPassword(change: {
  before: BuiltInRole | null;
  after: BuiltInRole | null;
  ofSelf: boolean;
}): boolean {
  if (change.before === change.after) return false;
  return change.after === 'owner' || (change.before === 'owner' && !change.ofSelf);
}
