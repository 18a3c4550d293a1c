import { quickRange, type DayRange, type QuickRange } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';

/** The range and store of a report. Choosing a store here leaves the rest of the app in its own. */
export function useReportFilter(firstPeriod: QuickRange = 'last7Days') {
  const { t } = useTranslation();
  const scope = useScope();
  const format = useFormat();
  const storeName = useStoreName();
  const [period, setPeriod] = useState<QuickRange | DayRange>(firstPeriod);
  const [storeId, setStoreId] = useState(scope.storeId);
  const range = typeof period === 'string' ? quickRange(period, format.today()) : period;
  return {
    period,
    setPeriod,
    range,
    storeId,
    setStoreId,
    query: { ...range, ...(storeId ? { storeId } : { brandId: scope.brandId }) },
    rangeText: [...new Set([range.from, range.to])].map(format.date).join(' – '),
    storeText: storeId ? (storeName(storeId) ?? t('store')) : t('allStores'),
  };
}

export type ReportFilter = ReturnType<typeof useReportFilter>;
