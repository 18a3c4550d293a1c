import { expect } from '@playwright/test';
import { createStock } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, tap } from './app';
import { choose, rows, test } from './shop';

test('waste and a correction move the level, flag it, and say who and why', async ({ page, business }) => {
  await createStock(business, { name: 'Milk', unit: 'l', onHand: 0.4, reorderLevel: 0.3 });
  const cups = await createStock(business, { name: 'Cups' });
  await page.clock.install();
  await enterStore(page, business.manager);
  await tap(page, 'Inventory', 'tab');
  await expect(rows(page, /Cups/)).toContainText('15 pcs');
  await business.staff.call('createMovement', { id: cups.id, reason: 'count', counted: 9 });
  await page.clock.fastForward(15_000);
  await expect(rows(page, /Cups/)).toContainText('9 pcs');

  await tap(page, /Milk/);
  await tap(page, 'Waste');
  await fill(page, 'Wasted quantity', '0,1');
  await fill(page, 'Note (optional)', 'Spilled');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(page.getByText('-0.1 l').locator('../..')).toContainText(/Waste.*Marco Manager.*Spilled/);
  await see(page, /^Low$/);

  await tap(page, 'Correction');
  await fill(page, 'Change', '0');
  await tap(page, 'Save');
  await see(page, 'Cannot be zero');
  await fill(page, 'Change', '-2');
  await tap(page, 'Save');
  await tap(page, 'Save anyway');
  await see(page, /^-1\.7 l$/);
  await expectAccessible(page);

  await tap(page, 'Edit item');
  await fill(page, 'Name', 'Whole milk');
  await tap(page, 'ml', 'radio');
  await tap(page, 'Save');
  await see(page, "Couldn't save – try again");
  await tap(page, 'l', 'radio');
  await tap(page, 'Save');
  await see(page, 'Saved');
  await tap(page, 'Back');
  await tap(page, 'Low stock', 'radio');
  await expect(rows(page, /Reorder at/)).toHaveText([/Whole milk.*-1\.7 l.*Negative/]);
  await expectAccessible(page);

  await tap(page, 'All', 'radio');
  await tap(page, 'Home', 'tab');
  await tap(page, 'Low stock: 1');
  await expect(page.getByRole('radio', { name: 'Low stock' })).toBeChecked();
});

test('an owner in All stores stocks a second store with an item that the brand has', async ({ page, business }) => {
  const { owner, storeB } = business;
  const saffron = await createStock(business, { name: 'Saffron', unit: 'g', costPer: 1 });
  await createStock(business, { name: 'Cups' });
  await enterStore(page, owner, 'All stores');
  await tap(page, 'Inventory', 'tab');
  await tap(page, 'Add item');
  await choose(page, /^Store:/, 'Beach');
  await fill(page, 'Name', ' SAFFRON');
  await see(page, 'The brand already keeps this item in g');
  await tap(page, 'g', 'radio');
  await fill(page, 'On hand', '4');
  await fill(page, 'Average cost per g', '9');
  await expectAccessible(page);
  await tap(page, 'Save');
  await page.getByRole('searchbox').fill('saff');
  await expect(rows(page, /In \d store/)).toHaveText([/Saffron.*19 g.*In 2 stores/]);
  await tap(page, /Saffron/);
  await expect(rows(page, /Reorder at/)).toHaveText([/Airport.*15 g/, /Beach.*4 g/]);
  await expectAccessible(page);
  await tap(page, /Beach.*4 g/);
  await see(page, '$9.00');
  expect((await owner.call('listStockItems', { storeId: storeB.id })).items).toMatchObject([
    { itemId: saffron.itemId, costPer: 1, avgUnitCostMinor: 900 },
  ]);
});
