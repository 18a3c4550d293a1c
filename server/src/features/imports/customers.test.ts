import { expect, test } from 'vitest';
import { createShop, fileOf, placesOf } from '../../../test/support/files';
import { signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const owner = await signUp(server);
const regulars = [
  'First Name,Last Name,E-mail,Phone,Note,Points balance,Accepts Email Marketing',
  'Ana,Núñez,ANA@example.com,\'+34 612 345 678,No nuts,"1,200",yes',
  'Ben,,,555 0101,,,',
];

test('brings details and points, and assumes no consent', async () => {
  const shop = await createShop(owner);
  await shop.importCustomers(regulars);
  const [ana, ben] = await shop.customers();
  expect(ana).toMatchObject({
    name: 'Ana Núñez',
    email: 'ana@example.com',
    phone: '+34 612 345 678',
    notes: 'No nuts',
  });
  expect([ana, ben]).toMatchObject([
    { points: 1200, marketingConsent: true },
    { points: 0, marketingConsent: false },
  ]);
  expect((await owner.call('getCustomer', { id: ana.id })).latestAdjustments).toMatchObject([{ delta: 1200 }]);
  expect((await owner.call('listCustomers', { brandId: shop.brandId, q: 'nunez' })).items).toHaveLength(1);
});

test('an old file brings back neither points nor consent', async () => {
  const shop = await createShop(owner);
  await shop.importCustomers(regulars);
  const [{ id }] = await shop.customers();
  await owner.call('adjustPoints', { id, delta: -1000 });
  await owner.call('updateCustomer', { id, marketingConsent: false, notes: 'Changed' });
  const { notes } = await shop.importCustomers(regulars);
  expect(notes.map(({ code }) => code)).toEqual(['only_when_new', 'only_when_new']);
  expect((await shop.customers())[0]).toMatchObject({ notes: 'No nuts', points: 200, marketingConsent: false });
});

test('rows match by email, then by a phone where the emails do not differ', async () => {
  const shop = await createShop(owner);
  await shop.importCustomers(regulars);
  const file = [
    'Name,Email,Phone',
    'Ana N,ana@example.com,612345678',
    'Ben,ben@example.com,555-0101',
    'Cai,cai@example.com,612 34 56 78',
  ];
  expect(await shop.importCustomers(file)).toMatchObject({ created: 1, updated: 2 });
  expect(await shop.importCustomers(file)).toMatchObject({ unchanged: 3 });
  expect(await shop.customers()).toMatchObject([
    { name: 'Ana N', phone: '+34 612 345 678' },
    { email: 'ben@example.com', phone: '555 0101' },
    { name: 'Cai' },
  ]);
  const { problems } = await shop.importCustomers([
    'Name,Phone',
    'Who,612345678',
    'Dee,+44 7400 111222',
    'Di,07400 111222',
  ]);
  expect(placesOf(problems)).toEqual(['2 Phone several_matches', '4 Phone repeated']);
});

test('someone with only a name is not added a second time', async () => {
  const shop = await createShop(owner);
  await shop.importCustomers(regulars);
  expect(await shop.importCustomers(['Name', 'Ben'])).toMatchObject({ created: 1 });
  expect(await shop.importCustomers(['Name', 'Ben'])).toMatchObject({ created: 0, unchanged: 1 });
});

test('nothing of a customer is kept under an idempotency key', async () => {
  const { brandId } = await createShop(owner);
  const file = fileOf([...regulars, 'Núñez,,nunez@@example,,,,']);
  const send = (key, options) =>
    owner.call('importCustomers', { brandId, file, ...options }, { 'idempotency-key': key });
  await send('dry', { dryRun: true });
  const first = await send('real', { skipProblems: true });
  expect(await send('real', { skipProblems: true })).toEqual(first);
  const kept = JSON.stringify(await server.query('select reply from idempotency_keys'));
  expect(kept).toContain('"created":2');
  expect(kept).not.toMatch(/Núñez|nunez|612/);
});
