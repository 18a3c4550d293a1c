import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newEmail, PASSWORD, refused, signUp, visitor } from '../../test/support/people';
import { startTestServer } from '../../test/support/server';
import { issueResetCode } from '../features/accounts/passwords';

const server = await startTestServer();
const lockedOut = refused(429, 'too_many_requests');
const newPassword = 'a newer password';
const newKey = () => ({ 'idempotency-key': randomUUID() });

test('a reset ends the lock-out that ten wrong passwords began', async () => {
  const person = await signUp(server);
  const { email } = person;
  for (let tries = 0; tries < 10; tries++) {
    await person.attempt('signIn', { email, password: 'a guess' });
    await person.attempt('changePassword', { password: 'a guess', newPassword });
  }
  expect(await person.attempt('changePassword', { password: PASSWORD, newPassword })).toMatchObject(lockedOut);
  const { code } = await issueResetCode(server.services, email);
  expect(await person.attempt('signIn', { email, password: PASSWORD })).toMatchObject(lockedOut);

  await person.call('resetPassword', { email, code, newPassword: PASSWORD });
  person.tokens = await person.call('signIn', { email, password: PASSWORD });
  expect((await person.attempt('changePassword', { password: PASSWORD, newPassword })).status).toBe(204);
});

test('100 failed sign-ins stop an address for 15 minutes, whichever accounts they were for', async () => {
  const { email } = await signUp(server);
  const wifi = visitor(server);
  const fail = () => wifi.attempt('signIn', { email: newEmail(), password: 'a guess' });
  const signInFrom = (place) => place.attempt('signIn', { email, password: PASSWORD });
  for (let tries = 0; tries < 99; tries++) expect((await fail()).status).toBe(401);
  expect((await signInFrom(wifi)).status).toBe(200);
  expect((await fail()).status).toBe(401);

  expect(await fail()).toMatchObject(lockedOut);
  expect(await signInFrom(wifi)).toMatchObject(lockedOut);
  expect((await signInFrom(visitor(server))).status).toBe(200);
  server.moveClock({ minutes: 15 });
  expect((await signInFrom(wifi)).status).toBe(200);
});

test('a change of password uses up its key only when it is saved, and its repeat succeeds', async () => {
  const [person, key] = [await signUp(server), newKey()];
  const change = (password) => person.attempt('changePassword', { password, newPassword }, key);
  expect(await change('a guess')).toMatchObject(refused(403, 'wrong_password'));
  expect([await change(PASSWORD), await change(PASSWORD)]).toMatchObject([{ status: 204 }, { status: 204 }]);
  expect((await person.attempt('signIn', { email: person.email, password: newPassword })).status).toBe(200);
});

test('a reset uses up its key only when it is saved, and its repeat ends no later sign-in', async () => {
  const [person, key] = [await signUp(server), newKey()];
  const { email } = person;
  const { code } = await issueResetCode(server.services, email);
  const reset = (code, headers) => person.attempt('resetPassword', { email, code, newPassword }, headers);
  expect(await reset('AAAA-AAAA-AAAA', key)).toMatchObject(refused(403, 'wrong_reset_code'));
  expect((await reset(code, key)).status).toBe(204);
  person.tokens = await person.call('signIn', { email, password: newPassword });
  expect((await reset(code, key)).status).toBe(204);
  expect(await reset(code, newKey())).toMatchObject(refused(403, 'wrong_reset_code'));
  expect((await person.attempt('getMe', {})).status).toBe(200);
});
