import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Initial, Pill, Tappable, Text } from '@/components/ui';
import { useRolesHere } from '@/features/members/wording';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { useSession } from '@/services/auth/session';

export function Greeting() {
  const { t } = useTranslation(['home', 'common', 'brands']);
  const { open } = useOpen();
  const { membership, storeId } = useScope();
  const name = useSession().me?.user.name ?? '';
  const [rolesHere, storeName] = [useRolesHere(), useStoreName()];
  const place = [storeId ? storeName(storeId) : t('common:allStores'), membership.brandName]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Initial of={name} onBrand />
        <View className="flex-1">
          <Text kind="caption" tone="white">
            {t('hello')}
          </Text>
          <Text kind="heading" tone="white" role="heading" numberOfLines={1}>
            {name.split(' ')[0]}
          </Text>
          <Pill tone="gold" label={rolesHere} />
        </View>
        <IconButton
          kind="onBrand"
          icon="swap-horizontal"
          label={t('brands:switchBrand')}
          onPress={() => open('BrandPicker')}
        />
      </View>
      <Tappable
        role="button"
        aria-label={`${t('switchStore')}: ${place}`}
        onPress={() => open('StorePicker')}
        className="min-h-11 flex-row items-center gap-2 rounded-2xl bg-ink/20 px-4 py-2 active:opacity-70"
      >
        <Icon name="storefront-outline" color="white" />
        <Text kind="label" tone="white" className="flex-1">
          {place}
        </Text>
        <Icon name="chevron-down" color="white" />
      </Tappable>
    </View>
  );
}
