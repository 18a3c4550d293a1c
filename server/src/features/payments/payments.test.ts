import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeA, storeB, owner, manager, staff } = await createBusiness(server);

const methodsOf = async (storeId) => (await owner.call('listPaymentMethods', { storeId })).items;

async function storeWithCashAndCard() {
  const { id: storeId } = await owner.call('createStore', { brandId, name: `Centre ${crypto.randomUUID()}` });
  await owner.call('createPaymentMethod', { storeId, name: 'Card', type: 'card_terminal' });
  const [cash, card] = await methodsOf(storeId);
  return { storeId, cash, card };
}

test('an unused method can be renamed, given another type and deleted', async () => {
  const { storeId, card } = await storeWithCashAndCard();
  expect(await owner.call('updatePaymentMethod', { id: card.id, name: 'Voucher', type: 'other' })).toEqual({
    id: card.id,
    storeId,
    name: 'Voucher',
    type: 'other',
    enabled: true,
    used: false,
  });
  await owner.call('deletePaymentMethod', { id: card.id });
  expect(await methodsOf(storeId)).toMatchObject([{ name: 'Cash' }]);
});

test('two methods of one store cannot share a name', async () => {
  const { storeId, card } = await storeWithCashAndCard();
  const taken = refused(409, 'method_name_taken', 'name');
  expect(await owner.attempt('createPaymentMethod', { storeId, name: ' CASH', type: 'other' })).toMatchObject(taken);
  expect(await owner.attempt('updatePaymentMethod', { id: card.id, name: 'cash' })).toMatchObject(taken);
  expect((await owner.call('updatePaymentMethod', { id: card.id, name: 'CARD' })).name).toBe('CARD');
});

test('a used method can be renamed and disabled, but not deleted or given another type', async () => {
  const { storeId, card } = await storeWithCashAndCard();
  const { id } = card;
  const { id: categoryId } = await owner.call('createCategory', { brandId, name: 'Drinks' });
  const tea = await owner.call('createProduct', { brandId, categoryId, name: 'Tea', priceMinor: 300, taxRatePct: 0 });
  await owner.call('createOrder', { storeId, lines: [{ productId: tea.id, qty: 1 }], payments: [{ methodId: id }] });
  expect(await methodsOf(storeId)).toMatchObject([{ used: false }, { used: true }]);
  expect(await owner.attempt('deletePaymentMethod', { id })).toMatchObject(refused(409, 'method_in_use'));
  expect(await owner.attempt('updatePaymentMethod', { id, type: 'cash' })).toMatchObject(
    refused(409, 'method_type_fixed', 'type'),
  );
  const changes = { name: 'Old terminal', type: 'card_terminal', enabled: false };
  expect(await owner.call('updatePaymentMethod', { id, ...changes })).toMatchObject(changes);
});

test('the last enabled method can be neither disabled nor deleted', async () => {
  const { cash, card } = await storeWithCashAndCard();
  await owner.call('updatePaymentMethod', { id: card.id, enabled: false });
  const last = refused(409, 'last_enabled_method');
  expect(await owner.attempt('updatePaymentMethod', { id: cash.id, enabled: false })).toMatchObject(last);
  expect(await owner.attempt('deletePaymentMethod', { id: cash.id })).toMatchObject(last);
  expect((await owner.attempt('deletePaymentMethod', { id: card.id })).status).toBe(204);
});

const disable = ({ id }) => owner.attempt('updatePaymentMethod', { id, enabled: false });
const remove = ({ id }) => owner.attempt('deletePaymentMethod', { id });

test.each([
  ['disabled', disable, disable],
  ['deleted', remove, remove],
  ['disabled and deleted', disable, remove],
])('one method stays enabled when two are %s at once', async (_, first, second) => {
  for (let round = 0; round < 5; round++) {
    const { storeId, cash, card } = await storeWithCashAndCard();
    const answers = await Promise.all([first(cash), second(card)]);
    expect(answers.filter(({ status }) => status >= 400)).toMatchObject([refused(409, 'last_enabled_method')]);
    expect((await methodsOf(storeId)).filter((method) => method.enabled)).toHaveLength(1);
  }
});

test('a manager reads the methods of their stores and edits none', async () => {
  const { items } = await manager.call('listPaymentMethods', { brandId });
  expect(items).toMatchObject([{ storeId: storeA.id }]);
  expect(await manager.attempt('updatePaymentMethod', { id: items[0].id, name: 'Mine' })).toMatchObject(
    refused(403, 'forbidden'),
  );
});

test('a float may be zero, and a pay-in or pay-out may not', async () => {
  const add = (kind, amountMinor) => owner.attempt('createCashEntry', { storeId: storeB.id, kind, amountMinor });
  expect((await add('float', 0)).status).toBe(201);
  for (const [kind, amountMinor] of [
    ['pay_in', 0],
    ['pay_out', 0],
    ['float', -1],
    ['pay_in', 1.5],
  ])
    expect(await add(kind, amountMinor)).toMatchObject(refused(400, 'invalid_input', 'amountMinor'));
  expect(await add('sale_cash', 100)).toMatchObject(refused(400, 'invalid_input', 'kind'));
});

test('cash entries are listed newest first, with who made them, and a repeat adds none', async () => {
  await owner.call('createCashEntry', { storeId: storeB.id, kind: 'float', amountMinor: 1 });
  await owner.call('createCashEntry', { storeId: storeA.id, kind: 'float', amountMinor: 5000 });
  const payOut = { storeId: storeA.id, kind: 'pay_out', amountMinor: 350, note: 'Milk' };
  const entry = await manager.call('createCashEntry', payOut, { 'idempotency-key': 'milk' });
  expect(entry).toMatchObject({ ...payOut, userId: manager.id, userName: 'Marco Manager' });
  expect(await manager.call('createCashEntry', payOut, { 'idempotency-key': 'milk' })).toEqual(entry);

  const first = await manager.call('listCashEntries', { brandId, limit: 1 });
  expect(first.items).toEqual([entry]);
  expect(await manager.call('listCashEntries', { brandId, cursor: first.nextCursor })).toMatchObject({
    items: [{ kind: 'float', amountMinor: 5000, note: '' }],
    nextCursor: null,
  });
  expect(await staff.attempt('listCashEntries', { brandId })).toMatchObject(refused(403, 'forbidden'));
});
