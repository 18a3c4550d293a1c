import { isCurrentMoney, Refusal, routes, type Brand } from '@backoffice/core';
import { sql } from 'kysely';
import { refuseOn } from '../../db/errors';
import { liftDeadline } from '../../db/query-builder';
import { hasChanges } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';

export const readBrand = ({ db, brand }: MemberContext): Promise<Brand> =>
  db.selectFrom('brands').selectAll().where('id', '=', brand.id).executeTakeFirstOrThrow();

export const refuseUnknownTimezone = refuseOn(
  'brands_timezone_known',
  () => new Refusal('timezone_unknown', { field: 'timezone' }),
);

async function hasAny(
  { db, brand }: MemberContext,
  tables: ('products' | 'stockItems' | 'cashEntries' | 'orders')[],
): Promise<boolean> {
  for (const table of tables) {
    if (await db.selectFrom(table).select('id').where('brandId', '=', brand.id).limit(1).executeTakeFirst())
      return true;
  }
  return false;
}

export const brandHandlers = [
  handle(routes.getBrand, readBrand),

  handle(routes.updateBrand, async (context, { id, ...changes }) => {
    const { currency = context.brand.currency } = changes;
    const changesCurrency = currency !== context.brand.currency;
    if (changesCurrency && !isCurrentMoney(currency)) throw new Refusal('currency_not_current', { field: 'currency' });
    if (changesCurrency && (await hasAny(context, ['products', 'stockItems', 'cashEntries'])))
      throw new Refusal('currency_fixed', { field: 'currency' });
    // A new timezone has every day's totals worked out again.
    if (changes.timezone) await liftDeadline(context.db);
    if (hasChanges(changes))
      await context.db.updateTable('brands').set(changes).where('id', '=', id).execute().catch(refuseUnknownTimezone);
    return readBrand(context);
  }),

  handle(routes.deleteBrand, async (context, { id }) => {
    const { db, memberId } = context;
    if (await hasAny(context, ['orders'])) throw new Refusal('brand_has_orders');
    const colleague = await db
      .selectFrom('memberships')
      .select('id')
      .where('brandId', '=', id)
      .where('status', '=', 'active')
      .where('id', '!=', memberId)
      .limit(1)
      .executeTakeFirst();
    if (colleague) throw new Refusal('brand_has_members');
    await liftDeadline(db);
    await sql`select app.erase_own_brand()`.execute(db);
  }),
];
