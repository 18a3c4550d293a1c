import { tillRights, type Till } from '@backoffice/core';
import type { Expression } from 'kysely';
import { logAccess, type AccessChange } from '../members/access-log';

export const tillAsLogged = (till: Pick<Till, 'storeId' | 'mayRefund'>) => ({
  role: 'staff' as const,
  storeIds: [till.storeId],
  definition: { permissions: tillRights(till) },
});

/** Ends the keys of the brand's tills that meet the condition. */
export async function stopTills(change: AccessChange, condition: Expression<boolean>): Promise<void> {
  const stopped = await change.db
    .updateTable('tills')
    .set({ keyHash: null, revokedAt: change.now })
    .where('brandId', '=', change.brandId)
    .where('revokedAt', 'is', null)
    .where(condition)
    .returning(['id', 'storeId', 'mayRefund'])
    .execute();
  for (const till of stopped) await logAccess(change, 'till_revoked', till.id, tillAsLogged(till), null);
}
