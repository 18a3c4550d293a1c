import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeB, owner, manager } = await createBusiness(server);

test('a supplier is added, found, edited and deleted', async () => {
  const supplier = await manager.call('createSupplier', {
    brandId,
    name: 'Molino Pérez',
    email: ' Sales@Mill.Example ',
  });
  const { id } = supplier;
  expect(supplier).toEqual({
    id,
    brandId,
    name: 'Molino Pérez',
    email: 'sales@mill.example',
    phone: null,
    notes: null,
    archived: false,
  });
  expect((await owner.call('listSuppliers', { brandId, q: 'PEREZ' })).items).toEqual([supplier]);
  expect(await manager.call('updateSupplier', { id })).toEqual(supplier);

  await manager.call('updateSupplier', { id, name: 'Harinas', email: '', phone: '555 0100' });
  expect((await owner.call('listSuppliers', { brandId, q: 'harina' })).items).toEqual([
    { ...supplier, name: 'Harinas', email: null, phone: '555 0100' },
  ]);

  await manager.call('deleteSupplier', { id });
  expect(await owner.attempt('getSupplier', { id })).toMatchObject(refused(404, 'not_found'));
});

test.each([
  ['name', ' '],
  ['email', 'mill'],
  ['notes', 'x'.repeat(2001)],
])('a bad %s is named', async (field, value) => {
  expect(await owner.attempt('createSupplier', { brandId, name: 'Mill', [field]: value })).toMatchObject(
    refused(400, 'invalid_input', field),
  );
});

test('a supplier with a purchase order stays, even if the order is in a store that the caller lacks', async () => {
  const { id } = await owner.call('createSupplier', { brandId, name: 'Dairy' });
  const milk = await owner.call('createStockItem', { storeId: storeB.id, name: 'Milk', unit: 'l', reorderLevel: 0 });
  const lines = [{ stockItemId: milk.id, qtyOrdered: 1, unitCostMinor: 90 }];
  await owner.call('createPurchaseOrder', { storeId: storeB.id, supplierId: id, lines });
  expect((await manager.call('listPurchaseOrders', { brandId })).items).toEqual([]);
  expect(await manager.attempt('deleteSupplier', { id })).toMatchObject(refused(409, 'supplier_in_use'));
  expect(await manager.call('getSupplier', { id })).toMatchObject({ name: 'Dairy' });
});

test('a second supplier of one name is refused, and stored twins can still be edited', async () => {
  const [first, second] = [
    await owner.call('createSupplier', { brandId, name: 'Roaster' }),
    await owner.call('createSupplier', { brandId, name: 'Baker' }),
  ];
  const taken = refused(409, 'supplier_name_taken', 'name');
  expect(await owner.attempt('createSupplier', { brandId, name: ' ROASTER ' })).toMatchObject(taken);
  expect(await owner.attempt('updateSupplier', { id: second.id, name: 'roaster' })).toMatchObject(taken);

  await server.query(`update suppliers set name = 'ROASTER', name_key = 'roaster' where id = $1`, [second.id]);
  for (const { id } of [first, second])
    expect(await owner.call('updateSupplier', { id, name: 'Roaster', notes: 'Twin' })).toMatchObject({ notes: 'Twin' });
});

test('a supplier is archived once its orders are finished, takes no new one, and is restored', async () => {
  const { id } = await owner.call('createSupplier', { brandId, name: 'Orchard' });
  const pears = await owner.call('createStockItem', { storeId: storeB.id, name: 'Pears', unit: 'kg', reorderLevel: 0 });
  const fields = {
    storeId: storeB.id,
    supplierId: id,
    lines: [{ stockItemId: pears.id, qtyOrdered: 1, unitCostMinor: 90 }],
  };
  const order = await owner.call('createPurchaseOrder', fields);
  const named = await owner.attempt('updateSupplier', { id, archived: true });
  expect(named).toMatchObject(refused(409, 'purchase_unfinished'));
  expect(named.body.error.message).toContain(`#${order.number} (Beach)`);
  expect(await manager.attempt('updateSupplier', { id, archived: true })).toMatchObject(
    refused(409, 'purchase_unfinished_elsewhere'),
  );

  await owner.call('cancelPurchaseOrder', { id: order.id });
  await manager.call('updateSupplier', { id, archived: true });
  const listed = async (archived?) =>
    (await owner.call('listSuppliers', { brandId, q: 'orchard', archived })).items.length;
  expect([await listed(), await listed(true)]).toEqual([0, 1]);
  expect(await owner.call('getPurchaseOrder', { id: order.id })).toMatchObject({ supplierName: 'Orchard' });
  expect(await owner.attempt('createPurchaseOrder', fields)).toMatchObject(
    refused(409, 'supplier_archived', 'supplierId'),
  );

  await manager.call('updateSupplier', { id, archived: false });
  expect((await owner.call('createPurchaseOrder', fields)).number).toBe(order.number + 1);
});
