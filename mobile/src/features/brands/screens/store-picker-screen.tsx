import { fold } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, IconCircle, ListScreen, RowCard, type PlaceholderText } from '@/components/ui';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useStoresWithShut } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { useSession } from '@/services/auth/session';
import { ShutStoreRow, StoreRow } from '../components/store-row';

export function StorePickerScreen() {
  const { t } = useTranslation(['brands', 'common', 'storeSettings']);
  const { open, back, canOpen } = useOpen();
  const { membership, access } = useScope();
  const stores = useStoresWithShut();
  const search = useSearch();
  const [asksForShut, setAsksForShut] = useState(false);
  const shutNames = stores.data?.filter(({ archived }) => archived).map(({ name }) => name) ?? [];
  const showsShut = asksForShut && shutNames.length > 0;
  const shown = stores.data?.filter(
    ({ name, archived }) => archived === showsShut && fold(name).includes(fold(search.text)),
  );
  const choose = (storeId: string | null) =>
    storeId === useSession.getState().storeId ? back() : useSession.setState({ storeId });
  const offersAll = access.hasEveryStore && !showsShut && Boolean(stores.data?.length);
  const add = canOpen('StoreForm') && { label: t('addStore'), onPress: () => open('StoreForm') };
  const empty: PlaceholderText = add
    ? { icon: 'storefront-outline', title: t(shutNames.length > 0 ? 'noOpenStore' : 'firstStore'), action: add }
    : {
        icon: 'lock-closed-outline',
        title: t('ownShut', { count: shutNames.length, names: shutNames.join(', ') }),
        detail: t('ownShutDetail'),
      };
  return (
    <ListScreen
      title={t('stores')}
      subtitle={membership.brandName}
      search={search}
      actions={[
        // Without a store there is no Settings tab.
        stores.data?.length === 0 &&
          canOpen('BrandDetails') && {
            icon: 'business-outline',
            label: t('storeSettings:screens.BrandDetails'),
            onPress: () => open('BrandDetails'),
          },
        { icon: 'swap-horizontal', label: t('switchBrand'), onPress: () => open('BrandPicker') },
      ]}
      add={add}
      filters={
        shutNames.length > 0 && (
          <Chips
            label={t('stores')}
            options={[
              { value: false, label: t('openOnes') },
              { value: true, label: t('shutOnes') },
            ]}
            value={showsShut}
            onChange={setAsksForShut}
          />
        )
      }
      list={{ ...stores, data: shown }}
      lead={
        offersAll ? (
          <RowCard
            lead={<IconCircle name="albums" tone="violet" />}
            title={t('common:allStores')}
            onPress={() => choose(null)}
          />
        ) : undefined
      }
      row={(store) =>
        showsShut ? <ShutStoreRow store={store} /> : <StoreRow store={store} onPress={() => choose(store.id)} />
      }
      empty={empty}
    />
  );
}
