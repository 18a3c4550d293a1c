import { brand, inBrand, inStore, overYear, store } from './shapes';

const withFile = (scope, text) => (place) => ({ ...scope(place), file: new Blob([text(place)]) });
const exporting = (right, input) => inStore(['data.export', right], input);

export const cases = {
  importProducts: inStore(
    'catalog.edit',
    withFile(store, () => 'Name,Price\nImported tea,2.50'),
  ),
  // A file that changes nothing needs no further right.
  importStock: inStore(
    'stock.read',
    withFile(store, ({ stock }) => `ID,Unit\n${stock.itemId},${stock.unit}`),
  ),
  importCustomers: inBrand(
    'customers.add',
    withFile(brand, () => 'Name,Email\nImported Ana,imported@example.com'),
  ),
  exportSales: exporting('reports.read', overYear),
  exportOrders: exporting('orders.read', overYear),
  exportPayments: exporting('orders.read', overYear),
  exportCash: exporting('cash.read', overYear),
  exportHours: exporting('shifts.read', overYear),
  exportProducts: exporting('catalog.read', store),
  exportStock: exporting('stock.read', store),
  exportCustomers: exporting('customers.read', store),
};
