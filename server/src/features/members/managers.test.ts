import { expect, test } from 'vitest';
import { createBusiness, join, newEmail, PASSWORD as password, refused, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

test('a manager offers no more than staff in their own stores, and cannot edit themselves', async () => {
  const { owner, manager, brandId, storeA, storeB } = await createBusiness(server);
  const before = await owner.call('listMemberships', { brandId });
  for (const offer of [
    { role: 'owner', password },
    { role: 'manager', storeIds: [storeA.id] },
    { role: 'staff', storeIds: [storeB.id] },
    { role: 'staff', storeIds: [storeA.id, storeB.id] },
  ]) {
    expect((await manager.attempt('invite', { brandId, email: newEmail(), ...offer })).status).toBe(403);
    expect((await manager.attempt('updateMembership', { id: manager.memberId, ...offer })).status).toBe(403);
  }
  expect(await owner.call('listMemberships', { brandId })).toEqual(before);
});

test('a manager sees owners and those who share a store, with only the shared stores', async () => {
  const { owner, manager, brandId, storeA, storeB } = await createBusiness(server);
  await join(owner, await signUp(server, 'Both'), brandId, 'staff', [storeA.id, storeB.id]);
  await join(owner, await signUp(server, 'Elsewhere'), brandId, 'staff', [storeB.id]);
  const { items } = await manager.call('listMemberships', { brandId });
  expect(items.map(({ name, storeIds }) => [name, storeIds])).toEqual([
    ['Both', [storeA.id]],
    ['Marco Manager', [storeA.id]],
    ['Olivia Owner', []],
    ['Sofia Staff', [storeA.id]],
  ]);
});

test('an invitation never outgrows its inviter, who knows the code', async () => {
  const { owner, manager, brandId, storeA } = await createBusiness(server);
  const { id } = await manager.call('invite', { brandId, email: newEmail(), role: 'staff', storeIds: [storeA.id] });
  const promotion = { id, role: 'manager' };
  expect(await owner.attempt('updateMembership', promotion)).toMatchObject(refused(409, 'invite_needs_resend'));
  await owner.call('resendInvite', { id });
  expect(await owner.call('updateMembership', promotion)).toMatchObject({ role: 'manager', status: 'invited' });
});

test('one token opens the reports of the brand that a person owns, and not of the one where they are staff', async () => {
  const [own, other] = [await createBusiness(server), await createBusiness(server)];
  await join(other.owner, own.owner, other.brandId, 'staff', [other.storeA.id]);
  const report = ({ brandId }) => own.owner.attempt('getReport', { brandId, from: '2026-01-01', to: '2026-01-31' });
  expect([(await report(own)).status, (await report(other)).status]).toEqual([200, 403]);
});
