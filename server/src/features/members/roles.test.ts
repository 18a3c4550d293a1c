import { expect, test } from 'vitest';
import { createBusiness, join, joinWithRights, newEmail, refused, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

const lastLogged = async ({ owner, brandId }) => (await owner.call('listAccessLog', { id: brandId })).items[0];

test('a named role reads as staff, and gives its listed rights, what they bring and the basics', async () => {
  const business = await createBusiness(server);
  const person = await joinWithRights(business, ['orders.sell']);
  const [membership] = (await person.call('getMe', {})).memberships;
  expect(membership).toMatchObject({ role: 'staff', roleId: person.roleId });
  expect(membership.grants[0].permissions.toSorted()).toEqual(
    'brand.leave brand.read catalog.read home.read members.readOwn orders.read orders.sell shifts.readOwn'.split(' '),
  );
  expect(await person.call('getStoreSummary', { id: business.storeA.id })).toEqual({
    lowStockStamp: 0,
    unfinishedOrderCount: 0,
    unfinishedStatuses: [],
    nextShift: null,
  });
});

test('an edit applies to the next request, and the log keeps the role as it was', async () => {
  const business = await createBusiness(server);
  const { owner, storeA } = business;
  const person = await joinWithRights(business, ['orders.read']);
  await person.call('listOrders', { storeId: storeA.id });
  await owner.call('updateRole', { id: person.roleId, name: 'Counter', permissions: ['cash.read'] });
  expect(await person.attempt('listOrders', { storeId: storeA.id })).toMatchObject(refused(403, 'forbidden'));
  await person.call('listCashEntries', { storeId: storeA.id });
  expect(await lastLogged(business)).toMatchObject({
    action: 'role_changed',
    before: { permissions: ['orders.read'] },
    after: { roleName: 'Counter', permissions: ['cash.read'] },
  });
});

test.each(
  'brand.edit paymentMethods.edit members.manage customers.erase roles.manage assignments.manage tills.manage'.split(
    ' ',
  ),
)('%s cannot be put in a role', async (right) => {
  const { owner, brandId } = await createBusiness(server);
  const { id } = await owner.call('createRole', { brandId, name: 'Deputy', permissions: [] });
  const invalid = refused(400, 'invalid_input', 'permissions');
  expect(await owner.attempt('createRole', { brandId, name: 'Boss', permissions: [right] })).toMatchObject(invalid);
  expect(await owner.attempt('updateRole', { id, permissions: [right] })).toMatchObject(invalid);
});

test('no role can pass for another by its name', async () => {
  const { owner, brandId } = await createBusiness(server);
  await owner.call('createRole', { brandId, name: 'Barista', permissions: [] });
  for (const name of [' BARISTA ', 'owner', 'Gerente'])
    expect(await owner.attempt('createRole', { brandId, name, permissions: [] })).toMatchObject(
      refused(409, 'role_name_taken', 'name'),
    );
});

test('a role can be deleted only when no member, invitation or assignment has it', async () => {
  const business = await createBusiness(server);
  const { owner, staff, brandId, storeA } = business;
  const { roleId, memberId } = await joinWithRights(business, ['cash.read']);
  const grant = { roleId, storeIds: [storeA.id] };
  const invitation = await owner.call('invite', { ...grant, brandId, email: newEmail() });
  const cover = await owner.call('createAssignment', {
    ...grant,
    memberId: staff.memberId,
    startsAt: '2190-01-01T00:00:00Z',
  });
  expect((await owner.call('listMemberships', { brandId, roleId })).items).toHaveLength(3);
  for (const [route, id] of [
    ['removeMembership', memberId],
    ['revokeInvite', invitation.id],
    ['deleteAssignment', cover.id],
  ]) {
    expect(await owner.attempt('deleteRole', { id: roleId })).toMatchObject(refused(409, 'role_in_use'));
    await owner.call(route, { id });
  }
  await owner.call('deleteRole', { id: roleId });
  expect(await lastLogged(business)).toMatchObject({ action: 'role_deleted', membershipId: null });
});

test('a membership keeps its named role when only its stores change, and drops it for a built-in one', async () => {
  const business = await createBusiness(server);
  const { owner, storeB } = business;
  const { roleId, memberId: id } = await joinWithRights(business, ['cash.read']);
  expect(await owner.call('updateMembership', { id, storeIds: [storeB.id] })).toMatchObject({ roleId });
  expect(await owner.attempt('updateMembership', { id, role: 'manager', roleId })).toMatchObject(
    refused(400, 'invalid_input', 'role'),
  );
  expect(await owner.call('updateMembership', { id, role: 'staff' })).toMatchObject({ roleId: null });
});

test('others invite only into a marked role whose rights they hold there, and only while that lasts', async () => {
  const business = await createBusiness(server);
  const { owner, manager, brandId, storeA, storeB } = business;
  await owner.call('createAssignment', { memberId: manager.memberId, role: 'staff', storeIds: [storeB.id] });
  const { id: roleId } = await owner.call('createRole', { brandId, name: 'Cashier', permissions: ['orders.sell'] });
  const invite = (inviter, fields = { roleId }) =>
    inviter.attempt('invite', { brandId, email: newEmail(), storeIds: [storeA.id], ...fields });

  expect((await invite(manager)).status).toBe(403);
  await owner.call('updateRole', { id: roleId, managersMayInvite: true });
  expect((await invite(manager, { roleId, storeIds: [storeA.id, storeB.id] })).status).toBe(403);
  const recruiter = await joinWithRights(business, ['members.invite', 'orders.sell']);
  expect((await invite(recruiter, { role: 'staff' })).status).toBe(403);
  const invitations = [(await invite(recruiter)).body, (await invite(manager)).body];
  const statuses = () =>
    Promise.all(invitations.map(async ({ id }) => (await owner.call('getMembership', { id })).status));

  await owner.call('updateRole', { id: roleId, permissions: ['orders.sell', 'orders.refund'] });
  expect(await statuses()).toEqual(['removed', 'invited']);
  await owner.call('updateRole', { id: roleId, managersMayInvite: false });
  expect(await statuses()).toEqual(['removed', 'removed']);
});

test('only an owner hires back someone removed, or a stranger who left another store', async () => {
  const { owner, manager, staff, brandId, storeA, storeB } = await createBusiness(server);
  const [leaver, stranger] = await Promise.all(
    [storeA, storeB].map(async ({ id }) => join(owner, await signUp(server), brandId, 'staff', [id])),
  );
  await owner.call('removeMembership', { id: staff.memberId });
  for (const person of [leaver, stranger]) await person.call('removeMembership', { id: person.memberId });
  const invite = (inviter, { email }) =>
    inviter.attempt('invite', { brandId, email, role: 'staff', storeIds: [storeA.id] });
  const needsOwner = refused(403, 'rehire_needs_owner');

  for (const person of [staff, stranger]) expect(await invite(manager, person)).toMatchObject(needsOwner);
  expect((await invite(manager, leaver)).status).toBe(201);
  const { id } = (await invite(owner, staff)).body;
  expect(await manager.attempt('resendInvite', { id })).toMatchObject(needsOwner);
  await owner.call('revokeInvite', { id });
  expect(await invite(manager, staff)).toMatchObject(needsOwner);
});

test('a revoked invitation is in the log only, and declining without the code only hides one', async () => {
  const business = await createBusiness(server);
  const { owner, brandId, storeA } = business;
  const person = await signUp(server);
  const { id } = await owner.call('invite', { brandId, email: person.email, role: 'staff', storeIds: [storeA.id] });
  const invitesOf = async () => (await person.call('getMe', {})).invites;

  expect(await person.attempt('declineInvite', { id, code: 'AAAA' })).toMatchObject(refused(403, 'wrong_invite_code'));
  await person.call('declineInvite', { id });
  expect([await invitesOf(), (await owner.call('getMembership', { id })).status]).toEqual([[], 'invited']);
  await owner.call('resendInvite', { id });
  expect(await invitesOf()).toHaveLength(1);

  await owner.call('revokeInvite', { id });
  expect((await owner.call('listMemberships', { brandId, status: 'removed' })).items).toEqual([]);
  expect(await lastLogged(business)).toMatchObject({ action: 'revoked', email: person.email });
});
