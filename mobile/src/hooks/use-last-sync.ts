import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { create } from 'zustand';

interface StaleRead {
  screen: string | undefined;
  syncedAt: number;
  live: boolean;
}

const useStaleReads = create<{ reads: StaleRead[] }>(() => ({ reads: [] }));
const useScreenKey = () => useContext(NavigationRouteContext)?.key;

/** Tells the screen that it shows data from `syncedAt` which cannot be renewed now. */
export function useReportStale(syncedAt: number | undefined, live = false): void {
  const screen = useScreenKey();
  useEffect(() => {
    if (!syncedAt) return;
    const read = { screen, syncedAt, live };
    useStaleReads.setState(({ reads }) => ({ reads: [...reads, read] }));
    return () => useStaleReads.setState(({ reads }) => ({ reads: reads.filter((other) => other !== read) }));
  }, [screen, syncedAt, live]);
}

/** When the oldest stale data on this screen was read, if there is any. */
export function useLastSync(): number | undefined {
  const screen = useScreenKey();
  return useStaleReads(({ reads }) => {
    const own = reads.filter((read) => read.screen === screen);
    // What a screen polls are its figures. The names beside them are read less often.
    const figures = own.some(({ live }) => live) ? own.filter(({ live }) => live) : own;
    return figures.length > 0 ? Math.min(...figures.map(({ syncedAt }) => syncedAt)) : undefined;
  });
}
