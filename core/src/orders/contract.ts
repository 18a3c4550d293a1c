import { z } from 'zod';
import { resource } from '../contract/crud';
import { amount, clearable, day, flag, id, instant, note, searchText, text } from '../contract/fields';
import { limits } from '../contract/limits';
import { pageOf, storeList } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { voidableFields, voidReason } from '../payments/voids';
import { orderStatus } from './flow';

export const channels = ['in_store', 'online'] as const;

const order = z.object({
  id: z.string(),
  storeId: z.string(),
  number: z.number(),
  channel: z.enum(channels),
  status: z.string(),
  customerId: z.string().nullable(),
  customerName: z.string().nullable(),
  employeeId: z.string().nullable(),
  subtotalMinor: z.number(),
  taxMinor: z.number(),
  totalMinor: z.number(),
  paidMinor: z.number(),
  refundedMinor: z.number(),
  createdAt: z.string(),
  externalPaymentRef: z.string().nullable(),
});
export type Order = z.output<typeof order>;

const orderLine = z.object({
  id: z.string(),
  productId: z.string(),
  name: z.string(),
  qty: z.number(),
  refundedQty: z.number(),
  unitPriceMinor: z.number(),
  unitDiscountMinor: z.number(),
  taxRatePct: z.number(),
  /** After the discount and before tax. */
  totalMinor: z.number(),
  /** The line's share of the order's tax. */
  taxMinor: z.number(),
  addonOptionIds: z.array(z.string()),
  addons: z.array(z.object({ id: z.string(), name: z.string(), priceDeltaMinor: z.number() })),
});
export type OrderLine = z.output<typeof orderLine>;
const authorAndReason = { userName: z.string().nullable(), reason: z.string().nullable() };

const payment = z.object({
  id: z.string(),
  methodId: z.string(),
  methodName: z.string(),
  amountMinor: z.number(),
  kind: z.enum(['payment', 'refund']),
  at: z.string(),
  ...authorAndReason,
  ...voidableFields,
});
export type OrderPayment = z.output<typeof payment>;
const fullOrder = order.extend({
  flow: z.array(z.string()),
  employeeName: z.string().nullable(),
  /** What an online customer typed. */
  contact: z.object({ name: z.string(), phone: z.string().nullable(), email: z.string().nullable() }).nullable(),
  lines: z.array(orderLine),
  payments: z.array(payment),
  history: z.array(z.object({ status: z.string(), at: z.string(), ...authorAndReason })),
});
export type FullOrder = z.output<typeof fullOrder>;

const lineQuantity = z.int().min(1).max(limits.lineQuantity);
export const orderedLine = z.strictObject({
  productId: id,
  qty: lineQuantity,
  addonOptionIds: z.array(id).max(200).optional(),
});
const reason = clearable(note);

const paymentFields = z.strictObject({ methodId: id, amountMinor: amount.positive().optional(), reason });
export type WantedPayment = z.output<typeof paymentFields>;

const sale = z
  .strictObject({
    storeId: id,
    lines: z
      .array(orderedLine.extend({ unitPriceMinor: amount.optional(), unitDiscountMinor: amount.optional() }))
      .min(1)
      .max(limits.orderLines),
    payments: z
      .array(paymentFields)
      .max(20)
      .refine(
        (payments) => payments.filter(({ amountMinor }) => amountMinor === undefined).length <= 1,
        problem({ en: 'Only one payment can be for the rest', es: 'Solo un pago puede ser por el resto' }),
      )
      .optional(),
    customerId: id.nullish(),
    employeeId: id.nullish(),
    externalPaymentRef: clearable(text(200)),
    complete: z.boolean().optional(),
    createdAt: instant.optional(),
    /** The total that the seller saw. The sale is refused if it would cost anything else. */
    expectedTotalMinor: amount.optional(),
  })
  .superRefine(({ lines, createdAt }, context) => {
    const index = lines.findIndex((line) => line.unitPriceMinor !== undefined);
    if (index >= 0 && createdAt === undefined)
      context.addIssue({
        code: 'custom',
        ...problem(
          {
            en: 'Only a sale with createdAt can state its price',
            es: 'Solo una venta con createdAt puede indicar su precio',
          },
          `lines.${index}.unitPriceMinor`,
        ),
      });
  });
export type NewSale = z.output<typeof sale>;

const refund = z
  .strictObject({
    lines: z
      .array(z.strictObject({ lineId: id, qty: lineQuantity }))
      .min(1)
      .max(limits.orderLines)
      .optional(),
    amountMinor: amount.positive().optional(),
    methodId: id.optional(),
    restock: z.boolean().optional(),
    reason,
  })
  .refine(
    ({ lines, amountMinor }) => lines === undefined || amountMinor === undefined,
    problem({ en: 'Refund either lines or an amount', es: 'Reembolsa líneas o un importe, no ambos' }, 'amountMinor'),
  );
export type WantedRefund = z.output<typeof refund>;

const paymentVoid = z.strictObject({
  reason: voidReason,
  methodId: id.optional(),
  amountMinor: amount.positive().optional(),
});
export type WantedVoid = z.output<typeof paymentVoid>;

const orders = resource({
  noun: 'order',
  path: '/orders',
  record: 'orders',
  entity: fullOrder,
  read: 'orders.read',
  write: 'orders.sell',
});
const filters = {
  channel: z.enum(channels).optional(),
  status: orderStatus.optional(),
  from: day.optional(),
  to: day.optional(),
  customerId: id.optional(),
  q: searchText,
  unpaid: flag.optional(),
  refunded: flag.optional(),
};

export const ordersRoutes = {
  listOrders: route({ ...orders.list(storeList(filters)), output: pageOf(order) }),
  getOrder: orders.get,
  createOrder: route({
    ...orders.create(sale),
    furtherRights: ({ createdAt, lines }: NewSale) => [
      createdAt !== undefined && 'orders.backdate',
      lines.some((line) => line.unitDiscountMinor) && 'orders.discount',
    ],
  }),
  advanceOrder: orders.action(
    'advance',
    'Move an order to its next step',
    z.strictObject({ from: orderStatus.optional() }),
  ),
  payOrder: orders.action('payments', 'Take a payment', paymentFields),
  refundOrder: route({
    ...orders.action('refund', 'Refund everything, chosen lines or an amount', refund),
    access: 'orders.refund',
  }),
  cancelOrder: route({
    ...orders.action('cancel', 'Cancel an order', z.strictObject({ reason })),
    access: 'orders.refund',
  }),
  voidPayment: route({
    summary: 'Void a payment, and record the one that was meant. Answers with its order',
    method: 'POST',
    path: '/payments/:id/void',
    record: 'payments',
    access: 'orders.refund',
    input: paymentVoid,
    output: fullOrder,
  }),
};
