import { Refusal, routes, type Store } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf, matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { hasChanges, nameKeyOf, notFound } from '../../db/rows';
import { claimName } from '../../db/unique-names';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { addStore } from './new-store';
import { windDown } from './shutting';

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

export const storeHandlers = [
  handle(routes.listStores, (context, { archived = false, ...input }) => {
    const listed = stores(context)
      .select(paddedName.as('paddedName'))
      .where(isAnyOf('id', context.storeIds))
      .where(matches('nameKey', input.q))
      .$if(archived !== 'any', (some) => some.where('archived', '=', archived === true));
    return fetchPage(context.db.selectFrom(listed.as('listed')).selectAll(), input, {
      by: { paddedName: 'text', id: 'uuid' },
    });
  }),

  handle(routes.getStore, (context, { id }) => readStore(context, id)),

  handle(routes.createStore, {
    run: async (context, fields) => readStore(context, await addStore(context, fields)),
    replay: readStore,
  }),

  handle(routes.updateStore, async (context, { id, ...changes }) => {
    const wasShut = (await readStore(context, id)).archived;
    const { archived: isShut = wasShut, ...details } = changes;
    if (wasShut && isShut && hasChanges(details)) throw new Refusal('store_shut');
    if (isShut && !wasShut) await windDown(context, id);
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
