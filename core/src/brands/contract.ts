import { z } from 'zod';
import { protectedField } from '../access/protected-fields';
import { resource } from '../contract/crud';
import { id, name, note, percentage, searchText } from '../contract/fields';
import { brandList, pageOf, paging } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { isCurrency } from '../money/currency';
import { orderFlow } from '../orders/flow';
import { isTimezone } from '../time/days';

export const brandEntity = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timezone: z.string(),
  ownerId: z.string(),
  createdAt: z.string(),
});
export type Brand = z.output<typeof brandEntity>;

const brandFields = z.strictObject({
  name,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      isCurrency,
      problem({ en: 'Choose an ISO 4217 currency, like USD', es: 'Elige una moneda ISO 4217, como USD' }),
    ),
  timezone: z
    .string()
    .trim()
    .max(64)
    .refine(
      isTimezone,
      problem({ en: 'Choose a timezone, like America/New_York', es: 'Elige una zona horaria, como America/Bogota' }),
    ),
});

const store = z.object({
  id: z.string(),
  brandId: z.string(),
  name: z.string(),
  address: z.string(),
  onlineOrdering: z.boolean(),
  publicSlug: z.string(),
  menuUrl: z.string(),
  orderFlow: z.array(z.string()),
  receiptFooter: z.string(),
  /** Shut: it keeps its history, and takes no write. */
  archived: z.boolean(),
  defaultTaxRatePct: protectedField('catalog.edit', z.number()),
});
export type Store = z.output<typeof store>;

const storeFields = z.strictObject({ name, address: note.optional(), onlineOrdering: z.boolean().optional() });

const brands = resource({
  noun: 'brand',
  path: '/brands',
  record: 'brands',
  entity: brandEntity,
  read: 'brand.read',
  write: 'brand.edit',
});
const stores = resource({
  noun: 'store',
  path: '/stores',
  record: 'stores',
  entity: store,
  read: 'brand.read',
  write: 'brand.edit',
});

export const brandsRoutes = {
  listBrands: route({
    summary: 'List the caller’s brands',
    method: 'GET',
    path: '/brands',
    access: 'signedIn',
    input: z.strictObject(paging),
    output: pageOf(brandEntity),
  }),
  createBrand: route({
    summary: 'Create a brand, owned by the caller',
    method: 'POST',
    path: '/brands',
    access: 'signedIn',
    input: brandFields,
    output: brandEntity,
    creates: true,
  }),
  getBrand: brands.get,
  // Exclusive, so that no write is priced or dated under a currency or timezone that is changing.
  updateBrand: route({ ...brands.update(brandFields.partial()), changesAccess: true }),
  listStores: stores.list(brandList({ q: searchText })),
  getStore: stores.get,
  createStore: stores.create(storeFields.extend({ brandId: id })),
  updateStore: route({
    ...stores.update(storeFields.extend({ orderFlow, receiptFooter: note, defaultTaxRatePct: percentage }).partial()),
    openWhenShut: true,
  }),
};
