import { itemKey } from '@backoffice/core';
import { isAnyOf } from '../../../db/filters';
import type { MemberContext } from '../../../http/context';
import { keysIn } from '../matching';

type Keys = (string | null | undefined)[];

/** The brand's items with these ids or names, each with its level in the store, if it has one. */
export const storedItems = (
  { db, brand }: MemberContext,
  storeId: string,
  { ids, names }: { ids: Keys; names: Keys },
) =>
  db
    .selectFrom('items')
    .leftJoinLateral(
      (outer) =>
        outer
          .selectFrom('stockItems')
          .select(['stockItems.id', 'onHand', 'reorderLevel', 'avgUnitCostMinor', 'archived'])
          .whereRef('itemId', '=', 'items.id')
          .where('storeId', '=', storeId)
          .limit(1)
          .as('level'),
      (join) => join.onTrue(),
    )
    .select(['items.id', 'name', 'unit', 'costPer'])
    .select(['level.id as levelId', 'onHand', 'reorderLevel', 'avgUnitCostMinor', 'archived'])
    .where('items.brandId', '=', brand.id)
    .where(({ or }) => or([isAnyOf('items.id', keysIn(ids)), isAnyOf('matchKey', keysIn(names, itemKey))]))
    .execute();

export type StoredItem = Awaited<ReturnType<typeof storedItems>>[number];
