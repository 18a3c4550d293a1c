import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openMenuCafe, productsOn } from '../../../test/support/menu';
import { refused, signUp, visitor } from '../../../test/support/people';
import { cashMethodOf } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

const openCafe = () => openMenuCafe(server);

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
  expect(productsOn(body)[1]).toMatchObject({ name, addonGroups });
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

test.each([{ onlineOrdering: false }, { archived: true }])(
  'with %j the page shows no products, and orders are refused',
  async (change) => {
    const { owner, storeA, page, place } = await openCafe();
    expect(await page()).toContain('Latte');
    await owner.call('updateStore', { id: storeA.id, ...change });
    expect(await page()).toContain('Not accepting online orders');
    expect(await page()).not.toContain('Latte');
    expect(await place()).toMatchObject(refused(409, 'ordering_off'));
  },
);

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

test('an order holds at most 200 units', async () => {
  const lines = Array(4).fill({ ...line, qty: 50 });
  const over = await cafe.place({ lines: [...lines, line] });
  expect(over).toMatchObject(refused(400, 'invalid_input', 'lines'));
  expect(over.body.error.fields.lines).toContain('200 units');
  expect((await cafe.place({ lines })).status).toBe(201);
});

test('the outcome of a key gives its order, or else closes the key', async () => {
  const { slug, place, orders } = await openCafe();
  const outcome = (key, menu = slug) => visitor(server).call('settleOnlineOrder', { slug: menu, key });
  await place({}, { 'idempotency-key': 'arrived' });
  expect(await outcome('arrived')).toEqual({ saved: true, order: { number: 1, totalMinor: 990 } });
  expect(await outcome('arrived', cafe.slug)).toEqual({ saved: false, order: null });

  expect(await outcome('delayed')).toEqual({ saved: false, order: null });
  expect(await place({}, { 'idempotency-key': 'delayed' })).toMatchObject(refused(409, 'idempotency_key_closed'));
  expect(await orders()).toHaveLength(1);
});

test('one address has at most 20 open unpaid orders in a store, and is forgotten with them', async () => {
  const shop = await openCafe();
  const address = '198.19.0.2';
  const fromOneAddress = ({ place } = shop) => place({}, { 'x-forwarded-for': address });
  const answers = await Promise.all(Array.from({ length: 22 }, () => fromOneAddress()));
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject(
    Array(2).fill(refused(429, 'too_many_unpaid_orders')),
  );
  expect((await fromOneAddress(cafe)).status).toBe(201);

  const [paid, cancelled] = await shop.orders();
  await shop.owner.call('payOrder', {
    id: paid.id,
    methodId: (await cashMethodOf(shop, shop.storeA)).id,
    amountMinor: 990,
  });
  await shop.owner.call('cancelOrder', { id: cancelled.id });
  const kept = await server.query('select * from unpaid_online_orders where store_id = $1', [shop.storeA.id]);
  expect(kept).toHaveLength(18);
  expect(JSON.stringify(kept)).not.toContain(address);
  for (const status of [201, 201, 429]) expect((await fromOneAddress()).status).toBe(status);
  expect((await shop.place()).status).toBe(201);
});

test('one address places at most 30 orders a minute', async () => {
  const cafes = [cafe, await openCafe()];
  const fromOneAddress = ({ place } = cafe) => place({}, { 'x-forwarded-for': '198.19.0.1' });
  for (let count = 0; count < 30; count++) expect((await fromOneAddress(cafes[count % 2])).status).toBe(201);
  expect(await fromOneAddress()).toMatchObject(refused(429, 'too_many_requests'));
  expect((await cafe.place()).status).toBe(201);
  server.moveClock({ minutes: 1 });
  expect((await fromOneAddress()).status).toBe(201);
});
