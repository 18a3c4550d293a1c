import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

async function openCafe() {
  const business = await createBusiness(server);
  const { owner, brandId } = business;
  const addItem = async (name) =>
    (await owner.call('createStockItem', { storeId: business.storeA.id, name, unit: 'g', reorderLevel: 0 })).itemId;
  const category = await owner.call('createCategory', { brandId, name: 'Coffee' });
  const plain = { brandId, categoryId: category.id, name: 'Latte', priceMinor: 400, taxRatePct: 8.875 };
  const [beans, oats] = [await addItem('Beans'), await addItem('Oats')];
  const full = {
    ...plain,
    recipe: [
      { itemId: oats, qty: 0.0001 },
      { itemId: beans, qty: 18 },
    ],
    addonGroups: [
      {
        name: 'Milk',
        minChoices: 0,
        maxChoices: 2,
        options: [
          { name: 'Oat', priceDeltaMinor: 50, itemId: oats, qty: 20.5 },
          { name: 'Soy', priceDeltaMinor: 40 },
          { name: 'None', priceDeltaMinor: -30 },
        ],
      },
      { name: 'Size', minChoices: 1, maxChoices: 1, options: [{ name: 'Large', priceDeltaMinor: 100 }] },
    ],
  };
  return { ...business, category, plain, full, beans, oats };
}

const { brandId, owner, manager, staff, plain, full, beans } = await openCafe();
const other = await openCafe();
const withMilk = (changes) => ({ ...full, addonGroups: [{ ...full.addonGroups[0], ...changes }] });
const withOption = (option) => withMilk({ maxChoices: 1, options: [{ name: 'Oat', priceDeltaMinor: 0, ...option }] });

test('a product is active, visible online and bare unless told otherwise', async () => {
  expect(await manager.call('createProduct', plain)).toEqual({
    ...plain,
    id: expect.any(String),
    active: true,
    onlineVisible: true,
    sku: null,
    barcode: null,
    photoUrl: null,
    itemId: null,
    recipe: [],
    addonGroups: [],
  });
});

test('the recipe and add-ons come back as given, in order', async () => {
  const product = await owner.call('createProduct', full);
  expect(product).toMatchObject(full);
  expect(await manager.call('getProduct', { id: product.id })).toEqual(product);
  expect((await manager.call('listProducts', { brandId })).items).toContainEqual(product);
});

test('search finds a product by its SKU or barcode, for as long as it has them', async () => {
  const { id } = await owner.call('createProduct', { ...plain, sku: ' PIÑA-01 ', barcode: '0012345678905' });
  const found = async (q) => (await owner.call('listProducts', { brandId, q })).items.map((product) => product.id);
  const renamed = await owner.call('updateProduct', { id, name: 'Juice' });
  expect(renamed).toMatchObject({ sku: 'PIÑA-01', barcode: '0012345678905' });
  for (const q of ['PIÑA-01', 'pina-0', '0012345678905', 'juice 8905']) expect(await found(q)).toEqual([id]);

  expect(await owner.call('updateProduct', { id, sku: '', barcode: null })).toMatchObject({ sku: null, barcode: null });
  for (const q of ['PIÑA-01', '0012345678905']) expect(await found(q)).toEqual([]);
});

test('staff can neither read nor edit the catalog', async () => {
  expect(await staff.attempt('listProducts', { brandId })).toMatchObject(refused(403, 'forbidden'));
  expect(await staff.attempt('createProduct', plain)).toMatchObject(refused(403, 'forbidden'));
});

test('an edit leaves what it does not name', async () => {
  const product = await owner.call('createProduct', { ...full, active: false, onlineVisible: false, itemId: beans });
  const { id } = product;
  expect(await owner.call('updateProduct', { id })).toEqual(product);
  expect(await owner.call('updateProduct', { id, priceMinor: 0 })).toEqual({ ...product, priceMinor: 0 });
  expect(await owner.call('updateProduct', { id, recipe: [], itemId: null })).toEqual({
    ...product,
    priceMinor: 0,
    recipe: [],
    itemId: null,
  });
});

test('groups and options keep their ids through renaming, reordering and moving', async () => {
  const { id, addonGroups } = await owner.call('createProduct', full);
  const [milk, size] = addonGroups;
  const [oat, soy] = milk.options;
  const small = { name: 'Small', priceDeltaMinor: 0 };
  const reordered = [
    { ...size, name: 'Cup', options: [small, ...size.options] },
    { ...milk, options: [{ ...soy, priceDeltaMinor: 45 }, oat] },
  ];
  expect((await owner.call('updateProduct', { id, addonGroups: reordered })).addonGroups).toMatchObject(reordered);

  const merged = [{ ...size, options: [oat] }];
  expect((await owner.call('updateProduct', { id, addonGroups: merged })).addonGroups).toEqual(merged);
  expect((await owner.call('updateProduct', { id, addonGroups: [] })).addonGroups).toEqual([]);
});

test('an add-on id from another product or brand is refused, and nothing changes', async () => {
  const product = await owner.call('createProduct', full);
  const sibling = await owner.call('createProduct', full);
  const foreign = await other.owner.call('createProduct', other.full);
  for (const [{ addonGroups }, status, code] of [
    [sibling, 400, 'addon_of_another_product'],
    [foreign, 404, 'not_found'],
  ]) {
    const edit = (fields) =>
      owner.attempt('updateProduct', { id: product.id, name: 'X', addonGroups: fields.addonGroups });
    expect(await edit(withMilk({ id: addonGroups[0].id }))).toMatchObject(refused(status, code, 'addonGroups.0.id'));
    expect(await edit(withOption({ id: addonGroups[0].options[0].id }))).toMatchObject(
      refused(status, code, 'addonGroups.0.options.0.id'),
    );
    expect(await owner.attempt('createProduct', withMilk({ id: addonGroups[0].id }))).toMatchObject(
      refused(status, code),
    );
  }
  expect(await owner.call('getProduct', { id: product.id })).toEqual(product);
  expect(await owner.call('getProduct', { id: sibling.id })).toEqual(sibling);
  expect(await other.owner.call('getProduct', { id: foreign.id })).toEqual(foreign);
});

test.each([
  ['categoryId', { ...plain, categoryId: other.category.id }],
  ['itemId', { ...plain, itemId: other.beans }],
  ['recipe.0.itemId', { ...plain, recipe: [{ itemId: other.beans, qty: 1 }] }],
  ['addonGroups.0.options.0.itemId', withOption({ itemId: other.beans })],
])('another brand’s id in %s is unknown', async (field, product) => {
  expect(await owner.attempt('createProduct', product)).toMatchObject(refused(404, 'not_found', field));
  const { id } = await owner.call('createProduct', plain);
  expect(await owner.attempt('updateProduct', { ...product, id, brandId: undefined })).toMatchObject(
    refused(404, 'not_found', field),
  );
});

const twice = { id: randomUUID(), name: 'Oat', priceDeltaMinor: 0 };
test.each([
  ['name', { ...plain, name: ' ' }],
  ['priceMinor', { ...plain, priceMinor: -1 }],
  ['priceMinor', { ...plain, priceMinor: 2.5 }],
  ['taxRatePct', { ...plain, taxRatePct: 101 }],
  ['recipe.0.qty', { ...plain, recipe: [{ itemId: beans, qty: 0 }] }],
  ['recipe.2.itemId', { ...plain, recipe: [...full.recipe, { itemId: beans.toUpperCase(), qty: 1 }] }],
  ['addonGroups.0.maxChoices', withMilk({ maxChoices: 4 })],
  ['addonGroups.0.minChoices', withMilk({ minChoices: 3 })],
  ['addonGroups.0.minChoices', withMilk({ minChoices: -1 })],
  ['addonGroups.0.options.0.itemId', withOption({ qty: 5 })],
  ['addonGroups.0.options.1.id', withMilk({ options: [twice, twice] })],
])('a bad %s is named', async (field, product) => {
  expect(await owner.attempt('createProduct', product)).toMatchObject(refused(400, 'invalid_input', field));
});

test('an option that names an item and no quantity takes one', async () => {
  const { addonGroups } = await owner.call('createProduct', withOption({ itemId: beans }));
  expect(addonGroups[0].options[0]).toMatchObject({ itemId: beans, qty: 1 });
});

test('two edits at once leave one whole recipe and one whole set of add-ons', async () => {
  const { id } = await owner.call('createProduct', plain);
  const { recipe, addonGroups } = full;
  await Promise.all([owner, manager, owner].map((person) => person.call('updateProduct', { id, recipe, addonGroups })));
  expect(await owner.call('getProduct', { id })).toMatchObject(full);
});

test('the list is searched, filtered and paged', async () => {
  const cafe = await openCafe();
  const cakes = await cafe.owner.call('createCategory', { brandId: cafe.brandId, name: 'Cakes' });
  for (const product of [
    { name: 'Café con leche' },
    { name: 'americano', active: false },
    { name: 'Brownie 70%', categoryId: cakes.id },
  ])
    await cafe.owner.call('createProduct', { ...cafe.plain, ...product });
  const list = (filter) => cafe.owner.call('listProducts', { brandId: cafe.brandId, ...filter });
  const names = async (filter) => (await list(filter)).items.map((product) => product.name);

  expect(await names({})).toEqual(['americano', 'Brownie 70%', 'Café con leche']);
  expect(await names({ q: ' LECHE  cafe' })).toEqual(['Café con leche']);
  expect(await names({ q: '%' })).toEqual(['Brownie 70%']);
  expect(await names({ active: false })).toEqual(['americano']);
  expect(await names({ categoryId: cakes.id })).toEqual(['Brownie 70%']);
  expect(await names({ cursor: (await list({ limit: 2 })).nextCursor })).toEqual(['Café con leche']);
  expect(await names({ orderBy: 'category' })).toEqual(['americano', 'Café con leche', 'Brownie 70%']);
  const { nextCursor } = await list({ orderBy: 'category', limit: 1 });
  expect(await names({ orderBy: 'category', cursor: nextCursor })).toEqual(['Café con leche', 'Brownie 70%']);
  expect(await owner.attempt('listProducts', { brandId, categoryId: cakes.id })).toMatchObject(
    refused(404, 'not_found', 'categoryId'),
  );
});

test('a repeat under one idempotency key adds one product', async () => {
  const add = () => owner.call('createProduct', { ...full, name: 'Repeated' }, { 'idempotency-key': 'once' });
  expect(await add()).toEqual(await add());
  expect((await owner.call('listProducts', { brandId, q: 'repeated' })).items).toHaveLength(1);
});
