import { PASSWORD } from '../../support/people';
import { ANY_MEMBER } from '../rights';
import { fieldsOf, fresh } from '../world';
import { aNew, inBrand, inStore } from './shapes';

export const cases = {
  invite: inStore('members.invite', fieldsOf.invitation),
  resendInvite: inStore('members.invite', aNew('invitation')),
  revokeInvite: inStore('members.invite', aNew('invitation')),
  listMemberships: inStore(ANY_MEMBER, ({ brandId, storeId }) => ({ brandId, storeId })),
  getMembership: inStore(ANY_MEMBER, ({ worker }) => ({ id: worker.memberId })),
  updateMembership: inStore('members.manage', async (place) => ({
    id: (await fresh.member(place)).memberId,
    role: 'manager',
    storeIds: [place.storeId],
  })),
  removeMembership: inStore('members.manage', async (place) => ({ id: (await fresh.member(place)).memberId })),
  transferBrand: inBrand('members.manage', async (place) => ({
    id: place.brandId,
    membershipId: (await fresh.member(place)).memberId,
    password: PASSWORD,
    stayAs: 'owner',
  })),
  listAccessLog: inBrand('members.manage', ({ brandId, worker }) => ({ id: brandId, membershipId: worker.memberId })),
};
