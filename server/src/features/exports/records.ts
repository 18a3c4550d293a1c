// What a shop has now. Each of these files imports again.
import type { Customer, Product, StockItem } from '@backoffice/core';
import { sql } from 'kysely';
import { column, PAGE_SIZE, type Source } from './source';

interface Named {
  id: string;
  name: string;
  nameKey: string;
}

const pastName = (after: Named | undefined) =>
  after ? sql<boolean>`(name_key, id) > (${after.nameKey}, ${after.id})` : sql<boolean>`true`;

type ProductRow = Named &
  Pick<Product, 'priceMinor' | 'taxRatePct' | 'sku' | 'barcode' | 'onlineVisible' | 'active'> & { category: string };

export const products: Source<ProductRow> = {
  isBrandWide: true,
  columns: [
    column('name', 'text', 'Name', 'Nombre'),
    column('category', 'text', 'Category', 'Categoría'),
    column('priceMinor', 'money', 'Price', 'Precio'),
    column('taxRatePct', 'number', 'Tax %', 'Impuesto %'),
    column('sku', 'text', 'SKU'),
    column('barcode', 'text', 'Barcode', 'Código de barras'),
    column('onlineVisible', 'flag', 'Visible online', 'Visible en línea'),
    column('active', 'flag', 'For sale', 'A la venta'),
    column('id', 'plain', 'ID'),
  ],
  page: ({ db, brand }, { after }) =>
    db
      .selectFrom('products')
      .select(['id', 'name', 'nameKey', 'priceMinor', 'taxRatePct', 'sku', 'barcode', 'onlineVisible', 'active'])
      .select(sql<string>`(select name from categories where id = category_id)`.as('category'))
      .where('brandId', '=', brand.id)
      .where(pastName(after))
      .orderBy('nameKey')
      .orderBy('id')
      .limit(sql.lit(PAGE_SIZE))
      .execute(),
};

type StockRow = Named & Pick<StockItem, 'unit' | 'onHand' | 'reorderLevel' | 'costPer'> & { costMinor: number | null };

export const stock: Source<StockRow> = {
  columns: [
    column('name', 'text', 'Name', 'Nombre'),
    column('unit', 'plain', 'Unit', 'Unidad'),
    column('onHand', 'number', 'On hand', 'Existencias'),
    column('reorderLevel', 'number', 'Reorder level', 'Nivel de reposición'),
    { ...column('costMinor', 'money', 'Cost', 'Costo'), right: 'costs.read' },
    { ...column('costPer', 'number', 'Cost per', 'Costo por'), right: 'costs.read' },
    column('id', 'plain', 'ID'),
  ],
  async page({ db, brand }, { storeId, after }) {
    const { rows } = await sql<StockRow>`
      select id, name, name_key, unit, cost_per, level.*
      from items, lateral (
        select on_hand, reorder_level, nullif(avg_unit_cost_minor, 0) as cost_minor from stock_items
        where item_id = items.id and store_id = ${storeId} and not archived offset 0
      ) as level
      where brand_id = ${brand.id} and ${pastName(after)}
      order by name_key, id limit ${sql.lit(PAGE_SIZE)}`.execute(db);
    return rows;
  },
};

type CustomerRow = Named & Pick<Customer, 'email' | 'phone' | 'notes' | 'points' | 'marketingConsent'>;

export const customers: Source<CustomerRow> = {
  isBrandWide: true,
  columns: [
    column('name', 'text', 'Name', 'Nombre'),
    column('email', 'text', 'Email', 'Correo'),
    column('phone', 'text', 'Phone', 'Teléfono'),
    column('notes', 'text', 'Notes', 'Notas'),
    column('points', 'number', 'Points', 'Puntos'),
    column('marketingConsent', 'flag', 'Marketing consent', 'Acepta publicidad'),
    column('id', 'plain', 'ID'),
  ],
  page: ({ db, brand }, { after }) =>
    db
      .selectFrom('customers')
      .select(['id', 'name', 'nameKey', 'email', 'phone', 'notes', 'points', 'marketingConsent'])
      .where('brandId', '=', brand.id)
      .where(pastName(after))
      .orderBy('nameKey')
      .orderBy('id')
      .limit(sql.lit(PAGE_SIZE))
      .execute(),
};
