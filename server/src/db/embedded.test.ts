import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { embedded } from '../../test/operations/processes';
import { openShop } from '../../test/operations/shop';
import { refused } from '../../test/support/people';
import { readConfig } from '../config';
import { buildServer } from '../http/app';
import { embeddedDatabaseIn } from '../paths';
import { openEmbedded } from './embedded';

// Both do their real work, unless a test has the disk answer otherwise.
vi.mock('node:fs', async (original) => ({ ...(await original()), fsyncSync: vi.fn((await original()).fsyncSync) }));
vi.mock('node:fs/promises', async (original) => ({ ...(await original()), statfs: vi.fn((await original()).statfs) }));
afterEach(() => vi.resetAllMocks());

const config = readConfig({ ...(await embedded()), TRUST_PROXY: 'loopback' });
const database = await openEmbedded(config.dataDir);
const { app } = await buildServer(config, database);
const { manager, sale, storeId } = await openShop({ origin: await app.listen({ port: 0, host: '127.0.0.1' }) });
afterAll(() => app.close().then(database.close));

const full = refused(503, 'storage_full');

test('the log is synced before each sale is answered, and a read syncs nothing', async () => {
  const log = join(embeddedDatabaseIn(config.dataDir), 'pg_wal');
  const isOfLog = ({ ino }) => readdirSync(log).some((file) => statSync(join(log, file)).ino === ino);
  let logSyncs = 0;
  fsyncSync.mockImplementation((descriptor) => isOfLog(fstatSync(descriptor)) && logSyncs++);

  for (let sales = 0; sales < 10; sales++) {
    logSyncs = 0;
    await manager.call('listOrders', { storeId });
    expect(logSyncs).toBe(0);
    await manager.call('createOrder', sale);
    expect(logSyncs).toBeGreaterThan(0);
  }
});

test('a sale whose sync fails is not answered as saved, and its retry saves it once', async () => {
  const { number } = await manager.call('createOrder', sale);
  const key = { 'idempotency-key': 'unsynced' };
  fsyncSync.mockImplementationOnce(() => {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  });
  expect(await manager.attempt('createOrder', sale, key)).toMatchObject(full);
  await vi.waitFor(() => manager.call('getHealth', {}), { timeout: 60_000, interval: 200 });
  expect((await manager.call('createOrder', sale, key)).number).toBe(number + 1);
});

test('with the disk nearly full, writes are refused and reads go on', async () => {
  const last = await manager.call('createOrder', sale);
  statfs.mockResolvedValue({ bavail: 100, bsize: 4096 });
  await vi.waitFor(async () => expect(await manager.attempt('getHealth', {})).toMatchObject(full), 30_000);
  expect(await manager.attempt('createOrder', sale)).toMatchObject(full);
  expect((await manager.call('listOrders', { storeId })).items[0].id).toBe(last.id);
  expect((await manager.attempt('getMe', {})).status).toBe(200);

  statfs.mockReset();
  await vi.waitFor(() => manager.call('getHealth', {}), 30_000);
  expect((await manager.call('createOrder', sale)).number).toBe(last.number + 1);
});
