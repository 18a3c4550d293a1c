import { Access, heldRoleOf, type Me, type MyMembership } from '@backoffice/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/storage/device';

export interface Session {
  /** Absent when signed out. */
  me?: Me;
  /** When the server last confirmed `me`, to the hour. */
  syncedAt?: number;
  brandId?: string;
  /** Null is "All stores". */
  storeId?: string | null;
  /** The invitation that Accept invite is showing or, until sign-in, waiting to show. */
  invite?: { id: string; openedAt?: number };
  /** The codes that came in links, by invitation, until it is accepted. */
  linkCodes?: Record<string, string>;
}

/** 0.1.0 kept a built-in role and its stores, and no grants. */
function fromFirstRelease({ me, ...choices }: Session): Session {
  if (!me) return choices;
  const memberships = me.memberships.map((stored) => {
    const grant = { ...heldRoleOf(stored.role), storeIds: stored.storeIds };
    return { ...stored, roleId: null, roleName: null, grants: [grant], shutStoreIds: [] };
  });
  const invites = me.invites.map((stored) => ({ ...stored, ...heldRoleOf(stored.role) }));
  return { ...choices, me: { ...me, memberships, invites, suspensions: [] } };
}

export const useSession = create(
  persist<Session>(() => ({}), {
    name: 'session',
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
    version: 1,
    migrate: (stored) => fromFirstRelease(stored as Session),
  }),
);

export const currentMembership = ({ me, brandId } = useSession.getState()): MyMembership | undefined =>
  me?.memberships.find((membership) => membership.brandId === brandId);

/** An invitation becomes the membership, so its link may be opened again long after. */
export const isAccepted = (inviteId: string, me: Me | undefined): boolean =>
  me?.memberships.some(({ id }) => id === inviteId) ?? false;

/** Names a person's rights in a brand. What the device remembers under one key is never shown under another. */
export const rightsKey = ({ id, grants }: MyMembership): string =>
  JSON.stringify([
    id,
    ...grants.map(({ role, roleId, permissions, storeIds }) => [roleId ?? role, permissions, [...storeIds].sort()]),
  ]);

/** Someone with a single open store has nothing to pick. */
export function onlyStoreOf({ grants, shutStoreIds }: MyMembership): string | undefined {
  const [first, second] = new Access(grants).listedStoreIds.filter((id) => !shutStoreIds.includes(id));
  return second ? undefined : first;
}

export function chooseBrand(brandId: string): void {
  const membership = currentMembership({ ...useSession.getState(), brandId });
  useSession.setState({ brandId, storeId: membership && onlyStoreOf(membership), invite: undefined });
}
