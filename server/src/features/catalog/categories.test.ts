import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

test('categories keep the order they were added in, unless given a place', async () => {
  const { brandId, manager } = await createBusiness(server);
  const names = async (page = {}) =>
    (await manager.call('listCategories', { brandId, ...page })).items.map(({ name }) => name);
  expect(await names()).toEqual([]);
  await manager.call('createCategory', { brandId, name: 'Tea' });
  const { id } = await manager.call('createCategory', { brandId, name: 'Cakes' });
  await manager.call('createCategory', { brandId, name: 'Specials', sort: -1 });
  expect(await names()).toEqual(['Specials', 'Tea', 'Cakes']);

  expect(await manager.call('updateCategory', { id, name: 'Bakery' })).toEqual({
    id,
    brandId,
    name: 'Bakery',
    sort: 1,
  });
  await manager.call('updateCategory', { id, sort: 0 });
  expect(await manager.call('updateCategory', { id })).toMatchObject({ name: 'Bakery', sort: 0 });
  const { nextCursor } = await manager.call('listCategories', { brandId, limit: 1 });
  expect(await names({ cursor: nextCursor })).toEqual(['Bakery', 'Tea']);
});

test('a category is deleted only once it holds no product, active or not', async () => {
  const { brandId, owner } = await createBusiness(server);
  const { id } = await owner.call('createCategory', { brandId, name: 'Tea' });
  const drinks = await owner.call('createCategory', { brandId, name: 'Drinks' });
  const chai = await owner.call('createProduct', {
    brandId,
    categoryId: id,
    name: 'Chai',
    priceMinor: 300,
    taxRatePct: 0,
    active: false,
  });
  expect(await owner.attempt('deleteCategory', { id })).toMatchObject(refused(409, 'category_in_use'));

  await owner.call('updateProduct', { id: chai.id, categoryId: drinks.id });
  expect((await owner.attempt('deleteCategory', { id })).status).toBe(204);
  expect(await owner.attempt('getCategory', { id })).toMatchObject(refused(404, 'not_found'));
});

test('a name is taken whatever its case and outer spaces, and stored twins can still be edited', async () => {
  const { brandId, manager } = await createBusiness(server);
  const taken = refused(409, 'category_name_taken', 'name');
  await manager.call('createCategory', { brandId, name: 'Tea' });
  const { id } = await manager.call('createCategory', { brandId, name: 'Cakes' });
  expect(await manager.attempt('createCategory', { brandId, name: ' TEA ' })).toMatchObject(taken);
  expect(await manager.attempt('updateCategory', { id, name: 'tea' })).toMatchObject(taken);
  await server.query(`update categories set name = 'Tea', name_key = 'tea' where id = $1`, [id]);
  expect(await manager.call('updateCategory', { id, name: 'Tea', sort: 5 })).toMatchObject({ name: 'Tea', sort: 5 });
});
