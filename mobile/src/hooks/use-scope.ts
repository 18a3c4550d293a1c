import { can, type MyMembership, type Permission, type Role } from '@backoffice/core';
import { createContext, useContext } from 'react';
import { zoneOnThisDevice } from '@/utils/timezones';

/** The brand and store on screen, and what the person may do there. */
export interface Scope {
  membership: MyMembership;
  brandId: string;
  role: Role;
  currency: string;
  timezone: string;
  /** Null for "All stores". */
  storeId: string | null;
  /** Spread into the query of a list of a store's records. */
  storeFilter: { storeId: string } | { brandId: string };
  can: (permission: Permission) => boolean;
}

export function scopeOf(membership: MyMembership, storeId: string | null): Scope {
  const { brandId, role, currency } = membership;
  return {
    membership,
    brandId,
    role,
    currency,
    storeId,
    timezone: zoneOnThisDevice(membership.timezone),
    storeFilter: storeId ? { storeId } : { brandId },
    can: (permission) => can(role, permission),
  };
}

export const ScopeContext = createContext<Scope | undefined>(undefined);

export function useScope(): Scope {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('This screen needs a chosen brand');
  return scope;
}
