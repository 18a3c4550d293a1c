import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, signIn, tap } from './app';

const BANNER = 'Offline – showing last synced data';
const BLOCKED = 'You’re offline, so this can’t be saved';
const NEVER_FETCHED = 'Not available offline';

const onDisk = (page) => page.evaluate(() => sessionStorage.cache ?? '');
const waitForDisk = async (page, ...texts) => {
  for (const text of texts) await expect.poll(() => onDisk(page)).toContain(text);
};

/** A phone has the app installed, so its files still load when the server's API does not answer. */
const stopServer = (page, answer = (route) => route.abort()) =>
  page.route(({ pathname }) => !pathname.startsWith('/app/'), answer);

async function openCafe(origin) {
  const business = await createBusiness({ origin });
  const { owner, staff, brandId, storeA } = business;
  await createStock(business, { name: 'Beans', unit: 'g', onHand: 100, reorderLevel: 50 });
  await sell(business, await createProduct(business, { name: 'Mug', priceMinor: 1234 }));
  await owner.call('createCustomer', { brandId, name: 'Ana Núñez' });
  const [start, end] = [0, 1].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  await owner.call('createShift', { storeId: storeA.id, memberId: staff.memberId, start, end, note: 'Opening up' });
  return business;
}

async function enter(page, person, store = undefined) {
  await signIn(page, person.email);
  await tap(page, /Corner Café/);
  if (store) await tap(page, store);
  await waitForDisk(page, 'Beans');
}

test('Acceptance 9: in airplane mode, Inventory shows cached data under the banner and saving is blocked', async ({
  page,
  context,
  baseURL,
}) => {
  const { manager, storeA } = await openCafe(baseURL);
  await enter(page, manager);

  await context.setOffline(true);
  await tap(page, 'Inventory', 'tab');
  await see(page, BANNER);
  await see(page, '100 g');
  await expectAccessible(page);
  await tap(page, 'Add item');
  await fill(page, 'Name', 'Cups');
  await fill(page, 'Reorder level', '5');
  await tap(page, 'Save');
  await see(page, BLOCKED);

  // Nothing was queued, and the form kept its input.
  await context.setOffline(false);
  await expect(page.getByText(BANNER)).toHaveCount(0);
  expect((await manager.call('listStockItems', { storeId: storeA.id })).items).toHaveLength(1);
  await tap(page, 'Save');
  await expect.poll(async () => (await manager.call('listStockItems', { storeId: storeA.id })).items).toHaveLength(2);
});

const managing = { Home: '$12.34', Orders: '$12.34', Inventory: '100 g', Team: 'Sofia Staff', Settings: 'My access' };
const working = {
  Home: 'Low stock',
  Shifts: 'Opening up',
  Inventory: '100 g',
  Customers: 'Ana Núñez',
  Settings: 'My access',
};

for (const [role, store, tabs, fetched] of [
  ['owner', /All stores/, managing, ['salesTotalMinor', 'totalMinor', 'Sofia Staff']],
  ['manager', undefined, managing, ['salesTotalMinor', 'totalMinor', 'Sofia Staff']],
  ['staff', undefined, working, ['lowStockCount', 'Opening up', 'Ana Núñez']],
])
  test(`every tab of the ${role} works after a cold start without the server, unopened until then`, async ({
    page,
    baseURL,
  }) => {
    await enter(page, (await openCafe(baseURL))[role], store);
    await waitForDisk(page, ...fetched);
    await stopServer(page);
    await page.reload();
    for (const [tab, text] of Object.entries(tabs)) {
      await tap(page, new RegExp(`^${tab}`), 'tab');
      await see(page, BANNER);
      await see(page, text);
      await expect(page.getByText(NEVER_FETCHED).filter({ visible: true })).toHaveCount(0);
    }
  });

test('behind a failing proxy, a seen screen shows, an unseen one says so, and it fills in by itself', async ({
  page,
  baseURL,
}) => {
  await enter(page, (await openCafe(baseURL)).manager);
  await tap(page, 'Customers');
  await waitForDisk(page, 'Ana Núñez');
  await stopServer(page, (route) => route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }));
  await page.reload();

  await tap(page, 'Customers');
  await see(page, BANNER);
  await see(page, 'Ana Núñez');
  await tap(page, 'Back');
  for (const name of ['Purchasing', 'Shifts', 'Reports']) {
    await tap(page, name);
    await see(page, NEVER_FETCHED);
    await tap(page, 'Back');
  }
  await tap(page, 'Catalog');
  await see(page, NEVER_FETCHED);
  await expectAccessible(page);

  await page.unrouteAll();
  await see(page, 'Mug');
  await expect(page.getByText(BANNER)).toHaveCount(0);
});

test('offline, a listed order, a listed stock item and the Low stock filter come from their cached rows', async ({
  page,
  context,
  baseURL,
}) => {
  const business = await openCafe(baseURL);
  await createStock(business, { name: 'Cups', onHand: 3, reorderLevel: 10 });
  await enter(page, business.manager);
  await waitForDisk(page, 'totalMinor');
  await context.setOffline(true);

  await tap(page, /^Orders/, 'tab');
  await tap(page, /^Order #1/);
  await expect(page.getByRole('heading', { name: 'Order #1' })).toBeVisible();
  await see(page, '$12.34');
  await see(page, /^Last sync: /);
  await expect(page.getByText(NEVER_FETCHED)).toHaveCount(0);
  await tap(page, 'Back');

  await tap(page, 'Inventory', 'tab');
  await tap(page, 'Low stock', 'radio');
  await expect(page.getByRole('button', { name: /Cups|Beans/ })).toHaveText([/Cups/]);
  await tap(page, /Cups/);
  await see(page, 'Reorder level');
  await see(page, /^Last sync: /);
});

test('figures that cannot be renewed say so with the time of their last sync, until they can', async ({
  page,
  context,
  baseURL,
}) => {
  const stale = page.getByText("Couldn't refresh – showing last synced data").filter({ visible: true });
  const syncedAt = Date.now();
  const time = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });
  const lastSync = new RegExp(`^Last sync: ${time.format(syncedAt).replace(/\s/g, '\\s')}`);
  await page.clock.setFixedTime(syncedAt);
  await enterStore(page, (await openCafe(baseURL)).manager);
  await see(page, '$12.34');
  await tap(page, /^Orders/, 'tab');
  await see(page, 'Order #1');
  await stopServer(page, (route) => route.fulfill({ status: 500, json: { error: { code: 'internal', message: '' } } }));
  await page.clock.setFixedTime(syncedAt + 600_000);

  for (const tab of ['Home', 'Orders']) {
    await tap(page, new RegExp(`^${tab}`), 'tab');
    await expect(stale).toBeVisible();
    await see(page, lastSync);
    await see(page, '$12.34');
  }
  await expectAccessible(page);
  await page.route('**', (route) => route.abort());
  await context.setOffline(true);
  await see(page, BANNER);
  await see(page, lastSync);

  await page.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByText(/last sync/i).filter({ visible: true })).toHaveCount(0);
});

test('the cache is not shown after a week offline', async ({ page, baseURL }) => {
  await enter(page, (await openCafe(baseURL)).staff);
  await stopServer(page);
  await page.clock.setSystemTime(Date.now() + 8 * 24 * 3_600_000);
  await page.reload();
  await tap(page, 'Inventory', 'tab');
  await see(page, NEVER_FETCHED);
  await expect.poll(() => onDisk(page)).not.toContain('Beans');
});

test('signing out works offline, and leaves nothing of the person or the brand', async ({ page, context, baseURL }) => {
  await enter(page, (await openCafe(baseURL)).manager);
  await context.setOffline(true);
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Sign out');
  await see(page, 'Welcome back');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...sessionStorage, ...localStorage })))
    .not.toMatch(/Beans|Marco|Corner|refreshToken/);
});
