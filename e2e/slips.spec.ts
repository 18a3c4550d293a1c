import { expect } from '@playwright/test';
import { createProduct, createStock } from '../server/test/support/sales';
import { PASSWORD } from '../server/test/support/people';
import { enterStore, fill, see, storageOf, tap } from './app';
import { rows, test } from './shop';
import { controlNamed, doubleTap, watchWrites } from './write-steps';

const payOutsOf = async ({ owner, storeA }) =>
  (await owner.call('listCashEntries', { storeId: storeA.id })).items.flatMap(({ kind, amountMinor }) =>
    kind === 'pay_out' ? amountMinor : [],
  );

async function openDrawer(page, { owner, manager, storeA }) {
  await owner.call('createCashEntry', { storeId: storeA.id, kind: 'float', amountMinor: 10_000 });
  await enterStore(page, manager);
  await tap(page, /^Cash in drawer/);
}

async function typePayOut(page, amount) {
  await tap(page, 'Pay-out');
  await fill(page, 'Amount', amount);
}

async function typeSale(page, business) {
  await createProduct(business, { priceMinor: 2000 });
  await enterStore(page, business.owner, 'Airport');
  await tap(page, 'Orders', 'tab');
  await tap(page, 'Record sale');
  await tap(page, 'Cash', 'radio');
  await tap(page, 'Add product');
  await doubleTap(page, controlNamed(page, /^Mug/));
  await tap(page, 'Done · $60.00');
}

test('taking off more than there is asks first, and shows the result', async ({ page, business }) => {
  const { owner, brandId } = business;
  const stock = await createStock(business, { name: 'Milk', unit: 'l', onHand: 2.5 });
  const customer = await owner.call('createCustomer', { brandId, name: 'Ana' });
  await owner.call('adjustPoints', { id: customer.id, delta: 12 });

  await openDrawer(page, business);
  await typePayOut(page, '250');
  await tap(page, 'Save');
  await see(page, 'The drawer holds $100.00. Paying out $250.00 leaves -$150.00.');
  await tap(page, 'Keep editing');
  await fill(page, 'Amount', '25');
  await tap(page, 'Save');
  await expect.poll(() => payOutsOf(business)).toEqual([2500]);

  await tap(page, 'Back');
  await tap(page, 'Customers');
  await tap(page, /Ana/);
  await tap(page, 'Adjust points');
  await fill(page, 'Points to add', '-200');
  await tap(page, 'Save');
  await see(page, 'The balance is 12. Taking off 200 leaves 0');

  await page.reload();
  await tap(page, 'Inventory', 'tab');
  await tap(page, /Milk/);
  await tap(page, 'Waste');
  await fill(page, 'Wasted quantity', '30');
  await tap(page, 'Save');
  await see(page, 'On record: 2.5 l. Taking off 30 l leaves -27.5 l.');
  await tap(page, 'Save anyway');
  await see(page, 'Stock updated');
  expect((await owner.call('getStockItem', { id: stock.id })).onHand).toBe(-27.5);
  expect((await owner.call('getCustomer', { id: customer.id })).points).toBe(12);
});

test('the product picker and a stepper count every tap, and a quantity of 0 removes the line', async ({
  page,
  business,
}) => {
  await typeSale(page, business);
  await doubleTap(page, controlNamed(page, 'One more Mug'));
  await expect(page.getByLabel('Quantity of Mug')).toHaveValue('6');
  await fill(page, 'Quantity of Mug', '١٢');
  await expect(rows(page, 'Record sale · $240.00')).toBeVisible();
  await fill(page, 'Quantity of Mug', '0');
  await expect(page.getByLabel('Quantity of Mug')).toHaveCount(0);
});

test.describe('a pay-out whose reply is lost, with the server out of reach', () => {
  let reconnect;
  test.beforeEach(async ({ page, business }) => {
    await openDrawer(page, business);
    await typePayOut(page, '20');
    let isCut = false;
    reconnect = () => (isCut = undefined);
    await page.route(
      (url) => !url.pathname.startsWith('/app/'),
      async (route, request) => {
        if (isCut === false && request.method() === 'POST') isCut = (await route.fetch()).ok();
        return isCut ? route.abort() : route.fallback();
      },
    );
    await tap(page, 'Save');
    await see(page, 'Checking whether this was saved');
  });

  test('and then edited is booked once, as it was sent', async ({ page, business }) => {
    await fill(page, 'Amount', '25');
    await expect(controlNamed(page, 'Save')).toBeDisabled();
    reconnect();
    await see(page, 'What you changed afterwards is not included');
    expect(await payOutsOf(business)).toEqual([2000]);
  });

  test('and then closed and typed again is booked once', async ({ page, business }) => {
    await tap(page.getByRole('dialog'), 'Close');
    await see(page, 'Still saving');
    await typePayOut(page, '20');
    reconnect();
    await see(page, /^Saved$/);
    await tap(page, 'Save');
    await see(page, 'Your earlier try was saved');
    expect(await payOutsOf(business)).toEqual([2000]);

    await tap(page, 'Save');
    await expect.poll(() => payOutsOf(business)).toEqual([2000, 2000]);
  });

  test('is found out after a restart', async ({ page, business }) => {
    await page.reload();
    await see(page, 'Sales today');
    reconnect();
    await see(page, 'Your last change was saved');
    expect(await payOutsOf(business)).toEqual([2000]);
  });
});

test.describe('a slow sale’s reply', () => {
  let answer;
  test.beforeEach(async ({ page, business }) => {
    const { id: brandId } = await business.owner.call('createBrand', {
      name: 'Ramen',
      currency: 'JPY',
      timezone: 'UTC',
    });
    await business.owner.call('createStore', { brandId, name: 'Ginza' });
    await typeSale(page, business);
    const network = await watchWrites(page);
    let release;
    network.troubleNext({ heldUntil: new Promise((resolve) => (release = resolve)) });
    answer = () => Promise.all([page.waitForResponse((response) => response.status() === 201), release()]);
    await tap(page, /^Record sale ·/);
    await tap(page, 'Back');
  });

  test('gives only a toast in another brand', async ({ page }) => {
    await tap(page, 'Home', 'tab');
    await tap(page, 'Switch brand');
    await tap(page, /Ramen/);
    await tap(page, /^Ginza/);
    await answer();
    await see(page, 'Sale recorded');
    await expect(page.getByLabel('Sales today: ¥0')).toBeVisible();
  });

  test('gives nothing at all to the next person', async ({ page, business }) => {
    await tap(page, 'Settings', 'tab');
    await tap(page, 'Sign out');
    await fill(page, 'Email', business.staff.email);
    await fill(page, 'Password', PASSWORD);
    await tap(page, 'Sign in');
    await see(page, 'Corner Café');
    await answer();
    await tap(page, /Corner Café/);
    await see(page, 'Low stock');
    expect(await page.getByRole('status').count()).toBe(0);
    await expect.poll(() => storageOf(page)).toContain('lowStockCount');
    expect(await storageOf(page)).not.toMatch(/Minor|createOrder/);
  });
});
