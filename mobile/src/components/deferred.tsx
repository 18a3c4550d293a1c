import { reloadAppAsync } from 'expo';
import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { Loaded } from '@/components/ui';

const RETRY_MS = 3000;
const loaders: (() => void)[] = [];

/** Fetches the parts that have not been needed yet, so that they will open offline. */
export const loadDeferredParts = (): void => loaders.forEach((load) => load());

/**
 * A component whose code a browser downloads apart from the rest. React's `lazy` would keep a failed download for
 * good, and show its spinner for 300 ms even when the code has already come.
 */
export function deferred<Props extends object>(download: () => Promise<ComponentType<Props>>) {
  const usePart = create<{ data?: ComponentType<Props>; error?: unknown }>(() => ({}));
  let isStarted = false;
  const attempt = () =>
    void download().then(
      (data) => usePart.setState({ data }),
      (error: unknown) => {
        usePart.setState({ error });
        setTimeout(attempt, RETRY_MS);
      },
    );
  function load() {
    if (!isStarted) attempt();
    isStarted = true;
  }
  loaders.push(load);

  return function Deferred(props: Props) {
    const { data, error } = usePart();
    useEffect(load, []);
    // An upgraded server no longer has this page's parts, so trying again fetches the page.
    return (
      <Loaded reading={{ data, error, fetchStatus: 'idle', refetch: reloadAppAsync }}>
        {(Part) => <Part {...props} />}
      </Loaded>
    );
  };
}
