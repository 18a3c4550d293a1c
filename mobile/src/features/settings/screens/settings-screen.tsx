import { useTranslation } from 'react-i18next';
import { Button, LinkRow, Screen, Section } from '@/components/ui';
import { DeletionButton } from '@/features/accounts/components/deletion-button';
import { AlertsSwitch } from '@/features/alerts/components/alerts-switch';
import { FileLinks } from '@/features/exports/components/file-links';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';
import { signOut } from '@/services/auth/sign-in';
import { PersonCard } from '../components/person-card';
import { StoreSection } from '../components/store-section';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'accounts', 'members', 'payments', 'storeSettings', 'tills']);
  const { open, canOpen } = useOpen();
  const { access, membership } = useScope();
  const { brandName, currency } = membership;
  return (
    <Screen title={t('common:screens.Settings')}>
      <Section>
        <PersonCard />
        <LinkRow icon="person-outline" label={t('accounts:profile')} onPress={() => open('Profile')} />
        <LinkRow
          icon="language-outline"
          tone="violet"
          label={t('accounts:language')}
          detail={t('ownLanguage')}
          onPress={() => open('Profile')}
        />
        <LinkRow icon="key-outline" tone="amber" label={t('members:myAccess')} onPress={() => open('MyAccess')} />
        {access.can('stock.read') && <AlertsSwitch />}
      </Section>
      {(canOpen('CashDrawer') || canOpen('BrandDetails')) && (
        <Section title={t('business')}>
          {canOpen('CashDrawer') && (
            <LinkRow icon="cash-outline" tone="teal" label={t('payments:title')} onPress={() => open('CashDrawer')} />
          )}
          {canOpen('Tills') && (
            <LinkRow icon="calculator-outline" tone="green" label={t('tills:title')} onPress={() => open('Tills')} />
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
      <FileLinks />
      <Button kind="outline" icon="log-out-outline" label={t('accounts:signOut')} onPress={signOut} />
      <DeletionButton />
    </Screen>
  );
}
