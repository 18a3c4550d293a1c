import { fold, Refusal, routes, unfinishedPurchaseStatuses, type Supplier } from '@backoffice/core';
import { sql } from 'kysely';
import { refuseOn } from '../../db/errors';
import { matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { hasChanges, nameKeyOf, notFound } from '../../db/rows';
import { claimName } from '../../db/unique-names';
import type { MemberContext } from '../../http/context';
import { narrowedTo } from '../../http/guard';
import { handle } from '../../http/handlers';
import { refuseIfAnyPurchase, unfinishedPurchases } from './unfinished';

/** The key sees every store's purchase orders, which the caller may not. */
const SUPPLIER_KEY = 'purchase_orders_supplier_fkey';

const suppliers = ({ db, brand }: MemberContext) =>
  db.selectFrom('suppliers').selectAll().where('brandId', '=', brand.id);

const readSupplier = (context: MemberContext, id: string): Promise<Supplier> =>
  suppliers(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Keeps a supplier from being deleted or archived while a purchase order takes it. */
export async function holdSupplier(context: MemberContext, id: string): Promise<void> {
  const supplier = await suppliers(context).where('id', '=', id).forShare().executeTakeFirst();
  if (!supplier || supplier.archived)
    throw new Refusal(supplier ? 'supplier_archived' : 'not_found', { field: 'supplierId' });
}

async function checkFinishedWith(context: MemberContext, id: string): Promise<void> {
  await suppliers(context).where('id', '=', id).forNoKeyUpdate().execute();
  await refuseIfAnyPurchase(unfinishedPurchases(narrowedTo(context, 'purchasing.read')).where('supplierId', '=', id));
  const { rows } = await sql`select where app.has_purchases(${id}, ${unfinishedPurchaseStatuses})`.execute(context.db);
  if (rows.length > 0) throw new Refusal('purchase_unfinished_elsewhere', { field: 'archived' });
}

export const supplierHandlers = [
  handle(routes.listSuppliers, (context, { q, archived, ...page }) =>
    fetchPage(suppliers(context).where('archived', '=', archived).where(matches('nameKey', q)), page, {
      by: { nameKey: 'text', id: 'uuid' },
    }),
  ),

  handle(routes.getSupplier, (context, { id }) => readSupplier(context, id)),

  handle(routes.createSupplier, {
    async run(context, fields) {
      await claimName(context, 'suppliers', fields);
      return context.db
        .insertInto('suppliers')
        .values({ ...fields, nameKey: fold(fields.name) })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
    replay: readSupplier,
  }),

  handle(routes.updateSupplier, async (context, { id, ...changes }) => {
    if (!hasChanges(changes)) return readSupplier(context, id);
    await claimName(context, 'suppliers', { id, name: changes.name });
    if (changes.archived) await checkFinishedWith(context, id);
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
