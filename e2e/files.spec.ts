import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { recordsOf } from '../server/test/support/files';
import { joinWithRights, newEmail } from '../server/test/support/people';
import { createProduct, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, signUp, storageOf, tap } from './app';
import { chooseFile } from './file-steps';
import { choose, rows, seeFigure, test } from './shop';

async function exportCsv(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export CSV')]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

test('a new owner has 500 products, their stock and a working menu in under 25 taps', async ({ page }) => {
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.addInitScript(
    `addEventListener('pointerdown', () => countTap(), true); addEventListener('input', () => countTap(), true)`,
  );
  await page.goto('/');
  await signUp(page, 'Olivia', newEmail());
  for (const [button, name] of [
    ['New brand', 'Quay Goods'],
    ['Add store', 'Pier'],
  ]) {
    await tap(page, button);
    await fill(page, 'Name', name);
    await tap(page, 'Save');
  }
  await tap(page, /^Pier/);
  await tap(page, /^Import products/);
  await chooseFile(page, [
    'Handle,SKU,Name,Category,Description,Track stock,Price [Old shop],In stock [Old shop]',
    ...Array.from(
      { length: 500 },
      (_, index) => `h${index},${index},Tea ${100 + index},Shelf ${index % 9},,Y,2.50,12.000`,
    ),
  ]);
  await seeFigure(page, 'New: 500');
  await tap(page, 'Import 500 rows');
  await see(page, 'Imported');
  await tap(page, 'Back');
  await tap(page, /^Open the online menu/);
  await tap(page, 'Online ordering', 'switch');
  await see(page, 'Saved');
  const [menu] = await Promise.all([page.context().waitForEvent('page'), tap(page, /^Open.* menu/)]);
  expect(taps).toBeLessThan(25);

  await tap(menu, 'Add Tea 100');
  await tap(menu, /^View basket/);
  await menu.getByLabel('Name').fill('Ana');
  await menu.getByLabel('Phone').fill('555 0101');
  await tap(menu, /^Place order/);
  await see(menu, /#1\b|order.* 1\b/i);
  await tap(page, 'Back');
  await tap(page, 'Inventory', 'tab');
  await expect(rows(page, /^Tea 100/)).toContainText('11 pcs');
});

test('a manager sees changes and problems first, and imports the sound rows', async ({ page, business }) => {
  await createProduct(business, { name: 'Mug', taxRatePct: 10 });
  await enterStore(page, business.manager);
  await tap(page, 'Catalog');
  await tap(page, 'Import products');
  await chooseFile(page, ['Mug,13.20']);
  await see(page, 'No row of headings was found');
  await chooseFile(
    page,
    ['Handle,Name,Price [North],Price [South]', 'a,Mug,1.00,13.20', 'b,Jam,1.00,ask', 'c,Tea,1.00,2.00'],
    /^File:/,
  );
  await choose(page, /^Store in the file/, 'South');
  await tap(page, 'Prices include tax', 'switch');
  await see(page, 'Price: $10.00 → $12.00');
  await see(page, 'Row 3 · Price [South]');
  await see(page, '1 row with a problem will be left out');
  await expectAccessible(page);
  await tap(page, 'Import 2 rows');
  await tap(page, 'See the catalog');
  await expect(rows(page, /Mug|Jam|Tea/)).toHaveText([/Mug.*\$12\.00/, /Tea.*\$2\.00/]);
});

test('someone who may only add customers imports them, and no preview stays on the device', async ({
  page,
  business,
}) => {
  await enterStore(page, await joinWithRights(business, ['customers.add']));
  await tap(page, 'Settings', 'tab');
  await expect(rows(page, /^(Import|Export) /)).toHaveText([/Import a file\s*Customers/]);
  await tap(page, /^Import a file/);
  await chooseFile(page, ['Name,Points', 'Zuleika,', 'Ben,5']);
  await see(page, 'Zuleika');
  await see(page, 'needs a right that you lack');
  await expect(page.getByRole('radio')).toHaveCount(0);
  await tap(page, 'Import 1 row');
  await see(page, 'Imported');
  expect(await storageOf(page)).not.toContain('Zuleika');
  await tap(page, 'See the customers');
  await expect(rows(page, /Zuleika|Ben/)).toHaveCount(1);
});

test('an owner exports from Reports', async ({ page, business }) => {
  const mug = await createProduct(business, { taxRatePct: 10 });
  for (const store of [business.storeA, business.storeB]) await sell(business, mug, { store });
  await enterStore(page, business.owner, 'Airport');
  await tap(page, 'Reports');
  await tap(page, /^Export a spreadsheet/);
  await choose(page, 'Store: Airport', 'All stores');
  await expectAccessible(page);
  const { name, text } = await exportCsv(page);
  expect(name).toMatch(/^Sales [\d-]{10} [\d-]{10}\.csv$/);
  expect(text[0]).toBe('\ufeff');
  expect(recordsOf(text)).toMatchObject([{ Store: 'Airport', Net: '10.00', Tax: '1.00' }, { Store: 'Beach' }]);
});

test('only what a person may read is offered, and a manager is offered no export', async ({
  page,
  browser,
  business,
}) => {
  await enterStore(page, await joinWithRights(business, ['data.export', 'stock.read']));
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Export a spreadsheet/);
  await expect(page.getByRole('radio')).toHaveCount(1);
  expect((await exportCsv(page)).text.trim()).toBe('Store,Name,Unit,On hand,Reorder level,ID');

  const managers = await browser.newPage();
  await enterStore(managers, business.manager);
  await tap(managers, 'Settings', 'tab');
  await expect(rows(managers, /^(Import|Export) /)).toHaveText([/Import a file/]);
});
