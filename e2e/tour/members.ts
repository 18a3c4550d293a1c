import { settings, tab } from '../tour-steps';

export const ways = {
  Team: [tab('Team')],
  Invite: [tab('Team'), 'Invite'],
  Member: [tab('Team'), 'Marco'],
  AccessLog: [tab('Team'), 'Access log'],
  Roles: [tab('Team'), 'Roles'],
  RoleForm: [tab('Team'), 'Roles', 'Weekend'],
  Tills: settings('Tills'),
  MyAccess: settings('My access'),
};

export async function furnish({ owner, manager, brandId, storeId }) {
  const name = 'Weekend and public holiday front counter supervisor';
  const { id: roleId } = await owner.call('createRole', { brandId, name, permissions: ['orders.sell', 'cash.manage'] });
  await owner.call('createAssignment', {
    memberId: manager.memberId,
    roleId,
    storeIds: [storeId],
    endsAt: '2190-01-01T12:00:00Z',
  });
  await owner.call('createTill', {
    storeId,
    name: 'Self-service kiosk beside the departure gates, upper floor',
    mayRefund: true,
  });
}
