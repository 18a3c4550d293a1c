import type { MenuGroup, MenuProduct, Product } from '@backoffice/core';
import type { MenuContext } from '../../http/context';
import { productPhotoUrl } from '../catalog/photo-url';
import { productAddonGroups } from '../catalog/product-rows';

export interface MenuEntry {
  product: MenuProduct;
  photoUrl: string | null;
}

export interface Menu {
  brandName: string;
  storeName: string;
  address: string;
  currency: string;
  takesOrders: boolean;
  categories: { name: string; entries: MenuEntry[] }[];
}

const publicGroup = ({ name, minChoices, maxChoices, options }: Product['addonGroups'][number]): MenuGroup => ({
  name,
  minChoices,
  maxChoices,
  options: options.map(({ id, name, priceDeltaMinor }) => ({ id, name, priceDeltaMinor })),
});

async function readCategories({ db, brand }: MenuContext): Promise<Menu['categories']> {
  const rows = await db
    .selectFrom('products')
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .select([
      'categoryId',
      'categories.name as categoryName',
      'products.id',
      'products.name',
      'priceMinor',
      'taxRatePct',
    ])
    .select([productPhotoUrl.as('photoUrl'), productAddonGroups.as('addonGroups')])
    .where('products.brandId', '=', brand.id)
    .where('categories.brandId', '=', brand.id)
    .where('active', '=', true)
    .where('onlineVisible', '=', true)
    .orderBy('categories.sort')
    .orderBy('categories.nameKey')
    .orderBy('categories.id')
    .orderBy('products.nameKey')
    .orderBy('products.id')
    .execute();

  const categories = new Map<string, Menu['categories'][number]>();
  for (const { categoryId, categoryName, photoUrl, addonGroups, ...product } of rows) {
    const category = categories.get(categoryId) ?? { name: categoryName, entries: [] };
    const groups = addonGroups.filter((group) => group.maxChoices > 0).map(publicGroup);
    category.entries.push({ photoUrl, product: { ...product, addonGroups: groups } });
    categories.set(categoryId, category);
  }
  return [...categories.values()];
}

/** A store that takes no online orders has not published its catalog, so its menu is empty. */
export async function readMenu(context: MenuContext): Promise<Menu> {
  const { db, brand, storeId, takesOrders } = context;
  const store = await db
    .selectFrom('stores')
    .innerJoin('brands', 'brands.id', 'stores.brandId')
    .select(['brands.name as brandName', 'stores.name as storeName', 'address'])
    .where('stores.id', '=', storeId)
    .executeTakeFirstOrThrow();
  return {
    ...store,
    currency: brand.currency,
    takesOrders,
    categories: takesOrders ? await readCategories(context) : [],
  };
}
