import { expect } from '@playwright/test';
import sharp from 'sharp';
import { joinWithRights } from '../server/test/support/people';
import { createProduct, createStock, createStockedProduct } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, tap } from './app';
import { choose, pricedOptions, rows, test } from './shop';

async function editProduct(page, business, name) {
  await enterStore(page, business.manager);
  await tap(page, 'Catalog');
  await tap(page, new RegExp(name));
}

test('Acceptance 4: an add-on group of 3 options cannot be saved with a maximum of 4', async ({ page, business }) => {
  const extras = {
    name: 'Extras',
    minChoices: 0,
    maxChoices: 2,
    options: pricedOptions({ Oat: 50, Shot: 80, Syrup: 60 }),
  };
  const { id } = await createProduct(business, { name: 'Latte', addonGroups: [extras] });
  const savedMaximum = async () => (await business.owner.call('getProduct', { id })).addonGroups[0].maxChoices;
  await editProduct(page, business, 'Latte');
  await see(page, 'This product applies to every store of the brand');

  await fill(page, 'Maximum choices', '4');
  await tap(page, 'Save');
  await expect(page.getByText('The maximum cannot be more than the number of options')).toBeInViewport();
  await expect(page.getByLabel('Maximum choices')).toHaveValue('4');
  await expectAccessible(page);
  expect(await savedMaximum()).toBe(2);

  await fill(page, 'Maximum choices', '3');
  await tap(page, 'Save');
  await see(page, 'Saved');
  expect(await savedMaximum()).toBe(3);
});

test('a first product gets a new category, add-ons and a stocked item, and shows in the menu preview', async ({
  page,
  business,
}) => {
  const { owner, brandId } = business;
  const bottles = await createStock(business, { name: 'Bottles' });
  const ginger = await createStock(business, { name: 'Ginger', unit: 'g' });
  await enterStore(page, business.manager);
  await tap(page, 'Catalog');
  await see(page, 'No products yet');
  await tap(page, 'Add product');
  await tap(page, /^Category:/);
  await page.getByRole('dialog').getByLabel('Name').fill('Juices');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(rows(page, 'Category: Juices')).toBeVisible();
  await fill(page, 'Name', 'Orange juice');
  await fill(page, 'Price', '3,95');
  await fill(page, 'Tax rate', '7,5');

  await tap(page, 'Add group');
  await fill(page, 'Group name', 'Boost');
  await fill(page, 'Option name', 'Ginger shot');
  await fill(page, 'Price change', '0.60');
  await tap(page, /^Uses stock of/);
  await page.getByRole('dialog').getByRole('searchbox').fill('GING');
  await expect(page.getByRole('radio', { name: 'Bottles' })).toBeHidden();
  await expectAccessible(page);
  await tap(page, 'Ginger', 'radio');
  await fill(page, 'Quantity', '2,5');
  await tap(page, 'Add option');
  await tap(page, 'Remove option');
  await choose(page, /^Stocked item/, 'Bottles');
  await tap(page, 'Save');
  await expect(rows(page, /Orange juice.*\$3\.95.*Boost/)).toBeVisible();
  await expectAccessible(page);
  const option = { name: 'Ginger shot', priceDeltaMinor: 60, itemId: ginger.itemId, qty: 2.5 };
  expect((await owner.call('listProducts', { brandId })).items).toMatchObject([
    { taxRatePct: 7.5, itemId: bottles.itemId, addonGroups: [{ name: 'Boost', options: [option] }] },
  ]);

  const menu = page.frameLocator('iframe');
  await tap(page, 'Preview online menu');
  await expect(menu.getByRole('button', { name: 'Add Orange juice' })).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');

  await tap(page, /Orange juice/);
  await expect(rows(page, 'Stocked item: Bottles')).toBeVisible();
  await tap(page, /^Uses stock of: Ginger/);
  await tap(page, 'None');
  await tap(page, 'Add category');
  await page.getByRole('dialog').getByLabel('Name').fill('Cold drinks');
  await tap(page, 'Save');
  await expect(rows(page, 'Category: Cold drinks')).toBeVisible();
  await tap(page, 'Visible online', 'switch');
  await tap(page, 'Save');
  await see(page, 'Hidden online');
  await tap(page, 'Preview online menu');
  await expect(menu.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(menu.getByText('Orange juice')).toBeHidden();
});

test('a recipe is edited line by line, starting from a colleague’s latest change', async ({ page, business }) => {
  const [beans, milk, cups] = await Promise.all(
    ['Beans', 'Milk', 'Cups'].map((name) => createStock(business, { name })),
  );
  const line = ({ itemId }, qty) => ({ itemId, qty });
  const { id } = await createProduct(business, { name: 'Latte', recipe: [line(beans, 18)] });
  await page.clock.install();
  await editProduct(page, business, 'Latte');
  await expect(rows(page, /^Ingredient:/)).toHaveText([/Beans/]);
  await tap(page, 'Back');
  await business.owner.call('updateProduct', { id, priceMinor: 450, recipe: [line(cups, 1), line(beans, 20)] });
  await page.clock.fastForward(5000);
  await tap(page, /Latte/);
  await expect(rows(page, /^Ingredient:/)).toHaveText([/Cups/, /Beans/]);

  await tap(page, 'Add ingredient');
  await choose(page, /^Ingredient:/, 'Beans');
  await page.getByLabel('Quantity').last().fill('0,25');
  await tap(page, 'Save');
  await see(page, 'This ingredient is already in the recipe');
  await choose(page, /^Ingredient:/, 'Milk');
  await rows(page, 'Remove ingredient').first().click();
  await expect(rows(page, /^Ingredient:/)).toHaveText([/Beans/, /Milk/]);
  await tap(page, 'Save');
  await see(page, 'Saved');
  expect(await business.owner.call('getProduct', { id })).toMatchObject({
    priceMinor: 450,
    recipe: [line(beans, 20), line(milk, 0.25)],
  });
});

test('categories filter the catalog, are renamed, and are deleted only when empty', async ({ page, business }) => {
  const { id: categoryId } = await business.owner.call('createCategory', { brandId: business.brandId, name: 'Coffee' });
  await createProduct(business, { name: 'Latte', categoryId });
  await createProduct(business, { name: 'Smørrebrød' });
  await enterStore(page, business.manager);
  await tap(page, 'Catalog');
  await page.getByRole('searchbox').fill('smorre');
  await expect(rows(page, /\$10\.00/)).toHaveText([/Smørrebrød/]);
  await tap(page, 'Clear search');
  await tap(page, 'Coffee', 'radio');
  await expect(rows(page, /\$10\.00/)).toHaveText([/Latte/]);

  await tap(page, 'Categories');
  await expectAccessible(page);
  await tap(page, /Coffee/);
  await tap(page, 'Delete category');
  await tap(page, 'Delete');
  await see(page, 'This category still holds products');
  await fill(page, 'Name', 'Hot drinks');
  await tap(page, 'Save');
  await expect(rows(page, /Hot drinks/)).toBeVisible();
  await tap(page, 'Add category');
  await fill(page, 'Name', 'Soups');
  await tap(page, 'Save');
  await tap(page, /Soups/);
  await tap(page, 'Delete category');
  await tap(page, 'Delete');
  await see(page, 'Category deleted');
  await expect(rows(page, /Soups/)).toHaveCount(0);
  await tap(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Hot drinks' })).toBeVisible();
});

test('a sideways photo is stored upright, square and bare, and a bad file loses nothing', async ({
  page,
  business,
  request,
}) => {
  const { id } = await createProduct(business, { name: 'Latte' });
  await editProduct(page, business, 'Latte');
  await fill(page, 'Name', 'Iced latte');
  async function pickFile(buffer, mimeType = 'image/jpeg') {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photo')]);
    await chooser.setFiles({ name: 'photo', mimeType, buffer });
  }

  await pickFile(Buffer.alloc(5 * 1024 * 1024 + 1));
  await see(page, 'A photo can be at most 5 MB');
  await pickFile(Buffer.from('Not a photo'));
  await see(page, 'This file is damaged, or is not a JPEG');
  await pickFile(Buffer.from('%PDF-1.7'), 'application/pdf');
  await see(page, 'This photo could not be read');

  // Its left half is white, and orientation 6 turns the left to the top.
  const white = { create: { width: 450, height: 600, channels: 3, background: 'white' } };
  const sideways = sharp({ create: { width: 900, height: 600, channels: 3, background: 'black' } })
    .composite([{ input: white, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Marco' } });
  await pickFile(await sideways.jpeg().toBuffer());
  await expect(page.locator('img[src*="/photos/"]')).toHaveJSProperty('naturalWidth', 600);
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(rows(page, /Iced latte/).locator('img')).toHaveJSProperty('naturalWidth', 600);

  const { photoUrl } = await business.owner.call('getProduct', { id });
  const stored = sharp(await (await request.get(photoUrl)).body());
  const { width, height, exif, orientation } = await stored.metadata();
  expect([width, height, exif, orientation]).toEqual([600, 600, undefined, undefined]);
  const pixels = await stored.greyscale().raw().toBuffer();
  const [topRight, bottomLeft] = [pixels[599], pixels[599 * 600]];
  expect([topRight > 200, bottomLeft < 50]).toEqual([true, true]);
});

test('a product tracks its stock in one step, and its duplicate gets add-ons and a count of its own', async ({
  page,
  business,
}) => {
  const { owner, brandId } = business;
  const addonGroups = [{ name: 'Wrapping', minChoices: 0, maxChoices: 1, options: pricedOptions({ Box: 50 }) }];
  await createProduct(business, { name: 'Red mug', sku: 'MUG-1', addonGroups });
  await editProduct(page, business, 'Red mug');
  await fill(page, 'Barcode', '0012345678905');
  await tap(page, 'Track stock', 'switch');
  await fill(page, 'On hand', 'many');
  await tap(page, 'Save');
  await see(page, 'Enter a number');
  await expectAccessible(page);
  // By keyboard, since a quick second tap would count as the first one's echo.
  const toggleTracking = () => page.getByRole('switch', { name: 'Track stock' }).press('Enter');
  await toggleTracking();
  await expect(rows(page, /^Stocked item/)).toBeVisible();
  await toggleTracking();
  await fill(page, 'On hand', '12');
  await expectAccessible(page);
  await tap(page, 'Save');
  await see(page, 'Saved');

  await tap(page, /Red mug/);
  await expect(rows(page, 'Stocked item: Red mug')).toBeVisible();
  await tap(page, 'Duplicate');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Red mug (copy)');
  await fill(page, 'Name', 'Blue mug');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(rows(page, /Blue mug.*Sold out/)).toBeVisible();
  await expectAccessible(page);
  expect((await owner.call('listProducts', { brandId })).items).toMatchObject([
    { name: 'Blue mug', sku: null, barcode: null, addonGroups },
    { name: 'Red mug', sku: 'MUG-1', barcode: '0012345678905', addonGroups },
  ]);
  expect((await owner.call('listStockItems', { brandId })).items).toMatchObject([
    { name: 'Blue mug', onHand: 0 },
    { name: 'Red mug', onHand: 12 },
  ]);
});

test('the preview finds a store among many, and shows its menu while ordering is off', async ({ page, business }) => {
  const { owner, brandId } = business;
  await createProduct(business, { name: 'Latte' });
  for (let number = 1; number <= 8; number++) await owner.call('createStore', { brandId, name: `Kiosk ${number}` });
  await enterStore(page, owner, 'Airport');
  await tap(page, 'Catalog');
  await tap(page, 'Preview online menu');
  await tap(page, 'Store: Airport');
  await page.getByRole('dialog').getByRole('searchbox').fill('kiosk 7');
  await tap(page, 'Kiosk 7', 'radio');
  await see(page, 'Online ordering is off for this store');
  await expect(page.frameLocator('iframe').locator('body')).toContainText(/Kiosk 7.*Latte/);
  await expectAccessible(page);
});

test.describe('with a single right', () => {
  async function openCatalogWith(right, page, business) {
    const holder = await joinWithRights(business, [right]);
    await createStockedProduct(business);
    const addonGroups = [{ name: 'Milk', minChoices: 0, maxChoices: 1, options: pricedOptions({ Oat: 50 }) }];
    await createProduct(business, { name: 'Latte', sku: 'LAT-1', addonGroups });
    const forbidden = [];
    page.on('response', (response) => response.status() === 403 && forbidden.push(response.url()));
    await enterStore(page, holder);
    await tap(page, 'Catalog');
    await expect(rows(page, /Latte/)).toBeVisible();
    return forbidden;
  }

  test('a reader sees products, and nothing that changes them', async ({ page, business }) => {
    const forbidden = await openCatalogWith('catalog.read', page, business);
    await expect(rows(page, /Add product|Categories|Mark sold out|Preview/)).toHaveCount(0);
    await tap(page, /Latte/);
    await expect(page.getByRole('dialog')).toContainText(/\$10\.00.*LAT-1.*Oat\$0\.50/);
    await expectAccessible(page);
    expect(forbidden).toEqual([]);
  });

  test('a seller marks a product sold out', async ({ page, business, request }) => {
    const forbidden = await openCatalogWith('orders.sell', page, business);
    await tap(page, 'Mark sold out');
    await tap(page, 'Latte', 'switch');
    await expect(page.getByRole('switch', { name: 'Latte' })).toBeChecked();
    await expectAccessible(page);
    expect(await (await request.get(business.storeA.menuUrl)).text()).toMatch(/<h3>Latte.*?Sold out/);
    await tap(page, 'Back');
    await expect(rows(page, /Latte.*Sold out/)).toBeVisible();
    expect(forbidden).toEqual([]);
  });

  test('an editor with no stock right links items, and is not offered to make one', async ({ page, business }) => {
    const forbidden = await openCatalogWith('catalog.edit', page, business);
    await expect(rows(page, 'Mark sold out')).toHaveCount(0);
    await tap(page, /Latte/);
    await expect(rows(page, /^Stocked item/)).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Track stock' })).toHaveCount(0);
    await choose(page, /^Stocked item/, /^Item/);
    await tap(page, 'Save');
    await tap(page, 'Preview online menu');
    await expect(page.frameLocator('iframe').getByRole('button', { name: 'Add Latte' })).toBeVisible();
    expect(forbidden).toEqual([]);
  });
});
