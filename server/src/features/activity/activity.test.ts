import { activityKinds } from '@backoffice/core';
import { expect, test } from 'vitest';
import { createBusiness, joinWithRights, refused } from '../../../test/support/people';
import { createProduct, createStock, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const activityOf = async (person, { brandId }, filters = {}) =>
  (await person.call('listActivity', { id: brandId, ...filters })).items;
const payOut = (person, { id: storeId }, amountMinor) =>
  person.call('createCashEntry', { storeId, kind: 'pay_out', amountMinor });

test('every kind is listed with who, where, what and how much', async () => {
  const business = await createBusiness(server);
  const { owner, manager, brandId } = business;
  const storeId = business.storeA.id;
  const mug = await createProduct(business);
  const beans = await createStock(business, { name: 'Beans', unit: 'kg', avgUnitCostMinor: 900 });
  const ana = await owner.call('createCustomer', { brandId, name: 'Ana' });
  const supplier = await owner.call('createSupplier', { brandId, name: 'Mill' });
  const lines = [{ stockItemId: beans.id, qtyOrdered: 10, unitCostMinor: 900 }];
  const purchase = await owner.call('createPurchaseOrder', { storeId, supplierId: supplier.id, lines });
  await owner.call('sendPurchaseOrder', { id: purchase.id });
  const { receipts } = await owner.call('receivePurchaseOrder', {
    id: purchase.id,
    lines: [{ lineId: purchase.lines[0].id, qty: 2 }],
  });
  const [first, second] = [await sell(business, mug), await sell(business, mug)];
  await owner.call('createCashEntry', { storeId, kind: 'pay_in', amountMinor: 100 });
  expect(await activityOf(owner, business)).toEqual([]);

  const datedAt = new Date(Date.now() - 3_600_000).toISOString();
  const asManager = { ...business, owner: manager };
  await manager.call('refundOrder', { id: first.id, amountMinor: 400 });
  await manager.call('voidPayment', { id: second.payments[0].id, reason: 'Never paid' });
  await manager.call('cancelOrder', { id: second.id });
  await sell(asManager, mug, { lines: [{ productId: mug.id, qty: 2, unitDiscountMinor: 150 }] });
  await sell(asManager, mug, { createdAt: datedAt });
  const float = await manager.call('createCashEntry', { storeId, kind: 'float', amountMinor: 100_000 });
  await manager.call('voidCashEntry', { id: float.id, amountMinor: 10_000, reason: 'One zero too many' });
  await manager.call('createCashEntry', { storeId, kind: 'pay_out', amountMinor: 2000, note: 'Windows' });
  const close = await manager.call('closeDrawer', { storeId, countedMinor: 7500 });
  await manager.call('voidPurchaseReceipt', { id: receipts[0].id, reason: 'Never came' });
  await manager.call('createMovement', { id: beans.id, reason: 'waste', delta: -1.5, note: 'Damp' });
  await manager.call('createMovement', { id: beans.id, reason: 'correction', delta: 0.5 });
  await manager.call('createMovement', { id: beans.id, reason: 'count', counted: 11 });
  await manager.call('updateProduct', { id: mug.id, priceMinor: 800 });
  await manager.call('adjustPoints', { id: ana.id, delta: 50 });

  const rows = (await activityOf(owner, business)).toReversed();
  const ofBeans = { recordType: 'stock_item', recordId: beans.id, name: 'Beans', unit: 'kg' };
  expect(rows).toMatchObject(
    [
      { kind: 'refund', recordType: 'order', recordId: first.id, orderNumber: 1, amountMinor: 400 },
      { kind: 'void', orderNumber: 2, amountMinor: 1000, newAmountMinor: null },
      { kind: 'cancellation', orderNumber: 2, amountMinor: 1000 },
      { kind: 'discount', orderNumber: 3, amountMinor: 300 },
      { kind: 'backdated_sale', orderNumber: 4, amountMinor: 1000, datedAt },
      { kind: 'float', recordType: 'cash_entry', recordId: float.id, amountMinor: 100_000 },
      { kind: 'void', cashKind: 'float', amountMinor: 100_000, newAmountMinor: 10_000, note: 'One zero too many' },
      { kind: 'pay_out', amountMinor: 2000, note: 'Windows' },
      { kind: 'drawer_difference', recordType: 'drawer_close', recordId: close.id, amountMinor: -500 },
      { kind: 'void', recordType: 'purchase_order', recordId: purchase.id, amountMinor: null, costMinor: 1800 },
      { kind: 'waste', ...ofBeans, qty: -1.5, costMinor: -1350, note: 'Damp' },
      { kind: 'correction', ...ofBeans, qty: 0.5, costMinor: 450 },
      { kind: 'count_difference', ...ofBeans, qty: -3, costMinor: -2700 },
      { kind: 'price_change', storeId: null, recordId: mug.id, name: 'Mug', amountMinor: 1000, newAmountMinor: 800 },
      { kind: 'point_adjustment', storeId: null, recordType: 'customer', recordId: ana.id, qty: 50 },
    ].map((row) => ({ storeId, memberId: manager.memberId, userName: 'Marco Manager', ...row })),
  );
  expect(new Set(rows.map(({ kind }) => kind))).toEqual(new Set(activityKinds));

  await manager.call('closeDrawer', { storeId, countedMinor: 7500 });
  await manager.call('createMovement', { id: beans.id, reason: 'count', counted: 11 });
  await manager.call('updateProduct', { id: mug.id, priceMinor: 800 });
  expect(await activityOf(owner, business)).toHaveLength(rows.length);
});

test('the right alone shows no cost and no customer, and nobody is shown what was typed about one', async () => {
  const business = await createBusiness(server);
  const { owner, brandId } = business;
  const ana = await owner.call('createCustomer', { brandId, name: 'Ana Ruiz' });
  const sale = await sell(business, await createProduct(business), { customerId: ana.id });
  await owner.call('refundOrder', { id: sale.id, reason: 'Ana Ruiz complained' });
  await owner.call('adjustPoints', { id: ana.id, delta: 5, note: 'Ana Ruiz’s birthday' });
  const stock = await createStock(business, { avgUnitCostMinor: 777 });
  await owner.call('createMovement', { id: stock.id, reason: 'waste', delta: -1 });

  const [waste, points] = await activityOf(await joinWithRights(business, ['activity.read']), business);
  expect(waste).toMatchObject({ qty: -1, amountMinor: null });
  expect(waste).not.toHaveProperty('costMinor');
  expect(points).toMatchObject({ qty: 5, recordId: null });
  expect(JSON.stringify(await activityOf(owner, business))).not.toContain('Ruiz');

  await owner.call('eraseCustomer', { id: ana.id });
  expect(await activityOf(owner, business, { kind: 'point_adjustment' })).toMatchObject([{ qty: 5, recordId: null }]);
});

test('the authors are those of the caller’s stores, former members included', async () => {
  const business = await createBusiness(server);
  const { owner, manager, brandId, storeA, storeB } = business;
  await payOut(manager, storeA, 1);
  await payOut(owner, storeB, 2);
  const names = async (person) =>
    (await person.call('listActivityAuthors', { id: brandId })).items.map(({ name }) => name).toSorted();
  expect(await names(manager)).toEqual(['Marco Manager']);
  expect(await manager.attempt('listActivity', { id: brandId, storeId: storeB.id })).toMatchObject(
    refused(403, 'store_forbidden'),
  );
  await owner.call('removeMembership', { id: manager.memberId });
  expect(await names(owner)).toEqual(['Marco Manager', 'Olivia Owner']);
});

test('every mix of filters gives the rows that match, page by page', async () => {
  const business = await createBusiness(server);
  const { owner, manager, brandId, storeA, storeB } = business;
  const mug = await createProduct(business);
  for (const day of [1, 2, 3]) {
    server.moveClock({ days: 1 });
    await Promise.all([owner.refresh(), manager.refresh()]);
    await payOut(owner, storeA, day);
    await payOut(owner, storeB, day);
    await payOut(manager, storeA, day);
    await manager.call('createCashEntry', { storeId: storeA.id, kind: 'float', amountMinor: day });
    await manager.call('updateProduct', { id: mug.id, priceMinor: day });
  }
  const all = await activityOf(owner, business);
  expect(all).toHaveLength(15);
  const middle = all[7].at.slice(0, 10);

  const choices = [
    { storeId: storeA.id },
    { memberId: manager.memberId },
    { kind: 'pay_out' },
    { from: middle },
    { to: middle },
  ];
  const mixes = choices.reduce((soFar, choice) => soFar.flatMap((mix) => [mix, { ...mix, ...choice }]), [{}]);
  for (const reader of [owner, manager])
    for (const mix of mixes) {
      const { storeId = reader === manager && storeA.id, memberId, kind, from = '2000', to = '2200' } = mix;
      const wanted = all.filter(
        (row) =>
          (!storeId || [storeId, null].includes(row.storeId)) &&
          row.memberId === (memberId ?? row.memberId) &&
          row.kind === (kind ?? row.kind) &&
          from <= row.at.slice(0, 10) &&
          row.at.slice(0, 10) <= to,
      );
      const listed = [];
      for (let cursor; cursor !== null;) {
        const page = await reader.call('listActivity', { id: brandId, ...mix, limit: 4, cursor });
        listed.push(...page.items);
        cursor = page.nextCursor;
      }
      expect(listed, JSON.stringify(mix)).toEqual(wanted);
    }
});
