import type { Me, MyMembership } from '@backoffice/core';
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
  invite?: { id: string; code?: string };
}

export const useSession = create(
  persist<Session>(() => ({}), {
    name: 'session',
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);

export const currentMembership = ({ me, brandId } = useSession.getState()): MyMembership | undefined =>
  me?.memberships.find((membership) => membership.brandId === brandId);

/** An invitation becomes the membership, so its link may be opened again long after. */
export const isAccepted = (inviteId: string, me: Me | undefined): boolean =>
  me?.memberships.some(({ id }) => id === inviteId) ?? false;

/** Names a person's rights in a brand. What the device remembers under one key is never shown under another. */
export const rightsKey = ({ id, role, storeIds }: MyMembership): string => [id, role, ...[...storeIds].sort()].join();

/** Someone with a single store has nothing to pick. */
export const onlyStoreOf = ({ storeIds }: MyMembership): string | undefined =>
  storeIds.length === 1 ? storeIds[0] : undefined;

export function chooseBrand(brandId: string): void {
  const membership = currentMembership({ ...useSession.getState(), brandId });
  useSession.setState({ brandId, storeId: membership && onlyStoreOf(membership), invite: undefined });
}
