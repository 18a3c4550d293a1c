import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { enterStore, fill, see, tap } from './app';

test('a manager adds stock and a product, and its sale reaches Orders, Home and the staff count', async ({
  page,
  browser,
  baseURL,
}) => {
  const { owner, manager, staff, brandId } = await createBusiness({ origin: baseURL });
  await owner.call('createCategory', { brandId, name: 'Coffee' });
  await enterStore(page, manager);

  await tap(page, 'Inventory', 'tab');
  await tap(page, 'Add item');
  await fill(page, 'Name', 'Beans');
  await tap(page, 'g', 'radio');
  await fill(page, 'On hand', '100');
  await fill(page, 'Reorder level', '50');
  await fill(page, 'Average cost per kg', '12,50');
  await tap(page, 'Save');
  await see(page, '100 g');

  await tap(page, 'Home', 'tab');
  await tap(page, 'Catalog');
  await tap(page, 'Add product');
  await fill(page, 'Name', 'Latte');
  await tap(page, /^Category:/);
  await tap(page, 'Coffee', 'radio');
  await fill(page, 'Price', '4,20');
  await tap(page, 'Add ingredient');
  await tap(page, /^Ingredient:/);
  await tap(page, /Beans/, 'radio');
  await fill(page, 'Quantity', '18');
  await tap(page, 'Save');
  await see(page, '$4.20');
  await tap(page, 'Back');

  await tap(page, 'Orders', 'tab');
  await tap(page, 'Record sale');
  await tap(page, 'Add product');
  await tap(page, /^Latte/);
  await tap(page, /^Done/);
  await tap(page, 'Cash', 'radio');
  await tap(page, /^Record sale/);
  await see(page, 'Order #1');
  await tap(page, 'Back');
  await tap(page, 'Home', 'tab');
  await expect(page.getByLabel('Sales today: $4.20')).toBeVisible();

  const counter = await browser.newPage();
  await enterStore(counter, staff);
  await tap(counter, 'Inventory', 'tab');
  await tap(counter, /Beans.*82 g/);
  await tap(counter, /^Count/);
  await fill(counter, 'Counted quantity', '46');
  await tap(counter, 'Save');
  await see(counter, '46 g');
  expect(await counter.locator('body').textContent()).not.toMatch(/\$|cost/i);
});
