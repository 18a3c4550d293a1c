import { addDays, inZone } from '../time/days';

export const LONGEST_SHIFT_HOURS = 16;
const HOUR_MS = 3_600_000;

export interface ShiftTimes {
  start: string;
  end: string;
}

/** Elapsed time, so a night on which the clocks change is an hour longer or shorter. */
const lengthMs = ({ start, end }: ShiftTimes): number => Date.parse(end) - Date.parse(start);

export const shiftMinutes = (times: ShiftTimes): number => Math.round(lengthMs(times) / 60_000);

/** Why these times cannot be a shift, as an error code. Overlap is the database's to find. */
export function shiftFault(times: ShiftTimes): 'shift_ends_too_early' | 'shift_too_long' | undefined {
  if (lengthMs(times) <= 0) return 'shift_ends_too_early';
  return lengthMs(times) > LONGEST_SHIFT_HOURS * HOUR_MS ? 'shift_too_long' : undefined;
}

/** A shift from what the brand's clocks show, as HH:mm. An end earlier than the start is on the next day. */
export function shiftTimesOn(day: string, startTime: string, endTime: string, zone: string): ShiftTimes {
  const endDay = endTime < startTime ? addDays(day, 1) : day;
  const at = (date: string, time: string) => inZone(`${date}T${time}`, zone).toUTC().toISO();
  return { start: at(day, startTime), end: at(endDay, endTime) };
}

/** The Monday of a day's week. */
export const weekOf = (day: string): string => inZone(day, 'UTC').startOf('week').toISODate();

export const daysOfWeek = (monday: string): string[] => Array.from({ length: 7 }, (_, index) => addDays(monday, index));
