import { dayOf } from '@backoffice/core';
import { expect, test } from 'vitest';
import { createBusiness, join, refused } from '../../../test/support/people';
import { createProduct, createStock, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const always = { from: '2026-01-01', to: '2026-12-31' };
const createdAt = '2026-03-11T01:30:00Z';

async function openShop(brandFields) {
  const business = await createBusiness(server, brandFields);
  const report = (range = always, person = business.owner) =>
    person.call('getReport', { brandId: business.brandId, ...range });
  return { ...business, business, report, mug: await createProduct(business) };
}

test('a manager who asks for the whole brand gets their own stores', async () => {
  const { business, brandId, storeB, manager, mug, report } = await openShop();
  await sell(business, mug);
  await sell(business, await createProduct(business, { priceMinor: 2500 }), { store: storeB });
  const today = dayOf(server.services.now(), 'UTC');
  const range = { from: today, to: today };
  const own = { salesTotalMinor: 1000, orderCount: 1 };
  expect(await report(range, manager)).toMatchObject({ ...own, topProducts: [{ productId: mug.id }] });
  expect(await manager.call('getBrandSummary', { id: brandId })).toMatchObject({ ...own, cashInDrawerMinor: 1000 });
  expect((await manager.call('listPerformance', { brandId, ...range })).items[0]).toMatchObject(own);
  expect(await report(range)).toMatchObject({ byPaymentMethod: [{ name: 'Cash', totalMinor: 3500 }] });
});

test('one token opens the reports of the brand it owns, and not of one where it is staff', async () => {
  const [x, y] = [await openShop(), await openShop()];
  await join(y.owner, x.owner, y.brandId, 'staff', [y.storeA.id]);
  expect(await x.owner.attempt('getReport', { brandId: x.brandId, ...always })).toMatchObject({ status: 200 });
  expect(await x.owner.attempt('getReport', { brandId: y.brandId, ...always })).toMatchObject(
    refused(403, 'forbidden'),
  );
});

test('a sale counts on its day in the brand’s timezone, however that is spelled and when it changes', async () => {
  const { business, brandId, owner, mug, report } = await openShop({ timezone: 'America/Costa_Rica' });
  await sell(business, mug, { createdAt });
  const totals = async () =>
    (await report({ from: '2026-03-10', to: '2026-03-11' })).salesByDay.map((day) => day.totalMinor);
  expect(await totals()).toEqual([1000, 0]);
  for (const [timezone, expected] of [
    ['Asia/Calcutta', [0, 1000]],
    ['america/bogota', [1000, 0]],
    ['Europe/Kyiv', [0, 1000]],
    ['Etc/GMT+5', [1000, 0]],
  ]) {
    await owner.call('updateBrand', { id: brandId, timezone });
    expect(await totals()).toEqual(expected);
  }
  const timezone = 'US/Pacific-New';
  const refusal = refused(400, expect.any(String), 'timezone');
  expect(await owner.attempt('updateBrand', { id: brandId, timezone })).toMatchObject(refusal);
  expect(await owner.attempt('createBrand', { name: 'Shop', currency: 'USD', timezone })).toMatchObject(refusal);
});

test('a late cash sale dated before the latest float is not in the drawer', async () => {
  const { business, owner, storeA, mug } = await openShop();
  await owner.call('createCashEntry', { storeId: storeA.id, kind: 'float', amountMinor: 5000 });
  await sell(business, mug, { createdAt });
  await sell(business, mug, { qty: 2, complete: false });
  expect(await owner.call('getStoreSummary', { id: storeA.id })).toMatchObject({
    cashInDrawerMinor: 7000,
    salesTotalMinor: 0,
    unfinishedOrderCount: 1,
  });
});

test('1000 g bought at 100 per kg, less 250 g, is worth 75, and negative stock nothing', async () => {
  const { business, owner, report } = await openShop();
  const waste = ({ id }, delta) => owner.call('createMovement', { id, reason: 'waste', delta });
  await waste(await createStock(business, { unit: 'g', costPer: 1000, onHand: 1000, avgUnitCostMinor: 100 }), -250);
  await waste(await createStock(business, { onHand: 1, avgUnitCostMinor: 900 }), -3);
  expect((await report()).inventoryValueMinor).toBe(75);
});

test('performance keeps former members, has an Unassigned row, and is paged', async () => {
  const { business, brandId, owner, staff, mug } = await openShop();
  await sell(business, mug, { createdAt, qty: 3, employeeId: staff.memberId });
  await sell(business, mug, { createdAt });
  await owner.call('removeMembership', { id: staff.memberId });
  const first = await owner.call('listPerformance', { brandId, ...always, limit: 3 });
  const rest = await owner.call('listPerformance', { brandId, ...always, cursor: first.nextCursor });
  expect([...first.items, ...rest.items].map((row) => [row.name, row.salesTotalMinor, row.memberId === null])).toEqual([
    ['Sofia Staff', 3000, false],
    ['Unassigned', 1000, true],
    ['Marco Manager', 0, false],
    ['Olivia Owner', 0, false],
  ]);
});

test('a range runs forwards and is at most three years', async () => {
  const { brandId, owner, report } = await openShop();
  expect((await report({ from: '2026-01-01', to: '2028-12-31' })).salesByDay).toHaveLength(1096);
  for (const route of ['getReport', 'listPerformance']) {
    const ask = (from, to) => owner.attempt(route, { brandId, from, to });
    expect(await ask('2026-01-01', '2029-01-01')).toMatchObject(refused(400, 'invalid_input', 'to'));
    expect(await ask('2026-01-02', '2026-01-01')).toMatchObject(refused(400, 'invalid_input', 'to'));
    expect(await ask('2026-02-30', '2026-03-01')).toMatchObject(refused(400, 'invalid_input', 'from'));
  }
});
