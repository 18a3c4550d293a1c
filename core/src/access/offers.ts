import { Access, hasEnded, type Grant } from './grants';
import type { HeldRole } from './roles';

/** Those of the stores in which someone may offer a role. */
export function storesToOffer(inviter: Access, offered: HeldRole, storeIds: string[]): string[] {
  if (inviter.can('members.manage')) return storeIds;
  if (!offered.managersMayInvite) return [];
  // Cover that has an end invites only staff.
  const backing = offered.roleId ? new Access(inviter.grants.filter(({ endsAt }) => !endsAt)) : inviter;
  return offered.permissions.reduce(
    (stores, right) => backing.storesWith(right, stores),
    backing.storesWith('members.invite', storeIds),
  );
}

/** Whether someone may make, resend or revoke an invitation that offers this grant. */
export const mayOffer = (inviter: Access, { storeIds, ...offered }: Grant): boolean =>
  inviter.can('members.manage') ||
  (storeIds.length > 0 && storesToOffer(inviter, offered, storeIds).length === storeIds.length);

/** When the cover that an offer rests on ends, if it rests on any. Its invitation lasts no longer. */
export function endOfOffer({ grants }: Access, offer: Grant): string | undefined {
  return grants
    .flatMap(({ endsAt }) => endsAt ?? [])
    .sort()
    .find((moment) => !mayOffer(new Access(grants.filter((grant) => !hasEnded(grant, moment))), offer));
}

export const isInvitationOpen = ({ expiresAt }: { expiresAt: string | null }, now: string): boolean =>
  expiresAt !== null && expiresAt > now;
