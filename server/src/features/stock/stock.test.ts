import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createBusiness, join, refused, signUp } from '../../../test/support/people';
import { createProduct } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeA, storeB, owner, manager, staff } = await createBusiness(server);

const fieldsOf = (fields) => ({ storeId: storeA.id, name: randomUUID(), unit: 'kg', reorderLevel: 0, ...fields });
const stock = (fields = {}) => owner.call('createStockItem', fieldsOf(fields));
const levelOf = ({ id }) => owner.call('getStockItem', { id });

describe('adding an item', () => {
  test('opening stock is a count', async () => {
    const beans = await stock({ unit: 'g', onHand: 100, reorderLevel: 50 });
    expect(beans).toMatchObject({ onHand: 100, low: false, costPer: 1, avgUnitCostMinor: 0 });
    expect((await owner.call('listMovements', { id: beans.id })).items).toMatchObject([
      { reason: 'count', delta: 100, userId: owner.id, userName: 'Olivia Owner' },
    ]);
  });

  test('a name that the brand has, in any letter case, joins that item', async () => {
    const first = await stock({ name: 'Azúcar moreno', unit: 'g', costPer: 1000 });
    const again = { storeId: storeB.id, name: '  AZÚCAR   Moreno', unit: 'g' };
    for (const [fields, refusal] of [
      [{ unit: 'kg' }, refused(409, 'item_unit_differs', 'unit')],
      [{ costPer: 1 }, refused(409, 'item_cost_basis_differs', 'costPer')],
      [{ storeId: storeA.id }, refused(409, 'item_already_stocked', 'name')],
    ]) {
      expect(await owner.attempt('createStockItem', fieldsOf({ ...again, ...fields }))).toMatchObject(refusal);
    }
    expect(await stock(again)).toMatchObject({ itemId: first.itemId, name: 'Azúcar moreno', costPer: 1000 });
    expect((await manager.call('listItems', { brandId, q: 'azucar' })).items).toEqual([
      { id: first.itemId, name: 'Azúcar moreno', unit: 'g', costPer: 1000 },
    ]);
  });

  test('two stores that add one name at once share the item', async () => {
    const [a, b] = await Promise.all([storeA, storeB].map(({ id }) => stock({ storeId: id, name: 'Cocoa' })));
    expect(a.itemId).toBe(b.itemId);
  });

  test.each([
    ['name', ''],
    ['unit', 'oz'],
    ['reorderLevel', -1],
    ['onHand', 0.00001],
    ['onHand', 10 ** 10],
    ['avgUnitCostMinor', 1.5],
    ['costPer', 100],
  ])('a bad %s is named', async (field, value) => {
    expect(await owner.attempt('createStockItem', fieldsOf({ [field]: value }))).toMatchObject(
      refused(400, 'invalid_input', field),
    );
  });
});

describe('editing an item', () => {
  test('a manager changes the shared part only while no store that they lack holds the item', async () => {
    const { id } = await stock();
    expect(await manager.call('updateStockItem', { id, name: 'Oats', unit: 'g' })).toMatchObject({
      name: 'Oats',
      unit: 'g',
    });
    const inB = await stock({ storeId: storeB.id, name: 'Oats', unit: 'g' });
    for (const change of [{ name: 'oats' }, { unit: 'kg' }, { costPer: 1000 }]) {
      expect(await manager.attempt('updateStockItem', { id, ...change })).toMatchObject(
        refused(403, 'item_shared', Object.keys(change)[0]),
      );
    }
    expect(await manager.call('updateStockItem', { id, name: 'Oats', unit: 'g', reorderLevel: 5 })).toMatchObject({
      reorderLevel: 5,
    });

    const managerOfBoth = await join(owner, await signUp(server), brandId, 'manager', [storeA.id, storeB.id]);
    await managerOfBoth.call('updateStockItem', { id, name: 'Rolled oats' });
    expect(await levelOf(inB)).toMatchObject({ name: 'Rolled oats', reorderLevel: 0 });
  });

  test('another item’s name is refused, and so is writing the quantity', async () => {
    const [{ id }, other] = [await stock(), await stock({ storeId: storeB.id })];
    expect(await manager.attempt('updateStockItem', { id, name: other.name.toUpperCase() })).toMatchObject(
      refused(409, 'item_name_taken', 'name'),
    );
    expect(await owner.attempt('updateStockItem', { id, onHand: 9 })).toMatchObject(
      refused(400, 'invalid_input', 'onHand'),
    );
  });

  const sellAs = async (fields) => {
    const { id: categoryId } = await owner.call('createCategory', { brandId, name: randomUUID() });
    await owner.call('createProduct', { brandId, categoryId, name: 'Latte', priceMinor: 1, taxRatePct: 0, ...fields });
  };
  const uses = {
    'waste in another store': async ({ name }) => {
      const { id } = await stock({ storeId: storeB.id, name });
      await owner.call('createMovement', { id, reason: 'waste', delta: -1 });
    },
    'a recipe': ({ itemId }) => sellAs({ recipe: [{ itemId, qty: 1 }] }),
    'a stocked product': ({ itemId }) => sellAs({ itemId }),
    'an add-on': ({ itemId }) => {
      const options = [{ name: 'Shot', priceDeltaMinor: 0, itemId, qty: 1 }];
      return sellAs({ addonGroups: [{ name: 'Extras', minChoices: 0, maxChoices: 1, options }] });
    },
    'a purchase order': async ({ id }) => {
      const { id: supplierId } = await owner.call('createSupplier', { brandId, name: 'Mill' });
      const lines = [{ stockItemId: id, qtyOrdered: 1, unitCostMinor: 1 }];
      await owner.call('createPurchaseOrder', { storeId: storeA.id, supplierId, lines });
    },
  };
  test.each(Object.entries(uses))('%s fixes the unit and costPer, and leaves the name free', async (use, putToUse) => {
    const item = await stock({ onHand: 0 });
    const { id } = item;
    await owner.call('updateStockItem', { id, costPer: 1000 });
    await putToUse(item);
    expect(await owner.attempt('updateStockItem', { id, unit: 'g' })).toMatchObject(
      refused(409, 'item_in_use', 'unit'),
    );
    expect(await owner.attempt('updateStockItem', { id, costPer: 1 })).toMatchObject(
      refused(409, 'item_in_use', 'costPer'),
    );
    expect(await owner.call('updateStockItem', { id, name: use, unit: 'kg' })).toMatchObject({ name: use });
  });
});

describe('adjusting', () => {
  test('0.4 on hand with reorder level 0.3, less 0.1 wasted, is exactly 0.3 and low', async () => {
    const item = await stock({ onHand: 0.4, reorderLevel: 0.3 });
    await manager.call('createMovement', { id: item.id, reason: 'waste', delta: -0.1 });
    expect([item.low, await levelOf(item)]).toMatchObject([false, { onHand: 0.3, low: true }]);
  });

  test('a count records the difference, who counted and why, newest first', async () => {
    const { id } = await stock({ onHand: 10 });
    await manager.call('createMovement', { id, reason: 'correction', delta: -12.5 });
    const count = await staff.call('createMovement', { id, reason: 'count', counted: 7, note: ' Closing ' });
    expect(count).toMatchObject({ delta: 9.5, note: 'Closing', userId: staff.id, userName: 'Sofia Staff' });
    const page = await staff.call('listMovements', { id, limit: 1 });
    expect(page.items).toEqual([count]);
    const rest = await staff.call('listMovements', { id, cursor: page.nextCursor });
    expect(rest.items.map(({ delta }) => delta)).toEqual([-12.5, 10]);
    expect(await levelOf({ id })).toMatchObject({ onHand: 7 });
  });

  test('a repeat under one idempotency key moves nothing', async () => {
    const { id } = await stock({ onHand: 10 });
    const waste = () =>
      owner.call('createMovement', { id, reason: 'waste', delta: -1 }, { 'idempotency-key': 'spill' });
    expect(await waste()).toEqual(await waste());
    expect(await levelOf({ id })).toMatchObject({ onHand: 9 });
  });

  test.each([
    ['delta', { reason: 'waste', delta: 1 }],
    ['delta', { reason: 'correction', delta: 0 }],
    ['counted', { reason: 'count', counted: -1 }],
    ['counted', { reason: 'count', delta: 1 }],
    ['reason', { reason: 'sale', delta: -1 }],
  ])('a bad %s is named', async (field, adjustment) => {
    const { id } = await stock();
    expect(await owner.attempt('createMovement', { id, ...adjustment })).toMatchObject(
      refused(400, 'invalid_input', field),
    );
  });
});

test('items are found by their whole name, or by the product that uses them', async () => {
  const [cup, milk, syrup] = await Promise.all(
    ['Cup', 'Cup milk', 'Cup syrup', 'Cup lid'].map((name) => stock({ name })),
  );
  const options = [{ name: 'Sweet', priceDeltaMinor: 0, itemId: syrup.itemId }];
  const { id: productId } = await createProduct(
    { owner, brandId },
    {
      itemId: cup.itemId,
      recipe: [{ itemId: milk.itemId, qty: 1 }],
      addonGroups: [{ name: 'Extras', minChoices: 0, maxChoices: 1, options }],
    },
  );
  const names = async (query) => (await manager.call('listItems', { brandId, ...query })).items.map(({ name }) => name);
  expect(await names({ name: ' cUP ' })).toEqual(['Cup']);
  expect(await names({ productId })).toEqual(['Cup', 'Cup milk', 'Cup syrup']);
});

test('staff only count, and get no cost field', async () => {
  const { id, name } = await stock({ onHand: 5, avgUnitCostMinor: 777 });
  for (const reason of ['waste', 'correction'])
    expect(await staff.attempt('createMovement', { id, reason, delta: -1 })).toMatchObject(refused(403, 'forbidden'));
  const seen = [await staff.call('getStockItem', { id }), await staff.call('listStockItems', { brandId, q: name })];
  expect(seen).toMatchObject([{ onHand: 5 }, { items: [{ id }] }]);
  expect(JSON.stringify(seen)).not.toMatch(/cost/i);
});

test('the list covers the caller’s stores by name, with search, the low filter and pages', async () => {
  const shop = await createBusiness(server);
  const add = (store, name, onHand) =>
    shop.owner.call('createStockItem', { storeId: store.id, name, unit: 'l', reorderLevel: 2, onHand });
  await add(shop.storeA, 'Milk', 2);
  await add(shop.storeB, 'Milk', 9);
  await add(shop.storeA, 'água 100%', 3);
  const list = (person, query = {}) => person.call('listStockItems', { brandId: shop.brandId, ...query });
  const names = async (person, query?) => (await list(person, query)).items.map(({ name }) => name);
  expect(await names(shop.staff)).toEqual(['água 100%', 'Milk']);
  expect(await names(shop.owner, { q: 'AGUA' })).toEqual(['água 100%']);
  expect(await names(shop.owner, { q: '%' })).toEqual(['água 100%']);
  expect((await list(shop.owner, { low: true })).items).toMatchObject([{ storeId: shop.storeA.id, name: 'Milk' }]);
  const first = await list(shop.owner, { limit: 2 });
  const second = await list(shop.owner, { cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toEqual((await list(shop.owner)).items);
});
