import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBusiness, refused, signUp, visitor } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

async function openCafe() {
  const business = await createBusiness(server);
  const { owner, brandId, storeA } = business;
  const coffee = await owner.call('createCategory', { brandId, name: 'Coffee' });
  const addProduct = (fields) =>
    owner.call('createProduct', { brandId, categoryId: coffee.id, priceMinor: 400, taxRatePct: 10, ...fields });
  const beans = await owner.call('createStockItem', {
    storeId: storeA.id,
    name: 'House blend',
    unit: 'g',
    reorderLevel: 0,
    onHand: 100,
  });
  const latte = await addProduct({
    name: 'Latte',
    recipe: [{ itemId: beans.itemId, qty: 18 }],
    addonGroups: [
      {
        name: 'Extras',
        minChoices: 0,
        maxChoices: 1,
        options: [{ name: 'Double', priceDeltaMinor: 50, itemId: beans.itemId, qty: 9 }],
      },
    ],
  });
  const slug = storeA.publicSlug;
  const double = latte.addonGroups[0].options[0];
  const order = {
    slug,
    name: 'Ana',
    phone: '555 0101',
    lines: [{ productId: latte.id, qty: 2, addonOptionIds: [double.id] }],
  };
  return {
    ...business,
    addProduct,
    beans,
    latte,
    slug,
    page: (headers) => visitor(server).call('getMenu', { slug }, headers),
    place: (changes, headers) => visitor(server).attempt('placeOnlineOrder', { ...order, ...changes }, headers),
    orders: async () => (await owner.call('listOrders', { brandId })).items,
    customers: async () => (await owner.call('listCustomers', { brandId })).items,
  };
}

test('the page shows what is active and visible, by category, and nothing of recipes or stock', async () => {
  const { owner, brandId, addProduct, beans, page } = await openCafe();
  const first = await owner.call('createCategory', { brandId, name: 'Specials', sort: -1 });
  const backRoom = await owner.call('createCategory', { brandId, name: 'Back room' });
  await addProduct({ name: 'Zebra cake', categoryId: first.id, itemId: beans.itemId });
  await addProduct({ name: 'Staff meal', categoryId: backRoom.id, onlineVisible: false });
  await addProduct({ name: 'Pumpkin spice', active: false });
  await (await openCafe()).addProduct({ name: 'Rival roast' });

  const html = await page();
  expect(html).toMatch(
    /Corner Café.*Airport.*<h2>Specials.*<h3>Zebra cake.*<h2>Coffee.*<h3>Latte.*Extras: Double.*\$4\.00/,
  );
  for (const secret of ['Back room', 'Staff meal', 'Pumpkin', 'Rival', 'House blend', beans.itemId, 'recipe', 'qty'])
    expect(html).not.toContain(secret);
});

test('the page is in the reader’s language, with money as their region writes it', async () => {
  const { page } = await openCafe();
  expect(await page({ 'accept-language': 'fr, es-ES;q=0.8, en;q=0.5' })).toMatch(
    /lang="es".*paga al recoger.*4,00\sUS\$/,
  );
  expect(await page({ 'accept-language': 'es-US' })).toMatch(/lang="es".*\$4\.00/);
  expect(await page({ 'accept-language': 'de' })).toMatch(/lang="en".*\$4\.00/);
});

test('whatever people type stays text, and no inline script could run', async () => {
  const { owner, brandId, storeA, addProduct, slug } = await openCafe();
  const name = `</script><u a="b" c='d'>Fish & Chips {{name}} $&`;
  await owner.call('updateBrand', { id: brandId, name });
  await owner.call('updateStore', { id: storeA.id, name, address: name });
  const category = await owner.call('createCategory', { brandId, name });
  const addonGroups = [{ name, minChoices: 0, maxChoices: 1, options: [{ name, priceDeltaMinor: 0 }] }];
  await addProduct({ name, categoryId: category.id, addonGroups });

  const { body, headers } = await visitor(server).attempt('getMenu', { slug });
  expect(body).not.toMatch(/<u |a="b"/);
  expect(body).toContain(
    '<h3>&#60;/script&#62;&#60;u a=&#34;b&#34; c=&#39;d&#39;&#62;Fish &#38; Chips {{name}} $&#38;</h3>',
  );
  expect(JSON.parse(body.match(/id="menu-data">(.*?)<\/script>/)[1]).products[1]).toMatchObject({ name, addonGroups });
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'; script-src 'self';/);
  expect(headers.get('content-security-policy')).not.toContain('unsafe');
});

test('a link survives capitals and tracking parameters', async () => {
  const { slug } = await openCafe();
  expect(await visitor(server).call('getMenu', { slug: slug.toUpperCase(), utm_source: 'poster' })).toContain('Latte');
});

test.each(['nowhere', "o'brien's café.", 'a\0b'])(
  'the unknown menu %j gets a page, and takes no order',
  async (slug) => {
    const { status, body } = await visitor(server).attempt('getMenu', { slug });
    expect([status, body]).toEqual([404, expect.stringContaining('<h1>We can’t find this menu</h1>')]);
    const order = { slug, name: 'Ana', phone: '555', lines: [{ productId: randomUUID(), qty: 1 }] };
    expect(await visitor(server).attempt('placeOnlineOrder', order)).toMatchObject(refused(404, 'not_found'));
  },
);

test('an order arrives as online and unpaid, with a customer, and takes its stock', async () => {
  const { owner, storeA, beans, place, orders, customers } = await openCafe();
  const { status, body } = await place({ expectedTotalMinor: 990 });
  expect([status, body]).toEqual([201, { number: 1, totalMinor: 990 }]);
  const [customer] = await customers();
  expect(customer).toMatchObject({ name: 'Ana', phone: '555 0101', marketingConsent: false });
  expect(await orders()).toMatchObject([
    { storeId: storeA.id, channel: 'online', status: 'new', paidMinor: 0, customerId: customer.id, employeeId: null },
  ]);
  expect(await owner.call('getStockItem', { id: beans.id })).toMatchObject({ onHand: 46 });
});

test('a known customer is found, and neither changed nor revealed', async () => {
  const { owner, brandId, place, orders, customers } = await openCafe();
  await owner.call('createCustomer', { brandId, name: 'Ana Ruiz', email: 'ana@example.com' });
  const before = await customers();
  expect((await place({ name: 'Someone', email: ' ANA@example.com ' })).body).toEqual({ number: 1, totalMinor: 990 });
  expect(await customers()).toEqual(before);
  expect(await orders()).toMatchObject([{ customerId: before[0].id }]);
});

test('a hidden, inactive or foreign product cannot be ordered, and leaves no trace', async () => {
  const { addProduct, latte, place, orders, customers } = await openCafe();
  for (const [product, status, code] of [
    [await addProduct({ name: 'Hidden', onlineVisible: false }), 409, 'product_unavailable'],
    [await addProduct({ name: 'Inactive', active: false }), 409, 'product_unavailable'],
    [(await openCafe()).latte, 404, 'not_found'],
  ]) {
    const lines = [latte, product].map(({ id }) => ({ productId: id, qty: 1 }));
    expect(await place({ lines })).toMatchObject(refused(status, code, 'lines.1.productId'));
  }
  expect([await orders(), await customers()]).toEqual([[], []]);
});

test('an order is refused if it would cost other than the customer saw', async () => {
  const { owner, latte, place, orders } = await openCafe();
  await owner.call('updateProduct', { id: latte.id, priceMinor: 450 });
  expect(await place({ expectedTotalMinor: 990 })).toMatchObject(refused(409, 'total_changed'));
  expect(await orders()).toEqual([]);
  expect((await place({ expectedTotalMinor: 1100 })).body).toEqual({ number: 1, totalMinor: 1100 });
});

const cafe = await openCafe();
const line = { productId: cafe.latte.id, qty: 1 };
test.each([
  ['name', { name: ' ' }],
  ['phone', { phone: ' ', email: '' }],
  ['email', { email: 'ana@' }],
  ['lines', { lines: [] }],
  ['lines', { lines: Array(51).fill(line) }],
  ['lines.0.qty', { lines: [{ ...line, qty: 51 }] }],
  ['lines.0.unitPriceMinor', { lines: [{ ...line, unitPriceMinor: 1 }] }],
  ['complete', { complete: true }],
])('a bad %s is named', async (field, changes) => {
  expect(await cafe.place(changes)).toMatchObject(refused(400, 'invalid_input', field));
});

test('with ordering off the page says so and shows no products, and orders are refused', async () => {
  const { owner, storeA, page, place } = await openCafe();
  await owner.call('updateStore', { id: storeA.id, onlineOrdering: false });
  expect(await page()).toContain('Not accepting online orders');
  expect(await page()).not.toContain('Latte');
  expect(await place()).toMatchObject(refused(409, 'ordering_off'));
});

test('a brand whose only member awaits deletion takes no orders', async () => {
  const owner = await signUp(server);
  const brand = await owner.call('createBrand', { name: 'Solo', currency: 'USD', timezone: 'UTC' });
  const store = await owner.call('createStore', { brandId: brand.id, name: 'Stall', onlineOrdering: true });
  const page = () => visitor(server).call('getMenu', { slug: store.publicSlug });
  expect(await page()).toContain('Nothing on the menu yet');
  await owner.call('requestDeletion', {});
  expect(await page()).toContain('Not accepting online orders');
});

test('a repeated order is placed once, and still answered after ordering goes off', async () => {
  const { owner, storeA, place, orders } = await openCafe();
  const key = { 'idempotency-key': 'basket-1' };
  const placed = { status: 201, body: { number: 1, totalMinor: 990 } };
  expect(await Promise.all([place({}, key), place({}, key)])).toMatchObject([placed, placed]);
  expect(await place({ name: 'Bo' }, key)).toMatchObject(refused(409, 'idempotency_mismatch'));
  await owner.call('updateStore', { id: storeA.id, onlineOrdering: false });
  expect(await place({}, key)).toMatchObject(placed);
  expect(await orders()).toHaveLength(1);
});

test('one address places at most 30 orders a minute', async () => {
  const fromOneAddress = () => cafe.place({}, { 'x-forwarded-for': '198.19.0.1' });
  for (let count = 0; count < 30; count++) expect((await fromOneAddress()).status).toBe(201);
  expect(await fromOneAddress()).toMatchObject(refused(429, 'too_many_requests'));
  expect((await cafe.place()).status).toBe(201);
  server.moveClock({ minutes: 1 });
  expect((await fromOneAddress()).status).toBe(201);
});
