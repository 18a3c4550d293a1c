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
  '0015_roles_and_tills.sql': '4ebfe9398f4647e39490e7302e55e60fc0424b6f21011a433fc3fb846d10914a',
  '0016_rights_by_store.sql': '87d0c5738fbb81cd6eeffb424b52433fa05df601d99784f8d57623b66f85f242',
  '0020_user_locale.sql': 'd74de52eb9f9249395c1d680ed5f9b99f1a0493e3244040cff7a17da72389197',
  '0021_brands_by_owner.sql': '6a7004fdce687e6f1a6773fffbed23f29c255f551c85c2e72a9c144ab877e955',
  '0025_activity.sql': '5e59bf27f5e6deb3f7466c2ad4036f344deaf9390d132eb4ccf837e7bcf25ac5',
  '0030_order_records.sql': 'e38b9656b78e119a775629423006126b13cc744f2b7c43b32b7c68a51bcbffbd',
  '0031_earlier_take_backs.sql': 'cd634ca31353c28642b544e836c0a44813f8f6adadcfdf6a7607a06068f58a3f',
  '0032_drawer_closes.sql': 'a3a67b25e21bc1a149c053473fa27715bf1379006b9efe6cd8fc8bfc4b3311a2',
  '0033_totals_by_day_of_event.sql': '212304310a3162a2ef242b01c27280e4be6143af25d4d2a42dd2d35fe34106c1',
  '0034_order_search.sql': '5b6acad23760db0a2fa078d8fcee2fe1fb08814025605cb313608cb87d4bb7bf',
  '0040_stock_round.sql': 'c7c86026c26a6c1be7a051ae1af24d5e9f9aa4869ec63b4d67ce5e1b619d8ee1',
  '0041_purchase_receipts.sql': '8826114dd43a3dfc8f3a0e46df420f0cdff757b33387c23c0bf090d250a2c711',
  '0050_product_codes.sql': '971523622eb9227d24cfba2103322904e5f82b56a1453a7de6fbd15c9af3b056',
  '0051_menu.sql': '1ce5ac23484c955394f6dc95579676a02ec3d5ae5822b8bc564f3369b25db190',
  '0060_phone_tails.sql': 'a522c0efa80eb3b556403d0713d6e8572efec7d3c63af2ac40e5b7367cd1225f',
  '0061_erase_own_brand.sql': '9f0b83bab78db693635aa9c5a5ede535d580587f4378243a232fc7809976b4b8',
  '0070_export_indexes.sql': '7211d19b485e96386bdaa4c642fb9cd69f172c5125e00e6a83e8c0463a9dfa37',
  '0080_sales_before_numbers.sql': '4f7004029094e8690c942447574db55729f39efe9557d7d06297b7439487bd8a',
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
