import {
  Access,
  compareAccess,
  heldRoleOf,
  mayOffer,
  Refusal,
  roleAndStores,
  routes,
  type Grant,
  type RouteInput,
} from '@backoffice/core';
import type { MemberContext } from '../../http/context';
import { checkIds, requireRight } from '../../http/guard';
import { handle } from '../../http/handlers';
import { validated } from '../../http/input';
import { readBrand } from '../brands/brands';
import { changeBy } from './access-log';
import { changeGrant, concludeChange, endMembership } from './changes';
import { checkGivenPassword, requirePassword } from './confirmation';
import { readMembership } from './listing';
import { accessOfMember, checkGrant, loadMember, type MemberRow } from './rows';

/** The member's grant with what the request changes in it. */
function grantAfter(context: MemberContext, member: MemberRow, input: RouteInput<typeof routes.updateMembership>) {
  const { role, roleId } = input.role === undefined && input.roleId === undefined ? member : input;
  const storeIds = input.storeIds ?? (role === 'owner' ? [] : member.storeIds);
  return checkGrant(context, validated(roleAndStores, { role, roleId, storeIds }, context.language));
}

function isPromotion({ storeIds }: MemberContext, before: Grant, after: Grant): boolean {
  const { gained } = compareAccess(new Access([before]), new Access([after]), storeIds);
  return gained.rights.length > 0 || gained.storeIds.length > 0;
}

export const membershipHandlers = [
  handle(routes.updateMembership, {
    prepare: checkGivenPassword,
    async run(context, input, isConfirmed) {
      const member = await loadMember(context, input.id);
      if (member.status === 'removed') throw new Refusal('member_not_active');
      const after = await grantAfter(context, member, input);
      if (member.status === 'active' && member.awaitsDeletion && isPromotion(context, member, after))
        throw new Refusal('member_departing');
      requirePassword(isConfirmed, { before: member.role, after: after.role, ofSelf: member.id === context.memberId });
      // The inviter knows the code and could sign up under the address, so an offer never outgrows its inviter.
      if (member.invitedBy && !mayOffer(accessOfMember(await loadMember(context, member.invitedBy)), after))
        throw new Refusal('invite_needs_resend');

      const change = changeBy(context);
      await changeGrant(change, member, after, 'changed');
      await concludeChange(change);
      return readMembership(context, member.id);
    },
  }),

  handle(routes.removeMembership, {
    prepare: checkGivenPassword,
    async run(context, { id }, isConfirmed) {
      const ofSelf = id === context.memberId;
      if (!ofSelf) requireRight(context, 'members.manage');
      const member = await loadMember(context, id);
      if (member.status === 'removed') throw new Refusal('member_not_active');
      const isActive = member.status === 'active';
      requirePassword(isConfirmed, { before: isActive ? member.role : null, after: null, ofSelf });

      const change = changeBy(context);
      await endMembership(change, member, ofSelf ? 'left' : isActive ? 'removed' : 'revoked');
      await concludeChange(change);
    },
  }),

  handle(routes.transferBrand, {
    prepare: checkGivenPassword,
    async run(context, { id, membershipId, stayAs }, isConfirmed) {
      const { db, memberId, storeIds } = context;
      const about = { field: 'membershipId' };
      await checkIds(context, 'memberships', { membershipId });
      if (membershipId === memberId) throw new Refusal('transfer_to_self', about);
      const heir = await loadMember(context, membershipId);
      if (heir.status !== 'active' || heir.suspended || heir.awaitsDeletion || !heir.userId)
        throw new Refusal('member_not_active', about);
      requirePassword(isConfirmed, { before: null, after: 'owner', ofSelf: false });
      if (stayAs === 'manager' && storeIds.length === 0) throw new Refusal('no_stores', { field: 'stayAs' });

      const change = changeBy(context);
      await changeGrant(change, heir, { ...heldRoleOf('owner'), storeIds: [] }, 'transferred');
      await db.updateTable('brands').set({ ownerId: heir.userId }).where('id', '=', id).execute();
      if (stayAs === 'manager') {
        const after = { ...heldRoleOf(stayAs), storeIds: storeIds.toSorted() };
        await changeGrant(change, await loadMember(context, memberId), after, 'changed');
      }
      await concludeChange(change);
      return readBrand(context);
    },
    replay: readBrand,
  }),
];
