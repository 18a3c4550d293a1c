import type pg from 'pg';
import type { Database } from '../db/database';
import { appliedMigrations, applyMigrations, BEGIN_SCHEMA_CHANGE } from '../db/migrate';
import { knownMigrations } from '../db/migration-files';
import { transactWithoutDeadline } from '../db/transaction';
import { readForeignKeys, readTables, type Table } from './catalog';
import type { Backup } from './file';
import type { Batch } from './format';

async function clearDatabase(client: pg.ClientBase, replace: boolean): Promise<void> {
  if ((await appliedMigrations(client)).length === 0) return;
  // Every record has an account behind it, so a server that was only started has nothing to lose.
  if (!replace && (await client.query('select from users limit 1')).rowCount)
    throw new Error('This database already holds data. To erase it and load the backup, add --replace.');
  await client.query('drop schema app, public cascade; create schema public');
}

async function insertBatch(client: pg.ClientBase, tables: Table[], { table, columns, rows }: Batch): Promise<void> {
  // Only names that the catalog has reach the statement.
  const known = tables.find(({ name }) => name === table)?.columns;
  const values = columns.map((column, index) => {
    const type = known?.find(({ name }) => name === column)?.type;
    if (!type) throw new Error(`The backup has a column that its release does not: ${table}.${column}`);
    return `(fields ->> ${index})::${type}`;
  });
  if (!known) throw new Error(`The backup has a table that its release does not: ${table}`);
  await client
    .query(
      `insert into ${table} (${columns.join()}) overriding system value
     select ${values.join()} from jsonb_array_elements($1) as fields`,
      [JSON.stringify(rows)],
    )
    .catch((error: Error) => {
      throw new Error(`The backup's ${table} cannot be loaded (${error.message}). Nothing was changed.`);
    });
}

/**
 * Runs `load` with triggers off, and checks foreign keys once all rows are in, so that their order does not matter.
 * A table's owner may do both; no superuser is needed.
 */
export async function loadInBulk(client: pg.ClientBase, load: (tables: Table[]) => Promise<void>): Promise<void> {
  const tables = await readTables(client);
  const foreignKeys = await readForeignKeys(client, tables);
  for (const { drop } of foreignKeys) await client.query(drop);
  for (const { name } of tables) await client.query(`alter table ${name} disable trigger user`);

  await load(tables);

  for (const { name, columns } of tables) {
    await client.query(`alter table ${name} enable trigger user; analyze ${name}`);
    for (const column of columns.filter(({ sequence }) => sequence))
      await client.query(`select setval($1, max(${column.name})) from ${name}`, [column.sequence]);
  }
  for (const { add } of foreignKeys) await client.query(add);
}

/** Rebuilds the schema of the backup's release, loads it and migrates on, in one transaction. */
export async function restore(database: Database, backup: Backup, { replace }: { replace: boolean }): Promise<void> {
  const known = await knownMigrations();
  const ofBackup = known.filter(({ name }) => backup.migrations.includes(name));
  await transactWithoutDeadline(database, BEGIN_SCHEMA_CHANGE, async ({ client }) => {
    await clearDatabase(client, replace);
    await applyMigrations(client, ofBackup);
    // Only a year can come first, so that no date is guessed at.
    await client.query(`set local datestyle = 'ISO, YMD'`);
    // The backup has the rows that migrations make, and the totals that triggers keep.
    await loadInBulk(client, async (tables) => {
      for (const { name } of tables) await client.query(`delete from ${name}`);
      for await (const batch of backup.batches) await insertBatch(client, tables, batch);
    });
    await applyMigrations(client, known);
  });
}
