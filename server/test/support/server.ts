import { afterAll } from 'vitest';
import { readConfig } from '../../src/config';
import { buildServer } from '../../src/http/app';
import { openTestDatabase } from './databases';

export { postgresUrl } from './databases';

/** The real server on a database of its own, with a clock that can be moved. Call it at the top of a test file. */
export async function startTestServer(settings = {}) {
  const database = await openTestDatabase();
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
