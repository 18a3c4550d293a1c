import { expect, test } from '@playwright/test';
import { createBusiness, PASSWORD } from '../server/test/support/people';
import { expectAccessible, fill, see, signIn, tap } from './app';
import { changeGrant, openMember, openTeam } from './team';

test('making and removing an owner takes the password, and the log tells it all', async ({ page, baseURL }) => {
  const { owner, staff } = await createBusiness({ origin: baseURL });
  await openTeam(page, owner);
  await openMember(page, 'Sofia Staff');
  await changeGrant(page, { role: 'Owner' });
  await see(page, 'Every store, future ones included');
  await fill(page, 'Your password', 'a guess');
  await tap(page, 'Save');
  await see(page, 'That is not your password');
  await fill(page, 'Your password', PASSWORD);
  await tap(page, 'Save');
  await see(page, 'From Staff to Owner');
  await expectAccessible(page);

  await tap(page, 'Remove from the brand');
  await see(page, 'They lose access at once');
  await tap(page, 'Remove');
  await see(page, 'Confirm this with your password');
  await fill(page, 'Your password', PASSWORD);
  await tap(page, 'Remove');
  await see(page, 'Sofia Staff was removed');
  expect((await staff.call('getMe', {})).memberships).toEqual([]);

  await tap(page, 'Access log');
  await expect(page.getByText(/: Sofia Staff$/)).toHaveText(
    ['Removed', 'Access changed', 'Accepted', 'Invited'].map((action) => `${action}: Sofia Staff`),
  );
  await expectAccessible(page);
});

test('the last owner cannot leave, hands the brand over instead, and stays as a manager', async ({ page, baseURL }) => {
  const { owner, manager, brandId } = await createBusiness({ origin: baseURL });
  await openTeam(page, owner);
  await openMember(page, 'Olivia Owner');
  await tap(page, 'Leave the brand');
  await tap(page, 'Leave');
  await see(page, 'A brand must keep at least one owner');
  await tap(page, 'Transfer ownership');
  await tap(page, /^New owner:/);
  await expect(page.getByRole('dialog').last().getByRole('radio')).toHaveText([/Marco/, /Sofia/]);
  await tap(page, 'Marco Manager', 'radio');
  await tap(page, 'Manager', 'radio');
  await fill(page, 'Your password', PASSWORD);
  await expectAccessible(page);
  await tap(page, 'Transfer ownership');
  await see(page, 'you are now Manager in Airport, Beach.');
  expect(await manager.call('getBrand', { id: brandId })).toMatchObject({ ownerId: manager.id });
});

test('a sole owner’s deletion request leads to the transfer, and can be withdrawn', async ({ page, baseURL }) => {
  const { owner } = await createBusiness({ origin: baseURL });
  await signIn(page, owner.email);
  await tap(page, 'Profile');
  await expectAccessible(page);
  await tap(page, 'Request data deletion');
  await tap(page, 'Request');
  await see(page, 'You are the only owner of Corner Café');
  await tap(page, 'Transfer Corner Café');
  await tap(page, /^New owner:/);
  await tap(page, 'Marco Manager', 'radio');
  await fill(page, 'Your password', PASSWORD);
  await tap(page, 'Transfer ownership');
  await tap(page, 'Request');
  await see(page, 'Deletion requested');
  await see(page, 'Welcome back');
  expect((await owner.attempt('getMe', {})).status).toBe(401);

  await signIn(page, owner.email);
  await see(page, 'It will be erased for good after');
  await expectAccessible(page);
  await tap(page, 'Withdraw the request');
  await see(page, 'Corner Café');
});

test('a mistyped password is dropped with the role that asked for it', async ({ page, baseURL }) => {
  const { owner, staff } = await createBusiness({ origin: baseURL });
  await openTeam(page, owner);
  await openMember(page, 'Sofia Staff');
  await changeGrant(page, { role: 'Owner' });
  await fill(page, 'Your password', 'a guess');
  await tap(page, 'Save');
  await see(page, 'That is not your password');
  await tap(page, 'Manager', 'radio');
  await tap(page, 'Save');
  await see(page, 'From Staff to Manager');
  expect((await staff.call('getMe', {})).memberships).toMatchObject([{ role: 'manager' }]);
});

test('a demotion’s preview names all that goes, and its log entry outlasts a new store', async ({ page, baseURL }) => {
  const { owner, manager, brandId, storeA } = await createBusiness({ origin: baseURL });
  await owner.call('updateMembership', { id: manager.memberId, role: 'owner', password: PASSWORD });
  await manager.call('createTill', { storeId: storeA.id, name: 'Front' });
  for (const role of ['manager', 'staff'])
    await manager.call('invite', { brandId, email: `new-${role}@example.com`, role, storeIds: [storeA.id] });

  await openTeam(page, owner);
  await openMember(page, 'Marco Manager');
  await changeGrant(page, { role: 'Manager', store: 'Airport' });
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText([
    /tills will stop.*Front · Airport$/,
    /will be revokednew-manager@example.com$/,
  ]);
  await expect(page.getByRole('group', { name: 'Loses' })).toHaveText(
    /Stores that open in the future.*Beach, and any future shifts.*Invite to any role.*Outside the chosen stores.*See orders/,
  );
  await fill(page, 'Your password', PASSWORD);
  await tap(page, 'Save');
  await see(page, 'From every store to only Airport');

  await owner.call('createStore', { brandId, name: 'Harbour' });
  await page.reload();
  await tap(page, 'Team', 'tab');
  await tap(page, 'Access log');
  await see(page, 'From every store to only Airport');
  await see(page, 'Till stopped: Front');
  await expect(page.getByText('Harbour').filter({ visible: true })).toHaveCount(0);
});

test('owners see who has asked for deletion, and are offered nothing that would fail', async ({ page, baseURL }) => {
  const { owner, manager } = await createBusiness({ origin: baseURL });
  await manager.call('requestDeletion', {});
  await openTeam(page, owner);
  await openMember(page, 'Marco Manager.*Account ends');
  await expect(page.getByRole('button', { name: /Transfer ownership|Add a role/ })).toHaveCount(0);
  await tap(page, 'Change role or stores');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(['Manager', 'Staff']);
});
