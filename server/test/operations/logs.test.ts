import { expect, test } from 'vitest';
import { freePort } from '../../../scripts/postgres.mjs';
import { newEmail, PASSWORD, visitor } from '../support/people';
import { buildRelease, newDatabase, withSql } from './processes';
import { openShop, through } from './shop';

const release = await buildRelease();

test('the log names a failure, but no password, token, code or customer', async () => {
  const settings = { ...(await newDatabase()), SMTP_URL: `smtp://user:mail-secret@127.0.0.1:${await freePort()}` };
  const first = await release.start(settings);
  const { owner, brandId, storeId, customer, sale } = await openShop(first);
  const email = newEmail();
  const invitation = await owner.call('invite', { brandId, email, role: 'staff', storeIds: [storeId] });
  await fetch(invitation.link);
  await visitor(first).attempt('signIn', { email: owner.email, password: 'a wrong password' });
  await owner.call('listCustomers', { brandId, q: 'ohara' });
  await owner.call('createOrder', sale);
  await owner.refresh();
  const { output: ordinary } = await first.stop();

  // The database's error quotes the refused row.
  await withSql(settings, (query) => query('alter table customers add constraint broken check (false) not valid'));
  const second = await release.start(settings);
  const failure = await through(second, owner).attempt('updateCustomer', { id: customer.id, notes: 'allergic' });
  expect(failure.status).toBe(500);
  const log = ordinary + (await second.stop()).output;

  expect(log).toContain('A mail could not be sent');
  expect(log).toContain('PATCH /customers/:id');
  const { accessToken, refreshToken } = owner.tokens;
  const secrets = [PASSWORD, 'a wrong password', 'mail-secret', accessToken, refreshToken, invitation.code];
  for (const text of [...secrets, owner.email, email, 'Zoë', 'ohara', '0100 777', 'allergic'])
    expect(log).not.toContain(text);
});
