import { useTranslation } from 'react-i18next';
import { Button, IconCircle, Initial, Pill, Placeholder, RowCard, Screen } from '@/components/ui';
import { useRoleName } from '@/features/members/wording';
import { useOpen } from '@/navigation/use-open';
import { chooseBrand, useSession } from '@/services/auth/session';

export function BrandPickerScreen() {
  const { t } = useTranslation(['brands', 'accounts']);
  const { open, back } = useOpen();
  const roleName = useRoleName();
  const { me, brandId: current } = useSession();
  const { memberships = [], invites = [] } = me ?? {};
  return (
    <Screen
      title={t('brands')}
      actions={[{ icon: 'person-outline', label: t('accounts:profile'), onPress: () => open('Profile') }]}
      footer={<Button icon="add" label={t('newBrand')} onPress={() => open('NewBrand')} />}
    >
      {invites.map(({ id, brandName, role }) => (
        <RowCard
          key={id}
          lead={<IconCircle name="mail" tone="amber" />}
          title={brandName}
          detail={roleName(role)}
          pills={<Pill tone="amber" label={t('invitation')} />}
          onPress={() => useSession.setState({ invite: { id } })}
        />
      ))}
      {memberships.map(({ brandId, brandName, role }) => (
        <RowCard
          key={brandId}
          lead={<Initial of={brandName} />}
          title={brandName}
          pills={<Pill tone="gold" label={roleName(role)} />}
          onPress={() => (brandId === current ? back() : chooseBrand(brandId))}
        />
      ))}
      {memberships.length === 0 && (
        <Placeholder icon="storefront-outline" title={t('first')} detail={t('firstDetail')} />
      )}
    </Screen>
  );
}
