import { afterAll } from 'vitest';
import { readConfig } from '../../src/config';
import { connectToPostgres } from '../../src/db/database';
import { openInMemory } from '../../src/db/embedded';
import { applyMigrations, BEGIN_SCHEMA_CHANGE } from '../../src/db/migrate';
import { knownMigrations } from '../../src/db/migration-files';
import { transact } from '../../src/db/transaction';
import { buildServer } from '../../src/http/app';
import { createPostgresDatabase, postgresUrl } from '../support/databases';

/** An empty database with the schema of 0.1.0. */
export async function openFirstRelease() {
  const database = postgresUrl
    ? connectToPostgres(await createPostgresDatabase({ migrated: false }))
    : await openInMemory();
  const released = (await knownMigrations()).filter(({ name }) => name < '0015');
  await transact(database, BEGIN_SCHEMA_CHANGE, ({ client }) => applyMigrations(client, released));
  return database;
}

/** Starts today's server on it. */
export async function upgrade(database) {
  const { app, services } = await buildServer(readConfig({ RATE_LIMIT_PER_MINUTE: '0' }), database);
  afterAll(() => app.close().then(database.close));
  return { services, origin: await app.listen({ port: 0, host: '127.0.0.1' }) };
}
