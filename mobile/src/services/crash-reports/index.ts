import type { Route } from '@backoffice/core';
import * as Sentry from '@sentry/react-native';
import { useSession } from '@/services/auth/session';
import { anonymousEvent } from './anonymous-event';

/** Without a DSN the SDK never starts, and reporting does nothing. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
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
}

/** Names the route as it is declared, so no id or search term of the call goes with it. */
export function reportFailedCall({ method, path }: Route, failure: string, level: 'error' | 'warning'): void {
  const call = `${method} ${path}: ${failure}`;
  Sentry.captureMessage(call, { level, tags: { call } });
}
