import { routes, type Route, type RouteOutput } from '@backoffice/core';
import { accessEvents } from '@/services/auth/events';
import { usableAccessToken } from '@/services/auth/tokens';
import { isRefused } from './failures';
import { request, type CallArguments } from './transport';

async function callSignedIn<R extends Route>(
  route: R,
  values: CallArguments<R>,
  headers: Record<string, string>,
): Promise<RouteOutput<R>> {
  const using = (token: string) => request(route, values, { ...headers, authorization: `Bearer ${token}` });
  const token = await usableAccessToken();
  try {
    return await using(token);
  } catch (error) {
    if (!isRefused(error, 401)) throw error;
    return using(await usableAccessToken(token));
  }
}

/** The app's one way to the server. */
export async function call<R extends Route>(
  route: R,
  values: CallArguments<R>,
  idempotencyKey?: string,
): Promise<RouteOutput<R>> {
  const headers: Record<string, string> = idempotencyKey ? { 'idempotency-key': idempotencyKey } : {};
  try {
    return await (route.access === 'public' ? request : callSignedIn)(route, values, headers);
  } catch (error) {
    if (isRefused(error, 403, 404) && route.path !== routes.getMe.path) accessEvents.onDoubt();
    throw error;
  }
}
