import { Access, hasEnded, type Grant } from './grants';

/** Whether someone may make, resend or revoke an invitation that offers this grant. */
export function mayOffer(inviter: Access, offer: Grant): boolean {
  if (inviter.can('members.manage')) return true;
  // Cover that has an end invites only staff.
  const backing = offer.roleId ? new Access(inviter.grants.filter(({ endsAt }) => !endsAt)) : inviter;
  return (
    offer.managersMayInvite &&
    [...offer.permissions, 'members.invite' as const].every(
      (right) => backing.can(right) && backing.storesWith(right, offer.storeIds).length === offer.storeIds.length,
    )
  );
}

/** When the cover that an offer rests on ends, if it rests on any. Its invitation lasts no longer. */
export function endOfOffer({ grants }: Access, offer: Grant): string | undefined {
  return grants
    .flatMap(({ endsAt }) => endsAt ?? [])
    .sort()
    .find((moment) => !mayOffer(new Access(grants.filter((grant) => !hasEnded(grant, moment))), offer));
}

export const isInvitationOpen = ({ expiresAt }: { expiresAt: string | null }, now: string): boolean =>
  expiresAt !== null && expiresAt > now;
