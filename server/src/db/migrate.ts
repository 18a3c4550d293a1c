import type pg from 'pg';
import type { Database } from './database';
import { knownMigrations, type Migration } from './migration-files';
import { transactWithoutDeadline } from './transaction';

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
  alter table migrations add column if not exists checksum text, enable row level security`;

const RECORD = 'insert into migrations values ($1, $2) on conflict (name) do update set checksum = $2';

/** Opens a transaction that may change the schema. Servers that start together wait here for the first. */
export const BEGIN_SCHEMA_CHANGE = `begin; select pg_advisory_xact_lock(hashtext('migrations'))`;

/** Release 0.1.0 kept no checksums. */
type AppliedMigration = Pick<Migration, 'name'> & Partial<Pick<Migration, 'checksum'>>;

export async function appliedMigrations(client: pg.ClientBase | pg.Pool): Promise<AppliedMigration[]> {
  const ledger = await client.query(`select where to_regclass('migrations') is not null`);
  if (ledger.rowCount === 0) return [];
  return (await client.query<AppliedMigration>('select * from migrations order by name collate "C"')).rows;
}

function refuseOtherSchema(applied: AppliedMigration[], wanted: Migration[]): void {
  const checksums = new Map(wanted.map(({ name, checksum }) => [name, checksum]));
  if (applied.some(({ name }) => !checksums.has(name)))
    throw new Error('This database was written by a newer release. Upgrade the server to open it.');
  const edited = applied.find(({ name, checksum }) => checksum && checksum !== checksums.get(name));
  if (edited) {
    throw new Error(
      `The migration ${edited.name} has changed since this database applied it. Put that file back as it was, and make the change in a new one.`,
    );
  }
}

/** Applies those of `wanted` that are missing, inside a transaction that `BEGIN_SCHEMA_CHANGE` opened. */
export async function applyMigrations(client: pg.ClientBase, wanted: Migration[]): Promise<void> {
  const applied = await appliedMigrations(client);
  refuseOtherSchema(applied, wanted);
  await client.query(ENSURE_REQUEST_ROLE);
  if (!applied[0]?.checksum) await client.query(LEDGER);
  for (const { name, sql, checksum } of wanted) {
    const entry = applied.find((migration) => migration.name === name);
    if (!entry) await client.query(sql);
    if (!entry?.checksum) await client.query(RECORD, [name, checksum]);
  }
}

/** Applies what is missing, all or nothing. */
export async function migrate(database: Database): Promise<void> {
  const known = await knownMigrations();
  await transactWithoutDeadline(database, BEGIN_SCHEMA_CHANGE, ({ client }) => applyMigrations(client, known));
}
