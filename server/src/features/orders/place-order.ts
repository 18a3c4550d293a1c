import { randomUUID } from 'node:crypto';
import {
  COMPLETED,
  discountOf,
  onlineFlow,
  openingSteps,
  Refusal,
  settle,
  stockChangesFor,
  sumOfTenders,
  timeOfSale,
  totalsOf,
  withTaxShares,
  worthToCustomer,
  type FullOrder,
} from '@backoffice/core';
import { sql } from 'kysely';
import { inOneTrip } from '../../db/one-trip';
import type { BrandContext } from '../../http/context';
import { recordActivity, type Deed } from '../activity/record';
import { moveStock } from '../stock/ledger';
import { drawerEntries, paymentEntries, saveWithEntries, unnumberedEntries } from './entries';
import { checkSale, priceSaleLines, type Sale } from './sale-checks';
import { readSaleFacts } from './sale-facts';

type UnnumberedOrder = Omit<FullOrder, 'number'>;

const insertOrder = (brandId: string, order: UnnumberedOrder) => sql`
  counter as (
    insert into order_counters as counter (brand_id, store_id, last_number) values (${brandId}, ${order.storeId}, 1)
    on conflict (store_id) do update set last_number = counter.last_number + 1
    returning *
  ), saved as (
    insert into orders (id, brand_id, store_id, number, channel, status, flow, customer_id, employee_id,
      subtotal_minor, tax_minor, total_minor, paid_minor, external_payment_ref, created_at, completed_at)
    select ${order.id}, brand_id, store_id, last_number, ${order.channel}, ${order.status}, ${order.flow},
      ${order.customerId}, ${order.employeeId}, ${order.subtotalMinor}, ${order.taxMinor}, ${order.totalMinor},
      ${order.paidMinor}, ${order.externalPaymentRef}, ${order.createdAt},
      ${order.status === COMPLETED ? order.createdAt : null}
    from counter
    returning *
  )`;

const insertLines = (brandId: string, order: UnnumberedOrder) => sql`
  saved (id, brand_id, store_id, number, customer_id) as (
    select ${order.id}::uuid, ${brandId}::uuid, ${order.storeId}::uuid, null, ${order.customerId}::uuid
  ), sold as (
    insert into order_lines (id, brand_id, store_id, order_id, position, product_id, name, qty, unit_price_minor,
      unit_discount_minor, tax_rate_pct, total_minor, tax_minor, addons, stock_per_unit)
    select line.id, brand_id, store_id, saved.id, position, "productId", name, qty, "unitPriceMinor",
      "unitDiscountMinor", "taxRatePct", "totalMinor", "taxMinor", addons, "stockPerUnit"
    from saved, jsonb_to_recordset(${JSON.stringify(order.lines)}) as line (id uuid, position integer, "productId" uuid,
      name text, qty integer, "unitPriceMinor" bigint, "unitDiscountMinor" bigint, "taxRatePct" numeric,
      "totalMinor" bigint, "taxMinor" bigint, addons jsonb, "stockPerUnit" jsonb)
  )`;

function deedsOf({ id, storeId, lines, totalMinor, createdAt }: UnnumberedOrder, now: string): Deed[] {
  const about = { recordType: 'order', recordId: id, storeId } as const;
  const deeds: Deed[] = [];
  if (discountOf(lines) > 0) deeds.push({ ...about, kind: 'discount', amountMinor: discountOf(lines) });
  if (createdAt < now) deeds.push({ ...about, kind: 'backdated_sale', amountMinor: totalMinor, datedAt: createdAt });
  return deeds;
}

async function saveContact({ db, brand }: BrandContext, { id, storeId, customerId, contact }: UnnumberedOrder) {
  if (!contact || !customerId) return;
  await db
    .insertInto('orderContacts')
    .values({ ...contact, brandId: brand.id, storeId, orderId: id, customerId })
    .execute();
}

/**
 * Checks, prices and records a sale, and takes its stock. A store's sales queue on its stock and its next number until
 * they commit, so those come last, and the reply is built from what was written and not read back.
 */
export async function placeOrder(context: BrandContext, sale: Sale): Promise<FullOrder> {
  const at = timeOfSale(sale.createdAt, context.now);
  const facts = await readSaleFacts(context, sale);
  await checkSale(context, sale, facts);
  const priced = await priceSaleLines(context, sale, facts);

  const totals = totalsOf(priced);
  if (totals.totalMinor !== (sale.expectedTotalMinor ?? totals.totalMinor))
    throw new Refusal('total_changed', { details: { totalMinor: totals.totalMinor } });
  const payments = paymentEntries(settle(totals.totalMinor, sale.payments ?? [], 'payments'), facts.methods, at);
  const flow = sale.channel === 'online' ? onlineFlow(facts.flow) : facts.flow;
  const statuses = openingSteps(flow, sale.complete ?? false);
  const order = {
    ...totals,
    id: randomUUID(),
    storeId: sale.storeId,
    channel: sale.channel,
    status: statuses.at(-1) ?? COMPLETED,
    flow,
    customerId: sale.customerId ?? null,
    customerName: facts.customerName,
    contact: sale.contact
      ? { name: sale.contact.name, phone: sale.contact.phone ?? null, email: sale.contact.email ?? null }
      : null,
    employeeId: sale.employeeId ?? null,
    employeeName: facts.employee?.name ?? null,
    paidMinor: sumOfTenders(payments, 'payment'),
    refundedMinor: 0,
    externalPaymentRef: sale.externalPaymentRef ?? null,
    createdAt: at,
    lines: withTaxShares(priced).map((line, position) => ({ ...line, id: randomUUID(), position, refundedQty: 0 })),
    payments: payments.map((payment) => ({ ...payment, userName: facts.sellerName })),
    history: statuses.map((status) => ({ status, at, userName: facts.sellerName, reason: null })),
  };
  const worth = order.customerId ? worthToCustomer(order, context.brand.currency) : null;
  const entries = { payments, statuses, worth, at, isFinishedSale: order.status === COMPLETED };

  await recordActivity(context, deedsOf(order, context.now));
  const taken = priced.flatMap(({ stockPerUnit, qty }) => stockChangesFor(stockPerUnit, -qty));
  const { brand, now } = context;
  const takeStockAndNumber = (context: BrandContext) =>
    inOneTrip(
      context,
      (context) => moveStock(context, sale.storeId, taken, { reason: 'sale', refId: order.id, at }),
      (context) => saveWithEntries(context, insertOrder(brand.id, order), at, drawerEntries(entries, now)),
    );
  const number = await inOneTrip(
    context,
    (context) => saveWithEntries(context, insertLines(brand.id, order), at, unnumberedEntries(entries)),
    takeStockAndNumber,
  );
  await saveContact(context, order);
  return { ...order, number };
}
