import pg from 'pg';
import type { Config } from '../config';

export interface Database {
  pool: pg.Pool;
  /** Vacuums and checkpoints, where the database does not do so itself. */
  maintain?: () => Promise<void>;
  close: () => Promise<void>;
}

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;

// Amounts and quantities are bounded to 15 digits, which a number holds exactly. Sums and products use big.js or SQL.
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(DATE, (day) => day);
pg.types.setTypeParser(TIMESTAMPTZ, (instant) => new Date(instant).toISOString());

export function connectToPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 10_000,
    options: '-c timezone=UTC -c jit=off',
  });
  // A lost connection fails its query, which is where it is handled. Unheard, these events would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return { pool, close: () => pool.end() };
}

export async function openDatabase(config: Config): Promise<Database> {
  if (config.databaseUrl) return connectToPostgres(config.databaseUrl);
  // Loaded on demand, to keep it out of the memory of a server on PostgreSQL.
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(config.dataDir);
}
