import { expect, test } from 'vitest';
import { createBusiness, newEmail, PASSWORD as password, refused, visitor } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

test('suspension ends all access and open invitations, and keeps the role, cover and shifts', async () => {
  const { owner, manager, brandId, storeA, storeB } = await createBusiness(server);
  const id = manager.memberId;
  await owner.call('createAssignment', { memberId: id, role: 'manager', storeIds: [storeB.id] });
  await owner.call('createShift', {
    storeId: storeA.id,
    memberId: id,
    start: '2190-01-01T09:00:00Z',
    end: '2190-01-01T17:00:00Z',
  });
  const invitation = await manager.call('invite', { brandId, email: newEmail(), role: 'staff', storeIds: [storeA.id] });
  const reads = () =>
    Promise.all(
      [storeA, storeB].map(async (store) => (await manager.attempt('listOrders', { storeId: store.id })).status),
    );

  expect(await owner.call('suspendMembership', { id })).toMatchObject({ suspended: true, role: 'manager' });
  expect(await reads()).toEqual([404, 404]);
  expect(await manager.call('getMe', {})).toMatchObject({
    memberships: [],
    suspensions: [{ brandName: 'Corner Café' }],
  });
  expect((await manager.call('listBrands', {})).items).toEqual([]);
  expect((await owner.call('getMembership', { id: invitation.id })).status).toBe('removed');

  await owner.call('resumeMembership', { id });
  expect(await reads()).toEqual([200, 200]);
  expect((await manager.call('listShifts', { brandId })).items).toHaveLength(1);
  const { items } = await owner.call('listAccessLog', { id: brandId, membershipId: id, limit: 2 });
  expect(items.map(({ action }) => action)).toEqual(['resumed', 'suspended']);
});

test('on an owner both need the password, and a suspended owner is not the last one', async () => {
  const { owner, manager, brandId } = await createBusiness(server);
  const id = owner.memberId;
  expect(await owner.attempt('suspendMembership', { id, password })).toMatchObject(refused(409, 'last_owner'));
  await owner.call('updateMembership', { id: manager.memberId, role: 'owner', password });
  expect(await manager.attempt('suspendMembership', { id })).toMatchObject(refused(403, 'password_required'));
  await manager.call('suspendMembership', { id, password });
  expect((await manager.call('getBrand', { id: brandId })).ownerId).toBe(manager.id);
  expect(await manager.attempt('removeMembership', { id: manager.memberId })).toMatchObject(refused(409, 'last_owner'));
  expect(await manager.attempt('requestDeletion', {})).toMatchObject(refused(409, 'sole_owner'));
  expect((await manager.attempt('transferBrand', { id: brandId, membershipId: id, stayAs: 'owner' })).status).toBe(409);
  expect(await manager.attempt('resumeMembership', { id })).toMatchObject(refused(403, 'password_required'));
  expect(await manager.call('resumeMembership', { id, password })).toMatchObject({ suspended: false });
});

async function signInOn({ email }, userAgent) {
  const device = visitor(server);
  device.tokens = await device.call('signIn', { email, password }, { 'user-agent': userAgent });
  return device;
}

test('a person sees their devices and ends one', async () => {
  const { staff } = await createBusiness(server);
  const phone = await signInOn(staff, 'Backoffice/1 (Android)');
  await signInOn(
    staff,
    'Mozilla/5.0 (iPhone; CPU iPhone OS 17_0 like Mac OS X) AppleWebKit/605.1.15 Version/17.0 Safari/604.1',
  );
  const { items } = await staff.call('listDevices', {});
  expect(items).toMatchObject([
    { kind: 'Safari · iOS', current: false },
    { kind: 'Backoffice · Android' },
    { current: true },
  ]);
  await staff.call('revokeDevice', { id: items[1].id });
  expect((await phone.attempt('getMe', {})).status).toBe(401);
  await expect(phone.refresh()).rejects.toThrow('401');
  expect((await staff.call('listDevices', {})).items).toHaveLength(2);
});

test('an owner signs a member out everywhere, but not someone only invited or removed', async () => {
  const { owner, manager, staff, brandId, storeA } = await createBusiness(server);
  const phone = await signInOn(staff, 'Backoffice/1 (iPhone)');
  await owner.call('signOutMember', { id: staff.memberId });
  for (const device of [staff, phone]) expect((await device.attempt('getMe', {})).status).toBe(401);
  expect((await (await signInOn(staff, '')).call('getMe', {})).memberships).toHaveLength(1);

  const id = manager.memberId;
  await owner.call('removeMembership', { id });
  expect(await owner.attempt('signOutMember', { id })).toMatchObject(refused(409, 'member_not_active'));
  await owner.call('invite', { brandId, email: manager.email, role: 'staff', storeIds: [storeA.id] });
  expect(await owner.attempt('signOutMember', { id })).toMatchObject(refused(409, 'member_not_active'));
  await manager.call('getMe', {});
});
