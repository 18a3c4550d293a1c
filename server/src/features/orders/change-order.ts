import {
  CANCELLED,
  changeInWorth,
  COMPLETED,
  Refusal,
  sumOfTenders,
  type FullOrder,
  type OrderChange,
} from '@backoffice/core';
import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';
import { recordActivity, type Deed } from '../activity/record';
import { drawerEntries, paymentEntries, saveWithEntries, unnumberedEntries, type ReplacedPayment } from './entries';
import { readOrder } from './reading';
import { findMethod } from './sale-checks';
import { takeBack } from './take-back';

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

function deedsOf(
  order: FullOrder,
  { status, tenders, voidedMinor, takenBackMinor = 0, returned }: OrderChange,
): Deed[] {
  const about = { recordType: 'order', recordId: order.id, storeId: order.storeId } as const;
  if (status === CANCELLED) return [{ ...about, kind: 'cancellation', amountMinor: order.totalMinor }];
  if (voidedMinor)
    return [{ ...about, kind: 'void', amountMinor: voidedMinor, newAmountMinor: tenders?.[0]?.amountMinor }];
  return takenBackMinor > 0 || returned ? [{ ...about, kind: 'refund', amountMinor: takenBackMinor }] : [];
}

/** Applies a change to a locked order, and answers with the order as it then is. */
export async function changeOrder(
  context: BrandContext,
  order: FullOrder,
  change: OrderChange,
  replaced?: ReplacedPayment,
): Promise<FullOrder> {
  const { now: at, brand } = context;
  const { status, reason: statusReason, tenders = [], voidedMinor = 0 } = change;
  const payments = tenders.length > 0 ? paymentEntries(tenders, await methodsOf(context, order.storeId), at) : [];
  const after = {
    ...order,
    status: status ?? order.status,
    paidMinor: order.paidMinor - voidedMinor + sumOfTenders(tenders, 'payment'),
    refundedMinor: order.refundedMinor + sumOfTenders(tenders, 'refund'),
  };
  const worth = order.customerId ? changeInWorth(order, after, brand.currency) : null;
  const update = sql`
    saved as (
      update orders set status = ${after.status}, paid_minor = ${after.paidMinor}, refunded_minor = ${after.refundedMinor},
        completed_at = coalesce(completed_at, ${status === COMPLETED ? at : null})
      where id = ${order.id} returning *
    )`;

  await recordActivity(context, deedsOf(order, change));
  const entries = { payments, statuses: status ? [status] : [], statusReason, worth, at, replaced };
  await saveWithEntries(context, update, at, [...unnumberedEntries(entries), ...drawerEntries(entries, context.now)]);
  // Stock after the customer, as in a sale, so that the two cannot deadlock.
  await takeBack(context, order, change);
  return readOrder(context, order.id);
}
