import { routes, type ComparedCount, type CountLine } from '@backoffice/core';
import Big from 'big.js';
import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';
import { checkIds, idsIn } from '../../http/guard';
import { handle } from '../../http/handlers';
import { adjustLevels, type Adjustment } from './adjustments';
import { lockLevels } from './ledger';

/** Holds each count against the ledger as it stood at the time. */
async function compareCounts({ db, now }: BrandContext, counts: readonly CountLine[]): Promise<ComparedCount[]> {
  const dated = counts.map(({ stockItemId, counted, countedAt = now }) => ({
    id: stockItemId,
    counted,
    earlier: countedAt < now ? countedAt : null,
  }));
  const { rows } = await sql<Omit<ComparedCount, 'difference'>>`
    select line.id as stock_item_id, name, unit, counted, coalesce(earlier, ${now}) as counted_at,
      (earlier < level.counted_at) is true as superseded,
      on_hand - (select coalesce(sum(delta), 0) from stock_movements where stock_item_id = line.id and at > earlier)
        as on_record
    from jsonb_to_recordset(${JSON.stringify(dated)}) as line (id uuid, counted numeric, earlier timestamptz),
      lateral (select item_id, on_hand, counted_at from stock_items where id = line.id offset 0) as level,
      lateral (select name, name_key, unit from items where id = item_id offset 0) as item
    order by name_key`.execute(db);
  return rows.map((row) => ({
    ...row,
    difference: row.superseded ? 0 : Big(row.counted).minus(row.onRecord).toNumber(),
  }));
}

/** Counts many levels, each named once. Whatever has moved since a level was looked at stays moved. */
export async function countLevels(
  context: BrandContext,
  counts: readonly CountLine[],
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

export const countHandlers = [
  handle(routes.getCountClock, ({ now }) => Promise.resolve({ now })),

  handle(routes.countStock, async (context, { storeId, lines, note, dryRun }) => {
    await checkIds(context, 'stock_items', idsIn('lines', lines, 'stockItemId'), storeId);
    return { lines: await (dryRun ? compareCounts(context, lines) : countLevels(context, lines, note)) };
  }),
];
