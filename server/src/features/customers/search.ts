import { customerSearchWords, routes } from '@backoffice/core';
import { sql, type Selectable } from 'kysely';
import { containing } from '../../db/filters';
import { decodeCursor, fetchPage } from '../../db/paging';
import type { DB } from '../../db/tables';
import { handle } from '../../http/handlers';
import { customerColumns } from './rows';

const byName = { by: { nameKey: 'text', id: 'uuid' } } as const;
const BEFORE_EVERYONE = ['', '00000000-0000-0000-0000-000000000000'];

const hasTrigram = (word: string) => /[\p{L}\d]{3}/u.test(word);

export const searchHandler = handle(routes.listCustomers, ({ db, brand }, { q = '', ...page }) => {
  const words = [...new Set(customerSearchWords(q))].sort((one, other) => other.length - one.length);
  if (words.length === 0)
    return fetchPage(db.selectFrom('customers').select(customerColumns).where('brandId', '=', brand.id), page, byName);

  const [afterName, afterId] =
    page.cursor === undefined ? BEFORE_EVERYONE : decodeCursor(page.cursor, Object.values(byName.by));
  const found = sql<Selectable<DB['customers']>>`app.search_customers(
    ${words.map(containing)}, ${words.filter(hasTrigram).map(containing)}, ${afterName}, ${afterId}, ${page.limit + 1})`;
  return fetchPage(db.selectFrom(found.as('found')).select(customerColumns), page, { ...byName, hidesLimit: true });
});
