import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as base } from '@playwright/test';
import { freePort } from '../scripts/postgres.mjs';
import { root } from '../scripts/run.mjs';
import { PASSWORD } from '../server/test/support/people';
import { see, signUp, tabsOf, tap } from './app';

/** The built server with the TLS settings of docs/operations.md. */
const test = base.extend({
  async shop({}, use) {
    const folder = mkdtempSync(join(tmpdir(), 'backoffice-https-'));
    const [TLS_CERT, TLS_KEY] = [join(folder, 'fullchain.pem'), join(folder, 'privkey.pem')];
    const certify = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=shop -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...certify.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'ignore' });
    const PORT = String(await freePort());
    const origin = `https://127.0.0.1:${PORT}`;
    const server = spawn(process.execPath, [join(root, 'dist/backoffice.js')], {
      env: { DATA_DIR: folder, PORT, PUBLIC_URL: origin, TLS_CERT, TLS_KEY },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const ended = once(server, 'exit');
    await Promise.race([once(server.stdout, 'data'), ended]);
    await use({ origin, certificate: readFileSync(TLS_CERT) });
    server.kill('SIGKILL');
    await ended;
    rmSync(folder, { recursive: true });
  },
});

// The certificate is self-signed. The test checks it once, against itself.
test.use({ ignoreHTTPSErrors: true, viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true });

test('over HTTPS, a staff member follows an invitation’s link and accepts it on a phone', async ({
  shop,
  page,
  request,
}) => {
  test.slow();
  const [health] = await once(get(`${shop.origin}/health`, { ca: shop.certificate }), 'response');
  expect(health.resume().headers['strict-transport-security']).toContain('max-age=');
  await expect(fetch(`${shop.origin.replace('https', 'http')}/health`)).rejects.toThrow();

  const post = async (path, data, person) => {
    const headers = person && { authorization: `Bearer ${person.accessToken}` };
    return (await request.post(shop.origin + path, { data, headers, failOnStatusCode: true })).json();
  };
  const owner = await post('/auth/signup', { name: 'Olivia', email: 'olivia@example.com', password: PASSWORD });
  const { id: brandId } = await post('/brands', { name: 'Corner Café', currency: 'USD', timezone: 'UTC' }, owner);
  const store = await post('/stores', { brandId, name: 'Airport', onlineOrdering: true }, owner);
  const email = 'sofia@example.com';
  const invitation = await post('/invites', { brandId, email, role: 'staff', storeIds: [store.id] }, owner);
  expect(invitation.link).toContain(`${shop.origin}/app/`);

  const blocked = [];
  page.on(
    'console',
    (message) => /Content Security Policy|Mixed Content/i.test(message.text()) && blocked.push(message.text()),
  );
  const policyOf = async (url) => (await page.goto(url)).headers()['content-security-policy'];
  expect(await policyOf(store.menuUrl)).toMatch(/default-src '(self|none)'/);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  expect(await page.evaluate('isSecureContext && location.protocol')).toBe('https:');

  expect(await policyOf(invitation.link)).toContain("default-src 'self'");
  await signUp(page, 'Sofia', email);
  await tap(page, 'Accept');
  await see(page, 'Airport · Corner Café');
  expect(await tabsOf(page)).toEqual(['Home', 'Shifts', 'Inventory', 'Customers', 'Settings']);
  expect(blocked).toEqual([]);

  const staff = await post('/auth/signin', { email, password: PASSWORD });
  const me = await request.get(`${shop.origin}/me`, { headers: { authorization: `Bearer ${staff.accessToken}` } });
  expect((await me.json()).memberships).toMatchObject([{ brandId, role: 'staff', storeIds: [store.id] }]);
});
