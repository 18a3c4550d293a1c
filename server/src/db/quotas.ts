import { quotas, Refusal, type ErrorBody, type Language, type Quota } from '@backoffice/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './query-builder';

const counted: Record<Quota, (holderId: string, now: string) => RawBuilder<unknown>> = {
  brands: (userId) => sql`brands where owner_id = ${userId}`,
  stores: (brandId) => sql`stores where brand_id = ${brandId}`,
  products: (brandId) => sql`products where brand_id = ${brandId}`,
  invitations: (brandId) => sql`memberships where brand_id = ${brandId} and status = 'invited'`,
  photos: (brandId) => sql`photos where brand_id = ${brandId}`,
  roles: (brandId) => sql`roles where brand_id = ${brandId}`,
  assignments: (memberId, now) => sql`assignments where member_id = ${memberId} and (ends_at > ${now}) is not false`,
  tills: (storeId) => sql`tills where store_id = ${storeId} and revoked_at is null`,
};

const aboutQuota = (quota: Quota, language: Language) => ({
  details: { quota, limit: quotas[quota].limit, what: quotas[quota][language] },
});

class QuotaReached extends Refusal {
  constructor(readonly quota: Quota) {
    super('quota_reached', aboutQuota(quota, 'en'));
  }

  override bodyIn(language: Language): ErrorBody {
    return new Refusal(this.code, aboutQuota(this.quota, language)).bodyIn(language);
  }
}

/**
 * Refuses unless the holder has room for `adding` more. Call it before the insert, in its
 * transaction. Only adding is ever refused, so what is stored above a quota stays usable.
 */
export async function requireQuota(
  db: Db,
  quota: Quota,
  holderId: string,
  adding = 1,
  now = new Date().toISOString(),
): Promise<void> {
  if (adding === 0) return;
  // Additions take turns, and each counts in a later statement than its lock, so that it sees the one before.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${quota} ${holderId}`}, 0))`.execute(db);
  const { rows } = await sql`
    select from ${counted[quota](holderId, now)} having count(*) > ${quotas[quota].limit - adding}`.execute(db);
  if (rows.length > 0) throw new QuotaReached(quota);
}
