import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { useScope } from '@/hooks/use-scope';
import { GrantSection } from '../components/grant-section';
import { LeaveButton } from '../components/leave-button';

export function MyAccessScreen() {
  const { t } = useTranslation('members');
  const { membership } = useScope();
  return (
    <Screen title={t('myAccess')} subtitle={membership.brandName}>
      <GrantSection grant={membership} startsOpen />
      <LeaveButton />
    </Screen>
  );
}
