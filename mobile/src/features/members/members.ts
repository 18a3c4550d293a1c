import { isInvitationOpen, type AccessAction, type Assignment, type Membership } from '@backoffice/core';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

/** Someone who has not accepted yet is known only by their address. */
export const nameOf = ({ name, email }: Pick<Membership, 'name' | 'email'>): string => name ?? email ?? '';

export const hasExpired = (invitation: Membership): boolean => !isInvitationOpen(invitation, new Date().toISOString());

export const hasStarted = ({ startsAt }: Pick<Assignment, 'startsAt'>): boolean =>
  !startsAt || Date.parse(startsAt) <= Date.now();

/** Someone suspended or awaiting deletion cannot receive the brand. */
export const mayInherit = ({ suspended, erasesAt }: Membership): boolean => !suspended && !erasesAt;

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
  suspended: { icon: 'pause', tone: 'red' },
  resumed: { icon: 'play', tone: 'green' },
  signed_out: { icon: 'phone-portrait-outline', tone: 'amber' },
  assigned: { icon: 'add', tone: 'green' },
  unassigned: { icon: 'remove', tone: 'grey' },
  role_created: { icon: 'ribbon-outline', tone: 'green' },
  role_changed: { icon: 'ribbon-outline', tone: 'amber' },
  role_deleted: { icon: 'ribbon-outline', tone: 'grey' },
  till_created: { icon: 'calculator-outline', tone: 'green' },
  till_rekeyed: { icon: 'calculator-outline', tone: 'amber' },
  till_revoked: { icon: 'calculator-outline', tone: 'red' },
  exported: { icon: 'download-outline', tone: 'blue' },
};
