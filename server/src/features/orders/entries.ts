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
  /** What the order's customer gains, if it has one. */
  worth: CustomerWorth | null;
  at: string;
  replaced?: ReplacedPayment;
  /** The order is new and already completed, so one update of the totals serves it and its payments. */
  isFinishedSale?: boolean;
}

const rowsOf = (payments: PaymentEntry[]) => sql`jsonb_to_recordset(${JSON.stringify(payments)})
  as tender (id uuid, "methodId" uuid, kind payment_kind, "amountMinor" bigint, "isCash" boolean, reason text)`;

const insertPayments = ({ payments, replaced, isFinishedSale = false }: Entries) => sql`
  paid as (
    insert into payments (id, brand_id, store_id, order_id, method_id, kind, amount_minor, at, member_id, reason,
      original_at, replaces_id, with_sale)
    select id, brand_id, store_id, order_id, "methodId", kind, "amountMinor", at, member_id, reason,
      ${replaced?.placeAt ?? null}, ${replaced?.id ?? null}, ${isFinishedSale}
    from act, ${rowsOf(payments)}
  )`;

const insertCashEntries = ({ payments, at, replaced }: Entries, now: string) => sql`
  in_drawer as (
    insert into cash_entries (brand_id, store_id, kind, amount_minor, note, member_id, at, original_at,
      original_seq, synced_at)
    select brand_id, store_id, case kind when 'payment' then 'sale_cash' else 'refund_cash' end, "amountMinor",
      ${cashNoteOf(sql`number`)}, member_id, at, ${replaced?.placeAt ?? null}, ${replaced?.placeSeq ?? null},
      ${at < now ? now : null}
    from act, ${rowsOf(payments)} where "isCash"
  )`;

const insertHistory = ({ statuses, statusReason = null }: Entries) => sql`
  logged as (
    insert into order_events (brand_id, store_id, order_id, status, member_id, at, reason)
    select brand_id, store_id, order_id, step, member_id, at, ${statusReason} from act, unnest(${statuses}::text[]) as step
  )`;

const rewardCustomer = ({ points, spendMinor, visits }: CustomerWorth) => sql`
  rewarded as (
    update customers set points = ${pointsMovedBy(points)} where id = (select customer_id from act)
  ), spent as (
    insert into customer_totals as total (brand_id, store_id, customer_id, spend_minor, visit_count)
    select brand_id, store_id, customer_id, ${spendMinor}, ${visits} from act
    on conflict (customer_id, store_id) do update
      set spend_minor = total.spend_minor + excluded.spend_minor, visit_count = total.visit_count + excluded.visit_count
  )`;

const customerGone = () => new Refusal('not_found', { field: 'customerId' });

/** An order's payments and history, and its customer's totals. */
export function unnumberedEntries(entries: Entries): RawBuilder<unknown>[] {
  const { payments, statuses, worth } = entries;
  return [
    ...(payments.length > 0 ? [insertPayments(entries)] : []),
    ...(statuses.length > 0 ? [insertHistory(entries)] : []),
    ...(worth && (worth.spendMinor !== 0 || worth.visits !== 0) ? [rewardCustomer(worth)] : []),
  ];
}

/** What an order adds to the drawer, under its number. */
export const drawerEntries = (entries: Entries, now: string): RawBuilder<unknown>[] =>
  entries.payments.some(({ isCash }) => isCash) ? [insertCashEntries(entries, now)] : [];

/**
 * Writes an order with some of its entries in one statement, and answers with its number. `writeOrder` is a list of
 * CTEs, of which `saved` returns the order's row.
 */
export async function saveWithEntries(
  { db, memberId }: BrandContext,
  writeOrder: RawBuilder<unknown>,
  at: string,
  writeEntries: RawBuilder<unknown>[],
): Promise<number> {
  const act = sql`act as (
    select id as order_id, brand_id, store_id, number, customer_id, ${memberId}::uuid as member_id, ${at}::timestamptz as at
    from saved
  )`;
  const parts = [writeOrder, act, ...writeEntries];
  const { rows } = await sql<{ number: number }>`with ${sql.join(parts)} select number from act`
    .execute(db)
    // Either may have been deleted since it was checked.
    .catch(refuseOn('orders_customer_fkey', customerGone))
    .catch(refuseOn('customer_totals_customer_fkey', customerGone))
    .catch(refuseOn('payments_method_fkey', notFound));
  if (!rows[0]) throw notFound();
  return rows[0].number;
}
