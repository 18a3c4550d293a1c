import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { migrationsFolder } from '../paths';
import type { Database } from './database';
import { transact } from './transaction';

// Roles belong to the cluster, not the database, so this runs at every start. An operator may have made it already.
const ENSURE_REQUEST_ROLE = `
  do $$ begin
    if to_regrole('backoffice_request') is null then create role backoffice_request nologin; end if;
    begin
      set local role backoffice_request;
      reset role;
    exception when insufficient_privilege then grant backoffice_request to current_user;
    end;
  exception when insufficient_privilege then
    raise 'The database user needs CREATEROLE, or to be granted a role named backoffice_request';
  end $$`;

const LEDGER = `
  create table if not exists migrations (name text primary key);
  alter table migrations enable row level security`;

/** Opens a transaction that may change the schema. Servers that start together wait here for the first. */
export const BEGIN_SCHEMA_CHANGE = `begin; select pg_advisory_xact_lock(hashtext('migrations'))`;

export const knownMigrations = async (): Promise<string[]> =>
  (await readdir(migrationsFolder)).filter((file) => file.endsWith('.sql')).sort();

export async function appliedMigrations(client: pg.ClientBase | pg.Pool): Promise<string[]> {
  const ledger = await client.query(`select where to_regclass('migrations') is not null`);
  if (ledger.rowCount === 0) return [];
  const { rows } = await client.query<{ name: string }>('select name from migrations');
  return rows.map((row) => row.name).sort();
}

/** Applies those of `wanted` that are missing, inside a transaction that `BEGIN_SCHEMA_CHANGE` opened. */
export async function applyMigrations(client: pg.ClientBase, wanted: string[]): Promise<void> {
  const applied = await appliedMigrations(client);
  if (applied.some((name) => !wanted.includes(name))) {
    throw new Error('This database was written by a newer release. Upgrade the server to open it.');
  }
  await client.query(ENSURE_REQUEST_ROLE);
  if (applied.length === 0) await client.query(LEDGER);
  for (const name of wanted.filter((file) => !applied.includes(file))) {
    await client.query(await readFile(join(migrationsFolder, name), 'utf8'));
    await client.query('insert into migrations values ($1)', [name]);
  }
}

/** Applies what is missing, all or nothing. */
export async function migrate(database: Database): Promise<void> {
  const known = await knownMigrations();
  await transact(database, BEGIN_SCHEMA_CHANGE, ({ client }) => applyMigrations(client, known));
}
