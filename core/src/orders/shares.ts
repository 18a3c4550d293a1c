import Big from 'big.js';

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/** Whole parts of an exact running total. The total is what is rounded, half up, so the parts add up to it. */
export function roundedParts(exactParts: readonly Big[], scale = (soFar: Big) => soFar): number[] {
  let [soFar, given] = [Big(0), 0];
  return exactParts.map((part) => {
    const before = given;
    soFar = soFar.plus(part);
    given = scale(soFar).round(0, Big.roundHalfUp).toNumber();
    return given - before;
  });
}

/** Shares an amount out in proportion to some weights. If they are all zero, so are the shares. */
export function inProportion(amount: number, weights: readonly Big.BigSource[]): number[] {
  const parts = weights.map((weight) => Big(weight));
  const whole = parts.reduce((sum, part) => sum.plus(part), Big(0));
  return roundedParts(parts, (soFar) => (whole.eq(0) ? whole : soFar.times(amount).div(whole)));
}

/** The same, with no share above its ceiling. What does not fit goes to the shares that have room. */
export function inProportionUpTo(amount: number, weights: readonly Big.BigSource[], ceilings: readonly number[]) {
  const wanted = inProportion(amount, weights);
  const room = ceilings.map((ceiling, index) => Math.max(0, ceiling - (wanted[index] ?? 0)));
  const fitted = ceilings.map((ceiling, index) => ceiling - (room[index] ?? 0));
  const spilled = inProportion(amount - sumOf(fitted, Number), room);
  return fitted.map((share, index) => share + (spilled[index] ?? 0));
}
