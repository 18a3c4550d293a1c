import type { ScreenTable } from '@/navigation/screen-table';
import { CatalogScreen } from './screens/catalog-screen';
import { CategoriesScreen } from './screens/categories-screen';
import { MenuPreviewScreen } from './screens/menu-preview-screen';
import { ProductEditScreen } from './screens/product-edit-screen';
import { SoldOutScreen } from './screens/sold-out-screen';

export interface CatalogParams {
  Catalog: undefined;
  Categories: undefined;
  /** Without an id it adds a product, starting in the given category or as a copy of another. */
  ProductEdit: { id?: string; categoryId?: string; copyOf?: string };
  MenuPreview: undefined;
  SoldOut: undefined;
}

export const catalogScreens: ScreenTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, access: 'catalog.read' },
  Categories: { component: CategoriesScreen, access: 'catalog.edit' },
  ProductEdit: { component: ProductEditScreen, access: 'catalog.edit' },
  SoldOut: { component: SoldOutScreen, access: 'orders.sell' },
  MenuPreview: { component: MenuPreviewScreen, access: 'catalog.edit' },
};
