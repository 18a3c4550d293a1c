import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connectToPostgres } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { openMigratedInMemory, schemaDigest } from '../../tools/prepared-database';

/** Set by `npm run test:postgres`. Only there do transactions really overlap. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

const newName = () => `test_${randomUUID().replaceAll('-', '')}`;
const urlOf = (name) => new URL(name, postgresUrl).href;

async function migratedTemplate(admin) {
  const template = `template_${schemaDigest}`;
  // Test files that start together wait here for the first.
  await admin.query('select pg_advisory_lock(hashtext($1))', [template]);
  if ((await admin.query('select from pg_database where datname = $1', [template])).rowCount === 0) {
    const draft = newName();
    await admin.query(`create database ${draft}`);
    const database = connectToPostgres(urlOf(draft));
    await migrate(database).finally(database.close);
    await admin.query(`alter database ${draft} rename to ${template}`);
  }
  return template;
}

/** The address of a new database on the test PostgreSQL, with no data. */
export async function createPostgresDatabase({ migrated = true } = {}) {
  const name = newName();
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  try {
    await admin.query(`create database ${name} template ${migrated ? await migratedTemplate(admin) : 'template1'}`);
  } finally {
    await admin.end();
  }
  return urlOf(name);
}

/** A migrated database of the kind that this run of the suite is about. */
export const openTestDatabase = async () =>
  postgresUrl ? connectToPostgres(await createPostgresDatabase()) : openMigratedInMemory();
