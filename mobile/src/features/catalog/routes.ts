import type { ScreenTable } from '@/navigation/screen-table';
import { CatalogScreen } from './screens/catalog-screen';
import { CategoriesScreen } from './screens/categories-screen';
import { MenuPreviewScreen } from './screens/menu-preview-screen';
import { ProductEditScreen } from './screens/product-edit-screen';

export interface CatalogParams {
  Catalog: undefined;
  Categories: undefined;
  /** Without an id it adds a product, starting in the given category. */
  ProductEdit: { id?: string; categoryId?: string };
  MenuPreview: undefined;
}

export const catalogScreens: ScreenTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, access: 'catalog.read' },
  Categories: { component: CategoriesScreen, access: 'catalog.edit' },
  ProductEdit: { component: ProductEditScreen, access: 'catalog.edit' },
  MenuPreview: { component: MenuPreviewScreen, access: 'catalog.edit' },
};
