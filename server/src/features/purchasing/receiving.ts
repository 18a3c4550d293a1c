import { randomUUID } from 'node:crypto';
import {
  lotsOfReceipt,
  planReceipt,
  planReceiptVoid,
  costOfReceipt,
  Refusal,
  routes,
  type PlannedReceipt,
  type ReceivedLine,
} from '@backoffice/core';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context';
import { checkIds, idsIn } from '../../http/guard';
import { handle } from '../../http/handlers';
import { recordActivity } from '../activity/record';
import { voidMark } from '../payments/authorship';
import { replaceArrival, takeIntoStock } from '../stock/arrivals';
import { lockLevels } from '../stock/ledger';
import { lockPurchaseOrder, readLines, readPurchaseOrder, setStatus } from './rows';

/** Writes the receipt, if anything arrived, and what it makes of the purchase order. */
async function savePlan(
  context: MemberContext,
  { id: purchaseOrderId, storeId }: { id: string; storeId: string },
  { received, lines, status }: PlannedReceipt,
  receipt: { id: string; at: string; replacesId?: string },
) {
  const { db, brand, memberId } = context;
  if (received.length > 0)
    await db
      .insertInto('purchaseReceipts')
      .values({ ...receipt, brandId: brand.id, storeId, purchaseOrderId, memberId, lines: JSON.stringify(received) })
      .execute();
  await sql`
    update purchase_lines set qty_received = received.qty
    from unnest(${lines.map((line) => line.id)}::uuid[], ${lines.map((line) => line.qtyReceived)}::numeric[])
      as received (id, qty)
    where purchase_lines.id = received.id and qty_received <> received.qty`.execute(db);
  return setStatus(context, purchaseOrderId, status);
}

async function markVoided(context: MemberContext, id: string, reason: string) {
  const receipt = await context.db
    .updateTable('purchaseReceipts')
    .set(voidMark(context, reason))
    .where('id', '=', id)
    .where('voidedAt', 'is', null)
    .returning(['purchaseOrderId', 'lines', 'at'])
    .$narrowType<{ lines: ReceivedLine[] }>()
    .executeTakeFirst();
  if (!receipt) throw new Refusal('already_voided');
  return receipt;
}

export const receivingHandlers = [
  handle(routes.receivePurchaseOrder, {
    async run(context, { id, lines }) {
      const order = await lockPurchaseOrder(context, id, 'receive');
      await checkIds(context, 'purchase_lines', idsIn('lines', lines, 'lineId'), order.storeId);
      const plan = planReceipt(await readLines(context, [id]), lines);
      const arrival = { sourceId: randomUUID(), lots: lotsOfReceipt(plan.lines, plan.received) };
      const saved = await savePlan(context, order, plan, { id: arrival.sourceId, at: context.now });
      // Every item of the order, since a correction may name one that this receipt left out.
      const levels = await lockLevels(
        context,
        plan.lines.map((line) => line.stockItemId),
      );
      await takeIntoStock(context, levels, arrival, { reason: 'purchase', refId: id });
      return saved;
    },
    replay: readPurchaseOrder,
  }),

  handle(routes.voidPurchaseReceipt, {
    async run(context, { id, reason: note, lines: meant = [] }) {
      const { purchaseOrderId: refId, lines: voided, at } = await markVoided(context, id, note);
      const order = await lockPurchaseOrder(context, refId);
      const { storeId } = order;
      await checkIds(context, 'purchase_lines', idsIn('lines', meant, 'lineId'), storeId);
      const lines = await readLines(context, [refId]);
      const plan = planReceiptVoid({ ...order, lines }, voided, meant);
      const correction = { sourceId: randomUUID(), lots: lotsOfReceipt(lines, plan.received) };
      const costMinor = costOfReceipt(lines, voided);
      await recordActivity(context, [
        { kind: 'void', recordType: 'purchase_order', recordId: refId, storeId, costMinor, note },
      ]);
      const saved = await savePlan(context, order, plan, { id: correction.sourceId, at, replacesId: id });
      await replaceArrival(context, id, correction, { refId, at, note });
      return saved;
    },
    replay: readPurchaseOrder,
  }),
];
