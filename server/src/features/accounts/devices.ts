import { APP_AGENT, routes } from '@backoffice/core';
import Bowser from 'bowser';
import { fetchPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import { readAsSystem } from '../../db/system';
import { handleSignedIn } from '../../http/handlers';
import { daysBefore, IDLE_SIGN_IN_DAYS } from './expiry';
import { writeAccount } from './writes';

/** Such as "Safari · iOS". The rest of the header would only help to track someone. */
export function deviceKindOf(userAgent: string | undefined): string | null {
  if (!userAgent) return null;
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  const program = userAgent.startsWith(APP_AGENT) ? APP_AGENT : browser.name?.slice(0, 40);
  return [program, os.name].filter(Boolean).join(' · ') || null;
}

export const deviceHandlers = [
  handleSignedIn(routes.listDevices, ({ services, caller }, page) =>
    readAsSystem(services.database, async (db) => {
      const now = services.now();
      const signIns = db
        .selectFrom('signIns')
        .select(['id', 'device as kind', 'createdAt as signedInAt', 'refreshedAt'])
        .where('userId', '=', caller.userId)
        .where('refreshedAt', '>', daysBefore(now, IDLE_SIGN_IN_DAYS));
      const { items, nextCursor } = await fetchPage(signIns, page, {
        by: { refreshedAt: 'timestamptz', id: 'uuid' },
        descending: true,
      });
      return {
        nextCursor,
        items: items.map((signIn) => {
          const current = signIn.id === caller.signInId;
          return { ...signIn, current, lastUsedAt: current ? now : signIn.refreshedAt };
        }),
      };
    }),
  ),

  handleSignedIn(routes.revokeDevice, (request, { id }) =>
    writeAccount(request, (db) => ({
      async run() {
        await db
          .deleteFrom('signIns')
          .where('id', '=', id)
          .where('userId', '=', request.caller.userId)
          .returning('id')
          .executeTakeFirstOrThrow(notFound);
      },
    })),
  ),
];
