import { randomUUID } from 'node:crypto';
import { routes } from '@backoffice/core';
import Big from 'big.js';
import { sql } from 'kysely';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { adjustLevels } from './adjustments';
import { lockedLevels } from './ledger';

const movements = ({ db }: MemberContext) =>
  db
    .selectFrom('stockMovements as movement')
    .leftJoin('memberships', 'memberships.id', 'movement.memberId')
    .select(['movement.id', 'stockItemId', 'delta', 'reason', 'refId', 'note', 'at', 'userId', 'name as userName']);

const readMovement = (context: MemberContext, id: string) =>
  movements(context).where('movement.id', '=', id).executeTakeFirstOrThrow(notFound);

export const movementHandlers = [
  handle(routes.listMovements, (context, { id, ...page }) =>
    fetchPage(movements(context).where('stockItemId', '=', id), page, { by: { seq: 'bigint' }, descending: true }),
  ),

  handle(routes.createMovement, {
    async run(context, { id: stockItemId, ...adjustment }) {
      const id = randomUUID();
      const { userName, ...level } = await lockedLevels(context)
        .select(sql<string | null>`(select name from memberships where id = ${context.memberId})`.as('userName'))
        .where('level.id', '=', stockItemId)
        .executeTakeFirstOrThrow(notFound);
      const { reason, note = '' } = adjustment;
      const delta = reason === 'count' ? Big(adjustment.counted).minus(level.onHand).toNumber() : adjustment.delta;
      await adjustLevels(context, [{ id, level, delta, reason, note }]);
      return { id, stockItemId, delta, reason, note, refId: null, at: context.now, userId: context.userId, userName };
    },
    replay: readMovement,
  }),
];
