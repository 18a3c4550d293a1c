import { expect, test } from 'vitest';
import { refused } from '../../../test/support/people';
import { cashMethodOf, createStockedProduct, openBooks, sell, startOfNextDay } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
startOfNextDay(server);
const reason = 'Tapped cash';

test('a void is no refund: stock, points and sales stay, and the right payment can be taken', async () => {
  const shop = await openBooks(server);
  const { owner, manager, brandId, storeId, card, report, drawer } = shop;
  const { product, onHand } = await createStockedProduct(shop);
  const customer = await owner.call('createCustomer', { brandId, name: 'Ana' });
  const { id, payments } = await sell(shop, product, { customerId: customer.id });

  const voided = { reason, userName: 'Marco Manager', at: expect.any(String) };
  expect(await manager.call('voidPayment', { id: payments[0].id, reason })).toMatchObject({
    id,
    status: 'completed',
    paidMinor: 0,
    refundedMinor: 0,
    payments: [{ amountMinor: 1000, userName: 'Olivia Owner', voided }],
  });
  expect((await owner.call('listCashEntries', { storeId })).items).toMatchObject([{ kind: 'sale_cash', voided }]);
  expect([await onHand(), (await owner.call('getCustomer', { id: customer.id })).points, await drawer()]).toEqual([
    14, 10, 0,
  ]);
  expect(await report()).toMatchObject({
    salesTotalMinor: 1000,
    refundsMinor: 0,
    unpaidMinor: 1000,
    cashFlow: { inMinor: 0, outMinor: 0 },
  });

  await manager.call('payOrder', { id, methodId: card.id });
  expect(await report()).toMatchObject({ unpaidMinor: 0, byPaymentMethod: [{ name: 'Card', totalMinor: 1000 }] });
  expect((await manager.call('refundOrder', { id })).payments.at(-1)).toMatchObject({
    methodName: 'Card',
    amountMinor: 1000,
  });
});

test('a correction counts on the day of the void, and stands where the original did in the drawer', async () => {
  const shop = await openBooks(server);
  const { owner, mug, cash, card, report, drawer, enter, nextDay } = shop;
  const { payments } = await sell(shop, mug, { payments: [{ methodId: card.id }] });
  const filed = await report();
  const yesterday = await nextDay();
  await enter('float', 5000);

  const order = await owner.call('voidPayment', { id: payments[0].id, reason, methodId: cash.id });
  expect(order.payments[1]).toMatchObject({ methodName: 'Cash', amountMinor: 1000, replacesId: payments[0].id });
  await owner.call('voidPayment', { id: order.payments[1].id, reason, amountMinor: 900 });
  expect(await drawer()).toBe(5000);
  expect(await report(yesterday)).toEqual(filed);
  expect(await report()).toMatchObject({
    byPaymentMethod: [
      { name: 'Cash', totalMinor: 900 },
      { name: 'Card', totalMinor: -1000 },
    ],
    cashFlow: { inMinor: 5900, outMinor: 0 },
  });
});

test('a void happens once, needs a reason, and is refused where the order would not add up', async () => {
  const shop = await openBooks(server);
  const { owner, manager, mug, card, storeB } = shop;
  const voiding = (payment, fields, person = owner) =>
    person.attempt('voidPayment', { id: payment.id, reason, ...fields });
  const { id } = await sell(shop, mug);
  const [payment, refund] = (await owner.call('refundOrder', { id, amountMinor: 300 })).payments;

  expect(await voiding(payment, { reason: '  ' })).toMatchObject(refused(400, 'invalid_input', 'reason'));
  expect(await voiding(refund)).toMatchObject(refused(409, 'refund_not_voidable'));
  expect(await voiding(payment)).toMatchObject(refused(409, 'void_below_refunds'));
  expect(await voiding(payment, { amountMinor: 299 })).toMatchObject(refused(409, 'void_below_refunds'));
  expect(await voiding(payment, { amountMinor: 1001 })).toMatchObject(refused(409, 'payment_too_large', 'amountMinor'));
  const foreign = await cashMethodOf(shop, storeB);
  expect(await voiding(payment, { methodId: foreign.id })).toMatchObject(refused(400, 'wrong_store', 'methodId'));

  const both = await Promise.all([owner, manager].map((person) => voiding(payment, { methodId: card.id }, person)));
  expect(both.map(({ body }) => body.error?.code).sort()).toEqual(['already_voided', undefined]);
  const { payments } = await owner.call('refundOrder', { id });
  expect(payments.slice(2)).toMatchObject([{ amountMinor: 1000 }, { methodName: 'Card', amountMinor: 700 }]);
  await owner.call('cancelOrder', { id });
  expect(await voiding(payments[2], { methodId: card.id })).toMatchObject(refused(409, 'order_cancelled'));
});

test('a repeated void under one key makes one correction, and of two equal cash payments takes one', async () => {
  const shop = await openBooks(server);
  const half = { methodId: shop.cash.id, amountMinor: 500 };
  const { payments } = await sell(shop, shop.mug, { payments: [half, half] });
  const send = () =>
    shop.owner.call(
      'voidPayment',
      { id: payments[1].id, reason, methodId: shop.card.id },
      { 'idempotency-key': 'void-1' },
    );
  expect(await send()).toEqual(await send());
  expect(await shop.drawer()).toBe(500);
});
