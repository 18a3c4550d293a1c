import { DELETION_DELAY_DAYS, inZone, routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, Placeholder, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useAction } from '@/hooks/use-save';
import { useSession } from '@/services/auth/session';
import { refreshMe, signOut } from '@/services/auth/sign-in';

export function DeletionPendingScreen() {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const { run } = useAction();
  const user = useSession().me?.user;
  const requestedAt = user?.deletionRequestedAt;
  const erasedAt = requestedAt && inZone(requestedAt, 'UTC').plus({ days: DELETION_DELAY_DAYS }).toISO();
  const withdraw = () => run((send) => send(routes.withdrawDeletion, {}).then(() => refreshMe()));
  return (
    <Screen title={t('profile')} subtitle={user?.email}>
      <Placeholder
        icon="hourglass-outline"
        title={t('pending')}
        detail={erasedAt ? t('pendingDetail', { time: format.dateTime(erasedAt) }) : undefined}
        action={{ label: t('withdraw'), onPress: withdraw }}
      />
      <Button kind="link" label={t('signOut')} onPress={signOut} />
    </Screen>
  );
}
