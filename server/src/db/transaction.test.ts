import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../../test/support/server';
import { openMigratedInMemory } from '../../tools/prepared-database';
import { inOneTrip } from './one-trip';
import { asSystem, readAsSystem } from './system';
import { read } from './transaction';

const server = await startTestServer();
const { database } = server.services;

const STATE = `select current_user = 'backoffice_request' as narrowed, current_setting('transaction_read_only') as reading`;
const readNarrowed = () =>
  read(database, 'set local role backoffice_request', async ({ client }) => (await client.query(STATE)).rows);

test.each([
  ['a bare query', () => server.query(STATE)],
  ['a look-up', async () => (await readAsSystem(database, (db) => sql.raw(STATE).execute(db))).rows],
  ['a transaction', async () => (await asSystem(database, (db) => sql.raw(STATE).execute(db))).rows],
])('%s straight after a read has none of its scope', async (_, next) => {
  for (let round = 0; round < 20; round++) {
    expect(await readNarrowed()).toEqual([{ narrowed: true, reading: 'on' }]);
    expect(await next()).toEqual([{ narrowed: false, reading: 'off' }]);
  }
});

test('a read ends though no request follows it', async () => {
  await server.query('create table watched (); grant select on watched to backoffice_request');
  // Two connections on PostgreSQL, where the second waits for the lock that the first one's read holds.
  const other = database.pool.options.max > 1 ? await database.pool.connect() : undefined;
  await read(database, 'select from watched', () => Promise.resolve());
  const dropped = await (other ?? database.pool).query(`set lock_timeout = '20s'; drop table watched`);
  other?.release();
  expect(dropped.at(-1).command).toBe('DROP');
});

test('the embedded database closes straight after a read', async () => {
  const embedded = await openMigratedInMemory();
  await read(embedded, 'select', () => Promise.resolve());
  await embedded.close();
  expect(embedded.pool.ended).toBe(true);
});

const step =
  (text) =>
  ({ db }) =>
    sql.raw(text).execute(db);
const both = (first, second) => asSystem(database, (db) => inOneTrip({ db }, first, second));

test('statements sent in one trip run in order, and fail with the first one’s error', async () => {
  const mark = sql`set_config('app.mark', 'first', true)`.as('mark');
  const seen = sql`current_setting('app.mark', true)`.as('mark');
  const asText =
    (value) =>
    async ({ db }) =>
      (await sql`select ${value}`.execute(db)).rows;
  const built =
    (value) =>
    ({ db }) =>
      db.selectNoFrom(value).execute();
  for (const first of [asText, built]) {
    for (const second of [asText, built]) expect(await both(first(mark), second(seen))).toEqual([{ mark: 'first' }]);
  }
  await expect(both(step('select 1 / 0'), step('select 1'))).rejects.toThrow('division by zero');
});

test('a first step that could be overtaken fails', async () => {
  const twoStatements = (context) => step('select 1')(context).then(() => step('select 2')(context));
  await expect(both(twoStatements, step('select 3'))).rejects.toThrow('after an await');
});

test.each(['00.000', '00.500', '07.120', '59.999'])(
  'a time that ends in %s seconds is read as written',
  async (seconds) => {
    const at = `2026-01-31T09:30:${seconds}Z`;
    expect(await server.query('select $1::timestamptz as at', [at])).toEqual([{ at }]);
  },
);
