import { expect, test } from 'vitest';
import { createBusiness, join, newEmail, PASSWORD as password, refused, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const lastOwner = refused(409, 'last_owner');
const addOwner = async ({ owner, brandId }) => join(owner, await signUp(server), brandId, 'owner');

test('the last owner can neither leave nor step down, and invited or departing owners do not count', async () => {
  const business = await createBusiness(server);
  const { owner, brandId, storeA } = business;
  await owner.call('invite', { brandId, email: newEmail(), role: 'owner', password });
  await (await addOwner(business)).call('requestDeletion', {});

  const id = owner.memberId;
  expect(await owner.attempt('removeMembership', { id })).toMatchObject(lastOwner);
  expect(await owner.attempt('updateMembership', { id, role: 'manager', storeIds: [storeA.id] })).toMatchObject(
    lastOwner,
  );
  expect(await owner.call('getMembership', { id })).toMatchObject({ role: 'owner', status: 'active' });
});

test('of two owners who leave at once, one stays', async () => {
  const business = await createBusiness(server);
  const owners = [business.owner, await addOwner(business)];
  const answers = await Promise.all(owners.map((owner) => owner.attempt('removeMembership', { id: owner.memberId })));
  expect(answers.map(({ status }) => status).toSorted()).toEqual([204, 409]);
});

test('granting or taking the owner role needs the password by every route', async () => {
  const business = await createBusiness(server);
  const { owner, manager, brandId, storeA } = business;
  const { memberId: id } = await addOwner(business);
  for (const [route, input] of [
    ['updateMembership', { id: manager.memberId, role: 'owner' }],
    ['updateMembership', { id, role: 'staff', storeIds: [storeA.id] }],
    ['removeMembership', { id }],
    ['transferBrand', { id: brandId, membershipId: manager.memberId, stayAs: 'owner' }],
  ])
    expect(await owner.attempt(route, input)).toMatchObject(refused(403, 'password_required', 'password'));
});

test('the brand passes to the longest-standing owner when its holder leaves', async () => {
  const business = await createBusiness(server);
  const [second, third] = [await addOwner(business), await addOwner(business)];
  await business.owner.call('removeMembership', { id: business.owner.memberId });
  expect(await third.call('getBrand', { id: business.brandId })).toMatchObject({ ownerId: second.id });
});

test('a transfer can leave the giver a manager of all current stores', async () => {
  const { owner, staff, brandId, storeA, storeB } = await createBusiness(server);
  const transfer = { id: brandId, membershipId: staff.memberId, password, stayAs: 'manager' };
  expect(await owner.call('transferBrand', transfer)).toMatchObject({ ownerId: staff.id });
  expect(await staff.call('getMembership', { id: owner.memberId })).toMatchObject({
    role: 'manager',
    storeIds: [storeA.id, storeB.id].toSorted(),
  });
  expect((await owner.attempt('createStore', { brandId, name: 'Pier' })).status).toBe(403);
});

test('losing a store applies to the next request, and deletes only future shifts there', async () => {
  const { owner, manager, storeA, storeB } = await createBusiness(server);
  const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  const shiftAt = (hours) =>
    owner.call('createShift', {
      storeId: storeA.id,
      memberId: manager.memberId,
      start: inHours(hours),
      end: inHours(hours + 1),
    });
  const past = await shiftAt(-5);
  await shiftAt(5);

  await owner.call('updateMembership', { id: manager.memberId, storeIds: [storeB.id] });
  expect((await manager.attempt('listOrders', { storeId: storeA.id })).status).toBe(403);
  expect((await manager.attempt('listOrders', { storeId: storeB.id })).status).toBe(200);
  expect((await owner.call('listShifts', { storeId: storeA.id })).items).toEqual([past]);
});
