import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { writeRefreshToken } from '../../src/security/tokens';
import { visitor } from '../support/people';
import { ANY_MEMBER, rightsOfRole } from '../sweep/rights';
import { openFirstRelease, upgrade } from './first-release';

const database = await openFirstRelease();
const now = new Date();

async function insert(table, fields) {
  const row = { id: randomUUID(), ...fields };
  const places = Object.keys(row).map((_, index) => `$${index + 1}`);
  await database.pool.query(`insert into ${table} (${Object.keys(row)}) values (${places})`, Object.values(row));
  return row.id;
}

// Each person's role, status and entries in the access log, as 0.1.0 kept them.
const stored = {
  owner: ['owner', 'active', 'created'],
  manager: ['manager', 'active', 'invited accepted'],
  staff: ['staff', 'active', 'invited accepted removed invited accepted'],
  departing: ['staff', 'active', 'invited accepted'],
  dismissed: ['staff', 'removed', 'invited accepted removed invited revoked'],
  leaver: ['staff', 'removed', 'invited accepted removed invited accepted left'],
  mistyped: ['staff', 'removed', 'invited revoked'],
};
const emailOf = (name) => `${name}@example.com`;
const [userIds, signInIds] = [{}, {}];
for (const name of Object.keys(stored)) {
  const deletion_requested_at = name === 'departing' ? now : null;
  userIds[name] = await insert('users', {
    name,
    email: emailOf(name),
    password_hash: '',
    locale: 'en',
    created_at: now,
    deletion_requested_at,
  });
  signInIds[name] = await insert('sign_ins', { user_id: userIds[name], refreshed_at: now });
}
const brandId = await insert('brands', {
  name: 'Café',
  currency: 'USD',
  timezone: 'UTC',
  owner_id: userIds.owner,
  created_at: now,
});
const addStore = (name) =>
  insert('stores', { brand_id: brandId, name, name_key: name, public_slug: name, order_flow: ['completed'] });
const storeIds = [await addStore('a'), await addStore('b')];
for (const [name, [role, status, actions]] of Object.entries(stored)) {
  const id = await insert('memberships', {
    brand_id: brandId,
    user_id: userIds[name],
    name,
    email: emailOf(name),
    search_key: name,
    role,
    status,
    store_ids: role === 'owner' ? [] : [storeIds[0]],
    awaits_deletion: name === 'departing',
  });
  for (const action of actions.split(' '))
    await insert('access_log', { brand_id: brandId, action, actor_id: id, membership_id: id, at: now });
}

const server = await upgrade(database);

async function carryOnAs(name) {
  const person = visitor(server);
  person.tokens = { refreshToken: writeRefreshToken(server.services.keys, signInIds[name], 0) };
  await person.refresh();
  return person;
}

test.each([
  ['owner', [200, 200]],
  ['manager', [200, 403]],
  ['staff', [403, 403]],
])('a stored %s is still signed in, with exactly their rights and stores', async (role, statuses) => {
  const person = await carryOnAs(role);
  const [{ grants }] = (await person.call('getMe', {})).memberships;
  const held = grants.flatMap(({ permissions }) => permissions).filter((right) => rightsOfRole.owner.includes(right));
  expect([ANY_MEMBER, ...held].toSorted()).toEqual(rightsOfRole[role].toSorted());
  const answers = await Promise.all(storeIds.map((storeId) => person.attempt('listOrders', { storeId })));
  expect(answers.map(({ status }) => status)).toEqual(statuses);
  expect((await person.call('listDevices', {})).items).toMatchObject([{ kind: null, current: true }]);
});

test('the log tells who was removed, who left and who never joined', async () => {
  const [owner, manager] = [await carryOnAs('owner'), await carryOnAs('manager')];
  expect((await owner.call('listMemberships', { brandId, status: 'removed' })).items).toMatchObject([
    { name: 'dismissed' },
    { name: 'leaver' },
  ]);
  expect((await owner.call('listMemberships', { brandId, q: 'departing' })).items).toMatchObject([
    { erasesAt: new Date(now.getTime() + 14 * 86_400_000).toISOString() },
  ]);
  const invite = async (name) =>
    (await manager.attempt('invite', { brandId, email: emailOf(name), role: 'staff', storeIds: [storeIds[0]] })).status;
  expect([await invite('dismissed'), await invite('leaver'), await invite('mistyped')]).toEqual([403, 201, 201]);
  expect((await (await carryOnAs('dismissed')).attempt('getBrand', { id: brandId })).status).toBe(404);
});
