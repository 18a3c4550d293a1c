import { randomBytes } from 'node:crypto';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { createGzip } from 'node:zlib';
import type { Database } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { transactWithoutDeadline } from '../db/transaction';
import { readTables } from './catalog';
import { FORMAT, VERSION, type Batch, type Entry, type BackupPreamble } from './format';

// The small work_mem sends each cursor's rows to a temporary file.
const BEGIN_SNAPSHOT = `begin isolation level repeatable read, read only; set local work_mem = '256kB'`;
const asText = { getTypeParser: () => (value: string) => value };
const lineOf = (content: BackupPreamble | Entry) => `${JSON.stringify(content)}\n`;

/**
 * Held cursors keep one moment's rows past their transaction. So the embedded database's only connection is taken
 * just while the rows are copied, and serves the shop between the batches that are then read.
 */
function takeSnapshot(database: Database) {
  const prefix = `backup_${randomBytes(8).toString('hex')}`;
  return transactWithoutDeadline(database, BEGIN_SNAPSHOT, async ({ client }) => {
    const migrations = (await appliedMigrations(client)).map(({ name }) => name);
    const cursors = (await readTables(client)).map((table, index) => ({
      name: `${prefix}_${index}`,
      table: table.name,
      columns: table.columns.map((column) => column.name),
      batchSize: table.columns.some((column) => column.type === 'bytea') ? 5 : 500,
    }));
    for (const { name, table, columns } of cursors)
      await client.query(`declare ${name} no scroll cursor with hold for select ${columns.join()} from ${table}`);
    return { migrations, cursors };
  });
}

/** The database's pool must have a single connection, since the cursors belong to one session. */
export async function writeBackup(database: Database, destination: Writable): Promise<void> {
  const createdAt = new Date().toISOString();
  const { migrations, cursors } = await takeSnapshot(database);
  // Not pool.query, which discards its connection after an error.
  const run = <Row extends unknown[]>(text: string) =>
    transactWithoutDeadline(database, 'begin read only', ({ client }) =>
      client.query<Row>({ text, rowMode: 'array', types: asText }),
    );

  async function* lines() {
    yield lineOf({ format: FORMAT, version: VERSION, createdAt, migrations });
    let totalRows = 0;
    for (const { name, table, columns, batchSize } of cursors) {
      for (;;) {
        await letRequestsIn();
        const { rows } = await run<Batch['rows'][number]>(`fetch ${batchSize} from ${name}`);
        if (rows.length === 0) break;
        totalRows += rows.length;
        yield lineOf({ table, columns, rows });
      }
    }
    yield lineOf({ totalRows });
  }

  try {
    await pipeline(lines, createGzip(), destination);
  } finally {
    // If this fails the session is gone, and its cursors with it.
    await run(cursors.map(({ name }) => `close ${name}`).join(';')).catch(() => undefined);
  }
}
