import { routes, type FullCustomer } from '@backoffice/core';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/filters';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { narrowedTo } from '../../http/guard';
import { handle } from '../../http/handlers';
import { recordActivity } from '../activity/record';
import { pointsMovedBy } from '../orders/points';
import { customerColumns, insertCustomer, keysOf } from './rows';

const ADJUSTMENTS_SHOWN = 5;

const customer = ({ db }: MemberContext, id: string) =>
  db.selectFrom('customers').select(customerColumns).where('id', '=', id);

const lockCustomer = (context: MemberContext, id: string) =>
  customer(context, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

const spendAndVisits = ({ db, storeIds }: MemberContext, id: string) =>
  db
    .selectFrom('customerTotals')
    .select([
      sql<number>`coalesce(sum(spend_minor), 0)::bigint`.as('totalSpendMinor'),
      sql<number>`coalesce(sum(visit_count), 0)::bigint`.as('visitCount'),
    ])
    .where('customerId', '=', id)
    .where(isAnyOf('storeId', storeIds))
    .executeTakeFirstOrThrow();

const latestAdjustments = ({ db }: MemberContext, id: string) =>
  db
    .selectFrom('pointAdjustments')
    .innerJoin('memberships', 'memberships.id', 'pointAdjustments.memberId')
    .select(['pointAdjustments.id', 'delta', 'note', 'at', 'name as userName'])
    .where('customerId', '=', id)
    .orderBy('seq', 'desc')
    .limit(ADJUSTMENTS_SHOWN)
    .execute();

async function readCustomer(context: MemberContext, id: string): Promise<FullCustomer> {
  const { access } = context;
  return {
    ...(await customer(context, id).executeTakeFirstOrThrow(notFound)),
    ...(access.can('customers.history') && (await spendAndVisits(narrowedTo(context, 'customers.history'), id))),
    ...(access.can('customers.edit') && { latestAdjustments: await latestAdjustments(context, id) }),
  };
}

export const customerHandlers = [
  handle(routes.getCustomer, (context, { id }) => readCustomer(context, id)),

  handle(routes.createCustomer, {
    run: async (context, fields) => ({
      ...(await insertCustomer(context, fields)),
      totalSpendMinor: 0,
      visitCount: 0,
      latestAdjustments: [],
    }),
    replay: readCustomer,
  }),

  handle(routes.updateCustomer, async (context, { id, ...changes }) => {
    const keys = keysOf({ ...(await lockCustomer(context, id)), ...changes });
    await context.db
      .updateTable('customers')
      .set({ ...changes, ...keys })
      .where('id', '=', id)
      .execute();
    return readCustomer(context, id);
  }),

  // The foreign keys unlink the customer's orders, which keep their figures, and drop the adjustments.
  handle(routes.eraseCustomer, async ({ db }, { id }) => {
    await db.deleteFrom('customers').where('id', '=', id).execute();
  }),

  handle(routes.adjustPoints, {
    async run(context, { id, delta, note }) {
      const { db, brand, memberId, now } = context;
      const before = (await lockCustomer(context, id)).points;
      const { points } = await db
        .updateTable('customers')
        .set({ points: pointsMovedBy(delta) })
        .where('id', '=', id)
        .returning('points')
        .executeTakeFirstOrThrow();
      await db
        .insertInto('pointAdjustments')
        .values({ brandId: brand.id, customerId: id, delta: points - before, note, memberId, at: now })
        .execute();
      await recordActivity(context, [
        { kind: 'point_adjustment', recordType: 'customer', recordId: id, qty: points - before },
      ]);
      return readCustomer(context, id);
    },
    replay: readCustomer,
  }),
];
