import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';
import { asMenuVisitor } from '../../http/guard';
import { moveStock } from './ledger';

const server = await startTestServer();
const { storeA, storeB, owner } = await createBusiness(server);

const stock = (onHand) =>
  owner.call('createStockItem', { storeId: storeA.id, name: randomUUID(), unit: 'kg', reorderLevel: 0, onHand });
const onHandOf = async ({ id }) => (await owner.call('getStockItem', { id })).onHand;
const movementsOf = async ({ id }) =>
  (await owner.call('listMovements', { id, limit: 200 })).items.map(({ reason, delta }) => [reason, delta]).reverse();
const sell = (store, changes, at?) =>
  asMenuVisitor({ services: server.services }, { slug: store.publicSlug, lock: 'shared' }, (context) =>
    moveStock(context, store.id, changes, { reason: 'sale', refId: randomUUID(), at }),
  );

test('a batch writes one exact movement for each item', async () => {
  const flour = await stock(1);
  await sell(storeA, [
    { itemId: flour.itemId, delta: -0.1 },
    { itemId: flour.itemId, delta: '-0.2' },
  ]);
  expect(await onHandOf(flour)).toBe(0.7);
  expect(await movementsOf(flour)).toEqual([
    ['count', 1],
    ['sale', -0.3],
  ]);
});

test('a store without the item starts it at zero', async () => {
  const flour = await stock(5);
  await sell(storeB, [{ itemId: flour.itemId, delta: -2 }]);
  expect((await owner.call('listStockItems', { storeId: storeB.id, q: flour.name })).items).toMatchObject([
    { itemId: flour.itemId, onHand: -2, low: true },
  ]);
  expect(await onHandOf(flour)).toBe(5);
});

test('a late sale is offset only for the items counted since', async () => {
  const [counted, uncounted] = [await stock(10), await stock(undefined)];
  const changes = [counted, uncounted].map(({ itemId }) => ({ itemId, delta: -3 }));
  await sell(storeA, changes, new Date(Date.now() - 3_600_000).toISOString());
  expect([await onHandOf(counted), await onHandOf(uncounted)]).toEqual([10, -3]);
  expect(await movementsOf(counted)).toEqual([
    ['count', 10],
    ['sale', -3],
    ['count', 3],
  ]);
});

test('simultaneous sales and counts leave each level equal to the sum of its movements', async () => {
  const levels = [await stock(100), await stock(100), await stock(100)];
  const changes = levels.map(({ itemId }) => ({ itemId, delta: -1 }));
  await Promise.all(
    Array.from({ length: 30 }, (_, turn) =>
      turn % 5 === 0
        ? owner.call('createMovement', { id: levels[0].id, reason: 'count', counted: 50 })
        : sell(storeA, turn % 2 ? changes : [...changes].reverse()),
    ),
  );
  expect([await onHandOf(levels[1]), await onHandOf(levels[2])]).toEqual([76, 76]);
  let balance = 0;
  const afterCounts = (await movementsOf(levels[0])).flatMap(([reason, delta]) => {
    balance += delta;
    return reason === 'count' ? [balance] : [];
  });
  expect(afterCounts).toEqual([100, 50, 50, 50, 50, 50, 50]);
  expect(await onHandOf(levels[0])).toBe(balance);
});
