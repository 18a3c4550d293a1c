import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';
import { insertCustomer, keysOf, type Contact } from './rows';

/** The id of the customer with this email, else with this phone, else of a new one. Never changes a customer. */
export async function findOrAddCustomer(context: BrandContext, { name, phone, email }: Contact): Promise<string> {
  const { db, brand } = context;
  const ways = [
    ['email', email],
    ['phoneDigits', keysOf({ name, phone }).phoneDigits],
  ] as const;
  for (const [column, value] of ways) {
    if (!value) continue;
    // There may be no row to lock yet, so simultaneous orders take turns on the address itself.
    await sql`select pg_advisory_xact_lock(hashtextextended(${`${brand.id} ${value}`}, 0))`.execute(db);
    const found = await db
      .selectFrom('customers')
      .select('id')
      .where('brandId', '=', brand.id)
      .where(column, '=', value)
      .orderBy('id')
      .limit(1)
      .forKeyShare()
      .executeTakeFirst();
    if (found) return found.id;
  }
  return (await insertCustomer(context, { name, phone, email })).id;
}
