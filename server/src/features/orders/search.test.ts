import { canTakePayment } from '@backoffice/core';
import { expect, test } from 'vitest';
import { joinWithRights } from '../../../test/support/people';
import { openBooks, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const shop = await openBooks(server);
const { owner, manager, brandId, storeId, storeB, mug, cash } = shop;
const { id: customerId } = await owner.call('createCustomer', {
  brandId,
  name: 'José O’Brien',
  phone: '612 34 56 78',
  email: 'pepe@example.com',
});
const orders = {
  a: await sell(shop, mug, { customerId }),
  b: await sell(shop, mug, { externalPaymentRef: 'TERM-4711', payments: [] }),
  c: await sell(shop, mug, { externalPaymentRef: 'X9', payments: [{ methodId: cash.id, amountMinor: 400 }] }),
  d: await sell(shop, mug, { payments: [] }),
  e: await sell(shop, mug, { store: storeB, customerId, externalPaymentRef: 'TERM-4712' }),
};
await owner.call('refundOrder', { id: orders.a.id });
await owner.call('refundOrder', { id: orders.c.id, amountMinor: 100 });
await owner.call('cancelOrder', { id: orders.d.id });
const rival = await openBooks(server);
await sell(rival, rival.mug, { externalPaymentRef: 'TERM-4711' });

async function found(person, filters) {
  const { items, nextCursor: cursor } = await person.call('listOrders', { brandId, limit: 1, ...filters });
  const letter = Object.keys(orders).find((key) => orders[key].id === items[0]?.id) ?? '?'.repeat(items.length);
  return cursor ? letter + (await found(person, { ...filters, cursor })) : letter;
}

test.each([
  [{ q: '1' }, 'ea', 'a'],
  [{ q: ' #2 ' }, 'b', 'b'],
  [{ q: 'obrien JOSE' }, 'ea', 'a'],
  [{ q: '612 34 56 78' }, 'ea', 'a'],
  [{ q: 'pepe@example.com', storeId }, 'a', 'a'],
  [{ q: 'term-47' }, 'eb', 'b'],
  [{ q: '4711' }, 'b', 'b'],
  [{ q: 'x9' }, 'c', 'c'],
  [{ q: 'term', channel: 'online' }, '', ''],
  [{ q: '%' }, '', ''],
  [{ q: '99999999999999999999' }, '', ''],
  [{ q: '' }, 'edcba', 'dcba'],
  [{ unpaid: true }, 'cb', 'cb'],
  [{ refunded: true }, 'ca', 'ca'],
  [{ refunded: true, unpaid: false, q: 'jos' }, 'a', 'a'],
])('%j finds the orders of each person’s stores', async (filters, ...expected) => {
  expect([await found(owner, filters), await found(manager, filters)]).toEqual(expected);
});

test('the unpaid orders are those that core lets take a payment', async () => {
  const listed = async (filters) => (await owner.call('listOrders', { brandId, ...filters })).items;
  expect(await listed({ unpaid: true })).toEqual((await listed({})).filter(canTakePayment));
});

test('without the right to look up customers, only their names are searched', async () => {
  const reader = await joinWithRights(shop, ['orders.read']);
  expect(await Promise.all(["o'brien", 'pepe', '612345678'].map((q) => found(reader, { q })))).toEqual(['a', '', '']);
});

test('a search with many matches gives the newest', async () => {
  await server.query(
    `insert into orders (brand_id, store_id, number, channel, status, flow, subtotal_minor, tax_minor, total_minor,
       external_payment_ref, created_at)
     select $1, $2, n, 'in_store', 'cancelled', '{}', 0, 0, 0, 'BULK-' || n, '2020-01-01'::date + n
     from generate_series(100, 700) n`,
    [rival.brandId, rival.storeId],
  );
  const { items } = await rival.owner.call('listOrders', { storeId: rival.storeId, q: 'bulk', limit: 2 });
  expect(items.map((order) => order.number)).toEqual([700, 699]);
});
