import { expect, test } from 'vitest';
import { createShop, placesOf } from '../../../test/support/files';
import { signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const owner = await signUp(server);
const pantry = ['Ingrediente;Unidad;Existencias;Stock mínimo;Coste', 'Harina;Kg;12,5;2;0,80', 'Sal;gramos;1.500;;1,20'];

test('adds items in their units, and then counts them', async () => {
  const shop = await createShop(owner);
  expect(await shop.importStock(pantry)).toMatchObject({ created: 2 });
  const [flour, salt] = await shop.stock();
  expect(flour).toMatchObject({ unit: 'kg', onHand: 12.5, reorderLevel: 2, avgUnitCostMinor: 80, costPer: 1 });
  expect(salt).toMatchObject({ unit: 'g', onHand: 1500, avgUnitCostMinor: 120, costPer: 1000 });

  const count = ['Name,Counted,Cost', 'HARINA,10,0', 'Sal,1500,'];
  const { preview } = await shop.importStock(count, { dryRun: true });
  expect(preview.changes).toEqual([{ row: 2, name: 'Harina', field: 'onHand', before: 12.5, after: 10 }]);
  await owner.call('createMovement', { id: flour.id, reason: 'waste', delta: -1 });
  expect(await shop.importStock(count, { expectedDigest: preview.digest })).toMatchObject({ updated: 1, unchanged: 1 });
  expect(await shop.stock()).toMatchObject([{ onHand: 10, avgUnitCostMinor: 80 }, salt]);
  expect((await owner.call('listActivity', { id: shop.brandId })).items[0]).toMatchObject({
    kind: 'count_difference',
    qty: -1.5,
  });
});

test('finds an item by its product’s SKU, and renames one only by its id', async () => {
  const shop = await createShop(owner);
  await shop.importProducts(['Name,SKU,Price,Stock', 'Cup,C1,1,1', 'Mug,M1,1,1']);
  const [cup] = await shop.stock();
  await shop.importStock(['ID,SKU,Name,Stock', `${cup.itemId},,Beaker,-2`, ',M1,Large mug,7']);
  expect(await shop.stock()).toMatchObject([
    { id: cup.id, name: 'Beaker', onHand: -2 },
    { name: 'Mug', onHand: 7 },
  ]);
  expect(placesOf((await shop.importStock(['ID,Name', `${cup.itemId},mug`])).problems)).toEqual(['2 Name name_taken']);
});

test('takes no figure in another unit', async () => {
  const shop = await createShop(owner);
  await shop.importStock(pantry);
  const { problems } = await shop.importStock([
    'Name,Unit,Qty,Cost per',
    'Harina,g,900,',
    'Sal,g,1,1',
    'Eggs,dozen,3,',
  ]);
  expect(placesOf(problems)).toEqual(['2 Unit unit_differs', '3 Cost per cost_per_differs', '4 Unit unit_unknown']);
});
