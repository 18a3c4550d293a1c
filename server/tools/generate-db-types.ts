// Rewrites src/db/tables.ts from the migrations.
import { writeFile } from 'node:fs/promises';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as CodegenDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';
import { openInMemory } from '../src/db/embedded';
import { migrate } from '../src/db/migrate';

const target = new URL('../src/db/tables.ts', import.meta.url);
const database = await openInMemory();
await migrate(database);
const source = await generate({
  db: new Kysely({ dialect: new PostgresDialect({ pool: database.pool }) }),
  dialect: new CodegenDialect(),
  camelCase: true,
  outFile: null,
  includePattern: 'public.*',
  typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', numeric: 'number' },
  // Text in the database, where only text comparisons can use an index under row-level security.
  overrides: {
    columns: {
      'users.locale': "'en' | 'es'",
      'orders.channel': "'in_store' | 'online'",
      'cash_entries.kind': "'float' | 'pay_in' | 'pay_out' | 'sale_cash' | 'refund_cash'",
      'purchase_orders.status': "'draft' | 'sent' | 'received_partial' | 'received' | 'closed' | 'cancelled'",
    },
  },
});
await writeFile(target, await format(source, { ...(await resolveConfig(target)), parser: 'typescript' }));
await database.close();
