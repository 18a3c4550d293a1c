import { Refusal, routes, type Route } from '@backoffice/core';
import type { Db } from '../../db/query-builder';
import { asSystem } from '../../db/system';
import type { IncomingRequest, SignedInRequest } from '../../http/context';
import { handleAnyCaller, handlePublic } from '../../http/handlers';
import { runOncePerKey, settleKey, type RepeatableWrite } from '../../http/idempotency';
import { countAttempt } from '../../security/attempts';
import { callerIdOf } from '../../security/callers';
import type { Services } from '../../services';

/** Before there is a sign-in, idempotency keys belong to the email address. */
const callerIdOfAddress = ({ keys }: Services, email: string): string =>
  Buffer.from(keys.digest('idempotency', email), 'base64url').toString('hex', 0, 16);

/** One transaction on an account, once for each idempotency key. */
export function writeAccount<Result>(
  request: SignedInRequest | (IncomingRequest & { email: string }),
  write: (db: Db) => RepeatableWrite<Result>,
): Promise<Result> {
  const { services, keyedWrite } = request;
  const callerId = 'email' in request ? callerIdOfAddress(services, request.email) : request.caller.userId;
  return asSystem(services.database, (db) =>
    runOncePerKey({ db, now: services.now(), callerId }, keyedWrite, write(db)),
  );
}

const routesByName = new Map<string, Route>(Object.entries(routes));

function settle(
  { database, now }: Services,
  callerId: string,
  { operationId, key }: { operationId: string; key: string },
) {
  const route = routesByName.get(operationId);
  if (!route || route.method === 'GET') throw new Refusal('invalid_input', { field: 'operationId' });
  return asSystem(database, (db) => settleKey({ db, now: now(), callerId }, route, key));
}

export const outcomeHandlers = [
  handleAnyCaller(routes.settleWrite, ({ services, caller }, write) => {
    // Its key is not the caller's, so "not saved" could be untrue.
    if (routesByName.get(write.operationId)?.access === 'public')
      throw new Refusal('invalid_input', { field: 'operationId' });
    return settle(services, callerIdOf(caller), write);
  }),

  handlePublic(routes.settleAccountWrite, async ({ services, address }, { email, ...write }) => {
    await countAttempt(services, 'resetTry', address);
    return settle(services, callerIdOfAddress(services, email), write);
  }),
];
