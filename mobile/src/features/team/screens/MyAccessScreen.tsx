import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { useScope } from '@/hooks/useScope';
import { GrantSection } from '../components/GrantSection';
import { LeaveButton } from '../components/LeaveButton';

export function MyAccessScreen() {
  const { t } = useTranslation('team');
  const { membership } = useScope();
  return (
    <Screen title={t('myAccess')} subtitle={membership.brandName}>
      <GrantSection grant={membership} startsOpen />
      <LeaveButton />
    </Screen>
  );
}
