// The server cuts days here alone, with the database's timezone data. Node's can be of another year.
import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * Where clocks go back to midnight, as in Havana, PostgreSQL takes the second one, so this also steps forward from the
 * end of the day before. No column is involved, so a comparison with it can use an index.
 */
const firstMomentOf = (date: Expression<string>, zone: string): RawBuilder<string> => sql`least(
  ${date}::timestamp at time zone ${zone},
  ((${date} - interval '1 second') at time zone ${zone}) + interval '1 second')`;

/** The first moment of a day, given as YYYY-MM-DD. */
export const dayStart = (day: string, zone: string): RawBuilder<string> => firstMomentOf(sql`${day}::date`, zone);

/** The first moment after a day. */
export const dayEnd = (day: string, zone: string): RawBuilder<string> => firstMomentOf(sql`(${day}::date + 1)`, zone);

/** A time column falls on the days `from` to `to`, both included. Either may be left open. */
export function withinDays(
  column: string,
  { from, to }: { from?: string; to?: string },
  zone: string,
): RawBuilder<boolean> {
  const since = from ? sql`${sql.ref(column)} >= ${dayStart(from, zone)}` : sql`true`;
  const until = to ? sql`${sql.ref(column)} < ${dayEnd(to, zone)}` : sql`true`;
  return sql`(${since} and ${until})`;
}
