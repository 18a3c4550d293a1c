import { customerSearchWords, phoneDigits, routes, type Customer, type Page } from '@backoffice/core';
import { sql } from 'kysely';
import { containing } from '../../db/filters';
import { jsonPageReader } from '../../db/json-pages';
import { decodeCursor, fetchPage } from '../../db/paging';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { customersWithPhones } from './phones';
import { customerColumns } from './rows';

const byName = { by: { nameKey: 'text', id: 'uuid' }, hidesLimit: true } as const;
const readPage = jsonPageReader<Customer>(customerColumns, byName);
const BEFORE_EVERYONE = ['', '00000000-0000-0000-0000-000000000000'];

const hasTrigram = (word: string) => /[\p{L}\d]{3}/u.test(word);
const mayBeWholePhone = (text: string) => !/\p{L}/u.test(text) && phoneDigits(text).length >= 7;

async function searchCustomers(
  context: MemberContext,
  { q, words, limit, cursor }: { q: string; words: string[]; limit: number; cursor?: string },
): Promise<Page<Customer>> {
  const [afterName, afterId] = cursor === undefined ? BEFORE_EVERYONE : decodeCursor(cursor, Object.values(byName.by));
  let found = sql`app.search_customers(
    ${words.map(containing)}, ${words.filter(hasTrigram).map(containing)}, ${afterName}, ${afterId}, ${limit + 1})`;
  if (mayBeWholePhone(q))
    found = sql`(
      select * from ${found}
      union select * from customers
      where id = any(${(await customersWithPhones(context, [q])).get(q)}) and (name_key, id) > (${afterName}, ${afterId})
      order by name_key, id limit ${limit + 1})`;
  return readPage(context.db, found, limit);
}

export const searchHandler = handle(routes.listCustomers, (context, { q = '', ...page }) => {
  const words = [...new Set(customerSearchWords(q))].sort((one, other) => other.length - one.length);
  if (words.length > 0) return searchCustomers(context, { q, words, ...page });
  const everyone = context.db.selectFrom('customers').select(customerColumns).where('brandId', '=', context.brand.id);
  return fetchPage(everyone, page, byName);
});
