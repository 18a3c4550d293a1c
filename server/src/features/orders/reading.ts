import type { FullOrder } from '@backoffice/core';
import { sql } from 'kysely';
import { isoTimeOf } from '../../db/json-pages';
import { notFound } from '../../db/rows';
import type { BrandContext } from '../../http/context';
import { memberNameOf, voidOfRow } from '../payments/authorship';

const whenWhoAndWhy = sql`${isoTimeOf('at')} as at, ${memberNameOf('member_id')} as user_name, reason`;

export async function readOrder({ db }: BrandContext, id: string): Promise<FullOrder> {
  const { rows } = await sql<FullOrder>`
    select id, store_id, number, channel, status, flow, customer_id, employee_id, subtotal_minor, tax_minor,
      total_minor, paid_minor, refunded_minor, created_at, external_payment_ref,
      (select name from customers where customers.id = customer_id) as customer_name,
      (select name from memberships where memberships.id = employee_id) as employee_name,
      (select to_json(contact) from (
        select name, phone, email from order_contacts where order_id = orders.id and channel = 'online') as contact) as contact,
      (select json_agg(line) from (
        select id, product_id, name, qty, refunded_qty, unit_price_minor, unit_discount_minor, tax_rate_pct, total_minor,
          tax_minor, addons, jsonb_path_query_array(addons, '$[*].id') as addon_option_ids
        from order_lines where order_id = orders.id order by position) as line) as lines,
      (select coalesce(json_agg(payment), '[]') from (
        select id, method_id, kind, amount_minor, ${whenWhoAndWhy}, ${voidOfRow} as voided, replaces_id,
          (select name from payment_methods as method
            where (method.id, method.brand_id, method.store_id) = (method_id, orders.brand_id, orders.store_id)) as method_name
        from payments where order_id = orders.id order by seq) as payment) as payments,
      (select json_agg(event) from (
        select status, ${whenWhoAndWhy} from order_events where order_id = orders.id order by seq) as event) as history
    from orders where id = ${id}`.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}
