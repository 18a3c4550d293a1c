import { expect, test } from 'vitest';
import { createBusiness } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

test('a new store shows zeros, and staff get no money', async () => {
  const { owner, staff, storeA, brandId } = await createBusiness(server);
  const shared = { lowStockCount: 0, lowStockStamp: 0, nextShift: null };
  expect(await owner.call('getBrandSummary', { id: brandId })).toEqual({
    ...shared,
    salesTotalMinor: 0,
    orderCount: 0,
    cashInDrawerMinor: 0,
    openPurchaseOrders: 0,
    unfinishedOrderCount: 0,
    unfinishedStatuses: [],
  });
  expect(await staff.call('getStoreSummary', { id: storeA.id })).toEqual(shared);
});

test('cash in drawer is the latest float plus the cash in and out since', async () => {
  const { owner, manager, storeA, storeB, brandId } = await createBusiness(server);
  const drawerAfter = async (kind, amountMinor) => {
    await owner.call('createCashEntry', { storeId: storeA.id, kind, amountMinor });
    return (await owner.call('getStoreSummary', { id: storeA.id })).cashInDrawerMinor;
  };
  expect(await drawerAfter('pay_in', 700)).toBe(700);
  expect(await drawerAfter('float', 5000)).toBe(5000);
  expect(await drawerAfter('pay_out', 1200)).toBe(3800);
  expect(await drawerAfter('float', 0)).toBe(0);
  expect(await drawerAfter('pay_in', 50)).toBe(50);
  await owner.call('createCashEntry', { storeId: storeB.id, kind: 'float', amountMinor: 900 });
  expect(await owner.call('getBrandSummary', { id: brandId })).toMatchObject({ cashInDrawerMinor: 950 });
  expect(await manager.call('getBrandSummary', { id: brandId })).toMatchObject({ cashInDrawerMinor: 50 });
});

test('low stock and open purchase orders are counted', async () => {
  const { owner, storeA, brandId } = await createBusiness(server);
  const stock = (name, onHand) =>
    owner.call('createStockItem', { storeId: storeA.id, name, unit: 'kg', onHand, reorderLevel: 5 });
  const flour = await stock('Flour', 5);
  await stock('Sugar', 6);
  const supplier = await owner.call('createSupplier', { brandId, name: 'Mill' });
  const lines = [{ stockItemId: flour.id, qtyOrdered: 10, unitCostMinor: 200 }];
  const draft = () => owner.call('createPurchaseOrder', { storeId: storeA.id, supplierId: supplier.id, lines });
  await draft();
  await owner.call('sendPurchaseOrder', { id: (await draft()).id });
  expect(await owner.call('getStoreSummary', { id: storeA.id })).toMatchObject({
    lowStockCount: 1,
    openPurchaseOrders: 1,
  });
});

test('the low-stock stamp follows which levels are low, in the stores that the caller watches', async () => {
  const { owner, staff, storeA, storeB } = await createBusiness(server);
  const stock = (name, onHand) =>
    owner.call('createStockItem', { storeId: storeB.id, name, unit: 'kg', onHand, reorderLevel: 5 });
  const count = ({ id }, counted) => owner.call('createMovement', { id, reason: 'count', counted });
  const stampOf = async (person) => (await person.call('getStoreSummary', { id: storeA.id })).lowStockStamp;
  const [flour, sugar] = [await stock('Flour', 5), await stock('Sugar', 6)];
  const withFlour = await stampOf(owner);
  await count(flour, 2);
  expect(await stampOf(owner)).toBe(withFlour);
  await count(flour, 9);
  await count(sugar, 1);
  expect([0, withFlour]).not.toContain(await stampOf(owner));
  expect(await stampOf(staff)).toBe(0);
});
