import type { z } from 'zod';
import type { Permission } from '../access/permissions';
import { day, flag } from '../contract/fields';
import { storeQuery } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';

/** Each export needs `data.export` and, in the same store, the right to read its data. */
export const exportRights = {
  sales: 'reports.read',
  orders: 'orders.read',
  payments: 'orders.read',
  cash: 'cash.read',
  hours: 'shifts.read',
  products: 'catalog.read',
  stock: 'stock.read',
  customers: 'customers.read',
} as const satisfies Record<string, Permission>;
export type ExportKind = keyof typeof exportRights;

/** `decimalComma` writes 3,50 between semicolons, as Excel expects where that is the custom. */
const format = { decimalComma: flag.default(false) };
const undated = storeQuery(format);
const dated = storeQuery({ ...format, from: day.optional(), to: day.optional() }).refine(
  ({ from, to }) => !from || !to || from <= to,
  problem({ en: 'The end cannot be before the start', es: 'El fin no puede ser anterior al inicio' }, 'to'),
);
export type ExportQuery = z.output<typeof dated>;

const exportOf = <Kind extends ExportKind, Input extends z.ZodType<object>>(kind: Kind, input: Input) =>
  route({
    summary: `Export ${kind} as CSV`,
    method: 'GET',
    path: `/exports/${kind}`,
    access: 'data.export',
    furtherRights: () => [exportRights[kind]],
    input,
    serves: 'text/csv; charset=utf-8',
  });

export const exportsRoutes = {
  exportSales: exportOf('sales', dated),
  exportOrders: exportOf('orders', dated),
  exportPayments: exportOf('payments', dated),
  exportCash: exportOf('cash', dated),
  exportHours: exportOf('hours', dated),
  exportProducts: exportOf('products', undated),
  exportStock: exportOf('stock', undated),
  exportCustomers: exportOf('customers', undated),
};
