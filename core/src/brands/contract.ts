import { z } from 'zod';
import { protectedField } from '../access/protected-fields';
import { resource } from '../contract/crud';
import { flag, id, name, note, percentage, searchText } from '../contract/fields';
import { brandList, pageOf, paging } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { isCurrency, isCurrentMoney } from '../money/currency';
import { orderFlow } from '../orders/flow';
import { isTimezone } from '../time/days';
import { brandsErrors } from './errors';

export const brandEntity = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timezone: z.string(),
  ownerId: z.string(),
  createdAt: z.string(),
});
export type Brand = z.output<typeof brandEntity>;

const currencyWhere = (isTaken: (code: string) => boolean) =>
  z.string().trim().toUpperCase().refine(isTaken, problem(brandsErrors.currency_not_current));

const brandFields = z.strictObject({
  name,
  currency: currencyWhere(isCurrentMoney),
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
  updateBrand: route({
    ...brands.update(brandFields.extend({ currency: currencyWhere(isCurrency) }).partial()),
    changesAccess: true,
  }),
  deleteBrand: route({
    ...brands.remove,
    summary: 'Delete a brand that has no orders and no other member',
    changesAccess: true,
  }),
  listStores: stores.list(brandList({ q: searchText, archived: z.union([flag, z.literal('any')]).optional() })),
  getStore: stores.get,
  createStore: stores.create(storeFields.extend({ brandId: id, copyFromStoreId: id.nullish() })),
  // Exclusive, so that shutting a store waits for the writes in flight.
  updateStore: route({
    ...stores.update(
      storeFields
        .extend({ orderFlow, receiptFooter: note, defaultTaxRatePct: percentage, archived: z.boolean() })
        .partial(),
    ),
    changesAccess: true,
    openWhenShut: true,
  }),
};
