import { expect, test } from 'vitest';
import { createBusiness, joinWithRights, refused } from '../../../test/support/people';
import { createProduct, createStock, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const { owner, manager, brandId, storeA, storeB } = business;
const { categoryId } = await createProduct(business);

const add = (fields, person = owner) =>
  person.attempt('createProduct', { brandId, categoryId, name: 'Pizza', priceMinor: 100, taxRatePct: 0, ...fields });
const edit = ({ id }, changes) => owner.attempt('updateProduct', { id, ...changes });
const group = (minChoices, maxChoices, deltas) => ({
  name: 'Toppings',
  minChoices,
  maxChoices,
  options: deltas.map((priceDeltaMinor) => ({ name: 'Topping', priceDeltaMinor })),
});
const levelsOf = async ({ itemId }) =>
  (await owner.call('listStockItems', { brandId })).items.filter((level) => level.itemId === itemId);

test.each([
  [201, [group(0, 1, [-100, -60])]],
  [400, [group(0, 2, [-60, 500, -41])]],
  [400, [group(0, 1, [-60]), group(0, 1, [-41])]],
  [201, [group(0, 1, [-150]), group(1, 1, [80, 50])]],
  [400, [group(0, 1, [-150]), group(1, 1, [80, 49])]],
  [201, [group(2, 2, [-150, 50])]],
])('add-ons may take a price down to zero and no further (%i, case %#)', async (status, addonGroups) => {
  expect(await add({ addonGroups })).toMatchObject(
    status === 201 ? { status } : refused(400, 'addons_below_zero', 'priceMinor'),
  );
});

test('a lower price is checked against the add-ons, and a product stored below zero can still be edited', async () => {
  const { body: product } = await add({ addonGroups: [group(0, 1, [-100])] });
  expect(await edit(product, { priceMinor: 99 })).toMatchObject(refused(400, 'addons_below_zero'));
  await server.query('update products set price_minor = 50 where id = $1', [product.id]);
  expect((await edit(product, { name: 'Old', priceMinor: 50, addonGroups: product.addonGroups })).status).toBe(200);
  expect(await edit(product, { priceMinor: 49 })).toMatchObject(refused(400, 'addons_below_zero'));
});

test('a product has at most 200 options, and one stored with more is still sold and edited', async () => {
  const [hundred, one] = [group(0, 1, Array(100).fill(0)), group(0, 1, [0])];
  const tooMany = refused(400, 'too_many_options', 'addonGroups');
  expect(await add({ addonGroups: [hundred, hundred, one] })).toMatchObject(tooMany);
  const { body: product } = await add({ addonGroups: [hundred, hundred, group(0, 0, [])] });
  await server.query(
    `insert into addon_options (brand_id, group_id, name, price_delta_minor, position) values ($1, $2, 'Old', 0, 0)`,
    [brandId, product.addonGroups[2].id],
  );
  const { addonGroups } = await owner.call('getProduct', { id: product.id });
  expect(await edit(product, { priceMinor: 200, addonGroups })).toMatchObject({ status: 200, body: { addonGroups } });
  expect(await sell(business, product)).toMatchObject({ totalMinor: 200 });
  expect(await edit(product, { addonGroups: [...addonGroups, one] })).toMatchObject(tooMany);
});

test('a product on sale cannot start to use an archived item', async () => {
  const { id, itemId } = await createStock(business, { name: 'Anchovies' });
  const recipe = [{ itemId, qty: 1 }];
  const [{ body: using }, { body: retired }] = [await add({ recipe }), await add({ recipe, active: false })];
  await server.query('update stock_items set archived = true where id = $1', [id]);

  const answer = await add({ itemId });
  expect(answer).toMatchObject(refused(409, 'uses_archived_item', 'itemId'));
  expect(answer.body.error.message).toContain('Anchovies is archived');
  expect(await edit(retired, { active: true })).toMatchObject(refused(409, 'uses_archived_item', 'recipe.0.itemId'));
  for (const product of [using, retired]) expect((await edit(product, { name: 'Napoli', recipe })).status).toBe(200);
});

test('tracking stock makes and links an item, and products of one name get one each', async () => {
  const trackStock = { storeId: storeA.id, onHand: 12 };
  const { body: cola } = await add({ name: 'Cola', trackStock }, manager);
  await sell(business, cola);
  expect(await levelsOf(cola)).toMatchObject([{ name: 'Cola', unit: 'pcs', storeId: storeA.id, onHand: 11 }]);
  expect(await edit(cola, { trackStock })).toMatchObject(refused(409, 'already_takes_stock'));

  const { body: twin } = await edit((await add({ name: 'COLA' })).body, { trackStock: { storeId: storeA.id } });
  expect(await levelsOf(twin)).toMatchObject([{ name: 'COLA (2)', onHand: 0 }]);
});

test.each([
  ['Water', undefined, 15],
  ['Juice', 4, 4],
])('tracking %s takes the item that Inventory has of that name', async (name, counted, onHand) => {
  const { id } = await createStock(business, { name });
  const { body: product } = await add({ name, trackStock: { storeId: storeA.id, onHand: counted } });
  expect(await levelsOf(product)).toMatchObject([{ id, onHand }]);
});

test('tracking stock needs the right to edit it, in an open store', async () => {
  const track = (person, { id }) => add({ trackStock: { storeId: id } }, person);
  const editor = await joinWithRights(business, ['catalog.edit']);
  expect((await add({}, editor)).status).toBe(201);
  expect(await track(editor, storeA)).toMatchObject(refused(403, 'forbidden'));
  expect(await track(manager, storeB)).toMatchObject(refused(403, 'store_forbidden'));
  expect(await track(owner, (await createBusiness(server)).storeA)).toMatchObject(refused(404, 'not_found'));
  await server.query('update stores set archived = true where id = $1', [storeB.id]);
  expect(await track(owner, storeB)).toMatchObject(refused(409, 'store_shut'));
});
