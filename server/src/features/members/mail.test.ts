import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { createBusiness, refused, signUp, visitor } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  closeTimeout: 1000,
  onRcptTo: ({ address }, _, done) => done(address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
  onData: (stream, _, done) => void simpleParser(stream).then((mail) => inbox.push(mail) && done()),
});
await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const server = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
const { owner, brandId, storeA } = await createBusiness(server, { name: '<b>Café</b>' });
const invite = (email) => owner.call('invite', { brandId, email, role: 'staff', storeIds: [storeA.id] });
const mailTo = (email) => inbox.find((mail) => mail.to.text === email);

test('an invitation is mailed as plain text with its link', async () => {
  const { link, mail } = await invite('ana@example.com');
  expect(mail).toBe('sent');
  expect(mailTo('ana@example.com')).toMatchObject({
    subject: 'You are invited to <b>Café</b>',
    html: false,
    text: expect.stringContaining(link),
  });
});

test('a mail that fails loses nothing', async () => {
  const { id, code, mail } = await invite('bounce@example.com');
  expect(mail).toBe('failed');
  const person = await signUp(server, 'Bo', 'bounce@example.com');
  expect(await person.call('acceptInvite', { id, code })).toMatchObject({ status: 'active' });
});

test('a mailed code resets the password once, and ends every sign-in', async () => {
  const person = await signUp(server);
  const { email } = person;
  const stranger = visitor(server);
  await stranger.call('forgotPassword', { email });
  await vi.waitFor(() => expect(mailTo(email)).toBeDefined(), 30_000);
  const reset = {
    email,
    code: /\w{4}-\w{4}-\w{4}/.exec(mailTo(email).text)[0].toLowerCase(),
    newPassword: 'a newer password',
  };
  await stranger.call('resetPassword', reset);
  expect(await person.attempt('getMe', {})).toMatchObject(refused(401, 'not_signed_in'));
  expect(await stranger.attempt('resetPassword', reset)).toMatchObject(refused(403, 'wrong_reset_code'));
  expect(await stranger.call('signIn', { email, password: reset.newPassword })).toMatchObject({ user: { email } });
});
