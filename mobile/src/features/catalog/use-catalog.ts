import { routes } from '@backoffice/core';
import { useAll, useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useParams } from '@/navigation/use-open';

export const useCategories = () => useAll(routes.listCategories, { brandId: useScope().brandId });

export const useProductsForSale = (filters?: { categoryId?: string; q?: string }) =>
  useList(routes.listProducts, { brandId: useScope().brandId, active: true, ...filters });

/** The items that the product being edited or copied was saved with. */
export function useSavedItems() {
  const { id, copyOf } = useParams<'ProductEdit'>();
  const productId = id ?? copyOf;
  return useAll(routes.listItems, { brandId: useScope().brandId, productId }, { enabled: productId !== undefined });
}
