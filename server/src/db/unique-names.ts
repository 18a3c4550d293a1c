import { fold, Refusal } from '@backoffice/core';
import { sql } from 'kysely';
import type { BrandContext } from '../http/context';

const refusals = {
  stores: 'store_name_taken',
  categories: 'category_name_taken',
  suppliers: 'supplier_name_taken',
  paymentMethods: 'method_name_taken',
} as const;

/** A name without its case or outer spaces. Accents still tell two names apart. */
export const caselessName = (name: string): string => name.trim().toLowerCase().toUpperCase();

/** A unique index would refuse the stored twins, so writers take turns instead. */
export const takeTurnsNaming = ({ db, brand }: Pick<BrandContext, 'db' | 'brand'>, table: keyof typeof refusals) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${`${brand.id} ${table}`}, 0))`.execute(db);

/**
 * Refuses a name that another record of the brand has or, for a payment method, of the request's store. Call it before
 * the write, with the `id` of a record being edited: that one may keep its name, since older data holds twins.
 */
export async function claimName(
  { db, brand, storeIds }: BrandContext,
  table: keyof typeof refusals,
  { id, name }: { id?: string; name?: string },
): Promise<void> {
  if (name === undefined) return;
  await takeTurnsNaming({ db, brand }, table);
  const candidates = await (table === 'paymentMethods'
    ? db.selectFrom(table).select(['id', 'name']).where('storeId', 'in', storeIds).execute()
    : db
        .selectFrom(table)
        .select(['id', 'name'])
        .where('brandId', '=', brand.id)
        .where('nameKey', '=', fold(name))
        .execute());
  const holders = candidates.filter((record) => caselessName(record.name) === caselessName(name));
  if (holders.length > 0 && !holders.some((holder) => holder.id === id))
    throw new Refusal(refusals[table], { field: 'name' });
}
