import { expect } from '@playwright/test';
import { createProduct, sell } from '../server/test/support/sales';
import { enterStore, see, tabsOf, tap } from './app';
import { rows, seeFigure, test as base } from './shop';

/** `enterWith` leaves Sofia only the given rights in Airport, and signs her in. Nothing that she does may be refused. */
const test = base.extend({
  async enterWith({ page, business }, use) {
    const { owner, staff, brandId, storeA } = business;
    const ana = await owner.call('createCustomer', { brandId, name: 'Ana' });
    const [cash] = (await owner.call('listPaymentMethods', { storeId: storeA.id })).items;
    const payments = [{ methodId: cash.id, amountMinor: 400 }];
    await sell(business, await createProduct(business), { customerId: ana.id, payments, complete: false });
    await owner.call('createCashEntry', { storeId: storeA.id, kind: 'pay_out', amountMinor: 100 });
    const refusals = [];
    page.on('response', (response) => response.status() === 403 && refusals.push(response.url()));
    await use(async (permissions, store) => {
      const role = await owner.call('createRole', { brandId, name: 'Narrow', permissions });
      await owner.call('updateMembership', { id: staff.memberId, roleId: role.id });
      await enterStore(page, staff, store);
    });
    expect(refusals).toEqual([]);
  },
});

for (const [right, buttons] of [
  ['orders.read', []],
  ['orders.sell', [/Mark as Preparing/, /Take payment/]],
  ['orders.refund', [/Void/, /Refund/, /Cancel order/]],
])
  test(`${right} alone gives an order just its own buttons`, async ({ page, enterWith }) => {
    await enterWith([right]);
    await tap(page, /^Orders/, 'tab');
    await expect(rows(page, /Order #1/)).toBeVisible();
    await expect(rows(page, 'Record sale')).toHaveCount(right === 'orders.sell' ? 1 : 0);
    await tap(page, /Order #1/);
    await see(page, /CustomerAna/);
    await expect(rows(page, /^(?!Back)/)).toHaveText(buttons);
  });

test('someone who only sells records a sale, with no discount or customer', async ({ page, enterWith }) => {
  await enterWith(['orders.sell']);
  await tap(page, /^Orders/, 'tab');
  for (const name of ['Record sale', 'Add product', /^Mug/, /^Done/]) await tap(page, name);
  await tap(page, 'Cash', 'radio');
  await expect(rows(page, /discount|customer/i)).toHaveCount(0);
  await tap(page, 'Record sale · $10.00');
  await see(page, 'Order #2');
});

test('a reader of figures has Reports as a tab, over the stores where they may read it', async ({
  page,
  business,
  enterWith,
}) => {
  const { owner, staff, storeB } = business;
  await owner.call('createAssignment', { memberId: staff.memberId, role: 'staff', storeIds: [storeB.id] });
  await enterWith(['reports.read', 'cash.read'], 'Airport');
  await seeFigure(page, 'Orders today: 0');
  expect(await tabsOf(page)).toContain('Reports');
  await tap(page, 'Cash in drawer: $3.00');
  await see(page, '-$1.00');
  await expect(rows(page, /^(?!Back)/)).toHaveText([/Drawer closes/]);
  await tap(page, 'Back');

  await tap(page, 'Sales today: $0.00');
  await see(page, '$4.00 of these payments was for other days’ or unfinished orders.');
  await expect(page.getByRole('button', { name: 'Today', exact: true })).toBeVisible();
  await expect(rows(page, /Airport|Activity/)).toHaveCount(0);
  await expect(page.getByText('Inventory value')).toHaveCount(0);
});

test('activity.read alone opens the list from Home, and its rows lead nowhere', async ({ page, enterWith }) => {
  await enterWith(['activity.read']);
  await tap(page, 'Activity');
  await see(page, /Pay-out-\$1\.00.*Olivia Owner/);
  await expect(rows(page, /Pay-out/)).toHaveCount(0);
});
