import fc from 'fast-check';

/** Seeded choices, for a script whose steps depend on the server's answers. */
export function seededDice(seed) {
  const throws = fc.sample(fc.noBias(fc.nat(1_000_000)), { seed, numRuns: 20_000 });
  const roll = (sides) => throws.pop() % sides;
  return { roll, pick: (list) => list[roll(list.length)] };
}
