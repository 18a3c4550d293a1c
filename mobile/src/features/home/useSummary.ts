import { routes } from '@backoffice/core';
import { useRead } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';

export function useSummary({ live = false } = {}) {
  const { brandId, storeId } = useScope();
  return useRead(storeId ? routes.getStoreSummary : routes.getBrandSummary, { id: storeId ?? brandId }, { live });
}
