import { Access, mayOffer, routes, type Grant } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useAll } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useRoles } from '../use-roles';

/** Names the invitations and till keys that end if a member is left with these grants. */
export function LossNotices({ memberId, leftWith = [] }: { memberId: string; leftWith?: Grant[] }) {
  const { t } = useTranslation('members');
  const { brandId, can } = useScope();
  const { grantOf } = useRoles();
  const storeName = useStoreName();
  const left = new Access(leftWith);
  const { data: invitations = [] } = useAll(routes.listMemberships, { brandId, invitedBy: memberId });
  const { data: tills = [] } = useAll(
    routes.listTills,
    { brandId, keyedBy: memberId },
    { enabled: can('tills.manage') },
  );
  const revoked = invitations.filter((invitation) => !mayOffer(left, grantOf(invitation)));
  const stopped = left.can('tills.manage') ? [] : tills.filter(({ revokedAt }) => !revokedAt);
  return (
    <>
      {stopped.length > 0 && (
        <Notice
          title={t('tillsWillStop')}
          detail={stopped.map(({ name, storeId }) => [name, storeName(storeId)].filter(Boolean).join(' · ')).join('\n')}
        />
      )}
      {revoked.length > 0 && (
        <Notice title={t('invitationsWillEnd')} detail={revoked.map(({ email }) => email).join('\n')} />
      )}
    </>
  );
}
