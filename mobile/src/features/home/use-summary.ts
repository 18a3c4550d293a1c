import { routes } from '@backoffice/core';
import { useRead } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';

export function useSummary({ live = false } = {}) {
  const { brandId, storeId } = useScope();
  return useRead(storeId ? routes.getStoreSummary : routes.getBrandSummary, { id: storeId ?? brandId }, { live });
}
