import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { createProduct, createStock, createStockedProduct, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const business = await createBusiness(await startTestServer());
const { brandId, storeA, storeB, owner, manager } = business;
const storeId = storeA.id;

const archive = ({ id }, archived = true) => owner.attempt('updateStockItem', { id, archived });

test('an archived item leaves lists, pickers and Home, keeps its history, and is restored', async () => {
  const item = await createStock(business, { onHand: 1, reorderLevel: 5 });
  const { name: q, id } = item;
  const showings = async () => [
    (await manager.call('listStockItems', { storeId, q })).items.length,
    (await manager.call('listStockItems', { brandId, q, low: true })).items.length,
    (await manager.call('listStockTotals', { brandId, q })).items.length,
    (await manager.call('listItems', { brandId, q })).items.length,
    (await manager.call('getStoreSummary', { id: storeId })).lowStockCount,
  ];
  await archive(item);
  expect(await showings()).toEqual([0, 0, 0, 0, 0]);
  expect((await manager.call('listStockItems', { storeId, archived: true })).items).toMatchObject([{ id, low: false }]);
  expect((await manager.call('listMovements', { id })).items).toHaveLength(1);
  expect(await owner.attempt('createStockItem', { storeId, name: q, unit: 'pcs', reorderLevel: 0 })).toMatchObject(
    refused(409, 'item_archived', 'name'),
  );
  await archive(item, false);
  expect(await showings()).toEqual([1, 1, 1, 1, 1]);
});

test('recipes are offered an item while any store still carries it', async () => {
  const item = await createStock(business);
  await createStock(business, { storeId: storeB.id, name: item.name });
  await archive(item);
  expect((await manager.call('listItems', { brandId, q: item.name })).items).toHaveLength(1);
});

test.each([
  ['itself', (itemId) => ({ itemId })],
  ['its recipe', (itemId) => ({ recipe: [{ itemId, qty: 1 }] })],
  [
    'an add-on',
    (itemId) => ({
      addonGroups: [
        {
          name: 'Extras',
          minChoices: 0,
          maxChoices: 1,
          options: [{ name: 'Shot', priceDeltaMinor: 0, itemId, qty: 1 }],
        },
      ],
    }),
  ],
])('a product on sale that uses the item by %s is named', async (_, using) => {
  const item = await createStock(business);
  const { id } = await createProduct(business, { name: 'Mocha', ...using(item.itemId) });
  expect((await archive(item)).body.error).toMatchObject({
    code: 'item_on_sale',
    message: expect.stringContaining('Mocha'),
  });
  await owner.call('updateProduct', { id, active: false });
  expect((await archive(item)).status).toBe(200);
});

test('a purchase order that awaits the item is named, and none takes it once it is archived', async () => {
  const item = await createStock(business);
  const { id: supplierId } = await owner.call('createSupplier', { brandId, name: 'Mill' });
  const fields = { storeId, supplierId, lines: [{ stockItemId: item.id, qtyOrdered: 1, unitCostMinor: 1 }] };
  const { id } = await owner.call('createPurchaseOrder', fields);
  expect((await archive(item)).body.error).toMatchObject({
    code: 'purchase_unfinished',
    message: expect.stringContaining('#1'),
  });
  await owner.call('cancelPurchaseOrder', { id });
  await archive(item);
  expect(await owner.attempt('createPurchaseOrder', fields)).toMatchObject(
    refused(409, 'item_archived', 'lines.0.stockItemId'),
  );
});

test('a refund that puts stock back restores the item', async () => {
  const { product, stock } = await createStockedProduct(business);
  const { id } = await sell(business, product);
  await owner.call('updateProduct', { id: product.id, active: false });
  await archive(stock);
  await owner.call('refundOrder', { id });
  expect(await owner.call('getStockItem', { id: stock.id })).toMatchObject({ onHand: 15, archived: false });
});

test('a unit is corrected while the item has only counts, and the numbers stay', async () => {
  const { id } = await createStock(business);
  await manager.call('createMovement', { id, reason: 'count', counted: 12 });
  expect(await manager.call('updateStockItem', { id, unit: 'kg' })).toMatchObject({ unit: 'kg', onHand: 12 });
});
