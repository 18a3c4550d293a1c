import { randomUUID } from 'node:crypto';
import { Refusal, type CustomerWorth, type OrderPayment, type Tender } from '@backoffice/core';
import { sql, type RawBuilder } from 'kysely';
import { refuseOn } from '../../db/errors';
import { notFound } from '../../db/rows';
import type { BrandContext } from '../../http/context';
import { pointsMovedBy } from './points';
import type { MethodFacts } from './sale-facts';

export type PaymentEntry = Omit<OrderPayment, 'userName'> & { isCash: boolean };

export function paymentEntries(tenders: Tender[], methods: MethodFacts[], at: string): PaymentEntry[] {
  return tenders.map((tender) => {
    const method = methods.find(({ id }) => id === tender.methodId);
    if (!method) throw notFound();
    const fresh = { id: randomUUID(), at, reason: tender.reason ?? null, voided: null, replacesId: null };
    return { ...tender, ...fresh, methodName: method.name, isCash: method.type === 'cash' };
  });
}

/** The note of a payment's cash entry, by which a void finds it again. */
export const cashNoteOf = (orderNumber: RawBuilder<unknown> | number) => sql<string>`'#' || ${orderNumber}::integer`;

/** The payment that a correction replaces, and its place in the drawer. Only cash has a seq there. */
export interface ReplacedPayment {
  id: string;
  placeAt: string;
  placeSeq: number | null;
}

interface Entries {
  payments: PaymentEntry[];
  statuses: string[];
  statusReason?: string | null;
  /** What the customer gains. */
  worth: CustomerWorth;
  at: string;
  replaced?: ReplacedPayment;
}

/**
 * Writes an order with its payments, cash entries, history and customer's totals in one statement, and answers with
 * its number. `writeOrder` is a list of CTEs, of which `saved` returns the order's row.
 */
export async function saveWithEntries(
  { db, memberId, now }: BrandContext,
  writeOrder: RawBuilder<unknown>,
  { payments, statuses, statusReason = null, worth, at, replaced }: Entries,
): Promise<number> {
  const original = sql`${replaced?.placeAt ?? null}::timestamptz`;
  const customerGone = () => new Refusal('not_found', { field: 'customerId' });
  const { rows } = await sql<{ number: number }>`
    with ${writeOrder}, tender as (
      select * from jsonb_to_recordset(${JSON.stringify(payments)})
        as (id uuid, "methodId" uuid, kind payment_kind, "amountMinor" bigint, "isCash" boolean, reason text)
    ), paid as (
      insert into payments (id, brand_id, store_id, order_id, method_id, kind, amount_minor, at, member_id, reason,
        replaces_id, original_at)
      select tender.id, brand_id, store_id, saved.id, "methodId", kind, "amountMinor", ${at}::timestamptz,
        ${memberId}::uuid, reason, ${replaced?.id ?? null}::uuid, ${original}
      from saved, tender
    ), in_drawer as (
      insert into cash_entries (brand_id, store_id, kind, amount_minor, note, member_id, at, synced_at,
        original_at, original_seq)
      select brand_id, store_id, case kind when 'payment' then 'sale_cash' else 'refund_cash' end, "amountMinor",
        ${cashNoteOf(sql`number`)}, ${memberId}::uuid, ${at}::timestamptz, ${at < now ? now : null}::timestamptz,
        ${original}, ${replaced?.placeSeq ?? null}::bigint
      from saved, tender where "isCash"
    ), logged as (
      insert into order_events (brand_id, store_id, order_id, status, member_id, at, reason)
      select brand_id, store_id, id, step, ${memberId}::uuid, ${at}::timestamptz, ${statusReason}::text
      from saved, unnest(${statuses}::text[]) as step
    ), rewarded as (
      update customers set points = ${pointsMovedBy(worth.points)}
      where id = (select customer_id from saved) and ${worth.points !== 0}
    ), spent as (
      insert into customer_totals as total (brand_id, store_id, customer_id, spend_minor, visit_count)
      select brand_id, store_id, customer_id, ${worth.spendMinor}, ${worth.visits} from saved
      where customer_id is not null and ${worth.spendMinor !== 0 || worth.visits !== 0}
      on conflict (customer_id, store_id) do update
        set spend_minor = total.spend_minor + excluded.spend_minor, visit_count = total.visit_count + excluded.visit_count
    )
    select number from saved`
    .execute(db)
    // Either may have been deleted since it was checked.
    .catch(refuseOn('orders_customer_fkey', customerGone))
    .catch(refuseOn('customer_totals_customer_fkey', customerGone))
    .catch(refuseOn('payments_method_fkey', notFound));
  if (!rows[0]) throw notFound();
  return rows[0].number;
}
