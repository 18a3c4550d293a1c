import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { fill, see, signIn, tap } from './app';

test('Acceptance 9: with the server out of reach, cached stock shows after a restart and saving is blocked', async ({
  page,
  baseURL,
}) => {
  const { owner, manager, storeA } = await createBusiness({ origin: baseURL });
  await owner.call('createStockItem', { storeId: storeA.id, name: 'Beans', unit: 'g', onHand: 100, reorderLevel: 50 });
  await signIn(page, manager.email);
  await tap(page, /Corner Café/);
  await expect.poll(() => page.evaluate(() => sessionStorage.cache ?? '')).toContain('Beans');

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await tap(page, 'Inventory', 'tab');
  await see(page, 'Offline – showing last synced data');
  await see(page, '100 g');
  await tap(page, 'Add item');
  await fill(page, 'Name', 'Cups');
  await fill(page, 'Reorder level', '5');
  await tap(page, 'Save');
  await see(page, 'You’re offline, so this can’t be saved');

  await page.unrouteAll();
  await expect(page.getByText('Offline – showing last synced data')).toHaveCount(0);
  await tap(page, 'Save');
  await see(page, 'Cups');
});
