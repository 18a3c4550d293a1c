import { expect } from '@playwright/test';
import { createProduct, createStockedProduct, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, tap } from './app';
import { choose, pricedOptions, rows, seeFigure, test } from './shop';

const POLL_MS = 15_000;

const expectOrders = (page, ...numbers) =>
  expect(rows(page, /Order #/)).toHaveText(numbers.map((number) => new RegExp(`#${number}`)));

async function openFirstOrder(page, business) {
  await enterStore(page, business.manager);
  await tap(page, /^Orders/, 'tab');
  await tap(page, /Order #1/);
}

test('Acceptance 7: refunding a completed 12.00 order in full takes its 12 points and restores stock', async ({
  page,
  business,
}) => {
  const { product, stock } = await createStockedProduct(business, { priceMinor: 1200 });
  const ana = await business.owner.call('createCustomer', { brandId: business.brandId, name: 'Ana' });
  await sell(business, product, { customerId: ana.id });
  await enterStore(page, business.manager);
  await tap(page, 'Inventory', 'tab');
  await expect(rows(page, stock.name)).toContainText('14 pcs');
  await tap(page, 'Home', 'tab');
  await tap(page, 'Customers');
  await tap(page, /Ana/);
  await seeFigure(page, 'Points: 12');

  await tap(page, /Order #1.*\$12\.00.*Completed/);
  await tap(page, 'Refund');
  await expectAccessible(page);
  await tap(page, 'Refund $12.00');
  await see(page, '-$12.00');
  await tap(page, 'Back');
  await seeFigure(page, 'Points: 0');
  await seeFigure(page, 'Total spend: $0.00');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, 'Inventory', 'tab');
  await expect(rows(page, stock.name)).toContainText('15 pcs');
});

test('an order from the public menu is noticed, advanced, paid and completed', async ({ page, browser, business }) => {
  const { stock } = await createStockedProduct(business, { name: 'Latte', priceMinor: 400, taxRatePct: 10 });
  await page.clock.install();
  await enterStore(page, business.manager);
  await tap(page, 'Orders', 'tab');
  await see(page, 'No orders yet');

  const menu = await browser.newPage();
  await menu.goto(`/menu/${business.storeA.publicSlug}`);
  await tap(menu, 'Add Latte');
  await tap(menu, /View basket/);
  await menu.getByLabel('Name').fill('Ana Ruiz');
  await menu.getByLabel('Phone').fill('555 0101');
  await tap(menu, /Place order/);
  await see(menu, 'Your order number is #1');
  await menu.close();

  await page.clock.fastForward(POLL_MS);
  await expect(page.getByRole('tab', { name: 'Orders, 1 unfinished' })).toBeVisible();
  await expectAccessible(page);
  await tap(page, /Order #1.*\$4\.40.*Ana Ruiz.*New.*Online.*Unpaid/);
  await see(page, /Contact.*NameAna RuizPhone555 0101/);
  await tap(page, 'Mark as Preparing');
  await tap(page, 'Mark as Ready');
  await expect(rows(page, 'Mark as Completed')).toBeEnabled();
  await expectAccessible(page);
  await tap(page, 'Take payment');
  await expect(page.getByRole('radio', { name: 'Cash' })).toBeChecked();
  await expectAccessible(page);
  await tap(page, 'Take payment');
  await see(page, 'Payment taken');
  await tap(page, 'Mark as Completed');
  await expect(rows(page, /^Mark as|Take payment/)).toHaveCount(0);

  await tap(page, 'Ana Ruiz');
  await see(page, '555 0101');
  await seeFigure(page, 'Points: 4');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Orders', exact: true })).toBeVisible();
  await tap(page, 'Inventory', 'tab');
  await tap(page, new RegExp(`${stock.name}.*14 pcs`));
  await tap(page, /Sale.*-1 pcs.*Online order/);
  await see(page, 'Order #1');
});

test('an owner in All stores records a sale with add-ons, a new customer and an employee, once', async ({
  page,
  business,
}) => {
  const { owner, brandId, storeA } = business;
  await createProduct(business, { name: 'Bun', priceMinor: 105, taxRatePct: 10 });
  await createProduct(business, {
    name: 'Latte',
    priceMinor: 400,
    addonGroups: [
      { name: 'Size', minChoices: 1, maxChoices: 1, options: pricedOptions({ Small: -50, Large: 100 }) },
      { name: 'Extras', minChoices: 0, maxChoices: 2, options: pricedOptions({ Oat: 50, Shot: 80 }) },
    ],
  });
  await owner.call('createPaymentMethod', { storeId: storeA.id, name: 'Card', type: 'card_terminal' });
  await owner.call('createCustomer', { brandId, name: 'Ben' });
  await enterStore(page, owner, 'All stores');
  await tap(page, 'Orders', 'tab');
  await tap(page, 'Record sale');
  await tap(page, 'Record sale');
  await see(page, 'Add at least one product');

  await tap(page, 'Add product');
  await tap(page, /^Latte/);
  await tap(page, /^Add to sale/);
  await expect(page.getByRole('alert').last()).toContainText('Size');
  for (const size of ['Small', 'Large']) await tap(page, size, 'radio');
  await tap(page, 'Oat', 'checkbox');
  await expectAccessible(page);
  await tap(page, 'Add to sale · $5.50');
  await tap(page, /^Bun/);
  await tap(page, /^Bun/);
  await expect(rows(page, /^Bun/)).toContainText('× 2');
  await expectAccessible(page);
  await tap(page, 'Done · $7.81');
  await fill(page, 'Quantity of Bun', '12');

  await choose(page, /^Store:/, 'Airport');
  await tap(page, 'Card', 'radio');
  await choose(page, 'Employee: Olivia Owner', 'Sofia Staff');
  await choose(page, /^Customer:/, 'Ben');
  await tap(page, 'Customer: Ben');
  await tap(page, 'No customer');
  await tap(page, 'Add customer');
  await fill(page, 'Name', 'Ana');
  await tap(page, 'Save');
  await expect(rows(page, 'Customer: Ana')).toBeVisible();
  await expectAccessible(page);

  const failAfterSaving = async (route) => {
    await route.fetch();
    await route.fulfill({ status: 500, json: { error: { code: 'server_error', message: 'Lost' } } });
  };
  await page.route('**/orders', failAfterSaving, { times: 1 });
  await tap(page, 'Record sale · $19.36');
  for (const text of ['Order #1', 'Sofia Staff', '+ Large ($1.00)', '+ Oat ($0.50)', '12 × Bun', 'Card'])
    await see(page, text);
  await tap(page, 'Back');
  await expect(rows(page, /Order #/)).toHaveText([/\$19\.36.*Ana · Airport.*Completed/s]);
  expect((await owner.call('listOrders', { brandId })).items).toMatchObject([
    { paidMinor: 1936, employeeId: business.staff.memberId },
  ]);
});

test('orders are filtered by channel, status and date, and a manager sees only their store’s', async ({
  page,
  business,
}) => {
  const { owner, storeA, storeB } = business;
  const mug = await createProduct(business);
  await sell(business, mug, { createdAt: '2024-03-10T12:00:00Z' });
  await sell(business, mug, { complete: false });
  await sell(business, mug, { store: storeB });
  const lines = [{ productId: mug.id, qty: 1 }];
  await owner.call('placeOnlineOrder', { slug: storeA.publicSlug, name: 'Ana', phone: '555 0101', lines });
  await enterStore(page, business.manager);
  await tap(page, 'Orders, 2 unfinished', 'tab');
  await expectOrders(page, 3, 2, 1);

  await choose(page, 'Status', 'New');
  await expectOrders(page, 3, 2);
  await choose(page, 'Channel', 'Online');
  await expectOrders(page, 3);
  await choose(page, 'New', 'Completed');
  await see(page, 'Nothing matches');
  await choose(page, 'Online', 'All');
  await choose(page, 'Completed', 'All');
  await choose(page, 'Date', 'Last 7 days');
  await expectOrders(page, 3, 2);
  await tap(page, 'Last 7 days');
  await fill(page, 'To', '2024-03-10');
  await expectAccessible(page);
  await tap(page, 'Show orders');
  await expectOrders(page, 1);
});

test('orders are searched, and found by payment, by a removed step and from Home’s tile', async ({
  page,
  business,
}) => {
  const { owner, brandId, storeA } = business;
  const mug = await createProduct(business);
  const ana = await owner.call('createCustomer', { brandId, name: 'Ana Núñez' });
  await sell(business, mug, { createdAt: '2024-03-10T12:00:00Z', externalPaymentRef: 'TX-9041' });
  await owner.call('refundOrder', { id: (await sell(business, mug, { customerId: ana.id })).id, amountMinor: 1 });
  await owner.call('updateStore', { id: storeA.id, orderFlow: ['QA Check', 'completed'] });
  await sell(business, mug, { payments: [], complete: false });
  await owner.call('updateStore', { id: storeA.id, orderFlow: ['new', 'completed'] });
  await enterStore(page, business.manager);
  await tap(page, 'Orders today: 1');
  await expectOrders(page, 3, 2);
  await choose(page, 'Today', 'Any date');

  for (const [text, number] of [
    ['TX-9041', 1],
    ['nunez', 2],
    ['#3', 3],
  ]) {
    await fill(page, 'Search', text);
    await expectOrders(page, number);
  }
  await tap(page, 'Clear search');
  await choose(page, 'Payment', 'Unpaid');
  await expectOrders(page, 3);
  await choose(page, 'Unpaid', 'Refunded');
  await expectOrders(page, 2);
  await choose(page, 'Refunded', 'All');
  await expectOrders(page, 3, 2, 1);
  await choose(page, 'Status', 'QA Check');
  await expectOrders(page, 3);

  await tap(page, 'Home', 'tab');
  await tap(page, /^Cash in drawer/);
  await see(page, /Cash sale\$10\.00Mar 10, 2024/);
});

test('an order is paid in parts, refunded by line and by amount, and cancelled', async ({ page, business }) => {
  const { product, onHand } = await createStockedProduct(business, { name: 'Bun', priceMinor: 105, taxRatePct: 10 });
  await business.owner.call('createPaymentMethod', {
    storeId: business.storeA.id,
    name: 'Card',
    type: 'card_terminal',
  });
  await sell(business, product, { qty: 3, payments: [], complete: false });
  await openFirstOrder(page, business);

  await tap(page, 'Take payment');
  await tap(page, 'Cash', 'radio');
  await fill(page, 'Amount', '5');
  await tap(page, 'Take payment');
  await see(page, "Couldn't save – try again");
  await fill(page, 'Amount', '2,00');
  await tap(page, 'Take payment');
  await see(page, 'Partly paid');
  await tap(page, 'Take payment');
  await expect(page.getByLabel('Amount')).toHaveValue('1.47');
  await tap(page, 'Card', 'radio');
  await tap(page, 'Take payment');
  await expect(rows(page, 'Take payment')).toHaveCount(0);

  await tap(page, 'Cancel order');
  await expect(page.getByRole('status').filter({ hasText: /refund/i })).toBeVisible();
  await tap(page, 'Refund');
  await tap(page, 'Lines', 'radio');
  await tap(page, 'Refund');
  await see(page, 'Choose what is being returned');
  await tap(page, 'One more Bun');
  await expectAccessible(page);
  await tap(page, 'Refund $1.16');
  await see(page, 'Returned: 1');
  await see(page, 'Refund · Card');
  expect(await onHand()).toBe(13);

  await tap(page, 'Refund');
  await tap(page, 'Amount', 'radio');
  await page.getByRole('textbox', { name: 'Amount' }).fill('2.32');
  await tap(page, 'Refund $2.32');
  await see(page, "Couldn't save – try again");
  await page.getByRole('textbox', { name: 'Amount' }).fill('1');
  await tap(page, 'Refund $1.00');
  await see(page, '-$0.69');
  expect(await onHand()).toBe(13);

  await tap(page, 'Refund');
  await tap(page, 'Refund $1.31');
  await see(page, 'Returned: 3');
  await tap(page, 'Cancel order');
  await see(page, 'Cancel order #1?');
  await tap(page, 'Cancel order');
  await see(page, 'Order cancelled');
  await expect(rows(page, /^(Mark as|Refund|Cancel order)/)).toHaveCount(0);
  expect(await onHand()).toBe(15);
});
