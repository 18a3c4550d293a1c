import Big from 'big.js';
import type { Product } from '../catalog/contract';
import { limits } from '../contract/limits';
import { Refusal } from '../refusal';
import type { NewSale, OrderLine } from './contract';
import { roundedParts, sumOf } from './shares';

export type SoldProduct = Pick<
  Product,
  'id' | 'name' | 'priceMinor' | 'taxRatePct' | 'itemId' | 'recipe' | 'addonGroups'
>;
export type WantedLine = NewSale['lines'][number];
export type StockUse = Product['recipe'];
export type PricedLine = Omit<OrderLine, 'id' | 'refundedQty' | 'taxMinor'> & { stockPerUnit: StockUse };

export interface OrderTotals {
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

/** Refuses a choice that breaks a group's minimum or maximum. `field` names the line. */
export function checkAddonChoices(product: SoldProduct, optionIds: readonly string[], field: string): void {
  for (const { name: group, minChoices, maxChoices, options } of product.addonGroups) {
    const chosen = options.filter(({ id }) => optionIds.includes(id)).length;
    const about = (limit: number) => ({ field: `${field}.addonOptionIds`, details: { group, limit } });
    if (chosen < minChoices) throw new Refusal('too_few_addons', about(minChoices));
    if (chosen > maxChoices) throw new Refusal('too_many_addons', about(maxChoices));
  }
}

function chosenOptions(product: SoldProduct, optionIds: readonly string[], field: string) {
  const wanted = new Set(optionIds);
  if (wanted.size < optionIds.length) throw new Refusal('addon_repeated', { field });
  const chosen = product.addonGroups.flatMap(({ options }) => options.filter(({ id }) => wanted.has(id)));
  if (chosen.length < wanted.size) throw new Refusal('addon_of_another_product', { field });
  return chosen;
}

function boundedAmount(amount: Big, field: string): number {
  if (amount.gt(limits.amountMinor)) throw new Refusal('amount_too_large', { field });
  return amount.toNumber();
}

/** A line as it is sold: its name, price, rate and add-ons, and the stock that each unit takes. */
export function priceLine(product: SoldProduct, wanted: WantedLine, field: string): PricedLine {
  const { qty, unitPriceMinor = product.priceMinor, unitDiscountMinor = 0, addonOptionIds = [] } = wanted;
  const options = chosenOptions(product, addonOptionIds, `${field}.addonOptionIds`);
  const each = options.reduce((price, option) => price.plus(option.priceDeltaMinor), Big(unitPriceMinor));
  if (each.lt(0)) throw new Refusal('negative_line', { field: `${field}.addonOptionIds` });
  if (each.lt(unitDiscountMinor)) throw new Refusal('discount_too_large', { field: `${field}.unitDiscountMinor` });
  boundedAmount(Big(unitDiscountMinor).times(qty), `${field}.qty`);
  const ownStock =
    product.recipe.length === 0 && product.itemId ? [{ itemId: product.itemId, qty: 1 }] : product.recipe;
  return {
    productId: product.id,
    name: product.name,
    qty,
    unitPriceMinor,
    unitDiscountMinor,
    taxRatePct: product.taxRatePct,
    totalMinor: boundedAmount(each.minus(unitDiscountMinor).times(qty), `${field}.qty`),
    addonOptionIds: options.map(({ id }) => id),
    addons: options.map(({ id, name, priceDeltaMinor }) => ({ id, name, priceDeltaMinor })),
    stockPerUnit: [...ownStock, ...options.flatMap(({ itemId, qty }) => (itemId ? [{ itemId, qty: qty ?? 1 }] : []))],
  };
}

const percentOf = (amountMinor: number, percent: number): Big => Big(amountMinor).times(percent).times('0.01');

/** The discount that is a percentage of one unit's price with its add-ons. */
export const percentageDiscount = (unitMinor: number, percent: number): number =>
  percentOf(unitMinor, percent).round(0, Big.roundHalfUp).toNumber();

export const discountOf = (lines: readonly Pick<OrderLine, 'qty' | 'unitDiscountMinor'>[]): number =>
  sumOf(lines, (line) => line.qty * line.unitDiscountMinor);

/** Some of a line's units, at what was charged for them. */
export const partOfLine = <Line extends Pick<OrderLine, 'qty' | 'totalMinor'>>(line: Line, qty: number): Line => ({
  ...line,
  qty,
  totalMinor: (line.totalMinor / line.qty) * qty,
});

type TaxableLine = Pick<OrderLine, 'totalMinor' | 'taxRatePct'>;

const exactTax = (line: TaxableLine): Big => percentOf(line.totalMinor, line.taxRatePct);

/** Shares an order's tax among its lines. Lines of one rate go together, so each rate is less than one unit out. */
export function withTaxShares<Line extends TaxableLine>(lines: readonly Line[]): (Line & { taxMinor: number })[] {
  const byRate = [...lines].sort((one, other) => one.taxRatePct - other.taxRatePct);
  const shares = roundedParts(byRate.map(exactTax));
  return lines.map((line) => ({ ...line, taxMinor: shares[byRate.indexOf(line)] ?? 0 }));
}

/** Tax is the exact sum over the lines, each at its own rate, rounded half up once. */
export function totalsOf(lines: readonly TaxableLine[]): OrderTotals {
  const subtotal = lines.reduce((sum, line) => sum.plus(line.totalMinor), Big(0));
  const tax = lines.reduce((sum, line) => sum.plus(exactTax(line)), Big(0)).round(0, Big.roundHalfUp);
  return {
    subtotalMinor: subtotal.toNumber(),
    taxMinor: tax.toNumber(),
    totalMinor: boundedAmount(subtotal.plus(tax), 'lines'),
  };
}

/** The stock that `units` of a line use. Negative units take it, and positive ones return it. */
export const stockChangesFor = (stockPerUnit: StockUse, units: number): { itemId: string; delta: Big }[] =>
  stockPerUnit.map(({ itemId, qty }) => ({ itemId, delta: Big(qty).times(units) }));
