import { routes, type Till } from '@backoffice/core';
import { sql } from 'kysely';
import { inStores } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { requireQuota } from '../../db/quotas';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';
import { hashTillKey, makeTillKey } from '../../security/till-keys';
import { changeBy, logAccess } from '../members/access-log';
import { stopTills, tillAsLogged } from './stopping';

const tills = (context: MemberContext) =>
  context.db
    .selectFrom('tills')
    .selectAll()
    .select(sql<string>`(select name from memberships where memberships.id = tills.id)`.as('name'))
    .where(inStores(context, 'tills'));

export const readTill = (context: MemberContext, id: string): Promise<Till> =>
  tills(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const keyColumns = ({ memberId }: MemberContext, key: string) => ({
  keyHash: hashTillKey(key),
  keyedBy: memberId,
  revokedAt: null,
});

async function logKeying(context: MemberContext, id: string, action: 'till_created' | 'till_rekeyed'): Promise<Till> {
  const till = await readTill(context, id);
  await logAccess(changeBy(context), action, id, null, tillAsLogged(till));
  return till;
}

export const tillHandlers = [
  handle(routes.listTills, async (context, { keyedBy, ...page }) => {
    await checkIds(context, 'memberships', { keyedBy });
    const found = tills(context);
    return fetchPage(keyedBy ? found.where('keyedBy', '=', keyedBy) : found, page, { by: { seq: 'bigint' } });
  }),

  handle(routes.createTill, {
    async run(context, { storeId, name, mayRefund }) {
      const { db, brand, now } = context;
      await requireQuota(db, 'tills', storeId);
      const key = makeTillKey();
      // The row by which sales and the log name the till. It is in no list, and nobody can be invited into it.
      const { id } = await db
        .insertInto('memberships')
        .values({ brandId: brand.id, name, searchKey: '', role: 'staff', storeIds: [storeId], status: 'removed' })
        .returning('id')
        .executeTakeFirstOrThrow();
      await db
        .insertInto('tills')
        .values({ id, brandId: brand.id, storeId, mayRefund, createdAt: now, ...keyColumns(context, key) })
        .execute();
      return { ...(await logKeying(context, id, 'till_created')), key };
    },
    replay: readTill,
  }),

  handle(routes.rekeyTill, {
    async run(context, { id }) {
      const key = makeTillKey();
      await context.db.updateTable('tills').set(keyColumns(context, key)).where('id', '=', id).execute();
      return { ...(await logKeying(context, id, 'till_rekeyed')), key };
    },
    replay: readTill,
  }),

  handle(routes.revokeTill, {
    async run(context, { id }) {
      await stopTills(changeBy(context), sql`id = ${id}`);
      return readTill(context, id);
    },
    replay: readTill,
  }),
];
