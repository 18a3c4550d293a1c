import { can, permissions, reachOf, rightWording, type Permission, type Role } from './permissions';

/** What a membership holds. An owner has every store, future ones included, and an empty list. */
export interface Grant {
  role: Role;
  storeIds: string[];
}

export const hasStore = (grant: Grant, storeId: string): boolean =>
  grant.role === 'owner' || grant.storeIds.includes(storeId);

export const isSameGrant = (a: Grant, b: Grant): boolean =>
  a.role === b.role && a.storeIds.length === b.storeIds.length && a.storeIds.every((id) => b.storeIds.includes(id));

export function invitableRoles(role: Role): Role[] {
  if (!can(role, 'members.invite')) return [];
  return reachOf(role, 'members.invite') === 'brand' ? ['owner', 'manager', 'staff'] : ['staff'];
}

/** Whether a member may make, resend or revoke an invitation that offers this grant. */
export const mayOffer = (inviter: Grant, offer: Grant): boolean =>
  invitableRoles(inviter.role).includes(offer.role) && offer.storeIds.every((id) => hasStore(inviter, id));

/** Granting the owner role, or taking it from someone else, needs the caller's password. */
export function needsPassword(change: { before: Role | null; after: Role | null; ofSelf: boolean }): boolean {
  if (change.before === change.after) return false;
  return change.after === 'owner' || (change.before === 'owner' && !change.ofSelf);
}

export const rightsOf = (role: Role): Permission[] => permissions.filter((permission) => can(role, permission));

/** The rights that a change of role adds or widens, and those it ends or narrows. */
export function compareRoles(before: Role, after: Role): { gained: Permission[]; lost: Permission[] } {
  const beyond = (higher: Role, lower: Role) =>
    rightsOf(higher).filter(
      (permission) =>
        reachOf(higher, permission) !== 'self' &&
        (!can(lower, permission) || rightWording(higher, permission) !== rightWording(lower, permission)),
    );
  if (before === after) return { gained: [], lost: [] };
  const promoted = after === 'owner' || before === 'staff';
  return promoted ? { gained: beyond(after, before), lost: [] } : { gained: [], lost: beyond(before, after) };
}

/** Which of the brand's stores a change adds, and which it takes away. */
export function compareStores(before: Grant, after: Grant, storeIds: string[]): { gained: string[]; lost: string[] } {
  const beyond = (holder: Grant, other: Grant) => storeIds.filter((id) => hasStore(holder, id) && !hasStore(other, id));
  return { gained: beyond(after, before), lost: beyond(before, after) };
}
