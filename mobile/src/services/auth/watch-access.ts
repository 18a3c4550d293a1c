import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { dropExpired, POLL_MS, CACHE_LIFE_MS } from '@/services/api/cache';
import { useConnection } from '@/services/api/connection';
import { useAccessNews } from './access-changes';
import { accessEvents } from './events';
import { useSession } from './session';
import { forgetSession, rereadMe } from './sign-in';

const OFFLINE_RETRY_MS = 3000;

function check(): void {
  const { me, syncedAt = 0 } = useSession.getState();
  if (!me) return;
  // Rights unconfirmed for a week may have been withdrawn, so what they fetched goes.
  if (Date.now() - syncedAt > CACHE_LIFE_MS) dropExpired();
  // A failure shows as the offline banner or as a sign-out, and the next check tries again.
  rereadMe().catch(() => undefined);
}

/** Rereads the person's rights on a timer, on returning to the app, and when the API gives cause. */
export function watchAccess(): () => void {
  accessEvents.onDoubt = check;
  accessEvents.onSignInEnded = () => {
    useAccessNews.setState({ signInEnded: true });
    void forgetSession({ invite: useSession.getState().invite });
  };
  const timers = [
    setInterval(() => focusManager.isFocused() && check(), POLL_MS),
    setInterval(() => focusManager.isFocused() && !useConnection.getState().reachesServer && check(), OFFLINE_RETRY_MS),
  ];
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') check();
  });
  check();
  return () => {
    timers.forEach(clearInterval);
    foreground.remove();
  };
}
