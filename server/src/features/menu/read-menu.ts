import type { MenuGroup, MenuProduct, Product } from '@backoffice/core';
import { sql } from 'kysely';
import type { MenuContext } from '../../http/context';
import { productPhotoUrl } from '../catalog/photo-url';
import { productAddonGroups } from '../catalog/product-rows';
import { isMarkedSoldOut, isOutOfStock } from '../catalog/sold-out';

// A part ends at whichever of these it reaches first, so that its cost does not grow with the catalog.
const PART_PRODUCTS = 100;
const PART_OPTIONS = 500;
const MOST_CATEGORY_LINKS = 200;

export interface MenuHeading {
  brandName: string;
  storeName: string;
  address: string;
  currency: string;
  takesOrders: boolean;
  /** Differs whenever any part would. */
  version: string | null;
}

export interface MenuEntry {
  product: MenuProduct;
  photoUrl: string | null;
}

export interface MenuPart {
  /** Of the whole menu. */
  categories: { id: string; name: string; firstProductId: string }[];
  sections: { id: string; name: string; entries: MenuEntry[] }[];
  nextProductId: string | undefined;
}

interface Row extends Omit<MenuProduct, 'addonGroups'> {
  categoryId: string;
  categoryName: string;
  photoUrl: string | null;
  /** Null past the end of the part. */
  addonGroups: Product['addonGroups'] | null;
}

export async function readHeading({ db, brand, storeId, takesOrders }: MenuContext): Promise<MenuHeading> {
  const store = await db
    .selectFrom('stores')
    .innerJoin('brands', 'brands.id', 'stores.brandId')
    .select(['brands.name as brandName', 'stores.name as storeName', 'address'])
    .select(sql<string | null>`app.menu_version(stores.id)`.as('version'))
    .where('stores.id', '=', storeId)
    .executeTakeFirstOrThrow();
  return { ...store, currency: brand.currency, takesOrders };
}

async function readCategories({ db, brand }: MenuContext): Promise<MenuPart['categories']> {
  const { rows } = await sql<MenuPart['categories'][number]>`
    select c.id, c.name, first.id as first_product_id
    from categories c, lateral (
      select id from products where category_id = c.id and active and online_visible order by name_key, id limit 1
    ) as first
    where c.brand_id = ${brand.id}
    order by c.sort, c.name_key, c.id limit ${sql.lit(MOST_CATEGORY_LINKS)}`.execute(db);
  return rows;
}

/** The products from one onward, in the menu's order, and at least one past the part's end if there are more. */
async function readRows({ db, brand, storeId }: MenuContext, fromId: string): Promise<Row[]> {
  const most = sql.lit(PART_PRODUCTS + 1);
  const onMenuIn = (category: string) =>
    sql`select * from products where category_id = ${sql.ref(category)} and active and online_visible`;
  const { rows } = await sql<Row>`
    with start as (
      select p.id, p.name_key, p.category_id, c.name as category_name, c.sort, c.name_key as category_key
      from products p join categories c on c.id = p.category_id where p.id = ${fromId}
    ), candidates as (
      select rest.*, category_name, sort, category_key from start, lateral (
        ${onMenuIn('start.category_id')} and (name_key, id) >= (start.name_key, start.id)
        order by name_key, id limit ${most}) as rest
      union all
      select later.* from start, lateral (
        select p.*, c.name, c.sort, c.name_key
        from categories c, lateral (${onMenuIn('c.id')} order by name_key, id limit ${most}) as p
        where c.brand_id = ${brand.id}
          and (c.sort, c.name_key, c.id) > (start.sort, start.category_key, start.category_id)
        order by c.sort, c.name_key, c.id, p.name_key, p.id limit ${most}) as later
      order by sort, category_key, category_id, name_key, id limit ${most}
    )
    select id, name, price_minor, tax_rate_pct, category_id, category_name, ${productPhotoUrl} as photo_url,
      ${isMarkedSoldOut(storeId)} or ${isOutOfStock(storeId)} as sold_out,
      case when count(*) over earlier < ${sql.lit(PART_PRODUCTS)}
        and coalesce(sum(option_count) over earlier, 0) < ${sql.lit(PART_OPTIONS)}
      then ${productAddonGroups} end as addon_groups
    from candidates as products, lateral (
      select sum((select count(*) from addon_options where group_id = g.id)) as option_count
      from addon_groups g where g.product_id = products.id) as counted
    window earlier as (
      order by sort, category_key, category_id, name_key, id rows between unbounded preceding and 1 preceding)
    order by sort, category_key, category_id, name_key, id`.execute(db);
  return rows;
}

const publicGroup = ({ name, minChoices, maxChoices, options }: Product['addonGroups'][number]): MenuGroup => ({
  name,
  minChoices,
  maxChoices,
  options: options.map(({ id, name, priceDeltaMinor }) => ({ id, name, priceDeltaMinor })),
});

/** The part that starts at a product. Without one, or where nothing follows it any more, the first part. */
export async function readPart(context: MenuContext, fromId: string | undefined): Promise<MenuPart> {
  const categories = await readCategories(context);
  let rows = fromId ? await readRows(context, fromId) : [];
  if (rows.length === 0 && categories[0]) rows = await readRows(context, categories[0].firstProductId);

  const sections = new Map<string, MenuPart['sections'][number]>();
  for (const { categoryId, categoryName, photoUrl, addonGroups, ...product } of rows) {
    if (!addonGroups) break;
    const section = sections.get(categoryId) ?? { id: categoryId, name: categoryName, entries: [] };
    const groups = addonGroups.filter((group) => group.maxChoices > 0).map(publicGroup);
    section.entries.push({ photoUrl, product: { ...product, addonGroups: groups } });
    sections.set(categoryId, section);
  }
  return { categories, sections: [...sections.values()], nextProductId: rows.find((row) => !row.addonGroups)?.id };
}
