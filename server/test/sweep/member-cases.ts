import { PASSWORD } from '../support/people';
import { fieldsOf, fresh, newName, photo } from './world';

// Spelled out on purpose: taken from the permission table, these would agree with any mistake in it.
const OWNER = ['owner'];
const MANAGERS = ['owner', 'manager'];
const EVERYONE = ['owner', 'manager', 'staff'];

/** `allowed` holds the roles that succeed in their own store, and `input` builds a valid request for a place. */
const inStore = (allowed, input) => ({ allowed, input, isBrandWide: false });
const inBrand = (allowed, input) => ({ allowed, input, isBrandWide: true });

const brand = ({ brandId }) => ({ brandId });
const store = ({ storeId }) => ({ storeId });
const theBrand = ({ brandId }) => ({ id: brandId });
const the =
  (kind, fields = {}) =>
  (place) => ({ id: place[kind].id, ...fields });
const aNew =
  (kind, fields = {}) =>
  async (place) => ({ id: (await fresh[kind](place)).id, ...fields });
const overYear = ({ storeId }) => ({ storeId, from: '2026-01-01', to: '2026-12-31' });

export const memberCases = {
  getBrand: inBrand(EVERYONE, theBrand),
  updateBrand: inBrand(OWNER, ({ brandId }) => ({ id: brandId, name: newName() })),
  listStores: inBrand(EVERYONE, brand),
  getStore: inStore(EVERYONE, the('store')),
  createStore: inBrand(OWNER, fieldsOf.named),
  updateStore: inStore(OWNER, the('store', { receiptFooter: 'Thank you' })),

  invite: inStore(MANAGERS, fieldsOf.invitation),
  resendInvite: inStore(MANAGERS, aNew('invitation')),
  revokeInvite: inStore(MANAGERS, aNew('invitation')),
  listMemberships: inStore(EVERYONE, ({ brandId, storeId }) => ({ brandId, storeId })),
  getMembership: inStore(EVERYONE, ({ worker }) => ({ id: worker.memberId })),
  updateMembership: inStore(OWNER, async (place) => ({
    id: (await fresh.member(place)).memberId,
    role: 'manager',
    storeIds: [place.storeId],
  })),
  removeMembership: inStore(OWNER, async (place) => ({ id: (await fresh.member(place)).memberId })),
  transferBrand: inBrand(OWNER, async (place) => ({
    id: place.brandId,
    membershipId: (await fresh.member(place)).memberId,
    password: PASSWORD,
    stayAs: 'owner',
  })),
  listAccessLog: inBrand(OWNER, ({ brandId, worker }) => ({ id: brandId, membershipId: worker.memberId })),

  listCategories: inBrand(MANAGERS, brand),
  getCategory: inBrand(MANAGERS, the('category')),
  createCategory: inBrand(MANAGERS, fieldsOf.named),
  updateCategory: inBrand(MANAGERS, the('category', { sort: 3 })),
  deleteCategory: inBrand(MANAGERS, aNew('category')),
  listProducts: inBrand(MANAGERS, ({ brandId, category }) => ({ brandId, categoryId: category.id })),
  getProduct: inBrand(MANAGERS, the('product')),
  createProduct: inBrand(MANAGERS, (place) => ({
    ...fieldsOf.named(place),
    ...fieldsOf.productParts(place),
    priceMinor: 500,
    taxRatePct: 0,
  })),
  updateProduct: inBrand(MANAGERS, (place) => ({ id: place.product.id, ...fieldsOf.productParts(place) })),
  uploadPhoto: inBrand(MANAGERS, ({ brandId }) => ({ brandId, file: photo })),

  listItems: inBrand(MANAGERS, ({ brandId, product }) => ({ brandId, productId: product.id })),
  listStockItems: inStore(EVERYONE, store),
  getStockItem: inStore(EVERYONE, the('stock')),
  createStockItem: inStore(MANAGERS, ({ storeId }) => ({ storeId, name: newName(), unit: 'pcs', reorderLevel: 0 })),
  updateStockItem: inStore(MANAGERS, the('stock', { reorderLevel: 2 })),
  listMovements: inStore(EVERYONE, the('stock')),
  createMovement: inStore(EVERYONE, the('stock', { reason: 'count', counted: 90 })),

  listOrders: inStore(MANAGERS, ({ storeId, customer }) => ({ storeId, customerId: customer.id })),
  getOrder: inStore(MANAGERS, the('order')),
  createOrder: inStore(MANAGERS, ({ storeId, product, cash, customer, worker }) => ({
    storeId,
    lines: [{ productId: product.id, qty: 1 }],
    payments: [{ methodId: cash.id }],
    customerId: customer.id,
    employeeId: worker.memberId,
  })),
  advanceOrder: inStore(MANAGERS, aNew('openOrder')),
  payOrder: inStore(MANAGERS, async (place) => ({ id: (await fresh.openOrder(place)).id, methodId: place.cash.id })),
  refundOrder: inStore(MANAGERS, async (place) => {
    const { id, lines } = await fresh.sale(place);
    return { id, lines: [{ lineId: lines[0].id, qty: 1 }], methodId: place.cash.id };
  }),
  cancelOrder: inStore(MANAGERS, aNew('openOrder')),

  listPaymentMethods: inStore(MANAGERS, store),
  getPaymentMethod: inStore(MANAGERS, the('cash')),
  createPaymentMethod: inStore(OWNER, fieldsOf.method),
  updatePaymentMethod: inStore(OWNER, aNew('method', { enabled: false })),
  deletePaymentMethod: inStore(OWNER, aNew('method')),
  listCashEntries: inStore(MANAGERS, store),
  createCashEntry: inStore(MANAGERS, ({ storeId }) => ({ storeId, kind: 'float', amountMinor: 5000 })),

  listSuppliers: inBrand(MANAGERS, brand),
  getSupplier: inBrand(MANAGERS, the('supplier')),
  createSupplier: inBrand(MANAGERS, fieldsOf.named),
  updateSupplier: inBrand(MANAGERS, the('supplier', { notes: 'Mondays' })),
  deleteSupplier: inBrand(MANAGERS, aNew('supplier')),
  listPurchaseOrders: inStore(MANAGERS, store),
  getPurchaseOrder: inStore(MANAGERS, the('purchase')),
  createPurchaseOrder: inStore(MANAGERS, (place) => ({ storeId: place.storeId, ...fieldsOf.purchase(place) })),
  updatePurchaseOrder: inStore(MANAGERS, async (place) => ({
    id: (await fresh.draft(place)).id,
    ...fieldsOf.purchase(place),
  })),
  sendPurchaseOrder: inStore(MANAGERS, aNew('draft')),
  receivePurchaseOrder: inStore(MANAGERS, async (place) => {
    const { id, lines } = await fresh.sentPurchase(place);
    return { id, lines: [{ lineId: lines[0].id, qty: 1 }] };
  }),
  closePurchaseOrder: inStore(MANAGERS, aNew('receivedPurchase')),
  cancelPurchaseOrder: inStore(MANAGERS, aNew('draft')),

  listShifts: inStore(EVERYONE, store),
  getShift: inStore(EVERYONE, the('shift')),
  createShift: inStore(MANAGERS, fieldsOf.shift),
  updateShift: inStore(MANAGERS, ({ shift, worker }) => ({ id: shift.id, memberId: worker.memberId, note: 'Keys' })),
  deleteShift: inStore(MANAGERS, aNew('shift')),

  listCustomers: inBrand(EVERYONE, brand),
  getCustomer: inBrand(EVERYONE, the('customer')),
  createCustomer: inBrand(MANAGERS, fieldsOf.named),
  updateCustomer: inBrand(MANAGERS, the('customer', { notes: 'Oat milk' })),
  adjustPoints: inBrand(MANAGERS, the('customer', { delta: 1 })),
  eraseCustomer: inBrand(OWNER, aNew('customer')),

  getStoreSummary: inStore(EVERYONE, the('store')),
  getBrandSummary: inBrand(EVERYONE, theBrand),
  getReport: inStore(MANAGERS, overYear),
  listPerformance: inStore(MANAGERS, overYear),
};
