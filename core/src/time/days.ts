import { DateTime, IANAZone } from 'luxon';

// Offsets such as "+01:00" pass as zones in some engines, and PostgreSQL reads their sign the other way.
export const isTimezone = (zone: string): boolean =>
  /^(UTC|[A-Za-z]+\/[\w+/-]+)$/.test(zone) && IANAZone.isValidZone(zone);

function valid(moment: DateTime<true> | DateTime<false>): DateTime<true> {
  if (!moment.isValid) throw new RangeError(moment.invalidExplanation ?? 'Invalid time');
  return moment;
}

/** An ISO time or date as the brand's clocks show it. */
export const inZone = (iso: string, zone: string): DateTime<true> => valid(DateTime.fromISO(iso, { zone }));

/** The calendar day, as YYYY-MM-DD, on which a moment falls in a timezone. */
export const dayOf = (instant: string, zone: string): string => inZone(instant, zone).toISODate();

export const addDays = (day: string, days: number): string => inZone(day, 'UTC').plus({ days }).toISODate();
