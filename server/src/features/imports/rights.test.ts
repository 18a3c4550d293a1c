import { expect, test } from 'vitest';
import { fileOf, placesOf } from '../../../test/support/files';
import { createBusiness, joinWithRights, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const { brandId, storeA, storeB, owner, manager, staff } = business;
const storeId = storeA.id;

const holderOf = (right) => joinWithRights(business, [right]);

/** The first row is within the person's rights, and the others are not. */
async function expectOnlyFirstRow(person, route, scope, lines) {
  const request = { ...scope, file: fileOf(lines) };
  expect(await person.attempt(route, request)).toMatchObject(refused(403, 'forbidden'));
  const { created, updated, problems } = await person.call(route, { ...request, skipProblems: true });
  expect(created + updated).toBe(1);
  expect(problems.map(({ row, code }) => [row, code])).toEqual(
    lines.slice(2).map((_, index) => [index + 3, 'forbidden']),
  );
}

test('editing the catalog does not bring adding stock', async () => {
  await expectOnlyFirstRow(await holderOf('catalog.edit'), 'importProducts', { storeId }, [
    'Name,Price,Stock',
    'Tea,2,',
    'Mug,8,3',
  ]);
});

test('adding customers brings neither editing them nor giving points', async () => {
  await owner.call('createCustomer', { brandId, name: 'Ana', email: 'ana@example.com' });
  const lines = ['Name,Email,Points', 'Ben,ben@example.com,', 'Anna,ana@example.com,', 'Cai,cai@example.com,5'];
  await expectOnlyFirstRow(await holderOf('customers.add'), 'importCustomers', { brandId }, lines);
});

test('staff only count, and learn no cost', async () => {
  await owner.call('importStock', { storeId, file: fileOf(['Name,Qty,Cost', 'Cups,5,43.21', 'Lids,5,1']) });
  await expectOnlyFirstRow(staff, 'importStock', { storeId }, [
    'Name,Qty,Reorder level',
    'Cups,4,',
    'Lids,5,2',
    'Straws,1,',
  ]);
  const guess = await staff.call('importStock', { storeId, dryRun: true, file: fileOf(['Name,Cost', 'Cups,9.99']) });
  expect(guess).toMatchObject({ updated: 0, unchanged: 1 });
  expect(placesOf(guess.notes)).toEqual(['1 Cost costs_hidden']);
  expect(JSON.stringify(guess)).not.toMatch(/4321|CostMinor/);
});

test('a manager does not rename an item that another store holds', async () => {
  const item = { name: 'Trays', unit: 'pcs', reorderLevel: 0 };
  const [{ itemId }] = await Promise.all(
    [storeA, storeB].map(({ id }) => owner.call('createStockItem', { ...item, storeId: id })),
  );
  const request = { storeId, file: fileOf(['ID,Name', `${itemId},Platters`]) };
  expect(placesOf((await manager.call('importStock', request)).problems)).toEqual(['2 Name invalid']);
  expect(await owner.call('importStock', request)).toMatchObject({ updated: 1 });
});
