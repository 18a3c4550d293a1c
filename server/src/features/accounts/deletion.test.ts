import { expect, test } from 'vitest';
import { createBusiness, join, newEmail, PASSWORD, refused, signUp } from '../../../test/support/people';
import { createProduct, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';
import { startJobs } from '../../jobs';

const server = await startTestServer();

async function signInAgain(person) {
  person.tokens = await person.call('signIn', { email: person.email, password: PASSWORD });
}

async function eraseAfter(time) {
  server.moveClock(time);
  const stop = startJobs(server);
  await stop();
}

async function tablesHolding(text) {
  const holding = [];
  for (const { tablename } of await server.query(`select tablename from pg_tables where schemaname = 'public'`)) {
    const rows = await server.query(`select 1 from ${tablename} entry where entry::text ilike $1`, [`%${text}%`]);
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}

test('the sole owner of a brand with other members is refused, and told which', async () => {
  const { owner, brand } = await createBusiness(server);
  const answer = await owner.attempt('requestDeletion', {});
  expect(answer).toMatchObject(refused(409, 'sole_owner'));
  expect(answer.body.error.message).toContain(brand.name);
  expect((await owner.call('getMe', {})).user.deletionRequestedAt).toBeNull();
});

test('a request ends sign-ins and invitations, and leaves only its withdrawal open', async () => {
  const { owner, manager, brandId, storeA } = await createBusiness(server);
  const { id } = await manager.call('invite', { brandId, email: newEmail(), role: 'staff', storeIds: [storeA.id] });
  await manager.call('requestDeletion', {});
  expect((await manager.attempt('getMe', {})).status).toBe(401);
  expect(await owner.call('getMembership', { id })).toMatchObject({ status: 'removed' });

  await signInAgain(manager);
  expect(await manager.attempt('getBrand', { id: brandId })).toMatchObject(refused(403, 'deletion_pending'));
  expect(await manager.attempt('listBrands', {})).toMatchObject(refused(403, 'deletion_pending'));

  await manager.call('withdrawDeletion', {});
  await eraseAfter({ days: 15 });
  await manager.refresh();
  expect((await manager.attempt('getBrand', { id: brandId })).status).toBe(200);
});

test('after 14 days the name and email are in no table, and the figures stay', async () => {
  const business = await createBusiness(server);
  const { owner, brandId, storeA } = business;
  const leaver = await join(owner, await signUp(server, 'Zebedee Quill'), brandId, 'manager', [storeA.id]);
  const order = await sell({ ...business, owner: leaver }, await createProduct(business), {
    employeeId: leaver.memberId,
  });
  await leaver.call('requestDeletion', {});

  await eraseAfter({ days: 14, minutes: -5 });
  expect(await tablesHolding(leaver.email)).toContain('users');
  await eraseAfter({ minutes: 6 });
  expect(await tablesHolding(leaver.email)).toEqual([]);
  expect(await tablesHolding('Zebedee')).toEqual([]);

  await owner.refresh();
  expect(await owner.call('getOrder', { id: order.id })).toMatchObject({
    totalMinor: 1000,
    employeeName: 'Deleted user',
  });
  const { items } = await owner.call('listAccessLog', { id: brandId, membershipId: leaver.memberId });
  expect(items.map(({ name }) => name)).toEqual(['Deleted user', 'Deleted user', 'Deleted user']);
});

test('a brand with no other member stops taking orders, and is erased with the account', async () => {
  const business = await createBusiness(server);
  const { owner, manager, staff, brandId, storeA } = business;
  const product = await createProduct(business);
  await sell(business, product);
  for (const member of [manager, staff]) await member.call('removeMembership', { id: member.memberId });
  const order = { slug: storeA.publicSlug, name: 'Sam', email: newEmail(), lines: [{ productId: product.id, qty: 1 }] };
  await staff.call('placeOnlineOrder', order);

  await owner.call('requestDeletion', {});
  expect(await staff.attempt('placeOnlineOrder', order)).toMatchObject(refused(409, 'ordering_off'));
  await eraseAfter({ days: 14, minutes: 1 });
  expect(await tablesHolding(brandId)).toEqual([]);
});
