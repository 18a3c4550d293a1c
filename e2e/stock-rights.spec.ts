import { expect } from '@playwright/test';
import { joinWithRights } from '../server/test/support/people';
import { createStock } from '../server/test/support/sales';
import { enterStore, fill, see, tap } from './app';
import { test as base } from './shop';

/** Enters as the holder of one right, in a shop with a partly received order. No request may be forbidden. */
const test = base.extend({
  async enterWith({ page, business }, use) {
    const { owner, brandId, storeA } = business;
    const { id: stockItemId } = await createStock(business, { name: 'Cups' });
    const { id: supplierId } = await owner.call('createSupplier', { brandId, name: 'Old Mill', notes: 'Mondays' });
    const { id, lines } = await owner.call('createPurchaseOrder', {
      storeId: storeA.id,
      supplierId,
      lines: [{ stockItemId, qtyOrdered: 10, unitCostMinor: 200 }],
    });
    await owner.call('sendPurchaseOrder', { id });
    await owner.call('receivePurchaseOrder', { id, lines: [{ lineId: lines[0].id, qty: 4 }] });
    const forbidden = [];
    page.on('response', (response) => response.status() === 403 && forbidden.push(response.url()));
    await use(async (right) => enterStore(page, await joinWithRights(business, [right])));
    expect(forbidden).toEqual([]);
  },
});

async function expectOffered(page, candidates, offered) {
  for (const name of candidates)
    await expect(page.getByRole('button', { name, exact: true })).toHaveCount(offered.includes(name) ? 1 : 0);
}

const stockButtons = {
  'stock.read': [],
  'stock.count': ['Count sheet', 'Count stock'],
  'stock.waste': ['Waste'],
  'stock.edit': ['Add item', 'Edit item', 'Correction'],
};
for (const [right, offered] of Object.entries(stockButtons))
  test(`Inventory offers what ${right} allows`, async ({ page, enterWith }) => {
    await enterWith(right);
    await tap(page, 'Inventory', 'tab');
    await see(page, 'Cups');
    await expectOffered(page, ['Add item', 'Count sheet', 'Move stock', 'Purchasing'], offered);
    await tap(page, /Cups/);
    await see(page, '+4 pcs');
    await expectOffered(page, ['Edit item', 'Count stock', 'Waste', 'Correction'], offered);
    await expect(page.getByText('Average cost')).toHaveCount(0);
  });

test('stock.edit alone adds an item that another store costs its own way', async ({ page, business, enterWith }) => {
  await createStock(business, { storeId: business.storeB.id, name: 'Saffron', unit: 'g', costPer: 1 });
  await enterWith('stock.edit');
  await tap(page, 'Inventory', 'tab');
  await tap(page, 'Add item');
  await fill(page, 'Name', 'Saffron');
  await tap(page, 'g', 'radio');
  await expect(page.getByText('Average cost')).toHaveCount(0);
  await tap(page, 'Save');
  await see(page, 'already keeps this item’s costs per 1 g');
  await tap(page, 'Save');
  await tap(page, /Saffron/);
  await see(page, 'No movements yet');
});

for (const right of ['purchasing.read', 'purchasing.manage'])
  test(`Purchasing offers what ${right} allows`, async ({ page, enterWith }) => {
    const steps = ['Receive goods', 'Close order', 'Void receipt'];
    const offered = right === 'purchasing.manage' ? ['New purchase order', ...steps] : [];
    await enterWith(right);
    await tap(page, /^Open purchase orders/);
    await see(page, 'Old Mill');
    await expectOffered(page, ['New purchase order'], offered);
    await tap(page, /Old Mill/);
    await see(page, 'Total received');
    await expectOffered(page, steps, offered);
    if (offered.length === 0) return;
    await tap(page, 'Back');
    await tap(page, 'New purchase order');
    await see(page, 'Nothing is low');
    await expectOffered(page, ['Add supplier'], []);
  });

for (const right of ['suppliers.read', 'suppliers.edit'])
  test(`${right} alone reaches the suppliers from Home`, async ({ page, enterWith }) => {
    const buttons = ['Add supplier', /Old Mill/];
    await enterWith(right);
    await tap(page, 'Suppliers');
    await see(page, 'Old Mill');
    await expectOffered(page, buttons, right === 'suppliers.edit' ? buttons : []);
  });
