import {
  APP_AGENT,
  requestOf,
  type ErrorBody,
  type Route,
  type RouteArguments,
  type RouteOutput,
} from '@backoffice/core';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { serverAddress } from '@/config/server-address';
import { reportFailedCall } from '@/services/crash-reports';
import { isOnline, useConnection } from './connection';
import { Refused, Unreachable } from './failures';

export type CallArguments<R extends Route> = RouteArguments<R> &
  (R extends { upload: object } ? { file: Blob } : unknown);

const TIMEOUT_MS = 12_000;
const FILE_TIMEOUT_MS = 180_000;
// Long enough for the server to give up on a mail server first.
const WRITE_TIMEOUT_MS = 30_000;

// Names the sign-in in the person's list of devices. A browser names itself.
const deviceHeaders = Platform.select<Record<string, string>>({
  ios: { 'user-agent': `${APP_AGENT}/1 (iPhone)` },
  android: { 'user-agent': `${APP_AGENT}/1 (Android)` },
});

/** A download that is cut short fails here, so part of a file is never handed on. */
async function bodyOf(route: Route, response: Response): Promise<unknown> {
  if (route.serves && response.ok) {
    if (response.headers.get('content-type') !== route.serves) throw new Error('Not the server');
    return new Uint8Array(await response.arrayBuffer());
  }
  return response.status === 204 ? undefined : response.json();
}

async function exchange(route: Route, { file, ...values }: { file?: Blob }, headers: Record<string, string>) {
  const address = serverAddress();
  if (!address) throw new Error('No server address');
  const { url, body } = requestOf(route, values);
  const form = file && new FormData();
  if (file) form?.append('file', file, 'upload');
  const timeout = new AbortController();
  const patience = file || route.serves ? FILE_TIMEOUT_MS : body ? WRITE_TIMEOUT_MS : TIMEOUT_MS;
  const timer = setTimeout(() => timeout.abort(), patience);
  try {
    const response = await fetch(address + url, {
      method: route.method,
      headers: {
        ...deviceHeaders,
        'accept-language': i18next.language,
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: form ?? (body && JSON.stringify(body)),
      signal: timeout.signal,
    });
    const reply = await bodyOf(route, response);
    const reason = response.ok ? undefined : (reply as Partial<ErrorBody>).error;
    // A proxy or a Wi-Fi sign-in page answered in the server's place, or the server has lost its database.
    if (!response.ok && (reason?.code ?? 'database_unavailable') === 'database_unavailable')
      throw new Error('Not the server');
    return { status: response.status, reply, reason };
  } finally {
    clearTimeout(timer);
  }
}

/** One HTTP request. Throws `Refused` or `Unreachable`. */
export async function request<R extends Route>(
  route: R,
  values: CallArguments<R>,
  headers: Record<string, string> = {},
): Promise<RouteOutput<R>> {
  const answer = await exchange(route, values as object, headers).catch(() => undefined);
  if (!answer) {
    // Once for an outage, not for each retry.
    if (isOnline()) reportFailedCall(route, 'no answer', 'warning');
    useConnection.setState({ reachesServer: false });
    throw new Unreachable();
  }
  // An answer proves a network, even if the news of its return was missed.
  useConnection.setState({ hasNetwork: true, reachesServer: true });
  const { status, reason } = answer;
  if (reason) {
    const isTokenLapse = status === 401 && route.access !== 'public';
    if (!isTokenLapse) reportFailedCall(route, `${status} ${reason.code}`, status < 500 ? 'warning' : 'error');
    throw new Refused(status, reason);
  }
  return answer.reply as RouteOutput<R>;
}
