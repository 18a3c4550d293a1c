import { addDays, limits, routes } from '@backoffice/core';
import { useAll, useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';

/** A week's shifts: whole for one store or person, and page by page under "All stores", which can be thousands. */
export function useWeekShifts(monday: string) {
  const { membership, can, brandId, storeId, storeFilter } = useScope();
  const isOwn = !can('shifts.read');
  // Someone who works in several stores would otherwise read "No shifts" on a day they are due in another.
  const whose = isOwn ? { brandId, memberId: membership.id } : storeFilter;
  const week = { ...whose, from: monday, to: addDays(monday, 6) };
  const whole = useAll(routes.listShifts, week, { live: true, enabled: !!storeId });
  const paged = useList(routes.listShifts, { ...week, limit: limits.pageSize }, { live: true, enabled: !storeId });
  const { data, error, fetchStatus, refetch } = whole;
  return {
    isOwn,
    list: storeId
      ? { data, error, fetchStatus, refetch, hasNextPage: false }
      : { ...paged, data: paged.isPlaceholderData ? undefined : paged.data },
  };
}
