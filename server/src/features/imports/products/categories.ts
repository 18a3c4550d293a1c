import { randomUUID } from 'node:crypto';
import { fold } from '@backoffice/core';
import { caselessName, takeTurnsNaming } from '../../../db/unique-names';
import type { MemberContext } from '../../../http/context';
import { sql } from 'kysely';
import { saveInBatches } from '../batches';

/** Adds the missing categories after the others, in the order given. Answers with a way to each one's id. */
export async function findOrAddCategories(context: MemberContext, names: string[]) {
  const { db, brand } = context;
  await takeTurnsNaming(context, 'categories');
  const stored = await db
    .selectFrom('categories')
    .select(['id', 'name', 'sort'])
    .where('brandId', '=', brand.id)
    .orderBy('sort', 'desc')
    .execute();
  const ids = new Map(stored.map(({ id, name }) => [caselessName(name), id]));
  let sort = stored[0]?.sort ?? -1;
  const added = [...new Set(names)].flatMap((name) => {
    if (ids.has(caselessName(name))) return [];
    const id = randomUUID();
    ids.set(caselessName(name), id);
    return { id, name, nameKey: fold(name), sort: ++sort };
  });
  await saveInBatches(db, added, async (batch) => {
    await sql`
      insert into categories (brand_id, id, name, name_key, sort)
      select ${brand.id}::uuid, * from jsonb_to_recordset(${JSON.stringify(batch)})
        as (id uuid, name text, "nameKey" text, sort integer)`.execute(db);
  });
  return (name: string) => ids.get(caselessName(name));
}
