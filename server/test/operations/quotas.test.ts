import { quotas } from '@backoffice/core';
import { expect, onTestFinished, test } from 'vitest';
import { newEmail, refused } from '../support/people';
import { startTestServer } from '../support/server';
import { photo } from '../sweep/world';
import { openShop } from './shop';

const server = await startTestServer();
const { owner, staff, brandId, storeId, latte, sale } = await openShop(server);

let named = 0;
const name = () => `Name ${named++}`;
const productFields = { brandId, categoryId: latte.categoryId, priceMinor: 1, taxRatePct: 0 };
const invitation = () => ({ brandId, email: newEmail(), role: 'staff', storeIds: [storeId] });
const cover = () => ({
  memberId: staff.memberId,
  role: 'manager',
  storeIds: [storeId],
  startsAt: new Date(Date.UTC(2100, 0, ++named)).toISOString(),
  endsAt: new Date(Date.UTC(2100, 0, ++named)).toISOString(),
});

/** The real numbers are counted against in db/quotas.test.ts. */
function lower(quota, limit) {
  const usual = { ...quotas[quota] };
  quotas[quota].limit = limit;
  onTestFinished(() => Object.assign(quotas[quota], usual));
}

test.each([
  ['brands', 1, 'createBrand', () => ({ name: name(), currency: 'USD', timezone: 'UTC' })],
  ['stores', 2, 'createStore', () => ({ brandId, name: name() })],
  ['products', 1, 'createProduct', () => ({ ...productFields, name: name() })],
  ['photos', 1, 'uploadPhoto', () => ({ brandId, file: photo })],
  ['invitations', 0, 'invite', invitation],
  ['roles', 0, 'createRole', () => ({ brandId, name: name(), permissions: ['orders.read'] })],
  ['assignments', 0, 'createAssignment', cover],
  ['tills', 0, 'createTill', () => ({ storeId, name: name() })],
])('%s are added up to their quota, and the last one’s repeat still succeeds', async (quota, held, route, input) => {
  lower(quota, held + 1);
  const [last, key] = [input(), { 'idempotency-key': quota }];
  await owner.call(route, last, key);
  expect(await owner.attempt(route, input())).toMatchObject({
    status: 409,
    body: { error: { code: 'quota_reached', details: { quota, limit: held + 1 } } },
  });
  expect((await owner.attempt(route, last, key)).status).toBe(201);
});

test('an import that would pass the quota adds nothing', async () => {
  const products = async () => (await owner.call('listProducts', { brandId })).items.length;
  const importOf = (names) => {
    const file = new Blob([['Name,Category,Price', ...names.map((name) => `${name},Coffee,2.50`)].join('\n')]);
    return owner.attempt('importProducts', { storeId, file });
  };
  const held = await products();
  lower('products', held + 2);
  expect(await importOf(['Mocha', 'Cortado', 'Ristretto'])).toMatchObject(refused(409, 'quota_reached'));
  expect(await products()).toBe(held);
  expect((await importOf(['Latte', 'Mocha', 'Cortado'])).body).toMatchObject({ created: 2, updated: 1 });
});

test('a brand that is above every quota still edits, resends and sells', async () => {
  const { id } = await owner.call('invite', invitation());
  for (const quota of Object.keys(quotas)) lower(quota, 0);
  const answers = [
    await owner.attempt('updateBrand', { id: brandId, name: name() }),
    await owner.attempt('updateStore', { id: storeId, name: name() }),
    await owner.attempt('updateProduct', { id: latte.id, priceMinor: 900 }),
    await owner.attempt('resendInvite', { id }),
    await owner.attempt('createOrder', sale),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200, 201]);
});
