import { sql } from 'kysely';
import type { BrandContext } from '../../http/context';
import { customersWithPhones, phoneTail } from './phones';
import { insertCustomer, type Contact } from './rows';

/** There may be no row to lock yet, so simultaneous orders take turns on the address itself. */
const lockAddress = ({ db, brand }: BrandContext, address: string) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${`${brand.id} ${address}`}, 0))`.execute(db);

/** Keeps the customer from being erased before their order is saved. */
const holdCustomer = ({ db, brand }: BrandContext, column: 'id' | 'email', value: string) =>
  db
    .selectFrom('customers')
    .select('id')
    .where('brandId', '=', brand.id)
    .where(column, '=', value)
    .orderBy('id')
    .limit(1)
    .forKeyShare()
    .executeTakeFirst();

async function findByEmail(context: BrandContext, email: string) {
  await lockAddress(context, email);
  return holdCustomer(context, 'email', email);
}

async function findByPhone(context: BrandContext, phone: string) {
  await lockAddress(context, phoneTail(phone));
  const id = (await customersWithPhones(context, [phone])).get(phone)?.[0];
  return id && holdCustomer(context, 'id', id);
}

/** The id of the customer with this email, else with this phone, else of a new one. Never changes a customer. */
export async function findOrAddCustomer(context: BrandContext, { name, phone, email }: Contact): Promise<string> {
  const found = (email && (await findByEmail(context, email))) || (phone && (await findByPhone(context, phone)));
  return (found || (await insertCustomer(context, { name, phone, email }))).id;
}
