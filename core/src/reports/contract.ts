import { z } from 'zod';
import { protectedField } from '../access/protected-fields';
import { day, nothing } from '../contract/fields';
import { limits } from '../contract/limits';
import { pageOf, storeList, storeQuery } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { shiftEntity } from '../shifts/contract';
import type { Wording } from '../text/language';
import { isWithinReportLimit, type DayRange } from './ranges';

const summary = z.object({
  salesTotalMinor: protectedField('reports.read', z.number()),
  orderCount: protectedField('reports.read', z.number()),
  cashInDrawerMinor: protectedField('cash.read', z.number()),
  lowStockCount: protectedField('stock.read', z.number()),
  /** Changes when a level becomes low or recovers, in any store whose stock the caller may read. */
  lowStockStamp: z.number(),
  openPurchaseOrders: protectedField('purchasing.read', z.number()),
  unfinishedOrderCount: protectedField('orders.read', z.number()),
  /** The steps that those orders are at, which the store's flow may no longer have. */
  unfinishedStatuses: protectedField('orders.read', z.array(z.string())),
  nextShift: shiftEntity.nullable(),
});
export type Summary = z.output<typeof summary>;

const salesFigures = z.object({
  grossSalesMinor: z.number(),
  refundsMinor: z.number(),
  /** Gross less refunds, tax included. */
  salesTotalMinor: z.number(),
  taxMinor: z.number(),
  netSalesMinor: z.number(),
  discountsMinor: z.number(),
  orderCount: z.number(),
});
export type SalesFigures = z.output<typeof salesFigures>;

const overShortMinor = protectedField('cash.read', z.number());

const report = salesFigures.extend({
  byTaxRate: z.array(z.object({ ratePct: z.number(), netMinor: z.number(), taxMinor: z.number() })),
  /** Only in a report over several stores. */
  byStore: z.array(salesFigures.extend({ storeId: z.string(), name: z.string(), overShortMinor })).optional(),
  salesByDay: z.array(z.object({ date: z.string(), totalMinor: z.number() })),
  byPaymentMethod: z.array(z.object({ name: z.string(), totalMinor: z.number() })),
  unpaidMinor: z.number(),
  topProducts: z.array(z.object({ productId: z.string(), name: z.string(), qty: z.number(), totalMinor: z.number() })),
  cashFlow: protectedField('cash.read', z.object({ inMinor: z.number(), outMinor: z.number(), netMinor: z.number() })),
  floatsMinor: protectedField('cash.read', z.number()),
  netWithoutFloatsMinor: protectedField('cash.read', z.number()),
  overShortMinor,
  inventoryValueMinor: protectedField('costs.read', z.number()),
  /** The stock items with something on hand that the inventory value leaves out, since their cost is unknown. */
  itemsWithoutCost: protectedField('costs.read', z.number()),
});
export type Report = z.output<typeof report>;

const performanceRow = z.object({
  /** Null on the row of sales that name no employee. */
  memberId: z.string().nullable(),
  name: z.string(),
  salesTotalMinor: z.number(),
  orderCount: z.number(),
  hours: z.number(),
});
export type PerformanceRow = z.output<typeof performanceRow>;
export const UNASSIGNED: Wording = { en: 'Unassigned', es: 'Sin asignar' };

const range = { from: day, to: day };
const backwards = problem(
  { en: 'The range cannot end before it starts', es: 'El periodo no puede terminar antes de empezar' },
  'to',
);
const tooLong = problem(
  {
    en: `A range can be at most ${limits.reportYears} years`,
    es: `Un periodo puede ser como máximo de ${limits.reportYears} años`,
  },
  'to',
);
const afterValidDates = { when: ({ issues }: z.core.ParsePayload) => issues.length === 0 };

const overRange = <Input extends z.ZodType<DayRange>>(input: Input): Input =>
  input
    .refine(({ from, to }) => from <= to, { ...backwards, ...afterValidDates })
    .refine(isWithinReportLimit, { ...tooLong, ...afterValidDates });

export const reportRange = overRange(z.strictObject(range));

const home = { method: 'GET', access: 'home.read', input: nothing, output: summary } as const;

export const reportsRoutes = {
  getStoreSummary: route({
    summary: 'Read the Home tiles of a store',
    path: '/stores/:id/summary',
    record: 'stores',
    ...home,
  }),
  getBrandSummary: route({
    summary: 'Read the Home tiles of all the caller’s stores',
    path: '/brands/:id/summary',
    record: 'brands',
    ...home,
  }),
  getReport: route({
    summary: 'Read sales, cash flow and inventory value',
    method: 'GET',
    path: '/reports',
    access: 'reports.read',
    input: overRange(storeQuery(range)),
    output: report,
  }),
  listPerformance: route({
    summary: 'List each employee’s sales and hours',
    method: 'GET',
    path: '/performance',
    access: 'reports.read',
    input: overRange(storeList(range)),
    output: pageOf(performanceRow),
  }),
};
