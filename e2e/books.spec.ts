import { expect } from '@playwright/test';
import { createProduct, createStock, createStockedProduct, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, tap } from './app';
import { choose, rows, test } from './shop';

const expectStruck = (page, text) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).last()).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );

test('cash tapped for a card sale is voided with a reason, and the card takes its place', async ({
  page,
  business,
}) => {
  const { owner, manager, storeA } = business;
  await owner.call('createPaymentMethod', { storeId: storeA.id, name: 'Card', type: 'card_terminal' });
  const { product, onHand } = await createStockedProduct(business);
  await sell(business, product);
  await enterStore(page, manager);
  await tap(page, 'Orders today: 1');
  await tap(page, /Order #1/);
  await tap(page, 'Void: Cash, $10.00');
  await tap(page, 'Card', 'radio');
  await tap(page, 'Void payment');
  await see(page, 'Correct the marked fields');
  await fill(page, 'Reason', 'Wrong button');
  await expectAccessible(page);
  await tap(page, 'Void payment');
  await see(page, /Cash\$10\.00.*Olivia OwnerVoided .*Marco Manager: Wrong buttonCard\$10\.00.*Marco Manager/);
  await expectStruck(page, 'Cash');
  await expect(rows(page, 'Take payment')).toHaveCount(0);
  await expectAccessible(page);

  await tap(page, 'Void: Card, $10.00');
  await tap(page, 'Nothing', 'radio');
  await fill(page, 'Reason', 'Declined');
  await tap(page, 'Void payment');
  await expect(rows(page, 'Take payment')).toBeVisible();
  await expect(rows(page, /^Void/)).toHaveCount(0);
  expect(await onHand()).toBe(14);
});

test('a float of 1,000 for 100 is corrected, and the drawer is closed short', async ({ page, business }) => {
  const { owner, manager, storeA } = business;
  await owner.call('createCashEntry', { storeId: storeA.id, kind: 'float', amountMinor: 100_000 });
  await sell(business, await createProduct(business));
  await enterStore(page, manager);
  await tap(page, 'Cash in drawer: $1,010.00');
  await tap(page, /Opening float.*\$1,000\.00/);
  await tap(page, 'Void entry');
  await fill(page, 'Reason', 'One zero too many');
  await tap(page, 'Void entry');
  await see(page, 'Correct the marked fields');
  await fill(page, 'Right amount', '100');
  await expectAccessible(page);
  await tap(page, 'Void entry');
  await see(page, '$110.00');
  await see(page, /Voided .*Marco Manager: One zero too many/);
  await expectStruck(page, '$1,000.00');

  await tap(page, 'Close the drawer');
  await fill(page, 'Counted', '105');
  await fill(page, 'Left in the drawer', '106');
  await tap(page, 'Close the drawer');
  await see(page, 'Cannot be more than was counted');
  await fill(page, 'Left in the drawer', '40');
  await tap(page, 'Close the drawer');
  await see(page, 'The drawer is $5.00 short');
  await tap(page, 'Close anyway');
  await see(page, /\$5\.00 short.*Marco ManagerExpected\$110\.00Counted\$105\.00Left in the drawer\$40\.00/);
  await expectAccessible(page);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(rows(page, 'Cash in drawer: $40.00')).toBeVisible();
  await tap(page, 'Reports');
  await see(page, /Net\$110\.00Net without floats\$10\.00/);
  await see(page, /Over or short.*Total\$5\.00 short/);
});

test('a sale is discounted by a percentage or an amount, and refunded without restocking', async ({
  page,
  business,
}) => {
  const { onHand } = await createStockedProduct(business, { name: 'Burger', priceMinor: 995, taxRatePct: 10 });
  await createProduct(business, { name: 'Cola', priceMinor: 200 });
  await enterStore(page, business.manager);
  await tap(page, 'Orders', 'tab');
  await tap(page, 'Record sale');
  await tap(page, 'Add product');
  for (const name of [/^Burger/, /^Burger/, /^Cola/]) await tap(page, name);
  await tap(page, /^Done/);
  await tap(page, 'Discount');
  await fill(page, 'Percentage off', '10');
  await expectAccessible(page);
  await tap(page, 'Apply discount');
  await see(page, 'After discounts of $2.20');

  await tap(page, 'Discount');
  await choose(page, 'Applies to: Every product', 'Cola');
  await tap(page, 'Amount', 'radio');
  await fill(page, 'Amount off each unit', '2.01');
  await tap(page, 'Apply discount');
  await see(page, 'A discount cannot be more than the price');
  await fill(page, 'Amount off each unit', '0.50');
  await tap(page, 'Apply discount');
  await tap(page, 'Cash', 'radio');
  await tap(page, 'Record sale · $21.19');
  await see(page, /2 × Burger\$17\.90\$1\.00 off each1 × Cola\$1\.50\$0\.50 off each/);

  await tap(page, 'Refund');
  await tap(page, 'Lines', 'radio');
  await tap(page, 'One more Burger');
  await tap(page, 'Put back into stock', 'switch');
  await fill(page, 'Reason (optional)', 'Cold');
  await tap(page, 'Refund $9.85');
  await see(page, /Refund · Cash-\$9\.85.*Marco ManagerCold/);
  await tap(page, 'Refund');
  await tap(page, 'Refund $11.34');
  await see(page, '-$11.34');
  await tap(page, 'Cancel order');
  await fill(page, 'Reason (optional)', 'Walked out');
  await tap(page, 'Cancel order');
  await see(page, /Marco Manager\s+Walked out/);
  expect(await onHand()).toBe(14);
});

test('an owner finds lost money and its authors from Reports, and each row opens its record', async ({
  page,
  business,
}) => {
  const { owner, manager, staff, storeA, storeB } = business;
  const beans = await createStock(business, { name: 'Beans', unit: 'kg', avgUnitCostMinor: 900 });
  const sale = await sell(business, await createProduct(business));
  await manager.call('refundOrder', { id: sale.id, amountMinor: 400, reason: 'Chipped' });
  await manager.call('closeDrawer', { storeId: storeA.id, countedMinor: 100 });
  await staff.call('createMovement', { id: beans.id, reason: 'count', counted: 12 });
  await owner.call('createCashEntry', { storeId: storeB.id, kind: 'pay_out', amountMinor: 700, note: 'Taxi' });
  await enterStore(page, owner, 'All stores');
  await tap(page, 'Reports');
  await tap(page, /^Activity/);
  for (const [row, record] of [
    [/Refund.*-\$4\.00.*Marco Manager.*Order #1.*Airport/, 'Chipped'],
    [/Drawer difference.*-\$5\.00.*Marco Manager/, /Expected\$6\.00/],
    [/Count difference.*-3 kg.*Sofia Staff.*Beans.*-\$27\.00 at cost/, '12 kg'],
    [/Pay-out.*-\$7\.00.*Olivia Owner.*Taxi.*Beach/, 'Void entry'],
  ]) {
    await tap(page, row);
    await see(page, record);
    await tap(page, 'Back');
  }
  await expectAccessible(page);

  const listed = rows(page, /\$/);
  await choose(page, 'Person', 'Marco Manager');
  await expect(listed).toHaveText([/Drawer difference/, /Refund/]);
  await choose(page, 'Kind', 'Refund');
  await expect(listed).toHaveText([/Refund/]);
  await choose(page, 'All stores', 'Beach');
  await see(page, 'Nothing matches');
});
