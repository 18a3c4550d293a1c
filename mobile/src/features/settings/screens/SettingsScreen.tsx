import { useTranslation } from 'react-i18next';
import { LinkRow, Screen, Section } from '@/components/ui';
import { useScope } from '@/hooks/useScope';
import { useStores } from '@/hooks/useStores';
import { useOpen } from '@/navigation/useOpen';
import { signOut } from '@/services/auth/sign-in';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'account', 'team']);
  const { open, canOpen } = useOpen();
  const { storeId } = useScope();
  const stores = useStores().data?.filter(({ id }) => id === (storeId ?? id));
  return (
    <Screen title={t('common:screens.Settings')}>
      <Section title={t('you')}>
        <LinkRow icon="person-outline" label={t('account:profile')} onPress={() => open('Profile')} />
        <LinkRow icon="key-outline" tone="amber" label={t('team:myAccess')} onPress={() => open('MyAccess')} />
        <LinkRow icon="log-out-outline" tone="grey" label={t('account:signOut')} onPress={signOut} />
      </Section>
      {canOpen('StoreForm') && (
        <Section title={t('storeDetails')}>
          {stores?.map((store) => (
            <LinkRow
              key={store.id}
              icon="storefront-outline"
              label={store.name}
              detail={store.address}
              onPress={() => open('StoreForm', { store })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
