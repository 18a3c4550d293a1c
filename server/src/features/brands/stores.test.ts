import { describe, expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

describe('names', async () => {
  const { brandId, owner, storeA, storeB } = await createBusiness(server);
  const taken = refused(409, 'store_name_taken', 'name');

  test('a second store of one name is refused, whatever its case and outer spaces', async () => {
    await owner.call('createStore', { brandId, name: 'Straße Ñ' });
    for (const name of [' AIRPORT ', 'STRASSE ñ'])
      expect(await owner.attempt('createStore', { brandId, name })).toMatchObject(taken);
    expect(await owner.attempt('updateStore', { id: storeB.id, name: 'airport' })).toMatchObject(taken);
    expect(await owner.attempt('createStore', { brandId, name: 'Straße N' })).toMatchObject({ status: 201 });
  });

  test('one of a race gets the name', async () => {
    const answers = await Promise.all(
      ['Mall', 'MALL', 'mall', 'Mall '].map((name) => owner.attempt('createStore', { brandId, name })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('stored twins can still be edited', async () => {
    await server.query(`update stores set name = 'AIRPORT', name_key = 'airport' where id = $1`, [storeB.id]);
    for (const { id } of [storeA, storeB])
      expect(await owner.call('updateStore', { id, name: 'Airport', address: 'Gate 4' })).toMatchObject({
        address: 'Gate 4',
      });
  });
});
