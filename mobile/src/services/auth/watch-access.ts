import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { dropExpired, POLL_MS, CACHE_LIFE_MS } from '@/services/api/cache';
import { useConnection } from '@/services/api/connection';
import { useAccessNews } from './access-changes';
import { accessEvents } from './events';
import { useSession } from './session';
import { dropEndedCover, forgetSession, refreshMe } from './sign-in';

const OFFLINE_RETRY_MS = 3000;
const COVER_CHECK_MS = 1000;

function check(): void {
  const { me, syncedAt = 0 } = useSession.getState();
  if (!me) return;
  // Rights unconfirmed for a week may have been withdrawn, so what they fetched goes.
  if (Date.now() - syncedAt > CACHE_LIFE_MS) dropExpired();
  void dropEndedCover();
  void refreshMe();
}

/** Rereads the person's rights on a timer, on returning to the app, and when the API gives cause. */
export function watchAccess(): () => void {
  accessEvents.onDoubt = check;
  accessEvents.onSignInEnded = () => {
    useAccessNews.setState({ signInEnded: true });
    const { invite, linkCodes } = useSession.getState();
    void forgetSession(invite && { invite, linkCodes });
  };
  const timers = [
    setInterval(() => void dropEndedCover(), COVER_CHECK_MS),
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
