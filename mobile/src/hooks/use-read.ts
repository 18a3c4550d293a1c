import { limits, type Page, type Route, type RouteOutput } from '@backoffice/core';
import { NavigationContext } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type FetchStatus,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { startTransition, useContext, useEffect, useMemo, useState } from 'react';
import { cacheKey, dropLaterPages, LIVE_PAGES, POLL_MS, queryClient } from '@/services/api/cache';
import { findListedRow, listWithWholeRows } from '@/services/api/cached-rows';
import { call } from '@/services/api/client';
import { useIsOnline } from '@/services/api/connection';
import { isRefused } from '@/services/api/failures';
import type { CallArguments } from '@/services/api/transport';
import { useReportStale } from './use-last-sync';
import { useScope } from './use-scope';

interface ReadOptions {
  /** Polls every 15 seconds while the screen is showing. */
  live?: boolean;
  enabled?: boolean;
}

export type ItemOf<R extends Route> = RouteOutput<R> extends { items: (infer Item)[] } ? Item : never;

type Pages<R extends Route> = InfiniteData<Page<ItemOf<R>>, string>;

interface ListOptions<R extends Route> extends ReadOptions {
  /** Offline, a filtered list is made of the rows to `keep` from the cached list that has the values of `from`. */
  offline?: { from: CallArguments<R>; keep: (item: ItemOf<R>) => boolean };
}

interface ReadState {
  data: unknown;
  error: unknown;
}

const failedToRenew = ({ data, error }: ReadState) => data !== undefined && !!error && !isRefused(error, 403, 404);

/** Reads again when its screen comes back into view, and says whether it is in view. */
function useRefetchInView(queryKey: QueryKey): boolean {
  const navigation = useContext(NavigationContext);
  const [isInView, setIsInView] = useState(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    // This only starts or stops polling, so the tap need not wait for the screen's rows to be drawn again.
    const follow = () => startTransition(() => setIsInView(navigation?.isFocused() ?? true));
    const stops = [navigation?.addListener('focus', follow), navigation?.addListener('blur', follow)];
    follow();
    return () => stops.forEach((stop) => stop?.());
  }, [navigation]);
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
  return isInView;
}

/** The options that keep a read current while its screen shows. */
function useRenewal(queryKey: QueryKey, { live, enabled }: ReadOptions) {
  const isInView = useRefetchInView(queryKey);
  const refetchInterval = ({ state }: { state: ReadState }) => {
    // A list scrolled far down is reread less often, so that it costs the server no more than a short one.
    const pages = (state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 1;
    return isInView && (live || failedToRenew(state)) && POLL_MS * Math.ceil(pages / LIVE_PAGES);
  };
  return { queryKey, enabled, refetchInterval };
}

/** `borrowedAt` is the time of the rows that stand in for the read's own data. */
function useStaleNotice(read: ReadState & { dataUpdatedAt: number }, options: ReadOptions, borrowedAt?: number) {
  const isStale = (!useIsOnline() || failedToRenew(read)) && options.enabled !== false;
  useReportStale(isStale ? Math.max(read.dataUpdatedAt, borrowedAt ?? 0) : undefined, options.live);
}

/** One reply, from the cache at once and then from the server. A record may come from its row in a cached list. */
export function useRead<R extends Route>(route: R, values: CallArguments<R>, options: ReadOptions = {}) {
  const { brandId } = useScope();
  const id = options.enabled === false ? undefined : (values as { id?: string }).id;
  const listed = useMemo(() => {
    const list = listWithWholeRows(route);
    return list && id ? findListedRow(brandId, list, id) : undefined;
  }, [brandId, route, id]);
  const query = useQuery<RouteOutput<R>>({
    ...useRenewal(cacheKey(brandId, route, values), options),
    queryFn: () => call(route, values),
    placeholderData: listed?.row as never,
  });
  useStaleNotice(query, options, query.isPlaceholderData ? listed?.syncedAt : undefined);
  return query;
}

/** Offline, the row that a cached list has for a record whose fuller `reading` was never synced. */
export function useListedRow<R extends Route>(list: R, id: string, reading: { data: unknown }): ItemOf<R> | undefined {
  const { brandId } = useScope();
  const listed = !useIsOnline() && reading.data === undefined ? findListedRow(brandId, list, id) : undefined;
  useReportStale(listed?.syncedAt, true);
  return listed?.row as ItemOf<R> | undefined;
}

const readPage = <R extends Route>(route: R, values: CallArguments<R>, paging: { cursor?: string; limit?: number }) =>
  call(route, Object.assign({}, values, paging)) as Promise<Page<ItemOf<R>>>;

const keepAnyRows = <Data extends { pages: Page<unknown>[] }>(last: Data | undefined) =>
  last?.pages[0]?.items.length ? last : undefined;

/** The cached list to filter offline, unless the filtered one was itself read since. */
function widerList<R extends Route>(widerKey: QueryKey, ownKey: QueryKey) {
  const wider = queryClient.getQueryState<Pages<R>>(widerKey);
  return wider && wider.dataUpdatedAt > (queryClient.getQueryState(ownKey)?.dataUpdatedAt ?? 0) ? wider : undefined;
}

const rowsOf = <R extends Route>(data: Pages<R> | undefined) => data?.pages.flatMap((page) => page.items);

/** A list that loads page by page as it is scrolled. `data` is the rows so far. */
export function useList<R extends Route>(route: R, values: CallArguments<R>, options: ListOptions<R> = {}) {
  const { brandId } = useScope();
  const isOnline = useIsOnline();
  const queryKey = cacheKey(brandId, route, values, 'pages');
  const query = useInfiniteQuery<Page<ItemOf<R>>, Error, Pages<R>, QueryKey, string>({
    ...useRenewal(queryKey, options),
    // A short first page shows soon. Long later ones make a scrolled list quick to reread.
    queryFn: ({ pageParam: cursor }) => readPage(route, values, cursor ? { cursor, limit: limits.pageSize } : {}),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    // The last search's rows stay while the next loads, but offline they would pass for its result, as would no rows.
    placeholderData: isOnline ? keepAnyRows : undefined,
  });
  const { offline } = options;
  const wider =
    offline && !isOnline ? widerList<R>(cacheKey(brandId, route, offline.from, 'pages'), queryKey) : undefined;
  useStaleNotice(query, options, wider?.dataUpdatedAt);
  const rows = useMemo(() => rowsOf<R>(query.data), [query.data]);
  const { error, fetchStatus, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  return {
    data: offline && wider ? rowsOf<R>(wider.data)?.filter(offline.keep) : rows,
    hasNextPage: wider ? Boolean(wider.data?.pages.at(-1)?.nextCursor) : hasNextPage,
    error,
    fetchStatus,
    refetch,
    isFetchingNextPage,
    isPlaceholderData: query.isPlaceholderData,
    filterKey: hashKey(queryKey),
    loadMore: () => void (hasNextPage && !isFetchingNextPage && fetchNextPage()),
    onBackAtTop() {
      if (!isOnline || (query.data?.pages.length ?? 0) <= LIVE_PAGES) return;
      dropLaterPages(queryClient.getQueryCache().find({ queryKey }));
      void refetch();
    },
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
export function useAll<R extends Route>(route: R, values: CallArguments<R>, options: ReadOptions = {}) {
  const queryKey = cacheKey(useScope().brandId, route, values, 'all');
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
  const query = useQuery<ItemOf<R>[]>({ ...useRenewal(queryKey, options), queryFn });
  useStaleNotice(query, options);
  // A spread would read every property, and so draw the screen again whenever any of them changed.
  return Object.assign(query, { filterKey: hashKey(queryKey) });
}
