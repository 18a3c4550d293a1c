import { expect, test } from 'vitest';
import { refused, joinWithRights, visitor } from '../../../test/support/people';
import { createProduct, createStockedProduct, openBooks, sell, startOfNextDay } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
startOfNextDay(server);
const shop = await openBooks(server);
const { owner, manager, brandId, storeId, storeB, mug, cash } = shop;

test('a discount comes off before tax, needs its right, and a refund gives back what was charged', async () => {
  const { id: productId } = await createProduct(shop, { taxRatePct: 10 });
  const sale = (unitDiscountMinor) => ({
    storeId,
    lines: [{ productId, qty: 2, unitDiscountMinor }],
    payments: [{ methodId: cash.id }],
    complete: true,
  });
  const order = await manager.call('createOrder', sale(250));
  expect(order).toMatchObject({
    subtotalMinor: 1500,
    totalMinor: 1650,
    lines: [{ unitPriceMinor: 1000, unitDiscountMinor: 250 }],
  });
  expect(await manager.call('getOrder', { id: order.id })).toEqual(order);
  const lines = [{ lineId: order.lines[0].id, qty: 1 }];
  expect((await manager.call('refundOrder', { id: order.id, lines })).refundedMinor).toBe(825);
  expect(await shop.report()).toMatchObject({ discountsMinor: 500, netSalesMinor: 750, taxMinor: 75 });

  expect(await manager.call('createOrder', sale(1000))).toMatchObject({ totalMinor: 0, payments: [] });
  expect(await manager.attempt('createOrder', sale(1001))).toMatchObject(
    refused(400, 'discount_too_large', 'lines.0.unitDiscountMinor'),
  );

  const seller = await joinWithRights(shop, ['orders.sell']);
  expect(await seller.attempt('createOrder', sale(1))).toMatchObject(refused(403, 'forbidden'));
  expect((await seller.attempt('createOrder', sale(0))).status).toBe(201);
});

test('units refunded without restocking never come back', async () => {
  const { product, onHand } = await createStockedProduct(shop);
  const { id, lines } = await sell(shop, product, { qty: 3 });
  await owner.call('refundOrder', { id, lines: [{ lineId: lines[0].id, qty: 1 }], restock: false });
  expect(await onHand()).toBe(12);
  await owner.call('refundOrder', { id });
  await owner.call('cancelOrder', { id });
  expect(await onHand()).toBe(14);

  for (const amountMinor of [undefined, 400]) {
    const eaten = await sell(shop, product, { payments: [{ methodId: cash.id, amountMinor }] });
    await owner.call('refundOrder', { id: eaten.id, restock: false });
    await owner.call('cancelOrder', { id: eaten.id });
  }
  expect(await onHand()).toBe(12);
});

test('payments, refunds and cancellations say who and why', async () => {
  const { id } = await sell(shop, mug, { payments: [] });
  await owner.call('payOrder', { id, methodId: cash.id, reason: ' ' });
  await manager.call('refundOrder', { id, reason: 'Chipped' });
  const { payments, history } = await manager.call('cancelOrder', { id, reason: 'Left' });
  expect(payments).toMatchObject([
    { userName: 'Olivia Owner', reason: null },
    { userName: 'Marco Manager', reason: 'Chipped' },
  ]);
  expect(history.at(-1)).toMatchObject({ status: 'cancelled', userName: 'Marco Manager', reason: 'Left' });
});

test('a sale up to five minutes ahead is taken as now', async () => {
  const ahead = (seconds) => ({
    storeId,
    lines: [{ productId: mug.id, qty: 1 }],
    createdAt: new Date(Date.parse(server.services.now()) + seconds * 1000).toISOString(),
  });
  const { createdAt } = await owner.call('createOrder', ahead(300));
  expect(createdAt <= server.services.now()).toBe(true);
  expect(await owner.attempt('createOrder', ahead(330))).toMatchObject(refused(400, 'sale_in_future', 'createdAt'));
});

test('an online order never arrives completed, and keeps what was typed until its customer is erased', async () => {
  await owner.call('updateStore', { id: storeB.id, orderFlow: ['completed'] });
  const customer = await owner.call('createCustomer', {
    brandId,
    name: 'Ana',
    email: 'ana@example.com',
    phone: '555 0100',
  });
  const contact = { name: 'Ana M.', email: 'ana@example.com', phone: '555 0199' };
  await visitor(server).call('placeOnlineOrder', {
    slug: storeB.publicSlug,
    ...contact,
    lines: [{ productId: mug.id, qty: 1 }],
  });
  const [{ id }] = (await owner.call('listOrders', { storeId: storeB.id })).items;
  expect(await owner.call('getOrder', { id })).toMatchObject({
    status: 'new',
    flow: ['new', 'completed'],
    customerId: customer.id,
    contact,
  });
  expect((await sell(shop, mug, { store: storeB, complete: false })).status).toBe('completed');

  await owner.call('advanceOrder', { id });
  await owner.call('eraseCustomer', { id: customer.id });
  expect(await owner.call('cancelOrder', { id })).toMatchObject({ customerId: null, contact: null });
  expect(await server.query('select from order_contacts union all select from customer_totals')).toEqual([]);
});

test('a shop’s own step keeps its letter case, and is found in any', async () => {
  const setFlow = (...orderFlow) => owner.attempt('updateStore', { id: storeB.id, orderFlow });
  expect((await setFlow('QA Check', 'qa check', 'completed')).status).toBe(400);
  expect((await setFlow('QA Check', 'Ready', 'COMPLETED')).body.orderFlow).toEqual(['QA Check', 'ready', 'completed']);
  const { id } = await sell(shop, mug, { store: storeB, complete: false });
  await setFlow('completed');
  expect((await owner.call('getStoreSummary', { id: storeB.id })).unfinishedStatuses).toEqual(['QA Check']);
  expect((await owner.call('listOrders', { brandId, status: 'qa CHECK' })).items).toMatchObject([{ id }]);
  expect((await owner.call('advanceOrder', { id, from: 'qa check' })).status).toBe('ready');
});
