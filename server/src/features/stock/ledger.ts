import type { MovementReason } from '@backoffice/core';
import type Big from 'big.js';
import { sql } from 'kysely';
import { notFound } from '../../db/rows';
import type { BrandContext } from '../../http/context';

// Only this file writes on_hand, and always in the statement that writes the movement.

export interface StockChange {
  itemId: string;
  /** Negative takes from stock. */
  delta: Big.BigSource;
}

export interface Cause {
  reason: Extract<MovementReason, 'sale' | 'refund' | 'purchase'>;
  /** The order or purchase order. */
  refId: string;
  /** When it happened, if not now. */
  at?: string;
}

/**
 * Moves one store's stock, with one movement for each item however often the batch names it. A missing level starts at
 * zero. Levels are locked in the order of their items' ids until the commit, so call this late in a transaction.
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
      on conflict (item_id, store_id) do update set on_hand = level.on_hand
        + case when ${soldEarlierAt}::timestamptz < level.counted_at then 0 else excluded.on_hand end
      returning id, brand_id, store_id, item_id, counted_at
    )
    insert into stock_movements (brand_id, store_id, stock_item_id, delta, reason, ref_id, member_id, at)
    select moved.brand_id, moved.store_id, moved.id, entry.delta, entry.reason, ${refId}::uuid, ${memberId}::uuid, entry.at
    from moved join wanted using (item_id), lateral (
      select wanted.delta, ${reason}::movement_reason as reason, ${at}::timestamptz as at
      union all
      select -wanted.delta, 'count', moved.counted_at where ${soldEarlierAt}::timestamptz < moved.counted_at
    ) as entry`.execute(db);
}

export type Adjustment = { note?: string } & (
  { reason: 'count'; counted: number } | { reason: 'waste' | 'correction'; delta: number }
);

/** Counts or corrects one level, and answers with the movement. A count's difference is taken under the level's lock. */
export async function adjustStock(
  { db, memberId, now }: BrandContext,
  stockItemId: string,
  adjustment: Adjustment,
): Promise<{ id: string; delta: number; userName: string | null }> {
  const [counted, delta, countedAt] =
    adjustment.reason === 'count' ? [adjustment.counted, null, now] : [null, adjustment.delta, null];
  const { rows } = await sql<{ id: string; delta: number; userName: string | null }>`
    with locked as (
      select id, coalesce(${delta}::numeric, ${counted}::numeric - on_hand) as delta
      from stock_items where id = ${stockItemId} for no key update
    ), moved as (
      update stock_items as level
      set on_hand = level.on_hand + locked.delta, counted_at = greatest(level.counted_at, ${countedAt}::timestamptz)
      from locked where level.id = locked.id
      returning level.id, level.brand_id, level.store_id, locked.delta
    )
    insert into stock_movements (brand_id, store_id, stock_item_id, delta, reason, note, member_id, at)
    select brand_id, store_id, id, delta, ${adjustment.reason}::movement_reason, ${adjustment.note ?? ''}::text,
      ${memberId}::uuid, ${now}::timestamptz
    from moved
    returning id, delta, (select name from memberships where memberships.id = member_id) as user_name`.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}
