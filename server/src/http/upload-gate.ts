import { Refusal } from '@backoffice/core';
import type { FastifyRequest } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import { callerIdOf } from '../security/callers';

// An upload is held whole in memory, so the rest wait with their bodies unread. No one caller can take every place.
const AT_ONCE = { inAll: 12, ofCaller: 2 };
const MOST_WAITING = { inAll: 200, ofCaller: 50 };

const everyone = pLimit(AT_ONCE.inAll);
const byCaller = new Map<string, { queue: LimitFunction; uploads: number }>();

function inTurn<Result>(queue: LimitFunction, mostWaiting: number, work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= mostWaiting) throw new Refusal('too_many_uploads');
  return queue(work);
}

/** Runs `work`, which reads an upload and answers it, once there is room. */
export async function admitUpload<Result>(
  { caller, raw }: FastifyRequest,
  work: () => Promise<Result>,
): Promise<Result> {
  // The body of a caller who left while waiting would never end.
  const ifStillThere = () => (raw.destroyed ? Promise.reject(new Refusal('malformed_request')) : work());
  const callerId = caller ? callerIdOf(caller) : '';
  const own = byCaller.get(callerId) ?? { queue: pLimit(AT_ONCE.ofCaller), uploads: 0 };
  byCaller.set(callerId, own);
  own.uploads++;
  try {
    return await inTurn(own.queue, MOST_WAITING.ofCaller, () => inTurn(everyone, MOST_WAITING.inAll, ifStillThere));
  } finally {
    if (--own.uploads === 0) byCaller.delete(callerId);
  }
}
