import { expect, onTestFinished, test } from 'vitest';
import { newDatabase } from '../../../test/operations/processes';
import { createBusiness, visitor } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';
import { readConfig } from '../../config';
import { openDatabase } from '../../db/database';
import { applyMigrations, BEGIN_SCHEMA_CHANGE, migrate } from '../../db/migrate';
import { knownMigrations } from '../../db/migration-files';
import { transact } from '../../db/transaction';
import { isSamePhone, phoneTail } from './phones';

const server = await startTestServer();
const { brandId, storeA, owner } = await createBusiness(server);
const { id: categoryId } = await owner.call('createCategory', { brandId, name: 'Food' });
const tea = await owner.call('createProduct', { brandId, categoryId, name: 'Tea', priceMinor: 200, taxRatePct: 0 });

const addCustomer = (phone) => owner.call('createCustomer', { brandId, name: 'Ana', phone });

async function customerOfOrderFrom(phone) {
  const order = { slug: storeA.publicSlug, name: 'Guest', phone, lines: [{ productId: tea.id, qty: 1 }] };
  const { number } = await visitor(server).call('placeOnlineOrder', order);
  const { items } = await owner.call('listOrders', { storeId: storeA.id });
  return items.find((listed) => listed.number === number).customerId;
}

test.each([
  ['+34 612 345 678', '612 34 56 78'],
  ['(+34) 612 345 679', '0034612345679'],
  ['0034 612 345 680', '612345680'],
  ['+44 20 7946 0958', '020 7946 0958'],
  ['+44 (0)20 7946 0959', '+442079460959'],
  ['07911 123456', '7911 123456'],
  ['+1 (555) 010-9988', '555.010.9988'],
  ['+7 912 345 67 89', '8 (912) 345-67-89'],
  ['+54 9 11 2345 6780', '011 15-2345-6780'],
  ['\u202a+966 50 123 4567\u202c', '٠٥٠١٢٣٤٥٦٧'],
  ['+९१ ९८७६५ ४३२१०', '098765 43210'],
  ['＋８１ ９０ １２３４ ５６００', '090-1234-5600'],
  ['+999 12 34', '999-1234'],
])('%s and %s are one customer, whichever was stored', async (one, other) => {
  for (const [stored, typed] of [
    [one, other],
    [other, one],
  ]) {
    const { id } = await addCustomer(stored);
    expect(await customerOfOrderFrom(typed)).toBe(id);
    expect((await owner.call('listCustomers', { brandId, q: typed })).items).toMatchObject([{ id }]);
    await owner.call('eraseCustomer', { id });
  }
});

test.each([
  ['+34 612 345 678', '+33 612 345 678'],
  ['+34 612 345 678', '712 345 678'],
  ['+39 06 1234 5678', '6 1234 5678'],
  ['+1 212 555 0100', '555 0100'],
  ['+1 212 555 0100 ext. 12', '+1 212 555 0100 ext. 13'],
  ['0123', '123'],
])('%s and %s differ', (one, other) => {
  expect([isSamePhone(one, other), isSamePhone(other, one)]).toEqual([false, false]);
});

test('stored twins each keep the orders typed their way', async () => {
  for (const { id, phone } of [await addCustomer('+34 699 000 111'), await addCustomer('699 000 111')])
    expect(await customerOfOrderFrom(phone)).toBe(id);
});

test('simultaneous first orders with one number, written differently, make one customer', async () => {
  const ids = await Promise.all(['+44 7400 111222', '07400 111222', '7400111222'].map(customerOfOrderFrom));
  expect(new Set(ids).size).toBe(1);
});

test('numbers that 0.1.0 stored get today’s keys, also where it dropped another script’s digits', async () => {
  const database = await openDatabase(readConfig(await newDatabase({ migrated: false })));
  onTestFinished(database.close);
  const released = (await knownMigrations()).filter(({ name }) => name < '0015');
  await transact(database, BEGIN_SCHEMA_CHANGE, async ({ client }) => {
    await applyMigrations(client, released);
    await client.query(`
      alter table customers drop constraint customers_brand_id_fkey;
      insert into customers (brand_id, name, name_key, phone, phone_digits, search_key)
      select gen_random_uuid(), 'A', 'a', phone, digits, 'a ' || digits
      from (values ('+34 612 345 678', '34612345678'), ('+966 ٥٠١٢٣٤٥٦٧', '966')) as stored (phone, digits)`);
  });
  await migrate(database);
  expect((await database.pool.query('select phone_tail, search_key from customers order by phone')).rows).toEqual([
    { phone_tail: phoneTail('612345678'), search_key: 'a 34612345678' },
    { phone_tail: phoneTail('0501234567'), search_key: 'a 966 966501234567' },
  ]);
});
