import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { PASSWORD, refused, signUp, visitor } from '../support/people';
import { postgresUrl } from '../support/server';
import { buildRelease, failedWith, postgres, privatePostgres, withSql } from './processes';
import { openShop, photoFrom, through } from './shop';

const release = await buildRelease();

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  test('two servers that start together act as one', async () => {
    const settings = await postgres({ migrated: false });
    const servers = await Promise.all([release.start(settings), release.start(settings)]);
    const [first, second] = servers;
    const shop = await openShop(first);
    const managers = servers.map((server) => through(server, shop.manager));
    const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index % 2)));

    const orders = await times(20, (side) => managers[side].call('createOrder', shop.sale));
    expect(orders.map((order) => order.number).sort((a, b) => a - b)).toEqual(orders.map((_, index) => index + 1));
    const key = { 'idempotency-key': randomUUID() };
    const repeats = await times(6, (side) => managers[side].call('createOrder', shop.sale, key));
    expect(repeats.map((order) => order.number)).toEqual(Array(6).fill(21));
    expect(await photoFrom(second, shop.photoPath)).toEqual(await photoFrom(first, shop.photoPath));

    const guesser = visitor(first);
    const signIn = (side, password) =>
      through(servers[side], guesser).attempt('signIn', { email: shop.staff.email, password });
    for (let tries = 0; tries < 10; tries++) expect((await signIn(tries % 2, 'wrong')).status).toBe(401);
    expect((await signIn(0, PASSWORD)).status).toBe(429);

    await shop.owner.call('removeMembership', { id: shop.manager.memberId });
    expect(await managers[1].attempt('createOrder', shop.sale)).toMatchObject(refused(404, 'not_found'));

    await shop.staff.call('requestDeletion', {});
    await withSql(settings, async (query) => {
      await query(`update users set deletion_requested_at = deletion_requested_at - interval '15 days'`);
      // A server runs its jobs as it starts, and finishes them before it stops.
      const others = await times(2, () => release.start(settings));
      for (const other of others) expect((await other.stop()).output).not.toContain('failed');
      expect(await query(`select membership_id from access_log where action = 'erased'`)).toEqual([
        { membership_id: shop.staff.memberId },
      ]);
    });
  });

  test('while the database restarts requests get 503, the one in flight too, and then recover', async () => {
    const { cluster, settings } = await privatePostgres();
    const server = await release.start(settings);
    const { manager, sale } = await openShop(server);

    const unavailable = refused(503, 'database_unavailable');
    await withSql(settings, async (query) => {
      // The lock keeps a sale inside its transaction until the database goes down.
      await query('begin; lock table payments');
      const inFlight = manager.attempt('createOrder', sale);
      await vi.waitUntil(async () => (await query('select from pg_locks where not granted')).length > 0, 30_000);
      cluster.stop('immediate');
      expect(await inFlight).toMatchObject(unavailable);
    });
    expect(await manager.attempt('createOrder', sale)).toMatchObject(unavailable);
    expect(await manager.attempt('getMe', {})).toMatchObject(unavailable);
    expect(await manager.attempt('getHealth', {})).toMatchObject(unavailable);
    expect(await manager.attempt('getMenu', { slug: 'airport' })).toMatchObject({
      status: 503,
      body: expect.stringContaining('<h1>The menu can’t be shown right now'),
    });
    expect(await release.run(settings)).toEqual(failedWith('DATABASE_URL cannot be opened'));
    cluster.start();
    await vi.waitFor(() => manager.call('getHealth', {}), 30_000);
    expect((await manager.call('createOrder', sale)).number).toBe(1);
  });

  test('a database owner needs CREATEROLE or a ready role', async () => {
    const { cluster, settings } = await privatePostgres(['create role backoffice login']);
    expect(await release.run(settings)).toEqual(failedWith('needs CREATEROLE'));
    cluster.administer('alter role backoffice createrole');
    const owner = await signUp(await release.start(settings));
    const { id } = await owner.call('createBrand', { name: 'Café', currency: 'USD', timezone: 'UTC' });
    expect(await owner.call('getBrand', { id })).toMatchObject({ name: 'Café' });
  });
});
