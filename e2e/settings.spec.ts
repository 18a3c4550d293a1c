import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { createProduct, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, tap } from './app';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function openSetting(page, person, name, store = 'Airport') {
  await enterStore(page, person, store);
  await tap(page, 'Settings', 'tab');
  await tap(page, name);
}

const expectFlow = ({ owner, storeA }, flow) =>
  expect.poll(async () => (await owner.call('getStore', { id: storeA.id })).orderFlow).toEqual(flow);

test('Acceptance 8: a payment method that has been used offers only Disable', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  await sell(business, await createProduct(business));
  await openSetting(page, business.owner, 'Payment methods');

  await tap(page, /^Cash/);
  await expect(button(page, 'Disable')).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);
  await expectAccessible(page);
  await tap(page, 'Disable');
  await see(page, 'At least one payment method must stay enabled');
  await tap(page, 'Close');

  await business.owner.call('createPaymentMethod', { storeId: business.storeA.id, name: 'Card', type: 'other' });
  await tap(page, /^Cash/);
  await tap(page, 'Disable');
  await expect(button(page, /^Cash.*Disabled/)).toBeVisible();
  await expectAccessible(page);
});

test('a payment method is added, renamed, disabled, enabled and deleted', async ({ page, baseURL }) => {
  const { owner } = await createBusiness({ origin: baseURL });
  await openSetting(page, owner, 'Payment methods');
  await tap(page, 'Add payment method');
  await fill(page, 'Name', 'Web shop');
  await tap(page, 'Online card', 'radio');
  await tap(page, 'Save');
  await tap(page, /^Web shop.*Online card/);
  await fill(page, 'Name', 'Website');
  await tap(page, 'Save');
  await tap(page, /^Website/);
  await tap(page, 'Disable');
  await tap(page, /^Website.*Disabled/);
  await tap(page, 'Enable');
  await expect(page.getByText('Disabled')).toHaveCount(0);
  await tap(page, /^Website/);
  await tap(page, 'Delete');
  await tap(page.getByRole('dialog', { name: 'Delete Website?' }), 'Delete');
  await expect(page.getByText('Website')).toHaveCount(0);
});

test('Acceptance 11: after dragging ready before preparing, new orders advance in that sequence', async ({
  page,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL });
  await openSetting(page, business.owner, /^Order flow/);
  await see(page, 'Always last');
  await expectAccessible(page);

  const [from, to] = await Promise.all(
    ['ready', 'preparing'].map((step) => page.getByTestId(`drag-${step}`).boundingBox()),
  );
  const x = from.x + from.width / 2;
  await page.mouse.move(x, from.y + from.height / 2);
  await page.mouse.down();
  await page.mouse.move(x, to.y + to.height / 4, { steps: 20 });
  await expect.poll(async () => (await page.getByTestId('drag-preparing').boundingBox()).y).toBeGreaterThan(from.y - 5);
  await page.mouse.up();
  await expectFlow(business, ['new', 'ready', 'preparing', 'completed']);
  await tap(page, 'Back');
  await see(page, 'New › Ready › Preparing › Completed');

  await sell(business, await createProduct(business), { complete: false });
  await page.reload();
  await tap(page, /^Orders/, 'tab');
  await tap(page, /#1/);
  for (const step of ['Ready', 'Preparing', 'Completed']) await tap(page, `Mark as ${step}`);
  await expect(button(page, /^Mark as/)).toHaveCount(0);
});

test('the order flow is reordered, extended and shortened without dragging', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  await openSetting(page, business.owner, /^Order flow/);
  await tap(page, 'Move Ready up');
  await expectFlow(business, ['new', 'ready', 'preparing', 'completed']);

  await tap(page, 'Add step');
  await fill(page, 'Name', ' READY ');
  await tap(page, 'Save');
  await see(page, 'Each step can appear only once');
  await expectAccessible(page);
  await fill(page, 'Name', 'Packed');
  await tap(page, 'Save');
  await tap(page, 'Move Preparing down');
  await tap(page, 'Remove Ready');
  await tap(page, 'Remove');
  await expectFlow(business, ['new', 'Packed', 'preparing', 'completed']);
});

test('Order detail shows the receipt footer, and a new product starts at the default tax rate', async ({
  page,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL });
  await sell(business, await createProduct(business));
  await openSetting(page, business.owner, /^Receipt and tax defaults/);
  await fill(page, 'Receipt footer', 'See you tomorrow!');
  await fill(page, 'Default tax rate', '101');
  await tap(page, 'Save');
  await expect(page.getByLabel('Default tax rate').locator('../..')).toContainText('100');
  await expectAccessible(page);
  await fill(page, 'Default tax rate', '8,25');
  await tap(page, 'Save');
  await see(page, 'Tax 8.25%');

  await tap(page, /^Orders/, 'tab');
  await tap(page, /#1/);
  await see(page, 'See you tomorrow!');
  await tap(page, 'Back');
  await tap(page, 'Home', 'tab');
  await tap(page, 'Catalog');
  await tap(page, 'Add product');
  await expect(page.getByLabel('Tax rate', { exact: true })).toHaveValue('8.25');
});

test('under All stores, an owner edits one store, its online ordering, and the brand', async ({ page, baseURL }) => {
  const { owner, storeA, storeB } = await createBusiness({ origin: baseURL });
  await openSetting(page, owner, 'Settings of: Airport', 'All stores');
  await tap(page, 'Beach', 'radio');
  await tap(page, 'Online ordering, On');
  await see(page, storeB.menuUrl);
  await tap(page, 'Online ordering', 'switch');
  await expect(page.getByRole('switch', { name: 'Online ordering' })).not.toBeChecked();
  await expectAccessible(page);
  const [menu] = await Promise.all([page.context().waitForEvent('page'), tap(page, 'Open menu')]);
  await see(menu, 'Not accepting online orders');
  await menu.close();
  expect((await owner.call('getStore', { id: storeA.id })).onlineOrdering).toBe(true);
  await tap(page, 'Back');

  await tap(page, 'Store details');
  await fill(page, 'Name', 'Boardwalk');
  await fill(page, 'Address', '1 Pier Road');
  await tap(page, 'Save');
  await expect(button(page, 'Settings of: Boardwalk')).toBeVisible();
  await see(page, '1 Pier Road');

  await tap(page, /^Brand details/);
  await fill(page, 'Name', 'Pier Coffee');
  await tap(page, /^Currency:/);
  await page.getByRole('searchbox').last().fill('yen');
  await tap(page, 'JPY', 'radio');
  await expectAccessible(page);
  await tap(page, 'Save');
  await see(page, 'Pier Coffee · JPY');
  await tap(page, 'Home', 'tab');
  await expect(button(page, 'Sales today: ¥0')).toBeVisible();
});

test('each role sees only its own settings', async ({ browser, baseURL }) => {
  const { owner, manager, staff } = await createBusiness({ origin: baseURL });
  const ownerLinks = [
    'Tills',
    'Brand details',
    'Store details',
    'Payment methods',
    'Order flow',
    'Receipt and tax defaults',
    'Online ordering',
    'Shut store',
    'Import a file',
    'Export a spreadsheet',
  ];
  for (const [person, links, store] of [
    [owner, ['Cash drawer', ...ownerLinks], 'Airport'],
    [manager, ['Cash drawer', 'Import a file']],
    [staff, []],
  ]) {
    const page = await browser.newPage();
    await enterStore(page, person, store);
    await tap(page, 'Settings', 'tab');
    await expect
      .poll(() =>
        page.getByRole('button').evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel.split(',')[0])),
      )
      .toEqual(['Profile', 'Language', 'My access', ...links, 'Sign out', 'Request data deletion']);
    await expectAccessible(page);
    await page.close();
  }
});
