import { quotas } from '@backoffice/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createBusiness, newEmail } from '../../test/support/people';
import { startTestServer } from '../../test/support/server';
import { requireQuota } from './quotas';
import { asSystem } from './system';

const server = await startTestServer();
const { database } = server.services;
const { brandId, owner, storeA } = await createBusiness(server);
const neighbour = await createBusiness(server);
const category = await owner.call('createCategory', { brandId, name: 'Coffee' });
await owner.call('createProduct', { brandId, categoryId: category.id, name: 'Latte', priceMinor: 1, taxRatePct: 0 });
await owner.call('invite', { brandId, email: newEmail(), role: 'staff', storeIds: [storeA.id] });

const check = (...values) => asSystem(database, (db) => requireQuota(db, ...values));

test.each([
  ['brands', 1, owner.id],
  ['stores', 2, brandId],
  ['products', 1, brandId],
  ['invitations', 1, brandId],
  ['photos', 0, brandId],
])('%s: with %i held, there is room for the rest and not one more', async (quota, held, holderId) => {
  const { limit } = quotas[quota];
  await check(quota, holderId, limit - held);
  await expect(check(quota, holderId, limit - held + 1)).rejects.toMatchObject({
    code: 'quota_reached',
    about: { details: { quota, limit } },
  });
});

test('the refusal names its quota in the reader’s language', async () => {
  const refusal = await check('brands', owner.id, 25).catch((error) => error);
  expect(refusal.bodyIn('en').error.message).toBe('There can be at most 25 brands for one account');
  expect(refusal.bodyIn('es').error.message).toBe('Puede haber como máximo 25 marcas por cuenta');
});

test('additions that race for the last place leave one winner, and adding nothing is never refused', async () => {
  const addPhotos = (count) => sql`
    insert into photos (brand_id, jpeg, created_at)
    select ${neighbour.brandId}, '', now() from generate_series(1, ${count}::integer)`;
  await asSystem(database, (db) => addPhotos(quotas.photos.limit - 1).execute(db));
  const addOne = () =>
    asSystem(database, async (db) => {
      await requireQuota(db, 'photos', neighbour.brandId);
      await addPhotos(1).execute(db);
    });
  const outcomes = await Promise.allSettled(Array.from({ length: 8 }, addOne));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);

  await asSystem(database, (db) => addPhotos(5).execute(db));
  await expect(check('photos', neighbour.brandId, 0)).resolves.toBeUndefined();
});
