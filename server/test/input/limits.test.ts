import { expect, test } from 'vitest';
import { createBusiness, newEmail, PASSWORD, refused, signUp, visitor } from '../support/people';
import { createProduct, createStock, sell } from '../support/sales';
import { startTestServer } from '../support/server';

// The limits of photos, report ranges and public orders' rate are tested beside their features.

const server = await startTestServer();
const limited = await startTestServer({ RATE_LIMIT_PER_MINUTE: '5' });
const business = await createBusiness(server);
const { owner, brandId, storeA } = business;
const storeId = storeA.id;
const mug = await createProduct(business);
const beans = await createStock(business);
const supplier = await owner.call('createSupplier', { brandId, name: 'Roaster' });
const customer = await owner.call('createCustomer', { brandId, name: 'Zoë' });
const MOST = 10 ** 12;

const text = (length) => 'é'.repeat(length);
const mugs = (count, qty = 1) => ({ lines: Array(count).fill({ productId: mug.id, qty }) });
const visitorOrder = { slug: storeA.publicSlug, name: 'Sam', email: newEmail() };
const purchase = (lines) => ({ storeId, supplierId: supplier.id, lines });
const beansAt = (unitCostMinor, qtyOrdered = 1) => ({ stockItemId: beans.id, qtyOrdered, unitCostMinor });
const product = (fields) => ({
  brandId,
  categoryId: mug.categoryId,
  name: 'Pot',
  priceMinor: 1,
  taxRatePct: 0,
  ...fields,
});
const withAddon = (priceDeltaMinor) => ({
  addonGroups: [{ name: 'Extras', minChoices: 0, maxChoices: 1, options: [{ name: 'Lid', priceDeltaMinor }] }],
});
const shift = { storeId, memberId: owner.memberId, start: '2030-01-01T08:00:00Z', end: '2030-01-01T09:00:00Z' };

test.each([
  ['createCategory', 'name', 80, (n) => ({ brandId, name: text(n) })],
  ['createStore', 'address', 2000, (n) => ({ brandId, name: 'Harbour', address: text(n) })],
  ['updateStore', 'receiptFooter', 2000, (n) => ({ id: storeId, receiptFooter: text(n) })],
  ['updateCustomer', 'notes', 2000, (n) => ({ id: customer.id, notes: text(n) })],
  ['updateSupplier', 'notes', 2000, (n) => ({ id: supplier.id, notes: text(n) })],
  ['adjustPoints', 'note', 2000, (n) => ({ id: customer.id, delta: 1, note: text(n) })],
  ['createMovement', 'note', 2000, (n) => ({ id: beans.id, reason: 'count', counted: 1, note: text(n) })],
  ['createCashEntry', 'note', 2000, (n) => ({ storeId, kind: 'float', amountMinor: 0, note: text(n) })],
  ['createShift', 'note', 2000, (n) => ({ ...shift, note: text(n) })],
  ['createOrder', 'lines', 200, (n) => ({ storeId, ...mugs(n) })],
  ['createOrder', 'lines.0.qty', 10_000, (n) => ({ storeId, ...mugs(1, n) })],
  ['createPurchaseOrder', 'lines', 200, (n) => purchase(Array(n).fill(beansAt(1)))],
  ['placeOnlineOrder', 'lines', 50, (n) => ({ ...visitorOrder, ...mugs(n) })],
  ['placeOnlineOrder', 'lines.0.qty', 50, (n) => ({ ...visitorOrder, ...mugs(1, n) })],
  ['createProduct', 'priceMinor', MOST, (n) => product({ priceMinor: n })],
  ['createProduct', 'addonGroups.0.options.0.priceDeltaMinor', MOST, (n) => product(withAddon(n))],
  ['createCashEntry', 'amountMinor', MOST, (n) => ({ storeId, kind: 'pay_in', amountMinor: n })],
  ['createPurchaseOrder', 'lines.0.unitCostMinor', MOST, (n) => purchase([beansAt(n)])],
  ['updateStockItem', 'avgUnitCostMinor', MOST, (n) => ({ id: beans.id, avgUnitCostMinor: n })],
  ['updateStockItem', 'reorderLevel', 10 ** 9, (n) => ({ id: beans.id, reorderLevel: n })],
  ['listOrders', 'limit', 200, (n) => ({ storeId, limit: n })],
])('%s takes %s up to %i, and names that limit past it', async (name, field, limit, inputAt) => {
  expect(await owner.attempt(name, inputAt(limit + 1))).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_input', fields: { [field]: expect.stringMatching(`\\b${limit}\\b`) } } },
  });
  await owner.call(name, inputAt(limit));
});

test('an amount may reach 10^12 by calculation, and not pass it', async () => {
  const half = await createProduct(business, { priceMinor: MOST / 2, ...withAddon(1) });
  const taxed = await createProduct(business, { priceMinor: MOST, taxRatePct: 0.0001 });
  const line = (qty, fields) => ({ productId: half.id, qty, ...fields });
  expect((await sell(business, half, { qty: 2 })).totalMinor).toBe(MOST);

  for (const [lines, field] of [
    [[line(3)], 'lines.0.qty'],
    [[line(2, { addonOptionIds: [half.addonGroups[0].options[0].id] })], 'lines.0.qty'],
    [[line(2), ...mugs(1).lines], 'lines'],
    [[{ productId: taxed.id, qty: 1 }], 'lines'],
  ]) {
    for (const [name, order] of Object.entries({ createOrder: { storeId }, placeOnlineOrder: visitorOrder })) {
      const answer = await owner.attempt(name, { ...order, lines });
      expect(answer).toMatchObject(refused(400, 'amount_too_large', field));
      expect(answer.body.error.message).toContain('10^12');
    }
  }
  expect(await owner.attempt('createPurchaseOrder', purchase([beansAt(MOST, 1.0001)]))).toMatchObject(
    refused(400, 'amount_too_large', 'lines'),
  );
});

test('a sale that would take more stock than a level can hold is refused, and takes none', async () => {
  const salt = await createStock(business);
  const brine = await createProduct(business, { recipe: [{ itemId: salt.itemId, qty: 10 ** 9 }] });
  expect(await owner.attempt('createOrder', { storeId, lines: [{ productId: brine.id, qty: 10_000 }] })).toMatchObject(
    refused(400, 'number_out_of_range'),
  );
  expect((await owner.call('getStockItem', { id: salt.id })).onHand).toBe(15);
});

test('a JSON body may be 1 MB', async () => {
  const send = (bytes) =>
    fetch(`${server.origin}/auth/forgot`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: newEmail() }).padEnd(bytes),
    });
  expect((await send(2 ** 20)).status).toBe(204);
  const tooLarge = await send(2 ** 20 + 1);
  expect(tooLarge.status).toBe(413);
  expect((await tooLarge.json()).error).toEqual({ code: 'body_too_large', message: expect.stringContaining('1 MB') });
});

const tooMany = (limit, minutes) => ({
  status: 429,
  body: { error: { code: 'too_many_requests', message: expect.stringContaining(`${limit} in ${minutes} min`) } },
});

test('each person has RATE_LIMIT_PER_MINUTE requests of their own', async () => {
  const [busy, idle] = [await signUp(limited), await signUp(limited)];
  for (let count = 0; count < 5; count++) await busy.call('getMe', {});
  expect(await busy.attempt('listBrands', {})).toMatchObject(tooMany(5, 1));
  expect((await idle.attempt('getMe', {}, busy.headers)).status).toBe(200);
});

test('ten failed sign-ins lock one account from one address for 15 minutes', async () => {
  const [{ email }, guesser] = [await signUp(limited), visitor(limited)];
  for (let count = 0; count < 10; count++)
    expect((await guesser.attempt('signIn', { email, password: 'wrong' })).status).toBe(401);
  const right = { email: email.toUpperCase(), password: PASSWORD };
  expect(await guesser.attempt('signIn', right)).toMatchObject(tooMany(10, 15));
  await visitor(limited).call('signIn', right);
  await guesser.call('signIn', { email: (await signUp(limited)).email, password: PASSWORD });
  limited.moveClock({ minutes: 15 });
  await guesser.call('signIn', right);
});

test('one address signs up 100 accounts an hour', async () => {
  const office = visitor(limited);
  const account = () => ({ name: 'Sam', email: newEmail(), password: PASSWORD });
  const answers = await Promise.all(Array.from({ length: 101 }, () => office.attempt('signUp', account())));
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([tooMany(100, 60)]);
  await signUp(limited);
  limited.moveClock({ minutes: 60 });
  await office.call('signUp', account());
});
