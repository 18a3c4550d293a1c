import { expect, test } from 'vitest';
import { createBusiness, createTill, PASSWORD as password, refused } from '../../../test/support/people';
import { createProduct } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

const stopped = refused(401, 'till_key_stopped');

test('a till learns its store and employees, and its sales carry its name', async () => {
  const business = await createBusiness(server);
  const { owner, staff, brandId, storeA } = business;
  const [till, product] = [await createTill(business), await createProduct(business)];
  expect(await till.call('getOwnTill', {})).toMatchObject({
    brand: { id: brandId, currency: 'USD' },
    store: { id: storeA.id, name: 'Airport' },
    employees: [{ name: 'Marco Manager' }, { name: 'Olivia Owner' }, { id: staff.memberId, name: 'Sofia Staff' }],
  });
  const [cash] = (await till.call('listPaymentMethods', { storeId: storeA.id })).items;
  const sale = await till.call('createOrder', {
    storeId: storeA.id,
    lines: [{ productId: product.id, qty: 1, unitPriceMinor: 900 }],
    payments: [{ methodId: cash.id }],
    employeeId: staff.memberId,
    customerId: (await till.call('createCustomer', { brandId, name: 'Ana' })).id,
    createdAt: '2026-01-01T10:00:00Z',
  });
  expect(await owner.call('getOrder', { id: sale.id })).toMatchObject({
    totalMinor: 900,
    history: [{ userName: 'Front till' }],
  });
  expect((await owner.call('listCashEntries', { brandId })).items).toMatchObject([{ userName: 'Front till' }]);

  expect((await owner.call('listTills', { storeId: storeA.id })).items).toMatchObject([
    { lastUsedAt: expect.any(String) },
  ]);
  for (const status of ['active', 'removed'])
    expect(JSON.stringify(await owner.call('listMemberships', { brandId, status }))).not.toContain(till.id);
});

test('a key is told once, and is stored nowhere', async () => {
  const { owner, storeA } = await createBusiness(server);
  const make = () => owner.call('createTill', { storeId: storeA.id, name: 'Bar' }, { 'idempotency-key': 'bar' });
  const { key, ...till } = await make();
  expect(await make()).toEqual(till);
  for (const table of ['tills', 'idempotency_keys', 'access_log'])
    expect(JSON.stringify(await server.query(`select * from ${table}`))).not.toContain(key);
});

test('a rekey and a revocation act at once, and idempotency keys outlast a rekey', async () => {
  const business = await createBusiness(server);
  const { owner, brandId, storeA } = business;
  const till = await createTill(business);
  const sale = { storeId: storeA.id, lines: [{ productId: (await createProduct(business)).id, qty: 1 }] };
  const post = (key) =>
    till.attempt('createOrder', sale, { 'idempotency-key': 'sale-1', authorization: `Bearer ${key}` });
  const first = await post(till.key);

  const { key } = await owner.call('rekeyTill', { id: till.id });
  expect(await post(till.key)).toMatchObject(stopped);
  expect(await till.attempt('settleWrite', { operationId: 'createOrder', key: 'sale-2' })).toMatchObject(stopped);
  expect((await post(key)).body.id).toBe(first.body.id);
  await owner.call('revokeTill', { id: till.id });
  expect(await post(key)).toMatchObject(stopped);
  const { items } = await owner.call('listAccessLog', { id: brandId, limit: 3 });
  expect(items.map(({ action, name }) => `${action} ${name}`)).toEqual(
    ['revoked', 'rekeyed', 'created'].map((action) => `till_${action} Front till`),
  );
});

test.each([
  [
    'is demoted',
    (other, { memberId: id }, storeIds) => other.call('updateMembership', { id, role: 'manager', storeIds, password }),
  ],
  ['is removed', (other, { memberId: id }) => other.call('removeMembership', { id, password })],
  ['is suspended', (other, { memberId: id }) => other.call('suspendMembership', { id, password })],
  ['leaves', (_, maker) => maker.call('removeMembership', { id: maker.memberId })],
  ['asks for deletion', (_, maker) => maker.call('requestDeletion', {})],
])('a key ends when the owner who last keyed it %s', async (_, end) => {
  const business = await createBusiness(server);
  const { owner, manager, storeA } = business;
  await owner.call('updateMembership', { id: manager.memberId, role: 'owner', password });
  const [theirs, takenOver] = [await createTill(business), await createTill(business)];
  const { key } = await manager.call('rekeyTill', { id: takenOver.id });
  await theirs.call('getOwnTill', {});

  await end(manager, owner, [storeA.id]);
  expect(await theirs.attempt('listOrders', { storeId: storeA.id })).toMatchObject(stopped);
  expect((await takenOver.attempt('getOwnTill', {}, { authorization: `Bearer ${key}` })).status).toBe(200);
});
