import { endOfDay, Refusal, routes, shiftFault, startOfDay, type Shift, type ShiftTimes } from '@backoffice/core';
import { refuseOn } from '../../db/errors';
import { inStores, isAnyOf } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { hasStoreAt, isVisibleMember } from '../members/placement';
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

async function checkMayWork(
  context: MemberContext,
  { memberId, storeId, start, end }: Pick<Shift, 'memberId' | 'storeId' | 'start' | 'end'>,
): Promise<void> {
  const about = { field: 'memberId' };
  const member = await context.db
    .selectFrom('memberships')
    .select(['status', 'erasesAt'])
    .select(({ parens }) => parens(hasStoreAt([storeId], start)).as('hasStore'))
    .select(({ parens }) => parens(isVisibleMember(context)).as('visible'))
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', about));
  if (!member.visible) throw new Refusal('store_forbidden', about);
  if (member.status !== 'active') throw new Refusal('shift_member_inactive', about);
  if (!member.hasStore) throw new Refusal('shift_outside_stores', about);
  if (member.erasesAt && end > member.erasesAt) throw new Refusal('shift_after_erasure', about);
}

// Names neither the other shift nor its store, which the caller may lack.
const refuseOverlap = refuseOn('shifts_no_overlap', () => new Refusal('shift_overlap', { field: 'start' }));

export const shiftsHandlers = [
  handle(routes.listShifts, (context, { from, to, ...page }) => {
    const { timezone } = context.brand;
    let shifts = shiftRows(context).where(inStores(context, 'shifts'));
    const readable = context.access.storesWith('shifts.read', context.storeIds);
    if (readable.length === 0) shifts = shifts.where('memberId', '=', context.memberId);
    else if (readable.length < context.storeIds.length)
      shifts = shifts.where((is) => is('memberId', '=', context.memberId).or(isAnyOf('storeId', readable)));
    if (from) shifts = shifts.where('startsAt', '>=', startOfDay(from, timezone));
    if (to) shifts = shifts.where('startsAt', '<', endOfDay(to, timezone));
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
