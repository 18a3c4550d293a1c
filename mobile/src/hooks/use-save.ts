import { readsRecordOf, routes, type Route, type RouteOutput } from '@backoffice/core';
import { NavigationContext } from '@react-navigation/native';
import { t } from 'i18next';
import { useContext, useRef, useState } from 'react';
import { confirm, type Question } from '@/components/ui/confirm';
import { toast, type Toast } from '@/components/ui/toast';
import { describeFailure } from '@/i18n/failures';
import { cacheKey, queryClient } from '@/services/api/cache';
import { isOnline } from '@/services/api/connection';
import { BlockedOffline, Refused, SavedWithoutReply } from '@/services/api/failures';
import type { CallArguments } from '@/services/api/transport';
import { sendWrite } from '@/services/api/writes';
import { rightsKey, useSession } from '@/services/auth/session';
import { signOutCount } from '@/services/auth/tokens';
import { ScopeContext, type Scope } from './use-scope';
import { useWhenInView } from './use-when-in-view';

export type Send = <R extends Route>(route: R, values: CallArguments<R>) => Promise<RouteOutput<R>>;

export interface SaveSteps<Result> {
  /** Only sends, and tidies what the device holds. It finishes even if the person has moved on. */
  work: (send: Send) => Promise<Result>;
  /** Asked first, where there is something to ask. */
  question?: () => Question | false | undefined | Promise<Question | false | undefined>;
  /** The toast once it is saved. */
  done?: string;
  /** Closes or navigates. It runs only while the form or button is in view. */
  onSaved?: (result: Result) => unknown;
  /** Runs in its place where the write is known to be saved but has no result. */
  onSavedWithoutReply?: () => unknown;
  onFailed: (error: unknown) => void;
  onDoubt?: () => void;
}

const whoIsHere = () => `${signOutCount()} ${useSession.getState().me?.user.id}`;

/** Lets a record's own screen show what a write has learnt of it, without waiting for a read. */
function remember(scope: Scope | undefined, isReader: (route: Route) => boolean, record: unknown): void {
  const reader = Object.values<Route>(routes).find(isReader);
  const heldRights = useSession.getState().me?.memberships.map(rightsKey);
  if (record && reader && scope && heldRights?.includes(rightsKey(scope.membership)))
    queryClient.setQueryData(cacheKey(scope.brandId, reader, { id: (record as { id: string }).id }), record);
}

/** Runs one write at a time. A reply that comes after the person has moved on gives a toast, and nothing to anyone else. */
export function useSave() {
  const scope = useContext(ScopeContext);
  const navigation = useContext(NavigationContext);
  const whenInView = useWhenInView();
  const [isSaving, setIsSaving] = useState(false);
  const [informedAt, setInformedAt] = useState(Date.now);
  const isBusy = useRef(false);

  const senderFor =
    (onDoubt: () => void): Send =>
    async (route, values) => {
      try {
        const reply = await sendWrite(route, values, { informedAt, onDoubt });
        const readsReply = ({ method, path, output }: Route) =>
          method === 'GET' && path.endsWith('/:id') && output === route.output;
        remember(scope, readsReply, reply);
        return reply;
      } catch (error) {
        if (error instanceof Refused) remember(scope, (reader) => readsRecordOf(reader, route), error.reason.current);
        throw error;
      }
    };

  async function write<Result>({ work, done, onDoubt, ...steps }: SaveSteps<Result>) {
    const person = whoIsHere();
    const [outcome] = await Promise.allSettled([work(senderFor(() => person === whoIsHere() && onDoubt?.()))]);
    if (person !== whoIsHere()) return;
    setInformedAt(Date.now());
    // Also after a refusal, which often means that the screen was out of date.
    if (scope) void queryClient.invalidateQueries({ queryKey: [scope.brandId] });

    // A tab, or a screen beneath another, is still there. The toast does not wait for the person to come back to it.
    const isLate = navigation?.isFocused() === false || !(await whenInView());
    const hasFailed = outcome.status === 'rejected' && !(outcome.reason instanceof SavedWithoutReply);
    if (hasFailed && isLate) toast({ tone: 'red', ...describeFailure(outcome.reason, t('lastChangeNotSaved')) });
    if (!hasFailed && (done || isLate || outcome.status === 'rejected')) toast({ title: done ?? t('saved') });

    if (!(await whenInView()) || person !== whoIsHere()) return;
    if (hasFailed) throw outcome.reason;
    await (outcome.status === 'fulfilled' ? steps.onSaved?.(outcome.value) : steps.onSavedWithoutReply?.());
  }

  async function save<Result>(steps: SaveSteps<Result>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      if (useSession.getState().me && !isOnline()) throw new BlockedOffline();
      const question = await steps.question?.();
      if (question && !((await confirm(question)) && (await whenInView()))) return;
      setIsSaving(true);
      await write(steps);
    } catch (error) {
      steps.onFailed(error);
    } finally {
      isBusy.current = false;
      setIsSaving(false);
    }
  }

  return { save, isSaving };
}

interface ActionSteps {
  question?: Question | false;
  done?: string;
  onSaved?: () => unknown;
}

/** A write behind a button. A failure is shown as a toast. */
export function useAction() {
  const { save, isSaving } = useSave();
  // A warning must not be left standing once the write has worked.
  const hasWarned = useRef(false);
  const warn = (warning: Toast) => {
    hasWarned.current = true;
    toast(warning);
  };
  const run = (work: (send: Send) => Promise<unknown>, { question, done, onSaved }: ActionSteps = {}) => {
    const finish = () => {
      if (hasWarned.current && !done) toast({ title: t('saved') });
      hasWarned.current = false;
      return onSaved?.();
    };
    return save({
      work,
      done,
      question: () => question,
      onSaved: finish,
      onSavedWithoutReply: finish,
      onDoubt: () => warn({ tone: 'amber', title: t('inDoubt'), detail: t('inDoubtDetail') }),
      onFailed: (error) => warn({ tone: 'red', ...describeFailure(error, t('saveFailed')) }),
    });
  };
  return { run, isSaving };
}
