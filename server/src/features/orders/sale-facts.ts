import type { NewSale, PaymentMethod, Product, SoldProduct } from '@backoffice/core';
import { sql } from 'kysely';
import { hiddenFromPlanner } from '../../db/filters';
import { notFound } from '../../db/rows';
import type { BrandContext } from '../../http/context';
import { hasStoreAt, hasStoreFrom, isWorking } from '../members/placement';

export type MethodFacts = Pick<PaymentMethod, 'id' | 'name' | 'type' | 'enabled'>;

export interface SaleFacts {
  flow: string[];
  products: (SoldProduct & Pick<Product, 'active' | 'onlineVisible'>)[];
  methods: MethodFacts[];
  customerName: string | null;
  sellerName: string | null;
  employee: {
    name: string | null;
    isActive: boolean;
    isSeenByCaller: boolean;
    worksHere: boolean;
    hasWorkedHere: boolean;
  } | null;
}

/** Everything that a sale is checked and priced against, in one statement and so from one moment. */
export async function readSaleFacts({ db, brand, memberId, now }: BrandContext, sale: NewSale): Promise<SaleFacts> {
  const productIds = [...new Set(sale.lines.map(({ productId }) => productId))];
  const { rows } = await sql<SaleFacts>`
    select order_flow as flow,
      (select coalesce(json_agg(product), '[]') from (
        select id, name, price_minor, tax_rate_pct, item_id, active, online_visible,
          (select coalesce(json_agg(ingredient), '[]') from (
            select item_id, qty from recipe_lines where product_id = products.id) as ingredient) as recipe,
          (select coalesce(json_agg(choice), '[]') from (
            select id, name, min_choices, max_choices,
              (select coalesce(json_agg(addon), '[]') from (
                select id, name, price_delta_minor, item_id, qty
                from addon_options where group_id = addon_groups.id order by position) as addon) as options
            from addon_groups where product_id = products.id order by position) as choice) as addon_groups
        from products where id = any(${hiddenFromPlanner(productIds, 'uuid[]')})) as product) as products,
      (select coalesce(json_agg(method), '[]') from (
        select id, name, type, enabled from payment_methods
        where brand_id = stores.brand_id and store_id = stores.id) as method) as methods,
      (select name from customers where id = ${hiddenFromPlanner(sale.customerId ?? null, 'uuid')}) as customer_name,
      (select name from memberships where id = ${hiddenFromPlanner(memberId, 'uuid')}) as seller_name,
      (select to_json(employee) from (
        select name, ${isWorking} as is_active, ${hasStoreAt(sql`array[stores.id]`, now)} as works_here,
          app.has_all_stores() or ${hasStoreFrom(sql`app.store_ids()`, now)} as is_seen_by_caller,
          exists (
            select from access_log where membership_id = memberships.id
              and action in ('created', 'accepted', 'changed', 'transferred', 'assigned')
              and (role_after = 'owner' or stores.id = any(store_ids_after))) as has_worked_here
        from memberships where id = ${hiddenFromPlanner(sale.employeeId ?? null, 'uuid')}) as employee) as employee
    from stores where id = ${sale.storeId} and brand_id = ${brand.id}`.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}
