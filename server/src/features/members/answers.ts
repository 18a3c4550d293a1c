import { CODE_TRIES, Refusal, routes, type User } from '@backoffice/core';
import type { Db } from '../../db/query-builder';
import { notFound } from '../../db/rows';
import { asSystem, lockBrands } from '../../db/system';
import { handleSignedIn } from '../../http/handlers';
import { runOncePerKey } from '../../http/idempotency';
import { isCode } from '../../security/codes';
import { lockLivingUser } from '../accounts/users';
import { logAccess } from './access-log';
import { endMembership, noInvitation } from './changes';
import { memberSearchKey, shownTo } from './rows';

const notOpen = () => new Refusal('invite_not_found');

const openInvitation = (db: Db, id: string, user: User, now: string) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', id)
    .where('email', '=', user.email)
    .where('expiresAt', '>', now);

/** Read again under the brand's lock, since it may have been revoked in the meantime. */
async function lockInvitation(db: Db, id: string, user: User, now: string) {
  const query = openInvitation(db, id, user, now);
  await lockBrands(db, [(await query.executeTakeFirstOrThrow(notOpen)).brandId]);
  const invitation = await query.executeTakeFirstOrThrow(notOpen);
  return { invitation, change: { db, now, brandId: invitation.brandId, actorId: id } };
}

export const answerHandlers = [
  handleSignedIn(
    routes.acceptInvite,
    async ({ services: { database, keys, now }, caller, keyedWrite }, { id, code }) => {
      // A wrong try is counted in a transaction of its own, which the refusal does not roll back.
      const refusal = await asSystem(database, async (db) => {
        const invitation = await openInvitation(
          db,
          id,
          await lockLivingUser(db, caller.userId),
          now(),
        ).executeTakeFirst();
        if (invitation && invitation.wrongTries >= CODE_TRIES) return new Refusal('invite_locked', { field: 'code' });
        if (!invitation || isCode(keys, code, invitation.codeHash)) return undefined;
        await db
          .updateTable('memberships')
          .set({ wrongTries: invitation.wrongTries + 1 })
          .where('id', '=', id)
          .where('codeHash', '=', invitation.codeHash)
          .execute();
        return new Refusal('wrong_invite_code', { field: 'code' });
      });
      if (refusal) throw refusal;

      const member = await asSystem(database, async (db) => {
        const user = await lockLivingUser(db, caller.userId);
        return runOncePerKey({ db, now: now() }, user.id, keyedWrite, {
          async run() {
            const { invitation, change } = await lockInvitation(db, id, user, now());
            if (!isCode(keys, code, invitation.codeHash)) throw new Refusal('wrong_invite_code', { field: 'code' });
            await logAccess(change, 'accepted', id, null, invitation);
            return db
              .updateTable('memberships')
              .set({
                ...noInvitation,
                status: 'active',
                userId: user.id,
                name: user.name,
                searchKey: memberSearchKey(user.name, user.email),
                ownerSince: invitation.role === 'owner' ? change.now : null,
              })
              .where('id', '=', id)
              .returningAll()
              .executeTakeFirstOrThrow();
          },
          replay: () =>
            db
              .selectFrom('memberships')
              .selectAll()
              .where('id', '=', id)
              .where('userId', '=', user.id)
              .where('status', '=', 'active')
              .executeTakeFirstOrThrow(notFound),
        });
      });
      return shownTo(member, member);
    },
  ),

  handleSignedIn(routes.declineInvite, ({ services: { database, now }, caller, keyedWrite }, { id }) =>
    asSystem(database, async (db) => {
      const user = await lockLivingUser(db, caller.userId);
      await runOncePerKey({ db, now: now() }, user.id, keyedWrite, {
        async run() {
          const { invitation, change } = await lockInvitation(db, id, user, now());
          await endMembership(change, invitation, 'declined');
        },
        replay: () => Promise.resolve(),
      });
    }),
  ),
];
