import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder, Screen } from '@/components/ui';
import { useAction } from '@/hooks/useSave';
import { rereadMe, signOut } from '@/services/auth/sign-in';

export function DeletionPendingScreen() {
  const { t } = useTranslation('account');
  const { run } = useAction();
  const withdraw = () => run((send) => send(routes.withdrawDeletion, {}).then(() => rereadMe()));
  return (
    <Screen title={t('profile')}>
      <Placeholder icon="hourglass-outline" title={t('pending')} action={{ label: t('withdraw'), onPress: withdraw }} />
      <Button kind="link" label={t('signOut')} onPress={signOut} />
    </Screen>
  );
}
