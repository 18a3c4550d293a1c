import type { AccessAction, Membership } from '@backoffice/core';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

/** Someone who has not accepted yet is known only by their address. */
export const nameOf = ({ name, email }: Pick<Membership, 'name' | 'email'>): string => name ?? email ?? '';

export const hasExpired = ({ expiresAt }: Membership): boolean =>
  expiresAt !== null && Date.parse(expiresAt) <= Date.now();

export const actionMarks: Record<AccessAction, { icon: IconName; tone: Tone }> = {
  created: { icon: 'flag-outline', tone: 'violet' },
  invited: { icon: 'mail-outline', tone: 'blue' },
  resent: { icon: 'mail-outline', tone: 'blue' },
  revoked: { icon: 'close', tone: 'grey' },
  accepted: { icon: 'checkmark', tone: 'green' },
  declined: { icon: 'close', tone: 'grey' },
  changed: { icon: 'swap-horizontal', tone: 'amber' },
  removed: { icon: 'person-remove-outline', tone: 'red' },
  left: { icon: 'exit-outline', tone: 'red' },
  transferred: { icon: 'key-outline', tone: 'violet' },
  erased: { icon: 'trash-outline', tone: 'grey' },
};
