import { CODE_TRIES, isInvitationOpen, Refusal, routes, type User } from '@backoffice/core';
import type { Db } from '../../db/query-builder';
import { notFound } from '../../db/rows';
import { asSystem, lockBrands } from '../../db/system';
import type { SignedInRequest } from '../../http/context';
import { handleSignedIn } from '../../http/handlers';
import { isCode } from '../../security/codes';
import { lockLivingUser } from '../accounts/users';
import { writeAccount } from '../accounts/writes';
import { logAccess } from './access-log';
import { endMembership, noInvitation } from './changes';
import { shownTo } from './listing';
import { accessOfMember, loadMember, memberRows, memberSearchKey, withGrants } from './rows';

const wrongCode = () => new Refusal('wrong_invite_code', { field: 'code' });

async function findInvitation(db: Db, id: string, user: User, now: string) {
  const row = await memberRows({ db, now }).where('id', '=', id).where('email', '=', user.email).executeTakeFirst();
  return row && isInvitationOpen(row, now) ? withGrants(row) : undefined;
}

/** A wrong try is counted in a transaction of its own, which the refusal does not roll back. */
async function countWrongCode({ services, caller }: SignedInRequest, id: string, code: string): Promise<void> {
  const refusal = await asSystem(services.database, async (db) => {
    const invitation = await findInvitation(db, id, await lockLivingUser(db, caller.userId), services.now());
    if (invitation && invitation.wrongTries >= CODE_TRIES) return new Refusal('invite_locked', { field: 'code' });
    if (!invitation || isCode(services.keys, code, invitation.codeHash)) return undefined;
    await db
      .updateTable('memberships')
      .set({ wrongTries: invitation.wrongTries + 1 })
      .where('id', '=', id)
      .where('codeHash', '=', invitation.codeHash)
      .execute();
    return wrongCode();
  });
  if (refusal) throw refusal;
}

/** Read again under the brand's lock, since it may have been revoked or resent in the meantime. */
async function lockInvitation({ services, caller }: SignedInRequest, db: Db, id: string, code: string | undefined) {
  const user = await lockLivingUser(db, caller.userId);
  const unlocked = await findInvitation(db, id, user, services.now());
  await lockBrands(db, unlocked ? [unlocked.brandId] : []);
  const now = services.now();
  const invitation = unlocked && (await findInvitation(db, id, user, now));
  if (!invitation) throw new Refusal('invite_not_found');
  if (code !== undefined && !isCode(services.keys, code, invitation.codeHash)) throw wrongCode();
  return { user, invitation, change: { db, now, brandId: invitation.brandId, actorId: id } };
}

export const answerHandlers = [
  handleSignedIn(routes.acceptInvite, async (request, { id, code }) => {
    await countWrongCode(request, id, code);
    const readOwn = async (db: Db) => {
      const member = await loadMember({ db, now: request.services.now() }, id);
      if (member.status !== 'active' || member.suspended) throw notFound();
      return shownTo({ access: accessOfMember(member), memberId: id }, member);
    };
    return writeAccount(request, (db) => ({
      async run() {
        const { user, invitation, change } = await lockInvitation(request, db, id, code);
        await logAccess(change, 'accepted', id, null, invitation);
        await db
          .updateTable('memberships')
          .set({
            ...noInvitation,
            status: 'active',
            departure: null,
            userId: user.id,
            name: user.name,
            searchKey: memberSearchKey(user.name, user.email),
            ownerSince: invitation.role === 'owner' ? change.now : null,
          })
          .where('id', '=', id)
          .execute();
        return readOwn(db);
      },
      replay: () => readOwn(db),
    }));
  }),

  handleSignedIn(routes.declineInvite, async (request, { id, code }) => {
    if (code) await countWrongCode(request, id, code);
    await writeAccount(request, (db) => ({
      async run() {
        const { invitation, change } = await lockInvitation(request, db, id, code);
        // Anyone can sign up with any address, so only the code shows that this is the person invited.
        if (code) await endMembership(change, invitation, 'declined');
        else await db.updateTable('memberships').set({ hiddenFromInvitee: true }).where('id', '=', id).execute();
      },
    }));
  }),
];
