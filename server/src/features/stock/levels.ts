import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';
import { writeMovements, type Movement } from './ledger';

interface LevelSettings {
  reorderLevel?: number;
  /** For `costPer` units. Zero is an unknown cost. */
  avgUnitCostMinor?: number;
}

/** Starts a store's levels, with any opening stock as a count. Answers with those added: one that exists is left alone. */
export async function addLevels(
  context: BrandContext,
  storeId: string,
  levels: readonly (LevelSettings & { itemId: string; onHand?: number })[],
): Promise<{ id: string; itemId: string }[]> {
  if (levels.length === 0) return [];
  const { rows: added } = await sql<{ id: string; itemId: string }>`
    insert into stock_items (brand_id, store_id, item_id, reorder_level, avg_unit_cost_minor, counted_at)
    select ${context.brand.id}::uuid, ${storeId}::uuid, "itemId", coalesce("reorderLevel", 0),
      coalesce("avgUnitCostMinor", 0), case when "onHand" is not null then ${context.now}::timestamptz end
    from jsonb_to_recordset(${JSON.stringify(levels)})
      as ("itemId" uuid, "reorderLevel" numeric, "avgUnitCostMinor" bigint, "onHand" numeric)
    order by "itemId"
    on conflict (item_id, store_id) do nothing
    returning id, item_id`.execute(context.db);
  const openingStock = new Map(levels.map(({ itemId, onHand }) => [itemId, onHand]));
  const counts = added.flatMap(({ id, itemId }): Movement[] => {
    const delta = openingStock.get(itemId);
    return delta ? [{ stockItemId: id, delta, reason: 'count' }] : [];
  });
  await writeMovements(context, counts);
  return added;
}

/** Sets reorder levels and average costs, of levels named once each. What is left out stays. */
export async function changeLevels({ db }: BrandContext, changes: readonly (LevelSettings & { id: string })[]) {
  if (changes.length === 0) return;
  await sql`
    with locked as (
      select level.*, "reorderLevel" as new_level, "avgUnitCostMinor" as new_cost
      from jsonb_to_recordset(${JSON.stringify(changes)}) as change (id uuid, "reorderLevel" numeric, "avgUnitCostMinor" bigint)
      join stock_items as level using (id)
      order by store_id, item_id for no key update of level
    ), entered as (
      insert into cost_changes (brand_id, store_id, stock_item_id, entered_cost_minor, on_hand, avg_unit_cost_minor,
        counted_at, times_counted)
      select brand_id, store_id, id, new_cost, on_hand, avg_unit_cost_minor, counted_at, times_counted
      from locked where new_cost <> avg_unit_cost_minor
    )
    update stock_items as level
    set reorder_level = coalesce(new_level, locked.reorder_level),
      avg_unit_cost_minor = coalesce(new_cost, locked.avg_unit_cost_minor)
    from locked where level.id = locked.id`.execute(db);
}
