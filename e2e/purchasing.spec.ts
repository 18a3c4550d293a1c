import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { createStock } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, tap } from './app';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function confirmStep(page, name) {
  await tap(page, name);
  await tap(page.getByRole('dialog'), name);
}

async function sendOrder({ owner, brandId }, stocks) {
  const supplier = await owner.call('createSupplier', { brandId, name: 'Old Mill' });
  const lines = stocks.map(({ id }) => ({ stockItemId: id, qtyOrdered: 10, unitCostMinor: 200 }));
  const { id } = await owner.call('createPurchaseOrder', {
    storeId: stocks[0].storeId,
    supplierId: supplier.id,
    lines,
  });
  return owner.call('sendPurchaseOrder', { id });
}

test('Acceptance 3: receiving 4 of 10 kg of flour is a partial receipt that raises stock and the average cost', async ({
  page,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL });
  const flour = await createStock(business, { name: 'Flour', unit: 'kg', onHand: 6, avgUnitCostMinor: 100 });
  const { id } = await sendOrder(business, [flour]);
  await enterStore(page, business.manager);

  await tap(page, 'Open purchase orders: 1');
  await see(page, 'Old Mill');
  await expectAccessible(page);
  await tap(page, /Old Mill/);
  await see(page, '10 kg at $2.00 per kg');
  await tap(page, 'Receive goods');
  await fill(page, 'Quantity', '4');
  await expectAccessible(page);
  await tap(page, 'Add to stock');

  await see(page, 'Received 4 of 10 kg');
  await see(page, 'Partly received');
  await expectAccessible(page);
  expect((await business.owner.call('getPurchaseOrder', { id })).status).toBe('received_partial');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, 'Inventory', 'tab');
  await tap(page, /Flour.*10 kg/);
  await see(page, '$1.40');
});

test('a receipt skips what did not arrive, and marks the line that takes too much', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  const stocks = [await createStock(business, { name: 'Cups' }), await createStock(business, { name: 'Lids' })];
  await sendOrder(business, stocks);
  await enterStore(page, business.manager);
  await tap(page, 'Purchasing');
  await tap(page, /Old Mill/);
  await tap(page, 'Receive goods');

  const [cups, lids] = [0, 1].map((line) => page.getByLabel('Quantity', { exact: true }).nth(line));
  await cups.fill('0');
  await lids.fill('');
  await tap(page, 'Add to stock');
  await see(page, 'Enter a quantity for at least one item');
  await lids.fill('11');
  await tap(page, 'Add to stock');
  await expect(lids.locator('../..')).toContainText('Only 10 pcs left to receive');
  await lids.fill('10');
  await tap(page, 'Add to stock');
  await see(page, 'Received 0 of 10 pcs');
  await see(page, 'Received 10 of 10 pcs');

  await confirmStep(page, 'Close order');
  await see(page, /^Closed$/);
  await expect(button(page, 'Receive goods')).toHaveCount(0);
});

test('under All stores, an order goes from draft to closed, and another is cancelled', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  const beans = await createStock(business, { name: 'Beans', unit: 'g', costPer: 1000, onHand: 0 });
  await sendOrder(business, [await createStock(business, { storeId: business.storeB.id })]);
  await enterStore(page, business.owner, 'All stores');
  await tap(page, 'Purchasing');

  await tap(page, 'New purchase order');
  await tap(page, 'Save draft');
  await see(page, 'Add at least one item');
  await tap(page, /^Store:/);
  await tap(page, 'Airport', 'radio');
  await tap(page, 'Add supplier');
  await fill(page, 'Name', 'Hill Roasters');
  await fill(page, 'Phone', '555 0100');
  await tap(page, 'Save');
  await expect(button(page, 'Supplier: Hill Roasters')).toBeVisible();
  await tap(page, 'Add item');
  await see(page, '0 g on hand');
  await expectAccessible(page);
  await tap(page, 'Beans', 'radio');
  await tap(page, 'Save draft');
  await see(page, 'Enter a number');
  await fill(page, 'Quantity', '2500');
  await fill(page, 'Cost per kg', '18,40');
  await see(page, '$46.00');
  await expectAccessible(page);
  await tap(page, 'Save draft');
  await see(page, '555 0100');

  await tap(page, 'Edit draft');
  await fill(page, 'Quantity', '5000');
  await tap(page, 'Save draft');
  await see(page, '5,000 g at $18.40 per kg');
  await confirmStep(page, 'Mark as sent');
  await tap(page, 'Receive goods');
  await tap(page, 'Add to stock');
  await see(page, 'Received 5,000 of 5,000 g');
  await expect(button(page, 'Edit draft')).toHaveCount(0);
  await expect(button(page, 'Cancel order')).toHaveCount(0);
  await confirmStep(page, 'Close order');
  await see(page, /^Closed$/);
  expect(await business.owner.call('getStockItem', { id: beans.id })).toMatchObject({
    onHand: 5000,
    avgUnitCostMinor: 1840,
  });

  await tap(page, 'Back');
  await tap(page, /Old Mill.*Sent.*Beach/);
  await confirmStep(page, 'Cancel order');
  await see(page, /^Cancelled$/);
  await tap(page, 'Back');
  await tap(page, 'Closed', 'radio');
  await expect(page.getByRole('button', { name: /Old Mill/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Hill Roasters.*\$92\.00/ })).toBeVisible();
});

test('a supplier is added, edited and deleted, unless it has purchase orders', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  await sendOrder(business, [await createStock(business)]);
  await enterStore(page, business.manager);
  await tap(page, 'Purchasing');
  await tap(page, 'Suppliers');

  await tap(page, 'Add supplier');
  await fill(page, 'Name', 'Dairy');
  await fill(page, 'Email', 'milk@');
  await tap(page, 'Save');
  await expect(page.getByLabel('Email', { exact: true }).locator('../..')).toContainText(/email address/i);
  await expectAccessible(page);
  await fill(page, 'Email', ' Milk@Example.com ');
  await tap(page, 'Save');
  await tap(page, /Dairy.*milk@example\.com/);
  await fill(page, 'Name', 'Valley Dairy');
  await tap(page, 'Save');
  await tap(page, /Valley Dairy/);
  await tap(page, 'Delete supplier');
  await tap(page, 'Delete');
  await expect(page.getByText('Valley Dairy')).toHaveCount(0);
  await expectAccessible(page);

  await tap(page, /Old Mill/);
  await tap(page, 'Delete supplier');
  await tap(page, 'Delete');
  await see(page, 'A supplier with purchase orders cannot be deleted');
});

test('a receipt of 10 for 1 is voided with what was meant, and stays struck through', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  const { id, lines } = await sendOrder(business, [await createStock(business, { name: 'Cups' })]);
  await business.owner.call('receivePurchaseOrder', { id, lines: [{ lineId: lines[0].id, qty: 10 }] });
  await enterStore(page, business.manager);
  await tap(page, 'Purchasing');
  await tap(page, /Old Mill/);
  await tap(page, 'Void receipt');
  await fill(page, 'Reason', 'One came');
  await tap(page, 'Void receipt');
  await see(page, 'Change a quantity or a cost');
  await fill(page, 'Quantity', '1');
  await tap(page, 'Void receipt');

  await see(page, 'Received 1 of 10 pcs');
  await see(page, /Voided.*Marco Manager: One came/);
  await expect(page.getByText('Cups: 10 pcs')).toHaveCSS('text-decoration-line', 'line-through');
  await expectAccessible(page);

  await tap(page, 'Void receipt');
  await fill(page, 'Reason', 'Wrong order');
  await tap(page, 'Nothing', 'radio');
  await tap(page, 'Void receipt');
  await see(page, /^Sent$/);
});
