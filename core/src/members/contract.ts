import { z } from 'zod';
import { roles } from '../access/permissions';
import { typedCode } from '../accounts/codes';
import { knownPassword } from '../accounts/contract';
import { brandEntity } from '../brands/contract';
import { email, id, nothing, searchText } from '../contract/fields';
import { limits } from '../contract/limits';
import { brandList, pageOf, paging } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';

export const INVITATION_DAYS = 7;
export const membershipStatuses = ['invited', 'active', 'removed'] as const;
export const accessActions = [
  'created',
  'invited',
  'resent',
  'revoked',
  'accepted',
  'declined',
  'changed',
  'removed',
  'left',
  'transferred',
  'erased',
] as const;
export type AccessAction = (typeof accessActions)[number];

const role = z.enum(roles);
const storeIds = z
  .array(id)
  .max(limits.storesOfMember)
  .overwrite((ids) => [...new Set(ids)].sort());
const password = knownPassword.optional();

/** An owner lists no stores, and anyone else at least one. */
export const grantFields = z
  .strictObject({ role, storeIds: storeIds.default([]), password })
  .refine(
    (grant) => grant.role === 'owner' || grant.storeIds.length > 0,
    problem({ en: 'Choose at least one store', es: 'Elige al menos una tienda' }, 'storeIds'),
  )
  .refine(
    (grant) => grant.role !== 'owner' || grant.storeIds.length === 0,
    problem(
      {
        en: 'An owner has every store, so list none',
        es: 'Un propietario tiene todas las tiendas: no indiques ninguna',
      },
      'storeIds',
    ),
  );

const membership = z.object({
  id: z.string(),
  brandId: z.string(),
  userId: z.string().nullable(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  role,
  storeIds: z.array(z.string()),
  status: z.enum(membershipStatuses),
  expiresAt: z.string().nullable(),
  /** Whether the caller may resend or revoke this invitation. */
  mayResend: z.boolean(),
});
export type Membership = z.output<typeof membership>;

// A repeat under an idempotency key has no code, since only its hash is kept.
const invitation = membership.extend({
  brandName: z.string(),
  code: z.string().optional(),
  link: z.string().optional(),
  mail: z.enum(['sent', 'failed', 'off']).optional(),
});
export type Invitation = z.output<typeof invitation>;

const loggedGrant = z.object({ role, storeIds: z.array(z.string()) }).nullable();
const accessLogEntry = z.object({
  id: z.string(),
  action: z.enum(accessActions),
  at: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  membershipId: z.string(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  before: loggedGrant,
  after: loggedGrant,
});
export type AccessLogEntry = z.output<typeof accessLogEntry>;

const change = { method: 'POST', record: 'memberships', changesAccess: true } as const;

export const membersRoutes = {
  invite: route({
    summary: 'Invite someone by email',
    method: 'POST',
    path: '/invites',
    access: 'members.invite',
    input: grantFields.safeExtend({ brandId: id, email }),
    output: invitation,
    creates: true,
    changesAccess: true,
  }),
  acceptInvite: route({
    summary: 'Accept an invitation with its code',
    method: 'POST',
    path: '/invites/:id/accept',
    access: 'signedIn',
    input: z.strictObject({ code: typedCode }),
    output: membership,
  }),
  declineInvite: route({
    summary: 'Decline an invitation',
    method: 'POST',
    path: '/invites/:id/decline',
    access: 'signedIn',
    input: nothing,
  }),
  revokeInvite: route({
    summary: 'Revoke an invitation',
    ...change,
    path: '/invites/:id/revoke',
    access: 'members.invite',
    input: nothing,
  }),
  resendInvite: route({
    summary: 'Make a new code and end the old one',
    ...change,
    path: '/invites/:id/resend',
    access: 'members.invite',
    input: z.strictObject({ password }),
    output: invitation,
  }),
  listMemberships: route({
    summary: 'List members and invitations',
    method: 'GET',
    path: '/memberships',
    access: 'members.read',
    input: brandList({
      status: z.enum(membershipStatuses).optional(),
      role: role.optional(),
      storeId: id.optional(),
      q: searchText,
    }),
    output: pageOf(membership),
  }),
  getMembership: route({
    summary: 'Read one member',
    method: 'GET',
    path: '/memberships/:id',
    record: 'memberships',
    access: 'members.read',
    input: nothing,
    output: membership,
  }),
  updateMembership: route({
    summary: 'Change a member’s role or stores',
    ...change,
    method: 'PATCH',
    path: '/memberships/:id',
    access: 'members.manage',
    input: z.strictObject({ role: role.optional(), storeIds: storeIds.optional(), password }),
    output: membership,
  }),
  removeMembership: route({
    summary: 'Leave the brand or, as an owner, remove a member',
    ...change,
    path: '/memberships/:id/remove',
    access: 'brand.leave',
    input: z.strictObject({ password }),
  }),
  transferBrand: route({
    summary: 'Transfer ownership to an active member',
    ...change,
    path: '/brands/:id/transfer',
    record: 'brands',
    access: 'members.manage',
    input: z.strictObject({ membershipId: id, password, stayAs: z.enum(['owner', 'manager']) }),
    output: brandEntity,
  }),
  listAccessLog: route({
    summary: 'Read the access log, newest first',
    method: 'GET',
    path: '/brands/:id/access-log',
    record: 'brands',
    access: 'members.manage',
    input: z.strictObject({ ...paging, membershipId: id.optional() }),
    output: pageOf(accessLogEntry),
  }),
};
