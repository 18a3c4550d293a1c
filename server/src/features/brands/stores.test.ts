import { describe, expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { createProduct, createStock, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

describe('names', async () => {
  const { brandId, owner, storeA, storeB } = await createBusiness(server);
  const taken = refused(409, 'store_name_taken', 'name');

  test('a second store of one name is refused, whatever its case and outer spaces', async () => {
    await owner.call('createStore', { brandId, name: 'Straße Ñ' });
    for (const name of [' AIRPORT ', 'STRASSE ñ'])
      expect(await owner.attempt('createStore', { brandId, name })).toMatchObject(taken);
    expect(await owner.attempt('updateStore', { id: storeB.id, name: 'airport' })).toMatchObject(taken);
    expect(await owner.attempt('createStore', { brandId, name: 'Straße N' })).toMatchObject({ status: 201 });
  });

  test('one of a race gets the name', async () => {
    const answers = await Promise.all(
      ['Mall', 'MALL', 'mall', 'Mall '].map((name) => owner.attempt('createStore', { brandId, name })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('stored twins can still be edited', async () => {
    await server.query(`update stores set name = 'AIRPORT', name_key = 'airport' where id = $1`, [storeB.id]);
    for (const { id } of [storeA, storeB])
      expect(await owner.call('updateStore', { id, name: 'Airport', address: 'Gate 4' })).toMatchObject({
        address: 'Gate 4',
      });
  });
});

test('a new store copies another’s methods, flow, defaults and items, at zero', async () => {
  const business = await createBusiness(server);
  const { brandId, owner, storeA } = business;
  const settings = { orderFlow: ['new', 'packed', 'completed'], receiptFooter: 'Thanks', defaultTaxRatePct: 8.25 };
  await owner.call('updateStore', { id: storeA.id, address: 'Gate 4', ...settings });
  await owner.call('createPaymentMethod', { storeId: storeA.id, name: 'Voucher', type: 'other', enabled: false });
  const beans = await createStock(business, { name: 'Beans', onHand: 900, reorderLevel: 50, avgUnitCostMinor: 3 });
  const retired = await createStock(business, { name: 'Syrup', onHand: 0 });
  await server.query('update stock_items set archived = true where id = $1', [retired.id]);

  const store = await owner.call('createStore', { brandId, name: 'Mall', copyFromStoreId: storeA.id });
  expect(store).toMatchObject({ ...settings, address: '', onlineOrdering: false });
  expect((await owner.call('listPaymentMethods', { storeId: store.id })).items).toMatchObject([
    { name: 'Cash', type: 'cash', enabled: true },
    { name: 'Voucher', type: 'other', enabled: false },
  ]);
  expect((await owner.call('listStockItems', { storeId: store.id })).items).toMatchObject([
    { itemId: beans.itemId, onHand: 0, reorderLevel: 50, avgUnitCostMinor: 0 },
  ]);
});

describe('shutting', () => {
  const shut = ({ owner, storeA }, fields = {}) =>
    owner.attempt('updateStore', { id: storeA.id, archived: true, ...fields });

  test('a shut store leaves the list and takes no write, keeps its history, and comes back', async () => {
    const business = await createBusiness(server);
    const { brandId, owner, staff, storeA } = business;
    const product = await createProduct(business);
    const sale = await sell(business, product);
    const listed = async (archived) =>
      (await owner.call('listStores', { brandId, archived })).items.map(({ name }) => name);

    expect(await shut(business)).toMatchObject({ status: 200, body: { archived: true } });
    expect([await listed(), await listed(true), await listed('any')]).toEqual([
      ['Beach'],
      ['Airport'],
      ['Airport', 'Beach'],
    ]);
    expect((await staff.call('getMe', {})).memberships[0].shutStoreIds).toEqual([storeA.id]);
    expect((await owner.call('listOrders', { brandId })).items).toMatchObject([{ id: sale.id }]);
    expect(await shut(business)).toMatchObject({ status: 200 });
    for (const archived of [true, undefined])
      expect(await shut(business, { archived, name: 'Old' })).toMatchObject(refused(409, 'store_shut'));
    const lines = [{ productId: product.id, qty: 1 }];
    expect(await owner.attempt('createOrder', { storeId: storeA.id, lines })).toMatchObject(refused(409, 'store_shut'));

    await shut(business, { archived: false, name: 'Airport T2' });
    expect(await listed()).toEqual(['Airport T2', 'Beach']);
    expect(await sell(business, product)).toMatchObject({ number: 2 });
  });

  test('the refusal names the open orders and purchase orders', async () => {
    const business = await createBusiness(server);
    const { brandId, owner, storeA } = business;
    const product = await createProduct(business);
    await sell(business, product);
    const order = await sell(business, product, { payments: [], complete: false });
    const purchase = await owner.call('createPurchaseOrder', {
      storeId: storeA.id,
      supplierId: (await owner.call('createSupplier', { brandId, name: 'Mill' })).id,
      lines: [{ stockItemId: (await createStock(business)).id, qtyOrdered: 1, unitCostMinor: 5 }],
    });
    await owner.call('sendPurchaseOrder', { id: purchase.id });

    const refusal = (code, numbers) => ({ status: 409, body: { error: { code, details: { numbers } } } });
    expect(await shut(business)).toMatchObject(refusal('store_has_open_orders', '#2'));
    await owner.call('cancelOrder', { id: order.id });
    expect(await shut(business)).toMatchObject(refusal('store_has_open_purchases', '#1 (Mill)'));
    await owner.call('cancelPurchaseOrder', { id: purchase.id });
    expect(await shut(business)).toMatchObject({ status: 200 });
  });

  test('in a race with new orders, a store is never shut with one left open', async () => {
    const business = await createBusiness(server);
    const { brandId, owner } = business;
    const lines = [{ productId: (await createProduct(business)).id, qty: 1 }];
    for (let round = 0; round < 8; round++) {
      const store = await owner.call('createStore', { brandId, name: `Stall ${round}` });
      const racers = [
        () => owner.attempt('createOrder', { storeId: store.id, lines }),
        () => shut({ owner, storeA: store }),
      ];
      const answers = await Promise.all((round % 2 ? racers : racers.toReversed()).map((send) => send()));
      expect(answers.filter(({ status }) => status === 409)).toHaveLength(1);
    }
  });

  test('its future shifts go, and its past ones stay', async () => {
    const business = await createBusiness(server);
    const { owner, staff, storeA } = business;
    const plan = (day) =>
      owner.call('createShift', {
        storeId: storeA.id,
        memberId: staff.memberId,
        start: `${day}T09:00:00Z`,
        end: `${day}T17:00:00Z`,
      });
    const [past] = [await plan('2020-01-06'), await plan('2100-01-04')];
    await shut(business);
    expect((await owner.call('listShifts', { storeId: storeA.id })).items).toEqual([past]);
  });
});
