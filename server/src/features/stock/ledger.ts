import type { MovementReason } from '@backoffice/core';
import type Big from 'big.js';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/filters';
import type { BrandContext } from '../../http/context';

// Only this file writes on_hand, and always in the statement that writes the movement.

export interface StockChange {
  itemId: string;
  /** Negative takes from stock. */
  delta: Big.BigSource;
}

export interface Cause {
  reason: Extract<MovementReason, 'sale' | 'refund'>;
  /** The order. */
  refId: string;
  /** When it happened, if not now. */
  at?: string;
}

/**
 * Moves one store's stock, with one movement for each item however often the batch names it. A missing level starts at
 * zero, and an archived one is restored. Levels are locked in the order of their items' ids until the commit, so call
 * this late in a transaction.
 *
 * A sale dated before an item's latest count is already in that count: a count movement with the same `refId` offsets
 * it, and the level stays.
 */
export async function moveStock(
  { db, brand, memberId, now }: BrandContext,
  storeId: string,
  changes: readonly StockChange[],
  { reason, refId, at = now }: Cause,
): Promise<void> {
  if (changes.length === 0) return;
  const soldEarlierAt = reason === 'sale' && at < now ? at : null;
  await sql`
    with wanted as (
      select item_id, sum(delta) as delta
      from unnest(${changes.map(({ itemId }) => itemId)}::uuid[], ${changes.map(({ delta }) => String(delta))}::numeric[])
        as change (item_id, delta)
      group by item_id having sum(delta) <> 0
    ), moved as (
      insert into stock_items as level (brand_id, store_id, item_id, on_hand)
      select ${brand.id}::uuid, ${storeId}::uuid, item_id, delta from wanted order by item_id
      on conflict (item_id, store_id) do update set archived = false, on_hand = level.on_hand
        + case when ${soldEarlierAt}::timestamptz < level.counted_at then 0 else excluded.on_hand end
      returning id, brand_id, store_id, item_id, counted_at
    )
    insert into stock_movements (brand_id, store_id, stock_item_id, delta, reason, ref_id, member_id, at)
    select moved.brand_id, moved.store_id, moved.id, entry.delta, entry.reason, ${refId}::uuid, ${memberId}::uuid, entry.at
    from moved join wanted using (item_id), lateral (
      select wanted.delta, ${reason}::text as reason, ${at}::timestamptz as at
      union all
      select -wanted.delta, 'count', moved.counted_at where ${soldEarlierAt}::timestamptz < moved.counted_at
    ) as entry`.execute(db);
}

/** Locks levels in the order in which a sale does, so that no two writers wait for each other in a circle. */
export const lockedLevels = ({ db }: Pick<BrandContext, 'db'>) =>
  db
    .selectFrom('stockItems as level')
    .innerJoin('items', 'items.id', 'level.itemId')
    .select(['level.id', 'storeId', 'itemId', 'onHand', 'avgUnitCostMinor', 'countedAt', 'timesCounted', 'archived'])
    .select(['name', 'costPer'])
    .orderBy('storeId')
    .orderBy('itemId')
    .forNoKeyUpdate('level');

export const lockLevels = (context: BrandContext, stockItemIds: readonly string[]) =>
  lockedLevels(context).where(isAnyOf('level.id', stockItemIds)).execute();

export type LockedLevel = Awaited<ReturnType<typeof lockLevels>>[number];

export interface Movement {
  id?: string;
  stockItemId: string;
  delta: number;
  reason: MovementReason;
  /** A count that has one offsets another movement, and is no look at the shelf. */
  refId?: string;
  note?: string;
  at?: string;
}

/** Writes movements of locked levels, in this order. Stock that arrives restores an archived level. */
export async function writeMovements(
  { db, memberId, now }: BrandContext,
  movements: readonly Movement[],
  alsoWrite = sql`select`,
) {
  if (movements.length === 0) return;
  await sql`
    with also_written as (${alsoWrite}), entry as (
      select id, "stockItemId" as stock_item_id, delta, reason, "refId" as ref_id, note, coalesce(at, ${now}) as at, place
      from rows from (jsonb_to_recordset(${JSON.stringify(movements)})
        as (id uuid, "stockItemId" uuid, delta numeric, reason text, "refId" uuid, note text, at timestamptz)
      ) with ordinality as given (id, "stockItemId", delta, reason, "refId", note, at, place)
    ), net as (
      select stock_item_id, sum(delta) as delta, max(at) filter (where reason = 'count' and ref_id is null) as counted_at
      from entry group by stock_item_id
    ), moved as (
      update stock_items as level
      set on_hand = level.on_hand + net.delta, counted_at = greatest(level.counted_at, net.counted_at),
        times_counted = level.times_counted + (net.counted_at is not null)::integer,
        archived = level.archived and (net.delta <= 0 or net.counted_at is not null)
      from net where level.id = net.stock_item_id
    )
    insert into stock_movements (id, brand_id, store_id, stock_item_id, delta, reason, ref_id, note, member_id, at)
    select coalesce(entry.id, gen_random_uuid()), brand_id, store_id, stock_item_id, delta, reason, ref_id,
      coalesce(note, ''), ${memberId}::uuid, at
    from entry, lateral (select brand_id, store_id from stock_items where id = stock_item_id offset 0) as level
    order by place`.execute(db);
}
