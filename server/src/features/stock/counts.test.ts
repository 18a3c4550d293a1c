import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { createStock, createStockedProduct, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const { storeA, owner, staff } = business;
const storeId = storeA.id;

const lookAtShelf = async () => (await staff.call('getCountClock', { storeId })).now;
const count = async ({ id }, counted, countedAt, dryRun?) =>
  (await staff.call('countStock', { storeId, lines: [{ stockItemId: id, counted, countedAt }], dryRun })).lines[0];

test('a sale made after a row was counted stays, and a dry run shows the same difference without saving', async () => {
  const { product, stock, onHand } = await createStockedProduct(business);
  await sell(business, product);
  const countedAt = await lookAtShelf();
  await sell(business, product, { qty: 3 });
  const seen = await count(stock, 12, countedAt, true);
  expect([seen.onRecord, seen.difference, await onHand()]).toEqual([14, -2, 11]);
  expect(await count(stock, 12, countedAt)).toEqual(seen);
  expect(await onHand()).toBe(9);
});

test('a till’s late sale is in the count if it came before the row was counted, whenever it is sent', async () => {
  const { product, stock, onHand } = await createStockedProduct(business);
  const [before, countedAt, after] = [await lookAtShelf(), await lookAtShelf(), await lookAtShelf()];
  await sell(business, product, { createdAt: before });
  await count(stock, 10, countedAt);
  await sell(business, product, { createdAt: before });
  expect(await onHand()).toBe(10);
  await sell(business, product, { createdAt: after });
  expect(await onHand()).toBe(9);
});

test('a colleague’s later count stands, and a time ahead of the server is now', async () => {
  const { stock, onHand } = await createStockedProduct(business);
  const countedAt = await lookAtShelf();
  await count(stock, 7, '2199-01-01T00:00:00Z');
  expect(await count(stock, 12, countedAt)).toMatchObject({ superseded: true, difference: 0 });
  expect(await onHand()).toBe(7);
  expect(await count(stock, 8, await lookAtShelf())).toMatchObject({ superseded: false, difference: 1 });
});

test('a sheet leaves other items alone, and names each item once', async () => {
  const [counted, blank] = [await createStock(business), await createStock(business)];
  const line = { stockItemId: counted.id, counted: 0 };
  expect(await staff.attempt('countStock', { storeId, lines: [line, line] })).toMatchObject(
    refused(400, 'invalid_input', 'lines'),
  );
  await staff.call('countStock', { storeId, lines: [line], note: 'Sunday' });
  expect((await owner.call('listMovements', { id: counted.id })).items[0]).toMatchObject({
    reason: 'count',
    delta: -15,
    note: 'Sunday',
    userName: 'Sofia Staff',
  });
  expect((await owner.call('listMovements', { id: blank.id })).items).toHaveLength(1);
});
