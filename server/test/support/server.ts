import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll } from 'vitest';
import { readConfig } from '../../src/config';
import { connectToPostgres } from '../../src/db/database';
import { openInMemory } from '../../src/db/embedded';
import { buildServer } from '../../src/http/app';

/** Set by `npm run test:postgres`. Only there do transactions really overlap. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** An empty database on the test PostgreSQL. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, postgresUrl).href;
}

/** The real server on a database of its own, with a clock that can be moved. Call it at the top of a test file. */
export async function startTestServer(settings = {}) {
  const database = postgresUrl ? connectToPostgres(await createPostgresDatabase()) : await openInMemory();
  let offsetMs = 0;
  const config = readConfig({ TRUST_PROXY: 'loopback', RATE_LIMIT_PER_MINUTE: '0', ...settings });
  const { app, services } = await buildServer(config, database, () => new Date(Date.now() + offsetMs).toISOString());
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });
  afterAll(async () => {
    await app.close();
    await database.close();
  });
  return {
    origin,
    app,
    services,
    /** Access tokens expire with it, so call `refresh()` on the people who carry on. */
    moveClock: ({ days = 0, minutes = 0 }) => void (offsetMs += (days * 1440 + minutes) * 60_000),
    /** SQL that sees every row. */
    query: async (text, values) => (await database.pool.query(text, values)).rows,
  };
}
