import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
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

/** Applies what is missing, all or nothing. Servers that start together wait for the first. */
export async function migrate(database: Database): Promise<void> {
  const known = (await readdir(migrationsFolder)).sort();
  await transact(database, `begin; select pg_advisory_xact_lock(hashtext('migrations'))`, async ({ client }) => {
    await client.query(LEDGER);
    const applied = (await client.query<{ name: string }>('select name from migrations')).rows.map((row) => row.name);
    if (applied.some((name) => !known.includes(name))) {
      throw new Error('This database was written by a newer release. Upgrade the server to open it.');
    }
    await client.query(ENSURE_REQUEST_ROLE);
    for (const name of known.filter((file) => !applied.includes(file))) {
      await client.query(await readFile(join(migrationsFolder, name), 'utf8'));
      await client.query('insert into migrations values ($1)', [name]);
    }
  });
}
