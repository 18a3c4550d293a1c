import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, statSync, symlinkSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFailed, test, vi } from 'vitest';
import { root } from '../../../scripts/run.mjs';
import { postgresUrl } from '../support/databases';
import { createBusiness, PASSWORD, signUp, visitor } from '../support/people';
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

test('remove-account erases a person at once, and a brand with other members only when told to', async () => {
  const settings = await newDatabase();
  let server = await release.start(settings);
  const [cafe, strangers] = [await createBusiness(server), await createBusiness(server, { name: 'Spam' })];
  await cafe.staff.call('createBrand', { name: 'Sideline', currency: 'USD', timezone: 'UTC' });
  const remove = (...words) => release.run(settings, 'remove-account', ...words);

  expect(await remove('no@example.com')).toEqual(failedWith('No account has'));
  expect(await remove(cafe.staff.email.toUpperCase())).toEqual({
    status: 0,
    output: `Removed ${cafe.staff.email}\nErased the brand "Sideline"\n`,
  });
  expect((await cafe.staff.attempt('getMe', {})).status).toBe(401);
  expect(await cafe.owner.call('getMembership', { id: cafe.staff.memberId })).toMatchObject({ status: 'removed' });

  expect(await remove(strangers.owner.email)).toEqual(failedWith('members of "Spam" without an owner'));
  expect((await strangers.owner.attempt('createStore', { brandId: strangers.brandId, name: 'C' })).status).toBe(201);
  await server.stop();
  expect((await remove(strangers.owner.email, '--with-brands')).output).toContain('Erased the brand "Spam"');
  const stored = JSON.stringify(await contentOf(settings));
  for (const trace of [strangers.brandId, strangers.owner.email, cafe.staff.email]) expect(stored).not.toContain(trace);

  server = await release.start(settings);
  expect((await through(server, strangers.manager).call('getMe', {})).memberships).toEqual([]);
  expect((await through(server, cafe.owner).call('listStores', { brandId: cafe.brandId })).items).toHaveLength(2);
});

test.runIf(!postgresUrl)('SIGTERM to `npm run demo` stops it', async () => {
  // The real script and demo in a folder of their own, with nothing to install or build.
  const clone = scratchFolder();
  for (const path of ['package.json', 'server/demo']) cpSync(join(root, path), join(clone, path), { recursive: true });
  for (const path of ['node_modules', 'server/src', 'server/tools']) symlinkSync(join(root, path), join(clone, path));
  mkdirSync(join(clone, 'scripts'));
  await embedded({ DATA_DIR: join(clone, 'demo-data') });
  for (const path of ['scripts/install.mjs', 'scripts/build.mjs', 'demo-data/seeded'])
    writeFileSync(join(clone, path), '');

  const npm = spawn('npm', ['run', 'demo'], {
    cwd: clone,
    env: { PATH: process.env.PATH, PORT: '0', npm_config_update_notifier: 'false' },
    detached: true,
  });
  let output = '';
  npm.stdout.on('data', (text) => (output += text));
  onTestFailed(() => process.kill(-npm.pid, 'SIGKILL'));
  const [origin] = await vi.waitUntil(() => /http:\S+/.exec(output), 100_000);
  expect((await fetch(`${origin}/health`)).status).toBe(200);

  npm.kill('SIGTERM');
  // The output ends with the last process that holds it.
  await once(npm.stdout, 'close');
  await expect(fetch(`${origin}/health`)).rejects.toThrow();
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
