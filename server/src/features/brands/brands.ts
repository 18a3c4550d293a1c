import { Refusal, routes, type Brand } from '@backoffice/core';
import { refuseOn } from '../../db/errors';
import { hasChanges } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';

export const readBrand = ({ db, brand }: MemberContext): Promise<Brand> =>
  db.selectFrom('brands').selectAll().where('id', '=', brand.id).executeTakeFirstOrThrow();

export const refuseUnknownTimezone = refuseOn(
  'brands_timezone_known',
  () => new Refusal('timezone_unknown', { field: 'timezone' }),
);

async function holdsAmounts({ db, brand }: MemberContext): Promise<boolean> {
  for (const table of ['products', 'stockItems', 'cashEntries'] as const) {
    if (await db.selectFrom(table).select('id').where('brandId', '=', brand.id).limit(1).executeTakeFirst())
      return true;
  }
  return false;
}

export const brandHandlers = [
  handle(routes.getBrand, readBrand),

  handle(routes.updateBrand, async (context, { id, ...changes }) => {
    const changesCurrency = changes.currency !== undefined && changes.currency !== context.brand.currency;
    if (changesCurrency && (await holdsAmounts(context))) throw new Refusal('currency_fixed', { field: 'currency' });
    if (hasChanges(changes))
      await context.db.updateTable('brands').set(changes).where('id', '=', id).execute().catch(refuseUnknownTimezone);
    return readBrand(context);
  }),
];
