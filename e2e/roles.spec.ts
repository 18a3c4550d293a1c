import { expect, test } from '@playwright/test';
import { createBusiness, newEmail, PASSWORD } from '../server/test/support/people';
import { fill, see, signIn, signUp, tabsOf, tap } from './app';

async function inviteAndAccept(owner, browser, role, store) {
  const email = newEmail(role);
  await tap(owner, 'Invite');
  await fill(owner, 'Email', email);
  await tap(owner, role, 'radio');
  await tap(owner, /^Stores:/);
  await tap(owner, store, 'checkbox');
  await tap(owner, 'Done');
  await tap(owner, 'Invite');
  const link = await owner.getByText(/#invite=/).innerText();
  await tap(owner, 'Close');

  const page = await browser.newPage();
  await page.goto(link);
  await signUp(page, role, email);
  await tap(page, 'Accept');
  await see(page, `${store} · Corner Café`);
  return page;
}

test('Acceptance 1 and 5: a new owner starts empty, and each invited role lands in its own tabs', async ({
  page,
  browser,
}) => {
  await page.goto('/');
  await signUp(page, 'Olivia', newEmail());
  await see(page, 'Create your first brand');
  await tap(page, 'New brand');
  await fill(page, 'Name', 'Corner Café');
  await tap(page, 'Save');
  for (const store of ['Airport', 'Beach']) {
    await tap(page, 'Add store');
    await fill(page, 'Name', store);
    await tap(page, 'Save');
    await see(page, store);
  }
  await tap(page, /All stores/);
  await expect(page.getByLabel('Sales today: $0.00')).toBeVisible();
  await tap(page, 'Catalog');
  await see(page, 'No products yet');
  await tap(page, 'Back');

  await tap(page, 'Team', 'tab');
  const manager = await inviteAndAccept(page, browser, 'Manager', 'Airport');
  expect(await tabsOf(manager)).toEqual(['Home', 'Orders', 'Inventory', 'Team', 'Settings']);
  const staff = await inviteAndAccept(page, browser, 'Staff', 'Beach');
  expect(await tabsOf(staff)).toEqual(['Home', 'Shifts', 'Inventory', 'Customers', 'Settings']);
  await see(staff, 'Low stock');
  expect(await staff.locator('body').textContent()).not.toMatch(/Reports|Purchasing|Orders|\$|cost/i);
});

test('a demoted manager loses Orders and what was cached, and is told why', async ({ page, baseURL }) => {
  const { owner, manager } = await createBusiness({ origin: baseURL });
  const storage = () => page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));
  await signIn(page, manager.email);
  await tap(page, /Corner Café/);
  await tap(page, 'Orders', 'tab');
  await expect.poll(storage).toMatch(/salesTotalMinor/);

  await owner.call('updateMembership', { id: manager.memberId, role: 'staff' });
  await see(page, 'Your access has changed');
  await tap(page, 'OK');
  expect(await tabsOf(page)).not.toContain('Orders');
  expect(await storage()).not.toMatch(/Minor|\/orders/);
});

test('an owner promotes and removes a member, and a refused form keeps its input', async ({ page, baseURL }) => {
  const { owner, staff, storeB } = await createBusiness({ origin: baseURL });
  await signIn(page, owner.email);
  await tap(page, /Corner Café/);
  await tap(page, /Airport/);
  await tap(page, 'Team', 'tab');
  await tap(page, 'Staff', 'radio');
  await expect(page.getByRole('button', { name: /Marco Manager/ })).toHaveCount(0);
  await tap(page, /Sofia Staff/);
  await tap(page, 'Edit');
  await tap(page, 'Manager', 'radio');
  await tap(page, /^Stores:/);
  await tap(page, 'Beach', 'checkbox');
  await tap(page, 'Done');
  await see(page, 'Gains stores: Beach');
  await tap(page, 'Save');
  await expect
    .poll(async () => (await staff.call('getMe', {})).memberships)
    .toMatchObject([{ role: 'manager', storeIds: expect.arrayContaining([storeB.id]) }]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Remove');
  await see(page, 'loses access at once');
  await tap(page, 'Remove');
  await expect.poll(async () => (await staff.call('getMe', {})).memberships).toEqual([]);

  await tap(page, 'Invite');
  await fill(page, 'Email', owner.email);
  await tap(page, 'Invite');
  await see(page, "Couldn't save – try again");
  await see(page, 'This person is already a member');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(owner.email);
});

test('an owner changes their password, then hands the brand over with it', async ({ page, baseURL }) => {
  const { owner, manager, brandId } = await createBusiness({ origin: baseURL });
  await signIn(page, owner.email);
  await tap(page, 'Profile');
  await tap(page, 'Change password');
  await fill(page, 'Password', PASSWORD);
  await fill(page, 'New password', 'a newer password');
  await tap(page, 'Save');
  await see(page, 'Password changed');
  await page.reload();

  await tap(page, /Corner Café/);
  await tap(page, /All stores/);
  await tap(page, 'Team', 'tab');
  await tap(page, /Marco Manager/);
  await tap(page, 'History');
  await see(page, 'Accepted: Marco Manager');
  await tap(page, 'Back');
  await tap(page, 'Transfer ownership');
  await tap(page, 'Manager', 'radio');
  await fill(page, 'Your password', 'a newer password');
  await tap(page, 'Transfer ownership');
  await see(page, 'you are now Manager');
  expect(await manager.call('getBrand', { id: brandId })).toMatchObject({ ownerId: manager.id });
});
