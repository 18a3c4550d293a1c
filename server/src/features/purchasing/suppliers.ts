import { fold, Refusal, routes, type Supplier } from '@backoffice/core';
import { refuseOn } from '../../db/errors';
import { matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { hasChanges, nameKeyOf, notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';

/** The key sees every store's purchase orders, which the caller may not. */
export const SUPPLIER_KEY = 'purchase_orders_supplier_fkey';

const suppliers = ({ db, brand }: MemberContext) =>
  db.selectFrom('suppliers').selectAll().where('brandId', '=', brand.id);

const readSupplier = (context: MemberContext, id: string): Promise<Supplier> =>
  suppliers(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const supplierHandlers = [
  handle(routes.listSuppliers, (context, { q, ...page }) =>
    fetchPage(suppliers(context).where(matches('nameKey', q)), page, { by: { nameKey: 'text', id: 'uuid' } }),
  ),

  handle(routes.getSupplier, (context, { id }) => readSupplier(context, id)),

  handle(routes.createSupplier, {
    run: ({ db }, fields) =>
      db
        .insertInto('suppliers')
        .values({ ...fields, nameKey: fold(fields.name) })
        .returningAll()
        .executeTakeFirstOrThrow(),
    replay: readSupplier,
  }),

  handle(routes.updateSupplier, (context, { id, ...changes }) => {
    if (!hasChanges(changes)) return readSupplier(context, id);
    return context.db
      .updateTable('suppliers')
      .set({ ...changes, nameKey: nameKeyOf(changes.name) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
  }),

  handle(routes.deleteSupplier, async ({ db }, { id }) => {
    await db
      .deleteFrom('suppliers')
      .where('id', '=', id)
      .execute()
      .catch(refuseOn(SUPPLIER_KEY, () => new Refusal('supplier_in_use')));
  }),
];
