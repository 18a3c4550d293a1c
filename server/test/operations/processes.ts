import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, afterEach } from 'vitest';
import { bundleServer } from '../../../scripts/bundle-server.mjs';
import { root } from '../../../scripts/run.mjs';
import { openDatabase } from '../../src/db/database';
import { createPostgresDatabase, postgresUrl } from '../support/server';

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

// Making an embedded database takes seconds, so tests copy one that has no schema. `npm ci` clears this cache.
const cache = join(root, 'node_modules/.cache');
const blank = join(cache, 'blank-database');

/** The settings of an empty database. */
export async function embedded(settings = unusedFolder()) {
  if (!existsSync(blank)) {
    const made = join(scratchFolder(cache), 'data');
    await withSql({ DATA_DIR: made }, () => undefined);
    // Another test file may have got there first.
    await rename(made, blank).catch(() => undefined);
  }
  cpSync(blank, settings.DATA_DIR, { recursive: true });
  return settings;
}
export const postgres = async () => ({ DATABASE_URL: await createPostgresDatabase() });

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
  const folder = scratchFolder(cache);
  const command = await bundleServer(folder);

  function launch(settings, ...parameters) {
    const spawned = spawn(process.execPath, [command, ...parameters], {
      env: { PORT: '0', TRUST_PROXY: 'loopback', RATE_LIMIT_PER_MINUTE: '0', ...settings },
    });
    const child = {
      output: '',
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
