import { expect, test } from 'vitest';
import { createBusiness, join, refused, signUp } from '../../../test/support/people';
import { createStock } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const { brandId, storeA, storeB, owner, manager } = business;

const transfer = (lines, from = storeA, to = storeB) => ({ fromStoreId: from.id, toStoreId: to.id, lines });
const levelIn = async (store, { itemId }) =>
  (await owner.call('listStockItems', { storeId: store.id, itemId })).items[0];

test.each([
  ['into the other store’s average', 400, 100, 175],
  ['in place of an unknown one', 400, 0, 400],
  ['not at all while it is unknown', 0, 100, 100],
])('a transfer carries the cost %s', async (_, here, there, average) => {
  const item = await createStock(business, { avgUnitCostMinor: here });
  const other = await createStock(business, { storeId: storeB.id, name: item.name, avgUnitCostMinor: there });
  const { refId } = await owner.call('transferStock', transfer([2, 3].map((qty) => ({ itemId: item.itemId, qty }))));
  expect(await levelIn(storeA, item)).toMatchObject({ onHand: 10, avgUnitCostMinor: here });
  expect(await levelIn(storeB, item)).toMatchObject({ onHand: 20, avgUnitCostMinor: average });
  for (const [{ id }, delta] of [
    [item, -5],
    [other, 5],
  ])
    expect((await owner.call('listMovements', { id })).items[0]).toMatchObject({ reason: 'transfer', delta, refId });
});

test('it needs the right in both stores, and starts the level that the other lacks', async () => {
  const item = await createStock(business);
  const request = transfer([{ itemId: item.itemId, qty: 1 }]);
  await owner.call('createAssignment', { memberId: manager.memberId, role: 'staff', storeIds: [storeB.id] });
  expect(await manager.attempt('transferStock', request)).toMatchObject(refused(403, 'store_forbidden', 'toStoreId'));
  const ofBoth = await join(owner, await signUp(server), brandId, 'manager', [storeA.id, storeB.id]);
  await ofBoth.call('transferStock', request);
  expect(await levelIn(storeB, item)).toMatchObject({ onHand: 1 });
});

test('nothing moves if the sender lacks one item, or the stores are the same', async () => {
  const [held, lacked] = [await createStock(business), await createStock(business, { storeId: storeB.id })];
  const lines = [held, lacked].map(({ itemId }) => ({ itemId, qty: 1 }));
  expect(await owner.attempt('transferStock', transfer(lines))).toMatchObject(
    refused(409, 'item_not_stocked', 'lines.1.itemId'),
  );
  expect(await owner.attempt('transferStock', transfer(lines, storeA, storeA))).toMatchObject(
    refused(400, 'invalid_input', 'toStoreId'),
  );
  expect([(await levelIn(storeA, held)).onHand, await levelIn(storeB, held)]).toEqual([15, undefined]);
});

test('opposite transfers at once lose nothing', async () => {
  const items = [await createStock(business), await createStock(business)];
  const lines = items.map(({ itemId }) => ({ itemId, qty: 1 }));
  await owner.call('transferStock', transfer(lines));
  const ways = [transfer(lines), transfer(lines.toReversed(), storeB, storeA)];
  await Promise.all(Array.from({ length: 12 }, (_, turn) => owner.call('transferStock', ways[turn % 2])));
  for (const item of items)
    expect([(await levelIn(storeA, item)).onHand, (await levelIn(storeB, item)).onHand]).toEqual([14, 1]);
});

test('totals add up the caller’s open stores, and a shut store neither sends nor receives', async () => {
  const kiosk = await owner.call('createStore', { brandId, name: 'Kiosk', onlineOrdering: false });
  const { name, itemId } = await createStock(business);
  await createStock(business, { storeId: kiosk.id, name, onHand: -2 });
  const totals = async (person, low?) => (await person.call('listStockTotals', { brandId, q: name, low })).items;
  expect(await totals(owner, true)).toEqual([
    { id: itemId, name, unit: 'pcs', onHand: 13, storeCount: 2, lowCount: 1, negativeCount: 1 },
  ]);
  expect(await totals(owner, false)).toEqual([]);
  expect(await totals(manager)).toMatchObject([{ onHand: 15, storeCount: 1 }]);

  await server.query('update stores set archived = true where id = $1', [kiosk.id]);
  expect([await totals(owner), await totals(owner, true)]).toEqual([await totals(manager), []]);
  expect((await owner.call('listStockItems', { brandId, itemId, low: true })).items).toEqual([]);
  expect(await levelIn(kiosk, { itemId })).toMatchObject({ onHand: -2 });
  for (const stores of [
    [storeA, kiosk],
    [kiosk, storeA],
  ])
    expect(await owner.attempt('transferStock', transfer([{ itemId, qty: 1 }], ...stores))).toMatchObject(
      refused(409, 'store_shut'),
    );
});
