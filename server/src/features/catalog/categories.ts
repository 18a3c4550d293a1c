import { fold, Refusal, routes, type Category } from '@backoffice/core';
import { sql } from 'kysely';
import { refuseOn } from '../../db/errors';
import { fetchPage } from '../../db/paging';
import { hasChanges, nameKeyOf, notFound } from '../../db/rows';
import { claimName } from '../../db/unique-names';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';

const columns = ['id', 'brandId', 'name', 'sort'] as const;

const readCategory = ({ db }: MemberContext, id: string): Promise<Category> =>
  db.selectFrom('categories').select(columns).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const categoryHandlers = [
  handle(routes.listCategories, ({ db }, input) =>
    fetchPage(db.selectFrom('categories').select(columns).where('brandId', '=', input.brandId), input, {
      by: { sort: 'bigint', nameKey: 'text', id: 'uuid' },
    }),
  ),

  handle(routes.getCategory, (context, { id }) => readCategory(context, id)),

  handle(routes.createCategory, {
    async run(context, { brandId, name, sort }) {
      const { db } = context;
      await claimName(context, 'categories', { name });
      const afterTheLast = db
        .selectFrom('categories')
        .select(sql<number>`coalesce(max(sort) + 1, 0)`.as('sort'))
        .where('brandId', '=', brandId);
      return db
        .insertInto('categories')
        .values({ brandId, name, nameKey: fold(name), sort: sort ?? afterTheLast })
        .returning(columns)
        .executeTakeFirstOrThrow();
    },
    replay: readCategory,
  }),

  handle(routes.updateCategory, async (context, { id, ...changes }) => {
    await claimName(context, 'categories', { id, name: changes.name });
    return hasChanges(changes)
      ? context.db
          .updateTable('categories')
          .set({ ...changes, nameKey: nameKeyOf(changes.name) })
          .where('id', '=', id)
          .returning(columns)
          .executeTakeFirstOrThrow(notFound)
      : readCategory(context, id);
  }),

  handle(routes.deleteCategory, async ({ db }, { id }) => {
    await db
      .deleteFrom('categories')
      .where('id', '=', id)
      .execute()
      .catch(refuseOn('products_category_fkey', () => new Refusal('category_in_use')));
  }),
];
