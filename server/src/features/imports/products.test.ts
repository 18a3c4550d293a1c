import { expect, test } from 'vitest';
import { createShop, fileOf, placesOf } from '../../../test/support/files';
import { refused, signUp } from '../../../test/support/people';
import { createProduct } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const owner = await signUp(server);
const catalog = [
  'Name,Category,Price,Tax,SKU,Online,Stock,Cost',
  'Mug,Home,8.00,10,M1,no,12,3.00',
  'Tea,home,2.00,0,,yes,,',
];

test('a dry run shows what would change, and changes nothing', async () => {
  const shop = await createShop(owner);
  await shop.importProducts(catalog);
  const before = await shop.products();
  const result = await shop.importProducts(['Name,Price', 'mug,9', 'Tea,2', 'Jam,4'], { dryRun: true });
  expect(result).toMatchObject({ saved: false, created: 1, updated: 1, unchanged: 1 });
  expect(result.preview.changes).toEqual([{ row: 2, name: 'Mug', field: 'priceMinor', before: 800, after: 900 }]);
  expect(await shop.products()).toEqual(before);
});

test('a file of new prices changes only prices, which reach the activity list', async () => {
  const shop = await createShop(owner);
  await shop.importProducts(catalog);
  const [mug, tea] = await shop.products();
  expect(tea.categoryId).toBe(mug.categoryId);
  expect(await shop.importProducts(['SKU,Price', 'm1,11.00'], { pricesIncludeTax: true })).toMatchObject({
    updated: 1,
  });
  expect(await shop.products()).toEqual([{ ...mug, priceMinor: 1000 }, tea]);
  expect((await owner.call('listActivity', { id: shop.brandId })).items).toMatchObject([
    { kind: 'price_change', recordId: mug.id, amountMinor: 800, newAmountMinor: 1000 },
  ]);
});

test('a new product takes the store’s tax rate where the file has none', async () => {
  const shop = await createShop(owner);
  await owner.call('updateStore', { id: shop.storeId, defaultTaxRatePct: 7.5 });
  await shop.importProducts(['Name,Price', 'Jam,4']);
  expect(await shop.products()).toMatchObject([{ taxRatePct: 7.5, onlineVisible: true, active: true }]);
});

test('opening stock goes through the ledger, and an old file does not bring it back', async () => {
  const shop = await createShop(owner);
  await shop.importProducts(catalog);
  const [{ id }] = await shop.stock();
  expect((await owner.call('listMovements', { id })).items).toMatchObject([{ reason: 'count', delta: 12 }]);
  await owner.call('createMovement', { id, reason: 'waste', delta: -5 });
  await owner.call('updateStockItem', { id, avgUnitCostMinor: 350 });
  expect(await shop.importProducts(catalog)).toMatchObject({ updated: 0, unchanged: 2 });
  expect(await shop.stock()).toMatchObject([{ onHand: 7, avgUnitCostMinor: 350 }]);

  const { id: storeId } = await owner.call('createStore', { brandId: shop.brandId, name: 'Mall' });
  expect(await shop.importProducts(catalog, { storeId })).toMatchObject({ created: 0, updated: 1 });
  expect((await owner.call('listStockItems', { storeId })).items).toMatchObject([{ name: 'Mug', onHand: 12 }]);
});

test('a tracked product joins an item of its name, but neither an ingredient nor its own recipe’s', async () => {
  const shop = await createShop(owner);
  await shop.importStock(['Name,Unit,Quantity', 'Cocoa,g,500', 'Mug,pcs,4']);
  const [cocoa, mug] = await shop.stock();
  await createProduct(shop, { name: 'Mocha', recipe: [{ itemId: cocoa.itemId, qty: 20 }] });
  const { notes } = await shop.importProducts(['Name,Price,Stock', 'Cocoa,5,9', 'Mocha,10,9', 'Mug,8,9']);
  expect(placesOf(notes)).toEqual(['3 Stock has_recipe']);
  const stock = await shop.stock();
  expect(stock).toMatchObject([cocoa, { name: 'Cocoa (2)', onHand: 9 }, mug]);
  expect((await shop.products()).map(({ itemId }) => itemId)).toEqual([stock[1].itemId, null, mug.itemId]);
});

test('rows match by id, then SKU, then a name where one side has no SKU', async () => {
  const shop = await createShop(owner);
  await shop.importProducts(['Name,SKU,Price', 'A,a,1', 'B,b,1', 'C,,1', 'D,d,1', 'E,e,1']);
  const ids = (await shop.products()).map(({ id }) => id);
  const file = ['ID,Name,SKU,Price', `${ids[0]},A2,a2,1`, '17,B2,b,1', ',C,c,1', ',D,,2', ',E,other,3'];
  expect(await shop.importProducts(file)).toMatchObject({ created: 1, updated: 4 });
  const products = await shop.products();
  expect(ids.map((id) => products.find((product) => product.id === id))).toMatchObject([
    { name: 'A2', sku: 'a2' },
    { name: 'B2', sku: 'b' },
    { name: 'C', sku: 'c' },
    { name: 'D', sku: 'd', priceMinor: 200 },
    { name: 'E', sku: 'e', priceMinor: 100 },
  ]);
  const { problems } = await shop.importProducts(['Name,SKU,Price', 'E,,4', 'F,f,1', 'G,F,1', 'H,,1', 'h,,2']);
  expect(placesOf(problems)).toEqual(['2 Name several_matches', '4 SKU repeated', '6 Name repeated']);
});

test('a price does not fall below what its add-ons take off', async () => {
  const shop = await createShop(owner);
  const options = [{ name: 'Own cup', priceDeltaMinor: -50 }];
  await createProduct(shop, { name: 'Tea', addonGroups: [{ name: 'Cup', minChoices: 0, maxChoices: 1, options }] });
  expect(placesOf((await shop.importProducts(['Name,Price', 'Tea,0.49'])).problems)).toEqual(['2 Price invalid']);
  expect(await shop.importProducts(['Name,Price', 'Tea,0.50'])).toMatchObject({ updated: 1 });
});

test('is all or nothing unless problems are skipped', async () => {
  const shop = await createShop(owner);
  const file = [...catalog, 'Jam,Food,free,,,,3,'];
  expect(await shop.importProducts(file)).toMatchObject({ saved: false, created: 0, problemCount: 1 });
  expect([await shop.products(), await shop.stock()]).toEqual([[], []]);
  expect(await shop.importProducts(file, { skipProblems: true })).toMatchObject({
    saved: true,
    created: 2,
    skipped: 1,
  });
  expect((await owner.call('listCategories', { brandId: shop.brandId })).items).toMatchObject([{ name: 'Home' }]);
});

test('imports what the dry run showed, or nothing', async () => {
  const shop = await createShop(owner);
  const digestNow = async () => (await shop.importProducts(catalog, { dryRun: true })).preview.digest;
  const expectedDigest = await digestNow();
  await createProduct(shop, { name: 'Tea' });
  const request = { storeId: shop.storeId, file: fileOf(catalog), expectedDigest };
  expect(await owner.attempt('importProducts', request)).toMatchObject(refused(409, 'import_changed'));
  expect(await shop.importProducts(catalog, { expectedDigest: await digestNow() })).toMatchObject({
    created: 1,
    updated: 1,
  });
});

test('one long file sent twice at once is imported once, with a bounded reply', async () => {
  const shop = await createShop(owner);
  const rows = Array.from({ length: 1500 }, (_, index) => `Item ${index},${index < 300 ? 'free' : 1},5`);
  const results = await Promise.all(
    [1, 2].map(() => shop.importProducts(['Name,Price,Stock', ...rows], { skipProblems: true })),
  );
  expect(results.map(({ created }) => created).toSorted()).toEqual([0, 1200]);
  expect([results[0].problemCount, results[0].problems.length]).toEqual([300, 200]);
  expect((await shop.stock()).filter(({ onHand }) => onHand === 5)).toHaveLength(1200);
});
