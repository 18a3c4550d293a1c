import Big from 'big.js';
import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';
import { adjustLevels, type Adjustment } from './adjustments';
import { lockLevels } from './ledger';

export interface Count {
  stockItemId: string;
  counted: number;
  /** When the shelf was looked at, if not now. */
  countedAt?: string;
}

export interface ComparedCount extends Required<Count> {
  /** What the ledger held when the shelf was looked at. */
  expected: number;
  difference: number;
  /** The level has a later count, which stands. */
  superseded: boolean;
}

/** Holds each count against the ledger as it stood at the time. */
export async function compareCounts({ db, now }: BrandContext, counts: readonly Count[]): Promise<ComparedCount[]> {
  const dated = counts.map(({ stockItemId, counted, countedAt = now }) => ({
    id: stockItemId,
    counted,
    earlier: countedAt < now ? countedAt : null,
  }));
  const { rows } = await sql<Omit<ComparedCount, 'difference'>>`
    select line.id as stock_item_id, counted, coalesce(earlier, ${now}) as counted_at,
      (earlier < level.counted_at) is true as superseded,
      on_hand - (select coalesce(sum(delta), 0) from stock_movements where stock_item_id = line.id and at > earlier)
        as expected
    from jsonb_to_recordset(${JSON.stringify(dated)}) as line (id uuid, counted numeric, earlier timestamptz),
      lateral (select on_hand, counted_at from stock_items where id = line.id offset 0) as level`.execute(db);
  return rows.map((row) => ({
    ...row,
    difference: row.superseded ? 0 : Big(row.counted).minus(row.expected).toNumber(),
  }));
}

/** Counts many levels, each named once. Whatever has moved since a level was looked at stays moved. */
export async function countLevels(
  context: BrandContext,
  counts: readonly Count[],
  note?: string,
): Promise<ComparedCount[]> {
  if (counts.length === 0) return [];
  const ids = counts.map(({ stockItemId }) => stockItemId);
  const levels = new Map((await lockLevels(context, ids)).map((level) => [level.id, level]));
  const compared = await compareCounts(context, counts);
  const adjustments = compared.flatMap(({ stockItemId, difference, countedAt, superseded }): Adjustment[] => {
    const level = levels.get(stockItemId);
    return level && !superseded ? [{ level, reason: 'count', delta: difference, at: countedAt, note }] : [];
  });
  await adjustLevels(context, adjustments);
  return compared;
}
