import { z } from 'zod';
import { resource } from '../contract/crud';
import { amount, day, id, name, note } from '../contract/fields';
import { pageOf, storeList } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { cashKinds, isValidCashAmount, manualCashKinds } from './cash';
import { voidableFields, voidReason } from './voids';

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
  ...voidableFields,
});
export type CashEntry = z.output<typeof cashEntry>;

const drawerClose = z.object({
  id: z.string(),
  storeId: z.string(),
  expectedMinor: z.number(),
  countedMinor: z.number(),
  differenceMinor: z.number(),
  /** What later voids and late sales have added to the difference. */
  revisedByMinor: z.number(),
  leftMinor: z.number(),
  note: z.string(),
  userName: z.string().nullable(),
  at: z.string(),
});
export type DrawerClose = z.output<typeof drawerClose>;

const newCashEntry = z
  .strictObject({ storeId: id, kind: z.enum(manualCashKinds), amountMinor: amount, note: note.optional() })
  .refine(isValidCashAmount, problem({ en: 'Must be more than 0', es: 'Debe ser mayor que 0' }, 'amountMinor'));

const newDrawerClose = z
  .strictObject({ storeId: id, countedMinor: amount, leftMinor: amount.optional(), note: note.optional() })
  .refine(
    ({ countedMinor, leftMinor = 0 }) => leftMinor <= countedMinor,
    problem({ en: 'Cannot be more than was counted', es: 'No puede ser más de lo contado' }, 'leftMinor'),
  );

const methods = resource({
  noun: 'payment method',
  path: '/payment-methods',
  record: 'payment_methods',
  entity: paymentMethod,
  read: 'orders.read',
  write: 'paymentMethods.edit',
});
const cashRights = { read: 'cash.read', write: 'cash.manage' } as const;
const cashEntries = resource({
  noun: 'cash entry',
  path: '/cash-entries',
  record: 'cash_entries',
  entity: cashEntry,
  ...cashRights,
});
const byDay = storeList({ from: day.optional(), to: day.optional() });

export const paymentsRoutes = {
  listPaymentMethods: methods.list(storeList({})),
  getPaymentMethod: methods.get,
  createPaymentMethod: methods.create(paymentMethodFields.extend({ storeId: id })),
  updatePaymentMethod: methods.update(paymentMethodFields.partial()),
  deletePaymentMethod: methods.remove,
  listCashEntries: route({ ...cashEntries.list(byDay), summary: 'List cash entries, newest first' }),
  getCashEntry: cashEntries.get,
  createCashEntry: route({
    ...cashEntries.create(newCashEntry),
    summary: 'Record an opening float, a pay-in or a pay-out',
  }),
  voidCashEntry: cashEntries.action(
    'void',
    'Void a float, pay-in or pay-out, and record the amount that was meant',
    z.strictObject({ reason: voidReason, amountMinor: amount.optional() }),
  ),
  listDrawerCloses: route({
    summary: 'List drawer closes, newest first',
    method: 'GET',
    path: '/drawer-closes',
    access: cashRights.read,
    input: byDay,
    output: pageOf(drawerClose),
  }),
  closeDrawer: route({
    summary: 'Count the drawer, and compare it with what it should hold',
    method: 'POST',
    path: '/drawer-closes',
    access: cashRights.write,
    input: newDrawerClose,
    output: drawerClose,
    creates: true,
  }),
};
