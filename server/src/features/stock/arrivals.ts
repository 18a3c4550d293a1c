import { averageCostAfter, quantityOfLots } from '@backoffice/core';
import type Big from 'big.js';
import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';
import { lockLevels, writeMovements, type LockedLevel, type Movement } from './ledger';

interface CostedLot {
  qty: number;
  /** Null where it is unknown. */
  unitCostMinor: number | null;
}

/** Stock that comes in at a cost. */
export interface Arrival {
  /** The receipt or transfer. */
  sourceId: string;
  lots: (CostedLot & { stockItemId: string })[];
}

type LevelState = Pick<LockedLevel, 'onHand' | 'avgUnitCostMinor' | 'countedAt' | 'timesCounted'>;

/** With the level as the change found it. */
interface CostChange extends LevelState {
  seq: number;
  stockItemId: string;
  sourceId: string | null;
  lots: CostedLot[];
  enteredCostMinor: number | null;
}

const lotsAt = ({ id }: LockedLevel, { lots }: Arrival): CostedLot[] =>
  lots.filter(({ stockItemId }) => stockItemId === id).map(({ qty, unitCostMinor }) => ({ qty, unitCostMinor }));

/** A lot of unknown cost leaves the average as it is. */
const averageWith = (level: LevelState, lots: CostedLot[]): number =>
  averageCostAfter(
    level,
    lots.flatMap(({ qty, unitCostMinor }) => (unitCostMinor === null ? [] : [{ qty, unitCostMinor }])),
  );

/** Adds lots to locked levels and their averages. A level that gets none keeps a place for a later correction. */
export async function takeIntoStock(
  context: BrandContext,
  levels: readonly LockedLevel[],
  arrival: Arrival,
  cause: Pick<Movement, 'reason' | 'refId' | 'note'>,
): Promise<void> {
  const changes = levels.map((level) => {
    const lots = lotsAt(level, arrival);
    return { id: level.id, lots, average: averageWith(level, lots) };
  });
  await sql`
    with change as (
      select * from jsonb_to_recordset(${JSON.stringify(changes)}) as (id uuid, lots jsonb, average bigint)
    ), noted as (
      insert into cost_changes (brand_id, store_id, stock_item_id, source_id, lots, on_hand, avg_unit_cost_minor,
        counted_at, times_counted)
      select brand_id, store_id, change.id, ${arrival.sourceId}::uuid, lots, on_hand, avg_unit_cost_minor, counted_at,
        times_counted
      from change, lateral (select * from stock_items where id = change.id offset 0) as level
    )
    update stock_items set avg_unit_cost_minor = average
    from change where stock_items.id = change.id and stock_items.id = any (${levels.map(({ id }) => id)})`.execute(
    context.db,
  );
  await writeMovements(
    context,
    changes
      .filter(({ lots }) => lots.length > 0)
      .map(({ id, lots }) => ({ ...cause, stockItemId: id, delta: quantityOfLots(lots).toNumber() })),
  );
}

/** Each level's changes from an arrival on, oldest first. */
async function readChangesSince({ db }: BrandContext, sourceId: string): Promise<CostChange[]> {
  const { rows } = await sql<CostChange>`
    select later.* from cost_changes as own,
      lateral (select * from cost_changes where stock_item_id = own.stock_item_id and seq >= own.seq offset 0) as later
    where own.source_id = ${sourceId}
    order by later.seq`.execute(db);
  return rows;
}

/** One level as it would be had the correction arrived, at `cause.at`, in place of the original. */
function rework(level: LockedLevel, original: CostChange, later: CostChange[], correction: Arrival, cause: Replacing) {
  const isCountedSince = ({ timesCounted, countedAt }: LevelState) =>
    timesCounted > original.timesCounted && countedAt !== null && countedAt >= cause.at;
  const lots = lotsAt(level, correction);
  const [taken, given] = [quantityOfLots(original.lots), quantityOfLots(lots)];
  const shift = given.minus(taken);

  let average = averageWith(original, lots);
  const changes: CostChange[] = [{ ...original, sourceId: correction.sourceId, lots }];
  for (const change of later) {
    const onHand = isCountedSince(change) ? change.onHand : shift.plus(change.onHand).toNumber();
    const found = { ...change, onHand, avgUnitCostMinor: average };
    changes.push(found);
    average = change.enteredCostMinor ?? averageWith(found, change.lots);
  }

  const movement = (delta: Big): Movement => ({
    ...cause,
    stockItemId: level.id,
    reason: 'purchase',
    delta: delta.toNumber(),
  });
  const movements = [movement(taken.neg()), movement(given)];
  if (level.countedAt && isCountedSince(level))
    movements.push({ ...movement(shift.neg()), reason: 'count', at: level.countedAt });
  return { id: level.id, average, changes, movements: movements.filter(({ delta }) => delta !== 0) };
}

type Replacing = Required<Pick<Movement, 'refId' | 'note' | 'at'>>;

/**
 * Puts a correction, which may be empty, in the place of a receipt, and works out every average since again. Where a
 * level has been counted since, a count movement offsets the change.
 */
export async function replaceArrival(context: BrandContext, sourceId: string, correction: Arrival, cause: Replacing) {
  const { db } = context;
  const places = await db.selectFrom('costChanges').select('stockItemId').where('sourceId', '=', sourceId).execute();
  const levels = await lockLevels(
    context,
    places.map(({ stockItemId }) => stockItemId),
  );
  const since = await readChangesSince(context, sourceId);
  const reworked = levels.flatMap((level) => {
    const [original, ...later] = since.filter(({ stockItemId }) => stockItemId === level.id);
    return original ? [rework(level, original, later, correction, cause)] : [];
  });
  const changes = reworked.flatMap((level) => level.changes);
  await sql`
    with rewritten as (
      update cost_changes
      set source_id = "sourceId", lots = found.lots, on_hand = "onHand", avg_unit_cost_minor = "avgUnitCostMinor"
      from jsonb_to_recordset(${JSON.stringify(changes)})
        as found (seq bigint, "sourceId" uuid, lots jsonb, "onHand" numeric, "avgUnitCostMinor" bigint)
      where cost_changes.seq = found.seq and cost_changes.seq = any (${changes.map(({ seq }) => seq)})
    )
    update stock_items set avg_unit_cost_minor = average
    from unnest(${reworked.map(({ id }) => id)}::uuid[], ${reworked.map(({ average }) => average)}::bigint[])
      as level (id, average)
    where stock_items.id = level.id`.execute(db);
  await writeMovements(
    context,
    reworked.flatMap(({ movements }) => movements),
  );
}
