import { Refusal } from '../refusal';

const FAST_CLOCK_MS = 5 * 60_000;

/** When a sale happened. A till whose clock runs a little fast means now. */
export function timeOfSale(createdAt: string | undefined, now: string): string {
  if (createdAt === undefined) return now;
  if (Date.parse(createdAt) - Date.parse(now) > FAST_CLOCK_MS)
    throw new Refusal('sale_in_future', { field: 'createdAt' });
  return createdAt < now ? createdAt : now;
}
