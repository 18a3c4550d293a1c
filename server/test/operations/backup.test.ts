import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { signUp } from '../support/people';
import {
  buildRelease,
  contentOf,
  embedded,
  failedWith,
  newDatabase,
  scratchFolder,
  unusedFolder,
  withSql,
} from './processes';
import { openShop, OPENING_BEANS, photoFrom, through } from './shop';

const release = await buildRelease();
const folder = scratchFolder();
const file = join(folder, 'shop.backup');
const duringSales = join(folder, 'busy.backup');
const today = new Date().toISOString().slice(0, 10);
const anyDay = { from: `${Number(today.slice(0, 4)) - 1}-01-01`, to: `${Number(today.slice(0, 4)) + 1}-01-01` };
let shop, photo, report, original;

// The source is always embedded, so on PostgreSQL these tests are the move from one to the other.
beforeAll(async () => {
  const settings = await embedded();
  const server = await release.start(settings);
  shop = await openShop(server);
  photo = await photoFrom(server, shop.photoPath);
  const first = await shop.manager.call('createOrder', shop.sale);
  await shop.manager.call('refundOrder', { id: first.id, amountMinor: 100 });

  let backedUp;
  void release.run(settings, 'backup', duringSales).then((end) => (backedUp = end));
  while (!backedUp) await shop.manager.call('createOrder', shop.sale);
  expect(backedUp.status).toBe(0);

  report = await shop.owner.call('getReport', { brandId: shop.brandId, ...anyDay });
  await server.stop();
  expect((await release.run(settings, 'backup', file)).status).toBe(0);
  original = await contentOf(settings);
});

test('a restored shop has every row, its photos and its sign-ins, and trades on', async () => {
  const settings = await newDatabase();
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect((await release.run(settings, 'restore', file)).status).toBe(0);
  expect(await contentOf(settings)).toEqual(original);

  const server = await release.start(settings);
  const owner = through(server, shop.owner);
  const readReport = () => owner.call('getReport', { brandId: shop.brandId, ...anyDay });
  expect(await photoFrom(server, shop.photoPath)).toEqual(photo);
  expect(await readReport()).toEqual(report);
  const order = await owner.call('createOrder', shop.sale);
  expect(order.number).toBe(original.orders.length + 1);
  expect((await readReport()).salesTotalMinor).toBe(report.salesTotalMinor + 1100);
  expect((await owner.call('listMovements', { id: shop.beans.id })).items[0].refId).toBe(order.id);
  expect((await through(server, shop.manager).attempt('listOrders', { storeId: shop.storeB.id })).status).toBe(403);

  const again = join(folder, 'again.backup');
  await release.run(settings, 'backup', again);
  expect(await release.run(settings, 'restore', file, '--replace')).toEqual(failedWith('Stop it'));
  await server.stop();
  const copy = unusedFolder();
  await release.run(copy, 'restore', again);
  expect(await contentOf(copy)).toEqual(await contentOf(settings));
});

test('a backup taken during sales is of one moment, and a later release migrates it', async () => {
  const later = await buildRelease();
  const migration = `alter table customers rename notes to remarks; update customers set remarks = 'moved'`;
  writeFileSync(join(later.folder, 'migrations/9999_later.sql'), migration);
  const settings = await newDatabase();
  expect((await later.run(settings, 'restore', duringSales)).status).toBe(0);

  const [found] = await withSql(settings, (query) =>
    query(`select (select count(*) from orders) as orders, (select count(*) from order_lines) as lines,
      (select last_number from order_counters where last_number > 0) as counter,
      (select on_hand from stock_items) as beans, (select remarks from customers)`),
  );
  const { orders } = found;
  expect(found).toEqual({
    orders,
    lines: orders,
    counter: orders,
    beans: OPENING_BEANS - 18 * orders,
    remarks: 'moved',
  });
});

test('data is replaced only when asked, and never by a damaged or foreign file', async () => {
  const settings = await newDatabase();
  const server = await release.start(settings);
  await signUp(server);
  await server.stop();
  const before = await contentOf(settings);
  expect(await release.run(settings, 'restore', file)).toEqual(failedWith('add --replace'));

  const bytes = readFileSync(file);
  const lines = gunzipSync(bytes).toString().split('\n');
  const edited = (pattern, replacement) => gzipSync(lines.join('\n').replace(pattern, replacement));
  const bad = [
    ['', 'not a back office backup'],
    [Buffer.concat([bytes, bytes]), 'damaged'],
    [edited(/"\d{4}-\d\d-\d\d /, '"06/01/2027 '), 'cannot be loaded (date/time field value out of range'],
    [edited(',null]', ']'), 'damaged'],
    [bytes.subarray(0, -4), 'damaged'],
    [gzipSync(`${lines.slice(0, -2).join('\n')}\n`), 'damaged or cut short'],
    [gzipSync('{"rows": []}\n'), 'not a back office backup'],
    ['Dear diary', 'not a back office backup'],
  ];
  for (const [content, message] of bad) {
    writeFileSync(join(folder, 'bad'), content);
    expect(await release.run(settings, 'restore', join(folder, 'bad'), '--replace')).toEqual(failedWith(message));
  }
  expect(await release.run(settings, 'restore', join(folder, 'missing'))).toEqual(failedWith('cannot be read'));
  expect(await contentOf(settings)).toEqual(before);

  const taken = scratchFolder(scratchFolder());
  expect(await release.run(settings, 'backup', taken)).toEqual(failedWith('No backup was written'));
  expect(readdirSync(join(taken, '..'))).toHaveLength(1);

  expect((await release.run(settings, 'restore', file, '--replace')).status).toBe(0);
  expect(await contentOf(settings)).toEqual(original);
});
