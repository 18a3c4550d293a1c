import type { ErrorBody } from '@backoffice/core';
import { basketTotals } from './basket';
import { menu } from './data';
import { readShelf, state, update, writeShelf, type Attempt, type PlacedOrder } from './state';
import { timedFetch } from './timed-fetch';

const ASK_AGAIN_MS = 3000;
// The server forgets a key after a week, and would then call any order unplaced.
const LONGEST_DOUBT_MS = 6 * 24 * 60 * 60 * 1000;

export type Refused = ErrorBody['error'];

const post = (path: string, body: object, headers?: Record<string, string>) =>
  timedFetch(`/menu/${menu.slug}/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'accept-language': menu.language, ...headers },
    body: JSON.stringify(body),
  });

/** This page's unanswered order, or else one from another tab, which may have been closed since. */
export function attemptInDoubt(): Attempt | undefined {
  const { unconfirmed } = readShelf('localStorage');
  return (
    state.unconfirmed ?? (unconfirmed && Date.now() - unconfirmed.sentAt < LONGEST_DOUBT_MS ? unconfirmed : undefined)
  );
}

function conclude({ key }: Attempt, order?: PlacedOrder | null): void {
  if (readShelf('localStorage').unconfirmed?.key === key) writeShelf('localStorage', {});
  const isOfAnotherPage = key !== state.unconfirmed?.key;
  if (order) update({ placed: { ...order, isOfAnotherPage } });
  if (!isOfAnotherPage) update({ unconfirmed: undefined, lines: order ? [] : state.lines });
}

/** Asks until the server answers. An order that it calls unplaced can no longer arrive. */
export async function settle(attempt: Attempt): Promise<void> {
  for (;;) {
    const outcome = await post('outcome', { key: attempt.key })
      .then((response) => (response.ok ? (response.json() as Promise<{ order: PlacedOrder | null }>) : undefined))
      .catch(() => undefined);
    if (outcome) return conclude(attempt, outcome.order);
    await new Promise((resume) => setTimeout(resume, ASK_AGAIN_MS));
  }
}

/** Afterwards the order is placed, still unconfirmed, or refused with the error that this returns. */
export async function sendOrder(): Promise<Refused | undefined> {
  // Not randomUUID, which a shop's own network lacks without HTTPS.
  const attempt = { key: crypto.getRandomValues(new Uint32Array(4)).join('-'), sentAt: Date.now() };
  const order = { ...state.contact, lines: state.lines, expectedTotalMinor: basketTotals().totalMinor };
  update({ unconfirmed: attempt });
  writeShelf('localStorage', { unconfirmed: attempt });
  try {
    const response = await post('orders', order, { 'idempotency-key': attempt.key });
    if (response.ok) return void conclude(attempt, (await response.json()) as PlacedOrder);
    const { error } = (await response.json()) as ErrorBody;
    if (response.status >= 500 || error.code === 'idempotency_key_closed') return undefined;
    conclude(attempt);
    return error;
  } catch {
    return undefined;
  }
}
