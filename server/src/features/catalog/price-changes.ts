import type { Product } from '@backoffice/core';
import type { Deed } from '../activity/record';

const optionsOf = ({ addonGroups }: Product) => addonGroups.flatMap(({ options }) => options);

/** For the activity list: the product's price, and that of each option which it kept. */
export function priceChanges(before: Product, after: Product): Deed[] {
  const earlier = new Map(optionsOf(before).map(({ id, priceDeltaMinor }) => [id, priceDeltaMinor]));
  const ofOptions = optionsOf(after).map(({ id, name, priceDeltaMinor }) => ({
    amountMinor: earlier.get(id) ?? priceDeltaMinor,
    newAmountMinor: priceDeltaMinor,
    note: name,
  }));
  return [{ amountMinor: before.priceMinor, newAmountMinor: after.priceMinor }, ...ofOptions]
    .filter(({ amountMinor, newAmountMinor }) => amountMinor !== newAmountMinor)
    .map((change) => ({ ...change, kind: 'price_change', recordType: 'product', recordId: after.id }));
}
