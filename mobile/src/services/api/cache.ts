import type { Route } from '@backoffice/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { rightsKey, useSession } from '@/services/auth/session';
import { deviceStorage } from '@/storage/device';
import { eraseExports } from '@/storage/exports';
import { Unreachable } from './failures';

export const POLL_MS = 15_000;
export const CACHE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;
/** The pages of a list that are kept on disk, and in memory once nobody is looking further down. */
export const LIVE_PAGES = 2;
// Android cannot read back a stored value over 2 MB.
const MOST_CHARACTERS_ON_DISK = 1_000_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A retry while the server is out of reach waits for it to return.
    queries: {
      gcTime: CACHE_LIFE_MS,
      staleTime: 2000,
      retry: (failures, error) => error instanceof Unreachable && failures < 3,
    },
    hydrate: { queries: { gcTime: CACHE_LIFE_MS } },
  },
});

function firstPagesOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || pages.length <= LIVE_PAGES) return data;
  return { pages: pages.slice(0, LIVE_PAGES), pageParams: pageParams?.slice(0, LIVE_PAGES) };
}

/** A list's pages are reread one after another, so those that nothing shows are dropped. */
export function dropLaterPages(query: Query | undefined): void {
  const data = firstPagesOf(query?.state.data);
  if (data !== query?.state.data) query?.setState({ data });
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'observerRemoved' && query.getObserversCount() === 0) dropLaterPages(query as Query);
});

/** Keys start with the brand, so that a change of rights can drop that brand's data alone. */
export const cacheKey = (brandId: string, route: Route, values: unknown, shape: 'one' | 'pages' | 'all' = 'one') => [
  brandId,
  route.path,
  shape,
  values,
];

function serialize(stored: PersistedClient): string {
  let room = MOST_CHARACTERS_ON_DISK;
  const queries = stored.clientState.queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => {
      const data = firstPagesOf(query.state.data);
      return {
        ...query,
        promise: undefined,
        state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
      };
    })
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: deviceStorage, key: 'cache', serialize });

/** What is on disk opens only for the person, the rights and the version of the app that fetched it. */
const holder = () =>
  JSON.stringify([Constants.expoConfig?.version, useSession.getState().me?.memberships.map(rightsKey)]);

const isCurrent = ({ state }: { state: { dataUpdatedAt: number } }) => Date.now() - state.dataUpdatedAt < CACHE_LIFE_MS;

const save = () =>
  persister.persistClient({
    buster: holder(),
    timestamp: Date.now(),
    clientState: dehydrate(queryClient, { shouldDehydrateQuery: isCurrent }),
  });

let isSaveDue = false;

// Erasing removes queries one by one. A snapshot taken between two would put the rest on disk under the new rights.
function saveSoon(): void {
  if (isSaveDue) return;
  isSaveDue = true;
  void Promise.resolve().then(() => {
    isSaveDue = false;
    return save();
  });
}

export const dropExpired = (): void =>
  queryClient.removeQueries({ predicate: (query) => query.state.data !== undefined && !isCurrent(query) });

/** Reads the cache from disk and keeps it written there. Returns the function that stops the writing. */
export async function openCache(): Promise<() => void> {
  // An unreadable cache is no cache.
  const stored = await Promise.resolve(persister.restoreClient()).catch(() => undefined);
  if (stored?.buster === holder()) hydrate(queryClient, stored.clientState);
  else await persister.removeClient();
  // Someone who reloads wants fresh data, however lately it was read.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const stop = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success')) saveSoon();
  });
  // After subscribing, so that it leaves the disk too.
  dropExpired();
  return stop;
}

/** Drops one brand's data, or everything, from memory and from disk. An exported report goes either way. */
export async function eraseCache(brandId?: string): Promise<void> {
  queryClient.removeQueries(brandId ? { queryKey: [brandId] } : {});
  await persister.removeClient();
  eraseExports();
}
