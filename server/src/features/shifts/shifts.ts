import { Refusal, routes, shiftFault, type Shift, type ShiftTimes } from '@backoffice/core';
import { withinDays } from '../../db/day-bounds';
import { refuseOn } from '../../db/errors';
import { inStores, isAnyOf } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';
import { checkMayWork } from './may-work';
import { shiftRows } from './rows';

async function readShift(context: MemberContext, id: string): Promise<Shift> {
  const shift = await shiftRows(context).where('shifts.id', '=', id).executeTakeFirstOrThrow(notFound);
  if (shift.memberId !== context.memberId && !context.access.can('shifts.read', shift.storeId))
    throw new Refusal('forbidden');
  return shift;
}

function checkTimes(times: ShiftTimes): void {
  const fault = shiftFault(times);
  if (fault) throw new Refusal(fault, { field: 'end' });
}

// Names neither the other shift nor its store, which the caller may lack.
const refuseOverlap = refuseOn('shifts_no_overlap', () => new Refusal('shift_overlap', { field: 'start' }));

export const shiftHandlers = [
  handle(routes.listShifts, async (context, { from, to, memberId, ...page }) => {
    await checkIds(context, 'memberships', { memberId });
    let shifts = shiftRows(context)
      .where(inStores(context, 'shifts'))
      .where(withinDays('startsAt', { from, to }, context.brand.timezone));
    if (memberId) shifts = shifts.where('memberId', '=', memberId);
    const readable = context.access.storesWith('shifts.read', context.storeIds);
    if (readable.length === 0) shifts = shifts.where('memberId', '=', context.memberId);
    else if (readable.length < context.storeIds.length)
      shifts = shifts.where((is) => is('memberId', '=', context.memberId).or(isAnyOf('storeId', readable)));
    return fetchPage(shifts, page, { by: { startsAt: 'timestamptz', 'shifts.id': 'uuid' } });
  }),

  handle(routes.getShift, (context, { id }) => readShift(context, id)),

  handle(routes.createShift, {
    async run(context, { start, end, ...fields }) {
      await checkMayWork(context, { ...fields, start, end });
      checkTimes({ start, end });
      const { id } = await context.db
        .insertInto('shifts')
        .values({ ...fields, brandId: context.brand.id, startsAt: start, endsAt: end })
        .returning('id')
        .executeTakeFirstOrThrow()
        .catch(refuseOverlap);
      return readShift(context, id);
    },
    replay: readShift,
  }),

  handle(routes.updateShift, async (context, { id, ...changes }) => {
    const before = await context.db
      .selectFrom('shifts')
      .select(['storeId', 'memberId', 'startsAt as start', 'endsAt as end'])
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    const { memberId = before.memberId, start = before.start, end = before.end, note } = changes;
    // A past shift can be corrected after its member has left.
    if (memberId !== before.memberId || start > context.now)
      await checkMayWork(context, { ...before, memberId, start, end });
    checkTimes({ start, end });
    await context.db
      .updateTable('shifts')
      .set({ memberId, startsAt: start, endsAt: end, note })
      .where('id', '=', id)
      .execute()
      .catch(refuseOverlap);
    return readShift(context, id);
  }),

  handle(routes.deleteShift, async ({ db }, { id }) => {
    await db.deleteFrom('shifts').where('id', '=', id).execute();
  }),
];
