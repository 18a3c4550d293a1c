import type { Config } from './config';
import { openDatabase } from './db/database';
import { buildServer, type Server } from './http/app';
import { startJobs } from './jobs';

/** Opens the database and listens until SIGINT or SIGTERM, which finish the requests in flight. */
export async function serve(config: Config): Promise<Server> {
  const database = await openDatabase(config);
  const server = await buildServer(config, database);
  await server.app.listen({ port: config.port, host: config.host });
  const stopJobs = startJobs(server);
  const stop = async () => {
    stopJobs();
    await server.app.close();
    await database.close();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
  return server;
}
