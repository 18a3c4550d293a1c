import { expect, test } from 'vitest';
import { createBusiness, refused, visitor } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeA, storeB, owner, manager, staff } = await createBusiness(server);
const { id: categoryId } = await owner.call('createCategory', { brandId, name: 'Food' });
const lunch = await owner.call('createProduct', {
  brandId,
  categoryId,
  name: 'Lunch',
  priceMinor: 1200,
  taxRatePct: 0,
});
const lines = [{ productId: lunch.id, qty: 1 }];

const addCustomer = (fields) => manager.call('createCustomer', { brandId, name: 'Ana', ...fields });

async function sell(store, customerId, complete = true) {
  const [cash] = (await owner.call('listPaymentMethods', { storeId: store.id })).items;
  return owner.call('createOrder', {
    storeId: store.id,
    customerId,
    lines,
    complete,
    payments: [{ methodId: cash.id }],
  });
}

test('an edit changes only the fields it names, and blank text clears one', async () => {
  const { id } = await addCustomer({
    phone: '555 0100',
    email: ' Ana@Example.com ',
    notes: 'Oat milk',
    marketingConsent: true,
  });
  expect(await manager.call('updateCustomer', { id, phone: ' ' })).toMatchObject({
    name: 'Ana',
    phone: null,
    email: 'ana@example.com',
    notes: 'Oat milk',
    marketingConsent: true,
  });
});

test.each([
  ['name', ' '],
  ['phone', 'none'],
  ['email', 'ana@'],
  ['notes', 'x'.repeat(2001)],
  ['points', 5],
])('a bad %s is named', async (field, value) => {
  expect(await manager.attempt('createCustomer', { brandId, name: 'Ana', [field]: value })).toMatchObject(
    refused(400, 'invalid_input', field),
  );
});

test('spend and visits count completed orders less refunds, in the caller’s stores', async () => {
  const { id } = await addCustomer();
  await owner.call('refundOrder', { id: (await sell(storeA, id)).id, amountMinor: 200 });
  await owner.call('refundOrder', { id: (await sell(storeA, id)).id });
  await sell(storeA, id, false);
  await sell(storeB, id);
  expect(await owner.call('getCustomer', { id })).toMatchObject({ totalSpendMinor: 2200, visitCount: 2, points: 22 });
  expect(await manager.call('getCustomer', { id })).toMatchObject({ totalSpendMinor: 1000, visitCount: 1, points: 22 });
  expect(await staff.call('getCustomer', { id })).toEqual({
    id,
    brandId,
    name: 'Ana',
    phone: null,
    email: null,
    notes: null,
    marketingConsent: false,
    points: 22,
  });
});

test('a balance stops at zero, and an adjustment records what it really moved', async () => {
  const { id } = await addCustomer();
  const gift = () => manager.call('adjustPoints', { id, delta: 30, note: 'Birthday' }, { 'idempotency-key': 'gift' });
  expect([(await gift()).points, (await gift()).points]).toEqual([30, 30]);
  expect(await owner.call('adjustPoints', { id, delta: -50 })).toMatchObject({
    points: 0,
    latestAdjustments: [
      { delta: -30, note: '', userName: 'Olivia Owner' },
      { delta: 30, note: 'Birthday', userName: 'Marco Manager' },
    ],
  });
  expect(await owner.attempt('adjustPoints', { id, delta: 0 })).toMatchObject(refused(400, 'invalid_input', 'delta'));
});

test('simultaneous adjustments and sales all count', async () => {
  const { id } = await addCustomer();
  await Promise.all([1, 2, 3, 4, 5].flatMap((delta) => [owner.call('adjustPoints', { id, delta }), sell(storeA, id)]));
  expect((await owner.call('getCustomer', { id })).points).toBe(15 + 5 * 12);
});

test('erasing leaves the orders’ figures in every store, and they can still be refunded', async () => {
  const { id } = await addCustomer({ name: 'Erin Erased' });
  await owner.call('adjustPoints', { id, delta: 5, note: 'Erin asked' });
  const orders = [await sell(storeA, id), await sell(storeB, id)];
  const before = await owner.call('getBrandSummary', { id: brandId });
  expect(await manager.attempt('eraseCustomer', { id })).toMatchObject(refused(403, 'forbidden'));
  await owner.call('eraseCustomer', { id });

  expect(await owner.attempt('getCustomer', { id })).toMatchObject(refused(404, 'not_found'));
  expect(await server.query('select from point_adjustments where customer_id = $1', [id])).toEqual([]);
  expect(await owner.call('getBrandSummary', { id: brandId })).toEqual(before);
  for (const order of orders)
    expect(await owner.call('refundOrder', { id: order.id })).toMatchObject({
      customerId: null,
      customerName: null,
      totalMinor: 1200,
    });
});

const orderOnline = (store, contact) =>
  visitor(server).call('placeOnlineOrder', { slug: store.publicSlug, name: 'Guest', lines, ...contact });
const onlineOrdersOf = async ({ id }) => (await owner.call('listOrders', { brandId, customerId: id })).items.length;

test('an online order finds its customer by email, then by phone, and changes neither', async () => {
  const byEmail = await addCustomer({ email: 'first@example.com' });
  const byPhone = await addCustomer({ phone: '(555) 777-0001' });
  await orderOnline(storeA, { email: 'FIRST@example.com', phone: '5557770001' });
  await orderOnline(storeB, { email: 'unknown@example.com', phone: '555.777.0001' });
  expect([await onlineOrdersOf(byEmail), await onlineOrdersOf(byPhone)]).toEqual([1, 1]);
  for (const customer of [byEmail, byPhone])
    expect(await owner.call('getCustomer', { id: customer.id })).toEqual(customer);
});

test.each([
  ['email', 'twice@example.com'],
  ['phone', '555 888 0002'],
])('simultaneous first orders with one %s make one customer', async (field, value) => {
  await Promise.all([storeA, storeB, storeA, storeB].map((store) => orderOnline(store, { [field]: value })));
  const { items } = await owner.call('listCustomers', { brandId, q: value });
  expect(items).toMatchObject([{ name: 'Guest', marketingConsent: false }]);
  expect(await onlineOrdersOf(items[0])).toBe(4);
});
