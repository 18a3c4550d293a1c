import { useTranslation } from 'react-i18next';
import { Button, LinkRow, Screen, Section } from '@/components/ui';
import { DeletionButton } from '@/features/account/components/DeletionButton';
import { AlertsSwitch } from '@/features/alerts/components/AlertsSwitch';
import { useScope } from '@/hooks/useScope';
import { useOpen } from '@/navigation/useOpen';
import { signOut } from '@/services/auth/sign-in';
import { PersonCard } from '../components/PersonCard';
import { StoreSection } from '../components/StoreSection';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'account', 'team', 'cash', 'storeSettings']);
  const { open, canOpen } = useOpen();
  const { brandName, currency } = useScope().membership;
  return (
    <Screen title={t('common:screens.Settings')}>
      <Section>
        <PersonCard />
        <LinkRow icon="person-outline" label={t('account:profile')} onPress={() => open('Profile')} />
        <LinkRow
          icon="language-outline"
          tone="violet"
          label={t('account:language')}
          detail={t('ownLanguage')}
          onPress={() => open('Profile')}
        />
        <LinkRow icon="key-outline" tone="amber" label={t('team:myAccess')} onPress={() => open('MyAccess')} />
        <AlertsSwitch />
      </Section>
      {(canOpen('CashDrawer') || canOpen('BrandDetails')) && (
        <Section title={t('business')}>
          {canOpen('CashDrawer') && (
            <LinkRow icon="cash-outline" tone="teal" label={t('cash:title')} onPress={() => open('CashDrawer')} />
          )}
          {canOpen('BrandDetails') && (
            <LinkRow
              icon="business-outline"
              tone="blue"
              label={t('storeSettings:screens.BrandDetails')}
              detail={`${brandName} · ${currency}`}
              onPress={() => open('BrandDetails')}
            />
          )}
        </Section>
      )}
      {canOpen('StoreForm') && <StoreSection />}
      <Button kind="outline" icon="log-out-outline" label={t('account:signOut')} onPress={signOut} />
      <DeletionButton />
    </Screen>
  );
}
