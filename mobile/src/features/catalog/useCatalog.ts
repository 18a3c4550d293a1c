import { routes } from '@backoffice/core';
import { useAll } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';

export const useCategories = () => useAll(routes.listCategories, { brandId: useScope().brandId });

export const useItems = () => useAll(routes.listItems, { brandId: useScope().brandId });
