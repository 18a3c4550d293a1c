import { expect } from '@playwright/test';
import { joinWithRights } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, storageOf, tap } from './app';
import { choose, rows, test } from './shop';

async function stockShelves(business, count, fields = {}) {
  const stock = [];
  for (let place = 10; place < 10 + count; place++)
    stock.push(await createStock(business, { name: `Shelf ${place}`, ...fields }));
  return stock;
}

/** Counts the taps from now on. */
async function watchTaps(page) {
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => window.taps++, true)');
  return () => page.evaluate('window.taps');
}

async function openSheet(page) {
  await tap(page, 'Inventory', 'tab');
  await tap(page, 'Count sheet');
}

test('counting 40 items takes an entry for each and five taps', async ({ page, business }) => {
  const stock = await stockShelves(business, 40);
  await enterStore(page, business.manager);
  const taps = await watchTaps(page);
  await openSheet(page);
  await tap(page, 'Shelf 10', 'textbox');
  const counts = stock.map((_, place) => (place % 10 === 0 ? place : 15));
  for (const [place, counted] of counts.entries()) {
    await expect(page.getByRole('textbox', { name: stock[place].name })).toBeFocused();
    await page.keyboard.type(`${counted}\n`);
  }
  await tap(page, 'Review (40)');
  await see(page, 'Same as on record: 36 of 40');
  await see(page, 'Counted 20 pcs, with 15 pcs on record');
  await expectAccessible(page);
  await tap(page, 'Save count');
  await expect(rows(page, /Shelf 10/)).toContainText('0 pcs');
  expect(await taps()).toBe(5);
  const { items } = await business.owner.call('listStockItems', { storeId: business.storeA.id });
  expect(items.map(({ onHand }) => onHand)).toEqual(counts);
});

for (const hours of [-30, 30])
  test(`a sheet outlasts a restart and keeps a later sale, with the phone’s clock ${hours} hours out`, async ({
    page,
    business,
  }) => {
    const [cups, blank] = await stockShelves(business, 2);
    const product = await createProduct(business, { itemId: cups.itemId });
    await page.clock.install({ time: Date.now() + hours * 3_600_000 });
    await enterStore(page, business.staff);
    await openSheet(page);
    await fill(page, cups.name, 'ten');
    await tap(page, 'Review (1)');
    await see(page, 'Correct the count of Shelf 10 first');
    await sell(business, product);
    await expectAccessible(page);
    await fill(page, cups.name, '10');
    await sell(business, product, { qty: 3 });

    await page.clock.setSystemTime(Date.now());
    await page.reload();
    await openSheet(page);
    await expect(page.getByRole('textbox', { name: cups.name })).toHaveValue('10');
    await tap(page, 'Review (1)');
    await see(page, 'Counted 10 pcs, with 14 pcs on record');
    await tap(page, 'Save count');
    await expect(rows(page, /Reorder at/)).toHaveText([/Shelf 107 pcs/, /Shelf 1115 pcs/]);
    expect((await business.owner.call('listMovements', { id: blank.id })).items).toHaveLength(1);
    await tap(page, 'Count sheet');
    await expect(page.getByRole('textbox', { name: cups.name })).toHaveValue('');
  });

const endings = {
  'the right to count is lost': async (page, { owner }, { roleId }) => {
    await owner.call('updateRole', { id: roleId, permissions: ['stock.read'] });
    await page.reload();
  },
  'its author signs out': async (page) => {
    await tap(page, 'Back');
    await tap(page, 'Settings', 'tab');
    await tap(page, 'Sign out');
  },
};
for (const [ending, end] of Object.entries(endings))
  test(`an unsaved sheet is erased when ${ending}`, async ({ page, business }) => {
    const [{ name }] = await stockShelves(business, 1);
    const counter = await joinWithRights(business, ['stock.count']);
    await enterStore(page, counter);
    await openSheet(page);
    await fill(page, name, '31.4159');
    expect(await storageOf(page)).toContain('31.4159');
    await end(page, business, counter);
    await expect.poll(() => storageOf(page)).not.toContain('31.4159');
  });

test('all that is low is ordered, shared and marked as sent in nine taps', async ({ page, business }) => {
  const { owner, manager, brandId } = business;
  await stockShelves(business, 12, { onHand: 3, reorderLevel: 5, avgUnitCostMinor: 250 });
  await createStock(business, { name: 'Ample' });
  await owner.call('createSupplier', { brandId, name: 'Old Mill' });
  await page.addInitScript('navigator.share = async ({ text }) => void (window.shared = text)');
  await enterStore(page, manager);
  const taps = await watchTaps(page);
  await tap(page, 'Purchasing');
  await tap(page, 'New purchase order');
  await choose(page, /^Supplier:/, 'Old Mill');
  await tap(page, 'Add low items');
  await expectAccessible(page);
  await tap(page, 'Save draft');
  await tap(page, 'Share as text');
  await tap(page, 'Mark as sent');
  await tap(page.getByRole('dialog'), 'Mark as sent');
  await see(page, /^Sent$/);
  expect(await taps()).toBe(9);
  const shared = await page.evaluate('window.shared');
  expect(shared).toMatch(/^Purchase order #1 .*\nSupplier: Old Mill\n\n• Shelf 10: 7 pcs at \$2\.50 per piece\n/);
  expect(shared).toMatch(/• Shelf 21: .*\nTotal: \$210\.00\n\nDeliver to:\nCorner Café\nAirport$/);

  await tap(page, 'Back');
  await tap(page, 'New purchase order');
  await see(page, 'Nothing is low that is not already on order');
});

test('stock moves to another store, after a question if there is not enough', async ({ page, business }) => {
  await createStock(business, { name: 'Cups', avgUnitCostMinor: 30 });
  await enterStore(page, business.owner, 'Airport');
  await tap(page, 'Inventory', 'tab');
  await tap(page, 'Move stock');
  await choose(page, 'Add item', 'Cups');
  await fill(page, 'Cups', '50');
  await tap(page, 'Move stock');
  await see(page, 'Taking off 50 pcs leaves -35 pcs');
  await tap(page, 'Keep editing');
  await fill(page, 'Cups', '5');
  await expectAccessible(page);
  await tap(page, 'Move stock');
  await tap(page, /Cups.*10 pcs/);
  await see(page, 'Airport → Beach');
  const { items } = await business.owner.call('listStockItems', { storeId: business.storeB.id });
  expect(items).toMatchObject([{ onHand: 5, avgUnitCostMinor: 30 }]);
});

test('an item is archived once no product needs it, and restored from the filter', async ({ page, business }) => {
  const { itemId } = await createStock(business, { name: 'Cups', onHand: 0 });
  const { id } = await createProduct(business, { itemId });
  const archive = async () => {
    await tap(page, 'Archive');
    await tap(page.getByRole('dialog'), 'Archive');
  };
  await enterStore(page, business.manager);
  await tap(page, 'Low stock: 1');
  await tap(page, /Cups/);
  await tap(page, 'Edit item');
  await archive();
  await see(page, 'still on sale: Mug');
  await expectAccessible(page);
  await business.owner.call('updateProduct', { id, active: false });
  await archive();
  await see(page, 'Restore');
  await tap(page, 'Back');
  await see(page, 'Nothing matches');
  await tap(page, 'Archived', 'radio');
  await tap(page, /Cups/);
  await expectAccessible(page);
  await tap(page, 'Restore');
  await see(page, /^Low$/);
});
