import { expect } from '@playwright/test';
import { joinWithRights } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, storageOf, tabsOf, tap } from './app';
import { rows, test } from './shop';
import { changeGrant, openMember, openTeam, toggleStore } from './team';

function refusalsOn(page) {
  const refused = [];
  page.on('response', (response) => response.status() === 403 && refused.push(response.url()));
  return refused;
}

test('a cashier and an accountant do their day’s work, and an edit to their roles reaches both', async ({
  page,
  browser,
  business,
}) => {
  test.slow();
  const { itemId } = await createStock(business, { name: 'Beans', avgUnitCostMinor: 777 });
  await createProduct(business, { itemId, priceMinor: 4321 });
  await openTeam(page, business.owner);
  for (const [role, person] of [
    ['Cashier', 'Sofia Staff'],
    ['Accountant', 'Marco Manager'],
  ]) {
    await tap(page, 'Roles');
    await tap(page, 'New role');
    await tap(page, role, 'radio');
    await expectAccessible(page);
    await tap(page, 'Save');
    await expect(rows(page, new RegExp(`^${role}`))).toBeVisible();
    await tap(page, 'Back');
    await openMember(page, person);
    await changeGrant(page, { role });
    await tap(page, 'Save');
    await see(page, `to ${role}`);
    await tap(page, 'Back');
  }

  const [cashier, accountant] = [await browser.newPage(), await browser.newPage()];
  const refused = [refusalsOn(cashier), refusalsOn(accountant)];
  await enterStore(cashier, business.staff);
  await see(cashier, 'Cashier');
  expect(await tabsOf(cashier)).toEqual(['Home', 'Orders', 'Inventory', 'Customers', 'Settings']);
  await tap(cashier, 'Orders', 'tab');
  await tap(cashier, 'Record sale');
  await tap(cashier, 'Add product');
  await tap(cashier, /^Mug/);
  await tap(cashier, /^Done/);
  await tap(cashier, 'Pay later', 'radio');
  await tap(cashier, 'Add customer');
  await fill(cashier, 'Name', 'Ana');
  await tap(cashier, 'Save');
  await expect(rows(cashier, 'Customer: Ana')).toBeVisible();
  await tap(cashier, /^Record sale ·/);
  await tap(cashier, 'Take payment');
  await tap(cashier.getByRole('dialog'), 'Take payment');
  await see(cashier, 'Payment taken');
  await expect(rows(cashier, /Refund|Cancel order|Void/)).toHaveCount(0);
  expect(await storageOf(cashier)).not.toMatch(/avgUnitCostMinor|salesTotalMinor/);

  await enterStore(accountant, business.manager);
  await see(accountant, 'Accountant');
  expect(await tabsOf(accountant)).toEqual(['Home', 'Orders', 'Inventory', 'Reports', 'Settings']);
  await tap(accountant, 'Cash in drawer: $43.21');
  await see(accountant, 'Cash sale');
  await expect(rows(accountant, /Pay-out|Opening float/)).toHaveCount(0);
  await tap(accountant, 'Back');
  await tap(accountant, 'Orders', 'tab');
  await expect(rows(accountant, 'Record sale')).toHaveCount(0);
  await tap(accountant, 'Reports', 'tab');
  await see(accountant, '$108.78');
  await expect.poll(() => storageOf(accountant)).toContain('inventoryValueMinor');
  expect(refused.flat()).toEqual([]);

  await tap(page, 'Roles');
  for (const [role, right, person] of [
    ['Accountant', 'See costs', 'Marco Manager'],
    ['Cashier', 'See orders', 'Sofia Staff'],
  ]) {
    await tap(page, new RegExp(`^${role}`));
    await tap(page, right, 'checkbox');
    await tap(page, 'Save');
    await see(page, new RegExp(`This applies at once to: ${person}\\s+Loses: ${right}`));
    await tap(page.getByRole('dialog'), 'Save');
  }
  for (const person of [cashier, accountant]) {
    await see(person, 'You can no longer');
    await tap(person, 'OK');
    await expect.poll(() => storageOf(person)).toContain('Beans');
  }
  expect(await tabsOf(cashier)).not.toContain('Orders');
  expect(await storageOf(cashier)).not.toMatch(/totalMinor|\/orders/);
  expect(await storageOf(accountant)).not.toMatch(/inventoryValueMinor|avgUnitCostMinor/);
  await Promise.all([cashier.close(), accountant.close()]);
});

test('an owner gives cover, and Team shows it and answers who can refund', async ({ page, business }) => {
  await openTeam(page, business.owner);
  await openMember(page, 'Sofia Staff');
  await tap(page, 'Add a role or cover');
  await toggleStore(page, 'Beach');
  await see(page, 'Refund and cancel orders');
  await expectAccessible(page);
  await tap(page, 'Save');
  const lastDay = new Date(Date.now() + 6 * 86_400_000).toLocaleDateString('en-US', {
    weekday: 'long',
    timeZone: 'UTC',
  });
  await see(page, `Manager in Beach until ${lastDay}`);
  await tap(page, 'Back');

  await tap(page, 'Who can…');
  await tap(page, 'Refund and cancel orders', 'radio');
  await tap(page, 'Store');
  await tap(page, 'Beach', 'radio');
  await expect(rows(page, /Olivia|Marco|Sofia/)).toHaveText([/Olivia/, /Sofia Staff.*Manager in Beach until/]);
});

for (const isOffline of [false, true])
  test(`cover ends by itself and leaves nothing behind, ${isOffline ? 'offline' : 'online'}`, async ({
    page,
    context,
    business,
  }) => {
    const { owner, staff, storeB } = business;
    const order = await sell(business, await createProduct(business, { priceMinor: 4321 }), { store: storeB });
    await enterStore(page, staff);
    await see(page, 'Low stock');
    const endsAt = new Date(Date.now() + 30_000);
    await owner.call('createAssignment', {
      memberId: staff.memberId,
      role: 'manager',
      storeIds: [storeB.id],
      endsAt: endsAt.toISOString(),
    });
    await page.reload();
    await tap(page, 'OK');
    await tap(page, /^Switch store/);
    await tap(page, /^Beach/);
    await tap(page, 'Orders', 'tab');
    await see(page, '$43.21');
    await expect.poll(() => storageOf(page)).toContain(order.id);

    await context.setOffline(isOffline);
    await page.waitForTimeout(endsAt - Date.now());
    await see(page, 'In Corner Café you are now Staff in');
    await tap(page, 'OK');
    expect(await tabsOf(page)).toEqual(['Home', 'Shifts', 'Inventory', 'Customers', 'Settings']);
    await expect
      .poll(async () => (await page.locator('body').textContent()) + (await storageOf(page)))
      .not.toMatch(/Minor|43\.21|Beach/);
  });

test('a role with no rights at all still has a usable app', async ({ page, business }) => {
  const refused = refusalsOn(page);
  await enterStore(page, await joinWithRights(business, []));
  await see(page, 'Next shift');
  expect(await tabsOf(page)).toEqual(['Home', 'Shifts', 'Settings']);
  await tap(page, 'Settings', 'tab');
  await tap(page, 'My access');
  await see(page, 'See own shifts');
  expect(refused).toEqual([]);
});

test('someone who may invite, but holds less than staff do, is offered no Invite', async ({ page, business }) => {
  const refused = refusalsOn(page);
  await enterStore(page, await joinWithRights(business, ['members.invite']));
  await tap(page, 'Team', 'tab');
  await expect(rows(page, /Sofia Staff/)).toBeVisible();
  await expect(rows(page, /^(Invite|Roles|Access log)$/)).toHaveCount(0);
  await openMember(page, 'Sofia Staff');
  expect(refused).toEqual([]);
});

test('a suspended member is told why, and is back on being resumed', async ({ page, business }) => {
  const { owner, manager } = business;
  await enterStore(page, manager);
  await expect.poll(() => storageOf(page)).toContain('salesTotalMinor');
  await owner.call('suspendMembership', { id: manager.memberId });
  await see(page, 'Your access to Corner Café is suspended');
  await tap(page, 'OK');
  await see(page, 'An owner can resume your access.');
  expect(await storageOf(page)).not.toMatch(/Minor|Airport/);
  await owner.call('resumeMembership', { id: manager.memberId });
  await tap(page, /Corner Café/);
  await see(page, 'Sales today');
});

test('an owner makes a till’s key in Settings, and sees its use', async ({ page, business }) => {
  await enterStore(page, business.owner, 'Airport');
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Tills');
  await tap(page, 'Add till');
  await fill(page, 'Name', 'Front');
  await tap(page, 'Save');
  const authorization = `Bearer ${await page.getByText(/^till_/).innerText()}`;
  await expectAccessible(page);
  expect(await business.owner.call('getOwnTill', {}, { authorization })).toMatchObject({ store: { name: 'Airport' } });
  await tap(page, 'Close');
  await see(page, /^Last used/);
  expect(await storageOf(page)).not.toContain(authorization.slice(7));
});
