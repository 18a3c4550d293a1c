import { Access, hasEnded, routes, type Me, type Tokens } from '@backoffice/core';
import i18next from 'i18next';
import { useOpenQuestion } from '@/components/ui/confirm';
import { useShownToast } from '@/components/ui/toast';
import { eraseCache } from '@/services/api/cache';
import { call } from '@/services/api/client';
import { useOpenWrites } from '@/services/api/open-writes';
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
  const access = new Access(membership.grants);
  const isKept = storeId
    ? access.can('brand.read', storeId) && !membership.shutStoreIds.includes(storeId)
    : access.hasEveryStore;
  return { brandId, storeId: isKept ? storeId : onlyStoreOf(membership) };
}

/** Cover ends by this device's clock too, since the server may be out of reach. */
function withoutEndedCover(me: Me): Me {
  const now = new Date().toISOString();
  const memberships = me.memberships.map((held) => ({
    ...held,
    grants: held.grants.filter((grant) => !hasEnded(grant, now)),
  }));
  return { ...me, memberships };
}

/** Where the rights have changed, drops that brand's data and queues the news. */
async function adopt(me: Me, rest: Session, { byOwnHand = false } = {}): Promise<void> {
  const session = useSession.getState();
  const changes = changesBetween(session.me, me);
  useSession.setState({ me, ...rest, ...choiceUnder(me, { ...session, ...rest }) });
  // An invitation that is on screen says more than that the membership before it has ended.
  const untold = byOwnHand ? [] : changes.filter(({ before }) => before.id !== rest.invite?.id);
  useAccessNews.setState((news) => ({ changes: [...news.changes, ...untold] }));
  // A question may quote figures, and its screen has just been closed.
  if (changes.length > 0) useOpenQuestion.getState().question?.answer(false);
  await Promise.all(changes.map(({ before }) => eraseCache(before.brandId)));
}

export async function dropEndedCover(): Promise<void> {
  const { me } = useSession.getState();
  const now = new Date().toISOString();
  if (me?.memberships.some(({ grants }) => grants.some((grant) => hasEnded(grant, now))))
    await adopt(withoutEndedCover(me), {});
}

function invitationsUnder(me: Me, { me: before, invite: shown, linkCodes = {} }: Session): Session {
  // A first reading opens a waiting invitation. One that arrives later waits in the brand picker.
  const invite = shown ?? (before ? undefined : me.invites.map(({ id }) => ({ id }))[0]);
  const joined = me.memberships.find(({ id }) => id === invite?.id);
  return {
    invite: joined ? undefined : invite,
    linkCodes: Object.fromEntries(Object.entries(linkCodes).filter(([id]) => !isAccepted(id, me))),
    ...(joined && before && !isAccepted(joined.id, before) && { brandId: joined.brandId, storeId: undefined }),
  };
}

async function rereadMe(options?: { byOwnHand: boolean }): Promise<void> {
  const [read, signOuts, { invite }] = [++reads, signOutCount(), useSession.getState()];
  const me = withoutEndedCover(await call(routes.getMe, {}));
  const session = useSession.getState();
  // A reading from before a link was opened says nothing of its invitation, and the link has asked for another.
  const isOlderThanLink = session.invite?.openedAt !== undefined && session.invite !== invite;
  if (read < latestApplied || signOuts !== signOutCount() || (session.me && isOlderThanLink)) return;
  latestApplied = read;

  const syncedAt = Date.now() - (Date.now() % HOUR_MS);
  if (!session.invite && syncedAt === session.syncedAt && JSON.stringify(me) === JSON.stringify(session.me)) return;
  await Promise.all([
    adopt(me, { syncedAt, ...invitationsUnder(me, session) }, options),
    i18next.language !== me.user.locale && i18next.changeLanguage(me.user.locale),
  ]);
}

/** Reads the memberships afresh. A failure shows as the offline banner or a sign-out, and the next poll tries again. */
export const refreshMe = (options?: { byOwnHand: boolean }): Promise<void> => rereadMe(options).catch(() => undefined);

export async function beginSession(tokens: Tokens): Promise<void> {
  await keepTokens(tokens);
  await rereadMe();
  useAccessNews.setState({ signInEnded: false });
}

/** Leaves nothing of the person on the device. */
export async function forgetSession(kept: Pick<Session, 'invite' | 'linkCodes'> = {}): Promise<void> {
  const forgetting = forgetTokens();
  useSession.setState(kept, true);
  useAccessNews.setState({ changes: [] });
  useOpenWrites.setState({ writes: [] });
  useShownToast.setState({ toast: undefined });
  useOpenQuestion.getState().question?.answer(false);
  await Promise.all([forgetting, eraseCache()]);
}

const SIGN_OUT_WAIT_MS = 3000;

/** Works offline too: the tokens are gone from the device even if the server did not hear. */
export async function signOut(kept?: Pick<Session, 'invite' | 'linkCodes'>): Promise<void> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_WAIT_MS);
    void call(routes.signOut, {})
      .catch(() => undefined)
      .then(() => resolve(clearTimeout(timer)));
  });
  await forgetSession(kept);
}
