import { hasStore, routes, type Me, type Tokens } from '@backoffice/core';
import i18next from 'i18next';
import { eraseCache } from '@/services/api/cache';
import { call } from '@/services/api/client';
import { changesBetween, useAccessNews } from './access-changes';
import { currentMembership, isAccepted, onlyStoreOf, useSession, type Session } from './session';
import { forgetTokens, keepTokens, signOutCount } from './tokens';

const HOUR_MS = 3_600_000;
let reads = 0;
let latestApplied = 0;

/** The chosen brand and store, as far as the person still has them. */
function choiceUnder(me: Me, { brandId, storeId }: Session): Session {
  const membership = currentMembership({ me, brandId });
  if (!membership) return { brandId: undefined, storeId: undefined };
  const isKept = storeId !== undefined && hasStore(membership, storeId ?? 'all');
  return { brandId, storeId: isKept ? storeId : onlyStoreOf(membership) };
}

/** Reads the memberships afresh. Where they have changed, drops that brand's data and queues the news. */
export async function rereadMe({ byOwnHand = false } = {}): Promise<void> {
  const [read, signOuts] = [++reads, signOutCount()];
  const me = await call(routes.getMe, {});
  if (read < latestApplied || signOuts !== signOutCount()) return;
  latestApplied = read;

  const session = useSession.getState();
  const syncedAt = Date.now() - (Date.now() % HOUR_MS);
  if (syncedAt === session.syncedAt && JSON.stringify(me) === JSON.stringify(session.me)) return;
  const changes = changesBetween(session.me, me);
  // A first reading opens a waiting invitation. One that arrives later waits in the brand picker.
  const invite = session.invite ?? (session.me ? undefined : me.invites[0]);
  useSession.setState({
    me,
    syncedAt,
    invite: invite && !isAccepted(invite.id, me) ? { id: invite.id, code: session.invite?.code } : undefined,
    ...choiceUnder(me, session),
  });
  if (!byOwnHand) useAccessNews.setState((news) => ({ changes: [...news.changes, ...changes] }));
  await Promise.all([
    ...changes.map(({ before }) => eraseCache(before.brandId)),
    i18next.language !== me.user.locale && i18next.changeLanguage(me.user.locale),
  ]);
}

export async function beginSession(tokens: Tokens): Promise<void> {
  await keepTokens(tokens);
  await rereadMe();
  useAccessNews.setState({ signInEnded: false });
}

/** Leaves nothing of the person on the device. */
export async function forgetSession(kept: Pick<Session, 'invite'> = {}): Promise<void> {
  const forgetting = forgetTokens();
  useSession.setState(kept, true);
  useAccessNews.setState({ changes: [] });
  await Promise.all([forgetting, eraseCache()]);
}

const SIGN_OUT_WAIT_MS = 3000;

/** Works offline too: the tokens are gone from the device even if the server did not hear. */
export async function signOut(kept?: Pick<Session, 'invite'>): Promise<void> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_WAIT_MS);
    void call(routes.signOut, {})
      .catch(() => undefined)
      .then(() => resolve(clearTimeout(timer)));
  });
  await forgetSession(kept);
}
