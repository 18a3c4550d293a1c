import { expect, test } from '@playwright/test';
import { createBusiness, newEmail, PASSWORD, signUp as signUpByApi } from '../server/test/support/people';
import { enterStore, expectAccessible, fill, see, signIn, signUp, tabsOf, tap } from './app';
import { openMember, openTeam, toggleStore } from './team';

const CODE = /^\w{4}-\w{4}-\w{4}$/;
const inviteStaff = ({ owner, brandId, storeA }, email = newEmail()) =>
  owner.call('invite', { brandId, email, role: 'staff', storeIds: [storeA.id] });

test('an owner invites a manager, whose link survives signing up', async ({ page, context, browser, baseURL }) => {
  const { owner } = await createBusiness({ origin: baseURL });
  const email = newEmail();
  await openTeam(page, owner);
  await expectAccessible(page);
  await tap(page, 'Invite');
  await fill(page, 'Email', ` ${email.toUpperCase()} `);
  await tap(page, 'Manager', 'radio');
  await tap(page, 'Invite');
  await see(page, 'Choose at least one store');
  await toggleStore(page, 'Beach');
  await see(page, 'See sales, reports and performance');
  await expectAccessible(page);
  await tap(page, 'Invite');
  await see(page, 'The server needs a public address');
  await expectAccessible(page);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Share');
  await see(page, 'Copied');
  const [link] = /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()));

  const newcomer = await browser.newPage();
  await newcomer.goto(link);
  await see(newcomer, 'Open in the installed app');
  expect(newcomer.url()).not.toContain('code');
  await signUp(newcomer, 'Nadia', email);
  await see(newcomer, 'Corner Café invites you as Manager');
  await expectAccessible(newcomer);
  await tap(newcomer, 'Accept');
  await see(newcomer, 'Sales today');
  expect(await tabsOf(newcomer)).toEqual(['Home', 'Orders', 'Inventory', 'Team', 'Settings']);

  // Opened again later, the link leads to the app.
  await newcomer.goto(link);
  await newcomer.reload();
  await see(newcomer, 'Sales today');
});

test('a manager can offer only staff in their own stores, and a refused form keeps its input', async ({
  page,
  baseURL,
}) => {
  const { manager, staff } = await createBusiness({ origin: baseURL });
  await enterStore(page, manager);
  await tap(page, 'Team', 'tab');
  await openMember(page, 'Sofia Staff');
  await see(page, staff.email);
  await expect(page.getByRole('button', { name: /Change role|Remove|Transfer|Access log/ })).toHaveCount(0);
  await tap(page, 'Back');

  await tap(page, 'Invite');
  await expect(page.getByRole('radio')).toHaveText(['Staff']);
  await tap(page, /^Stores:/);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await tap(page, 'Done');
  await fill(page, 'Email', staff.email);
  await tap(page, 'Invite');
  await see(page, "Couldn't save – try again");
  await see(page, 'This person is already a member');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(staff.email);
});

test('an expired invitation is marked, resent, revoked and made again', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  const person = await signUpByApi({ origin: baseURL });
  const { id, code } = await inviteStaff(business, person.email);
  await page.clock.setSystemTime(Date.now() + 7.5 * 86_400_000);
  await openTeam(page, business.owner);
  await tap(page, 'Invited', 'radio');
  await see(page, 'Invitation expired');
  await page.clock.setSystemTime(Date.now());

  await openMember(page, person.email);
  await expectAccessible(page);
  await tap(page, 'Resend');
  await expectAccessible(page);
  await tap(page, 'Resend');
  await expect(page.getByText(CODE)).not.toHaveText(code);
  expect((await person.attempt('acceptInvite', { id, code })).status).toBe(403);
  await tap(page, 'Close');
  await tap(page, 'Revoke');
  await tap(page, 'Revoke');
  await see(page, 'Invitation revoked');
  expect((await person.call('getMe', {})).invites).toEqual([]);

  await tap(page, 'Former', 'radio');
  await see(page, 'Nothing matches');
  await tap(page, 'Invite');
  await fill(page, 'Email', person.email);
  await toggleStore(page, 'Airport');
  await tap(page, 'Invite');
  await person.call('acceptInvite', { id, code: await page.getByText(CODE).innerText() });
});

test('an invitation waits in Brand picker, takes a typed code, and can be declined', async ({ page, baseURL }) => {
  const server = { origin: baseURL };
  const [cafe, bakery] = [await createBusiness(server), await createBusiness(server, { name: 'Night Bakery' })];
  const person = await signUpByApi(server);
  const declined = await inviteStaff(bakery, person.email);
  await signIn(page, person.email);
  await see(page, 'Night Bakery invites you as Staff');
  await fill(page, 'Code', declined.code);
  await tap(page, 'Decline');
  await tap(page, 'Decline');
  await see(page, 'Welcome back');
  expect(await bakery.owner.call('getMembership', { id: declined.id })).toMatchObject({ status: 'removed' });

  await signIn(page, person.email);
  await see(page, 'Create your first brand');
  const { code } = await inviteStaff(cafe, person.email);
  await tap(page, /Corner Café.*Invitation/);
  await fill(page, 'Code', 'aaaa aaaa aaaa');
  await tap(page, 'Accept');
  await see(page, 'This code is wrong');
  await fill(page, 'Code', code.toLowerCase().replaceAll('-', ' '));
  await tap(page, 'Accept');
  await see(page, 'Low stock');
});

test('a link opened under another account says so, and survives the change of account', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  const person = await signUpByApi({ origin: baseURL });
  const { link } = await inviteStaff(business, person.email);
  await signIn(page, business.staff.email);
  await see(page, 'Corner Café');
  await page.goto(link);
  await see(page, 'No open invitation');
  await tap(page, 'Use another account');
  await fill(page, 'Email', person.email);
  await fill(page, 'Password', PASSWORD);
  await tap(page, 'Sign in');
  await tap(page, 'Accept');
  await see(page, 'Low stock');
});

test('someone removed and invited again while their app was closed gets the new link’s code', async ({
  page,
  browser,
  baseURL,
}) => {
  const { owner, staff } = await createBusiness({ origin: baseURL });
  const phone = await browser.newPage();
  await enterStore(phone, staff);
  await see(phone, 'Low stock');
  await phone.goto('/health');
  await owner.call('removeMembership', { id: staff.memberId });

  await openTeam(page, owner);
  await tap(page, 'Former', 'radio');
  await openMember(page, 'Sofia Staff');
  await tap(page, 'Invite again');
  await tap(page, 'Invite');
  await phone.goto(await page.getByText(/^http/).innerText());
  await expect(phone.getByLabel('Code', { exact: true })).toHaveValue(await page.getByText(CODE).innerText());
  await tap(phone, 'Accept');
  await see(phone, 'Low stock');
});

test('a link’s code replaces a wrong one and its error, and is still there after Not now', async ({
  page,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL });
  const person = await signUpByApi({ origin: baseURL });
  const { id } = await inviteStaff(business, person.email);
  const codeBox = page.getByLabel('Code', { exact: true });
  await signIn(page, person.email);
  await codeBox.fill('aaaa aaaa aaaa');
  await tap(page, 'Accept');
  await see(page, 'This code is wrong');

  const { link, code } = await business.owner.call('resendInvite', { id });
  await page.goto(link);
  await expect(codeBox).toHaveValue(code);
  await expect(page.getByText('This code is wrong')).toHaveCount(0);
  await tap(page, 'Not now');
  await tap(page, /Corner Café.*Invitation/);
  await expect(codeBox).toHaveValue(code);
});
