import { planVoid, type FullOrder, type WantedVoid } from '@backoffice/core';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { voidMark } from '../payments/authorship';
import { changeOrder, checkMethod, lockOrder } from './change-order';
import { cashNoteOf, type ReplacedPayment } from './entries';

/** Marks a payment as voided, and its cash entry if it has one. */
async function markVoided(
  context: MemberContext,
  order: FullOrder,
  id: string,
  reason: string,
): Promise<ReplacedPayment> {
  const { db } = context;
  const mark = voidMark(context, reason);
  const { at, originalAt, amountMinor, type } = await db
    .updateTable('payments')
    .from('paymentMethods')
    .set(mark)
    .where('payments.id', '=', id)
    .whereRef('paymentMethods.id', '=', 'methodId')
    .returning(['at', 'originalAt', 'amountMinor', 'type'])
    .executeTakeFirstOrThrow();
  if (type !== 'cash') return { id, placeAt: originalAt ?? at, placeSeq: null };

  // Two entries that agree in all this are alike to the drawer, so either will do.
  const itsEntry = db
    .selectFrom('cashEntries')
    .select('id')
    .where((where) =>
      where.and({ storeId: order.storeId, at, placeAt: originalAt ?? at, kind: 'sale_cash', amountMinor }),
    )
    .where('note', '=', cashNoteOf(order.number))
    .where('voidedAt', 'is', null)
    .limit(1);
  const place = await db
    .updateTable('cashEntries')
    .set(mark)
    .where('id', '=', itsEntry)
    .returning(['placeAt', 'placeSeq'])
    .executeTakeFirstOrThrow();
  return { id, ...place };
}

export async function voidPayment(
  context: MemberContext,
  { id, reason, ...meant }: WantedVoid & { id: string },
): Promise<FullOrder> {
  const { orderId } = await context.db
    .selectFrom('payments')
    .select('orderId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const order = await lockOrder(context, orderId);
  const payment = order.payments.find((candidate) => candidate.id === id);
  if (!payment) throw notFound();
  if (meant.methodId) await checkMethod(context, order.storeId, meant.methodId, [payment.methodId]);
  const change = planVoid(order, payment, meant);
  return changeOrder(context, order, change, await markVoided(context, order, id, reason));
}
