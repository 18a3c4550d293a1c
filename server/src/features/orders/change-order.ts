import {
  pointsWorth,
  Refusal,
  stockChangesFor,
  sumOfTenders,
  type FullOrder,
  type LineUnits,
  type OrderChange,
  type StockUse,
} from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/filters';
import type { BrandContext } from '../../http/context';
import { moveStock } from '../stock/ledger';
import { paymentEntries, saveWithEntries } from './entries';
import { readOrder } from './reading';
import { findMethod } from './sale-checks';

/** Reads in a later statement than the lock, to see the lines and payments that the lock's last holder wrote. */
export async function lockOrder(context: BrandContext, id: string): Promise<FullOrder> {
  await context.db.selectFrom('orders').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return readOrder(context, id);
}

const methodsOf = ({ db, brand }: BrandContext, storeId: string) =>
  db
    .selectFrom('paymentMethods')
    .select(['id', 'name', 'type', 'enabled'])
    .where('brandId', '=', brand.id)
    .where('storeId', '=', storeId)
    .execute();

/** Checks the method that a payment or refund names. One of `usableIds` passes even if it is disabled. */
export async function checkMethod(
  context: BrandContext,
  storeId: string,
  methodId: string,
  usableIds: string[] = [],
): Promise<void> {
  const method = await findMethod(
    context,
    { storeId, methods: await methodsOf(context, storeId) },
    methodId,
    'methodId',
  );
  if (!method.enabled && !usableIds.includes(methodId)) throw new Refusal('method_disabled', { field: 'methodId' });
}

async function returnStock(context: BrandContext, order: FullOrder, returned: LineUnits): Promise<void> {
  const lines = await context.db
    .selectFrom('orderLines')
    .select(['id', 'stockPerUnit'])
    .where(isAnyOf('id', [...returned.keys()]))
    .$narrowType<{ stockPerUnit: StockUse }>()
    .execute();
  const changes = lines.flatMap(({ id, stockPerUnit }) => stockChangesFor(stockPerUnit, returned.get(id) ?? 0));
  await moveStock(context, order.storeId, changes, { reason: 'refund', refId: order.id });
}

/** Applies a change to a locked order, and answers with the order as it then is. */
export async function changeOrder(context: BrandContext, order: FullOrder, change: OrderChange): Promise<FullOrder> {
  const { now: at, brand } = context;
  const { status, tenders = [], returned = new Map<string, number>() } = change;
  const payments = tenders.length > 0 ? paymentEntries(tenders, await methodsOf(context, order.storeId), at) : [];
  const after = {
    ...order,
    status: status ?? order.status,
    paidMinor: order.paidMinor + sumOfTenders(tenders, 'payment'),
    refundedMinor: order.refundedMinor + sumOfTenders(tenders, 'refund'),
  };
  const points = pointsWorth(after, brand.currency) - pointsWorth(order, brand.currency);
  const update = sql`
    saved as (
      update orders set status = ${after.status}, paid_minor = ${after.paidMinor}, refunded_minor = ${after.refundedMinor}
      where id = ${order.id} returning *
    ), taken_back as (
      update order_lines set refunded_qty = refunded_qty + back.units
      from unnest(${[...returned.keys()]}::uuid[], ${[...returned.values()]}::integer[]) as back (line_id, units)
      where order_id = ${order.id} and id = back.line_id
    )`;

  // Stock first, as in a sale, so that the two cannot deadlock.
  if (returned.size > 0) await returnStock(context, order, returned);
  await saveWithEntries(context, update, { payments, statuses: status ? [status] : [], points, at });
  return readOrder(context, order.id);
}
