import { averageCostAfter, planReceipt, routes, type PlannedReceipt } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/filters';
import type { MemberContext } from '../../http/context';
import { checkIds, idsIn } from '../../http/guard';
import { handle } from '../../http/handlers';
import { writeMovements } from '../stock/ledger';
import { lockPurchaseOrder, readLines, readPurchaseOrder, setStatus } from './rows';

async function takeIntoStock(context: MemberContext, id: string, arrivals: PlannedReceipt['arrivals']): Promise<void> {
  const stockItemIds = arrivals.map((arrival) => arrival.stockItemId);
  // In the ledger's order, so that a receipt and a sale never wait for each other in a circle.
  const levels = await context.db
    .selectFrom('stockItems')
    .select(['id', 'itemId', 'onHand', 'avgUnitCostMinor'])
    .where(isAnyOf('id', stockItemIds))
    .orderBy('itemId')
    .forNoKeyUpdate()
    .execute();
  const arrivalsAt = (level: { id: string }) => arrivals.filter((arrival) => arrival.stockItemId === level.id);
  await sql`
    update stock_items set avg_unit_cost_minor = average.cost
    from unnest(
      ${levels.map((level) => level.id)}::uuid[],
      ${levels.map((level) => averageCostAfter(level, arrivalsAt(level)))}::bigint[]
    ) as average (id, cost)
    where stock_items.id = average.id`.execute(context.db);
  await writeMovements(
    context,
    arrivals.map(({ stockItemId, qty }) => ({ stockItemId, delta: qty, reason: 'purchase', refId: id })),
  );
}

export const receivingHandlers = [
  handle(routes.receivePurchaseOrder, {
    async run(context, { id, lines: receipt }) {
      const storeId = await lockPurchaseOrder(context, id, 'receive');
      await checkIds(context, 'purchase_lines', idsIn('lines', receipt, 'lineId'), storeId);
      const { arrivals, lines, status } = planReceipt(await readLines(context, [id]), receipt);
      await sql`
        update purchase_lines set qty_received = received.qty
        from unnest(${lines.map((line) => line.id)}::uuid[], ${lines.map((line) => line.qtyReceived)}::numeric[])
          as received (id, qty)
        where purchase_lines.id = received.id and qty_received <> received.qty`.execute(context.db);
      await takeIntoStock(context, id, arrivals);
      return setStatus(context, id, status);
    },
    replay: readPurchaseOrder,
  }),
];
