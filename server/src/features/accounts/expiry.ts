import { asSystemJob } from '../../db/system';
import { IDEMPOTENCY_DAYS } from '../../http/idempotency';
import type { Services } from '../../services';

export const IDLE_SIGN_IN_DAYS = 30;

export const daysAfter = (instant: string, days: number): string =>
  new Date(Date.parse(instant) + days * 86_400_000).toISOString();
export const daysBefore = (instant: string, days: number): string => daysAfter(instant, -days);

export async function forgetExpired({ database, now }: Services): Promise<void> {
  await asSystemJob(database, async (db) => {
    await db.deleteFrom('attempts').where('resetsAt', '<', now()).execute();
    await db.deleteFrom('passwordResets').where('expiresAt', '<', now()).execute();
    await db.deleteFrom('signIns').where('refreshedAt', '<', daysBefore(now(), IDLE_SIGN_IN_DAYS)).execute();
    await db.deleteFrom('assignments').where('endsAt', '<', daysBefore(now(), 1)).execute();
    await db.deleteFrom('idempotencyKeys').where('createdAt', '<', daysBefore(now(), IDEMPOTENCY_DAYS)).execute();
  });
}
