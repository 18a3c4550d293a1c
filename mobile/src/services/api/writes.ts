import { nameOfRoute, routes, type Route, type RouteOutput } from '@backoffice/core';
import { getRandomValues } from 'expo-crypto';
import { signOutCount } from '@/services/auth/tokens';
import { call } from './client';
import { isRefused, NotSaved, SavedEarlier, SavedWithoutReply, Unreachable } from './failures';
import { useOpenWrites, type OpenWrite } from './open-writes';
import type { CallArguments } from './transport';

const ASK_AGAIN_MS = 2000;
// The server forgets a key after a week, and would then call any write unsaved.
const LONGEST_DOUBT_MS = 6 * 24 * 60 * 60 * 1000;

/** By route and record: the write that is under way, and when one whose reply was lost turned out to be saved. */
const underWay = new Map<string, Promise<unknown>>();
const foundSavedAt = new Map<string, number>();

const subjectOf = ({ operationId, recordId }: OpenWrite) => `${signOutCount()} ${operationId} ${recordId}`;

const leavesDoubt = (error: unknown) => error instanceof Unreachable || isRefused(error, 500);

/** The question to put to the server. The public writes that have none are harmless to repeat. */
function questionAbout({ operationId, key }: OpenWrite, route?: Route, email = '') {
  if (route?.access !== 'public') return () => call(routes.settleWrite, { operationId, key });
  const { data } = routes.settleAccountWrite.input.safeParse({ operationId, key, email });
  return data && (() => call(routes.settleAccountWrite, data));
}

/** Asks until the server answers, or the person signs out. */
async function wasSaved(write: OpenWrite, ask: () => Promise<{ saved: boolean }>): Promise<boolean> {
  const subject = subjectOf(write);
  while (subject === subjectOf(write)) {
    try {
      const { saved } = await ask();
      if (saved) foundSavedAt.set(subject, Date.now());
      return saved;
    } catch (error) {
      if (!leavesDoubt(error) && !isRefused(error, 429, 503)) throw error;
      await new Promise((resume) => setTimeout(resume, ASK_AGAIN_MS));
    }
  }
  throw new Unreachable();
}

function holdUntilSettled<Result>(write: OpenWrite, settling: Promise<Result>): Promise<Result> {
  const subject = subjectOf(write);
  const settled = settling.finally(() => {
    underWay.delete(subject);
    useOpenWrites.setState(({ writes }) => ({ writes: writes.filter(({ key }) => key !== write.key) }));
  });
  underWay.set(subject, Promise.allSettled([settled]));
  return settled;
}

export interface Writer {
  /** Until when the person at this form or button knows what has been saved. */
  informedAt: number;
  /** The reply is lost, and the server is being asked. */
  onDoubt: () => void;
}

/** Sends a write, and ends only when it is known whether it was saved. */
export async function sendWrite<R extends Route>(
  route: R,
  values: CallArguments<R>,
  { informedAt, onDoubt }: Writer,
): Promise<RouteOutput<R>> {
  const { id: recordId, email } = values as { id?: string; email?: string };
  // Not randomUUID, which a browser lacks on a shop's own network without HTTPS.
  const key = getRandomValues(new Uint32Array(4)).join('-');
  const write = { operationId: nameOfRoute(route) ?? '', recordId, key, sentAt: Date.now() };

  // A form that was closed with its reply lost may have been typed again.
  const subject = subjectOf(write);
  await underWay.get(subject);
  if (subject !== subjectOf(write)) throw new NotSaved();
  if ((foundSavedAt.get(subject) ?? 0) > informedAt) throw new SavedEarlier();

  if (route.access !== 'public') useOpenWrites.setState(({ writes }) => ({ writes: [...writes, write] }));
  const findOut = async (error: unknown) => {
    const ask = questionAbout(write, route, email);
    if (!ask || !leavesDoubt(error)) throw error;
    onDoubt();
    if (!(await wasSaved(write, ask))) throw new NotSaved();
    if (!route.output) return undefined as RouteOutput<R>;
    // Under the same key this only fetches the reply.
    return call(route, values, key).catch(() => Promise.reject(new SavedWithoutReply()));
  };
  return holdUntilSettled(write, call(route, values, key).catch(findOut));
}

/** Finds out what became of the writes that were under way when the app last closed. */
export async function settleInterruptedWrites(tell: (isSaved: boolean) => void): Promise<void> {
  await useOpenWrites.persist.rehydrate();
  const writes = useOpenWrites.getState().writes.filter(({ sentAt }) => Date.now() - sentAt < LONGEST_DOUBT_MS);
  useOpenWrites.setState({ writes });
  for (const write of writes) {
    const ask = questionAbout(write);
    if (ask) holdUntilSettled(write, wasSaved(write, ask)).then(tell, () => undefined);
  }
}
