import { limits, type Page, type Route, type RouteOutput } from '@backoffice/core';
import { NavigationContext } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type FetchStatus, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { cacheKey, LIVE_PAGES, POLL_MS, queryClient } from '@/services/api/cache';
import { call } from '@/services/api/client';
import { useIsOnline } from '@/services/api/connection';
import type { CallArguments } from '@/services/api/transport';
import { useScope } from './use-scope';

interface ReadOptions {
  /** Polls every 15 seconds while the screen is showing. */
  live?: boolean;
  enabled?: boolean;
}

export type ItemOf<R extends Route> = RouteOutput<R> extends { items: (infer Item)[] } ? Item : never;

/** Reads again when its screen comes back into view, and says whether it is in view. */
function useRefetchInView(queryKey: QueryKey): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  useEffect(() =>
    navigation?.addListener(
      'focus',
      () =>
        void queryClient.refetchQueries(
          { queryKey, exact: true, type: 'active', stale: true },
          { cancelRefetch: false },
        ),
    ),
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** One reply, from the cache at once and then from the server. */
export function useRead<R extends Route>(route: R, values: CallArguments<R>, { live, enabled }: ReadOptions = {}) {
  const queryKey = cacheKey(useScope().brandId, route, values);
  const isInView = useRefetchInView(queryKey);
  return useQuery({
    queryKey,
    queryFn: () => call(route, values),
    enabled,
    refetchInterval: live && isInView && POLL_MS,
  });
}

const readPage = <R extends Route>(route: R, values: CallArguments<R>, paging: { cursor?: string; limit?: number }) =>
  call(route, Object.assign({}, values, paging)) as Promise<Page<ItemOf<R>>>;

const keepAnyRows = <Data extends { pages: Page<unknown>[] }>(last: Data | undefined) =>
  last?.pages[0]?.items.length ? last : undefined;

/** A list that loads page by page as it is scrolled. `data` is the rows so far. */
export function useList<R extends Route>(route: R, values: CallArguments<R>, { live, enabled }: ReadOptions = {}) {
  const queryKey = cacheKey(useScope().brandId, route, values, 'pages');
  const isInView = useRefetchInView(queryKey);
  const query = useInfiniteQuery({
    queryKey,
    // A short first page shows soon. Long later ones make a scrolled list quick to reread.
    queryFn: ({ pageParam: cursor }) => readPage(route, values, cursor ? { cursor, limit: limits.pageSize } : {}),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    // The last search's rows stay while the next loads, but offline they would pass for its result, as would no rows.
    placeholderData: useIsOnline() ? keepAnyRows<InfiniteData<Page<ItemOf<R>>, string>> : undefined,
    refetchInterval: ({ state }) =>
      live && isInView && (state.data?.pages.length ?? 0) <= LIVE_PAGES ? POLL_MS : false,
  });
  const data = useMemo((): ItemOf<R>[] | undefined => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const { error, fetchStatus, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  return {
    data,
    error,
    fetchStatus,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    isPlaceholderData: query.isPlaceholderData,
    loadMore: () => void (hasNextPage && !isFetchingNextPage && fetchNextPage()),
  };
}

export interface ListReading<Item> {
  data: Item[] | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
  isFetchingNextPage: boolean;
  loadMore: () => void;
}

/** Every row of a list that is short by nature, such as stores or categories. */
export function useAll<R extends Route>(route: R, values: CallArguments<R>, { live, enabled }: ReadOptions = {}) {
  const queryKey = cacheKey(useScope().brandId, route, values, 'all');
  const isInView = useRefetchInView(queryKey);
  const queryFn = async () => {
    const items: ItemOf<R>[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<ItemOf<R>> = await readPage(route, values, {
        cursor: cursor || undefined,
        limit: limits.pageSize,
      });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  };
  return useQuery({ queryKey, queryFn, enabled, refetchInterval: live && isInView && POLL_MS });
}
