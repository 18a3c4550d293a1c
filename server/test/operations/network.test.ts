import { afterAll, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../src/config';
import { buildServer } from '../../src/http/app';
import { openMigratedInMemory } from '../../tools/prepared-database';

const database = await openMigratedInMemory();
afterAll(database.close);

/** Requests are injected, so nothing listens on the address. */
async function build(settings) {
  const { app } = await buildServer(readConfig(settings), database);
  onTestFinished(() => app.close());
  app.get('/address', { config: { access: 'public' } }, (request) => request.ip);
  return app;
}

test.each(['0.0.0.0', '::', '192.168.1.20', 'shop.example.com'])('HOST=%s needs TLS or a proxy', (HOST) => {
  expect(() => readConfig({ HOST })).toThrow('unencrypted');
  expect(() => readConfig({ HOST, TRUST_PROXY: 'false' })).toThrow('unencrypted');
  expect(readConfig({ HOST, TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' }).host).toBe(HOST);
});

test.each(['*', '0.0.0.0/0', '::/0', 'nginx', '10.0.0.1/40', '-1'])('TRUST_PROXY=%s is refused', (TRUST_PROXY) => {
  expect(() => readConfig({ TRUST_PROXY })).toThrow('TRUST_PROXY: Give true');
});

test.each([
  ['', '127.0.0.1', '127.0.0.1'],
  ['False', '127.0.0.1', '127.0.0.1'],
  [' TRUE ', '127.0.0.1', '198.51.100.2'],
  ['1', '::ffff:172.17.0.1', '198.51.100.2'],
  ['2', '10.0.0.5', '198.51.100.1'],
  ['true', '203.0.113.9', '203.0.113.9'],
  ['203.0.113.0/24, ::1', '203.0.113.9', '198.51.100.2'],
  ['10.0.0.5 10.0.0.6', '10.0.0.7', '10.0.0.7'],
])('with TRUST_PROXY="%s", a request forwarded by %s is from %s', async (TRUST_PROXY, remoteAddress, expected) => {
  const app = await build({ TRUST_PROXY });
  const headers = { 'x-forwarded-for': '198.51.100.66, 198.51.100.1, 198.51.100.2' };
  expect((await app.inject({ url: '/address', remoteAddress, headers })).body).toBe(expected);
});

test('on an open port, only what the proxy received over HTTPS is served', async () => {
  const app = await build({ HOST: '0.0.0.0', TRUST_PROXY: '10.0.0.5' });
  const status = async (remoteAddress, protocol, url = '/openapi.json') =>
    (await app.inject({ url, remoteAddress, headers: { 'x-forwarded-proto': protocol } })).statusCode;
  expect(await status('10.0.0.5', 'https')).toBe(200);
  expect(await status('10.0.0.5', 'http')).toBe(403);
  expect(await status('10.0.0.6', 'https')).toBe(403);
  expect(await status('10.0.0.6', 'http', '/app/')).toBe(403);
  expect(await status('10.0.0.6', 'http', '/health')).toBe(200);
});

test.each(['/app/', '/menu/unknown', '/health'])('%s has security headers', async (url) => {
  expect((await (await build({})).inject(url)).headers).toMatchObject({
    'content-security-policy': expect.stringMatching(/default-src '(self|none)'/),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});

test('a bad certificate is named, and a key is never quoted', async () => {
  expect(() => readConfig({ TLS_KEY: 'key.pem' })).toThrow('Set both');
  await expect(build({ TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' })).rejects.toThrow('TLS_CERT names');
  await expect(build({ TLS_CERT: '-----BEGIN nonsense', TLS_KEY: 'MIIEvQ' })).rejects.toThrow(/^(?!.*MIIEvQ).*TLS_KEY/);
  await expect(build({ TLS_CERT: '-----BEGIN a', TLS_KEY: '-----BEGIN b' })).rejects.toThrow('not a PEM certificate');
});
