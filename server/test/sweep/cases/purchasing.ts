import { fieldsOf, fresh } from '../world';
import { aNew, inBrand, inStore, the, brand, store } from './shapes';

export const cases = {
  listSuppliers: inBrand('suppliers.read', brand),
  getSupplier: inBrand('suppliers.read', the('supplier')),
  createSupplier: inBrand('suppliers.edit', fieldsOf.named),
  updateSupplier: inBrand('suppliers.edit', the('supplier', { notes: 'Mondays' })),
  deleteSupplier: inBrand('suppliers.edit', aNew('supplier')),
  listPurchaseOrders: inStore('purchasing.read', store),
  getPurchaseOrder: inStore('purchasing.read', the('purchase')),
  createPurchaseOrder: inStore('purchasing.manage', (place) => ({
    storeId: place.storeId,
    ...fieldsOf.purchase(place),
  })),
  updatePurchaseOrder: inStore('purchasing.manage', async (place) => ({
    id: (await fresh.draft(place)).id,
    ...fieldsOf.purchase(place),
  })),
  sendPurchaseOrder: inStore('purchasing.manage', aNew('draft')),
  receivePurchaseOrder: inStore('purchasing.manage', async (place) => {
    const { id, lines } = await fresh.sentPurchase(place);
    return { id, lines: [{ lineId: lines[0].id, qty: 1 }] };
  }),
  voidPurchaseReceipt: inStore('purchasing.manage', async (place) => {
    const { receipts, lines } = await fresh.receivedPurchase(place);
    return { id: receipts[0].id, reason: 'Two came', lines: [{ lineId: lines[0].id, qty: 2 }] };
  }),
  listReorderLines: inStore('purchasing.manage', store),
  closePurchaseOrder: inStore('purchasing.manage', aNew('receivedPurchase')),
  cancelPurchaseOrder: inStore('purchasing.manage', aNew('draft')),
};
