import { expect, test } from '@playwright/test';
import { createBusiness, PASSWORD, signUp } from '../server/test/support/people';
import { enterStore, expectAccessible, fill, resetCodeFor, see, signIn, storageOf, tap } from './app';

const NEW_PASSWORD = 'a newer password';

test('a forgotten password is reset with the operator’s code while the server runs', async ({ page, baseURL }) => {
  const { email } = await signUp({ origin: baseURL });
  await signIn(page, email, 'a guess');
  await see(page, 'The email or password is wrong');
  await expectAccessible(page);
  await tap(page, 'Sign up');
  await see(page, 'Create your account');
  await expectAccessible(page);
  await tap(page, 'Sign in');
  await tap(page, 'Forgot password');
  await fill(page, 'Email', email);
  await tap(page, 'Mail me a code');
  await see(page, 'ask whoever runs it');
  await expectAccessible(page);

  await fill(page, 'Code', resetCodeFor(email));
  await fill(page, 'New password', NEW_PASSWORD);
  await tap(page, 'Set password');
  await see(page, 'Password changed');
  await signIn(page, email, NEW_PASSWORD);
  await see(page, 'Create your first brand');
});

test('a new password signs the other device out, and leaves nothing on it', async ({ page, browser, baseURL }) => {
  const { manager } = await createBusiness({ origin: baseURL });
  const lostPhone = await browser.newPage();
  await enterStore(lostPhone, manager);
  await see(lostPhone, 'Sales today');

  await signIn(page, manager.email);
  await tap(page, 'Profile');
  await tap(page, 'Change password');
  await fill(page, 'Current password', PASSWORD);
  await fill(page, 'New password', NEW_PASSWORD);
  await expectAccessible(page);
  await tap(page, 'Save');
  await see(page, 'Password changed');

  await see(lostPhone, 'You were signed out');
  await expect.poll(() => storageOf(lostPhone)).not.toMatch(/Corner|Marco|Minor|refreshToken/);
  await page.reload();
  await see(page, 'Corner Café');
});

test('signing out everywhere ends the other sign-ins too', async ({ page, baseURL }) => {
  const person = await signUp({ origin: baseURL });
  await signIn(page, person.email);
  await tap(page, 'Profile');
  await tap(page, 'Sign out everywhere');
  await tap(page, 'Sign out');
  await see(page, 'Welcome back');
  expect((await person.attempt('getMe', {})).status).toBe(401);
});
