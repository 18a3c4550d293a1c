import { once } from 'node:events';
import { existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { PASSWORD, signUp, visitor } from '../support/people';
import { buildRelease, contentOf, embedded, failedWith, newDatabase, scratchFolder, unusedFolder } from './processes';
import { through } from './shop';

const release = await buildRelease();

test('help lists the commands, and a mistake says what is wrong', async () => {
  const settings = unusedFolder();
  expect(await release.run(settings, '--help')).toEqual({ status: 0, output: expect.stringContaining('backup FILE') });
  expect(await release.run(settings, 'bakup')).toEqual(failedWith('There is no command "bakup"'));
  expect(await release.run(settings, 'backup')).toEqual(failedWith('Usage: backoffice backup FILE'));
  expect(await release.run({ ...settings, PORT: 'eighty' })).toEqual(failedWith('PORT: Give a port number'));
  expect(await release.run(settings, 'backup', join(scratchFolder(), 'file'))).toEqual(
    failedWith('no back office data'),
  );
  expect(existsSync(settings.DATA_DIR)).toBe(false);
});

test('a folder or a port that is in use is refused', async () => {
  const settings = await embedded();
  const { origin } = await release.start(settings);
  expect(await release.run(settings)).toEqual(failedWith('Another process is using the data folder'));
  const { port } = new URL(origin);
  expect(await release.run({ ...(await newDatabase()), PORT: port })).toEqual(failedWith(`${port} is already in use`));
  expect(statSync(join(settings.DATA_DIR, 'commands')).mode & 0o077).toBe(0);
  expect((await fetch(`${origin}/health`)).status).toBe(200);
});

test('reset-password works with the server running, in a deep folder, and with it stopped', async () => {
  const settings = await newDatabase({ DATA_DIR: join(scratchFolder(), 'deep '.repeat(30), 'data') });
  let server = await release.start(settings);
  const { email } = await signUp(server);
  const issueCode = async () =>
    /: (\S+)/.exec((await release.run(settings, 'reset-password', ` ${email.toUpperCase()} `)).output)[1];
  async function resetTo(newPassword, code) {
    await visitor(server).call('resetPassword', { email, code, newPassword });
    expect((await visitor(server).attempt('signIn', { email, password: newPassword })).status).toBe(200);
  }

  await resetTo('while it runs', await issueCode());
  expect(await release.run(settings, 'reset-password', 'no@example.com')).toEqual(failedWith('No account has'));
  await server.stop('SIGKILL');
  const code = await issueCode();
  server = await release.start(settings);
  await resetTo('while it is stopped', code);
});

test('SIGTERM finishes a request in flight, on a kept-alive connection', async () => {
  const settings = await newDatabase();
  const server = await release.start(settings);
  const owner = await signUp(server);
  const brand = await owner.call('createBrand', { name: 'Café', currency: 'USD', timezone: 'UTC' });
  const headers = {
    authorization: `Bearer ${owner.tokens.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const inFlight = request(`${server.origin}/stores`, { method: 'POST', headers });
  await once(inFlight, 'continue');

  const ended = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.origin}/health`)).rejects.toThrow(), 30_000);
  const [response] = await once(inFlight.end(JSON.stringify({ brandId: brand.id, name: 'Last' })), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect((await ended).status).toBe(0);

  const stores = await through(await release.start(settings), owner).call('listStores', { brandId: brand.id });
  expect(stores.items).toMatchObject([{ name: 'Last' }]);
});

test('a database or a backup of a newer release is refused untouched', async () => {
  const newer = await buildRelease();
  writeFileSync(join(newer.folder, 'migrations/9999_newer.sql'), 'alter table users add column nickname text');
  const settings = await newDatabase();
  const server = await newer.start(settings);
  const { email } = await signUp(server);
  const file = join(scratchFolder(), 'newer.backup');
  await newer.run(settings, 'backup', file);
  await server.stop();

  const before = await contentOf(settings);
  expect(await release.run(settings)).toEqual(failedWith('written by a newer release'));
  expect(await release.run(settings, 'restore', file, '--replace')).toEqual(failedWith('written by a newer release'));
  expect(await contentOf(settings)).toEqual(before);
  const signIn = await visitor(await newer.start(settings)).attempt('signIn', { email, password: PASSWORD });
  expect(signIn.status).toBe(200);
});

test('the content policy lets the browser build reach the Sentry that it was built for', async () => {
  const withSentry = await buildRelease();
  mkdirSync(join(withSentry.folder, 'app'));
  writeFileSync(join(withSentry.folder, 'app/build.json'), JSON.stringify({ sentryOrigin: 'https://sentry.example' }));
  const { headers } = await fetch(`${(await withSentry.start(await newDatabase())).origin}/app/`);
  expect(headers.get('content-security-policy')).toMatch(/connect-src 'self'[^;]* https:\/\/sentry\.example;/);
});
