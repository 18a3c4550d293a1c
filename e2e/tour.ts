import { createBusiness } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';

const tab = (name) => [name, 'tab'];
const settings = (...steps) => [tab('Settings'), ...steps];

/** How an owner gets from Home to each screen that needs a sign-in. A step is the start of a control's name. */
export const ways = {
  Home: [],
  BrandPicker: ['Switch brand'],
  NewBrand: ['Switch brand', 'New brand'],
  StorePicker: ['Switch store'],
  StoreForm: ['Switch store', 'Add store'],
  Orders: [tab('Orders')],
  OrderDetail: [tab('Orders'), 'Order #1'],
  RecordSale: [tab('Orders'), 'Record sale'],
  Catalog: ['Catalog'],
  Categories: ['Catalog', 'Categories'],
  ProductEdit: ['Catalog', 'Triple'],
  MenuPreview: ['Catalog', 'Preview online menu'],
  Inventory: [tab('Inventory')],
  StockMovements: [tab('Inventory'), 'Organic'],
  StockItemForm: [tab('Inventory'), 'Organic', 'Edit item'],
  Purchasing: ['Purchasing'],
  Suppliers: ['Purchasing', 'Suppliers'],
  PurchaseOrderForm: ['Purchasing', 'New purchase order'],
  PurchaseOrder: ['Purchasing', 'Cooperativa'],
  PurchaseReceipt: ['Purchasing', 'Cooperativa', 'Receive goods'],
  Team: [tab('Team')],
  Invite: [tab('Team'), 'Invite'],
  Member: [tab('Team'), 'Marco'],
  AccessLog: [tab('Team'), 'Access log'],
  Performance: [tab('Team'), 'Performance'],
  Shifts: ['Shifts'],
  NewShift: ['Shifts', 'New shift'],
  EditShift: ['Shifts', 'Sofia'],
  Customers: ['Customers'],
  CustomerDetail: ['Customers', 'María'],
  Reports: ['Reports'],
  Settings: settings(),
  Profile: settings('Profile'),
  Password: settings('Profile', 'Change password'),
  MyAccess: settings('My access'),
  CashDrawer: settings('Cash drawer'),
  BrandDetails: settings('Brand details'),
  PaymentMethods: settings('Payment methods'),
  OrderFlow: settings('Order flow'),
  ReceiptDefaults: settings('Receipt and tax defaults'),
  OnlineOrdering: settings('Online ordering'),
};

/** A café with something on every screen, in long names and large amounts. */
export async function createCrowdedBusiness(server) {
  const business = await createBusiness(server);
  const { owner, staff, brandId, storeA } = business;
  const storeId = storeA.id;
  const stock = await createStock(business, {
    name: 'Organic single-origin Ethiopian Yirgacheffe espresso beans, washed',
    unit: 'kg',
    onHand: 123_456.789,
    reorderLevel: 200_000,
    avgUnitCostMinor: 1_234_567,
  });
  const product = await createProduct(business, {
    name: 'Triple caramel macchiato with Madagascar vanilla and whipped cream',
    priceMinor: 987_654_321,
    taxRatePct: 8.25,
    recipe: [{ itemId: stock.itemId, qty: 0.018 }],
    addonGroups: [
      { name: 'Milk', minChoices: 0, maxChoices: 1, options: [{ name: 'Unsweetened oat', priceDeltaMinor: 123_456 }] },
    ],
  });
  const customer = await owner.call('createCustomer', {
    brandId,
    name: 'María de los Ángeles Fernández-Villaverde Etxeberria',
    email: 'maria.de.los.angeles.fernandez.villaverde@example.com',
    phone: '+34 600 123 456',
  });
  await sell(business, product, { qty: 12, customerId: customer.id, employeeId: staff.memberId });
  const supplier = await owner.call('createSupplier', {
    brandId,
    name: 'Cooperativa de Caficultores del Alto Occidente',
  });
  const lines = [{ stockItemId: stock.id, qtyOrdered: 2500.5, unitCostMinor: 1_234_567 }];
  const { id } = await owner.call('createPurchaseOrder', { storeId, supplierId: supplier.id, lines });
  await owner.call('sendPurchaseOrder', { id });
  const today = new Date().toISOString().slice(0, 10);
  await owner.call('createShift', {
    storeId,
    memberId: staff.memberId,
    start: `${today}T09:00:00Z`,
    end: `${today}T17:00:00Z`,
  });
  return business;
}
