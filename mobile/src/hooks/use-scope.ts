import { Access, type MyMembership, type Permission } from '@backoffice/core';
import { createContext, useContext } from 'react';
import { zoneOnThisDevice } from '@/utils/timezones';

/** The brand and store on screen, and what the person may do there. */
export interface Scope {
  membership: MyMembership;
  brandId: string;
  access: Access;
  currency: string;
  timezone: string;
  /** Null for "All stores". */
  storeId: string | null;
  /** Spread into the query of a list of a store's records. */
  storeFilter: { storeId: string } | { brandId: string };
  /** In the store on screen, unless a record's own store is given. */
  can: (permission: Permission, storeId?: string) => boolean;
}

export function scopeOf(membership: MyMembership, storeId: string | null): Scope {
  const { brandId, currency } = membership;
  const access = new Access(membership.grants);
  return {
    membership,
    brandId,
    access,
    currency,
    storeId,
    timezone: zoneOnThisDevice(membership.timezone),
    storeFilter: storeId ? { storeId } : { brandId },
    can: (permission, inStore) => access.can(permission, inStore ?? storeId),
  };
}

export const ScopeContext = createContext<Scope | undefined>(undefined);

export function useScope(): Scope {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('This screen needs a chosen brand');
  return scope;
}
