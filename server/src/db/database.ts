import pg from 'pg';
import type { Config } from '../config';
import { QUERY_SETTINGS } from './settings';
import './value-types';

export interface Database {
  pool: pg.Pool;
  /** Vacuums and checkpoints, where the database does not do so itself. */
  maintain?: () => Promise<void>;
  close: () => Promise<void>;
}

/** How a server's connections appear in `pg_stat_activity`. */
export const SERVER_APPLICATION_NAME = 'backoffice';

const SESSION_SETTINGS = [
  ...QUERY_SETTINGS,
  'datestyle=ISO',
  'jit=off',
  // Frees the locks of a server that froze or lost its network inside a transaction.
  'idle_in_transaction_session_timeout=60s',
];

const poolShapes = {
  server: { max: 10, application_name: SERVER_APPLICATION_NAME },
  // One session, as on the embedded database, since a backup's cursors outlive their transaction.
  command: { max: 1, application_name: 'backoffice command' },
};
type User = keyof typeof poolShapes;

export function connectToPostgres(connectionString: string, user: User = 'server'): Database {
  const pool = new pg.Pool({
    connectionString,
    ...poolShapes[user],
    min: 1,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // A lost connection fails its query, which is where it is handled. Unheard, these events would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return { pool, close: () => pool.end() };
}

export async function openDatabase(config: Config, user: User = 'server'): Promise<Database> {
  if (!config.databaseUrl) {
    // Loaded on demand, to keep it out of the memory of a server on PostgreSQL.
    const { openEmbedded } = await import('./embedded');
    return openEmbedded(config.dataDir);
  }
  const database = connectToPostgres(config.databaseUrl, user);
  try {
    await database.pool.query('select');
    return database;
  } catch (error) {
    await database.close();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The PostgreSQL database of DATABASE_URL cannot be opened: ${message || code}`);
  }
}
