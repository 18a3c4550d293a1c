import { grantFields, mayOffer, Refusal, routes } from '@backoffice/core';
import { sql } from 'kysely';
import { matches } from '../../db/filters';
import { fetchPage } from '../../db/paging';
import { checkIds, requireRight } from '../../http/guard';
import { handle } from '../../http/handlers';
import { validated } from '../../http/input';
import { readBrand } from '../brands/brands';
import { changeBy } from './access-log';
import { changeGrant, concludeChange, endMembership } from './changes';
import { checkGivenPassword, requirePassword } from './confirmation';
import { checkStores } from './invitations';
import { isVisibleMember, loadMember, readMembership, shownTo } from './rows';

export const membershipHandlers = [
  handle(routes.listMemberships, async (context, input) => {
    let members = context.db
      .selectFrom('memberships')
      .selectAll()
      .where('brandId', '=', context.brand.id)
      .where(isVisibleMember(context))
      .where(matches('searchKey', input.q));
    members = input.status ? members.where('status', '=', input.status) : members.where('status', '!=', 'removed');
    if (input.role) members = members.where('role', '=', input.role);
    if (input.storeId) members = members.where(sql<boolean>`(role = 'owner' or ${input.storeId} = any(store_ids))`);
    const { items, nextCursor } = await fetchPage(members, input, { by: { searchKey: 'text', id: 'uuid' } });
    return { items: items.map((row) => shownTo(context.member, row)), nextCursor };
  }),

  handle(routes.getMembership, (context, { id }) => readMembership(context, id)),

  handle(routes.updateMembership, {
    prepare: checkGivenPassword,
    async run(context, input, isConfirmed) {
      const member = await loadMember(context.db, input.id);
      if (member.status === 'removed') throw new Refusal('member_not_active');
      const role = input.role ?? member.role;
      const after = validated(
        grantFields,
        { role, storeIds: input.storeIds ?? (role === 'owner' ? [] : member.storeIds) },
        context.language,
      );
      await checkStores(context, after.storeIds);
      requirePassword(isConfirmed, { before: member.role, after: role, ofSelf: member.id === context.memberId });
      // The inviter knows the code and could sign up under the address, so an offer never outgrows its inviter.
      if (member.invitedBy && !mayOffer(await loadMember(context.db, member.invitedBy), after))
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
      if (!ofSelf) requireRight(context.member, 'members.manage');
      const member = await loadMember(context.db, id);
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
      await checkIds(context, 'memberships', { membershipId });
      requirePassword(isConfirmed, { before: null, after: 'owner', ofSelf: false });
      if (membershipId === memberId) throw new Refusal('transfer_to_self', { field: 'membershipId' });
      const heir = await loadMember(db, membershipId);
      if (heir.status !== 'active' || heir.awaitsDeletion || !heir.userId)
        throw new Refusal('member_not_active', { field: 'membershipId' });
      if (stayAs === 'manager' && storeIds.length === 0) throw new Refusal('no_stores', { field: 'stayAs' });

      const change = changeBy(context);
      await changeGrant(change, heir, { role: 'owner', storeIds: [] }, 'transferred');
      await db.updateTable('brands').set({ ownerId: heir.userId }).where('id', '=', id).execute();
      if (stayAs === 'manager')
        await changeGrant(
          change,
          await loadMember(db, memberId),
          { role: 'manager', storeIds: storeIds.toSorted() },
          'changed',
        );
      await concludeChange(change);
      return readBrand(context);
    },
    replay: readBrand,
  }),
];
