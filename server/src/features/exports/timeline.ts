import { sql, type RawBuilder } from 'kysely';
import { withinDays } from '../../db/day-bounds';
import { hiddenFromPlanner } from '../../db/filters';
import type { MemberContext } from '../../http/context';
import { PAGE_SIZE, type PageRequest } from './source';

/** A row's place in a store's history. `tie` orders those of one moment. */
export interface Timed {
  moment: string;
  tie: number | string;
}

/** The next page of a store's `rows`, which have `store_id`, `moment` and `tie`, and an index in that order. */
export function pageInTime(
  { brand }: MemberContext,
  { storeId, from, to, after }: PageRequest<Timed>,
  rows: RawBuilder<unknown>,
) {
  // Given a first day too, the index would be read from that day again for each page.
  const days = withinDays('moment', { from: after ? undefined : from, to }, brand.timezone);
  return sql`(
    select * from (${rows}) as timed
    where store_id = ${storeId} and ${days} and ${after ? sql`(moment, tie) > (${after.moment}, ${after.tie})` : sql`true`}
    order by moment, tie limit ${hiddenFromPlanner(PAGE_SIZE, 'integer')})`;
}

/** The same for a table of money: each row has `sign` 1, and comes again with -1 at the time it was voided. */
export const pageWithVoids = (
  context: MemberContext,
  request: PageRequest<Timed>,
  table: 'payments' | 'cash_entries',
) => sql`(
  ${pageInTime(context, request, sql`select *, at as moment, seq as tie, 1 as sign from ${sql.table(table)}`)}
  union all
  ${pageInTime(
    context,
    request,
    sql`select *, voided_at as moment, seq as tie, -1 as sign from ${sql.table(table)} where voided_at is not null`,
  )}
  order by moment, tie fetch first ${sql.lit(PAGE_SIZE)} rows with ties)`;

/** As Excel reads a time in any language. */
export const localTime = ({ brand }: MemberContext, column: string) =>
  sql`to_char(${sql.ref(column)} at time zone ${brand.timezone}, 'YYYY-MM-DD HH24:MI:SS')`;

export const nameOfMember = (column: string) => sql`(select name from memberships where id = ${sql.ref(column)})`;

/** What a row of `pageWithVoids` says. A void has its own author and reason. */
export const moneyCells = (context: MemberContext, noteColumn: string) => sql`
  moment, tie, ${localTime(context, 'moment')} as time,
  case sign when 1 then kind::text else 'void_' || kind::text end as kind,
  case sign when 1 then ${nameOfMember('memberId')} else ${nameOfMember('voidedBy')} end as employee,
  case sign when 1 then ${sql.ref(noteColumn)} else void_reason end as note`;
