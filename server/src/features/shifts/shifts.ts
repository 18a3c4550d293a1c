import {
  endOfDay,
  hasStore,
  reachOf,
  Refusal,
  routes,
  shiftFault,
  startOfDay,
  type Shift,
  type ShiftTimes,
} from '@backoffice/core';
import { refuseOn } from '../../db/errors';
import { inStores } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { isVisibleMember } from '../members/rows';
import { shiftRows } from './rows';

const readsOnlyOwn = ({ member }: MemberContext) => reachOf(member.role, 'shifts.read') === 'self';

async function readShift(context: MemberContext, id: string): Promise<Shift> {
  const shift = await shiftRows(context).where('shifts.id', '=', id).executeTakeFirstOrThrow(notFound);
  if (readsOnlyOwn(context) && shift.memberId !== context.memberId) throw new Refusal('forbidden');
  return shift;
}

function checkTimes(times: ShiftTimes): void {
  const fault = shiftFault(times);
  if (fault) throw new Refusal(fault, { field: 'end' });
}

async function checkWorksIn(context: MemberContext, memberId: string, storeId: string): Promise<void> {
  const about = { field: 'memberId' };
  const member = await context.db
    .selectFrom('memberships')
    .select(['role', 'storeIds', 'status'])
    .select(({ parens }) => parens(isVisibleMember(context)).as('visible'))
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', about));
  if (!member.visible) throw new Refusal('store_forbidden', about);
  if (member.status !== 'active') throw new Refusal('shift_member_inactive', about);
  if (!hasStore(member, storeId)) throw new Refusal('shift_outside_stores', about);
}

// Names neither the other shift nor its store, which the caller may lack.
const refuseOverlap = refuseOn('shifts_no_overlap', () => new Refusal('shift_overlap', { field: 'start' }));

export const shiftsHandlers = [
  handle(routes.listShifts, (context, { from, to, ...page }) => {
    const { timezone } = context.brand;
    let shifts = shiftRows(context).where(inStores(context, 'shifts'));
    if (readsOnlyOwn(context)) shifts = shifts.where('memberId', '=', context.memberId);
    if (from) shifts = shifts.where('startsAt', '>=', startOfDay(from, timezone));
    if (to) shifts = shifts.where('startsAt', '<', endOfDay(to, timezone));
    return fetchPage(shifts, page, { by: { startsAt: 'timestamptz', 'shifts.id': 'uuid' } });
  }),

  handle(routes.getShift, (context, { id }) => readShift(context, id)),

  handle(routes.createShift, {
    async run(context, { start, end, ...fields }) {
      await checkWorksIn(context, fields.memberId, fields.storeId);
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
    if (memberId !== before.memberId || start > context.now) await checkWorksIn(context, memberId, before.storeId);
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
