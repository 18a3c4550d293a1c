import { limits } from '../contract/limits';
import { addDays, inZone } from '../time/days';

/** Calendar days as YYYY-MM-DD, both ends included. */
export interface DayRange {
  from: string;
  to: string;
}

const calendar = (day: string) => inZone(day, 'UTC');

export const isWithinReportLimit = ({ from, to }: DayRange): boolean =>
  to < calendar(from).plus({ years: limits.reportYears }).toISODate();

const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`;

const quickRangeOn = {
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  last7Days: (today) => ({ from: addDays(today, -6), to: today }),
  last30Days: (today) => ({ from: addDays(today, -29), to: today }),
  thisMonth: (today) => ({ from: firstOfMonth(today), to: today }),
  lastMonth(today) {
    const to = addDays(firstOfMonth(today), -1);
    return { from: firstOfMonth(to), to };
  },
  last12Months: (today) => ({ from: calendar(today).minus({ years: 1 }).plus({ days: 1 }).toISODate(), to: today }),
} satisfies Record<string, (today: string) => DayRange>;

export type QuickRange = keyof typeof quickRangeOn;
export const quickRanges = Object.keys(quickRangeOn) as QuickRange[];
export const quickRange = (name: QuickRange, today: string): DayRange => quickRangeOn[name](today);

/** A range as whole months and the days left at either end. A month is named by its first day. */
export function splitIntoPeriods({ from, to }: DayRange): (DayRange & { span: 'day' | 'month' })[] {
  const monthsFrom = calendar(firstOfMonth(addDays(from, -1)))
    .plus({ months: 1 })
    .toISODate();
  const afterMonths = firstOfMonth(addDays(to, 1));
  if (monthsFrom >= afterMonths) return [{ span: 'day', from, to }];
  const periods = [
    { span: 'day' as const, from, to: addDays(monthsFrom, -1) },
    { span: 'month' as const, from: monthsFrom, to: addDays(afterMonths, -1) },
    { span: 'day' as const, from: afterMonths, to },
  ];
  return periods.filter((period) => period.from <= period.to);
}
