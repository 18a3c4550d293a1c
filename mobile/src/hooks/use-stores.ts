import { routes, type Permission } from '@backoffice/core';
import { useMemo } from 'react';
import { useAll } from './use-read';
import { useScope } from './use-scope';

/** The stores that the person has in this brand, or only those where they hold a right. */
export function useStores(permission?: Permission) {
  const { brandId, access } = useScope();
  const { data: stores, error, fetchStatus, refetch } = useAll(routes.listStores, { brandId });
  const data = useMemo(() => {
    if (!stores || !permission) return stores;
    const held = new Set(
      access.storesWith(
        permission,
        stores.map(({ id }) => id),
      ),
    );
    return stores.filter(({ id }) => held.has(id));
  }, [stores, access, permission]);
  return { data, error, fetchStatus, refetch };
}

export function useStoreName(): (storeId: string) => string | undefined {
  const { data: stores } = useStores();
  return (storeId) => stores?.find(({ id }) => id === storeId)?.name;
}
