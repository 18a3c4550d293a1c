import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, owner, staff } = await createBusiness(server);
const rival = await createBusiness(server);

const JOSE = { name: 'José Núñez', phone: '+1 (555) 010-9988', email: 'Pepe.N@Example.com' };
await rival.owner.call('createCustomer', { brandId: rival.brandId, ...JOSE });
for (const fields of [
  JOSE,
  { name: 'Ann O’Brien-Lee' },
  { name: '100% Juice_Bar\\' },
  { name: '李小龙' },
  { name: 'Мария' },
  { name: 'Søren Weiß' },
])
  await owner.call('createCustomer', { brandId, ...fields });

// Enough others that rare words go through the trigram index.
await server.query(
  `insert into customers (brand_id, name, name_key, search_key) select $1, 'X', 'x', 'x' from generate_series(1, 300)`,
  [brandId],
);

const namesFound = async (q) => (await staff.call('listCustomers', { brandId, q })).items.map(({ name }) => name);

test.each([
  ...['JOSE', 'núñez  josé', 'nu jo', '5550109988', '555.010.9988', '(555) 010–99', 'pepe.n@example', 'jose 9988'].map(
    (q) => [q, ['José Núñez']],
  ),
  ...["o'brien", 'obrien', 'lee ann'].map((q) => [q, ['Ann O’Brien-Lee']]),
  ...['%', '_', '\\', '100%', 'juice_bar\\'].map((q) => [q, ['100% Juice_Bar\\']]),
  ['李小龙', ['李小龙']],
  ['МАРИЯ', ['Мария']],
  ...['soren', 'SØREN', 'weiss'].map((q) => [q, ['Søren Weiß']]),
  ...['j_se', 'jo%ez', 'jose lee', '"{}'].map((q) => [q, []]),
])('searching for %s finds %j, in this brand only', async (q, names) => {
  expect(await namesFound(q)).toEqual(names);
});

test('an edit changes what finds a customer, and keeps the rest', async () => {
  const { id } = await owner.call('createCustomer', { brandId, name: 'Zoë', phone: '777-123', email: 'z@old.org' });
  await owner.call('updateCustomer', { id, email: '' });
  expect([await namesFound('old.org'), await namesFound('zoe 777123')]).toEqual([[], ['Zoë']]);
});

test.each([
  ['rare', 'tanaka 12', 3],
  ['common', 'tanaka', 200],
  ['short', 'ta', 200],
])('a %s word pages through every match once, in name order', async (_, q, limit) => {
  const business = await createBusiness(server);
  const rows = await server.query(
    `insert into customers (brand_id, name, name_key, search_key)
     select $1, 'Tanaka ' || n / 2, 'tanaka ' || n / 2, 'tanaka ' || n / 2 from generate_series(1, 1100) n returning name`,
    [business.brandId],
  );
  const found = [];
  let cursor;
  do {
    const page = await business.staff.call('listCustomers', { brandId: business.brandId, q, limit, cursor });
    found.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  const expected = rows.map(({ name }) => name).filter((name) => name.includes(q.split(' ')[1] ?? ''));
  expect(found.map(({ name }) => name)).toEqual(expected.sort());
  expect(new Set(found.map(({ id }) => id)).size).toBe(expected.length);
});

test('a bad cursor is named', async () => {
  expect(await staff.attempt('listCustomers', { brandId, q: 'jose', cursor: 'x' })).toMatchObject(
    refused(400, 'invalid_cursor', 'cursor'),
  );
});
