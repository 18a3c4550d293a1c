import { expect, test } from 'vitest';
import { joinWithRights } from '../../../test/support/people';
import { createProduct, createStock, openBooks, sell, startOfNextDay } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
startOfNextDay(server);

test('a sale of 12.00 stays on its day when it is refunded on another', async () => {
  const shop = await openBooks(server);
  const { id } = await sell(shop, await createProduct(shop, { taxRatePct: 20 }));
  const filed = await shop.report();
  expect(filed).toMatchObject({ grossSalesMinor: 1200, orderCount: 1, netSalesMinor: 1000, taxMinor: 200 });
  const soldOn = await shop.nextDay();
  await shop.owner.call('refundOrder', { id });

  expect(await shop.report(soldOn)).toEqual(filed);
  expect(await shop.report()).toMatchObject({
    grossSalesMinor: 0,
    orderCount: 0,
    refundsMinor: 1200,
    salesTotalMinor: -1200,
    unpaidMinor: 0,
    byTaxRate: [{ ratePct: 20, netMinor: -1000, taxMinor: -200 }],
    topProducts: [{ qty: -1, totalMinor: -1000 }],
  });
  expect(await shop.report(soldOn, shop.today())).toMatchObject({ salesTotalMinor: 0, byTaxRate: [], topProducts: [] });
});

test('money counts when it moves, and an order and its earlier refund when it is completed', async () => {
  const shop = await openBooks(server);
  const { id } = await sell(shop, shop.mug, { complete: false });
  await shop.owner.call('refundOrder', { id, amountMinor: 300 });
  const paidOn = await shop.nextDay();
  for (let step = 0; step < 3; step++) await shop.owner.call('advanceOrder', { id });
  expect(await shop.report(paidOn)).toMatchObject({ salesTotalMinor: 0, refundsMinor: 0, unpaidMinor: -700 });
  expect(await shop.report()).toMatchObject({ grossSalesMinor: 1000, refundsMinor: 300, unpaidMinor: 700 });
});

test('cash and stock figures come only from the stores where their own right is held', async () => {
  const shop = await openBooks(server);
  const { owner, brandId, storeA, storeB, mug } = shop;
  for (const [store, size] of [
    [storeA, 1],
    [storeB, 2],
  ]) {
    await sell(shop, mug, { store, qty: size });
    await owner.call('closeDrawer', { storeId: store.id, countedMinor: 0 });
    for (const fields of [{ avgUnitCostMinor: 10 * size }, {}, { onHand: 0 }])
      await createStock({ owner, storeA: store }, fields);
  }
  const reader = await joinWithRights(shop, ['reports.read'], [storeA.id, storeB.id]);
  const report = (person) => person.call('getReport', { brandId, from: shop.today(), to: shop.today() });

  expect(JSON.stringify(await report(reader))).not.toMatch(/cashFlow|floats|overShort|inventory|cost/i);
  await owner.call('createAssignment', { memberId: reader.memberId, role: 'manager', storeIds: [storeA.id] });
  const { byStore, ...whole } = await report(reader);
  expect(whole).toMatchObject({
    salesTotalMinor: 3000,
    netWithoutFloatsMinor: 1000,
    overShortMinor: -1000,
    inventoryValueMinor: 150,
    itemsWithoutCost: 1,
  });
  expect(byStore.map((store) => [store.name, store.salesTotalMinor, store.overShortMinor])).toEqual([
    ['Beach', 2000, undefined],
    ['Airport', 1000, -1000],
  ]);
  expect(await report(owner)).toMatchObject({ overShortMinor: -3000, inventoryValueMinor: 450, itemsWithoutCost: 2 });
});
