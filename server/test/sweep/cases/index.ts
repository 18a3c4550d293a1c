const areas = Object.values(import.meta.glob(['./*.ts', '!./shapes.ts'], { eager: true }));

export const memberCases = Object.assign({}, ...areas.map(({ cases }) => cases));

/** An area exports `furnish(place)` to put rows in the tables that the world leaves empty. */
export async function furnishEveryTable(place) {
  for (const { furnish } of areas) await furnish?.(place);
}
