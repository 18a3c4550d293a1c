import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { signUp } from '../support/people';
import { buildRelease, newDatabase, unusedFolder, withSql } from './processes';
import { openShop, OPENING_BEANS, through } from './shop';

const release = await buildRelease();
const KILLS = 20;
const REFUND = 300;

test('a server killed while it makes its database starts again unaided', async () => {
  const settings = unusedFolder();
  const first = release.launch(settings);
  const halfMade = join(settings.DATA_DIR, 'database.new/PG_VERSION');
  const made = join(settings.DATA_DIR, 'database');
  await vi.waitUntil(() => existsSync(halfMade) || existsSync(made), { timeout: 100_000, interval: 1 });
  await first.stop('SIGKILL');
  expect(await signUp(await release.start(settings))).toMatchObject({ name: 'Sam' });
});

test(
  `${KILLS} kills during sales and refunds lose nothing, and retries add nothing`,
  { timeout: 600_000 },
  async () => {
    const settings = await newDatabase();
    let server = await release.start(settings);
    const shop = await openShop(server);
    const answered = [];
    let unanswered = [];

    /** A till sells, then refunds part of the sale. It keeps each write's key until that write is answered. */
    async function till(manager, write, onAnswer) {
      for (;;) {
        write ??= { route: 'createOrder', input: shop.sale, key: randomUUID() };
        const answer = await manager
          .attempt(write.route, write.input, { 'idempotency-key': write.key })
          .catch(() => null);
        if (!answer) return write;
        expect(answer.status).toBeLessThan(300);
        answered.push({ ...write, id: answer.body.id });
        const refund = { route: 'refundOrder', input: { id: answer.body.id, amountMinor: REFUND }, key: randomUUID() };
        write = write.route === 'createOrder' ? refund : undefined;
        onAnswer();
      }
    }

    for (let kill = 0; kill < KILLS; kill++) {
      let answers = 0;
      // At a different point of a write each time.
      const killSoon = () => ++answers === 6 && void sleep(kill).then(() => server.stop('SIGKILL'));
      const manager = through(server, shop.manager);
      unanswered = await Promise.all([0, 1, 2, 3].map((index) => till(manager, unanswered[index], killSoon)));
      await server.ended;
      server = await release.start(settings);
    }

    const manager = through(server, shop.manager);
    const send = ({ route, input, key }) => manager.call(route, input, { 'idempotency-key': key });
    for (const write of unanswered) answered.push({ ...write, id: (await send(write)).id });
    for (const write of answered) expect((await send(write)).id).toBe(write.id);

    const idsOf = (route) => answered.flatMap((write) => (write.route === route ? [write.id] : [])).sort();
    const [sold, refunded] = [idsOf('createOrder'), idsOf('refundOrder')];
    const takings = 1100 * sold.length - REFUND * refunded.length;
    const anyDay = {
      from: new Date(Date.now() - 864e5).toISOString().slice(0, 10),
      to: new Date().toISOString().slice(0, 10),
    };
    expect(await manager.call('getReport', { storeId: shop.storeId, ...anyDay })).toMatchObject({
      salesTotalMinor: takings,
      orderCount: sold.length,
      cashFlow: { netMinor: takings },
    });
    await server.stop();
    const [stored] = await withSql(settings, (query) =>
      query(`select
      array(select id::text from orders order by id) as sold,
      array(select order_id::text from payments where kind = 'payment' order by order_id) as paid,
      array(select order_id::text from order_lines order by order_id) as lined,
      array(select order_id::text from payments where kind = 'refund' order by order_id) as refunded,
      (select max(number) from orders) as "lastNumber",
      (select on_hand from stock_items) as beans,
      (select sum(delta) from stock_movements) as moved,
      (select points from customers)`),
    );
    const beans = OPENING_BEANS - 18 * sold.length;
    const points = 11 * sold.length - 3 * refunded.length;
    expect(stored).toEqual({
      sold,
      paid: sold,
      lined: sold,
      refunded,
      lastNumber: sold.length,
      beans,
      moved: beans,
      points,
    });
  },
);
