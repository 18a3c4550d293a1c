import { z } from 'zod';
import { protectedField } from '../access/protected-fields';
import { day, id } from '../contract/fields';
import { pageOf, paging } from '../contract/lists';
import { route } from '../contract/route';
import { cashKinds } from '../payments/cash';
import { units } from '../stock/contract';

export const activityKinds = [
  'refund',
  'cancellation',
  'void',
  'discount',
  'backdated_sale',
  'pay_out',
  'float',
  'drawer_difference',
  'waste',
  'correction',
  'count_difference',
  'price_change',
  'point_adjustment',
] as const;
export type ActivityKind = (typeof activityKinds)[number];

const activityRow = z.object({
  id: z.string(),
  kind: z.enum(activityKinds),
  at: z.string(),
  /** Null for prices and points, which all the stores share. */
  storeId: z.string().nullable(),
  memberId: z.string().nullable(),
  userName: z.string().nullable(),
  recordType: z.enum(['order', 'cash_entry', 'drawer_close', 'stock_item', 'purchase_order', 'product', 'customer']),
  /** Null for a customer who is erased, or whom the caller may not look up. */
  recordId: z.string().nullable(),
  orderNumber: z.number().nullable(),
  cashKind: z.enum(cashKinds).nullable(),
  /** The item's or product's. */
  name: z.string().nullable(),
  unit: z.enum(units).nullable(),
  amountMinor: z.number().nullable(),
  newAmountMinor: z.number().nullable(),
  qty: z.number().nullable(),
  costMinor: protectedField('costs.read', z.number().nullable()),
  datedAt: z.string().nullable(),
  note: z.string(),
});
export type ActivityRow = z.output<typeof activityRow>;

const ofBrand = { method: 'GET', record: 'brands', access: 'activity.read' } as const;

export const activityRoutes = {
  listActivity: route({
    summary: 'List refunds, voids, discounts and other changes with their authors, newest first',
    path: '/brands/:id/activity',
    ...ofBrand,
    input: z.strictObject({
      ...paging,
      storeId: id.optional(),
      memberId: id.optional(),
      kind: z.enum(activityKinds).optional(),
      from: day.optional(),
      to: day.optional(),
    }),
    output: pageOf(activityRow),
  }),
  listActivityAuthors: route({
    summary: 'List the people and tills that the activity list names',
    path: '/brands/:id/activity-authors',
    ...ofBrand,
    input: z.strictObject(paging),
    output: pageOf(z.object({ id: z.string(), name: z.string().nullable() })),
  }),
};
