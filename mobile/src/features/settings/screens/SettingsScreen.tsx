import { useTranslation } from 'react-i18next';
import { LinkRow, Screen, Section } from '@/components/ui';
import { useScope } from '@/hooks/useScope';
import { useStores } from '@/hooks/useStores';
import { useOpen } from '@/navigation/useOpen';
import { signOut } from '@/services/auth/sign-in';

const businessLinks = [
  { name: 'PaymentMethods', icon: 'card-outline' },
  { name: 'OrderFlow', icon: 'list-outline' },
  { name: 'ReceiptDefaults', icon: 'receipt-outline' },
  { name: 'OnlineOrdering', icon: 'globe-outline' },
  { name: 'BrandDetails', icon: 'business-outline' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'account', 'team', 'cash', 'storeSettings']);
  const { open, canOpen } = useOpen();
  const { storeId } = useScope();
  const stores = useStores().data?.filter(({ id }) => id === (storeId ?? id));
  const links = businessLinks.filter(({ name }) => canOpen(name));
  return (
    <Screen title={t('common:screens.Settings')}>
      <Section title={t('you')}>
        <LinkRow icon="person-outline" label={t('account:profile')} onPress={() => open('Profile')} />
        <LinkRow icon="key-outline" tone="amber" label={t('team:myAccess')} onPress={() => open('MyAccess')} />
        <LinkRow icon="log-out-outline" tone="grey" label={t('account:signOut')} onPress={signOut} />
      </Section>
      {(canOpen('CashDrawer') || links.length > 0) && (
        <Section title={t('storeSettings:business')}>
          {canOpen('CashDrawer') && (
            <LinkRow icon="cash-outline" tone="green" label={t('cash:title')} onPress={() => open('CashDrawer')} />
          )}
          {links.map(({ name, icon }) => (
            <LinkRow key={name} icon={icon} label={t(`storeSettings:screens.${name}`)} onPress={() => open(name)} />
          ))}
        </Section>
      )}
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
