import { routes, type DrawerClose } from '@backoffice/core';
import { sql } from 'kysely';
import { withinDays } from '../../db/day-bounds';
import { inStores } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { recordActivity } from '../activity/record';
import { memberNameOf } from './authorship';
import { latestFirst } from './cash-entries';

const revisedBy = sql<number>`(
  select coalesce(sum(difference_minor), 0) from close_revisions where close_id = drawer_closes.id)`;

const closes = (context: MemberContext) =>
  context.db
    .selectFrom('drawerCloses')
    .select(['id', 'storeId', 'expectedMinor', 'countedMinor', 'differenceMinor', 'leftMinor', 'note', 'at'])
    .select([revisedBy.as('revisedByMinor'), memberNameOf('memberId').as('userName')])
    .where(inStores(context, 'drawerCloses'));

const readClose = (context: MemberContext, id: string): Promise<DrawerClose> =>
  closes(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const drawerCloseHandlers = [
  handle(routes.listDrawerCloses, (context, query) =>
    fetchPage(closes(context).where(withinDays('at', query, context.brand.timezone)), query, latestFirst),
  ),

  handle(routes.closeDrawer, {
    async run(context, { storeId, countedMinor, leftMinor = countedMinor, note }) {
      const { db, brand, memberId, now } = context;
      // The table's trigger locks the drawer, and fills in what it should have held.
      const { id, differenceMinor } = await db
        .insertInto('drawerCloses')
        .values({ brandId: brand.id, storeId, countedMinor, leftMinor, note, memberId, at: now })
        .returning(['id', 'differenceMinor'])
        .executeTakeFirstOrThrow();
      const about = { recordType: 'drawer_close', recordId: id, storeId, note } as const;
      if (differenceMinor !== 0)
        await recordActivity(context, [{ ...about, kind: 'drawer_difference', amountMinor: differenceMinor }]);
      return readClose(context, id);
    },
    replay: readClose,
  }),
];
