import { randomUUID } from 'node:crypto';
import { fold, errorTable, formatMoney, lowestUnitPrice, type ImportOptions, type Product } from '@backoffice/core';
import Big from 'big.js';
import { sql } from 'kysely';
import { isAnyOf } from '../../../db/filters';
import { caselessName } from '../../../db/unique-names';
import type { MemberContext } from '../../../http/context';
import { productAddonGroups } from '../../catalog/product-rows';
import { byId, indexBy, keysIn, matchRows, type Way } from '../matching';
import { willBeSaved, type Plan } from '../plan';
import type { ItemField } from '../reading/headings';
import type { ItemEntry } from '../reading/item-rows';
import { storeOf } from '../store';
import { saveProducts } from './save';
import { planTracking } from './tracking';

const OTHER_CATEGORY = { en: 'Other', es: 'Otros' };

interface Keyed {
  id?: string;
  sku?: string | null;
  name?: string;
}

const lacksSku = ({ sku }: Keyed) => !sku;
const byName = { field: 'name', index: indexBy(({ name }: Keyed) => name && caselessName(name)) } as const;
const ways: Way<Keyed, ItemField>[] = [
  byId,
  { field: 'sku', index: indexBy(({ sku }: Keyed) => sku && fold(sku)) },
  // A name matches only where the row or the product has no SKU.
  { ...byName, rows: lacksSku },
  { ...byName, rows: ({ sku }) => sku, records: lacksSku, allowsTwins: true },
];

/** A product's add-ons, only if one of them lowers its price. */
const discountingAddons = sql<Product['addonGroups'] | null>`case when exists (
  select from addon_groups g join addon_options o on o.group_id = g.id
  where g.product_id = products.id and o.price_delta_minor < 0 offset 0) then ${productAddonGroups} end`;

const candidatesFor = ({ db, brand }: MemberContext, entries: ItemEntry[], { dryRun }: ImportOptions) =>
  db
    .selectFrom('products')
    .select([
      'id',
      'name',
      'categoryId',
      'priceMinor',
      'taxRatePct',
      'sku',
      'barcode',
      'onlineVisible',
      'active',
      'itemId',
    ])
    .select([
      sql<string>`(select name from categories where id = category_id)`.as('category'),
      sql<boolean>`exists (select from recipe_lines where product_id = products.id offset 0)`.as('hasRecipe'),
      discountingAddons.as('addonGroups'),
    ])
    .where('brandId', '=', brand.id)
    .where(({ or }) =>
      or([
        isAnyOf('id', keysIn(entries.map(({ id }) => id))),
        isAnyOf(
          'skuKey',
          keysIn(
            entries.map(({ sku }) => sku),
            fold,
          ),
        ),
        isAnyOf(
          'nameKey',
          keysIn(
            entries.map(({ name }) => name),
            fold,
          ),
        ),
      ]),
    )
    .orderBy('id')
    .$if(!dryRun, (query) => query.forNoKeyUpdate())
    .execute();
type Stored = Awaited<ReturnType<typeof candidatesFor>>[number];

function withoutTax({ brand, language }: MemberContext, { remarks }: ItemEntry, grossMinor: number, ratePct: number) {
  const factor = Big(ratePct).div(100).plus(1);
  const net = Big(grossMinor).div(factor).round();
  const charged = net.times(factor).round().toNumber();
  if (charged !== grossMinor)
    remarks.note('price', 'price_inexact', { price: formatMoney(charged, brand.currency, language) });
  return net.toNumber();
}

/** What a row was matched by keeps its stored spelling. */
const unlessAlike = (written: string | undefined, stored: string | null | undefined) =>
  written && stored && caselessName(written) === caselessName(stored) ? stored : written;

interface Pricing {
  pricesIncludeTax: boolean;
  defaultTaxRatePct: number;
}

function stepOf(context: MemberContext, entry: ItemEntry, before: Stored | undefined, pricing: Pricing) {
  const { remarks, hasOpenPrice, priceMinor: price } = entry;
  if (!before && remarks.isSound) {
    if (!entry.name) remarks.problem('name', 'name_missing');
    else if (price === undefined && !hasOpenPrice) remarks.problem('price', 'price_missing');
  }
  const isNamedAnew = entry.id === before?.id || (entry.sku && before?.sku);
  const taxRatePct = entry.taxRatePct ?? before?.taxRatePct ?? pricing.defaultTaxRatePct;
  const priceMinor = price && pricing.pricesIncludeTax ? withoutTax(context, entry, price, taxRatePct) : price;
  const after = {
    name: (isNamedAnew ? entry.name : unlessAlike(entry.name, before?.name)) ?? before?.name ?? '',
    category: unlessAlike(entry.category, before?.category) ?? before?.category ?? OTHER_CATEGORY[context.language],
    priceMinor: priceMinor ?? before?.priceMinor ?? 0,
    taxRatePct,
    sku: unlessAlike(entry.sku, before?.sku) ?? before?.sku,
    barcode: entry.barcode ?? before?.barcode,
    onlineVisible: entry.onlineVisible ?? before?.onlineVisible ?? true,
    // An open price says nothing of a product that has since been given a price here.
    active: (hasOpenPrice ? undefined : entry.active) ?? before?.active ?? !hasOpenPrice,
  };
  const addonGroups = before?.addonGroups;
  if (addonGroups && after.priceMinor < before.priceMinor && lowestUnitPrice({ ...after, addonGroups }) < 0)
    remarks.problem('price', 'invalid', { reason: errorTable.negative_line[context.language] });
  return { id: before?.id ?? randomUUID(), remarks, name: after.name, before, after, stock: entry.stock };
}
export type ProductStep = ReturnType<typeof stepOf>;

export async function planProducts(
  context: MemberContext,
  entries: ItemEntry[],
  options: ImportOptions,
): Promise<Plan> {
  const store = await storeOf(context);
  const stored = await candidatesFor(context, entries, options);
  const matches = matchRows(entries, stored, ways);
  const pricing = { ...store, ...options };
  const products = entries.map((entry) => stepOf(context, entry, matches.get(entry), pricing));
  const steps = await planTracking(context, store.id, products, stored);
  return { steps, save: () => saveProducts(context, store.id, steps.filter(willBeSaved)) };
}
