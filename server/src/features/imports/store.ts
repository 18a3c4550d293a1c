import { isAnyOf } from '../../db/filters';
import type { MemberContext } from '../../http/context';

/** The one store that an import of products or stock names. */
export const storeOf = ({ db, storeIds }: MemberContext) =>
  db
    .selectFrom('stores')
    .select(['id', 'name', 'defaultTaxRatePct'])
    .where(isAnyOf('id', storeIds))
    .executeTakeFirstOrThrow();
