import { expect, test as base } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { expectAccessible } from './app';
import { pricedOptions } from './shop';

const EVERY_IMPACT = ['minor', 'moderate', 'serious', 'critical'];

/** A café whose menu is open in the page. */
const test = base.extend({
  async cafe({ baseURL, page }, use) {
    const { owner, brandId, storeA } = await createBusiness({ origin: new URL(baseURL).origin });
    const { id: categoryId } = await owner.call('createCategory', { brandId, name: 'Coffee' });
    const add = (fields) => owner.call('createProduct', { brandId, categoryId, ...fields });
    const beans = await add({ name: 'Beans', priceMinor: 1500, taxRatePct: 4.1 });
    const latte = await add({
      name: 'Latte',
      priceMinor: 400,
      taxRatePct: 10,
      addonGroups: [
        { name: 'Size', minChoices: 1, maxChoices: 1, options: pricedOptions({ Small: -50, Large: 100 }) },
        {
          name: 'Extras',
          minChoices: 0,
          maxChoices: 2,
          options: pricedOptions({ Oat: 50, Shot: 80, '<b>Syrup</b>': 60 }),
        },
      ],
    });
    await page.goto(`/menu/${storeA.publicSlug}`);
    await use({
      owner,
      brandId,
      add,
      storeA,
      beans,
      latte,
      orders: async () => (await owner.call('listOrders', { brandId })).items,
    });
  },
});

const button = (page, name) => page.getByRole('button', { name });

async function checkOut(page) {
  await button(page, 'View basket').click();
  await page.getByLabel('Name').fill('Ana');
  await page.getByLabel('Phone').fill('555 0101');
  await button(page, 'Place order').click();
}

test('a customer orders with add-ons, and pays what the basket showed', async ({ page, cafe }) => {
  await expectAccessible(page, EVERY_IMPACT);
  await button(page, 'Add Beans').click();
  // 4.1% of 15.00 is 0.615, which binary floating point rounds down.
  await expect(button(page, 'View basket (1)')).toContainText('$15.62');

  await button(page, 'Add Latte').click();
  await button(page, 'Add to basket').click();
  await expect(page.getByText('Choose at least 1')).toBeVisible();
  for (const choice of ['Large', 'Oat', '<b>Syrup</b>']) await page.getByLabel(choice).check();
  await expect(page.getByLabel('Shot')).toBeDisabled();
  await expectAccessible(page, EVERY_IMPACT);
  await button(page, 'Add to basket').click();

  await page.reload();
  await button(page, 'View basket (2)').click();
  await button(page, 'Add one more Latte').click();
  await expect(page.getByRole('dialog')).toContainText(/Large, Oat, <b>Syrup<\/b>.*Tax\$1\.84Total\$29\.04/);
  await page.getByLabel('Name').fill('Ana');
  await button(page, 'Place order').click();
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription('Give a phone number or an email');
  await expectAccessible(page, EVERY_IMPACT);

  await page.getByLabel('Email').fill('ana@example.com');
  await button(page, 'Place order').click();
  await expect(page.getByRole('dialog')).toContainText(/Your order number is #1.*Pay \$29\.04/);
  await expectAccessible(page, EVERY_IMPACT);
  expect(await cafe.orders()).toMatchObject([{ channel: 'online', number: 1, totalMinor: 2904 }]);
  await button(page, 'Back to the menu').click();
  await expect(button(page, 'View basket')).toBeHidden();
});

async function loseAnswer(route) {
  await route.fetch();
  await route.abort();
}

async function orderIntoSilence(page) {
  await page.route('**/orders', loseAnswer, { times: 1 });
  await page.route('**/outcome', (route) => route.abort());
  await button(page, 'Add Beans').click();
  await checkOut(page);
  await expect(page.getByText('We couldn’t confirm your order')).toBeVisible();
}

test('an order whose answer is lost locks the basket, across a reload, until its number is known', async ({
  page,
  cafe,
}) => {
  await orderIntoSilence(page);
  await page.reload();
  await expect(button(page, 'Add one more Beans')).toBeDisabled();
  await button(page, 'Close').click();
  await page.unroute('**/outcome');
  await expect(page.getByText('Your order number is #1')).toBeVisible();
  expect(await cafe.orders()).toHaveLength(1);
});

test('a tab learns of the unanswered order of one that was closed, before it orders again', async ({
  page,
  context,
  cafe,
}) => {
  const other = await context.newPage();
  await other.goto(page.url());
  await orderIntoSilence(page);
  await page.close();
  await button(other, 'Add Beans').click();
  await checkOut(other);
  await expect(other.getByRole('dialog')).toContainText(/Your earlier order was placed.*#1/);
  expect(await cafe.orders()).toHaveLength(1);
});

test('an order that never arrived is called unplaced, and cannot arrive after its edited successor', async ({
  page,
  request,
  cafe,
}) => {
  await page.route('**/orders', (route) => route.abort(), { times: 1 });
  await button(page, 'Add Beans').click();
  const [delayed] = await Promise.all([page.waitForRequest('**/orders'), checkOut(page)]);
  await expect(page.getByText('Your order was not placed')).toBeVisible();
  await button(page, 'Add one more Beans').click();
  await button(page, 'Place order').click();
  await expect(page.getByText('Your order number is #1')).toBeVisible();
  expect((await request.fetch(delayed)).status()).toBe(409);
  expect(await cafe.orders()).toMatchObject([{ totalMinor: 3123 }]);
});

for (const gap of [60, 280])
  test(`a double tap ${gap} ms apart is one action, except on what counts`, async ({ page, cafe }) => {
    // The page's clock moves only when told to, so a busy machine cannot stretch the gap.
    await page.clock.install();
    await page.reload();
    await page.clock.pauseAt(Date.now() + 600_000);
    async function doubleTap(control, afterFirst) {
      await page.clock.runFor(1000);
      await control.hover();
      for (const between of [afterFirst, undefined]) {
        await page.mouse.down();
        await page.mouse.up();
        if (between) await expect(between).toBeVisible();
        await page.clock.runFor(gap);
      }
    }

    await doubleTap(button(page, 'Add Beans'));
    await doubleTap(button(page, 'Add Latte'));
    for (const choice of ['Small', 'Oat']) await doubleTap(page.getByLabel(choice));
    await expect(page.getByLabel('Oat')).toBeChecked();
    await doubleTap(button(page, 'Add to basket'));
    await doubleTap(button(page, 'View basket (3)'));
    await page.getByLabel('Name').fill('Ana');
    await page.getByLabel('Phone').fill('555 0101');
    await doubleTap(button(page, 'Add one more Beans'));
    await doubleTap(button(page, 'Remove one Latte'));
    await doubleTap(button(page, 'Close'));

    await doubleTap(button(page, 'View basket (4)'));
    await expect(button(page, 'Place order')).toBeEnabled();
    expect(await cafe.orders()).toEqual([]);
    const number = page.getByText('Your order number is #1');
    await doubleTap(button(page, 'Place order'), number);
    await expect(number).toBeVisible();
    expect(await cafe.orders()).toMatchObject([{ subtotalMinor: 6000 }]);
  });

test('Back closes a sheet, and leaves the menu only when none is open', async ({ page, cafe }) => {
  await button(page, 'Add Latte').click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Add Beans').click();
  await checkOut(page);
  await button(page, 'Back to the menu').click();
  await page.waitForFunction(() => history.state === null);
  expect(page.url()).toContain(cafe.storeA.publicSlug);
  await page.goBack();
  expect(page.url()).toBe('about:blank');
});

test('a long menu grows as it is scrolled, and a basket holds products from any part', async ({ page, cafe }) => {
  const { owner, brandId, storeA, add } = cafe;
  const { id: categoryId } = await owner.call('createCategory', { brandId, name: 'Cakes' });
  await add({ categoryId, name: 'Scone', priceMinor: 300, taxRatePct: 0 });
  for (let number = 100; number < 210; number++) await add({ name: `Roast ${number}`, priceMinor: 100, taxRatePct: 0 });
  await owner.call('markSoldOut', { id: cafe.latte.id, storeId: storeA.id, soldOut: true });
  await page.reload();
  await expect(page.getByRole('listitem')).toHaveCount(100);
  await expect(page.getByRole('listitem').nth(1)).toContainText(/Latte.*Sold out/);
  await button(page, 'Add Beans').click();
  await expectAccessible(page, EVERY_IMPACT);

  await page.getByRole('link', { name: 'Cakes' }).click();
  await expect(button(page, 'View basket (1)')).toBeVisible();
  await button(page, 'Add Scone').click();
  await expectAccessible(page, EVERY_IMPACT);
  await page.goBack();
  await expect(button(page, 'View basket (2)')).toContainText('$18.62');
  await button(page, 'Add Roast 197').scrollIntoViewIfNeeded();
  await button(page, 'Add Roast 209').click();
  await expect(page.getByRole('listitem')).toHaveCount(113);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Coffee', 'Cakes']);
  await checkOut(page);
  await expect(page.getByText('Pay $19.62')).toBeVisible();
});

test('a basket that the menu has outdated is brought up to date before it is ordered', async ({ page, cafe }) => {
  await button(page, 'Add Beans').click();
  await button(page, 'Add Latte').click();
  await page.getByLabel('Small').check();
  await button(page, 'Add to basket').click();

  await cafe.owner.call('updateProduct', { id: cafe.beans.id, onlineVisible: false });
  await checkOut(page);
  await expect(page.getByText('Beans: This product is not on sale')).toBeVisible();
  await button(page, 'Update the menu').click();
  await expect(page.getByText('some items have left your basket')).toBeVisible();

  await cafe.owner.call('updateProduct', { id: cafe.latte.id, priceMinor: 550 });
  await checkOut(page);
  await expect(page.getByText('Prices have changed')).toBeVisible();
  await button(page, 'Update the menu').click();
  await expect(button(page, 'View basket (1)')).toContainText('$5.50');
  await checkOut(page);
  await expect(page.getByText('Pay $5.50')).toBeVisible();
  expect(await cafe.orders()).toMatchObject([{ totalMinor: 550 }]);
});

test('a closed or unknown menu says so', async ({ page, cafe }) => {
  await cafe.owner.call('updateStore', { id: cafe.storeA.id, onlineOrdering: false });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Not accepting online orders' })).toBeVisible();
  await expectAccessible(page, EVERY_IMPACT);
  await page.goto('/menu/nowhere');
  await expect(page.getByRole('heading', { name: 'We can’t find this menu' })).toBeVisible();
  await expectAccessible(page, EVERY_IMPACT);
});

test.describe('in Spanish on a small phone', () => {
  test.use({ locale: 'es-ES', viewport: { width: 320, height: 568 } });

  test('a customer orders', async ({ page, cafe }) => {
    await button(page, 'Añadir Beans').click();
    await button(page, 'Ver cesta (1)').click();
    await button(page, 'Hacer pedido').click();
    await expect(page.getByLabel('Nombre')).toHaveAccessibleDescription('Este dato es obligatorio');
    await page.getByLabel('Nombre').fill('Ana');
    await page.getByLabel('Teléfono').fill('555 0101');
    await button(page, 'Hacer pedido').click();
    await expect(page.getByText('Paga 15,62 US$ al recogerlo')).toBeVisible();
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    expect(await cafe.orders()).toHaveLength(1);
  });
});
