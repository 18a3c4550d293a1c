import { expect, test } from 'vitest';
import { createBusiness, join, signUp } from '../../../test/support/people';
import { createProduct, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server, { timezone: 'America/Costa_Rica' });
const { brandId, storeA, storeB, owner, manager } = business;
const storeC = await owner.call('createStore', { brandId, name: 'Centre' });
const managerOfTwo = await join(owner, await signUp(server), brandId, 'manager', [storeA.id, storeB.id]);
const { id: customerId } = await owner.call('createCustomer', { brandId, name: 'Ana' });
const mug = await createProduct(business);

for (const [externalPaymentRef, store, createdAt, fields] of [
  ['a', storeA, '2024-03-11T01:30:00Z', { customerId }],
  ['b', storeB, '2024-03-11T06:00:00Z', { customerId, complete: false }],
  ['c', storeC, '2024-03-12T12:00:00Z', {}],
  ['d', storeA, '2024-03-12T12:00:00Z', { complete: false }],
  ['e', storeA, '2024-03-12T12:00:00Z', {}],
])
  await sell(business, mug, { store, createdAt, externalPaymentRef, ...fields });
await server.query(`update orders set channel = 'online' where external_payment_ref in ('b', 'd')`);

async function listed(person, filters) {
  let [refs, cursor] = ['', undefined];
  do {
    const page = await person.call('listOrders', { brandId, limit: 2, cursor, ...filters });
    refs += page.items.map((order) => order.externalPaymentRef).join('');
    cursor = page.nextCursor;
  } while (cursor);
  return refs;
}

test.each([
  [{}, 'edcba', 'edba', 'eda'],
  [{ storeId: storeA.id }, 'eda', 'eda', 'eda'],
  [{ channel: 'online' }, 'db', 'db', 'd'],
  [{ status: 'Completed' }, 'eca', 'ea', 'ea'],
  [{ status: 'completed', channel: 'online' }, '', '', ''],
  [{ from: '2024-03-10', to: '2024-03-10' }, 'a', 'a', 'a'],
  [{ from: '2024-03-11', status: 'new' }, 'db', 'db', 'd'],
  [{ customerId }, 'ba', 'ba', 'a'],
  [{ customerId, channel: 'in_store' }, 'a', 'a', 'a'],
])('filter %# pages newest first, within each person’s stores', async (filters, ...expected) => {
  expect(await Promise.all([owner, managerOfTwo, manager].map((person) => listed(person, filters)))).toEqual(expected);
});

test('an order is listed with its customer’s name', async () => {
  const names = async (filters) =>
    (await manager.call('listOrders', { brandId, ...filters })).items.map((order) => order.customerName);
  expect([await names({}), await names({ customerId })]).toEqual([[null, null, 'Ana'], ['Ana']]);
});
