import { field, fold, limits, type Item } from '@backoffice/core';
import Big from 'big.js';
import { z } from 'zod';
import { tidy, type Column } from './columns';
import type { ItemField } from './headings';
import type { Purpose } from './item-file';
import { yesOrNo, type Row } from './row';
import type { Entry } from './sheet';

export interface TaxColumn extends Column {
  ratePct: number;
}

interface ItemLayout {
  purpose: Purpose;
  isOtherSystem: boolean;
  /** A column of yes and no for each tax, and for each set of modifiers. */
  taxes: TaxColumn[];
  modifiers: Column[];
}

export interface StockFigures {
  unit?: Item['unit'];
  costPer?: number;
  onHand?: number;
  reorderLevel?: number;
  avgUnitCostMinor?: number;
}

/** What a row says. What it does not say is undefined. */
export interface ItemEntry extends Entry<ItemField> {
  id?: string;
  sku?: string;
  name?: string;
  /** Only on a row that tracks stock. */
  stock?: StockFigures;
  category?: string;
  priceMinor?: number;
  hasOpenPrice?: boolean;
  taxRatePct?: number;
  barcode?: string;
  onlineVisible?: boolean;
  active?: boolean;
}

type ItemRow = Row<ItemField>;

/** What a variant takes from the first row of its handle. */
const INHERITED = ['name', 'category', 'tax', 'tracksStock', 'online', 'status'] as const;
const VARIANT_FIELDS = ['variant', 'option1', 'option2', 'option3'] as const;
const NO_VARIANT = /^(regular|default title)?$/i;
const unitNames: Record<Item['unit'], RegExp> = {
  pcs: /^(pcs?|pieces?|each|ea|units?|u|uds?|unid|unidad(es)?|pzas?|pz|piezas?)$/,
  g: /^(g|grs?|grams?|gramos?)$/,
  kg: /^(kgs?|kilos?|kilograms?|kilogramos?)$/,
  ml: /^(ml|millilit(re|er)s?|mililitros?)$/,
  l: /^(l|lts?|lit(re|er)s?|litros?)$/,
};
const costBasis = z.literal([1, 1000]);

/** `name` and `ending` within the longest name, at the cost of the first. */
export function fitName(name: string, ending: string): string {
  if (name.length + ending.length <= limits.nameLength) return name + ending;
  const keptEnding = ending.slice(0, limits.nameLength / 2);
  return tidy(`${name.slice(0, limits.nameLength - keptEnding.length - 1).trimEnd()}…${keptEnding}`);
}

function nameOf(row: ItemRow, { isOtherSystem }: ItemLayout): string | undefined {
  const base = row.raw('name');
  const options = VARIANT_FIELDS.map((option) => row.raw(option)).filter((value) => !NO_VARIANT.test(value));
  if (!base || (options.length === 0 && !isOtherSystem)) return row.text('name');
  const ending = options.length > 0 ? ` – ${options.join(', ')}` : '';
  const name = isOtherSystem ? fitName(base, ending) : base + ending;
  if (name !== base + ending) row.remarks.note('name', 'name_shortened');
  return row.check('name', field.name, name);
}

function unitOf(row: ItemRow): Item['unit'] | undefined {
  const written = fold(row.raw('unit')).replace(/\.$/, '');
  const unit = (Object.keys(unitNames) as Item['unit'][]).find((candidate) => unitNames[candidate].test(written));
  return written && !unit ? row.remarks.problem('unit', 'unit_unknown') : unit;
}

function stockOf(row: ItemRow, { purpose, isOtherSystem }: ItemLayout): StockFigures | undefined {
  const level = row.raw('newOnHand') ? 'newOnHand' : 'onHand';
  // Shopify names the service that tracks a row, and Square turns tracking off with a quantity of "No".
  const tracker = row.raw('tracksStock');
  const isTracked = row.sheet.columns.tracksStock
    ? (yesOrNo(tracker) ?? tracker !== '')
    : (purpose === 'stock' && !isOtherSystem) || !/^(no)?$/i.test(row.raw(level));
  if (!isTracked) return undefined;
  return {
    // A sale takes one of a product's item, so that is always counted in pieces.
    ...(purpose === 'stock' && { unit: unitOf(row), costPer: row.quantity('costPer', costBasis, 0) }),
    onHand: row.quantity(level, field.signedQuantity),
    reorderLevel: row.quantity('reorderLevel', field.quantity),
    // Zero is an unknown cost.
    avgUnitCostMinor: row.money('cost') || undefined,
  };
}

function categoryOf(row: ItemRow): string | undefined {
  const isList = row.sheet.columns.token && /^categor(ies|ias)$/.test(fold(row.sheet.headingOf('category') ?? ''));
  if (!isList) return row.text('category');
  // Square lists an item's categories as "Bags (TOKEN), Sale\, spring".
  const [first] = row.raw('category').split(/(?<!\\),/, 1);
  const category = first?.replace(/ \([A-Z0-9]{24}\)$/, '').replaceAll('\\,', ',');
  return category ? row.check('category', field.name, category) : undefined;
}

function taxOf(row: ItemRow, taxes: TaxColumn[]): number | undefined {
  if (taxes.length > 0) {
    const sum = taxes.reduce((rate, tax) => (row.flag(tax) ? rate.plus(tax.ratePct) : rate), Big(0));
    return row.check('tax', field.percentage, sum.round(limits.quantityDecimals).toNumber());
  }
  const written = row.raw('tax');
  if (/^(exempt|exento)$/i.test(written)) return 0;
  const isTaxed = /\d/.test(written) ? undefined : yesOrNo(written);
  if (isTaxed !== undefined) return isTaxed ? undefined : 0;
  const rate = row.percentage('tax');
  if (!rate || rate >= 1 || `${row.sheet.headingOf('tax')}${written}`.includes('%')) return rate;
  return row.remarks.problem('tax', 'tax_ambiguous', { rate, scaled: Big(rate).times(100).toNumber() });
}

/** For sale unless any column says otherwise. A status may be anything in a person's own sheet. */
function isForSale(row: ItemRow): boolean | undefined {
  const isArchived = row.flag('archived');
  const answers = [
    ...(row.sheet.columns.forSale ?? []).map((column) => row.flag(column)),
    yesOrNo(row.raw('status')),
    isArchived === undefined ? undefined : !isArchived,
  ].filter((answer) => answer !== undefined);
  return answers.length > 0 ? answers.every(Boolean) : undefined;
}

function productOf(row: ItemRow, { taxes, modifiers }: ItemLayout): Partial<ItemEntry> {
  const price = row.raw('newPrice') ? 'newPrice' : 'price';
  const hasOpenPrice = row.raw(price).toLowerCase() === 'variable';
  const modifier = modifiers.find((column) => yesOrNo(row.raw(column)));
  if (hasOpenPrice) row.remarks.note(price, 'open_price');
  if (yesOrNo(row.raw('soldByWeight'))) row.remarks.note('soldByWeight', 'sold_by_weight');
  if (row.raw('component')) row.remarks.note('component', 'components');
  if (modifier) row.remarks.note(modifier, 'modifiers');
  return {
    category: categoryOf(row),
    hasOpenPrice,
    priceMinor: hasOpenPrice ? undefined : row.money(price),
    taxRatePct: taxOf(row, taxes),
    barcode: row.code('barcode'),
    onlineVisible: row.flag('online'),
    active: isForSale(row),
  };
}

export function itemReader(layout: ItemLayout): (row: ItemRow) => ItemEntry | undefined {
  const firstRows = new Map<string, ItemRow>();
  return (row) => {
    const handle = fold(row.raw('handle'));
    // A row that only adds an image or a component to the one above.
    const ownFields = ['name', 'sku', 'price', ...VARIANT_FIELDS] as const;
    if (row.sheet.columns.handle && !ownFields.some((own) => row.raw(own))) return undefined;
    const first = firstRows.get(handle);
    if (handle && !first) firstRows.set(handle, row);
    if (first) row.inherit(first, [...INHERITED, ...layout.taxes]);
    return {
      remarks: row.remarks,
      id: row.id('id'),
      name: nameOf(row, layout),
      sku: row.code('sku'),
      ...(layout.purpose === 'products' && productOf(row, layout)),
      stock: stockOf(row, layout),
    };
  };
}
