import { expect } from '@playwright/test';
import { newEmail, PASSWORD, signUp } from '../../server/test/support/people';
import { fill, resetCodeFor, signIn } from '../app';
import { tab } from '../write-steps';

const IS_OWN = 'Nobody else can change a person’s own account';
const NEW_PASSWORD = 'another long password';
const toProfile = [tab('Settings'), 'Profile'];
const signedOut = { enter: (page) => page.goto('/app/'), colleague: IS_OWN };
const typeEmail = (page, { email, owner }) => fill(page, 'Email', email ?? owner.email);
const backAtSignIn = { steps: ['Sign in'], shows: 'Welcome back' };

const signsInWith =
  (password) =>
  async ({ owner, email = owner.email }) =>
    expect((await owner.attempt('signIn', { email, password })).status).toBe(200);
const isSignedOut = (who) => async (shop) => expect((await shop[who].attempt('getMe', {})).status).toBe(401);

const invited = (status) => ({
  file: 'auth/screens/accept-invite-screen',
  async arrange({ owner, brandId, storeId }) {
    const person = await signUp(owner);
    return {
      person,
      invitation: await owner.call('invite', { brandId, email: person.email, role: 'staff', storeIds: [storeId] }),
    };
  },
  enter: (page, { person }) => signIn(page, person.email),
  colleague: { does: ({ owner, storeId }) => owner.call('updateStore', { id: storeId, name: 'Theirs' }) },
  check: async ({ owner, invitation }) =>
    expect((await owner.call('getMembership', { id: invitation.id })).status).toBe(status),
});
const typeCode = (page, { invitation }) => fill(page, 'Code', invitation.code);

export const writes = {
  'Sign in': {
    ...signedOut,
    file: 'auth/screens/sign-in-screen',
    route: 'signIn',
    steps: [typeEmail, { Password: PASSWORD }],
    button: 'Sign in',
    isHarmlessToRepeat: true,
    elsewhere: false,
    check: signsInWith(PASSWORD),
  },
  'Sign up': {
    ...signedOut,
    file: 'auth/screens/sign-up-screen',
    route: 'signUp',
    arrange: () => ({ email: newEmail() }),
    steps: ['Sign up', { Name: 'Nadia' }, typeEmail, { Password: PASSWORD }],
    button: 'Sign up',
    elsewhere: backAtSignIn,
    check: signsInWith(PASSWORD),
  },
  'Mail a reset code': {
    ...signedOut,
    file: 'auth/screens/reset-password-screen',
    route: 'forgotPassword',
    steps: ['Forgot password', typeEmail],
    button: 'Mail me a code',
    isHarmlessToRepeat: true,
    elsewhere: backAtSignIn,
    check: signsInWith(PASSWORD),
  },
  'Reset the password': {
    ...signedOut,
    file: 'auth/screens/reset-password-screen',
    route: 'resetPassword',
    steps: [
      'Forgot password',
      typeEmail,
      (page, { owner }) => fill(page, 'Code', resetCodeFor(owner.email)),
      { 'New password': NEW_PASSWORD },
    ],
    button: 'Set password',
    elsewhere: backAtSignIn,
    check: signsInWith(NEW_PASSWORD),
  },
  'Accept an invitation': {
    ...invited('active'),
    route: 'acceptInvite',
    steps: [typeCode],
    button: 'Accept',
    elsewhere: { steps: ['Not now'], shows: 'New brand' },
  },
  'Decline an invitation': {
    ...invited('removed'),
    route: 'declineInvite',
    steps: [typeCode, 'Decline'],
    button: 'Decline',
    again: ['Decline'],
    elsewhere: { steps: ['Not now'], shows: 'New brand' },
  },
  'Change the password': {
    file: 'accounts/screens/password-screen',
    route: 'changePassword',
    steps: [...toProfile, 'Change password', { 'Current password': PASSWORD, 'New password': NEW_PASSWORD }],
    button: 'Save',
    colleague: IS_OWN,
    check: signsInWith(NEW_PASSWORD),
  },
  'Edit the profile': {
    file: 'accounts/screens/profile-screen',
    route: 'updateMe',
    steps: [...toProfile, { Name: 'Liv' }],
    button: 'Save',
    colleague: IS_OWN,
    check: async ({ owner }) => expect((await owner.call('getMe', {})).user.name).toBe('Liv'),
  },
  'Sign out everywhere': {
    file: 'accounts/screens/profile-screen',
    route: 'signOut',
    steps: [...toProfile, 'Sign out everywhere'],
    button: 'Sign out',
    again: ['Sign out everywhere'],
    colleague: IS_OWN,
    elsewhere: false,
    check: isSignedOut('owner'),
  },
  'Sign a device out': {
    file: 'accounts/screens/devices-screen',
    route: 'revokeDevice',
    steps: [...toProfile, 'Devices', /^Unknown device/],
    button: 'Sign out',
    again: [/^Unknown device/],
    colleague: IS_OWN,
    check: isSignedOut('owner'),
  },
  'Request deletion': {
    file: 'accounts/components/deletion-button',
    route: 'requestDeletion',
    enter: (page, { staff }) => signIn(page, staff.email),
    steps: ['Profile', 'Request data deletion'],
    button: 'Request',
    colleague: IS_OWN,
    elsewhere: false,
    check: isSignedOut('staff'),
  },
  'Withdraw a deletion request': {
    file: 'accounts/screens/deletion-pending-screen',
    route: 'withdrawDeletion',
    arrange: ({ staff }) => staff.call('requestDeletion', {}),
    enter: (page, { staff }) => signIn(page, staff.email),
    steps: [],
    button: 'Withdraw the request',
    colleague: IS_OWN,
    elsewhere: false,
    check: async ({ owner, staff }) =>
      expect((await owner.call('getMembership', { id: staff.memberId })).erasesAt).toBeNull(),
  },
};
