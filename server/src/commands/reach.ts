import { existsSync } from 'node:fs';
import type { Config } from '../config';
import { openDatabase, SERVER_APPLICATION_NAME, type Database } from '../db/database';
import { FolderInUse } from '../db/folder-lock';
import { appliedMigrations } from '../db/migrate';
import { embeddedDatabaseIn } from '../paths';
import { operatorOn, type Operator } from './operator';
import { operatorThroughSocket } from './socket';

async function withDatabase<Result>(config: Config, work: (database: Database) => Promise<Result>): Promise<Result> {
  const database = await openDatabase(config, 'command');
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Opens the database, or asks the server that holds its folder. A mistyped setting must not yield an empty backup. */
export async function withOperator<Result>(
  config: Config,
  work: (operator: Operator) => Promise<Result>,
): Promise<Result> {
  const place = config.databaseUrl ? 'the database of DATABASE_URL' : config.dataDir;
  const noData = new Error(`There is no back office data in ${place}. Use the server's DATA_DIR or DATABASE_URL.`);
  if (!config.databaseUrl && !existsSync(embeddedDatabaseIn(config.dataDir))) throw noData;
  try {
    return await withDatabase(config, async (database) => {
      if ((await appliedMigrations(database.pool)).length === 0) throw noData;
      return work(operatorOn(database));
    });
  } catch (error) {
    if (error instanceof FolderInUse) return work(operatorThroughSocket(config.dataDir));
    throw error;
  }
}

/** For a restore: a server that ran on would keep the old signing key, and take sales that are about to be erased. */
export async function withStoppedDatabase(config: Config, work: (database: Database) => Promise<void>): Promise<void> {
  const inUse = new Error('A server is using this database. Stop it, restore, and start it again.');
  await withDatabase(config, async (database) => {
    const servers = await database.pool.query(
      'select from pg_stat_activity where datname = current_database() and application_name = $1',
      [SERVER_APPLICATION_NAME],
    );
    if (servers.rowCount) throw inUse;
    await work(database);
  }).catch((error: unknown) => {
    throw error instanceof FolderInUse ? inUse : error;
  });
}
