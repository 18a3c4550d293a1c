import { randomUUID } from 'node:crypto';
import { readsRecordOf, routes, successStatus } from '@backoffice/core';
import { expect, test } from 'vitest';
import { newEmail, PASSWORD, refused, signUp, visitor } from '../support/people';
import { createProduct } from '../support/sales';
import { startTestServer } from '../support/server';
import { memberCases } from './cases';
import { signedInCases } from './open-cases';
import { createWorld, fresh } from './world';

const server = await startTestServer();
const { people, ownStore } = await createWorld(server);
const { owner, manager, staff } = people;

const isWrite = (name) => routes[name].method !== 'GET';
const writes = Object.keys(memberCases).filter((name) => isWrite(name) && !memberCases[name].statusIfAllowed);
const keyed = (key) => ({ 'idempotency-key': key });
const wasSaved = async (person, operationId, key) => (await person.call('settleWrite', { operationId, key })).saved;

async function expectSettled(person, name, input) {
  const [unused, used] = [randomUUID(), randomUUID()];
  expect(await wasSaved(person, name, unused)).toBe(false);
  expect(await person.attempt(name, input, keyed(unused))).toMatchObject(refused(409, 'idempotency_key_closed'));
  expect(await wasSaved(person, name, unused)).toBe(false);
  expect((await person.attempt(name, input, keyed(used))).status).toBe(successStatus(routes[name]));
  return used;
}

test.each(writes)('what became of %s can be asked by its key', async (name) => {
  const key = await expectSettled(owner, name, await memberCases[name].input(ownStore));
  expect([await wasSaved(manager, name, key), await wasSaved(owner, name, key)]).toEqual([false, true]);
});

test.each(Object.keys(signedInCases).filter((name) => isWrite(name) && name !== 'settleWrite'))(
  'what became of %s can be asked by its key',
  async (name) => {
    const person = await signUp(server);
    const input = await signedInCases[name][1](ownStore, person);
    const key = await expectSettled(person, name, input);
    person.tokens = await person.call('signIn', { email: person.email, password: input.newPassword ?? PASSWORD });
    expect(await wasSaved(person, name, key)).toBe(true);
  },
);

test('a repeated sign-up signs in, but only with its password', async () => {
  const [person, key] = [visitor(server), randomUUID()];
  const account = { name: 'Sam', email: newEmail(), password: PASSWORD };
  const { user } = await person.call('signUp', account, keyed(key));
  expect(await person.call('settleAccountWrite', { operationId: 'signUp', email: account.email, key })).toEqual({
    saved: true,
  });
  expect((await person.call('signUp', account, keyed(key))).user).toEqual(user);
  expect((await person.attempt('signUp', { ...account, password: 'only a guess' }, keyed(key))).status).toBe(401);
});

test('a question that races its write tells the truth', async () => {
  const { storeId } = ownStore;
  const answers = await Promise.all(
    Array.from({ length: 40 }, async (_, index) => {
      const key = randomUUID();
      const write = () =>
        owner.attempt('createCashEntry', { storeId, kind: 'pay_in', amountMinor: 1, note: key }, keyed(key));
      const early = index % 2 ? write() : undefined;
      const [saved] = await Promise.all([wasSaved(owner, 'createCashEntry', key), early ?? write()]);
      return { key, saved };
    }),
  );
  const notes = (await owner.call('listCashEntries', { storeId, limit: 200 })).items.map(({ note }) => note);
  expect(answers).toEqual(answers.map(({ key }) => ({ key, saved: notes.includes(key) })));
});

const readerOf = (name) => Object.keys(routes).find((reader) => readsRecordOf(routes[reader], routes[name]));

test.each(writes.filter(readerOf))('%s is refused unless its record is as expected', async (name) => {
  const input = await memberCases[name].input(ownStore);
  const record = await owner.call(readerOf(name), { id: input.id });
  const answer = await owner.attempt(name, {
    ...input,
    id: record.id,
    expected: { [Object.keys(record).findLast((key) => !(key in input))]: 'stale' },
  });
  expect(answer).toMatchObject(refused(409, 'changed_meanwhile'));
  expect(answer.body.error.current).toEqual(record);
  expect((await owner.attempt(name, { ...input, expected: record })).status).toBe(successStatus(routes[name]));
});

test('every PATCH of a brand’s record takes what was expected', () => {
  expect(writes.filter((name) => routes[name].method === 'PATCH' && !readerOf(name))).toEqual([]);
});

test('of simultaneous edits to one field exactly one is saved, and the same edit twice is no conflict', async () => {
  const { id, name } = await fresh.customer(ownStore);
  const rename = (to) => owner.attempt('updateCustomer', { id, name: to, expected: { name } });
  const answers = await Promise.all(['Ana', 'Bea', 'Cai', 'Dov'].map(rename));
  expect(answers.map(({ status }) => status).toSorted()).toEqual([200, 409, 409, 409]);
  expect((await rename((await owner.call('getCustomer', { id })).name)).status).toBe(200);
});

test('a precondition tells nothing of a field that the caller may not see', async () => {
  const count = (expected) =>
    staff.attempt('createMovement', { id: ownStore.stock.id, reason: 'count', counted: 1, expected });
  const { avgUnitCostMinor } = await owner.call('getStockItem', { id: ownStore.stock.id });
  for (const guess of [avgUnitCostMinor, 1])
    expect(await count({ avgUnitCostMinor: guess })).toMatchObject(refused(400, 'invalid_input'));
  expect((await count({ unit: 'kg' })).body.error.current).not.toHaveProperty('avgUnitCostMinor');
});

test('a sale is booked only at the total that its seller saw', async () => {
  const product = await createProduct(ownStore, { priceMinor: 2500 });
  const sell = (expectedTotalMinor) =>
    owner.attempt('createOrder', {
      storeId: ownStore.storeId,
      lines: [{ productId: product.id, qty: 1 }],
      expectedTotalMinor,
    });
  expect(await sell(2000)).toMatchObject({
    status: 409,
    body: { error: { code: 'total_changed', details: { totalMinor: 2500 } } },
  });
  expect((await sell(2500)).status).toBe(201);
});
