import { Refusal, routes } from '@backoffice/core';
import { sql } from 'kysely';
import { fetchPage } from '../../db/paging';
import type { Db } from '../../db/query-builder';
import { requireQuota } from '../../db/quotas';
import { notFound } from '../../db/rows';
import { asSystem } from '../../db/system';
import { handleSignedIn } from '../../http/handlers';
import { runOncePerKey } from '../../http/idempotency';
import { lockLivingUser } from '../accounts/users';
import { logAccess } from '../members/access-log';
import { memberSearchKey } from '../members/rows';
import { refuseUnknownTimezone } from './brands';

const brandsOf = (db: Db, userId: string) =>
  db
    .selectFrom('brands')
    .innerJoin('memberships', 'memberships.brandId', 'brands.id')
    .selectAll('brands')
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'active')
    .where('memberships.suspended', '=', false);

async function requireOwnerOrFirst(db: Db, userId: string): Promise<void> {
  // Two people must not both make the server's first brand.
  await sql`select pg_advisory_xact_lock(hashtextextended('first brand', 0))`.execute(db);
  if (await brandsOf(db, userId).where('memberships.role', '=', 'owner').limit(1).executeTakeFirst()) return;
  if (await db.selectFrom('brands').select('id').limit(1).executeTakeFirst())
    throw new Refusal('only_owners_add_brands');
}

export const ownBrandHandlers = [
  handleSignedIn(routes.listBrands, ({ services, caller }, page) =>
    asSystem(services.database, (db) =>
      fetchPage(brandsOf(db, caller.userId), page, { by: { 'brands.name': 'text', 'brands.id': 'uuid' } }),
    ),
  ),

  handleSignedIn(routes.createBrand, ({ services, caller, keyedWrite }, fields) =>
    asSystem(services.database, async (db) => {
      const now = services.now();
      const { id: userId, name, email } = await lockLivingUser(db, caller.userId);
      return runOncePerKey({ db, now, callerId: userId }, keyedWrite, {
        async run() {
          if (services.config.onlyOwnersAddBrands) await requireOwnerOrFirst(db, userId);
          await requireQuota(db, 'brands', userId);
          const brand = await db
            .insertInto('brands')
            .values({ ...fields, ownerId: userId, createdAt: now })
            .returningAll()
            .executeTakeFirstOrThrow()
            .catch(refuseUnknownTimezone);
          const owner = await db
            .insertInto('memberships')
            .values({
              brandId: brand.id,
              userId,
              name,
              email,
              searchKey: memberSearchKey(name, email),
              role: 'owner',
              storeIds: [],
              status: 'active',
              ownerSince: now,
            })
            .returningAll()
            .executeTakeFirstOrThrow();
          await logAccess({ db, now, brandId: brand.id, actorId: owner.id }, 'created', owner.id, null, owner);
          return brand;
        },
        replay: (id) => brandsOf(db, userId).where('brands.id', '=', id).executeTakeFirstOrThrow(notFound),
      });
    }),
  ),
];
