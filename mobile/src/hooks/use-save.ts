import { routes, type Route, type RouteOutput } from '@backoffice/core';
import { randomUUID } from 'expo-crypto';
import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui/toast';
import { describeFailure } from '@/i18n/failures';
import { cacheKey, queryClient } from '@/services/api/cache';
import { call } from '@/services/api/client';
import { isOnline } from '@/services/api/connection';
import { BlockedOffline, Refused } from '@/services/api/failures';
import type { CallArguments } from '@/services/api/transport';
import { useSession } from '@/services/auth/session';
import { ScopeContext } from './use-scope';

export type Send = <R extends Route>(route: R, values: CallArguments<R>) => Promise<RouteOutput<R>>;
export type Outcome<Result> = { saved: true; result: Result } | { saved: false; error: unknown };

/** A write's reply is its record, so the record's own screen can show it without waiting for a read. */
function remember(brandId: string, written: Route, reply: unknown): void {
  const reader = Object.values<Route>(routes).find(
    ({ method, path, output }) => method === 'GET' && path.endsWith('/:id') && output && output === written.output,
  );
  if (reader) queryClient.setQueryData(cacheKey(brandId, reader, { id: (reply as { id: string }).id }), reply);
}

/** Runs writes one at a time, blocks them offline, and refreshes what is on screen afterwards. */
export function useSave() {
  const brandId = useContext(ScopeContext)?.brandId;
  const [isSaving, setIsSaving] = useState(false);
  const isBusy = useRef(false);
  // A key is kept while its write's fate is unknown, so that "try again" cannot save twice.
  const openKeys = useRef(new Map<string, string>());

  const send: Send = async (route, values) => {
    const target = `${route.path} ${(values as { id?: string }).id}`;
    const key = openKeys.current.get(target) ?? randomUUID();
    openKeys.current.set(target, key);
    try {
      const reply = await call(route, values, route.method === 'POST' ? key : undefined);
      openKeys.current.delete(target);
      if (brandId) remember(brandId, route, reply);
      return reply;
    } catch (error) {
      if (error instanceof Refused && error.reason.code === 'idempotency_mismatch') openKeys.current.delete(target);
      throw error;
    }
  };

  /** Answers undefined to a second tap while the first is being saved. */
  async function save<Result>(work: (send: Send) => Promise<Result>): Promise<Outcome<Result> | undefined> {
    if (isBusy.current) return undefined;
    if (useSession.getState().me && !isOnline()) return { saved: false, error: new BlockedOffline() };
    isBusy.current = true;
    setIsSaving(true);
    try {
      return { saved: true, result: await work(send) };
    } catch (error) {
      return { saved: false, error };
    } finally {
      isBusy.current = false;
      setIsSaving(false);
      // Also after a refusal, which often means that the screen was out of date.
      if (brandId) void queryClient.invalidateQueries({ queryKey: [brandId] });
    }
  }

  return { save, isSaving };
}

/** A write behind a button. A failure is shown as a toast, and `run` answers whether it was saved. */
export function useAction() {
  const { t } = useTranslation();
  const { save, isSaving } = useSave();
  async function run(work: (send: Send) => Promise<unknown>, done?: string): Promise<boolean> {
    const outcome = await save(work);
    if (outcome && !outcome.saved) toast({ tone: 'red', ...describeFailure(outcome.error, t('saveFailed')) });
    else if (outcome && done) toast({ title: done });
    return outcome?.saved ?? false;
  }
  return { run, isSaving };
}
