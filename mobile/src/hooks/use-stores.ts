import { routes, type Permission } from '@backoffice/core';
import { useMemo } from 'react';
import { useAll } from './use-read';
import { useScope } from './use-scope';

/** The person's stores, shut ones included, for history and reports. With a right, only those where they hold it. */
export function useStoresWithShut(permission?: Permission) {
  const { brandId, access, membership } = useScope();
  const { data: stores, error, fetchStatus, refetch } = useAll(routes.listStores, { brandId, archived: 'any' });
  // Which are shut comes from the membership, since that is polled and this list is not.
  const { shutStoreIds } = membership;
  const data = useMemo(() => {
    const held = new Set(access.storesWith(permission ?? 'brand.read', stores?.map(({ id }) => id) ?? []));
    return stores
      ?.filter(({ id }) => held.has(id))
      .map((store) => ({ ...store, archived: shutStoreIds.includes(store.id) }));
  }, [stores, access, permission, shutStoreIds]);
  return { data, error, fetchStatus, refetch };
}

/** The open stores that the person has in this brand, or only those where they hold a right. */
export function useStores(permission?: Permission) {
  const stores = useStoresWithShut(permission);
  return { ...stores, data: useMemo(() => stores.data?.filter(({ archived }) => !archived), [stores.data]) };
}

export function useStoreName(): (storeId: string) => string | undefined {
  const { data: stores } = useStoresWithShut();
  return (storeId) => stores?.find(({ id }) => id === storeId)?.name;
}
