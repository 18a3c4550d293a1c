import Big from 'big.js';
import type { OrderLine } from './contract';
import { partOfLine } from './pricing';
import type { LineUnits } from './refunds';
import { inProportion, inProportionUpTo, sumOf } from './shares';

/** The part of an amount that falls under one tax rate. */
export interface RateShare {
  ratePct: number;
  netMinor: number;
  taxMinor: number;
}

/** What one refund or cancellation takes out of an order's value. */
export interface TakeBack {
  amountMinor: number;
  rates: RateShare[];
  products: { productId: string; qty: number; totalMinor: number }[];
}

type TaxedLine = Pick<OrderLine, 'id' | 'productId' | 'qty' | 'totalMinor' | 'taxRatePct' | 'taxMinor'>;

/** What earlier take-backs have left of a rate, and the net of its units that now come back. */
type RateLeft = RateShare & { returnedMinor: number };

/** Units come out of their own rates, unless a refund of an amount has already had some of that. */
function shareByUnits(left: RateLeft[], amountMinor: number): RateShare[] | undefined {
  const returnedMinor = sumOf(left, (rate) => rate.returnedMinor);
  const taxMinor = amountMinor - returnedMinor;
  const fitsNet = returnedMinor > 0 && left.every((rate) => rate.returnedMinor <= rate.netMinor);
  if (!fitsNet || taxMinor < 0 || taxMinor > sumOf(left, (rate) => rate.taxMinor)) return undefined;
  const taxes = inProportionUpTo(
    taxMinor,
    left.map((rate) => Big(rate.returnedMinor).times(rate.ratePct)),
    left.map((rate) => rate.taxMinor),
  );
  return left.map(({ ratePct, returnedMinor: netMinor }, index) => ({
    ratePct,
    netMinor,
    taxMinor: taxes[index] ?? 0,
  }));
}

/** The rates of the units give what they still can, and the rest is spread over all that is left. */
function shareByValue(left: RateLeft[], amountMinor: number): RateShare[] {
  const shares = inProportionUpTo(
    amountMinor,
    left.map((rate) => Big(rate.ratePct).plus(100).times(rate.returnedMinor)),
    left.map((rate) => rate.netMinor + rate.taxMinor),
  );
  return left.map((rate, index) => {
    const [taxMinor = 0, netMinor = 0] = inProportion(shares[index] ?? 0, [rate.taxMinor, rate.netMinor]);
    return { ratePct: rate.ratePct, netMinor, taxMinor };
  });
}

/**
 * Shares an amount among an order's tax rates. No rate gives more net or tax than `earlier` take-backs left it, so the
 * one that empties the order leaves every rate at zero.
 */
export function takeBackOf(
  lines: readonly TaxedLine[],
  earlier: readonly RateShare[],
  { amountMinor, returned }: { amountMinor: number; returned: LineUnits },
): TakeBack {
  const parts = lines.filter(({ id }) => returned.has(id)).map((line) => partOfLine(line, returned.get(line.id) ?? 0));
  const percentages = [...new Set(lines.map((line) => line.taxRatePct))].sort((one, other) => one - other);
  const left = percentages.map((ratePct): RateLeft => {
    const hasRate = (line: TaxedLine) => line.taxRatePct === ratePct;
    const [sold, gone] = [lines.filter(hasRate), earlier.filter((share) => share.ratePct === ratePct)];
    return {
      ratePct,
      netMinor: sumOf(sold, (line) => line.totalMinor) - sumOf(gone, (share) => share.netMinor),
      taxMinor: sumOf(sold, (line) => line.taxMinor) - sumOf(gone, (share) => share.taxMinor),
      returnedMinor: sumOf(parts.filter(hasRate), (part) => part.totalMinor),
    };
  });
  return {
    amountMinor,
    rates: shareByUnits(left, amountMinor) ?? shareByValue(left, amountMinor),
    products: parts.map(({ productId, qty, totalMinor }) => ({ productId, qty, totalMinor })),
  };
}
