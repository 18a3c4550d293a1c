import { Refusal } from '../refusal';

/** In all of a product's groups together. */
export const MOST_PRODUCT_OPTIONS = 200;

interface Priced {
  priceMinor: number;
  addonGroups: { minChoices: number; maxChoices: number; options: { priceDeltaMinor: number }[] }[];
}

const optionCount = ({ addonGroups }: Priced) => addonGroups.reduce((sum, { options }) => sum + options.length, 0);

/** What one unit costs with the cheapest choices that its groups allow. */
export const lowestUnitPrice = ({ priceMinor, addonGroups }: Priced): number =>
  addonGroups
    .flatMap(({ minChoices, maxChoices, options }) =>
      options
        .map(({ priceDeltaMinor }) => priceDeltaMinor)
        .sort((a, b) => a - b)
        .filter((delta, index) => index < (delta < 0 ? maxChoices : minChoices)),
    )
    .reduce((sum, delta) => sum + delta, priceMinor);

/** A product that was stored in breach of these rules can still be edited, as long as the breach does not grow. */
export function checkProductAddons(product: Priced, stored?: Priced): void {
  if (optionCount(product) > Math.max(MOST_PRODUCT_OPTIONS, stored ? optionCount(stored) : 0))
    throw new Refusal('too_many_options', { field: 'addonGroups', details: { limit: MOST_PRODUCT_OPTIONS } });
  if (lowestUnitPrice(product) < Math.min(0, stored ? lowestUnitPrice(stored) : 0))
    throw new Refusal('addons_below_zero', { field: 'priceMinor' });
}
