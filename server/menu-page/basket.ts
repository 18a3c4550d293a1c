import {
  checkAddonChoices,
  limits,
  MOST_ONLINE_ORDER_UNITS,
  priceLine,
  Refusal,
  totalsOf,
  unitsIn,
  type PricedLine,
  type SoldProduct,
} from '@backoffice/core';
import { menu, productsById, word } from './data';
import { state, update, type BasketLine } from './state';

/** The product as the server's own pricing takes it. The page knows nothing of stock. */
function productOf({ productId }: BasketLine): SoldProduct {
  const product = productsById.get(productId);
  if (!product) throw new Refusal('product_unavailable');
  if (product.soldOut) throw new Refusal('sold_out');
  const addonGroups = product.addonGroups.map((group, index) => ({
    ...group,
    id: String(index),
    options: group.options.map((option) => ({ ...option, itemId: null, qty: null })),
  }));
  return { ...product, addonGroups, itemId: null, recipe: [] };
}

export const priced = (line: BasketLine): PricedLine => priceLine(productOf(line), line, 'line');

export const basketTotals = () => totalsOf(state.lines.map(priced));

function refusalOf(check: () => unknown): string | undefined {
  try {
    check();
    return undefined;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.bodyIn(menu.language).error.message;
  }
}

/** Why the server would refuse these lines, if it would. */
export const problemWith = (lines: BasketLine[]): string | undefined =>
  refusalOf(() => {
    for (const line of lines) checkAddonChoices(productOf(line), line.addonOptionIds, 'line');
    totalsOf(lines.map(priced));
  });

const keyOf = (line: BasketLine) => [line.productId, ...[...line.addonOptionIds].sort()].join();

/** Adds `by` of a line, or takes some away. Returns why not, if it cannot. */
export function changeBasket(changed: BasketLine, by: number): string | undefined {
  const isSame = (line: BasketLine) => keyOf(line) === keyOf(changed);
  const lines = (state.lines.some(isSame) ? state.lines : [...state.lines, { ...changed, qty: 0 }])
    .map((line) => (isSame(line) ? { ...line, qty: line.qty + by } : line))
    .filter((line) => line.qty > 0);
  const most = { lines: limits.publicOrderLines, qty: limits.publicLineQuantity, units: MOST_ONLINE_ORDER_UNITS };
  if (lines.length > most.lines || lines.some(({ qty }) => qty > most.qty) || unitsIn(lines) > most.units)
    return word('basketFull', most);
  const problem = problemWith(lines);
  if (!problem) update({ lines });
  return problem;
}

/** A basket outlives the page, and the menu may have changed since. True if any line had to go. */
export function dropUnavailableLines(): boolean {
  const kept: BasketLine[] = [];
  for (const line of state.lines) if (!problemWith([...kept, line])) kept.push(line);
  const hasDropped = kept.length < state.lines.length;
  update({ lines: kept });
  return hasDropped;
}
