import { readFileSync } from 'node:fs';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { makeCertificate } from '../support/certificate';
import { PASSWORD, signUp } from '../support/people';
import { buildRelease, newDatabase, scratchFolder } from './processes';

const release = await buildRelease();
const files = makeCertificate(scratchFolder());
const trusting = { NODE_EXTRA_CA_CERTS: files.cert };

/** Invites someone through a mail server of the test's own, and answers with what that server was told. */
async function inviteThrough(smtpOptions, address, settings) {
  const logins = [];
  const smtp = new SMTPServer({
    key: readFileSync(files.key),
    cert: readFileSync(files.cert),
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1000,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, password, secure });
      done(null, { user: username });
    },
    onData: (stream, _, done) => stream.resume().on('end', done),
    ...smtpOptions,
  }).on('error', () => undefined);
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));

  const SMTP_URL = address(`shop%40example.com:s3cr%2Ft@127.0.0.1:${smtp.server.address().port}`);
  const owner = await signUp(await release.start({ ...(await newDatabase()), ...settings, SMTP_URL }));
  const brand = await owner.call('createBrand', { name: 'Café', currency: 'USD', timezone: 'UTC' });
  const offer = { brandId: brand.id, email: 'ana@example.com', role: 'owner', storeIds: [], password: PASSWORD };
  return { mail: (await owner.call('invite', offer)).mail, logins };
}

const sentSafely = { mail: 'sent', logins: [{ username: 'shop@example.com', password: 's3cr/t', secure: true }] };
const nothingSent = { mail: 'failed', logins: [] };

test('smtp:// turns to TLS with STARTTLS before it signs in', async () => {
  expect(await inviteThrough({}, (host) => `smtp://${host}`, trusting)).toEqual(sentSafely);
});

test('smtps:// uses TLS from the start', async () => {
  expect(await inviteThrough({ secure: true }, (host) => `smtps://${host}`, trusting)).toEqual(sentSafely);
});

test('a mail server with an untrusted certificate is sent nothing', async () => {
  expect(await inviteThrough({}, (host) => `smtp://${host}`, {})).toEqual(nothingSent);
});

test('with requireTLS, a mail server that offers no STARTTLS is sent nothing', async () => {
  const address = (host) => `smtp://${host}?requireTLS=true`;
  expect(await inviteThrough({ disabledCommands: ['STARTTLS'] }, address, trusting)).toEqual(nothingSent);
});
