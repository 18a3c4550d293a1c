import { fold, itemKey, Refusal } from '@backoffice/core';
import Big from 'big.js';
import { sql } from 'kysely';
import { refuseOn } from '../../../db/errors';
import type { MemberContext } from '../../../http/context';
import { adjustLevels, type Adjustment } from '../../stock/adjustments';
import { findOrAddItems } from '../../stock/items';
import { lockLevels } from '../../stock/ledger';
import { addLevels, changeLevels } from '../../stock/levels';
import { saveInBatches } from '../batches';
import { changedFields } from '../plan';
import type { StockFigures } from '../reading/item-rows';
import { isCount } from './is-count';
import type { StockStep } from './plan';

/** Adds levels that the store lacks, and any items that the brand lacks. Answers with each name's item id. */
export async function startLevels(
  context: MemberContext,
  storeId: string,
  wanted: (StockFigures & { name: string })[],
) {
  const items = await findOrAddItems(
    context,
    wanted.map(({ name, unit = 'pcs', costPer }) => ({ name, unit, costPer })),
  );
  const levels = wanted.flatMap(({ unit, onHand, reorderLevel, avgUnitCostMinor }, index) => {
    const item = items[index];
    return item && (unit ?? item.unit) === item.unit ? { itemId: item.id, onHand, reorderLevel, avgUnitCostMinor } : [];
  });
  // Someone has added one of them by hand at this very moment.
  if ((await addLevels(context, storeId, levels)).length < wanted.length) throw new Refusal('import_changed');
  return new Map(wanted.map(({ name }, index) => [name, items[index]?.id]));
}

async function renameItems({ db }: MemberContext, steps: StockStep[]): Promise<void> {
  if (steps.length === 0) return;
  const names = steps.map(({ item, name }) => ({ id: item?.id, name, matchKey: itemKey(name), nameKey: fold(name) }));
  await sql`
    update items set name = given.name, match_key = "matchKey", name_key = "nameKey"
    from jsonb_to_recordset(${JSON.stringify(names)}) as given (id uuid, name text, "matchKey" text, "nameKey" text)
    where items.id = given.id`
    .execute(db)
    .catch(refuseOn('items_name_key', () => new Refusal('import_changed')));
}

async function changeStored(context: MemberContext, storeId: string, steps: StockStep[]): Promise<void> {
  const changing = (...fields: string[]) =>
    steps.filter((step) => changedFields(step).some((field) => fields.includes(field)));
  const levelOf = ({ item, after }: StockStep) => ({ ...after, id: item?.levelId ?? '' });
  await renameItems(context, changing('name'));
  await changeLevels(context, changing('reorderLevel', 'avgUnitCostMinor').map(levelOf));

  const counted = new Map(changing('onHand').map((step) => [levelOf(step).id, step.after.onHand]));
  const adjustments = (await lockLevels(context, [...counted.keys()])).map((level): Adjustment => {
    const onHand = counted.get(level.id) ?? level.onHand;
    const reason = isCount(context, storeId, onHand) ? 'count' : 'correction';
    return { level, reason, delta: Big(onHand).minus(level.onHand).toNumber() };
  });
  await adjustLevels(context, adjustments);
}

export async function saveLevels(context: MemberContext, storeId: string, steps: StockStep[]): Promise<void> {
  // In the order in which a sale locks its levels.
  const stored = steps
    .filter(({ before }) => before)
    .sort((one, other) => ((one.item?.id ?? '') < (other.item?.id ?? '') ? -1 : 1));
  await saveInBatches(context.db, stored, (batch) => changeStored(context, storeId, batch));
  const added = steps.flatMap(({ before, after, costPer }) => (before ? [] : { ...after, costPer }));
  await saveInBatches(context.db, added, (batch) => startLevels(context, storeId, batch));
}
