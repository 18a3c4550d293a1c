import type { Membership } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { hasExpired } from '../members';
import { useRoleName } from '../wording';

export function MemberPills({ member }: { member: Membership }) {
  const { t } = useTranslation('members');
  const roleName = useRoleName();
  const format = useFormat();
  const isSelf = useScope().membership.id === member.id;
  return (
    <>
      <Pill tone={member.status === 'removed' ? 'grey' : 'gold'} label={roleName(member)} />
      {isSelf && <Pill label={t('you')} />}
      {member.suspended && <Pill tone="red" icon="pause" label={t('suspended')} />}
      {member.status === 'active' && member.erasesAt && (
        <Pill tone="red" icon="hourglass-outline" label={t('erasesOn', { day: format.date(member.erasesAt) })} />
      )}
      {member.status === 'removed' && <Pill icon="remove-circle-outline" label={t('noAccess')} />}
      {member.status === 'invited' &&
        (hasExpired(member) ? (
          <Pill tone="amber" icon="time-outline" label={t('expired')} />
        ) : (
          <Pill tone="blue" icon="mail-outline" label={t('invited')} />
        ))}
    </>
  );
}
