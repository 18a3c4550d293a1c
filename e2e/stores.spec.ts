import { expect } from '@playwright/test';
import { join, signUp } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, signIn, tap } from './app';
import { choose, rows, test } from './shop';

test('an owner shuts a store, is told whom that strands, and reopens it; its staff are told why', async ({
  page,
  browser,
  business,
  baseURL,
}) => {
  const { owner, manager, staff, brandId, storeA, storeB } = business;
  const later = await join(owner, await signUp({ origin: baseURL }, 'Lena Later'), brandId, 'staff', [storeA.id]);
  const cover = { role: 'staff', storeIds: [storeB.id] };
  await owner.call('createAssignment', { memberId: manager.memberId, ...cover });
  await owner.call('createAssignment', { memberId: later.memberId, ...cover, startsAt: '2100-01-01T00:00:00Z' });
  await createStock(business, { onHand: 0 });
  const order = await sell(business, await createProduct(business), { payments: [], complete: false });
  const staffPage = await browser.newPage();
  await enterStore(staffPage, staff);

  await enterStore(page, owner, 'Airport');
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Shut store');
  await see(page, 'These 2 people will be left with no store: Lena Later, Sofia Staff.');
  await expectAccessible(page);
  await tap(page, 'Shut');
  await see(page, 'unfinished orders first: #1');
  await owner.call('cancelOrder', { id: order.id });
  await tap(page, 'Shut store');
  await tap(page, 'Shut');
  await see(page, 'Airport is shut');
  await expect(rows(page, /^Beach/)).toBeVisible();
  await expect(rows(page, /^Airport$/)).toHaveCount(0);

  await tap(page, /^All stores/);
  await expect(rows(page, 'Low stock: 0')).toBeVisible();
  await tap(page, /^Orders/, 'tab');
  await expect(rows(page, /#1/)).toContainText('Airport');
  await see(staffPage, 'Your store, Airport, is shut');
  await expectAccessible(staffPage);

  await tap(page, 'Home', 'tab');
  await tap(page, /^Switch store/);
  await tap(page, 'Shut', 'radio');
  await tap(page, /^Airport Shut/);
  await tap(page, 'Reopen');
  await see(page, 'Airport is open again');
  await see(staffPage, 'Next shift');
});

test('a new store starts from another’s setup', async ({ page, business }) => {
  await createStock(business, { name: 'Beans' });
  await enterStore(page, business.owner);
  await tap(page, 'Add store');
  await fill(page, 'Name', 'airport ');
  await choose(page, /^Copy the setup of/, 'Airport');
  await tap(page, 'Save');
  await see(page, 'already has this name');
  await fill(page, 'Name', 'Mall');
  await tap(page, 'Save');
  await tap(page, /^Mall/);
  await tap(page, 'Inventory', 'tab');
  await expect(rows(page, /Beans/)).toContainText('0 pcs');
});

test('in Spanish, a brand is made with Spanish names for its money and timezone, and deleted', async ({
  page,
  baseURL,
}) => {
  const person = await signUp({ origin: baseURL });
  await person.call('updateMe', { locale: 'es' });
  await signIn(page, person.email);
  await tap(page, 'Nueva marca');
  await fill(page, 'Nombre', 'Error');
  for (const [field, typed, option] of [
    [/^Moneda:/, 'florin caribeño', 'XCG'],
    [/^Zona horaria:/, 'estados unidos', 'Nueva York'],
  ]) {
    await tap(page, field);
    await page.getByRole('searchbox').last().fill(typed);
    await tap(page, option, 'radio');
  }
  await tap(page, 'Guardar');
  await tap(page, 'Datos de la marca');
  const brands = async () => (await person.call('listBrands', {})).items;
  expect(await brands()).toMatchObject([{ currency: 'XCG', timezone: 'America/New_York' }]);
  await tap(page, 'Eliminar marca');
  await tap(page, 'Eliminar');
  await see(page, 'Crea tu primera marca');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await brands()).toEqual([]);
});
