import { expect, test } from '@playwright/test';
import { newEmail, signUp } from '../server/test/support/people';
import { createProduct } from '../server/test/support/sales';
import { enterStore, expectAccessible, see, tap } from './app';
import { rows } from './shop';

test('an owner’s empty Home lists the first steps, each until it is done', async ({ page, baseURL }) => {
  const owner = await signUp({ origin: baseURL });
  const { id: brandId } = await owner.call('createBrand', { name: 'Corner Café', currency: 'USD', timezone: 'UTC' });
  const store = await owner.call('createStore', { brandId, name: 'Airport', onlineOrdering: false });
  const steps = rows(page, /^(Add products|Import products|Invite someone|Open the online menu)$/);
  await enterStore(page, owner, 'Airport');
  await expect(steps).toHaveCount(4);
  await expect(rows(page, 'Sales today: $0.00')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Add products');
  await see(page, 'No products yet');
  await createProduct({ owner, brandId });
  await page.reload();
  await expect(steps).toHaveText([/Invite someone/, /Open the online menu/]);

  await owner.call('invite', { brandId, email: newEmail(), role: 'staff', storeIds: [store.id] });
  await tap(page, 'Open the online menu');
  await tap(page, /./, 'switch');
  await tap(page, 'Back');
  await expect(rows(page, 'Sales today: $0.00')).toBeVisible();
  await expect(page.getByText('First steps')).toHaveCount(0);
});
