import { sql } from 'kysely';

/** The new value of `customers.points` after a change. A balance stops at zero. */
export const pointsMovedBy = (delta: number) => sql<number>`greatest(0, points + ${delta})`;
