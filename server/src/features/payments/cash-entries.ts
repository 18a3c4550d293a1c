import { checkCashVoid, routes, type CashEntry } from '@backoffice/core';
import { withinDays } from '../../db/day-bounds';
import { inStores } from '../../db/filters';
import { fetchPage, type Ordering } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { recordActivity } from '../activity/record';
import { voidMark, voidOfRow } from './authorship';

export const latestFirst: Ordering = { by: { at: 'timestamptz', seq: 'bigint' }, descending: true };

const entries = (context: MemberContext) =>
  context.db
    .selectFrom('cashEntries')
    .leftJoin('memberships', 'memberships.id', 'cashEntries.memberId')
    .select(['cashEntries.id', 'storeId', 'kind', 'amountMinor', 'note', 'at', 'userId', 'name as userName'])
    .select(['replacesId', voidOfRow.as('voided')])
    .where(inStores(context, 'cashEntries'));

const readEntry = (context: MemberContext, id: string): Promise<CashEntry> =>
  entries(context).where('cashEntries.id', '=', id).executeTakeFirstOrThrow(notFound);

const deedAbout = ({ id, storeId, amountMinor, note }: CashEntry) =>
  ({ recordType: 'cash_entry', recordId: id, storeId, amountMinor, note }) as const;

export const cashEntryHandlers = [
  handle(routes.listCashEntries, (context, query) =>
    fetchPage(entries(context).where(withinDays('at', query, context.brand.timezone)), query, latestFirst),
  ),

  handle(routes.getCashEntry, (context, { id }) => readEntry(context, id)),

  handle(routes.createCashEntry, {
    async run(context, fields) {
      const { db, brand, memberId, now } = context;
      const { id, kind } = await db
        .insertInto('cashEntries')
        .values({ ...fields, brandId: brand.id, memberId, at: now })
        .returning(['id', 'kind'])
        .executeTakeFirstOrThrow();
      const entry = await readEntry(context, id);
      if (kind === 'float' || kind === 'pay_out') await recordActivity(context, [{ ...deedAbout(entry), kind }]);
      return entry;
    },
    replay: readEntry,
  }),

  handle(routes.voidCashEntry, {
    async run(context, { id, reason, amountMinor }) {
      const { db, memberId, now } = context;
      const inherited = await db
        .selectFrom('cashEntries')
        .select(['brandId', 'storeId', 'kind', 'note', 'placeAt as originalAt', 'placeSeq as originalSeq'])
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(notFound);
      const entry = await readEntry(context, id);
      checkCashVoid(entry, amountMinor);

      await db.updateTable('cashEntries').set(voidMark(context, reason)).where('id', '=', id).execute();
      if (amountMinor !== undefined)
        await db
          .insertInto('cashEntries')
          .values({ ...inherited, amountMinor, replacesId: id, memberId, at: now })
          .execute();
      await recordActivity(context, [{ ...deedAbout(entry), kind: 'void', newAmountMinor: amountMinor, note: reason }]);
      return readEntry(context, id);
    },
    replay: readEntry,
  }),
];
