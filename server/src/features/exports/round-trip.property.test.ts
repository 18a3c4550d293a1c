import { field } from '@backoffice/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createShop } from '../../../test/support/files';
import { signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

const awkward = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  ' ',
  '|',
  '\\',
  '0',
  '7',
  '8.85E+12',
  '#REF!',
  '\x1d',
];
const words = ['Total', 'Name', 'Regular', 'variable', 'Té', 'ß', '€', '茶', '👩‍🍳', '1,500', '123456789012'];
const textFor = (rule) =>
  fc
    .array(fc.constantFrom(...awkward, ...words), { minLength: 1, maxLength: 3 })
    .map((parts) => rule.safeParse(parts.join('')).data)
    .filter(Boolean);
const name = textFor(field.name);
// An import drops a scanner's control characters.
const code = name.filter((text) => !text.includes('\x1d'));
const amount = fc.oneof(fc.nat(5000), fc.integer({ min: 0, max: 10 ** 12 }));
const thousandths = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((count) => count / 1000);
const distinct = (record) =>
  fc.uniqueArray(fc.record({ name, ...record }), { minLength: 1, maxLength: 6, selector: (entry) => entry.name });

const shops = fc.record({
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  language: fc.constantFrom('en', 'es'),
  decimalComma: fc.boolean(),
  categories: distinct({}),
  skus: distinct({ name: code }),
  products: distinct({
    priceMinor: amount,
    taxRatePct: thousandths(0, 30),
    barcode: fc.option(code),
    onlineVisible: fc.boolean(),
    active: fc.boolean(),
  }),
  stock: distinct({
    unit: fc.constantFrom('pcs', 'g', 'kg', 'ml', 'l'),
    costPer: fc.constantFrom(1, 1000),
    onHand: thousandths(0, 2000),
    reorderLevel: thousandths(0, 20),
    avgUnitCostMinor: amount,
  }),
  customers: distinct({ notes: fc.option(textFor(field.note)), marketingConsent: fc.boolean(), points: fc.nat(5000) }),
});

async function furnish({ owner, brandId, storeId }, { categories, skus, products, stock, customers }) {
  const shelves = await Promise.all(
    categories.map((category) => owner.call('createCategory', { brandId, ...category })),
  );
  for (const [index, product] of products.entries())
    await owner.call('createProduct', {
      brandId,
      categoryId: shelves[index % shelves.length].id,
      sku: skus[index]?.name,
      ...product,
    });
  for (const item of stock) await owner.call('createStockItem', { storeId, ...item });
  for (const [index, { points, ...customer }] of customers.entries()) {
    const contact = [
      {},
      { phone: `+34 612 345 67${index}` },
      { phone: `079111234${index}`, email: `${index}@example.com` },
    ][index % 3];
    const { id } = await owner.call('createCustomer', { brandId, ...customer, ...contact });
    if (points) await owner.call('adjustPoints', { id, delta: points });
  }
}

const contentsOf = (shop) => Promise.all([shop.products(), shop.stock(), shop.customers()]);
const withoutIds = (contents) =>
  JSON.parse(JSON.stringify(contents, (key, value) => (/^id$|Id$/.test(key) ? undefined : value)));

test(
  'what goes out comes in again unchanged, and makes the same shop in a new brand',
  { timeout: 180_000 },
  async () => {
    const roundTrip = fc.asyncProperty(shops, async ({ currency, language, decimalComma, ...records }) => {
      const owner = await signUp(server);
      owner.headers['accept-language'] = language;
      const [home, away] = [await createShop(owner, { currency }), await createShop(owner, { currency })];
      await furnish(home, records);
      const contents = await contentsOf(home);

      for (const kind of ['Products', 'Stock', 'Customers']) {
        const file = `\ufeff${await owner.call(`export${kind}`, { brandId: home.brandId, decimalComma })}`;
        const { length } = records[kind.toLowerCase()];
        expect(await home[`import${kind}`](file)).toMatchObject({ unchanged: length, problems: [], notes: [] });
        expect(await away[`import${kind}`](file)).toMatchObject({ created: length, problems: [], notes: [] });
      }
      expect(await contentsOf(home)).toEqual(contents);
      expect(withoutIds(await contentsOf(away))).toEqual(withoutIds(contents));
    });
    await fc.assert(roundTrip, { seed: 1252, numRuns: 25, endOnFailure: true });
  },
);
