import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../scripts/postgres.mjs';
import { connectToPostgres } from '../../src/db/database';
import { ANSWER_TIMEOUT_MS } from '../../src/db/deadline';
import { liftDeadline } from '../../src/db/query-builder';
import { asSystem, asSystemJob } from '../../src/db/system';
import { makeCertificate } from '../support/certificate';
import { postgresUrl } from '../support/databases';
import { refused } from '../support/people';
import { buildRelease, failedWith, postgres, privatePostgres, scratchFolder, withSql } from './processes';
import { openShop } from './shop';

const release = await buildRelease();
const unavailable = refused(503, 'database_unavailable');
const atPort = (url, port) => ({ DATABASE_URL: Object.assign(new URL(url), { host: `127.0.0.1:${port}` }).href });

async function startPgBouncer({ url, folder, user }) {
  const port = await freePort();
  writeFileSync(join(folder, 'users'), '"backoffice" ""');
  writeFileSync(
    join(folder, 'pgbouncer.ini'),
    `[databases]
     * = host=127.0.0.1 port=${new URL(url).port}
     [pgbouncer]
     listen_addr = 127.0.0.1
     listen_port = ${port}
     unix_socket_dir =
     auth_type = trust
     auth_file = users
     pool_mode = session`,
  );
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const pooler = spawn('pgbouncer', ['pgbouncer.ini'], { ...user, cwd: folder, env, stdio: 'ignore' });
  await once(pooler, 'spawn');
  onTestFinished(() => pooler.kill('SIGKILL'));
  const settings = atPort(url, port);
  await vi.waitFor(() => withSql(settings, () => undefined), 30_000);
  return settings;
}

/** Passes connections on to the database until it is told to stall, and closes none. */
async function startRelay({ DATABASE_URL }) {
  const { hostname, port } = new URL(DATABASE_URL);
  const relay = { isStalled: false };
  const listener = createServer((near) => {
    const far = connect(port, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => relay.isStalled || to.write(bytes));
      from.on('error', () => undefined).on('close', () => to.destroy());
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());
  return Object.assign(relay, { settings: atPort(DATABASE_URL, listener.address().port) });
}

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  test('through PgBouncer in session mode it migrates, sells and backs up', async () => {
    const settings = await startPgBouncer((await privatePostgres()).cluster);
    const { manager, sale } = await openShop(await release.start(settings));
    expect((await manager.call('createOrder', sale)).number).toBe(1);
    const file = join(scratchFolder(), 'pooled.backup');
    expect((await release.run(settings, 'backup', file)).status).toBe(0);
    expect(await release.run(settings, 'restore', file, '--replace')).toEqual(failedWith('A server is using'));
  });

  test('an address’s own options are kept, and replace none of the server’s', async () => {
    const options = encodeURIComponent('-c work_mem=7MB -c timezone=Asia/Tokyo -c datestyle=German');
    const { pool, close } = connectToPostgres(`${(await postgres()).DATABASE_URL}?options=${options}`);
    onTestFinished(close);
    const { rows } = await pool.query(
      `select current_setting('work_mem') as memory, current_setting('jit') as jit, '2026-01-31 09:30Z'::timestamptz as at`,
    );
    expect(rows).toEqual([{ memory: '7MB', jit: 'off', at: '2026-01-31T09:30:00.000Z' }]);
  });

  test('sslmode encrypts, and checks the certificate against sslrootcert', async () => {
    const { cluster } = await privatePostgres();
    const files = makeCertificate(join(cluster.folder, 'data'));
    if (cluster.user.uid) chownSync(files.key, cluster.user.uid, cluster.user.gid);
    cluster.administer('alter system set ssl = on');
    cluster.stop();
    cluster.start();
    const isEncrypted = (parameters) =>
      withSql({ DATABASE_URL: `${cluster.url}?${parameters}` }, async (query) => {
        return (await query('select ssl from pg_stat_ssl where pid = pg_backend_pid()'))[0].ssl;
      });
    expect(await isEncrypted('')).toBe(false);
    expect(await isEncrypted('sslmode=no-verify')).toBe(true);
    expect(await isEncrypted(`sslmode=verify-full&sslrootcert=${files.cert}`)).toBe(true);
    await expect(isEncrypted('sslmode=verify-full')).rejects.toThrow('self-signed certificate');
  });

  test('while the database stalls with its connections open, requests get 503, and then recover', async () => {
    const relay = await startRelay(await postgres());
    const { manager, sale, storeId } = await openShop(await release.start(relay.settings));
    relay.isStalled = true;
    // More than the pool has connections.
    const answers = await Promise.all([
      manager.attempt('createOrder', sale),
      manager.attempt('getHealth', {}),
      manager.attempt('getMe', {}),
      ...Array.from({ length: 12 }, () => manager.attempt('listOrders', { storeId })),
    ]);
    expect(answers).toMatchObject(answers.map(() => unavailable));
    relay.isStalled = false;
    await vi.waitFor(() => manager.call('getHealth', {}), 60_000);
    expect((await manager.call('createOrder', sale)).number).toBe(1);
  });

  test('a slow statement is cancelled, but not that of a rebuild, a job, a migration or a backup', async () => {
    const slow = `select pg_sleep(${ANSWER_TIMEOUT_MS / 1000 + 1})`;
    const [settings, upgraded, newer] = [await postgres(), await postgres(), await buildRelease()];
    writeFileSync(join(newer.folder, 'migrations/9999_slow.sql'), slow);
    const database = connectToPostgres(settings.DATABASE_URL);
    onTestFinished(database.close);

    const heldUpBackup = withSql(settings, async (query) => {
      await query('begin; lock table orders');
      const backup = release.run(settings, 'backup', join(scratchFolder(), 'slow.backup'));
      const waiting = `select from pg_locks where not granted and relation = 'orders'::regclass`;
      await vi.waitUntil(async () => (await query(waiting)).length > 0, 60_000);
      await query(`${slow}; commit`);
      return backup;
    });
    const outcomes = await Promise.allSettled([
      asSystem(database, (db) => sql.raw(slow).execute(db)),
      asSystem(database, (db) => liftDeadline(db).then(() => sql.raw(slow).execute(db))),
      asSystemJob(database, (db) => sql.raw(slow).execute(db)),
      newer.start(upgraded),
      heldUpBackup,
    ]);
    expect(outcomes).toMatchObject([
      { reason: { code: 'database_unavailable' } },
      ...Array(3).fill({ status: 'fulfilled' }),
      { value: { status: 0 } },
    ]);
    const afterwards = await Promise.all([1, 2, 3].map(() => database.pool.query('show statement_timeout')));
    expect(afterwards.map(({ rows }) => rows[0].statement_timeout)).toEqual(['10s', '10s', '10s']);
  });
});
