import { Refusal, routes } from '@backoffice/core';
import { asMember } from '../../http/guard';
import { handleAnyCaller } from '../../http/handlers';
import { isTill } from '../../security/callers';
import { readBrand } from '../brands/brands';
import { hasStoreAt, isWorking } from '../members/placement';
import { readTill } from './tills';

export const ownTillHandler = handleAnyCaller(routes.getOwnTill, (request) => {
  if (!isTill(request.caller)) throw new Refusal('forbidden');
  const target = { kind: 'tills', id: request.caller.tillId } as const;
  return asMember(request, { permission: 'orders.sell', target, lock: 'none' }, async (context) => {
    const { db, brand, storeIds, now } = context;
    const till = await readTill(context, target.id);
    return {
      ...till,
      brandId: brand.id,
      brand: await readBrand(context),
      store: await db.selectFrom('stores').selectAll().where('id', '=', till.storeId).executeTakeFirstOrThrow(),
      employees: await db
        .selectFrom('memberships')
        .select(['id', 'name'])
        .where('brandId', '=', brand.id)
        .where(isWorking)
        .where(hasStoreAt(storeIds, now))
        .orderBy('searchKey')
        .execute(),
    };
  });
});
