import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { asSystemJob } from '../../db/system';
import { hasOwner } from '../members/changes';
import { lockMemberships } from './deletion';
import { eraseAccount } from './erasure';

/**
 * Erases an account at once, for the operator, with the brands that have no other member. `withBrands` also erases
 * those that it would leave without an owner. Answers with the erased brands' names.
 */
export const removeAccount = (database: Database, email: string, withBrands: boolean): Promise<string[]> =>
  asSystemJob(database, async (db) => {
    const now = new Date().toISOString();
    const user = await db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('email', '=', email)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}.`));
    const memberships = await lockMemberships(db, user.id);
    // So that this person no longer counts as an owner.
    await db.updateTable('memberships').set({ erasesAt: now }).where('userId', '=', user.id).execute();

    const ownerless = [];
    for (const membership of memberships) if (!(await hasOwner(db, membership.brandId))) ownerless.push(membership);
    const staffed = ownerless.filter(({ hasColleagues }) => hasColleagues);
    if (staffed.length > 0 && !withBrands) {
      const names = staffed.map(({ brandName }) => JSON.stringify(brandName)).join(', ');
      throw new Error(
        `That would leave the members of ${names} without an owner, so nothing was changed. To erase those brands too, with all their records, add --with-brands.`,
      );
    }
    for (const { brandId } of staffed) await sql`call app.erase_brand(${brandId})`.execute(db);
    await eraseAccount(db, user, now);
    return ownerless.map(({ brandName }) => brandName);
  });
