import { randomUUID } from 'node:crypto';
import { quantityOfLots, Refusal, routes, type RouteInput } from '@backoffice/core';
import { isAnyOf } from '../../db/filters';
import type { MemberContext } from '../../http/context';
import { checkIds, idsIn } from '../../http/guard';
import { handle } from '../../http/handlers';
import { takeIntoStock } from './arrivals';
import { lockLevels, writeMovements, type LockedLevel } from './ledger';
import { addLevels } from './levels';

type Transfer = RouteInput<typeof routes.transferStock>;

/** The guard has checked only the store that sends. */
async function checkDestination(context: MemberContext, toStoreId: string): Promise<void> {
  await checkIds(context, 'stores', { toStoreId });
  const store = context.db.selectFrom('stores').select('archived').where('id', '=', toStoreId);
  if ((await store.executeTakeFirstOrThrow()).archived) throw new Refusal('store_shut', { field: 'toStoreId' });
}

/** The levels of both stores. The one that receives starts any that it lacks. */
async function lockBothSides(context: MemberContext, { fromStoreId, toStoreId, lines }: Transfer) {
  await checkIds(context, 'items', idsIn('lines', lines, 'itemId'));
  const itemIds = lines.map(({ itemId }) => itemId);
  await addLevels(
    context,
    toStoreId,
    itemIds.map((itemId) => ({ itemId })),
  );
  const held = await context.db
    .selectFrom('stockItems')
    .select('id')
    .where(isAnyOf('itemId', itemIds))
    .where(isAnyOf('storeId', [fromStoreId, toStoreId]))
    .execute();
  const levels = await lockLevels(
    context,
    held.map(({ id }) => id),
  );
  const sources = new Map(
    levels.filter(({ storeId }) => storeId === fromStoreId).map((level) => [level.itemId, level]),
  );
  const missing = itemIds.findIndex((itemId) => !sources.has(itemId));
  if (missing >= 0) throw new Refusal('item_not_stocked', { field: `lines.${missing}.itemId` });
  return { sources, targets: levels.filter(({ storeId }) => storeId === toStoreId) };
}

export const transferHandlers = [
  handle(routes.transferStock, async (context, transfer) => {
    await checkDestination(context, transfer.toStoreId);
    const { sources, targets } = await lockBothSides(context, transfer);
    const qtyOf = (level: LockedLevel) =>
      quantityOfLots(transfer.lines.filter(({ itemId }) => itemId === level.itemId)).toNumber();
    const lots = targets.map((level) => ({
      stockItemId: level.id,
      qty: qtyOf(level),
      unitCostMinor: sources.get(level.itemId)?.avgUnitCostMinor || null,
    }));
    const cause = { reason: 'transfer', refId: randomUUID(), note: transfer.note } as const;
    await writeMovements(
      context,
      [...sources.values()].map((level) => ({ ...cause, stockItemId: level.id, delta: -qtyOf(level) })),
    );
    await takeIntoStock(context, targets, { sourceId: cause.refId, lots }, cause);
    return { ...transfer, refId: cause.refId, at: context.now };
  }),
];
