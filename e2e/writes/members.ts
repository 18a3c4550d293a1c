import { expect } from '@playwright/test';
import { newEmail, PASSWORD } from '../../server/test/support/people';
import { enterStore } from '../app';
import { edits, IS_NEW, isGone, listsOnce, reads } from '../write-checks';
import { radio, tab } from '../write-steps';

const toMarco = [tab('Team'), /Marco Manager/];
const tickBeach = [/^Stores:/, ['Beach', 'checkbox'], 'Done'];
const marco = ({ manager }) => ({ member: { id: manager.memberId } });
const demotesMarco = edits('updateMembership', 'member', { role: 'staff' });
const CHANGED = 'Someone else has just changed this';

const anInvitation = async ({ owner, brandId, storeId }) => ({
  member: await owner.call('invite', { brandId, email: newEmail('nadia'), role: 'staff', storeIds: [storeId] }),
});
const aRole = async ({ owner, brandId }) => ({
  role: await owner.call('createRole', { brandId, name: 'Barista', permissions: ['orders.read'] }),
});

const isLoggedOnce =
  (action) =>
  async ({ owner, brandId }) => {
    const { items } = await owner.call('listAccessLog', { id: brandId });
    expect(items.filter((entry) => entry.action === action)).toHaveLength(1);
  };

const ownerAction = (label, button, route, action) => ({
  file: 'members/components/owner-actions',
  route,
  arrange: marco,
  steps: [...toMarco, label],
  button,
  colleague: { does: demotesMarco, shows: CHANGED },
  check: isLoggedOnce(action),
});

export const writes = {
  Invite: {
    file: 'members/screens/invite-screen',
    route: 'invite',
    steps: [tab('Team'), 'Invite', { Email: 'nadia@example.com' }],
    button: 'Invite',
    colleague: IS_NEW,
    check: async ({ owner, brandId }) =>
      expect((await owner.call('listMemberships', { brandId, status: 'invited' })).items).toHaveLength(1),
  },
  'Resend an invitation': {
    file: 'members/components/invitation-section',
    route: 'resendInvite',
    arrange: anInvitation,
    steps: [tab('Team'), /nadia/, 'Resend'],
    button: 'Resend',
    colleague: { does: edits('updateMembership', 'member', { role: 'manager' }), shows: CHANGED },
    check: isLoggedOnce('resent'),
  },
  'Revoke an invitation': {
    file: 'members/components/invitation-section',
    route: 'revokeInvite',
    arrange: anInvitation,
    steps: [tab('Team'), /nadia/, 'Revoke'],
    button: 'Revoke',
    colleague: { does: edits('resendInvite', 'member', {}) },
    check: isLoggedOnce('revoked'),
  },
  'Tick another store for a manager who has just been demoted': {
    file: 'members/components/change-grant-sheet',
    route: 'updateMembership',
    arrange: marco,
    steps: [...toMarco, 'Change role or stores', ...tickBeach],
    button: 'Save',
    colleague: {
      does: demotesMarco,
      shows: 'Someone else changed this to “Staff in Airport”',
      again: [radio('Staff')],
      kept: reads('getMembership', 'member', { role: 'staff' }),
    },
    check: async ({ owner, member }) => expect((await owner.call('getMembership', member)).storeIds).toHaveLength(2),
  },
  'Sign a member out': ownerAction('Sign out on every device', 'Sign out', 'signOutMember', 'signed_out'),
  Suspend: ownerAction('Suspend', 'Suspend', 'suspendMembership', 'suspended'),
  Resume: {
    ...ownerAction('Resume', 'Resume', 'resumeMembership', 'resumed'),
    arrange: async ({ owner, manager }) => ({
      member: await owner.call('suspendMembership', { id: manager.memberId }),
    }),
  },
  'Remove a member': ownerAction('Remove from the brand', 'Remove', 'removeMembership', 'removed'),
  'Transfer ownership': {
    file: 'members/components/transfer-sheet',
    route: 'transferBrand',
    arrange: marco,
    steps: [...toMarco, 'Transfer ownership', { 'Your password': PASSWORD }],
    button: 'Transfer ownership',
    colleague: { does: demotesMarco },
    check: isLoggedOnce('transferred'),
  },
  'Leave the brand': {
    file: 'members/components/leave-button',
    route: 'removeMembership',
    enter: (page, { manager }) => enterStore(page, manager),
    steps: [tab('Settings'), 'My access', 'Leave the brand'],
    button: 'Leave',
    colleague: 'A change to one’s own membership closes the screen',
    elsewhere: false,
    check: isLoggedOnce('left'),
  },
  'Add cover': {
    file: 'members/components/cover-sheet',
    route: 'createAssignment',
    arrange: marco,
    steps: [...toMarco, 'Add a role or cover', ...tickBeach],
    button: 'Save',
    colleague: { does: demotesMarco, kept: reads('getMembership', 'member', { role: 'staff' }) },
    check: isLoggedOnce('assigned'),
  },
  'End cover': {
    file: 'members/components/cover-section',
    route: 'deleteAssignment',
    async arrange(shop) {
      await shop.owner.call('createAssignment', {
        memberId: shop.manager.memberId,
        role: 'staff',
        storeIds: [shop.storeB.id],
      });
      return marco(shop);
    },
    steps: [...toMarco, 'End: Staff in Beach'],
    button: 'End it',
    colleague: { does: demotesMarco },
    check: isLoggedOnce('unassigned'),
  },
  'Add a role': {
    file: 'members/screens/role-form-screen',
    route: 'createRole',
    steps: [tab('Team'), 'Roles', 'New role', radio('Cashier')],
    button: 'Save',
    colleague: IS_NEW,
    check: listsOnce('listRoles', 'Cashier'),
  },
  'Edit a role': {
    file: 'members/screens/role-form-screen',
    route: 'updateRole',
    arrange: aRole,
    steps: [tab('Team'), 'Roles', /^Barista/, ['See costs', 'checkbox']],
    button: 'Save',
    colleague: { does: edits('updateRole', 'role', { permissions: [] }), shows: 'Loses: See orders' },
    check: reads('getRole', 'role', { permissions: ['orders.read', 'costs.read'] }),
  },
  'Delete a role': {
    file: 'members/screens/role-form-screen',
    route: 'deleteRole',
    arrange: aRole,
    steps: [tab('Team'), 'Roles', /^Barista/, 'Delete role'],
    button: 'Delete',
    again: ['Delete role'],
    colleague: { does: edits('updateRole', 'role', { name: 'Theirs' }) },
    check: isGone('getRole', 'role'),
  },
};
