import { routes, type Me } from '@backoffice/core';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/query-builder';
import { hasChanges } from '../../db/rows';
import { asSystem, readAsSystem } from '../../db/system';
import { handleSignedIn } from '../../http/handlers';
import { memberSearchKey } from '../members/rows';
import { lockUser, userColumns } from './users';

async function readMe(db: Db, userId: string, now: string): Promise<Me> {
  const ofUser = db
    .selectFrom('memberships as m')
    .innerJoin('brands as b', 'b.id', 'm.brandId')
    .select([
      'm.id',
      'm.brandId',
      'b.name as brandName',
      'b.currency',
      'b.timezone',
      'm.role',
      'm.storeIds',
      'm.status',
      'm.expiresAt',
    ])
    .whereRef('m.email', '=', sql.ref('users.email'))
    .where('m.status', '!=', 'removed')
    .orderBy('b.name')
    .orderBy('b.id');
  // One query, since every phone polls this.
  const { places, ...user } = await db
    .selectFrom('users')
    .select(userColumns)
    .select(jsonArrayFrom(ofUser).as('places'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    user,
    memberships: places.filter((place) => place.status === 'active'),
    invites: places.flatMap((place) => {
      const expiresAt = place.expiresAt && new Date(place.expiresAt).toISOString();
      return expiresAt && expiresAt > now ? [{ ...place, expiresAt }] : [];
    }),
  };
}

export const profileHandlers = [
  handleSignedIn(routes.getMe, ({ services, caller }) =>
    readAsSystem(services.database, (db) => readMe(db, caller.userId, services.now())),
  ),

  handleSignedIn(routes.updateMe, ({ services, caller }, changes) =>
    asSystem(services.database, async (db) => {
      const { id, email } = await lockUser(db, caller.userId);
      const { name } = changes;
      if (hasChanges(changes)) await db.updateTable('users').set(changes).where('id', '=', id).execute();
      if (name) {
        // A brand that the person has left keeps the name it knew.
        await db
          .updateTable('memberships')
          .set({ name, searchKey: memberSearchKey(name, email) })
          .where('userId', '=', id)
          .where('status', '=', 'active')
          .execute();
      }
      return readMe(db, id, services.now());
    }),
  ),
];
