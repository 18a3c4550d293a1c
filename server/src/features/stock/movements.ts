import { routes } from '@backoffice/core';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { adjustStock } from './ledger';

const movements = ({ db }: MemberContext) =>
  db
    .selectFrom('stockMovements as movement')
    .leftJoin('memberships', 'memberships.id', 'movement.memberId')
    .select(['movement.id', 'stockItemId', 'delta', 'reason', 'refId', 'note', 'at', 'userId', 'name as userName']);

export const movementHandlers = [
  handle(routes.listMovements, (context, { id, ...page }) =>
    fetchPage(movements(context).where('stockItemId', '=', id), page, { by: { seq: 'bigint' }, descending: true }),
  ),

  handle(routes.createMovement, {
    async run(context, { id: stockItemId, ...adjustment }) {
      const { reason, note = '' } = adjustment;
      const written = await adjustStock(context, stockItemId, adjustment);
      return { ...written, stockItemId, reason, note, refId: null, userId: context.userId, at: context.now };
    },
    replay: (context, id) => movements(context).where('movement.id', '=', id).executeTakeFirstOrThrow(notFound),
  }),
];
