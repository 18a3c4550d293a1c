import type { Report } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';

// Past a quarter, days are too close to tell apart on a phone, and would fill page after page of the PDF.
const MOST_DAYS = 92;

export interface SalesSeries {
  title: string;
  /** Names the best point. Absent when every point is zero. */
  summary?: string;
  points: { name: string; tick: string; totalMinor: number }[];
}

function byMonth(days: Report['salesByDay']): Report['salesByDay'] {
  const totals = new Map<string, number>();
  for (const { date, totalMinor } of days) {
    const month = `${date.slice(0, 7)}-01`;
    totals.set(month, (totals.get(month) ?? 0) + totalMinor);
  }
  return [...totals].map(([date, totalMinor]) => ({ date, totalMinor }));
}

/** Sales by day or, over a long range, by month. */
export function useSalesSeries({ salesByDay }: Report): SalesSeries {
  const { t } = useTranslation('reports');
  const { moment, money } = useFormat();
  const isDaily = salesByDay.length <= MOST_DAYS;
  const points = (isDaily ? salesByDay : byMonth(salesByDay)).map(({ date, totalMinor }) => ({
    name: moment(
      date,
      isDaily ? { weekday: 'short', month: 'short', day: 'numeric' } : { month: 'long', year: 'numeric' },
    ),
    tick: moment(date, isDaily ? { month: 'short', day: 'numeric' } : { month: 'short', year: 'numeric' }),
    totalMinor,
  }));
  const [best] = [...points].sort((a, b) => b.totalMinor - a.totalMinor);
  const withoutBest = points.some(({ totalMinor }) => totalMinor < 0) ? t('onlyRefunds') : undefined;
  return {
    title: t(isDaily ? 'salesByDay' : 'salesByMonth'),
    summary:
      best && best.totalMinor > 0
        ? t(isDaily ? 'bestDay' : 'bestMonth', { name: best.name, amount: money(best.totalMinor) })
        : withoutBest,
    points,
  };
}
