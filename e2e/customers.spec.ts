import { expect } from '@playwright/test';
import { createProduct, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, storageOf, tap } from './app';
import { rows, seeFigure, test } from './shop';

test('an owner adds, edits and erases a customer, and adjusts their points', async ({ page, business }) => {
  await enterStore(page, business.owner, 'Airport');
  await tap(page, 'Customers');
  await see(page, 'No customers yet');
  await tap(page, 'Add customer');
  await fill(page, 'Name', 'Søren Holm');
  await fill(page, 'Phone', '+1 (555) 010-9988');
  await fill(page, 'Email', 'soren@');
  await tap(page, 'Save');
  await see(page, 'Correct the marked fields');
  await expectAccessible(page);
  await fill(page, 'Email', ' Soren@Example.com ');
  await tap(page, 'Marketing consent', 'switch');
  await tap(page, 'Save');
  await seeFigure(page, 'Points: 0');

  await tap(page, 'Edit customer');
  await fill(page, 'Notes', 'Oat milk');
  await fill(page, 'Phone', '');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await see(page, 'Oat milk');
  const list = async () => (await business.owner.call('listCustomers', { brandId: business.brandId })).items;
  expect(await list()).toMatchObject([{ email: 'soren@example.com', phone: null, marketingConsent: true }]);

  for (const [typed, balance] of [
    ['25', 25],
    ['-40', 0],
  ]) {
    await tap(page, 'Adjust points');
    await fill(page, 'Points to add', typed);
    await fill(page, 'Note', 'Birthday');
    await tap(page, 'Save');
    if (balance === 0) await tap(page, 'Save anyway');
    await seeFigure(page, `Points: ${balance}`);
  }
  await see(page, '-25');
  await expectAccessible(page);

  await tap(page, 'Erase customer');
  await expectAccessible(page);
  await tap(page, 'Erase');
  await see(page, 'No customers yet');
  expect(await list()).toEqual([]);
  await expect.poll(() => storageOf(page)).not.toContain('Søren');
});

test('staff look customers up, a manager sees their own store’s spend, and neither can erase', async ({
  page,
  browser,
  business,
}) => {
  const { owner, brandId, storeB } = business;
  const soren = await owner.call('createCustomer', { brandId, name: 'Søren Núñez', phone: '+1 (555) 010-9988' });
  await owner.call('createCustomer', { brandId, name: 'Ana' });
  const mug = await createProduct(business);
  await sell(business, mug, { customerId: soren.id });
  await sell(business, mug, { customerId: soren.id, store: storeB, qty: 2 });

  await enterStore(page, business.staff);
  await tap(page, 'Customers', 'tab');
  await expectAccessible(page);
  for (const typed of ['NUNEZ soren', '555.010.99']) {
    await expect(rows(page, /pts/)).toHaveCount(2);
    await page.getByRole('searchbox').fill(typed);
    await expect(rows(page, /pts/)).toHaveText([/Søren Núñez/]);
    await tap(page, 'Clear search');
  }
  await tap(page, /Søren/);
  await seeFigure(page, 'Points: 30');
  await expect(rows(page, /Add customer|Edit|Erase|Adjust|Order #/)).toHaveCount(0);
  expect(await page.locator('body').textContent()).not.toContain('$');

  const office = await browser.newPage();
  await enterStore(office, business.manager);
  await tap(office, 'Customers');
  await tap(office, /Søren/);
  await seeFigure(office, 'Total spend: $10.00');
  await seeFigure(office, 'Visits: 1');
  await expect(rows(office, /Order #/)).toHaveText([/Airport/]);
  await expect(rows(office, 'Erase customer')).toHaveCount(0);
  await office.close();
});
