import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { newDatabase } from '../../test/operations/processes';
import { postgresUrl } from '../../test/support/databases';
import { generatedFiles } from '../../tools/schema/generated-files';
import { readConfig } from '../config';
import { openDatabase } from './database';
import { appliedMigrations, applyMigrations, BEGIN_SCHEMA_CHANGE, migrate } from './migrate';
import { knownMigrations } from './migration-files';
import { transact } from './transaction';

// A failure here needs a new migration, never a new checksum.
const RELEASED = {
  '0001_scope.sql': '15e36d5571813c6013197de14666fab072eea37fec179d19298a77b551ea02c2',
  '0002_accounts.sql': 'a897f9ed606254402011f8b2483b4edaa55d30470e3f006257d85d23c6a8e5b3',
  '0003_brands_and_members.sql': '15423182efa786b92ac82d5d1ec163890e7073aba616f5f36af9ff63f4ccf433',
  '0004_stock.sql': 'ecb7b0eef6115a32ceb0e9e76bcd4d5e470de1c3e6cab16d7984b9220fff655a',
  '0005_catalog.sql': '8c55458638ce850343a82b3052f7754c557fd41c2dc5271db63f5dc29e671e16',
  '0006_customers.sql': '04a8cf7e90f11219afe4bed1d4a8d3e69cd10c59ede1a306c476c06e3349d413',
  '0007_payment_methods_and_cash.sql': 'cb5542d4fd93a9e5aaa52b00f15379ed2e23b9b86e31ddd042e1abbe7757a69e',
  '0008_orders.sql': 'df7d83d1334330142d4d51958f7748a99e099960a8df94562c7e2cbcf6364c76',
  '0009_purchasing.sql': '2e54ae21604e6b22bdb298f760d9e11b929a1a416c1c084cf8a5ae577551774d',
  '0010_shifts.sql': '26e39155e8eda3af2ee315e081c96362ddbafe51b34c95dba96f2ce98f51f9df',
  '0011_guard.sql': '2ec3147023b4ddee691d7ff57942c6e7841533b9e22cae4d2041196979c4520b',
  '0012_totals.sql': 'ca91c8f3d38c4e719bb58e1e967f61dfd249c9adda5290cd1701b758fb71f035',
  '0013_entrances.sql': '79590809ed96f228ea1f5ef10675b4763d890fb03815e63b0abf8033930733ad',
  '0014_list_indexes.sql': 'ba8e8bb89405e25754f9c023fbc25092fb93de97c5ab4dd130f9a54f234db0b0',
};

const known = await knownMigrations();
const checksumsOf = (migrations) => Object.fromEntries(migrations.map(({ name, checksum }) => [name, checksum]));

async function databaseWith(migrations) {
  const database = await openDatabase(readConfig(await newDatabase({ migrated: false })));
  onTestFinished(database.close);
  await transact(database, BEGIN_SCHEMA_CHANGE, ({ client }) => applyMigrations(client, migrations));
  return database;
}

test('released migrations are as they were released, and come first', () => {
  expect(checksumsOf(known.slice(0, Object.keys(RELEASED).length))).toEqual(RELEASED);
});

test.skipIf(postgresUrl)('schema.sql and tables.ts are what `npm run db:types` writes', async () => {
  for (const { file, content } of await generatedFiles()) expect(readFileSync(file, 'utf8')).toBe(content);
});

test('a database of 0.1.0, which kept no checksums, opens and gains them', async () => {
  const database = await databaseWith(known.filter(({ name }) => name < '0015'));
  await database.pool.query('alter table migrations drop column checksum');
  await migrate(database);
  expect(checksumsOf(await appliedMigrations(database.pool))).toEqual(checksumsOf(known));
});

test('a database that applied another text of a migration is refused untouched', async () => {
  const database = await databaseWith([known[0], { ...known[1], checksum: 'of another text' }]);
  await expect(migrate(database)).rejects.toThrow('0002_accounts.sql has changed since this database applied it');
  expect(await appliedMigrations(database.pool)).toHaveLength(2);
});
