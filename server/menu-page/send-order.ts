import type { ErrorBody } from '@backoffice/core';
import { basketTotals } from './basket';
import { menu } from './data';
import { state, update, type PlacedOrder } from './state';

const TIMEOUT_MS = 20_000;

// Not randomUUID, which a shop's own network lacks without HTTPS.
const newKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

function newAttempt() {
  const { totalMinor } = basketTotals();
  const body = JSON.stringify({ ...state.contact, lines: state.lines, expectedTotalMinor: totalMinor });
  return { key: newKey(), body, totalMinor };
}

/** Afterwards the order is placed, still unconfirmed, or refused with the error that this returns. */
export async function sendOrder(): Promise<ErrorBody['error'] | undefined> {
  const isRepeat = state.unconfirmed !== undefined;
  const attempt = state.unconfirmed ?? newAttempt();
  update({ unconfirmed: attempt });
  const timeout = new AbortController();
  setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`/menu/${menu.slug}/orders`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'accept-language': menu.language, 'idempotency-key': attempt.key },
      body: attempt.body,
      signal: timeout.signal,
    });
    if (response.ok) {
      update({ placed: (await response.json()) as PlacedOrder, lines: [], unconfirmed: undefined });
      return undefined;
    }
    // Neither a failing server nor one too busy to look says whether an earlier try arrived.
    if (response.status >= 500 || (response.status === 429 && isRepeat)) return undefined;
    const { error } = (await response.json()) as ErrorBody;
    update({ unconfirmed: undefined });
    return error;
  } catch {
    return undefined;
  }
}
