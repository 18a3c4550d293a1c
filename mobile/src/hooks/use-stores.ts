import { routes } from '@backoffice/core';
import { useAll } from './use-read';
import { useScope } from './use-scope';

/** The stores that the person has in this brand. */
export const useStores = () => useAll(routes.listStores, { brandId: useScope().brandId });

export function useStoreName(): (storeId: string) => string | undefined {
  const { data: stores } = useStores();
  return (storeId) => stores?.find(({ id }) => id === storeId)?.name;
}
