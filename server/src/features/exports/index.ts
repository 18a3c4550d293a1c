import { routes } from '@backoffice/core';
import { handleExport } from './handler';
import { cash, hours, orders, payments, sales } from './history';
import { customers, products, stock } from './records';

export const exportsHandlers = [
  handleExport('sales', routes.exportSales, sales),
  handleExport('orders', routes.exportOrders, orders),
  handleExport('payments', routes.exportPayments, payments),
  handleExport('cash', routes.exportCash, cash),
  handleExport('hours', routes.exportHours, hours),
  handleExport('products', routes.exportProducts, products),
  handleExport('stock', routes.exportStock, stock),
  handleExport('customers', routes.exportCustomers, customers),
];
