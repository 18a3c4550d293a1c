import i18next from 'i18next';
import { toast } from '@/components/ui/toast';
import { useServerAddress } from '@/config/server-address';
import { watchAlerts } from '@/features/alerts/state';
import { watchCountDrafts } from '@/features/stock/count-drafts';
import { openCache } from './api/cache';
import { watchConnection } from './api/connection';
import { settleInterruptedWrites } from './api/writes';
import { watchInviteLinks } from './auth/invite-links';
import { useSession } from './auth/session';
import { dropEndedCover, forgetSession } from './auth/sign-in';
import { hasRefreshToken } from './auth/tokens';
import { watchAccess } from './auth/watch-access';

/** Restores what the device holds, without waiting for the network. Returns the function that stops the watchers. */
export async function startUp(): Promise<() => void> {
  await Promise.all([useServerAddress.persist.rehydrate(), useSession.persist.rehydrate()]);
  const { me, invite, linkCodes } = useSession.getState();
  // A keychain outlives an uninstall, and a restored backup has no keychain, so either half may be missing.
  if (me && (await hasRefreshToken().catch(() => false))) await i18next.changeLanguage(me.user.locale);
  else await forgetSession({ invite, linkCodes });
  // Before the cache is opened, so that nothing fetched under cover that has since ended is ever shown.
  await dropEndedCover();
  await settleInterruptedWrites((isSaved) =>
    toast({ tone: isSaved ? 'amber' : 'red', title: i18next.t(isSaved ? 'lastChangeSaved' : 'lastChangeNotSaved') }),
  );
  const stops = [
    watchConnection(),
    await openCache(),
    await watchInviteLinks(),
    await watchAlerts(),
    await watchCountDrafts(),
    watchAccess(),
  ];
  return () => stops.forEach((stop) => stop());
}
