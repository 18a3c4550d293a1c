import { INVITATION_DAYS, mayOffer, Refusal, routes, type Grant, type Invitation } from '@backoffice/core';
import type { MemberContext, SignedInRequest } from '../../http/context';
import { checkIds } from '../../http/guard';
import { handle } from '../../http/handlers';
import { makeCode } from '../../security/codes';
import { daysAfter } from '../accounts/expiry';
import { readBrand } from '../brands/brands';
import { changeBy, logAccess } from './access-log';
import { endMembership } from './changes';
import { checkGivenPassword, requirePassword } from './confirmation';
import { mailInvitation } from './invitation-mail';
import { loadMember, memberSearchKey, readMembership, type MemberRow } from './rows';

export const checkStores = (context: MemberContext, storeIds: string[]): Promise<void> =>
  checkIds(context, 'stores', Object.fromEntries(storeIds.map((id, index) => [`storeIds.${index}`, id])));

function requireOffer({ member }: MemberContext, offer: Grant): void {
  if (!mayOffer(member, offer)) throw new Refusal('forbidden');
}

async function loadInvitation(context: MemberContext, id: string): Promise<MemberRow> {
  const invitation = await loadMember(context.db, id);
  requireOffer(context, invitation);
  if (invitation.status !== 'invited') throw new Refusal('invite_not_found');
  return invitation;
}

const prepare = async (request: SignedInRequest, input: { password?: string }) => ({
  isConfirmed: await checkGivenPassword(request, input),
  ...makeCode(request.services.keys),
});

const openInvitation = ({ now, memberId }: MemberContext, codeHash: string) => ({
  status: 'invited' as const,
  codeHash,
  wrongTries: 0,
  invitedBy: memberId,
  expiresAt: daysAfter(now, INVITATION_DAYS),
});

const readInvitation = async (context: MemberContext, id: string): Promise<Invitation> => ({
  ...(await readMembership(context, id)),
  brandName: (await readBrand(context)).name,
});

// The code follows the #, so it reaches no server's or proxy's log.
const withCode = async (context: MemberContext, id: string, code: string): Promise<Invitation> => ({
  ...(await readInvitation(context, id)),
  code,
  link: `${context.publicUrl}/app/#invite=${id}&code=${code}`,
});

export const invitationHandlers = [
  handle(routes.invite, {
    prepare,
    async run(context, { brandId, email, role, storeIds }, { isConfirmed, code, codeHash }) {
      const { db, now } = context;
      await checkStores(context, storeIds);
      requireOffer(context, { role, storeIds });
      requirePassword(isConfirmed, { before: null, after: role, ofSelf: false });

      const earlier = await db
        .selectFrom('memberships')
        .selectAll()
        .where('brandId', '=', brandId)
        .where('email', '=', email)
        .executeTakeFirst();
      if (earlier?.status === 'active') throw new Refusal('already_member', { field: 'email' });
      if (earlier?.expiresAt && earlier.expiresAt > now) throw new Refusal('already_invited', { field: 'email' });

      const offer = { role, storeIds, ...openInvitation(context, codeHash) };
      const { id } = await db
        .insertInto('memberships')
        .values({ brandId, email, searchKey: memberSearchKey(null, email), ...offer })
        .onConflict((conflict) => conflict.columns(['brandId', 'email']).doUpdateSet(offer))
        .returning('id')
        .executeTakeFirstOrThrow();
      await logAccess(changeBy(context), 'invited', id, null, offer);
      return withCode(context, id, code);
    },
    replay: readInvitation,
    finish: mailInvitation,
  }),

  handle(routes.resendInvite, {
    prepare,
    async run(context, { id }, { isConfirmed, code, codeHash }) {
      const invitation = await loadInvitation(context, id);
      requirePassword(isConfirmed, { before: null, after: invitation.role, ofSelf: false });
      await context.db.updateTable('memberships').set(openInvitation(context, codeHash)).where('id', '=', id).execute();
      await logAccess(changeBy(context), 'resent', id, invitation, invitation);
      return withCode(context, id, code);
    },
    replay: readInvitation,
    finish: mailInvitation,
  }),

  handle(routes.revokeInvite, async (context, { id }) =>
    endMembership(changeBy(context), await loadInvitation(context, id), 'revoked'),
  ),
];
