import { costOfLots } from '@backoffice/core';
import type { BrandContext } from '../../http/context';
import { insertActivity, type Deed } from '../activity/record';
import { writeMovements, type LockedLevel, type Movement } from './ledger';

export interface Adjustment extends Pick<Movement, 'id' | 'delta' | 'note' | 'at'> {
  level: LockedLevel;
  reason: 'count' | 'waste' | 'correction';
}

function deedOf({ level, reason, delta: qty, note }: Adjustment): Deed {
  const { id: recordId, storeId, avgUnitCostMinor: unitCostMinor, costPer } = level;
  const costMinor = unitCostMinor === 0 ? null : costOfLots([{ qty, unitCostMinor, costPer }]);
  const kind = reason === 'count' ? 'count_difference' : reason;
  return { kind, recordType: 'stock_item', recordId, storeId, qty, costMinor, note };
}

/** Writes counts, waste and corrections to the ledger, and those that change a level to the activity list. */
export const adjustLevels = (context: BrandContext, adjustments: readonly Adjustment[]): Promise<void> =>
  writeMovements(
    context,
    adjustments.map(({ level, ...movement }) => ({ ...movement, stockItemId: level.id })),
    insertActivity(context, adjustments.filter(({ delta }) => delta !== 0).map(deedOf)),
  );
