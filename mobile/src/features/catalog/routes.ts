import type { ScreenTable } from '@/navigation/screen-table';
import { CatalogScreen } from './screens/CatalogScreen';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { MenuPreviewScreen } from './screens/MenuPreviewScreen';
import { ProductEditScreen } from './screens/ProductEditScreen';

export interface CatalogParams {
  Catalog: undefined;
  Categories: undefined;
  /** Without an id it adds a product, starting in the given category. */
  ProductEdit: { id?: string; categoryId?: string };
  MenuPreview: undefined;
}

export const catalogScreens: ScreenTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, access: 'catalog.edit' },
  Categories: { component: CategoriesScreen, access: 'catalog.edit' },
  ProductEdit: { component: ProductEditScreen, access: 'catalog.edit' },
  MenuPreview: { component: MenuPreviewScreen, access: 'catalog.edit' },
};
