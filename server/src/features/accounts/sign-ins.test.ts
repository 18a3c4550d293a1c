import { expect, test } from 'vitest';
import { newEmail, PASSWORD, refused, signUp, visitor } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const signedOut = refused(401, 'not_signed_in');
const refreshWith = (refreshToken) => visitor(server).attempt('refreshTokens', { refreshToken });

async function onSecondPhone({ email }) {
  const phone = visitor(server);
  phone.tokens = await phone.call('signIn', { email, password: PASSWORD });
  return phone;
}

test('a wrong email and a wrong password get the same answer', async () => {
  const person = await signUp(server);
  const wrongPassword = await person.attempt('signIn', { email: person.email, password: 'a guess' });
  expect(wrongPassword).toMatchObject(refused(401, 'wrong_credentials'));
  expect(await person.attempt('signIn', { email: newEmail(), password: PASSWORD })).toMatchObject({
    status: 401,
    body: wrongPassword.body,
  });
});

test('the previous refresh token returns the current one, and an older one ends the sign-in', async () => {
  const person = await signUp(server);
  const first = person.tokens.refreshToken;
  await person.refresh();
  expect(person.tokens.refreshToken).not.toBe(first);
  expect((await refreshWith(first)).body.refreshToken).toBe(person.tokens.refreshToken);

  await person.refresh();
  expect(await refreshWith(first)).toMatchObject(signedOut);
  expect(await refreshWith(person.tokens.refreshToken)).toMatchObject(signedOut);
  expect(await person.attempt('getMe', {})).toMatchObject(signedOut);
});

test('bad tokens are refused, and sign nobody out', async () => {
  const [person, other] = [await signUp(server), await signUp(server)];
  const { accessToken, refreshToken } = person.tokens;
  const [header, claims] = accessToken.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  const wronglySigned = `${header}.${claims}.${other.tokens.accessToken.split('.')[2]}`;
  for (const token of ['', 'nonsense', unsigned, wronglySigned, refreshToken])
    expect(await person.attempt('getMe', {}, { authorization: `Bearer ${token}` })).toMatchObject(signedOut);
  for (const token of ['', 'nonsense', refreshToken.replace('.0.', '.1.'), accessToken.slice(0, 500)])
    expect(await refreshWith(token)).toMatchObject(signedOut);
  expect((await refreshWith(refreshToken)).status).toBe(200);
});

test('signing out ends that sign-in at once, and no other', async () => {
  const person = await signUp(server);
  const phone = await onSecondPhone(person);
  await person.call('signOut', {});
  expect(await person.attempt('getMe', {})).toMatchObject(signedOut);
  expect(await refreshWith(person.tokens.refreshToken)).toMatchObject(signedOut);
  expect((await phone.attempt('getMe', {})).status).toBe(200);
});

test('signing out everywhere ends every sign-in', async () => {
  const person = await signUp(server);
  const phone = await onSecondPhone(person);
  await person.call('signOut', { everywhere: true });
  expect(await phone.attempt('getMe', {})).toMatchObject(signedOut);
  expect(await refreshWith(phone.tokens.refreshToken)).toMatchObject(signedOut);
});

test('ten wrong passwords stop that address for 15 minutes, and not the account’s owner', async () => {
  const person = await signUp(server);
  const guesser = visitor(server);
  const guess = (password) => guesser.attempt('signIn', { email: person.email, password });
  for (let tries = 0; tries < 10; tries++) expect((await guess('a guess')).status).toBe(401);
  expect(await guess(PASSWORD)).toMatchObject(refused(429, 'too_many_requests'));
  expect((await person.attempt('signIn', { email: person.email, password: PASSWORD })).status).toBe(200);
  server.moveClock({ minutes: 15 });
  expect((await guess(PASSWORD)).status).toBe(200);
});

test('changing the password ends the other sign-ins', async () => {
  const person = await signUp(server);
  const phone = await onSecondPhone(person);
  await person.call('changePassword', { password: PASSWORD, newPassword: 'a newer password' });
  expect(await phone.attempt('getMe', {})).toMatchObject(signedOut);
  expect((await person.attempt('getMe', {})).status).toBe(200);
});

test('an access token lasts 15 minutes, and a sign-in 30 idle days', async () => {
  const [active, idle] = [await signUp(server), await signUp(server)];
  server.moveClock({ minutes: 14 });
  expect((await active.attempt('getMe', {})).status).toBe(200);
  server.moveClock({ minutes: 1 });
  expect(await active.attempt('getMe', {})).toMatchObject(signedOut);

  server.moveClock({ days: 29 });
  await active.refresh();
  server.moveClock({ days: 1 });
  expect((await refreshWith(active.tokens.refreshToken)).status).toBe(200);
  expect(await refreshWith(idle.tokens.refreshToken)).toMatchObject(signedOut);
});
