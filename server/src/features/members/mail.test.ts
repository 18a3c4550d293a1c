import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { createBusiness, refused, signUp, visitor } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';
import { takeAttempt } from '../../security/attempts';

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

test('an invitation is mailed as plain text with its link, under a fixed subject', async () => {
  const { link, mail } = await invite('ana@example.com');
  expect(mail).toBe('sent');
  expect(mailTo('ana@example.com')).toMatchObject({
    subject: 'You are invited to join a team',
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

async function nextDay(...people) {
  server.moveClock({ days: 1 });
  for (const person of people) await person.refresh();
}

const inviteAs = ({ owner, brandId, storeA }, email) =>
  owner.call('invite', { brandId, email, role: 'staff', storeIds: [storeA.id] });

test('one mailbox gets five invitations a day, from whomever, and the sixth can still be accepted', async () => {
  const other = await createBusiness(server);
  const { id } = await invite('eva@example.com');
  for (let resent = 0; resent < 4; resent++) expect((await owner.call('resendInvite', { id })).mail).toBe('sent');
  const mails = inbox.length;
  const limited = await inviteAs(other, 'e.va+work@example.com');
  expect([limited.mail, inbox.length]).toEqual(['limited', mails]);
  const eva = await signUp(server, 'Eva', limited.email);
  expect(await eva.call('acceptInvite', { id: limited.id, code: limited.code })).toMatchObject({ status: 'active' });

  await nextDay(owner);
  expect((await owner.call('resendInvite', { id })).mail).toBe('sent');
});

test('one sender mails 50 invitations a day, and holds up no other', async () => {
  await nextDay(owner);
  const first = await Promise.all(Array.from({ length: 50 }, (_, index) => invite(`hire${index}@example.com`)));
  expect(new Set(first.map(({ mail }) => mail))).toEqual(new Set(['sent']));
  expect((await invite('one-more@example.com')).mail).toBe('limited');
  expect((await inviteAs(await createBusiness(server), 'one-more@example.com')).mail).toBe('sent');
});

test('the server as a whole mails 1,000 invitations a day', async () => {
  await nextDay(owner);
  await server.query('delete from attempts');
  await takeAttempt(server.services, 'invitationAtAll', 'server');
  await server.query('update attempts set count = 999');
  expect((await invite('last@example.com')).mail).toBe('sent');
  expect((await invite('late@example.com')).mail).toBe('limited');
});
