import { randomUUID } from 'node:crypto';
import {
  COMPLETED,
  openingSteps,
  pointsWorth,
  Refusal,
  settle,
  stockChangesFor,
  sumOfTenders,
  totalsOf,
  type FullOrder,
} from '@backoffice/core';
import { sql } from 'kysely';
import { inOneTrip } from '../../db/query-builder';
import type { BrandContext } from '../../http/context';
import { moveStock } from '../stock/ledger';
import { paymentEntries, saveWithEntries } from './entries';
import { checkSale, priceSaleLines, type Sale } from './sale-checks';
import { readSaleFacts } from './sale-facts';

const insertOrder = (brandId: string, order: Omit<FullOrder, 'number'>) => sql`
  counter as (
    insert into order_counters as counter (brand_id, store_id, last_number) values (${brandId}, ${order.storeId}, 1)
    on conflict (store_id) do update set last_number = counter.last_number + 1
    returning *
  ), saved as (
    insert into orders (id, brand_id, store_id, number, channel, status, flow, customer_id, employee_id,
      subtotal_minor, tax_minor, total_minor, paid_minor, external_payment_ref, created_at)
    select ${order.id}, brand_id, store_id, last_number, ${order.channel}, ${order.status}, ${order.flow},
      ${order.customerId}, ${order.employeeId}, ${order.subtotalMinor}, ${order.taxMinor}, ${order.totalMinor},
      ${order.paidMinor}, ${order.externalPaymentRef}, ${order.createdAt}
    from counter
    returning *
  ), sold as (
    insert into order_lines (id, brand_id, store_id, order_id, position, product_id, name, qty, unit_price_minor,
      tax_rate_pct, total_minor, addons, stock_per_unit)
    select line.id, brand_id, store_id, saved.id, position, "productId", name, qty, "unitPriceMinor",
      "taxRatePct", "totalMinor", addons, "stockPerUnit"
    from saved, jsonb_to_recordset(${JSON.stringify(order.lines)}) as line (id uuid, position integer, "productId" uuid,
      name text, qty integer, "unitPriceMinor" bigint, "taxRatePct" numeric, "totalMinor" bigint, addons jsonb,
      "stockPerUnit" jsonb)
  )`;

/**
 * Checks, prices and records a sale, and takes its stock. A store's sales queue on its stock and its next number until
 * they commit, so those come last, and the reply is built from what was written and not read back.
 */
export async function placeOrder(context: BrandContext, sale: Sale): Promise<FullOrder> {
  const facts = await readSaleFacts(context, sale);
  await checkSale(context, sale, facts);
  const priced = await priceSaleLines(context, sale, facts);

  const at = sale.createdAt ?? context.now;
  const totals = totalsOf(priced);
  if (totals.totalMinor !== (sale.expectedTotalMinor ?? totals.totalMinor))
    throw new Refusal('total_changed', { details: { totalMinor: totals.totalMinor } });
  const payments = paymentEntries(settle(totals.totalMinor, sale.payments ?? [], 'payments'), facts.methods, at);
  const statuses = openingSteps(facts.flow, sale.complete ?? false);
  const order = {
    ...totals,
    id: randomUUID(),
    storeId: sale.storeId,
    channel: sale.channel,
    status: statuses.at(-1) ?? COMPLETED,
    flow: facts.flow,
    customerId: sale.customerId ?? null,
    customerName: facts.customerName,
    employeeId: sale.employeeId ?? null,
    employeeName: facts.employee?.name ?? null,
    paidMinor: sumOfTenders(payments, 'payment'),
    refundedMinor: 0,
    externalPaymentRef: sale.externalPaymentRef ?? null,
    createdAt: at,
    lines: priced.map((line, position) => ({ ...line, id: randomUUID(), position, refundedQty: 0 })),
    payments,
    history: statuses.map((status) => ({ status, at, userName: facts.sellerName })),
  };
  const points = pointsWorth(order, context.brand.currency);
  const insertion = insertOrder(context.brand.id, order);

  const taken = priced.flatMap(({ stockPerUnit, qty }) => stockChangesFor(stockPerUnit, -qty));
  const number = await inOneTrip(
    moveStock(context, sale.storeId, taken, { reason: 'sale', refId: order.id, at }),
    saveWithEntries(context, insertion, { payments, statuses, points, at }),
  );
  return { ...order, number };
}
