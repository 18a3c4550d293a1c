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
    await use({ owner, storeA, beans, latte, orders: async () => (await owner.call('listOrders', { brandId })).items });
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

test('an order whose answer is lost is placed once, even across a reload', async ({ page, cafe }) => {
  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/orders', loseAnswer, { times: 1 });
  await button(page, 'Add Beans').click();
  await checkOut(page);
  await expect(page.getByText('We couldn’t confirm your order')).toBeVisible();
  await expect(button(page, 'Add one more Beans')).toBeDisabled();

  await page.reload();
  await button(page, 'Try again').click();
  await expect(page.getByText('Your order number is #1')).toBeVisible();
  expect(await cafe.orders()).toHaveLength(1);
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
