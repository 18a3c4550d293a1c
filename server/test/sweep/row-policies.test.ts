import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { asMember } from '../../src/http/guard';
import { accessTokenReader } from '../../src/security/tokens';
import { createTill, joinWithRights } from '../support/people';
import { startTestServer } from '../support/server';
import { furnishEveryTable } from './cases';
import { createWorld, fresh } from './world';

const server = await startTestServer();
const { people, ownStore, otherStore, otherBrand } = await createWorld(server);
for (const place of [ownStore, otherStore, otherBrand]) await furnishEveryTable(place);

const tables = await server.query(`
  select c.relname as name, c.relrowsecurity as protected,
    (select count(*)::int from pg_policy where polrelid = c.oid) as policies,
    has_table_privilege('backoffice_request', c.oid, 'select') as readable
  from pg_class c
  where c.relnamespace = 'public'::regnamespace and c.relkind in ('r', 'p') and c.relname <> 'migrations'
  order by 1`);
const readable = tables.filter((table) => table.readable).map(({ name }) => name);

const everyRowOf = (table) => `select to_json(t)::text as row from ${table} t`;
const parsed = (rows) => rows.map(({ row }) => JSON.parse(row));

/** What a handler that had left out every filter would get, on a route with this right. */
async function selectAs(person, table, permission = 'brand.read') {
  const caller = await accessTokenReader(server.services)(
    person.headers.authorization ?? `Bearer ${person.tokens.accessToken}`,
  );
  const guard = { permission, target: { kind: 'brands', id: ownStore.brandId }, lock: 'none' };
  return asMember({ services: server.services, caller }, guard, async ({ db }) =>
    parsed((await sql.raw(everyRowOf(table)).execute(db)).rows),
  );
}

function isWithinReach(who, table, row) {
  if (table === 'idempotency_keys') return row.caller_id === people[who].id;
  const brandId = table === 'brands' ? row.id : row.brand_id;
  const storeId = table === 'stores' ? row.id : row.store_id;
  return brandId === ownStore.brandId && (who === 'owner' || !storeId || storeId === ownStore.storeId);
}

const sorted = (rows) => rows.map((row) => JSON.stringify(row)).toSorted();

test.each(tables)('$name has exactly one row policy', (table) => {
  expect(table).toMatchObject({ protected: true, policies: 1 });
});

test('the role of requests cannot bypass the policies', async () => {
  expect(
    await server.query(`select rolsuper, rolbypassrls from pg_roles where rolname = 'backoffice_request'`),
  ).toEqual([{ rolsuper: false, rolbypassrls: false }]);
});

test('requests cannot read accounts or secrets', () => {
  const closed = tables.filter((table) => !table.readable).map(({ name }) => name);
  expect(closed).toEqual(['attempts', 'password_resets', 'secrets', 'sign_ins', 'users']);
});

test.each(['access_log', 'activity'])('requests can only add to %s', async (table) => {
  const granted = await server.query(`
    select privilege from unnest(array['insert', 'update', 'delete', 'truncate']) as privilege
    where has_table_privilege('backoffice_request', '${table}', privilege)`);
  expect(granted).toEqual([{ privilege: 'insert' }]);
});

test.each(readable)('an unfiltered select on %s returns just the caller’s rows', async (table) => {
  const all = parsed(await server.query(everyRowOf(table)));
  // Without rows to hide, this would pass under any policy.
  expect(all.some((row) => !isWithinReach('owner', table, row))).toBe(true);
  if ('store_id' in all[0]) expect(all.map((row) => row.store_id)).toContain(otherStore.storeId);

  for (const who of ['owner', 'manager', 'staff'])
    expect(sorted(await selectAs(people[who], table)), who).toEqual(
      sorted(all.filter((row) => isWithinReach(who, table, row))),
    );
});

test('the database alone hides the store where the route’s right is not held', async () => {
  const { owner, brandId, store } = ownStore;
  const business = { owner, brandId, storeA: store };
  const [mixed, seller, till] = [
    await fresh.member(ownStore),
    await joinWithRights(business, ['orders.sell']),
    await createTill(business),
  ];
  const cover = { role: 'manager', storeIds: [otherStore.storeId] };
  await owner.call('createAssignment', {
    ...cover,
    memberId: mixed.memberId,
    endsAt: new Date(Date.now() + 60_000).toISOString(),
  });
  await owner.call('createAssignment', { ...cover, memberId: seller.memberId, role: 'staff' });
  const storesIn = async (...reading) => new Set((await selectAs(...reading)).map((row) => row.store_id));
  const [here, there] = [ownStore.storeId, otherStore.storeId];

  for (const [table, right] of [
    ['orders', 'orders.read'],
    ['period_totals', 'reports.read'],
    ['cash_entries', 'cash.read'],
  ])
    expect(await storesIn(mixed, table, right)).toEqual(new Set([there]));
  expect(await storesIn(mixed, 'stock_items', 'stock.read')).toEqual(new Set([here, there]));
  for (const caller of [seller, till]) expect(await storesIn(caller, 'orders', 'orders.read')).toEqual(new Set([here]));

  server.moveClock({ minutes: 2 });
  expect(await storesIn(mixed, 'stock_items', 'stock.read')).toEqual(new Set([here]));
});
