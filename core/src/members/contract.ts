import { z } from 'zod';
import { permissions } from '../access/permissions';
import { protectedField } from '../access/protected-fields';
import { typedCode } from '../accounts/codes';
import { brandEntity } from '../brands/contract';
import { email, id, nothing, searchText } from '../contract/fields';
import { brandList, pageOf, paging } from '../contract/lists';
import { route } from '../contract/route';
import { assignmentEntity, assignmentRoutes } from './assignments-contract';
import {
  builtInRole as role,
  confirmingPassword as password,
  grantFields,
  shownGrant,
  storeIdList,
} from './grant-fields';
import { roleRoutes } from './roles-contract';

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
  'suspended',
  'resumed',
  'signed_out',
  'assigned',
  'unassigned',
  'role_created',
  'role_changed',
  'role_deleted',
  'till_created',
  'till_rekeyed',
  'till_revoked',
  'exported',
] as const;
export type AccessAction = (typeof accessActions)[number];

const membership = shownGrant.extend({
  id: z.string(),
  brandId: z.string(),
  userId: z.string().nullable(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  status: z.enum(membershipStatuses),
  /** An active member who has no access until they are resumed. */
  suspended: z.boolean(),
  /** When the account will be erased, if its holder has asked for that. */
  erasesAt: protectedField('members.manage', z.string().nullable()),
  /** Further grants that are current or yet to start. */
  assignments: z.array(assignmentEntity),
  expiresAt: z.string().nullable(),
  /** Whether the caller may resend or revoke this invitation. */
  mayResend: z.boolean(),
  /** Whether the caller may invite this former member back as they were. */
  mayInviteAgain: z.boolean(),
});
export type Membership = z.output<typeof membership>;

// A repeat under an idempotency key has no code, since only its hash is kept.
const invitation = membership.extend({
  brandName: z.string(),
  code: z.string().optional(),
  link: z.string().optional(),
  mail: z.enum(['sent', 'failed', 'limited', 'off']).optional(),
});
export type Invitation = z.output<typeof invitation>;

// As things were named at the time. Only entries about a named role, an assignment or a till have the optional fields.
const loggedGrant = z.object({
  role,
  storeIds: z.array(z.string()),
  roleId: z.string().optional(),
  roleName: z.string().optional(),
  startsAt: z.string().optional(),
  endsAt: z.string().optional(),
  permissions: z.array(z.enum(permissions)).optional(),
  managersMayInvite: z.boolean().optional(),
});
export type LoggedGrant = z.output<typeof loggedGrant>;
const loggedExport = z.object({
  kind: z.string(),
  storeId: z.string().optional(),
  from: z.string().optional(),
  to: z.string().optional(),
});
export type LoggedExport = z.output<typeof loggedExport>;
const accessLogEntry = z.object({
  id: z.string(),
  action: z.enum(accessActions),
  at: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  /** The member or till concerned. Null in an entry about a role or an export. */
  membershipId: z.string().nullable(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  before: loggedGrant.nullable(),
  after: loggedGrant.nullable(),
  exported: loggedExport.optional(),
});
export type AccessLogEntry = z.output<typeof accessLogEntry>;

const change = { method: 'POST', record: 'memberships', changesAccess: true } as const;

export const membersRoutes = {
  ...roleRoutes,
  ...assignmentRoutes,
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
    summary: 'Decline an invitation with its code or, without it, hide it from this account',
    method: 'POST',
    path: '/invites/:id/decline',
    access: 'signedIn',
    input: z.strictObject({ code: typedCode.optional() }),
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
    access: 'members.readOwn',
    input: brandList({
      status: z.enum(membershipStatuses).optional(),
      role: role.optional(),
      /** Only those who have this named role, as their own or by assignment. */
      roleId: id.optional(),
      storeId: id.optional(),
      /** Only those who hold this right now, in `storeId` if that is given. */
      permission: z.enum(permissions).optional(),
      /** Only this member's invitations. */
      invitedBy: id.optional(),
      q: searchText,
    }),
    output: pageOf(membership),
  }),
  getMembership: route({
    summary: 'Read one member',
    method: 'GET',
    path: '/memberships/:id',
    record: 'memberships',
    access: 'members.readOwn',
    input: nothing,
    output: membership,
  }),
  updateMembership: route({
    summary: 'Change a member’s role or stores',
    ...change,
    method: 'PATCH',
    path: '/memberships/:id',
    access: 'members.manage',
    input: z.strictObject({ role: role.optional(), roleId: id.nullish(), storeIds: storeIdList.optional(), password }),
    output: membership,
  }),
  removeMembership: route({
    summary: 'Leave the brand or, as an owner, remove a member',
    ...change,
    path: '/memberships/:id/remove',
    access: 'brand.leave',
    input: z.strictObject({ password }),
  }),
  suspendMembership: route({
    summary: 'End a member’s access until it is resumed',
    ...change,
    path: '/memberships/:id/suspend',
    access: 'members.manage',
    input: z.strictObject({ password }),
    output: membership,
  }),
  resumeMembership: route({
    summary: 'Give a suspended member their access back',
    ...change,
    path: '/memberships/:id/resume',
    access: 'members.manage',
    input: z.strictObject({ password }),
    output: membership,
  }),
  signOutMember: route({
    summary: 'End all of a member’s sign-ins, on every device',
    ...change,
    path: '/memberships/:id/sign-out',
    access: 'members.manage',
    input: nothing,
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
