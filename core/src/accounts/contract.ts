import { z } from 'zod';
import { permissions } from '../access/permissions';
import { builtInRoles } from '../access/roles';
import { email, id, name, nothing } from '../contract/fields';
import { pageOf, paging } from '../contract/lists';
import { route } from '../contract/route';
import { languages } from '../text/language';
import { typedCode } from './codes';

export const newPassword = z.string().normalize('NFKC').min(8).max(128);
/** A password being checked has no minimum, so that a short one is simply wrong. */
export const knownPassword = z.string().normalize('NFKC').max(128);

export const DELETED_USER_NAME = 'Deleted user';
/** How the installed app starts its User-Agent header. */
export const APP_AGENT = 'Backoffice';
export const DELETION_DELAY_DAYS = 14;

const user = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  locale: z.enum(languages),
  deletionRequestedAt: z.string().nullable(),
});
export type User = z.output<typeof user>;

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type Tokens = z.output<typeof tokens>;

const grant = z.object({
  role: z.enum(builtInRoles),
  roleId: z.string().nullable(),
  roleName: z.string().nullable(),
  permissions: z.array(z.enum(permissions)),
  managersMayInvite: z.boolean(),
  storeIds: z.array(z.string()),
  endsAt: z.string().nullish(),
});
const place = grant
  .pick({ role: true, roleId: true, roleName: true, storeIds: true })
  .extend({ id: z.string(), brandId: z.string(), brandName: z.string() });
const me = z.object({
  user,
  memberships: z.array(
    place.extend({
      currency: z.string(),
      timezone: z.string(),
      /** The membership's own grant, then those of its assignments that are current. */
      grants: z.array(grant),
      shutStoreIds: z.array(z.string()),
    }),
  ),
  invites: z.array(place.extend({ permissions: grant.shape.permissions, expiresAt: z.string() })),
  suspensions: z.array(place.pick({ id: true, brandName: true })),
});
export type Me = z.output<typeof me>;
export type MyMembership = Me['memberships'][number];
export type MyInvite = Me['invites'][number];

const device = z.object({
  id: z.string(),
  /** The browser or app and its system, as the device gave them. */
  kind: z.string().nullable(),
  signedInAt: z.string().nullable(),
  lastUsedAt: z.string(),
  current: z.boolean(),
});
export type Device = z.output<typeof device>;

const locale = z.enum(languages).optional();

export const accountsRoutes = {
  signUp: route({
    summary: 'Create an account',
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    input: z.strictObject({ name, email, password: newPassword, locale }),
    output: tokens,
    creates: true,
  }),
  signIn: route({
    summary: 'Sign in',
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    input: z.strictObject({ email, password: knownPassword.min(1) }),
    output: tokens,
  }),
  refreshTokens: route({
    summary: 'Exchange a refresh token for new tokens',
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    input: z.strictObject({ refreshToken: z.string().max(500), brandId: id.optional() }),
    output: tokens,
  }),
  signOut: route({
    summary: 'End this sign-in, or all of them',
    method: 'POST',
    path: '/auth/signout',
    access: 'signedIn',
    input: z.strictObject({ everywhere: z.boolean().optional() }),
    openDuringDeletion: true,
  }),
  changePassword: route({
    summary: 'Change the password and end the other sign-ins',
    method: 'POST',
    path: '/auth/password',
    access: 'signedIn',
    input: z.strictObject({ password: knownPassword.min(1), newPassword }),
  }),
  forgotPassword: route({
    summary: 'Mail a reset code, if the account exists',
    method: 'POST',
    path: '/auth/forgot',
    access: 'public',
    input: z.strictObject({ email }),
  }),
  resetPassword: route({
    summary: 'Set a password with a reset code and end every sign-in',
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    input: z.strictObject({ email, code: typedCode, newPassword }),
  }),
  getMe: route({
    summary: 'Read the account, its memberships and its invitations',
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    input: nothing,
    output: me,
    openDuringDeletion: true,
  }),
  updateMe: route({
    summary: 'Edit the account',
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    input: z.strictObject({ name: name.optional(), locale }),
    output: me,
  }),
  listDevices: route({
    summary: 'List the account’s sign-ins, the latest used first',
    method: 'GET',
    path: '/me/devices',
    access: 'signedIn',
    input: z.strictObject(paging),
    output: pageOf(device),
  }),
  revokeDevice: route({
    summary: 'End one of the account’s sign-ins',
    method: 'POST',
    path: '/me/devices/:id/revoke',
    access: 'signedIn',
    input: nothing,
  }),
  requestDeletion: route({
    summary: 'Ask for the account to be erased',
    method: 'POST',
    path: '/me/deletion',
    access: 'signedIn',
    input: nothing,
  }),
  withdrawDeletion: route({
    summary: 'Withdraw the deletion request',
    method: 'DELETE',
    path: '/me/deletion',
    access: 'signedIn',
    input: nothing,
    openDuringDeletion: true,
  }),
};
