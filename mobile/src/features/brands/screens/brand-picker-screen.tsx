import { useTranslation } from 'react-i18next';
import { Button, IconCircle, Initial, Pill, Placeholder, RowCard, Screen } from '@/components/ui';
import { useRoleName } from '@/features/members/wording';
import { useOpen } from '@/navigation/use-open';
import { chooseBrand, useSession } from '@/services/auth/session';

export function BrandPickerScreen() {
  const { t } = useTranslation(['brands', 'accounts', 'members']);
  const { open, back } = useOpen();
  const roleName = useRoleName();
  const { me, brandId: current } = useSession();
  const { memberships = [], invites = [], suspensions = [] } = me ?? {};
  return (
    <Screen
      title={t('brands')}
      actions={[{ icon: 'person-outline', label: t('accounts:profile'), onPress: () => open('Profile') }]}
      footer={<Button icon="add" label={t('newBrand')} onPress={() => open('NewBrand')} />}
    >
      {invites.map(({ id, brandName, ...offer }) => (
        <RowCard
          key={id}
          lead={<IconCircle name="mail" tone="amber" />}
          title={brandName}
          detail={roleName(offer)}
          pills={<Pill tone="amber" label={t('invitation')} />}
          onPress={() => useSession.setState({ invite: { id } })}
        />
      ))}
      {memberships.map(({ brandId, brandName, ...held }) => (
        <RowCard
          key={brandId}
          lead={<Initial of={brandName} />}
          title={brandName}
          pills={<Pill tone="gold" label={roleName(held)} />}
          onPress={() => (brandId === current ? back() : chooseBrand(brandId))}
        />
      ))}
      {suspensions.map(({ id, brandName }) => (
        <RowCard
          key={id}
          lead={<IconCircle name="pause" tone="grey" />}
          title={brandName}
          detail={t('members:suspendedDetail')}
          pills={<Pill label={t('members:suspended')} />}
        />
      ))}
      {memberships.length + suspensions.length === 0 && (
        <Placeholder icon="storefront-outline" title={t('first')} detail={t('firstDetail')} />
      )}
    </Screen>
  );
}
