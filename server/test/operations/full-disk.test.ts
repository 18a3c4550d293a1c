import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { postgresUrl } from '../support/databases';
import { refused } from '../support/people';
import { buildRelease, embedded, privatePostgres, withSql } from './processes';
import { openShop } from './shop';

const release = await buildRelease();
const full = refused(503, 'storage_full');

test.runIf(!postgresUrl && process.platform === 'linux')(
  'when the embedded database cannot write, sales get 503, none that was answered is lost, and it recovers',
  async () => {
    const settings = await embedded();
    const server = await release.start(settings);
    const { manager, sale } = await openShop(server);
    const limitFileSize = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const sold = [];

    for (let round = 0; round < 2; round++) {
      sold.push(await manager.call('createOrder', sale));
      limitFileSize(0);
      const keys = Array.from({ length: 5 }, () => ({ 'idempotency-key': randomUUID() }));
      const answers = await Promise.all(keys.map((key) => manager.attempt('createOrder', sale, key)));
      expect(answers).toMatchObject(keys.map(() => full));
      expect(await manager.attempt('getHealth', {})).toMatchObject(full);

      limitFileSize('unlimited');
      // Without a call to /health, which must not be what revives it.
      await vi.waitFor(() => manager.call('createOrder', sale, keys[0]), { timeout: 60_000, interval: 200 });
      for (const key of keys) sold.push(await manager.call('createOrder', sale, key));
      expect(await manager.call('getHealth', {})).toEqual({ status: 'ok' });
    }

    await server.stop('SIGKILL');
    const stored = await withSql(settings, (query) => query('select id, number from orders order by number'));
    expect(stored).toEqual(sold.map(({ id }, index) => ({ id, number: index + 1 })));
  },
);

// PostgreSQL's own disk cannot be filled from here, so triggers raise the error that it would.
test.runIf(postgresUrl)('when PostgreSQL reports a full disk, sales get 503 and reads go on', async () => {
  const { cluster, settings } = await privatePostgres();
  const server = await release.start(settings);
  const { manager, sale, storeId } = await openShop(server);
  const first = await manager.call('createOrder', sale);
  const asSuperuser = (text) =>
    withSql({ DATABASE_URL: cluster.url.replace('backoffice@', 'postgres@') }, (query) => query(text));

  await asSuperuser(`
    create function no_rows() returns trigger language plpgsql as 'begin raise disk_full; end';
    create function no_tables() returns event_trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_rows before insert on orders execute function no_rows();
    create event trigger no_tables on ddl_command_start when tag in ('CREATE TABLE AS') execute function no_tables()`);
  expect(await manager.attempt('createOrder', sale)).toMatchObject(full);
  expect(await manager.attempt('getHealth', {})).toMatchObject(full);
  expect((await manager.call('listOrders', { storeId })).items).toMatchObject([{ id: first.id }]);

  await asSuperuser('drop function no_rows, no_tables cascade');
  expect(await manager.call('getHealth', {})).toEqual({ status: 'ok' });
  expect((await manager.call('createOrder', sale)).number).toBe(2);
});
