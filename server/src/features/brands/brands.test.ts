import { expect, test } from 'vitest';
import { createBusiness, refused, signUp, visitor } from '../../../test/support/people';
import { createProduct, createStock, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeA, owner, manager, staff } = await createBusiness(server);

test('a new account has no brands, and owns the one it creates', async () => {
  const person = await signUp(server);
  expect(await person.call('listBrands', {})).toEqual({ items: [], nextCursor: null });
  const brand = await person.call('createBrand', {
    name: '  Flat \n White ',
    currency: 'eur',
    timezone: 'Europe/Madrid',
  });
  expect(brand).toMatchObject({ name: 'Flat White', currency: 'EUR', ownerId: person.id });
  expect((await person.call('getMe', {})).memberships).toMatchObject([
    { brandId: brand.id, role: 'owner', storeIds: [] },
  ]);
});

test.each([
  ['name', ''],
  ['name', 'x'.repeat(81)],
  ['name', 'a\0b'],
  ...['ABC', 'XAU', 'XXX', 'XTS', 'USN', 'ANG'].map((code) => ['currency', code]),
  ['timezone', 'Mars/Olympus'],
  ['timezone', '+01:00'],
  ['ownerId', 'me'],
])('a bad %s is named', async (field, value) => {
  const fields = { name: 'Shop', currency: 'USD', timezone: 'UTC', [field]: value };
  expect(await owner.attempt('createBrand', fields)).toMatchObject(refused(400, 'invalid_input', field));
});

test('errors come in the language asked for', async () => {
  const { body } = await owner.attempt('createStore', { brandId, name: '' }, { 'accept-language': 'es-CR,en;q=0.8' });
  expect(body.error).toEqual({
    code: 'invalid_input',
    message: 'Hay datos que corregir',
    fields: { name: 'Este dato es obligatorio' },
  });
});

test('the currency is fixed once the brand holds an amount', async () => {
  const business = await createBusiness(server);
  expect(await business.owner.call('updateBrand', { id: business.brandId, currency: 'EUR' })).toMatchObject({
    currency: 'EUR',
  });
  await business.owner.call('createCashEntry', { storeId: business.storeB.id, kind: 'float', amountMinor: 100 });
  expect(await business.owner.attempt('updateBrand', { id: business.brandId, currency: 'JPY' })).toMatchObject(
    refused(409, 'currency_fixed', 'currency'),
  );
});

test('XCG is money, and a brand stored in gold keeps it but no other can take it', async () => {
  const business = await createBusiness(server, { currency: 'XCG' });
  const edit = (fields) => business.owner.attempt('updateBrand', { id: business.brandId, ...fields });
  expect(await edit({ currency: 'XAU' })).toMatchObject(refused(400, 'currency_not_current', 'currency'));
  await server.query(`update brands set currency = 'XAU' where id = $1`, [business.brandId]);
  await createProduct(business, { priceMinor: 12 });
  expect(await edit({ name: 'Bullion', currency: 'XAU' })).toMatchObject({
    body: { name: 'Bullion', currency: 'XAU' },
  });
  expect(await visitor(server).call('getMenu', { slug: business.storeA.publicSlug })).toMatch(/XAU\s12/);
});

test('a brand in which the caller is suspended is not listed', async () => {
  const business = await createBusiness(server);
  await business.owner.call('suspendMembership', { id: business.staff.memberId });
  expect((await business.staff.call('listBrands', {})).items).toEqual([]);
});

test('a brand is deleted whole once it has no other member, unless it has an order', async () => {
  const [unused, used] = [await createBusiness(server), await createBusiness(server)];
  const remove = (business) => business.owner.attempt('deleteBrand', { id: business.brandId });
  await createStock(unused);
  await createProduct(unused);
  await unused.owner.call('createTill', { storeId: unused.storeA.id, name: 'Front' });
  await sell(used, await createProduct(used));
  await unused.owner.call('removeMembership', { id: unused.manager.memberId });
  await unused.owner.call('suspendMembership', { id: unused.staff.memberId });
  expect(await remove(used)).toMatchObject(refused(409, 'brand_has_orders'));
  expect(await remove(unused)).toMatchObject(refused(409, 'brand_has_members'));

  await unused.owner.call('removeMembership', { id: unused.staff.memberId });
  expect(await remove(unused)).toMatchObject({ status: 204 });
  expect((await unused.owner.call('getMe', {})).memberships).toEqual([]);
  expect(await server.query('select id from brands where id = any($1)', [[unused.brandId, used.brandId]])).toEqual([
    { id: used.brandId },
  ]);
});

test('each role lists its own stores', async () => {
  const namesFor = async (person) => (await person.call('listStores', { brandId })).items.map((store) => store.name);
  expect([await namesFor(owner), await namesFor(manager), await namesFor(staff)]).toEqual([
    ['Airport', 'Beach'],
    ['Airport'],
    ['Airport'],
  ]);
});

test('numbered stores are listed in the order of their numbers', async () => {
  const chain = await createBusiness(server);
  const names = ['Shop 2', 'shop 9 north', 'Shop 10', 'Shop 100'];
  for (const name of names.toReversed()) await chain.owner.call('createStore', { brandId: chain.brandId, name });
  const { items } = await chain.owner.call('listStores', { brandId: chain.brandId, q: 'shop' });
  expect(items.map(({ name }) => name)).toEqual(names);
});

test('lists are paged by cursor', async () => {
  const first = await owner.call('listStores', { brandId, limit: 1 });
  expect(await owner.call('listStores', { brandId, limit: 1, cursor: first.nextCursor })).toMatchObject({
    items: [{ name: 'Beach' }],
    nextCursor: null,
  });
  expect(await owner.attempt('listStores', { brandId, cursor: 'nonsense' })).toMatchObject(
    refused(400, 'invalid_cursor', 'cursor'),
  );
});

test('an order flow ends in completed', async () => {
  expect(
    await owner.call('updateStore', { id: storeA.id, orderFlow: ['New', 'ready', 'preparing', 'completed'] }),
  ).toMatchObject({ orderFlow: ['new', 'ready', 'preparing', 'completed'] });
  for (const orderFlow of [['completed', 'new'], ['new', 'cancelled', 'completed'], ['new', 'NEW', 'completed'], []]) {
    expect(await owner.attempt('updateStore', { id: storeA.id, orderFlow })).toMatchObject(
      refused(400, 'invalid_input', 'orderFlow'),
    );
  }
});

test('a repeat under one idempotency key adds nothing, and another body is a conflict', async () => {
  const business = await createBusiness(server);
  const add = (name) =>
    business.owner.attempt('createStore', { brandId: business.brandId, name }, { 'idempotency-key': 'k1' });
  const [first, second] = await Promise.all([add('Centre'), add('Centre')]);
  expect([first.status, second.status, second.body]).toEqual([201, 201, first.body]);
  expect(await add('Other')).toMatchObject(refused(409, 'idempotency_mismatch'));
  expect((await business.owner.call('listStores', { brandId: business.brandId })).items).toHaveLength(3);
});

test('the OpenAPI document describes the routes', async () => {
  const document = await staff.call('getOpenApi', {});
  expect(document.paths['/stores/{id}'].patch).toMatchObject({ operationId: 'updateStore', 'x-access': 'brand.edit' });
});
