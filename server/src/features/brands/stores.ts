import { randomBytes } from 'node:crypto';
import { defaultOrderFlow, fold, routes, type Store } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf, matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { hasChanges, nameKeyOf, notFound } from '../../db/rows';
import { claimName } from '../../db/unique-names';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';

const FIRST_PAYMENT_METHOD = { en: 'Cash', es: 'Efectivo' };

const stores = ({ db, publicUrl }: MemberContext) =>
  db
    .selectFrom('stores')
    .selectAll()
    .select(sql<string>`${`${publicUrl}/menu/`} || public_slug`.as('menuUrl'));

// Chains number their stores, and "Shop 2" belongs before "Shop 10".
const paddedName = sql<string>`
  regexp_replace(regexp_replace(name_key, '([0-9]+)', '00000\\1', 'g'), '0*([0-9]{6,})', '\\1', 'g')`;

const readStore = (context: MemberContext, id: string): Promise<Store> =>
  stores(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

// The random end keeps one brand from learning or taking another's address.
const slugFor = (name: string) =>
  [
    ...(fold(name)
      .slice(0, 40)
      .match(/[a-z0-9]+/g) ?? []),
    randomBytes(5).toString('hex'),
  ].join('-');

export const storeHandlers = [
  handle(routes.listStores, (context, input) => {
    const listed = stores(context)
      .select(paddedName.as('paddedName'))
      .where(isAnyOf('id', context.storeIds))
      .where(matches('nameKey', input.q));
    return fetchPage(context.db.selectFrom(listed.as('listed')).selectAll(), input, {
      by: { paddedName: 'text', id: 'uuid' },
    });
  }),

  handle(routes.getStore, (context, { id }) => readStore(context, id)),

  handle(routes.createStore, {
    async run(context, fields) {
      const { db, language } = context;
      await claimName(context, 'stores', fields);
      const { id } = await db
        .insertInto('stores')
        .values({
          ...fields,
          nameKey: fold(fields.name),
          publicSlug: slugFor(fields.name),
          orderFlow: defaultOrderFlow,
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      await db
        .insertInto('paymentMethods')
        .values({ brandId: fields.brandId, storeId: id, name: FIRST_PAYMENT_METHOD[language], type: 'cash' })
        .execute();
      return readStore(context, id);
    },
    replay: readStore,
  }),

  handle(routes.updateStore, async (context, { id, ...changes }) => {
    await claimName(context, 'stores', { id, name: changes.name });
    if (hasChanges(changes))
      await context.db
        .updateTable('stores')
        .set({ ...changes, nameKey: nameKeyOf(changes.name) })
        .where('id', '=', id)
        .execute();
    return readStore(context, id);
  }),
];
