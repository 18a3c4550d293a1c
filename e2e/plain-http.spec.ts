import { expect } from '@playwright/test';
import { PASSWORD } from '../server/test/support/people';
import { fill, see, tap } from './app';
import { test } from './shop';

// A browser trusts 127.0.0.1, but not this name for it, just as it does not trust the address of `npm run phone`.
const HOST = 'shop.test';
test.use({
  launchOptions: [
    ({ launchOptions }, use) =>
      use({ ...launchOptions, args: [`--host-resolver-rules=MAP ${HOST} 127.0.0.1`, '--no-proxy-server'] }),
    { scope: 'worker' },
  ],
});

test('over plain HTTP, a manager signs in, saves an invitation and shares it', async ({ page, business, baseURL }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.goto(`${baseURL.replace('127.0.0.1', HOST)}/app/`);
  expect(await page.evaluate('isSecureContext')).toBe(false);
  await fill(page, 'Email', business.manager.email);
  await fill(page, 'Password', PASSWORD);
  await tap(page, 'Sign in');
  await tap(page, /Corner Café/);
  await tap(page, 'Team', 'tab');
  await tap(page, 'Invite');
  await fill(page, 'Email', 'nina@example.com');
  await tap(page, 'Invite');
  await tap(page, 'Share');
  await see(page, /^Copied/);
  expect(errors).toEqual([]);

  await page.goto('data:text/html,<textarea></textarea>');
  await page.getByRole('textbox').press('ControlOrMeta+V');
  await expect(page.getByRole('textbox')).toHaveValue(/#invite=\S+&code=\S+/);
});
