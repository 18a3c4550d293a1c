import { fold } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListScreen, RowCard } from '@/components/ui';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useStores } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { useSession } from '@/services/auth/session';

export function StorePickerScreen() {
  const { t } = useTranslation(['brands', 'common']);
  const { open, back, canOpen } = useOpen();
  const { membership, access } = useScope();
  const stores = useStores();
  const search = useSearch();
  const choose = (storeId: string | null) =>
    storeId === useSession.getState().storeId ? back() : useSession.setState({ storeId });
  const offersAll = access.hasEveryStore && Boolean(stores.data?.length);
  return (
    <ListScreen
      title={t('stores')}
      subtitle={membership.brandName}
      search={search}
      actions={[{ icon: 'swap-horizontal', label: t('switchBrand'), onPress: () => open('BrandPicker') }]}
      add={canOpen('StoreForm') && { label: t('addStore'), onPress: () => open('StoreForm') }}
      list={{ ...stores, data: stores.data?.filter(({ name }) => fold(name).includes(fold(search.text))) }}
      lead={
        offersAll ? (
          <RowCard
            lead={<IconCircle name="albums" tone="violet" />}
            title={t('common:allStores')}
            onPress={() => choose(null)}
          />
        ) : undefined
      }
      row={({ id, name, address }) => (
        <RowCard lead={<IconCircle name="storefront" />} title={name} detail={address} onPress={() => choose(id)} />
      )}
      empty={{
        icon: 'storefront-outline',
        title: t('firstStore'),
        action: { label: t('addStore'), onPress: () => open('StoreForm') },
      }}
    />
  );
}
