import { randomUUID } from 'node:crypto';
import { Refusal, type OrderPayment, type Tender } from '@backoffice/core';
import { sql, type RawBuilder } from 'kysely';
import { refuseOn } from '../../db/errors';
import { notFound } from '../../db/rows';
import type { BrandContext } from '../../http/context';
import type { MethodFacts } from './sale-facts';

export type PaymentEntry = OrderPayment & { isCash: boolean };

export function paymentEntries(tenders: Tender[], methods: MethodFacts[], at: string): PaymentEntry[] {
  return tenders.map((tender) => {
    const method = methods.find(({ id }) => id === tender.methodId);
    if (!method) throw notFound();
    return { ...tender, id: randomUUID(), methodName: method.name, isCash: method.type === 'cash', at };
  });
}

interface Entries {
  payments: PaymentEntry[];
  statuses: string[];
  points: number;
  at: string;
}

/**
 * Writes an order with its payments, cash entries, history and points in one statement, and answers with its number.
 * `writeOrder` is a list of CTEs, of which `saved` returns the order's row.
 */
export async function saveWithEntries(
  { db, memberId }: BrandContext,
  writeOrder: RawBuilder<unknown>,
  { payments, statuses, points, at }: Entries,
): Promise<number> {
  const { rows } = await sql<{ number: number }>`
    with ${writeOrder}, tender as (
      select * from jsonb_to_recordset(${JSON.stringify(payments)})
        as (id uuid, "methodId" uuid, kind payment_kind, "amountMinor" bigint, "isCash" boolean)
    ), paid as (
      insert into payments (id, brand_id, store_id, order_id, method_id, kind, amount_minor, at)
      select tender.id, brand_id, store_id, saved.id, "methodId", kind, "amountMinor", ${at}::timestamptz
      from saved, tender
    ), in_drawer as (
      insert into cash_entries (brand_id, store_id, kind, amount_minor, note, member_id, at)
      select brand_id, store_id, case kind when 'payment' then 'sale_cash' else 'refund_cash' end, "amountMinor",
        '#' || number, ${memberId}::uuid, ${at}::timestamptz
      from saved, tender where "isCash"
    ), logged as (
      insert into order_events (brand_id, store_id, order_id, status, member_id, at)
      select brand_id, store_id, id, step, ${memberId}::uuid, ${at}::timestamptz
      from saved, unnest(${statuses}::text[]) as step
    ), rewarded as (
      update customers set points = greatest(0, points + ${points})
      where id = (select customer_id from saved) and ${points}::bigint <> 0
    )
    select number from saved`
    .execute(db)
    // Either may have been deleted since it was checked.
    .catch(refuseOn('orders_customer_fkey', () => new Refusal('not_found', { field: 'customerId' })))
    .catch(refuseOn('payments_method_fkey', notFound));
  if (!rows[0]) throw notFound();
  return rows[0].number;
}
