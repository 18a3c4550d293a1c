import { expect, test } from 'vitest';
import { shiftFault, shiftMinutes, shiftTimesOn, weekOf } from './rules';

test.each([
  ['2026-10-31', 9],
  ['2026-03-07', 7],
  ['2026-06-30', 8],
])('a New York shift from 22:00 on %s to 06:00 lasts %i hours', (day, hours) => {
  expect(shiftMinutes(shiftTimesOn(day, '22:00', '06:00', 'America/New_York'))).toBe(hours * 60);
});

test.each([
  ['06:00', '22:00', undefined],
  ['06:00', '22:01', 'shift_too_long'],
  ['17:00', '00:00', undefined],
  ['09:00', '08:00', 'shift_too_long'],
  ['09:00', '09:00', 'shift_ends_too_early'],
])('from %s to %s gives %s', (start, end, fault) => {
  expect(shiftFault(shiftTimesOn('2026-06-01', start, end, 'Europe/Madrid'))).toBe(fault);
});

test('a week runs from Monday to Sunday', () => {
  expect(['2026-12-28', '2027-01-03', '2027-01-04'].map(weekOf)).toEqual(['2026-12-28', '2026-12-28', '2027-01-04']);
});
