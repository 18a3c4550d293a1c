import type { Route } from '@backoffice/core';
import type * as Sdk from '@sentry/react-native';
import { useSession } from '@/services/auth/session';
import { anonymousEvent } from './anonymous-event';

let sdk: Promise<typeof Sdk | undefined> = Promise.resolve(undefined);

async function startSdk(dsn: string) {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    beforeSend: (event) => anonymousEvent(event, useSession.getState().me?.user.id),
    // Breadcrumbs hold addresses with search terms, and the labels of what was tapped.
    maxBreadcrumbs: 0,
    // The native SDK would send these by itself, past `beforeSend`.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return Sentry;
}

/** Without a DSN the SDK is never loaded, and reporting does nothing. */
export async function startCrashReports(dsn: string | undefined): Promise<void> {
  if (dsn) sdk = startSdk(dsn).catch(() => undefined);
  await sdk;
}

export const reportCrash = (error: unknown): void => void sdk.then((Sentry) => Sentry?.captureException(error));

/** Names the route as it is declared, so no id or search term of the call goes with it. */
export function reportFailedCall({ method, path }: Route, failure: string, level: 'error' | 'warning'): void {
  const call = `${method} ${path}: ${failure}`;
  void sdk.then((Sentry) => Sentry?.captureMessage(call, { level, tags: { call } }));
}
