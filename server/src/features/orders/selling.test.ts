import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBusiness, join, refused, signUp } from '../../../test/support/people';
import { cashMethodOf, createProduct, createStock, createStockedProduct, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const stranger = await createBusiness(server);
const { brandId, storeA, storeB, owner, manager, staff } = business;
const cash = await cashMethodOf(business, storeA);
const mug = await createProduct(business);

const yesterday = new Date(Date.now() - 86_400_000).toISOString();
const saleOf = (line, fields = {}) => ({
  storeId: storeA.id,
  lines: [{ productId: mug.id, qty: 1, ...line }],
  ...fields,
});
const attempt = (line, fields) => owner.attempt('createOrder', saleOf(line, fields));
const levelOf = ({ id }) => owner.call('getStockItem', { id });
const cashEntriesOf = async (order) =>
  (await owner.call('listCashEntries', { storeId: order.storeId })).items.filter(
    ({ note }) => note === `#${order.number}`,
  );

async function createLatte() {
  const beans = await createStock(business, { unit: 'g', onHand: 100, reorderLevel: 50 });
  const options = [
    { name: 'Extra shot', priceDeltaMinor: 50, itemId: beans.itemId, qty: 9.1 },
    { name: 'Decaf', priceDeltaMinor: 0 },
  ];
  const latte = await createProduct(business, {
    name: 'Latte',
    priceMinor: 350,
    taxRatePct: 10,
    recipe: [{ itemId: beans.itemId, qty: 18 }],
    addonGroups: [{ name: 'Coffee', minChoices: 1, maxChoices: 1, options }],
  });
  const [shot, decaf] = latte.addonGroups[0].options.map(({ id }) => id);
  return { beans, latte, shot, decaf };
}

test('a sale is priced by the server, keeps what it was sold with, and reads back as it was answered', async () => {
  const { beans, latte, shot } = await createLatte();
  const customer = await owner.call('createCustomer', { brandId, name: 'Ana' });
  const card = await owner.call('createPaymentMethod', { storeId: storeA.id, name: 'Visa', type: 'card_terminal' });
  const order = await manager.call('createOrder', {
    storeId: storeA.id,
    lines: [
      { productId: latte.id, qty: 3, addonOptionIds: [shot] },
      { productId: mug.id, qty: 1 },
    ],
    payments: [{ methodId: card.id, amountMinor: 2000 }, { methodId: cash.id }],
    customerId: customer.id,
    employeeId: staff.memberId,
    externalPaymentRef: ' T-1 ',
    complete: true,
  });
  expect(order).toMatchObject({
    channel: 'in_store',
    subtotalMinor: 2200,
    taxMinor: 120,
    totalMinor: 2320,
    paidMinor: 2320,
    customerName: 'Ana',
    employeeName: 'Sofia Staff',
    externalPaymentRef: 'T-1',
    lines: [{ name: 'Latte', addons: [{ name: 'Extra shot', priceDeltaMinor: 50 }] }, { name: 'Mug' }],
    history: [{ status: 'new' }, { status: 'completed', userName: 'Marco Manager' }],
  });
  await owner.call('updateProduct', { id: latte.id, name: 'Flat white', priceMinor: 1, addonGroups: [] });
  expect(await owner.call('getOrder', { id: order.id })).toEqual(order);
  expect((await levelOf(beans)).onHand).toBe(18.7);
  expect(await cashEntriesOf(order)).toMatchObject([{ kind: 'sale_cash', amountMinor: 320 }]);
  expect((await owner.call('getCustomer', { id: customer.id })).points).toBe(23);
});

test('three lattes leave 46 g of beans, flagged low', async () => {
  const { beans, latte, decaf } = await createLatte();
  for (let sold = 0; sold < 3; sold++) await attempt({ productId: latte.id, addonOptionIds: [decaf] });
  expect(await levelOf(beans)).toMatchObject({ onHand: 46, low: true });
});

test.each([
  [[592, 152, 154, 39], 21, 197],
  [[1500], 4.1, 62],
])('lines of %j at %d percent carry tax of %i', async (prices, taxRatePct, taxMinor) => {
  const products = await Promise.all(prices.map((priceMinor) => createProduct(business, { priceMinor, taxRatePct })));
  const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
  expect(await owner.call('createOrder', { storeId: storeA.id, lines })).toMatchObject({
    taxMinor,
    status: 'new',
    employeeId: null,
  });
});

test('a sale takes from its own store, which starts at zero', async () => {
  const { product, stock, onHand } = await createStockedProduct(business);
  await sell(business, product, { store: storeB, qty: 2 });
  const { items } = await owner.call('listStockItems', { storeId: storeB.id });
  expect([items.find(({ itemId }) => itemId === stock.itemId).onHand, await onHand()]).toEqual([-2, 15]);
});

test('add-on choices are checked', async () => {
  const { latte, shot, decaf } = await createLatte();
  // Release 0.1.0 could store an add-on that takes the price below zero.
  await server.query('update addon_options set price_delta_minor = -351 where id = $1', [shot]);
  for (const [addonOptionIds, status, code] of [
    [[], 400, 'too_few_addons'],
    [[decaf, decaf], 400, 'addon_repeated'],
    [[shot], 400, 'negative_line'],
    [[(await createLatte()).decaf], 400, 'addon_of_another_product'],
    [[randomUUID()], 404, 'not_found'],
  ])
    expect(await attempt({ productId: latte.id, addonOptionIds })).toMatchObject(
      refused(status, code, 'lines.0.addonOptionIds'),
    );
  const other = await createLatte();
  const { body } = await attempt({ productId: other.latte.id, addonOptionIds: [other.shot, other.decaf] });
  expect(body.error.message).toBe('Choose at most 1 in “Coffee”');
});

test('a bad sale names its field, and takes no number', async () => {
  const before = await sell(business, mug);
  const dear = await createProduct(business, { priceMinor: 10 ** 12 });
  const foreignCustomer = await stranger.owner.call('createCustomer', { brandId: stranger.brandId, name: 'Zed' });
  const payBy = async (who, store) => ({ payments: [{ methodId: (await cashMethodOf(who, store)).id }] });
  for (const [line, fields, refusal] of [
    [{ qty: 0 }, {}, refused(400, 'invalid_input', 'lines.0.qty')],
    [{ unitPriceMinor: 1 }, {}, refused(400, 'invalid_input', 'lines.0.unitPriceMinor')],
    [{ productId: dear.id, qty: 10_000 }, {}, refused(400, 'amount_too_large', 'lines.0.qty')],
    [{ productId: (await createProduct(stranger)).id }, {}, refused(404, 'not_found', 'lines.0.productId')],
    [{}, { createdAt: '2199-01-01T00:00:00Z' }, refused(400, 'sale_in_future', 'createdAt')],
    [{}, { customerId: foreignCustomer.id }, refused(404, 'not_found', 'customerId')],
    [{}, { employeeId: stranger.staff.memberId }, refused(404, 'not_found', 'employeeId')],
    [{}, await payBy(business, storeB), refused(400, 'wrong_store', 'payments.0.methodId')],
    [{}, await payBy(stranger, stranger.storeA), refused(404, 'not_found', 'payments.0.methodId')],
    [{}, { payments: [{ methodId: cash.id, amountMinor: 1001 }] }, refused(409, 'payment_too_large', 'payments')],
    [{}, { payments: [{ methodId: cash.id }, { methodId: cash.id }] }, refused(400, 'invalid_input', 'payments')],
  ])
    expect(await attempt(line, fields)).toMatchObject(refusal);
  expect((await sell(business, mug)).number).toBe(before.number + 1);
});

test('the employee works in the store, and a late sale does not reveal another store’s', async () => {
  const { memberId: employeeId } = await join(owner, await signUp(server), brandId, 'staff', [storeB.id]);
  expect(await attempt({}, { employeeId })).toMatchObject(refused(400, 'wrong_store', 'employeeId'));
  for (const createdAt of [undefined, yesterday])
    expect(await manager.attempt('createOrder', saleOf({}, { employeeId, createdAt }))).toMatchObject(
      refused(403, 'store_forbidden', 'employeeId'),
    );
});

test('a till syncs yesterday’s sale at 100 after the price fell to 90', async () => {
  const product = await createProduct(business, { priceMinor: 90 });
  const lines = [{ productId: product.id, qty: 1, unitPriceMinor: 100 }];
  const order = await sell(business, product, { lines, createdAt: yesterday });
  expect(await owner.call('getOrder', { id: order.id })).toMatchObject({
    totalMinor: 100,
    createdAt: yesterday,
    payments: [{ amountMinor: 100, at: yesterday }],
  });
  expect(await cashEntriesOf(order)).toMatchObject([{ amountMinor: 100, at: yesterday }]);
});

test('a disabled product or method, a former member or a new add-on rule blocks only a sale made now', async () => {
  const retired = await createProduct(business, { active: false });
  const method = await owner.call('createPaymentMethod', {
    storeId: storeA.id,
    name: 'Cheque',
    type: 'other',
    enabled: false,
  });
  const [former, moved] = [await signUp(server), await signUp(server)];
  for (const person of [former, moved]) await join(owner, person, brandId, 'staff', [storeA.id]);
  await owner.call('removeMembership', { id: former.memberId });
  await owner.call('updateMembership', { id: moved.memberId, storeIds: [storeB.id] });
  for (const [line, fields, refusal] of [
    [{ productId: retired.id }, {}, refused(409, 'product_unavailable', 'lines.0.productId')],
    [{ productId: (await createLatte()).latte.id }, {}, refused(400, 'too_few_addons')],
    [{}, { payments: [{ methodId: method.id }] }, refused(409, 'method_disabled', 'payments.0.methodId')],
    [{}, { employeeId: former.memberId }, refused(409, 'member_not_active', 'employeeId')],
    [{}, { employeeId: moved.memberId }, refused(400, 'wrong_store', 'employeeId')],
  ]) {
    expect(await attempt(line, fields)).toMatchObject(refusal);
    expect((await attempt(line, { ...fields, createdAt: yesterday })).status).toBe(201);
  }
});

test('a late sale from before the latest count leaves the level as counted', async () => {
  const { product, onHand } = await createStockedProduct(business);
  await sell(business, product, { qty: 2, createdAt: yesterday });
  expect(await onHand()).toBe(15);
});

test('the same sale sent twice with one key is one order, one payment and one taking of stock', async () => {
  const { product, onHand } = await createStockedProduct(business);
  const sale = saleOf({ productId: product.id }, { payments: [{ methodId: cash.id }] });
  const send = () => owner.call('createOrder', sale, { 'idempotency-key': 'till-1-sale-1' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  expect([second.payments.length, (await cashEntriesOf(first)).length, await onHand()]).toEqual([1, 1, 14]);
});

test('20 sales at once in a new store are numbered 1 to 20', async () => {
  const store = await owner.call('createStore', { brandId, name: 'Centre' });
  const products = [(await createStockedProduct(business)).product, (await createStockedProduct(business)).product];
  const { id: customerId } = await owner.call('createCustomer', { brandId, name: 'Regular' });
  const numbers = Array.from({ length: 20 }, (_, index) => index + 1);
  const orders = await Promise.all(
    numbers.map((number) => {
      const lines = [number, number + 1].map((turn) => ({ productId: products[turn % 2].id, qty: 1 }));
      return sell(business, mug, { store, lines, customerId });
    }),
  );
  expect(orders.map(({ number }) => number).sort((a, b) => a - b)).toEqual(numbers);
  expect((await owner.call('listStockItems', { storeId: store.id })).items).toMatchObject([
    { onHand: -20 },
    { onHand: -20 },
  ]);
  expect((await owner.call('getCustomer', { id: customerId })).points).toBe(400);
});
