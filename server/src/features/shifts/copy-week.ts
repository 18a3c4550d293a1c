import { randomUUID } from 'node:crypto';
import { addDays, routes, shiftFault, type RouteInput, type Shift } from '@backoffice/core';
import { sql } from 'kysely';
import { withinDays } from '../../db/day-bounds';
import type { MemberContext } from '../../http/context';
import { handle } from '../../http/handlers';
import { standingAt, whyCannotWork } from './may-work';
import { shiftRows } from './rows';

/** The week's shifts as they would be in the other week, each with any reason against it but an overlap. */
async function planCopies(context: MemberContext, { storeId, fromWeek, toWeek }: RouteInput<typeof routes.copyShifts>) {
  const zone = context.brand.timezone;
  // The days are added to the time on the wall, which so stays the same over a clock change.
  const moved = (column: string) => sql<string>`(
    (${sql.ref(column)} at time zone ${zone} + (${toWeek}::date - ${fromWeek}::date) * interval '1 day')
    at time zone ${zone})`;
  const rows = await shiftRows(context)
    .select([moved('startsAt').as('newStart'), moved('endsAt').as('newEnd')])
    .select(standingAt(storeId, moved('startsAt')))
    .where('storeId', '=', storeId)
    .where(withinDays('startsAt', { from: fromWeek, to: addDays(fromWeek, 6) }, zone))
    .orderBy('startsAt')
    .orderBy('shifts.id')
    .execute();
  return rows.map(({ newStart: start, newEnd: end, ...row }) => ({
    ...row,
    id: randomUUID(),
    start,
    end,
    reason: whyCannotWork(row, end) ?? shiftFault({ start, end }),
  }));
}

/** Gives the ids that went in. The constraint finds the overlaps, also in stores that the caller lacks. */
async function insertUnlessOverlapping({ db, brand }: MemberContext, shifts: Shift[]): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    insert into shifts (brand_id, id, store_id, member_id, starts_at, ends_at, note)
    select ${brand.id}::uuid, copies.* from json_to_recordset(${JSON.stringify(shifts)}::json)
      as copies (id uuid, "storeId" uuid, "memberId" uuid, start timestamptz, "end" timestamptz, note text)
    on conflict on constraint shifts_no_overlap do nothing
    returning id`.execute(db);
  return new Set(rows.map(({ id }) => id));
}

export const copyWeekHandler = handle(routes.copyShifts, async (context, weeks) => {
  const copies = await planCopies(context, weeks);
  const made = await insertUnlessOverlapping(
    context,
    copies.filter(({ reason }) => !reason),
  );
  return {
    created: made.size,
    skipped: copies
      .filter(({ id }) => !made.has(id))
      .map(({ memberId, memberName, start, end, reason = 'shift_overlap' }) => ({
        memberId,
        memberName,
        start,
        end,
        reason,
      })),
  };
});
