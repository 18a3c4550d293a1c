// The real server on an in-memory database, for the app's Jest tests. It lives as long as the process that forked it.
import { readConfig } from '../../src/config';
import { buildServer } from '../../src/http/app';
import { openMigratedInMemory } from '../../tools/prepared-database';

process.on('disconnect', () => process.exit());
const config = readConfig({ TRUST_PROXY: 'loopback', RATE_LIMIT_PER_MINUTE: '0' });
const { app } = await buildServer(config, await openMigratedInMemory());
process.send(await app.listen({ port: 0, host: '127.0.0.1' }));
