import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { createProduct, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, tap } from './app';

async function record(page, amount, note = '') {
  await fill(page, 'Amount', amount);
  await fill(page, 'Note', note);
  await tap(page, 'Save');
}

test('the drawer is the float plus the cash in and out since', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  await enterStore(page, business.manager);
  await tap(page, 'Cash in drawer: $0.00');
  await see(page, 'No cash entries yet');
  await tap(page, 'Opening float');
  await record(page, '150');
  await see(page, '$150.00');
  await sell(business, await createProduct(business));

  await tap(page, 'Pay-out');
  await record(page, '0', 'Window cleaner');
  await see(page, 'Must be more than 0');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Window cleaner');
  await expectAccessible(page);
  await record(page, '12,50', 'Window cleaner');
  await see(page, /Pay-out-\$12\.50.*Marco Manager.*Window cleaner/);
  await tap(page, 'Pay-in');
  await record(page, '20');
  await see(page, '$167.50');
  await see(page, /Cash sale\$10\.00/);
  await expectAccessible(page);
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: 'Cash in drawer: $167.50' })).toBeVisible();
  await expectAccessible(page);
});

test('under All stores, an entry names its store and the drawers add up', async ({ page, baseURL }) => {
  const { owner, storeA } = await createBusiness({ origin: baseURL });
  await owner.call('createCashEntry', { storeId: storeA.id, kind: 'float', amountMinor: 10000 });
  await enterStore(page, owner, 'All stores');
  await tap(page, 'Cash in drawer: $100.00');
  await tap(page, 'Opening float');
  await tap(page, /^Store:/);
  await tap(page, 'Beach', 'radio');
  await record(page, '80');
  await see(page, '$180.00');
  await see(page, /Opening float\$80\.00.*Beach/);
});
