import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, afterEach, onTestFinished } from 'vitest';
import { bundleServer } from '../../../scripts/bundle-server.mjs';
import { startPostgres } from '../../../scripts/postgres.mjs';
import { root } from '../../../scripts/run.mjs';
import { openDatabase } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { databaseCache, schemaDigest } from '../../tools/prepared-database';
import { createPostgresDatabase, postgresUrl } from '../support/databases';

const folders = [];
const running = new Set();

afterEach(() => Promise.all([...running].map((child) => child.stop('SIGKILL'))));
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export function scratchFolder(parent = tmpdir()) {
  mkdirSync(parent, { recursive: true });
  folders.push(mkdtempSync(join(parent, 'backoffice-test-')));
  return folders.at(-1);
}

export const unusedFolder = () => ({ DATA_DIR: join(scratchFolder(), 'data') });

/** The settings of a data folder with no data. Making one takes seconds, so it is a copy of a cached one. */
export async function embedded({ migrated = true, DATA_DIR = unusedFolder().DATA_DIR } = {}) {
  const original = join(databaseCache, migrated ? schemaDigest : 'blank');
  if (!existsSync(original)) {
    const made = join(scratchFolder(databaseCache), 'data');
    if (migrated) await embedded({ migrated: false, DATA_DIR: made });
    const database = await openDatabase({ dataDir: made });
    if (migrated) await migrate(database);
    await database.close();
    // Another test file may have got there first.
    await rename(made, original).catch(() => undefined);
  }
  cpSync(original, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}
export const postgres = async (options) => ({ DATABASE_URL: await createPostgresDatabase(options) });

/** A PostgreSQL for one test alone, which may stop it or change its settings. */
export async function privatePostgres(roles) {
  const cluster = await startPostgres(roles);
  onTestFinished(cluster.remove);
  return { cluster, settings: { DATABASE_URL: cluster.url } };
}

/** The kind that this run of the suite is about. */
export const newDatabase = postgresUrl ? postgres : embedded;

/** SQL that sees every row. An embedded database must have no server running. */
export async function withSql(settings, work) {
  const config = { dataDir: settings.DATA_DIR, databaseUrl: settings.DATABASE_URL };
  const database = await openDatabase(config, 'command');
  try {
    return await work(async (text, values) => (await database.pool.query(text, values)).rows);
  } finally {
    await database.close();
  }
}

/** Every row of every table, to compare two databases. */
export const contentOf = (settings) =>
  withSql(settings, async (query) => {
    const content = {};
    for (const { tablename } of await query(`select tablename from pg_tables where schemaname = 'public'`)) {
      const rows = await query(`select to_jsonb(t)::text as fields from ${pg.escapeIdentifier(tablename)} t`);
      content[tablename] = rows.map((row) => row.fields).sort();
    }
    return content;
  });

/** The `backoffice` command as it ships, bundled where it finds the dependencies. Call it at the top of a test file. */
export async function buildRelease() {
  const folder = scratchFolder(join(root, 'node_modules/.cache'));
  const command = await bundleServer(folder);

  function launch(settings, ...parameters) {
    // Optimising PGlite's code takes nearly half of a short-lived process's time.
    const spawned = spawn(process.execPath, ['--liftoff-only', command, ...parameters], {
      env: { PORT: '0', TRUST_PROXY: 'loopback', RATE_LIMIT_PER_MINUTE: '0', ...settings },
    });
    const child = {
      output: '',
      pid: spawned.pid,
      stdout: spawned.stdout,
      ended: once(spawned, 'close').then(([status]) => {
        running.delete(child);
        return { status, output: child.output };
      }),
      stop(signal = 'SIGTERM') {
        spawned.kill(signal);
        return child.ended;
      },
    };
    for (const stream of [spawned.stdout, spawned.stderr]) stream.on('data', (text) => (child.output += text));
    running.add(child);
    return child;
  }

  return {
    folder,
    launch,
    run: (settings, ...parameters) => launch(settings, ...parameters).ended,
    async start(settings) {
      const child = launch(settings);
      const origin = await new Promise((resolve, reject) => {
        child.stdout.on('data', () => {
          const address = /running at (https?:[^\s,]+)/.exec(child.output);
          if (address) resolve(address[1]);
        });
        child.ended.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)));
      });
      return Object.assign(child, { origin });
    },
  };
}

/** For `toEqual` on the end of a command. */
export const failedWith = (message) => ({
  status: 1,
  output: { asymmetricMatch: (output) => output.includes(message), toAsymmetricMatcher: () => message },
});
