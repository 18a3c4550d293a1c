import { quickRange, type DayRange, type QuickRange } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';

export interface ReportChoice {
  period?: QuickRange | DayRange;
  /** Null for all stores. */
  storeId?: string | null;
}

/** The range and store of a report, kept in its screen's parameters. The rest of the app stays in its own store. */
export function useReportFilter(screen: 'Reports' | 'Performance' | 'Activity') {
  const { t } = useTranslation();
  const scope = useScope();
  const format = useFormat();
  const storeName = useStoreName();
  const { open } = useOpen();
  const { period = 'last7Days', storeId = scope.storeId } = useParams<typeof screen>() ?? {};
  const choice = { period, storeId };
  const range = typeof period === 'string' ? quickRange(period, format.today()) : period;
  return {
    choice,
    choose: (changed: ReportChoice) => open(screen, { ...choice, ...changed }),
    range,
    query: { ...range, ...(storeId ? { storeId } : { brandId: scope.brandId }) },
    rangeText: [...new Set([range.from, range.to])].map(format.date).join(' – '),
    storeText: storeId ? (storeName(storeId) ?? t('store')) : t('allStores'),
  };
}

export type ReportFilter = ReturnType<typeof useReportFilter>;
