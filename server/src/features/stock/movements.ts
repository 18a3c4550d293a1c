import { randomUUID } from 'node:crypto';
import { routes } from '@backoffice/core';
import Big from 'big.js';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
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

const lockLevel = compiledOnce((db, { stockItemId, memberId }: { stockItemId: string; memberId: string }) =>
  lockedLevels({ db })
    .select(sql<string | null>`(select name from memberships where id = ${memberId})`.as('userName'))
    .where('level.id', '=', stockItemId),
);

export const movementHandlers = [
  handle(routes.listMovements, (context, { id, ...page }) =>
    fetchPage(movements(context).where('stockItemId', '=', id), page, { by: { seq: 'bigint' }, descending: true }),
  ),

  handle(routes.createMovement, {
    async run(context, { id: stockItemId, ...adjustment }) {
      const id = randomUUID();
      const [level] = await lockLevel(context.db, { stockItemId, memberId: context.memberId });
      if (!level) throw notFound();
      const { userName } = level;
      const { reason, note = '' } = adjustment;
      const delta = reason === 'count' ? Big(adjustment.counted).minus(level.onHand).toNumber() : adjustment.delta;
      await adjustLevels(context, [{ id, level, delta, reason, note }]);
      return { id, stockItemId, delta, reason, note, refId: null, at: context.now, userId: context.userId, userName };
    },
    replay: readMovement,
  }),
];
