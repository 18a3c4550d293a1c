import { expect, test } from 'vitest';
import { createBusiness, join, newEmail, PASSWORD, refused, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeA, storeB, owner, manager } = await createBusiness(server);

const offer = (fields = {}) => ({ brandId, email: newEmail(), role: 'staff', storeIds: [storeA.id], ...fields });
const notOpen = refused(404, 'invite_not_found');
const wrongCode = refused(403, 'wrong_invite_code', 'code');

async function inviteSomeone(inviter = owner) {
  const person = await signUp(server);
  const { id, code } = await inviter.call('invite', offer({ email: person.email }));
  return { person, id, code, accept: (typed = code) => person.attempt('acceptInvite', { id, code: typed }) };
}

test('an address and a code match however they are typed, and the code works once', async () => {
  const person = await signUp(server);
  const { id, code } = await owner.call('invite', offer({ email: ` ${person.email.toUpperCase()} ` }));
  expect((await person.call('getMe', {})).invites).toMatchObject([{ id, role: 'staff' }]);
  expect(await person.call('acceptInvite', { id, code: code.toLowerCase().replaceAll('-', '') })).toMatchObject({
    status: 'active',
    storeIds: [storeA.id],
  });
  expect(await person.attempt('acceptInvite', { id, code })).toMatchObject(notOpen);
});

test('ten wrong codes lock an invitation, and resending replaces its code', async () => {
  const { id, accept } = await inviteSomeone();
  for (let tries = 0; tries < 10; tries++) expect(await accept('AAAA-AAAA-AAAA')).toMatchObject(wrongCode);
  expect(await accept()).toMatchObject(refused(403, 'invite_locked'));

  const { code } = await owner.call('resendInvite', { id });
  expect(await accept()).toMatchObject(wrongCode);
  expect((await accept(code)).status).toBe(200);
});

test('inviting a member, or an address twice, is a conflict', async () => {
  expect(await owner.attempt('invite', offer({ email: manager.email }))).toMatchObject(
    refused(409, 'already_member', 'email'),
  );
  const { person } = await inviteSomeone();
  expect(await owner.attempt('invite', offer({ email: person.email }))).toMatchObject(
    refused(409, 'already_invited', 'email'),
  );
});

test.each([
  ['a manager', { role: 'manager' }],
  ['an owner', { role: 'owner', storeIds: [], password: PASSWORD }],
  ['staff who also have another store', { storeIds: [storeA.id, storeB.id] }],
])('a manager cannot invite %s, nor touch such an invitation', async (_, fields) => {
  expect((await manager.attempt('invite', offer(fields))).status).toBe(403);
  const { id } = await owner.call('invite', offer(fields));
  expect((await manager.attempt('resendInvite', { id, password: PASSWORD })).status).toBe(403);
  expect((await manager.attempt('revokeInvite', { id })).status).toBe(403);
});

test('inviting an owner needs the password', async () => {
  const fields = offer({ role: 'owner', storeIds: [] });
  expect(await owner.attempt('invite', fields)).toMatchObject(refused(403, 'password_required'));
  expect(await owner.attempt('invite', { ...fields, password: 'a guess' })).toMatchObject(
    refused(403, 'wrong_password'),
  );
});

test('a declined invitation returns with only its new role and stores, and all of it is logged', async () => {
  const { person, id, code, accept } = await inviteSomeone();
  await person.call('declineInvite', { id, code });
  expect(await accept()).toMatchObject(notOpen);
  expect(await owner.call('getMembership', { id })).toMatchObject({ status: 'removed' });

  await join(owner, person, brandId, 'manager', [storeB.id]);
  expect((await person.call('getMe', {})).memberships).toMatchObject([{ id, role: 'manager', storeIds: [storeB.id] }]);
  const { items } = await owner.call('listAccessLog', { id: brandId, membershipId: id });
  expect(items.map(({ action }) => action)).toEqual(['accepted', 'invited', 'declined', 'invited']);
});

test.each([
  ['is demoted', 'updateMembership', { role: 'staff' }],
  ['loses the store', 'updateMembership', { storeIds: [storeB.id] }],
  ['is removed', 'removeMembership', {}],
])('an invitation is revoked when its inviter %s', async (_, route, change) => {
  const inviter = await join(owner, await signUp(server), brandId, 'manager', [storeA.id]);
  const { accept } = await inviteSomeone(inviter);
  await owner.call(route, { id: inviter.memberId, ...change });
  expect(await accept()).toMatchObject(notOpen);
});

test('an invitation lasts 7 days, and can then be made again', async () => {
  const [prompt, late] = [await inviteSomeone(), await inviteSomeone()];
  server.moveClock({ days: 7, minutes: -5 });
  await prompt.person.refresh();
  expect((await prompt.accept()).status).toBe(200);

  server.moveClock({ minutes: 6 });
  await Promise.all([late.person, owner, manager].map((person) => person.refresh()));
  expect(await late.accept()).toMatchObject(notOpen);
  expect(await owner.call('invite', offer({ email: late.person.email }))).toMatchObject({ id: late.id });
});
