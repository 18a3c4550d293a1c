import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { CoverSection } from '../components/cover-section';
import { GrantSection } from '../components/grant-section';
import { LeaveButton } from '../components/leave-button';

export function MyAccessScreen() {
  const { t } = useTranslation('members');
  const { membership } = useScope();
  const { data: own } = useRead(routes.getMembership, { id: membership.id });
  return (
    <Screen title={t('myAccess')} subtitle={membership.brandName}>
      {own && <CoverSection member={own} />}
      {membership.grants.map((grant, index) => (
        <GrantSection key={index} grant={grant} startsOpen />
      ))}
      <LeaveButton />
    </Screen>
  );
}
