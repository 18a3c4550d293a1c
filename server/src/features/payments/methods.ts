import { Refusal, routes, type PaymentMethod } from '@backoffice/core';
import { sql } from 'kysely';
import { inStores } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { hasChanges, notFound } from '../../db/rows';
import { claimName } from '../../db/unique-names';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';

// A range in order needs the index. Given EXISTS or =, the planner may read every payment for an unused method.
const isUsed = sql<boolean>`(
  select method_id from payments where method_id between payment_methods.id and payment_methods.id
  order by method_id limit 1) is not null`;

const methods = (context: MemberContext) =>
  context.db
    .selectFrom('paymentMethods')
    .select(['id', 'storeId', 'name', 'type', 'enabled', isUsed.as('used')])
    .where(inStores(context, 'paymentMethods'));

const readMethod = (context: MemberContext, id: string): Promise<PaymentMethod> =>
  methods(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** The store's lock makes edits of its methods take turns. The method's waits for a first payment in flight. */
async function lockMethod(context: MemberContext, id: string): Promise<PaymentMethod> {
  const { db, storeIds } = context;
  await db.selectFrom('stores').select('id').where('id', 'in', storeIds).forNoKeyUpdate().execute();
  await db.selectFrom('paymentMethods').select('id').where('id', '=', id).forUpdate().execute();
  return readMethod(context, id);
}

async function requireAnotherEnabled(context: MemberContext, id: string): Promise<void> {
  await methods(context)
    .where('enabled', '=', true)
    .where('id', '<>', id)
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('last_enabled_method'));
}

export const methodHandlers = [
  handle(routes.listPaymentMethods, (context, page) => fetchPage(methods(context), page, { by: { seq: 'bigint' } })),

  handle(routes.getPaymentMethod, (context, { id }) => readMethod(context, id)),

  handle(routes.createPaymentMethod, {
    async run(context, fields) {
      const { db, brand } = context;
      await claimName(context, 'paymentMethods', fields);
      const added = await db
        .insertInto('paymentMethods')
        .values({ ...fields, brandId: brand.id })
        .returningAll()
        .executeTakeFirstOrThrow();
      return { ...added, used: false };
    },
    replay: readMethod,
  }),

  handle(routes.updatePaymentMethod, async (context, { id, ...changes }) => {
    await claimName(context, 'paymentMethods', { id, name: changes.name });
    const { used, type } = await lockMethod(context, id);
    if (used && (changes.type ?? type) !== type) throw new Refusal('method_type_fixed', { field: 'type' });
    if (changes.enabled === false) await requireAnotherEnabled(context, id);
    if (hasChanges(changes)) await context.db.updateTable('paymentMethods').set(changes).where('id', '=', id).execute();
    return readMethod(context, id);
  }),

  handle(routes.deletePaymentMethod, async (context, { id }) => {
    const { used } = await lockMethod(context, id);
    if (used) throw new Refusal('method_in_use');
    await requireAnotherEnabled(context, id);
    await context.db.deleteFrom('paymentMethods').where('id', '=', id).execute();
  }),
];
