import { expect, test } from 'vitest';
import { createShop, placesOf } from '../../../test/support/files';
import { signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const owner = await signUp(server);

/** Also checks that the same file then changes nothing. */
async function moveIn(file, options = {}) {
  const shop = await createShop(owner);
  const result = await shop.importProducts(file, options);
  expect(result).toMatchObject({ saved: true, problems: [] });
  const again = { created: 0, updated: 0, problems: [] };
  expect(await shop.importProducts(file, options)).toMatchObject({ ...again, unchanged: result.created });
  expect(await shop.importStock(file, options)).toMatchObject(again);
  return { notes: placesOf(result.notes), products: await shop.products(), stock: await shop.stock() };
}

test('Loyverse', async () => {
  const { notes, products, stock } = await moveIn([
    'Handle,SKU,Name,Category,Sold by weight,Option 1 name,Option 1 value,Option 2 value,Cost,Barcode,SKU of included item,Track stock,Available for sale [Pier],Price [Pier],In stock [Pier],Low stock [Pier],"Modifier - ""Ice""","Tax - ""Town"" (1.25%)","Tax - ""County"" (7%)"',
    'cap,1,Cap,,N,Size,S,Red,4.00,\x02007\x03,,Y,Y,9.00,-2.000,3.000,N,Y,Y',
    'cap,2,,,,,L,Red,4.50,007,,,N,9.50,1.000,,,,',
    'fudge,3,Fudge,Sweets,Y,,,,0.00,8.85E+12,,Y,Y,6.00,1.250,,Y,N,N',
    'fudge-1,4,Fudge,Sweets,N,,,,0.00,,,Y,Y,2.00,8.000,,N,N,Y',
    'hamper,5,Hamper,Sweets,N,,,,0.00,,1,N,Y,variable,5.000,,N,N,N',
    ',,,,,,,,,,3,,,,,,,,',
  ]);
  expect(products.toSorted((one, other) => one.sku - other.sku)).toMatchObject([
    { name: 'Cap – S, Red', category: 'Other', priceMinor: 900, taxRatePct: 8.25, barcode: '007', active: true },
    { name: 'Cap – L, Red', category: 'Other', priceMinor: 950, taxRatePct: 8.25, barcode: '007', active: false },
    { name: 'Fudge', category: 'Sweets', priceMinor: 600, taxRatePct: 0, barcode: null },
    { name: 'Fudge', priceMinor: 200, taxRatePct: 7 },
    { name: 'Hamper', priceMinor: 0, active: false, itemId: null },
  ]);
  expect(stock).toMatchObject([
    { name: 'Cap – L, Red', onHand: 1, reorderLevel: 0, avgUnitCostMinor: 450 },
    { name: 'Cap – S, Red', onHand: -2, reorderLevel: 3, avgUnitCostMinor: 400 },
    { name: 'Fudge (3)', onHand: 1.25, itemId: products.find(({ sku }) => sku === '3').itemId },
    { name: 'Fudge (4)', onHand: 8 },
  ]);
  expect(notes).toEqual([
    '4 Sold by weight sold_by_weight',
    '4 Modifier - "Ice" modifiers',
    '4 Barcode code_rounded',
    '6 Price [Pier] open_price',
    '6 SKU of included item components',
  ]);
});

test('Loyverse in Spanish, with tax in its prices', async () => {
  const { products, stock, notes } = await moveIn(
    [
      'Handle,REF,Nombre,Categoria,Opción 1 valor,Seguir el Inventario,Precio_[Sol],En inventario [Sol],"impuesto - ""IVA 21%"" (21%)"',
      'sidra,1,Sidra,Bebidas,Vaso,Y,2.42,6.000,Y',
      'Sidra,2,,,Chupito,,0.03,2.000,',
    ],
    { pricesIncludeTax: true },
  );
  expect(products).toMatchObject([{ priceMinor: 2 }, { name: 'Sidra – Vaso', priceMinor: 200, taxRatePct: 21 }]);
  expect(stock).toMatchObject([{ onHand: 2 }, { onHand: 6 }]);
  expect(notes).toEqual(['3 Precio_[Sol] price_inexact']);
});

test('Square, of which our store’s columns are read', async () => {
  const { products, stock } = await moveIn([
    'Token,Item Name,Variation Name,SKU,Categories,Square Online Item Visibility,Price,Archived,Enabled Mall,Current Quantity Mall,Price Mall,Enabled QUAY,Current Quantity QUAY,New Quantity QUAY,Stock Alert Count QUAY,Price QUAY,Tax - Sales Tax (8.875%)',
    'T1,Grinder,Steel,G1,"Kit\\, home, Gifts",hidden,"$1,200.00",N,Y,9,,Y,2,4,1,,Y',
    'T2,Mocha,Regular,,Drinks,visible,4.00,N,Y,,9.00,Y,,,,4.50,N',
    'T3,Punch,Regular,,Drinks,visible,5.00,Y,Y,,,Y,,,,,Y',
    'T4,Scone,Regular,,Food,visible,3.00,N,Y,,,N,,,,,Y',
  ]);
  expect(products).toMatchObject([
    { name: 'Grinder – Steel', category: 'Kit, home', priceMinor: 120_000, taxRatePct: 8.875, onlineVisible: false },
    { name: 'Mocha', priceMinor: 450, taxRatePct: 0, active: true },
    { name: 'Punch', active: false },
    { name: 'Scone', active: false },
  ]);
  expect(stock).toMatchObject([{ name: 'Grinder – Steel', onHand: 4, reorderLevel: 1 }]);
});

test('Shopify', async () => {
  const { products, stock, notes } = await moveIn([
    'Handle,Title,Body (HTML),Type,Published,Option1 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Barcode,Image Src,Price / International,Status',
    'card,Card,"<p>Plain,\nwhite</p>",Paper,true,Default Title,,,7,2,,a.jpg,9,active',
    'card,,,,,,,,,,,b.jpg,,',
    "pen,Pen,,,false,Black,P-B,shopify,3,1.50,'0042,,,draft",
    'pen,,,,,Green,P-G,shopify,0,1.75,,,,',
    `long,${'Very '.repeat(20)}long,,,true,XL,,,,1,,,,active`,
  ]);
  expect(products).toMatchObject([
    { name: 'Card', category: 'Paper', priceMinor: 200, onlineVisible: true, active: true, itemId: null },
    { name: 'Pen – Black', barcode: '0042', onlineVisible: false, active: false },
    { name: 'Pen – Green', priceMinor: 175, onlineVisible: false, active: false },
    { name: expect.stringMatching(/^Very .{69}… – XL$/) },
  ]);
  expect(stock).toMatchObject([{ onHand: 3 }, { onHand: 0 }]);
  expect(notes).toEqual(['6 Title name_shortened']);
});

test('the person chooses among stores of other names', async () => {
  const shop = await createShop(owner);
  const file = ['Handle,Name,Price [North],Price [South]', 'tea,Tea,2.00,3.00'];
  const unchosen = await shop.importProducts(file, { skipProblems: true });
  expect(unchosen).toMatchObject({
    saved: false,
    fileStores: ['North', 'South'],
    problems: [{ code: 'store_unchosen' }],
  });
  await shop.importProducts(file, { fileStore: 'South' });
  expect(await shop.products()).toMatchObject([{ priceMinor: 300 }]);
});
