import {
  endOfOffer,
  INVITATION_DAYS,
  isInvitationOpen,
  mayOffer,
  Refusal,
  routes,
  type Grant,
  type Invitation,
} from '@backoffice/core';
import { requireQuota } from '../../db/quotas';
import type { MemberContext, MemberRequest } from '../../http/context';
import { fromPerson, handle } from '../../http/handlers';
import { makeCode } from '../../security/codes';
import { daysAfter } from '../accounts/expiry';
import { readBrand } from '../brands/brands';
import { changeBy, logAccess } from './access-log';
import { endMembership } from './changes';
import { checkGivenPassword, requirePassword } from './confirmation';
import { mailInvitation } from './invitation-mail';
import { mayRehire, readMembership } from './listing';
import { isVisibleMember } from './placement';
import { checkGrant, loadMember, memberSearchKey, type MemberRow } from './rows';

function requireOffer({ access }: MemberContext, offer: Grant): void {
  if (!mayOffer(access, offer)) throw new Refusal('forbidden');
}

async function loadInvitation(context: MemberContext, id: string): Promise<MemberRow> {
  const invitation = await loadMember(context, id);
  requireOffer(context, invitation);
  if (invitation.status !== 'invited') throw new Refusal('invite_not_found');
  if (!mayRehire(context.access, invitation)) throw new Refusal('rehire_needs_owner');
  return invitation;
}

async function checkAddressIsFree(context: MemberContext, email: string): Promise<void> {
  const about = { field: 'email' };
  const earlier = await context.db
    .selectFrom('memberships')
    .select(['status', 'expiresAt', 'departure'])
    .select(({ parens }) => parens(isVisibleMember(context)).as('isVisible'))
    .where('brandId', '=', context.brand.id)
    .where('email', '=', email)
    .executeTakeFirst();
  if (earlier?.status !== 'invited') await requireQuota(context.db, 'invitations', context.brand.id);
  if (!earlier) return;
  if (earlier.status === 'active') throw new Refusal('already_member', about);
  if (isInvitationOpen(earlier, context.now)) throw new Refusal('already_invited', about);
  // The reply would show the name of another store's former member.
  if (!mayRehire(context.access, earlier) || (earlier.departure && !earlier.isVisible))
    throw new Refusal('rehire_needs_owner', about);
}

const prepare = async (request: MemberRequest, input: { password?: string }) => ({
  isConfirmed: await checkGivenPassword(request, input),
  ...makeCode(request.services.keys),
});

const finish = (request: MemberRequest, invitation: Invitation) => mailInvitation(fromPerson(request), invitation);

function openInvitation({ access, now, memberId }: MemberContext, offer: Grant, codeHash: string) {
  const [fullTerm, endOfCover] = [daysAfter(now, INVITATION_DAYS), endOfOffer(access, offer)];
  return {
    status: 'invited' as const,
    codeHash,
    wrongTries: 0,
    hiddenFromInvitee: false,
    invitedBy: memberId,
    expiresAt: endOfCover && endOfCover < fullTerm ? endOfCover : fullTerm,
  };
}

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
    async run(context, { brandId, email, ...wanted }, { isConfirmed, code, codeHash }) {
      const offer = await checkGrant(context, wanted);
      requireOffer(context, offer);
      requirePassword(isConfirmed, { before: null, after: offer.role, ofSelf: false });
      await checkAddressIsFree(context, email);

      const { role, roleId, storeIds } = offer;
      const fields = { role, roleId, storeIds, ...openInvitation(context, offer, codeHash) };
      const { id } = await context.db
        .insertInto('memberships')
        .values({ brandId, email, searchKey: memberSearchKey(null, email), ...fields })
        .onConflict((conflict) => conflict.columns(['brandId', 'email']).doUpdateSet(fields))
        .returning('id')
        .executeTakeFirstOrThrow();
      await logAccess(changeBy(context), 'invited', id, null, offer);
      return withCode(context, id, code);
    },
    replay: readInvitation,
    finish,
  }),

  handle(routes.resendInvite, {
    prepare,
    async run(context, { id }, { isConfirmed, code, codeHash }) {
      const invitation = await loadInvitation(context, id);
      requirePassword(isConfirmed, { before: null, after: invitation.role, ofSelf: false });
      await context.db
        .updateTable('memberships')
        .set(openInvitation(context, invitation, codeHash))
        .where('id', '=', id)
        .execute();
      await logAccess(changeBy(context), 'resent', id, invitation, invitation);
      return withCode(context, id, code);
    },
    replay: readInvitation,
    finish,
  }),

  handle(routes.revokeInvite, async (context, { id }) =>
    endMembership(changeBy(context), await loadInvitation(context, id), 'revoked'),
  ),
];
