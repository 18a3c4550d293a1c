import { expect, test } from 'vitest';
import { transact } from '../../src/db/transaction';
import { startTestServer } from '../support/server';
import { furnishEveryTable } from './cases';
import { createWorld } from './world';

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

async function selectAs(person, table) {
  const [{ id }] = await server.query('select id from sign_ins where user_id = $1', [person.id]);
  const opening = `begin; select * from app.enter('${id}', 'brands', '${ownStore.brandId}', 'none', now(), null)`;
  return transact(
    server.services.database,
    opening,
    async ({ client }) => (await client.query(`select * from ${table}`)).rows,
  );
}

function isWithinReach(who, table, row) {
  if (table === 'idempotency_keys') return row.caller_id === people[who].id;
  const brandId = table === 'brands' ? row.id : row.brand_id;
  const storeId = table === 'stores' ? row.id : row.store_id;
  return brandId === ownStore.brandId && (who === 'owner' || storeId === undefined || storeId === ownStore.storeId);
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

test('requests can only add to the access log', async () => {
  const granted = await server.query(`
    select privilege from unnest(array['insert', 'update', 'delete', 'truncate']) as privilege
    where has_table_privilege('backoffice_request', 'access_log', privilege)`);
  expect(granted).toEqual([{ privilege: 'insert' }]);
});

test.each(readable)('an unfiltered select on %s returns just the caller’s rows', async (table) => {
  const all = await server.query(`select * from ${table}`);
  // Without rows to hide, this would pass under any policy.
  expect(all.some((row) => !isWithinReach('owner', table, row))).toBe(true);
  if ('store_id' in all[0]) expect(all.map((row) => row.store_id)).toContain(otherStore.storeId);

  for (const who of ['owner', 'manager', 'staff'])
    expect(sorted(await selectAs(people[who], table)), who).toEqual(
      sorted(all.filter((row) => isWithinReach(who, table, row))),
    );
});
