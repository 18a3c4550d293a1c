import pg from 'pg';
import type { Config } from '../config';
import { ANSWER_TIMEOUT_MS, STATEMENT_TIMEOUT_MS, timed } from './deadline';
import { watchDisk, type DiskWatch } from './disk-watch';
import { survivingLostConnections } from './errors';
import { QUERY_SETTINGS } from './settings';
import './value-types';

export interface Database {
  readonly pool: pg.Pool;
  /** How long to wait for each statement. The embedded database runs in this thread, so it cannot stall alone. */
  answerTimeoutMs?: number;
  disk?: DiskWatch;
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
  'idle_in_transaction_session_timeout=60000',
];

const TRIAL_WRITE = `create temp table trial on commit drop as select repeat(' ', 1000) from generate_series(1, 2000)`;

const users = {
  server: { max: 10, name: SERVER_APPLICATION_NAME, statementTimeoutMs: STATEMENT_TIMEOUT_MS },
  // One session, as on the embedded database, since a backup's cursors outlive their transaction.
  command: { max: 1, name: 'backoffice command', statementTimeoutMs: 0 },
};
type User = keyof typeof users;

export function connectToPostgres(connectionString: string, user: User = 'server'): Database {
  const { max, name, statementTimeoutMs } = users[user];
  const settings = [...SESSION_SETTINGS, `statement_timeout=${statementTimeoutMs}`, `application_name='${name}'`];
  const pool = new pg.Pool({
    connectionString,
    max,
    min: 1,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    // Not as start-up options, which PgBouncer refuses and an address's own `options` would replace.
    onConnect: (client) =>
      client.query(timed(settings.map((setting) => `set ${setting}`).join(';'), ANSWER_TIMEOUT_MS)),
  });
  return {
    pool: survivingLostConnections(pool),
    answerTimeoutMs: ANSWER_TIMEOUT_MS,
    disk: watchDisk(() => pool.query(timed(TRIAL_WRITE, ANSWER_TIMEOUT_MS))),
    close: () => pool.end(),
  };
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
