import { routes, type CashEntry, type CashKind } from '@backoffice/core';
import { inStores } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';

const entries = (context: MemberContext) =>
  context.db
    .selectFrom('cashEntries')
    .leftJoin('memberships', 'memberships.id', 'cashEntries.memberId')
    .select(['cashEntries.id', 'storeId', 'kind', 'amountMinor', 'note', 'at', 'userId', 'name as userName'])
    .$narrowType<{ kind: CashKind }>()
    .where(inStores(context, 'cashEntries'));

const readEntry = (context: MemberContext, id: string): Promise<CashEntry> =>
  entries(context).where('cashEntries.id', '=', id).executeTakeFirstOrThrow(notFound);

export const cashEntryHandlers = [
  handle(routes.listCashEntries, (context, page) =>
    fetchPage(entries(context), page, { by: { at: 'timestamptz', seq: 'bigint' }, descending: true }),
  ),

  handle(routes.createCashEntry, {
    async run(context, fields) {
      const { db, brand, memberId, now } = context;
      const { id } = await db
        .insertInto('cashEntries')
        .values({ ...fields, brandId: brand.id, memberId, at: now })
        .returning('id')
        .executeTakeFirstOrThrow();
      return readEntry(context, id);
    },
    replay: readEntry,
  }),
];
