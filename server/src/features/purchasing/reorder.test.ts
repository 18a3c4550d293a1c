import { expect, test } from 'vitest';
import { createBusiness } from '../../../test/support/people';
import { createStock } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const business = await createBusiness(await startTestServer());
const { brandId, storeA, storeB, owner, manager } = business;
const { id: supplierId } = await owner.call('createSupplier', { brandId, name: 'Mill' });

const draft = ({ id, storeId }, qtyOrdered) =>
  owner.call('createPurchaseOrder', {
    storeId,
    supplierId,
    lines: [{ stockItemId: id, qtyOrdered, unitCostMinor: 5 }],
  });
const send = async (item, qty) => owner.call('sendPurchaseOrder', { id: (await draft(item, qty)).id });

test('low items are refilled to twice their reorder level, less what is on order', async () => {
  const stock = (name, onHand, fields = {}) => createStock(business, { name, onHand, reorderLevel: 10, ...fields });
  await stock('Ample', 11);
  await draft(await stock('Drafted', 2.5, { unit: 'kg', avgUnitCostMinor: 70 }), 50);
  await send(await stock('Covered', 2), 9);
  const partly = await send(await stock('Partly', 1), 5);
  await owner.call('receivePurchaseOrder', { id: partly.id, lines: [{ lineId: partly.lines[0].id, qty: 2 }] });
  await stock('Negative', -4);
  await stock('Halved', 0.5);
  await stock('Unset', 0, { reorderLevel: 0 });
  await owner.call('updateStockItem', { id: (await stock('Archived', 0)).id, archived: true });

  const { items } = await manager.call('listReorderLines', { storeId: storeA.id });
  expect(items.map(({ name, qtyOrdered }) => [name, qtyOrdered])).toEqual([
    ['Drafted', 17.5],
    ['Halved', 20],
    ['Negative', 20],
    ['Partly', 14],
    ['Unset', 1],
  ]);
  expect(items[0].unitCostMinor).toBe(70);
  const open = await manager.call('listPurchaseOrders', { brandId, open: true });
  expect(open.items.map(({ status }) => status)).toEqual(['received_partial', 'sent']);
});

test('each store numbers its purchase orders from 1, also when they are made at once', async () => {
  const item = await createStock(business, { storeId: storeB.id });
  const drafts = await Promise.all([1, 2, 3, 4].map((qty) => draft(item, qty)));
  expect(drafts.map(({ number }) => number).toSorted()).toEqual([1, 2, 3, 4]);
});
