import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { cashMethodOf, createProduct, createStock, createStockedProduct, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const { brandId, storeA, storeB, owner, manager } = business;
const cash = await cashMethodOf(business, storeA);
const addMethod = (name) => owner.call('createPaymentMethod', { storeId: storeA.id, name, type: 'card_terminal' });
const card = await addMethod('Card');
const mug = await createProduct(business);
const unpaid = { payments: [], complete: false };

async function createCustomer() {
  const { id } = await owner.call('createCustomer', { brandId, name: 'Ana' });
  return { customerId: id, points: async () => (await owner.call('getCustomer', { id })).points };
}

const statusesOfTwo = async (route, input) =>
  (await Promise.all([owner.attempt(route, input), manager.attempt(route, input)])).map(({ status }) => status).sort();

test('an order keeps the flow it was created under, and earns its points on completion', async () => {
  const { customerId, points } = await createCustomer();
  const before = await sell(business, mug, { store: storeB, customerId, ...unpaid });
  await owner.call('updateStore', { id: storeB.id, orderFlow: ['new', 'ready', 'preparing', 'completed'] });
  const after = await sell(business, mug, { store: storeB, ...unpaid });
  expect((await owner.call('advanceOrder', { id: after.id })).status).toBe('ready');

  const { id } = before;
  await owner.call('advanceOrder', { id, from: ' New ' });
  await owner.call('advanceOrder', { id });
  expect(await points()).toBe(0);
  const { history } = await owner.call('advanceOrder', { id });
  expect(history.map(({ status }) => status)).toEqual(['new', 'preparing', 'ready', 'completed']);
  expect(await points()).toBe(10);
  expect(await owner.attempt('advanceOrder', { id })).toMatchObject(refused(409, 'order_completed'));
  await owner.call('cancelOrder', { id });
  expect(await points()).toBe(0);
});

test('two people at once advance, pay, refund and cancel an order only once', async () => {
  const { product, onHand } = await createStockedProduct(business);
  const { id, lines } = await sell(business, product, { qty: 3, ...unpaid });
  expect(await statusesOfTwo('advanceOrder', { id, from: 'new' })).toEqual([200, 409]);
  expect(await statusesOfTwo('payOrder', { id, methodId: cash.id })).toEqual([200, 409]);
  expect(await statusesOfTwo('refundOrder', { id, lines: [{ lineId: lines[0].id, qty: 2 }] })).toEqual([200, 409]);
  expect(await statusesOfTwo('refundOrder', { id })).toEqual([200, 409]);
  expect(await statusesOfTwo('cancelOrder', { id })).toEqual([200, 409]);
  expect(await owner.call('getOrder', { id })).toMatchObject({ paidMinor: 3000, refundedMinor: 3000 });
  expect(await onHand()).toBe(15);
});

test('payments cannot exceed the total', async () => {
  const { id } = await sell(business, mug, unpaid);
  await owner.call('payOrder', { id, methodId: card.id, amountMinor: 300 });
  expect(await owner.attempt('payOrder', { id, methodId: cash.id, amountMinor: 701 })).toMatchObject(
    refused(409, 'payment_too_large', 'amountMinor'),
  );
  expect((await owner.call('payOrder', { id, methodId: cash.id })).payments).toMatchObject([
    { methodName: 'Card', amountMinor: 300 },
    { methodName: 'Cash', amountMinor: 700 },
  ]);
});

test('stock 15; sell 3, refund in full, cancel: 15, and the order is final', async () => {
  const { product, onHand } = await createStockedProduct(business);
  const { id } = await sell(business, product, { qty: 3 });
  expect(await owner.attempt('cancelOrder', { id })).toMatchObject(refused(409, 'refund_first'));
  expect(await onHand()).toBe(12);
  await owner.call('refundOrder', { id });
  await owner.call('cancelOrder', { id });
  expect(await onHand()).toBe(15);
  for (const [route, fields] of [
    ['advanceOrder'],
    ['payOrder', { methodId: cash.id }],
    ['refundOrder'],
    ['cancelOrder'],
  ])
    expect(await owner.attempt(route, { id, ...fields })).toMatchObject(refused(409, 'order_cancelled'));
});

test('paid 1000; refund 400, then 600, then 1: stock returns with the second, and the third is refused', async () => {
  const { product, onHand } = await createStockedProduct(business);
  const { id } = await sell(business, product);
  await owner.call('refundOrder', { id, amountMinor: 400 });
  expect(await onHand()).toBe(14);
  await owner.call('refundOrder', { id, amountMinor: 600 });
  expect(await onHand()).toBe(15);
  expect(await owner.attempt('refundOrder', { id, amountMinor: 1 })).toMatchObject(
    refused(409, 'refund_too_large', 'amountMinor'),
  );
});

test('a completed order of 1200 refunded by 550, then 650: points 12, 6, 0', async () => {
  const { customerId, points } = await createCustomer();
  const { id } = await sell(business, await createProduct(business, { priceMinor: 1200 }), { customerId });
  const seen = [await points()];
  for (const amountMinor of [550, 650]) {
    await owner.call('refundOrder', { id, amountMinor });
    seen.push(await points());
  }
  expect(seen).toEqual([12, 6, 0]);
});

test('a balance stops at zero, and an erased customer does not block a refund', async () => {
  const { customerId, points } = await createCustomer();
  const { id } = await sell(business, mug, { customerId });
  await owner.call('adjustPoints', { id: customerId, delta: -8 });
  await owner.call('refundOrder', { id, amountMinor: 500 });
  expect(await points()).toBe(0);
  await owner.call('eraseCustomer', { id: customerId });
  expect(await owner.call('refundOrder', { id })).toMatchObject({ refundedMinor: 1000, customerName: null });
});

test('lines are refunded with their own tax, and return stock as the sale took it', async () => {
  const flour = await createStock(business, { unit: 'kg', onHand: 1 });
  const bun = await createProduct(business, {
    priceMinor: 105,
    taxRatePct: 10,
    recipe: [{ itemId: flour.itemId, qty: 0.1 }],
  });
  const { id, lines, totalMinor } = await sell(business, bun, { qty: 3 });
  await owner.call('updateProduct', { id: bun.id, recipe: [{ itemId: flour.itemId, qty: 5 }] });
  const one = { lineId: lines[0].id, qty: 1 };
  const seen = [];
  for (let turn = 0; turn < 3; turn++) {
    const { payments } = await owner.call('refundOrder', { id, lines: [one] });
    seen.push([payments.at(-1).amountMinor, (await owner.call('getStockItem', { id: flour.id })).onHand]);
  }
  expect([totalMinor, ...seen]).toEqual([347, [116, 0.8], [115, 0.9], [116, 1]]);
});

test('a bad refund names its field', async () => {
  const { id, lines } = await sell(business, mug, { qty: 2 });
  const of = (lineId) => [{ lineId, qty: 2 }];
  const lineIn = async (store) => (await sell(business, mug, { store })).lines[0].id;
  await owner.call('refundOrder', { id, amountMinor: 1 });
  for (const [fields, refusal] of [
    [{ lines: [...of(lines[0].id), ...of(lines[0].id)] }, refused(409, 'refund_quantity_too_large', 'lines.1.qty')],
    [{ lines: of(lines[0].id) }, refused(409, 'refund_too_large', 'lines')],
    [{ lines: of(lines[0].id), amountMinor: 1 }, refused(400, 'invalid_input', 'amountMinor')],
    [{ lines: of(await lineIn(storeA)) }, refused(400, 'line_not_in_order', 'lines.0.lineId')],
    [{ lines: of(await lineIn(storeB)) }, refused(403, 'store_forbidden', 'lines.0.lineId')],
    [{ lines: of(randomUUID()) }, refused(404, 'not_found', 'lines.0.lineId')],
    [{ methodId: (await cashMethodOf(business, storeB)).id }, refused(403, 'store_forbidden', 'methodId')],
  ])
    expect(await manager.attempt('refundOrder', { id, ...fields })).toMatchObject(refusal);
});

test('a refund goes to the latest payment first unless a method is named, and cash moves the drawer', async () => {
  const payments = [{ methodId: cash.id, amountMinor: 600 }, { methodId: card.id }];
  const { id, number } = await sell(business, mug, { payments });
  await owner.call('refundOrder', { id, amountMinor: 100, methodId: cash.id });
  expect((await owner.call('refundOrder', { id, amountMinor: 450 })).payments.slice(2)).toMatchObject([
    { kind: 'refund', methodName: 'Cash', amountMinor: 100 },
    { kind: 'refund', methodName: 'Card', amountMinor: 400 },
    { kind: 'refund', methodName: 'Cash', amountMinor: 50 },
  ]);
  expect((await owner.call('listCashEntries', { storeId: storeA.id, limit: 3 })).items).toMatchObject([
    { kind: 'refund_cash', amountMinor: 50, note: `#${number}` },
    { kind: 'refund_cash', amountMinor: 100 },
    { kind: 'sale_cash', amountMinor: 600 },
  ]);
});

test('a disabled method takes no payment, and refunds only the orders that it paid', async () => {
  const { id: methodId } = await addMethod('Old terminal');
  const own = await sell(business, mug, { payments: [{ methodId, amountMinor: 500 }] });
  const other = await sell(business, mug);
  await owner.call('updatePaymentMethod', { id: methodId, enabled: false });
  expect(await owner.attempt('payOrder', { id: own.id, methodId })).toMatchObject(refused(409, 'method_disabled'));
  expect(await owner.attempt('refundOrder', { id: other.id, methodId })).toMatchObject(refused(409, 'method_disabled'));
  expect((await owner.call('refundOrder', { id: own.id, methodId })).refundedMinor).toBe(500);
});

test('free lines go back into stock one at a time, with no money', async () => {
  const { product, onHand } = await createStockedProduct(business, { priceMinor: 0 });
  const { id, lines } = await sell(business, product, { qty: 3 });
  const { payments } = await owner.call('refundOrder', { id, lines: [{ lineId: lines[0].id, qty: 1 }] });
  expect([payments, await onHand()]).toEqual([[], 13]);
});

test('a refund repeated under one key is made once', async () => {
  const { id } = await sell(business, mug);
  const refund = () => owner.call('refundOrder', { id, amountMinor: 100 }, { 'idempotency-key': 'r1' });
  expect(await Promise.all([refund(), refund()])).toMatchObject([{ refundedMinor: 100 }, { refundedMinor: 100 }]);
});
