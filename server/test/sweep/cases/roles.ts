import { fresh, newName } from '../world';
import { brand, inBrand, inStore, store } from './shapes';

const roleFields = ({ brandId }) => ({ brandId, name: newName(), permissions: ['orders.sell'] });
const aRole = async (place) => ({ id: (await place.owner.call('createRole', roleFields(place))).id });

const coverFields = async (place) => ({
  memberId: (await fresh.member(place)).memberId,
  roleId: (await aRole(place)).id,
  storeIds: [place.storeId],
  startsAt: '2190-01-01T00:00:00Z',
  endsAt: '2190-02-01T00:00:00Z',
});
const aCover = async (place) => ({ id: (await place.owner.call('createAssignment', await coverFields(place))).id });

const tillFields = ({ storeId }) => ({ storeId, name: newName(), mayRefund: true });
const aTill = async (place) => ({ id: (await place.owner.call('createTill', tillFields(place))).id });

const aMember = async (place) => ({ id: (await fresh.member(place)).memberId });

export const cases = {
  listRoles: inBrand('members.read', brand),
  getRole: inBrand('members.read', aRole),
  createRole: inBrand('roles.manage', roleFields),
  updateRole: inBrand('roles.manage', async (place) => ({ ...(await aRole(place)), permissions: ['cash.read'] })),
  deleteRole: inBrand('roles.manage', aRole),

  listAssignments: inBrand('assignments.manage', ({ brandId, worker }) => ({ brandId, memberId: worker.memberId })),
  createAssignment: inStore('assignments.manage', coverFields),
  deleteAssignment: inStore('assignments.manage', aCover),

  suspendMembership: inStore('members.manage', aMember),
  resumeMembership: inStore('members.manage', aMember),
  signOutMember: inStore('members.manage', aMember),

  listTills: inStore('tills.manage', store),
  createTill: inStore('tills.manage', tillFields),
  rekeyTill: inStore('tills.manage', aTill),
  revokeTill: inStore('tills.manage', aTill),
};

export async function furnish(place) {
  await aCover(place);
  await aTill(place);
}
