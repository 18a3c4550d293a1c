import { expect, test } from '@playwright/test';
import { createBusiness, join, newEmail, signUp as signUpByApi } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, signUp, storageOf, tabsOf, tap } from './app';
import { changeGrant, openMember, openTeam } from './team';

const MANAGER_TABS = ['Home', 'Orders', 'Inventory', 'Team', 'Settings'];
const STAFF_TABS = ['Home', 'Shifts', 'Inventory', 'Customers', 'Settings'];
const textOf = (page) => page.locator('body').textContent();

test('Acceptance 1: a new account starts empty', async ({ page }) => {
  await page.goto('/');
  await signUp(page, 'Olivia', newEmail());
  await see(page, 'Create your first brand');
  await expectAccessible(page);
  await tap(page, 'New brand');
  await fill(page, 'Name', 'Corner Café');
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(page, 'Add store');
  await fill(page, 'Name', 'Airport');
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(page, /Airport/);

  for (const tile of ['Sales today: $0.00', 'Cash in drawer: $0.00', /^Orders.*: 0$/, /^Low stock: 0$/, /^Open.*: 0$/])
    await expect(page.getByLabel(tile)).toBeVisible();
  await tap(page, 'Catalog');
  await see(page, 'No products yet');
});

test('Acceptance 5: staff see no Reports, Purchasing or cost fields', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  await createStock(business, { name: 'Beans', avgUnitCostMinor: 777 });
  await enterStore(page, business.staff);
  await see(page, 'Low stock');
  expect(await tabsOf(page)).toEqual(STAFF_TABS);
  await tap(page, 'Inventory', 'tab');
  await tap(page, /Beans/);
  await see(page, /^Count/);
  // Every tab is in the page, also those behind this one.
  expect(await textOf(page)).not.toMatch(/Reports|Purchasing|Orders|Cash|\$|cost|7\.77/i);
  expect(await storageOf(page)).not.toMatch(/Minor/);
});

test('an owner demotes a manager who has Orders open: the screen and its data go', async ({
  page,
  browser,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL });
  const { itemId } = await createStock(business, { name: 'Beans', avgUnitCostMinor: 777 });
  const order = await sell(business, await createProduct(business, { itemId, priceMinor: 4321 }));
  const manager = await browser.newPage();
  await enterStore(manager, business.manager);
  await tap(manager, 'Orders', 'tab');
  await tap(manager, /#1/);
  await see(manager, 'Mug');
  for (const held of [order.id, 'avgUnitCostMinor']) await expect.poll(() => storageOf(manager)).toContain(held);

  await openTeam(page, business.owner);
  await openMember(page, 'Marco Manager');
  await changeGrant(page, { role: 'Staff' });
  await see(page, 'Loses');
  await see(page, 'Refund and cancel orders');
  await expectAccessible(page);
  await tap(page, 'Save');

  await see(manager, 'In Corner Café you are now Staff in Airport.');
  await see(manager, 'You can no longer');
  await expectAccessible(manager);
  await tap(manager, 'OK');
  expect(await tabsOf(manager)).toEqual(STAFF_TABS);
  expect(await textOf(manager)).not.toMatch(/43\.21|Mug|Order/);
  await expect.poll(() => storageOf(manager)).toContain('Beans');
  expect(await storageOf(manager)).not.toMatch(new RegExp(`Minor|/orders|${order.id}`));
});

test('promotion, a move and removal each reach an open app without a new sign-in', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  const { owner, staff, storeB } = business;
  await createStock(business, { name: 'Airport beans' });
  await enterStore(page, staff);
  await see(page, 'Low stock');

  await owner.call('updateMembership', { id: staff.memberId, role: 'manager' });
  await see(page, 'you are now Manager');
  await tap(page, 'OK');
  expect(await tabsOf(page)).toEqual(MANAGER_TABS);
  await see(page, 'Sales today');
  await expect.poll(() => storageOf(page)).toContain('Airport beans');

  await owner.call('updateMembership', { id: staff.memberId, storeIds: [storeB.id] });
  // A refused read brings the news at once, without waiting for the poll.
  await tap(page, 'Reports');
  await see(page, 'In Corner Café you are now Manager in Beach.');
  await tap(page, 'OK');
  expect((await textOf(page)) + (await storageOf(page))).not.toContain('Airport');

  await owner.call('removeMembership', { id: staff.memberId });
  await see(page, 'You are no longer a member of Corner Café.');
  await tap(page, 'OK');
  await see(page, 'Create your first brand');
  expect(await storageOf(page)).not.toMatch(/Corner Café|Beach/);
});

test('one person gets the owner’s app in one brand and the staff’s in another', async ({ page, baseURL }) => {
  const server = { origin: baseURL };
  const [own, other] = [await createBusiness(server), await createBusiness(server, { name: 'Night Bakery' })];
  await join(other.owner, own.owner, other.brandId, 'staff', [other.storeB.id]);
  await enterStore(page, own.owner);
  await expectAccessible(page);
  await tap(page, /All stores/);
  await see(page, 'Sales today');
  expect(await tabsOf(page)).toEqual(MANAGER_TABS);

  await tap(page, /Corner Café/);
  await tap(page, 'Switch brand');
  await tap(page, /Night Bakery/);
  await see(page, 'Beach');
  expect(await tabsOf(page)).toEqual(STAFF_TABS);
  expect(await textOf(page)).not.toMatch(/Sales|Reports|\$/);

  await tap(page, 'Settings', 'tab');
  await tap(page, 'My access');
  await see(page, 'See own shifts');
  await expectAccessible(page);
  await tap(page, 'Leave the brand');
  await see(page, 'Leave Night Bakery?');
  await tap(page, 'Leave');
  await expect(page.getByText('Night Bakery')).toHaveCount(0);
  await see(page, 'Corner Café');
});

test('among 200 stores a district is chosen with a search and a tap', async ({ page, baseURL }) => {
  const { owner, brandId } = await createBusiness({ origin: baseURL });
  for (let number = 3; number <= 200; number++)
    await owner.call('createStore', { brandId, name: `Shop ${number}`, address: number % 10 ? 'Centro' : 'Málaga' });
  const person = await signUpByApi({ origin: baseURL }, 'Rita Region');
  const [first] = (await owner.call('listStores', { brandId, limit: 1 })).items;
  await join(owner, person, brandId, 'manager', [first.id]);

  await openTeam(page, owner);
  await openMember(page, 'Rita Region');
  await tap(page, 'Change role or stores');
  await tap(page, /^Stores:/);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(200);
  await tap(page, 'Airport', 'checkbox');
  await page.getByRole('dialog').last().getByLabel('Search', { exact: true }).fill('malaga');
  await tap(page, 'Select all 20');
  await see(page, 'Stores (20)');
  await expectAccessible(page);
  await tap(page, 'Done');
  await see(page, /^Shop 10, Shop 20, .* and 10 more$/);
  await see(page, 'Airport, and any future shifts there');
  await tap(page, 'Save');
  await see(page, 'Lost: Airport');
  expect((await person.call('getMe', {})).memberships[0].storeIds).toHaveLength(20);
});
