import { Access, isInvitationOpen, Refusal, routes, type Me } from '@backoffice/core';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compiledOnce } from '../../db/compiled-once';
import { hasChanges } from '../../db/rows';
import { readAsSystem } from '../../db/system';
import type { SignedInRequest } from '../../http/context';
import { handleSignedIn } from '../../http/handlers';
import { currentGrants, memberSearchKey, withGrants } from '../members/rows';
import { lockUser, userColumns } from './users';
import { writeAccount } from './writes';

/** One query, since every phone polls this. */
const readAccount = compiledOnce((db, { userId, now }: { userId: string; now: string }) => {
  const ofUser = db
    .selectFrom('memberships')
    .innerJoin('brands', 'brands.id', 'memberships.brandId')
    .select(['memberships.id', 'brandId', 'brands.name as brandName', 'currency', 'timezone'])
    .select(['status', 'suspended', 'expiresAt', 'hiddenFromInvitee', currentGrants(now)])
    .select(
      sql<string[]>`array(select id from stores where brand_id = brands.id and archived order by id)`.as(
        'shutStoreIds',
      ),
    )
    .whereRef('memberships.email', '=', sql.ref('users.email'))
    .where('status', '!=', 'removed')
    .orderBy('brands.name')
    .orderBy('brands.id');
  return db.selectFrom('users').select(userColumns).select(jsonArrayFrom(ofUser).as('places')).where('id', '=', userId);
});

async function readMe({ services, caller }: SignedInRequest): Promise<Me> {
  const now = services.now();
  const [account] = await readAsSystem(services.database, (db) => readAccount(db, { userId: caller.userId, now }));
  if (!account) throw new Refusal('not_signed_in');
  const { places, ...user } = account;
  return {
    user,
    memberships: places
      .filter(({ status, suspended }) => status === 'active' && !suspended)
      .map(withGrants)
      .map((place) => ({
        ...place,
        shutStoreIds: new Access(place.grants).storesWith('brand.read', place.shutStoreIds),
      })),
    invites: places
      .filter(({ status, hiddenFromInvitee }) => status === 'invited' && !hiddenFromInvitee)
      .map((place) => ({ ...withGrants(place), expiresAt: new Date(place.expiresAt ?? 0).toISOString() }))
      .filter((invitation) => isInvitationOpen(invitation, now)),
    suspensions: places.filter(({ suspended }) => suspended),
  };
}

export const profileHandlers = [
  handleSignedIn(routes.getMe, readMe),

  handleSignedIn(routes.updateMe, async (request, changes) => {
    await writeAccount(request, (db) => ({
      async run() {
        const { id, email } = await lockUser(db, request.caller.userId);
        const { name } = changes;
        if (hasChanges(changes)) await db.updateTable('users').set(changes).where('id', '=', id).execute();
        // A brand that the person has left keeps the name it knew.
        if (name)
          await db
            .updateTable('memberships')
            .set({ name, searchKey: memberSearchKey(name, email) })
            .where('userId', '=', id)
            .where('status', '=', 'active')
            .execute();
      },
    }));
    return readMe(request);
  }),
];
