import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrationsFolder } from '../paths';

export interface Migration {
  name: string;
  sql: string;
  checksum: string;
}

async function readMigration(name: string): Promise<Migration> {
  // Git may check a file out with Windows line ends.
  const sql = (await readFile(join(migrationsFolder, name), 'utf8')).replaceAll('\r\n', '\n');
  return { name, sql, checksum: createHash('sha256').update(sql).digest('hex') };
}

/** This release's migrations, in the order that they run. */
export async function knownMigrations(): Promise<Migration[]> {
  const names = (await readdir(migrationsFolder)).filter((file) => file.endsWith('.sql'));
  return Promise.all(names.sort().map(readMigration));
}
