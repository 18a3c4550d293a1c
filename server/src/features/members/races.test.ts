import { expect, test } from 'vitest';
import { createBusiness, join, PASSWORD, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const ROUNDS = 5;

test('of two owners who demote each other at once, one remains', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { owner, brandId, storeA } = await createBusiness(server);
    const partner = await join(owner, await signUp(server), brandId, 'owner');
    const demote = (actor, target) =>
      actor.attempt('updateMembership', {
        id: target.memberId,
        role: 'manager',
        storeIds: [storeA.id],
        password: PASSWORD,
      });
    const answers = await Promise.all([demote(owner, partner), demote(partner, owner)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
    expect(
      await server.query(`select id from memberships where brand_id = $1 and role = 'owner'`, [brandId]),
    ).toHaveLength(1);
  }
});

test('an invitation is accepted or revoked, never both', async () => {
  const { owner, brandId, storeA } = await createBusiness(server);
  for (let round = 0; round < ROUNDS; round++) {
    const person = await signUp(server);
    const { id, code } = await owner.call('invite', {
      brandId,
      email: person.email,
      role: 'staff',
      storeIds: [storeA.id],
    });
    const [accept, revoke] = await Promise.all([
      person.attempt('acceptInvite', { id, code }),
      owner.attempt('revokeInvite', { id }),
    ]);
    const { status } = await owner.call('getMembership', { id });
    expect([
      [200, 404, 'active'],
      [404, 204, 'removed'],
    ]).toContainEqual([accept.status, revoke.status, status]);
  }
});

test('no write commits after its author’s removal', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { owner, manager, brandId, storeA } = await createBusiness(server);
    const count = async () => (await server.query('select id from cash_entries where brand_id = $1', [brandId])).length;
    const payIn = () => manager.attempt('createCashEntry', { storeId: storeA.id, kind: 'pay_in', amountMinor: 1 });
    const writers = Promise.all(
      Array.from({ length: 6 }, async () => {
        for (let tries = 0; tries < 200 && (await payIn()).status === 201; tries++);
      }),
    );
    await owner.call('removeMembership', { id: manager.memberId });
    const atRemoval = await count();
    await writers;
    expect(await count()).toBe(atRemoval);
  }
});
