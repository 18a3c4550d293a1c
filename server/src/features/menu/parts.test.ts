import { gunzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { openMenuCafe, productsOn } from '../../../test/support/menu';
import { startTestServer } from '../../../test/support/server';
import { cachedPage } from './page-cache';

const server = await startTestServer();

const open = async (url) => (await fetch(server.origin + url.replaceAll('&#38;', '&'))).text();
const namesOn = (page) => productsOn(page).map(({ name }) => name);
const numbered = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix} ${1001 + index}`);

async function addInBulk({ owner, brandId }, name, count) {
  const { id } = await owner.call('createCategory', { brandId, name });
  await server.query(
    `insert into products (brand_id, category_id, name, name_key, price_minor, tax_rate_pct)
     select $1, $2, name, lower(name), 100, 0 from unnest($3::text[]) as name`,
    [brandId, id, numbered(name, count)],
  );
}

async function everyPart({ slug }) {
  const parts = [];
  for (let url = `/menu/${slug}`; url; url = parts.at(-1).match(/rel="next" href="(.*?)"/)?.[1])
    parts.push(await open(url));
  return parts;
}

test('a long menu comes in parts, which hold each product once and link to every category', async () => {
  const cafe = await openMenuCafe(server);
  const sizes = { Tea: 99, Cake: 230, Empty: 0, Bread: 3 };
  for (const [name, count] of Object.entries(sizes)) await addInBulk(cafe, name, count);

  const parts = await everyPart(cafe);
  expect(parts.map((part) => productsOn(part).length)).toEqual([100, 100, 100, 33]);
  expect(parts.flatMap(namesOn)).toEqual(['Latte', ...Object.entries(sizes).flatMap((size) => numbered(...size))]);
  expect(namesOn(await open(parts[0].match(/href="([^"]*)">Bread/)[1]))).toEqual(numbered('Bread', 3));
});

test('a part ends early once it holds many options', async () => {
  const cafe = await openMenuCafe(server);
  const options = numbered('Topping', 100).map((name) => ({ name, priceDeltaMinor: 0 }));
  const addonGroups = ['Left', 'Right'].map((name) => ({ name, minChoices: 0, maxChoices: 1, options }));
  for (const name of numbered('Pizza', 5)) await cafe.addProduct({ name, addonGroups });
  expect((await everyPart(cafe)).map((part) => productsOn(part).length)).toEqual([4, 2]);
});

test('a part that starts at a hidden product goes on from it, and another brand’s gives the first part', async () => {
  const [{ addProduct, page }, rival] = [await openMenuCafe(server), await openMenuCafe(server)];
  const hidden = await addProduct({ name: 'Matcha', onlineVisible: false });
  await addProduct({ name: 'Mocha' });
  expect(namesOn(await page({}, { startAt: hidden.id }))).toEqual(['Mocha']);
  expect(namesOn(await page({}, { startAt: rival.latte.id }))).toEqual(['Latte', 'Mocha']);
});

test('the first part of 2,000 products is under 10 KB gzipped, and plain for a client that needs that', async () => {
  const cafe = await openMenuCafe(server);
  await addInBulk(cafe, 'Tea', 2000);
  const read = (encoding) => server.app.inject({ url: `/menu/${cafe.slug}`, headers: { 'accept-encoding': encoding } });
  const { rawPayload } = await read('gzip, br');
  expect(rawPayload.length).toBeLessThan(10_000);
  for (const encoding of ['', 'gzip;q=0']) expect((await read(encoding)).body).toBe(gunzipSync(rawPayload).toString());
});

test('every change shows at once, whoever wrote it', async () => {
  const { owner, brandId, storeA, latte, page } = await openMenuCafe(server);
  const [group] = latte.addonGroups;
  const rename = (table, id) => (name) => server.query(`update ${table} set name = $1 where id = $2`, [name, id]);
  for (const [index, change] of [
    (name) => owner.call('updateProduct', { id: latte.id, name }),
    (name) => owner.call('updateCategory', { id: latte.categoryId, name }),
    (name) => owner.call('updateBrand', { id: brandId, name }),
    (address) => owner.call('updateStore', { id: storeA.id, address }),
    rename('products', latte.id),
    rename('addon_groups', group.id),
    rename('addon_options', group.options[0].id),
  ].entries()) {
    await page();
    await change(`Change ${index}`);
    expect(await page()).toContain(`Change ${index}`);
  }
  await owner.call('updateProduct', { id: latte.id, addonGroups: [] });
  expect(productsOn(await page())).toMatchObject([{ addonGroups: [] }]);
});

test('edits that race with each other and with visitors all show', async () => {
  const { addProduct, page } = await openMenuCafe(server);
  await Promise.all(
    numbered('Tea', 12).map(async (name) => {
      await Promise.all([page(), addProduct({ name })]);
      expect(await page()).toContain(name);
    }),
  );
});

test('a crowd shares one rendering, and a failed one is not kept', async () => {
  const identity = { version: 'crowded' };
  await expect(cachedPage(identity, () => Promise.reject(new Error('Lost')))).rejects.toThrow('Lost');
  const render = vi.fn(async () => 'Menu');
  await Promise.all(Array.from({ length: 60 }, () => cachedPage(identity, render)));
  expect(gunzipSync(await cachedPage(identity, render)).toString()).toBe('Menu');
  expect(render).toHaveBeenCalledOnce();
});
