import type { ScreenTable } from '@/navigation/screen-table';

export interface CatalogParams {
  Catalog: undefined;
}

export const catalogScreens: ScreenTable<CatalogParams> = {};
