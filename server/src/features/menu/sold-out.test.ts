import { expect, test } from 'vitest';
import { openMenuCafe, productsOn } from '../../../test/support/menu';
import { refused } from '../../../test/support/people';
import { createStockedProduct, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

/** Store A has 15 mugs. */
async function openShop() {
  const cafe = await openMenuCafe(server);
  const { product: mug, stock, onHand } = await createStockedProduct(cafe);
  const soldOutIn = async ({ publicSlug: slug } = cafe.storeA) =>
    productsOn(await cafe.page({}, { slug })).flatMap(({ name, soldOut }) => (soldOut ? [name] : []));
  const orderMugs = (...quantities) => cafe.place({ lines: quantities.map((qty) => ({ productId: mug.id, qty })) });
  return { ...cafe, mug, stock, onHand, soldOutIn, orderMugs };
}

test('a stocked product sells out in its own store, and returns with its stock', async () => {
  const shop = await openShop();
  const { owner, storeB, stock, page, soldOutIn, orderMugs } = shop;
  expect([await soldOutIn(), await soldOutIn(storeB)]).toEqual([[], ['Mug']]);
  const tooMany = await orderMugs(10, 6);
  expect(tooMany).toMatchObject(refused(409, 'too_few_left', 'lines.0.qty'));
  expect(tooMany.body.error.message).toBe('Only 15 left');

  expect((await orderMugs(15)).body.number).toBe(1);
  expect(await page()).toMatch(/<h3>Mug.*Sold out/);
  expect(await page()).not.toContain('Add Mug');
  expect(await orderMugs(1)).toMatchObject(refused(409, 'sold_out', 'lines.0.productId'));

  await sell(shop, shop.mug);
  expect(await shop.onHand()).toBe(-1);
  for (const [counted, soldOut] of [
    [0.5, ['Mug']],
    [1, []],
  ]) {
    await owner.call('createMovement', { id: stock.id, reason: 'count', counted });
    expect(await soldOutIn()).toEqual(soldOut);
  }
});

test('a product with a recipe does not sell out by its stock', async () => {
  const { owner, latte, beans, place, soldOutIn } = await openShop();
  await owner.call('updateProduct', { id: latte.id, itemId: beans.itemId });
  await owner.call('createMovement', { id: beans.id, reason: 'count', counted: 0 });
  expect([(await place()).status, await soldOutIn()]).toEqual([201, []]);
});

test('of visitors who race for the last one, one gets it', async () => {
  const shop = await openShop();
  await sell(shop, shop.mug, { qty: 14 });
  const lines = [{ productId: shop.mug.id, qty: 1 }];
  const answers = await Promise.all(Array.from({ length: 8 }, (_, n) => shop.place({ lines, phone: `555 020${n}` })));
  expect(answers.map(({ status }) => status).toSorted()).toEqual([201, ...Array(7).fill(409)]);
  expect(await shop.onHand()).toBe(0);
});

test('only the sale of the last one renews the menu', async () => {
  const shop = await openShop();
  const version = () => server.query('select id from app.menu_changes where brand_id = $1 order by id', [shop.brandId]);
  const before = await version();
  await sell(shop, shop.mug, { qty: 13 });
  await shop.orderMugs(1);
  expect(await version()).toEqual(before);
  await sell(shop, shop.mug);
  expect(await version()).not.toEqual(before);
  expect(await version()).toHaveLength(before.length);
});

test('any product is marked by hand, for one store’s menu only', async () => {
  const shop = await openShop();
  const { manager, brandId, storeA, storeB, latte, place, soldOutIn } = shop;
  const mark = (soldOut) => manager.call('markSoldOut', { id: latte.id, storeId: storeA.id, soldOut });
  expect(await soldOutIn()).toEqual([]);
  await Promise.all([mark(true), mark(true)]);
  expect([await soldOutIn(), await soldOutIn(storeB)]).toEqual([['Latte'], ['Mug']]);
  expect(await place()).toMatchObject(refused(409, 'sold_out', 'lines.0.productId'));
  expect((await place({ slug: storeB.publicSlug })).status).toBe(201);
  expect(await sell(shop, latte)).toMatchObject({ status: 'completed' });

  await sell(shop, shop.mug, { qty: 15 });
  expect((await manager.call('listProducts', { brandId, storeId: storeA.id })).items).toMatchObject([
    { name: 'Latte', soldOut: true, outOfStock: false },
    { name: 'Mug', soldOut: false, outOfStock: true },
  ]);
  await mark(false);
  expect([await soldOutIn(), (await place()).status]).toEqual([['Mug'], 201]);
});
