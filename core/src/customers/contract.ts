import { z } from 'zod';
import { protectedField } from '../access/protected-fields';
import { resource } from '../contract/crud';
import { clearable, email, id, name, note, phone, searchText } from '../contract/fields';
import { brandList, pageOf } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';

const customer = z.object({
  id: z.string(),
  brandId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  notes: z.string().nullable(),
  marketingConsent: z.boolean(),
  points: z.number(),
});
export type Customer = z.output<typeof customer>;
const pointAdjustment = z.object({
  id: z.string(),
  delta: z.number(),
  note: z.string(),
  userName: z.string().nullable(),
  at: z.string(),
});
const fullCustomer = customer.extend({
  totalSpendMinor: protectedField('customers.history', z.number()),
  visitCount: protectedField('customers.history', z.number()),
  latestAdjustments: protectedField('customers.edit', z.array(pointAdjustment)),
});
export type FullCustomer = z.output<typeof fullCustomer>;

const customerFields = z.strictObject({
  name,
  phone: clearable(phone),
  email: clearable(email),
  notes: clearable(note),
  marketingConsent: z.boolean().optional(),
});

const customers = resource({
  noun: 'customer',
  path: '/customers',
  record: 'customers',
  entity: fullCustomer,
  read: 'customers.read',
  write: 'customers.edit',
});

export const customersRoutes = {
  listCustomers: route({ ...customers.list(brandList({ q: searchText })), output: pageOf(customer) }),
  getCustomer: customers.get,
  createCustomer: route({ ...customers.create(customerFields.extend({ brandId: id })), access: 'customers.add' }),
  updateCustomer: customers.update(customerFields.partial()),
  eraseCustomer: route({ ...customers.remove, access: 'customers.erase' }),
  adjustPoints: customers.action(
    'points',
    'Adjust a customer’s points',
    z.strictObject({
      delta: z
        .int()
        .min(-1_000_000_000)
        .max(1_000_000_000)
        .refine((delta) => delta !== 0, problem({ en: 'Enter at least 1 point', es: 'Escribe al menos 1 punto' })),
      note: note.optional(),
    }),
  ),
};
