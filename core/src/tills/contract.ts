import { z } from 'zod';
import { resource } from '../contract/crud';
import { id, name, nothing } from '../contract/fields';
import { storeList } from '../contract/lists';
import { route } from '../contract/route';

const till = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  mayRefund: z.boolean(),
  /** The membership of the owner who made or last rekeyed it. The key ends with their ownership. */
  keyedBy: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
  revokedAt: z.string().nullable(),
});
export type Till = z.output<typeof till>;

// A repeat under an idempotency key has no key, since only its hash is kept.
const keyedTill = till.extend({ key: z.string().optional() });
export type KeyedTill = z.output<typeof keyedTill>;

const tills = resource({
  noun: 'till',
  path: '/tills',
  record: 'tills',
  entity: till,
  read: 'tills.manage',
  write: 'tills.manage',
});

export const tillsRoutes = {
  listTills: tills.list(storeList({ keyedBy: id.optional() })),
  createTill: route({
    ...tills.create(z.strictObject({ storeId: id, name, mayRefund: z.boolean().optional() })),
    output: keyedTill,
    changesAccess: true,
  }),
  rekeyTill: route({
    ...tills.action('rekey', 'Make a new key and end the old one', nothing),
    output: keyedTill,
    changesAccess: true,
  }),
  revokeTill: route({
    ...tills.action('revoke', 'End a till’s key', nothing),
    changesAccess: true,
    openWhenShut: true,
  }),
  getOwnTill: route({
    summary: 'Read the calling till’s brand, store and employees',
    method: 'GET',
    path: '/till',
    access: 'till',
    input: nothing,
    output: till.pick({ id: true, name: true, mayRefund: true, storeId: true }).extend({
      brandId: z.string(),
      brand: z.object({ id: z.string(), name: z.string(), currency: z.string(), timezone: z.string() }),
      store: z.object({
        id: z.string(),
        name: z.string(),
        address: z.string(),
        receiptFooter: z.string(),
        orderFlow: z.array(z.string()),
      }),
      employees: z.array(z.object({ id: z.string(), name: z.string().nullable() })),
    }),
  }),
};
