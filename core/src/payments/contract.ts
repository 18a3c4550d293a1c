import { z } from 'zod';
import { resource } from '../contract/crud';
import { amount, id, name, note } from '../contract/fields';
import { pageOf, storeList } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { cashKinds, manualCashKinds } from './cash';

export const paymentMethodTypes = ['cash', 'card_terminal', 'online_card', 'other'] as const;

const paymentMethod = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  type: z.enum(paymentMethodTypes),
  enabled: z.boolean(),
  used: z.boolean(),
});
export type PaymentMethod = z.output<typeof paymentMethod>;
const paymentMethodFields = z.strictObject({ name, type: z.enum(paymentMethodTypes), enabled: z.boolean().optional() });

const cashEntry = z.object({
  id: z.string(),
  storeId: z.string(),
  kind: z.enum(cashKinds),
  amountMinor: z.number(),
  note: z.string(),
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  at: z.string(),
});
export type CashEntry = z.output<typeof cashEntry>;

const methods = resource({
  noun: 'payment method',
  path: '/payment-methods',
  record: 'payment_methods',
  entity: paymentMethod,
  read: 'orders.read',
  write: 'paymentMethods.edit',
});
const cashEntries = { path: '/cash-entries', access: 'cash.manage' } as const;

export const paymentsRoutes = {
  listPaymentMethods: methods.list(storeList({})),
  getPaymentMethod: methods.get,
  createPaymentMethod: methods.create(paymentMethodFields.extend({ storeId: id })),
  updatePaymentMethod: methods.update(paymentMethodFields.partial()),
  deletePaymentMethod: methods.remove,
  listCashEntries: route({
    summary: 'List cash entries, newest first',
    method: 'GET',
    ...cashEntries,
    access: 'cash.read',
    input: storeList({}),
    output: pageOf(cashEntry),
  }),
  createCashEntry: route({
    summary: 'Record an opening float, a pay-in or a pay-out',
    method: 'POST',
    ...cashEntries,
    input: z
      .strictObject({ storeId: id, kind: z.enum(manualCashKinds), amountMinor: amount, note: note.optional() })
      .refine(
        (entry) => entry.kind === 'float' || entry.amountMinor > 0,
        problem({ en: 'Must be more than 0', es: 'Debe ser mayor que 0' }, 'amountMinor'),
      ),
    output: cashEntry,
    creates: true,
  }),
};
