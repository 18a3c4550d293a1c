import { expect } from '@playwright/test';
import { createStock } from '../../server/test/support/sales';
import { edits, IS_NEW, isGone, listsOnce, reads, renames } from '../write-checks';
import { radio } from '../write-steps';

const aSupplier = async (shop) => ({
  supplier: await shop.owner.call('createSupplier', { brandId: shop.brandId, name: 'Old Mill' }),
  stock: await createStock(shop, { name: 'Flour', avgUnitCostMinor: 100 }),
});
const linesOf = ({ stock }, qtyOrdered) => [{ stockItemId: stock.id, qtyOrdered, unitCostMinor: 100 }];
const receives =
  (qty) =>
  ({ manager, purchase: { id, lines } }) =>
    manager.call('receivePurchaseOrder', { id, lines: [{ lineId: lines[0].id, qty }] });
const sends = edits('sendPurchaseOrder', 'purchase', {});
const orders500 = (shop) =>
  shop.manager.call('updatePurchaseOrder', { id: shop.purchase.id, lines: linesOf(shop, 500) });

const aPurchase =
  (...steps) =>
  async (shop) => {
    const records = await aSupplier(shop);
    const fields = { storeId: shop.storeId, supplierId: records.supplier.id, lines: linesOf(records, 10) };
    const purchase = await shop.owner.call('createPurchaseOrder', fields);
    for (const step of steps) await step({ ...shop, purchase });
    return { ...records, purchase };
  };
const toOrder = ['Purchasing', /Old Mill/];

const stepButton = (label, route, status) => ({
  file: 'purchasing/components/purchase-step-button',
  route,
  steps: [...toOrder, label],
  button: label,
  again: [label],
  check: reads('getPurchaseOrder', 'purchase', { status }),
});

export const writes = {
  'Add a supplier': {
    file: 'purchasing/components/supplier-sheet',
    route: 'createSupplier',
    steps: ['Purchasing', 'Suppliers', 'Add supplier', { Name: 'Mine' }],
    button: 'Save',
    colleague: IS_NEW,
    check: listsOnce('listSuppliers', 'Mine'),
  },
  'Rename a supplier': {
    file: 'purchasing/components/supplier-sheet',
    route: 'updateSupplier',
    arrange: aSupplier,
    steps: ['Purchasing', 'Suppliers', /Old Mill/, { Name: 'Mine' }],
    button: 'Save',
    colleague: renames('updateSupplier', 'supplier'),
    check: reads('getSupplier', 'supplier', { name: 'Mine' }),
  },
  'Delete a supplier': {
    file: 'purchasing/components/supplier-sheet',
    route: 'deleteSupplier',
    arrange: aSupplier,
    steps: ['Purchasing', 'Suppliers', /Old Mill/, 'Delete supplier'],
    button: 'Delete',
    again: ['Delete supplier'],
    colleague: { does: edits('updateSupplier', 'supplier', { name: 'Theirs' }) },
    check: isGone('getSupplier', 'supplier'),
  },
  'Archive a supplier': {
    file: 'purchasing/components/supplier-sheet',
    route: 'updateSupplier',
    arrange: aSupplier,
    steps: ['Purchasing', 'Suppliers', /Old Mill/, 'Archive'],
    button: 'Archive',
    again: ['Archive'],
    colleague: { does: edits('updateSupplier', 'supplier', { phone: '555 0100' }) },
    check: reads('getSupplier', 'supplier', { archived: true }),
  },
  'Draft a purchase order': {
    file: 'purchasing/screens/purchase-order-form-screen',
    route: 'createPurchaseOrder',
    arrange: aSupplier,
    steps: [
      'Purchasing',
      'New purchase order',
      /^Supplier:/,
      radio('Old Mill'),
      'Add item',
      radio('Flour'),
      { Quantity: '3' },
    ],
    button: 'Save draft',
    colleague: IS_NEW,
    check: async ({ owner, storeId }) =>
      expect((await owner.call('listPurchaseOrders', { storeId })).items).toMatchObject([{ totalMinor: 300 }]),
  },
  'Edit a draft': {
    file: 'purchasing/screens/purchase-order-form-screen',
    route: 'updatePurchaseOrder',
    arrange: aPurchase(),
    steps: [...toOrder, 'Edit draft', { Quantity: '3' }],
    button: 'Save draft',
    colleague: { does: orders500, shows: 'Someone else changed this to “500”' },
    check: reads('getPurchaseOrder', 'purchase', { totalMinor: 300 }),
  },
  'Mark as sent': {
    ...stepButton('Mark as sent', 'sendPurchaseOrder', 'sent'),
    arrange: aPurchase(),
    colleague: { does: orders500, shows: ['Someone else has just changed this', '$500.00'] },
  },
  'Cancel a purchase order': {
    ...stepButton('Cancel order', 'cancelPurchaseOrder', 'cancelled'),
    arrange: aPurchase(),
    colleague: { does: orders500, shows: ['Someone else has just changed this', '$500.00'] },
  },
  'Close a purchase order': {
    ...stepButton('Close order', 'closePurchaseOrder', 'closed'),
    arrange: aPurchase(sends, receives(1)),
    colleague: { does: receives(2), shows: 'Someone else has just changed this' },
  },
  'Void a receipt': {
    file: 'purchasing/screens/void-receipt-screen',
    route: 'voidPurchaseReceipt',
    arrange: aPurchase(sends, receives(5)),
    steps: [...toOrder, 'Void receipt', { Reason: 'Two came', Quantity: '2' }],
    button: 'Void receipt',
    colleague: { does: receives(3), kept: reads('getStockItem', 'stock', { onHand: 20 }) },
    async check({ owner, purchase }) {
      const { receipts } = await owner.call('getPurchaseOrder', { id: purchase.id });
      expect(receipts.filter(({ replacesId }) => replacesId)).toMatchObject([{ totalMinor: 200 }]);
    },
  },
  'Receive goods': {
    file: 'purchasing/screens/purchase-receipt-screen',
    route: 'receivePurchaseOrder',
    arrange: aPurchase(sends),
    steps: [...toOrder, 'Receive goods', { Quantity: '4' }],
    button: 'Add to stock',
    colleague: { does: receives(3), shows: ['Someone else has just changed this', '7 pcs left to receive'] },
    async check({ owner, stock }) {
      const { items } = await owner.call('listMovements', { id: stock.id });
      expect(items.filter(({ delta }) => delta === 4)).toHaveLength(1);
    },
  },
};
