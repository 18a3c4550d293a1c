import { routes, type Store } from '@backoffice/core';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListScreen, Loaded, RowCard, Screen } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';
import { useStores } from '@/hooks/useStores';

export interface StorePageProps {
  title: string;
  store: Store;
}

/** Shows a store's own setting. Under "All stores" it first asks which store. */
export function ForOneStore({ title, page: Page }: { title: string; page: ComponentType<StorePageProps> }) {
  const { t } = useTranslation('storeSettings');
  const [chosenId, setChosenId] = useState<string>();
  const id = useScope().storeId ?? chosenId ?? '';
  const stores = useStores();
  const reading = useRead(routes.getStore, { id }, { enabled: id !== '' });
  const store = reading.data ?? stores.data?.find((listed) => listed.id === id);
  if (store) return <Page key={id} title={title} store={store} />;
  if (id)
    return (
      <Screen title={title}>
        <Loaded reading={reading}>{() => null}</Loaded>
      </Screen>
    );
  return (
    <ListScreen
      title={title}
      subtitle={t('chooseStore')}
      list={stores}
      row={(listed) => (
        <RowCard
          lead={<IconCircle name="storefront" />}
          title={listed.name}
          detail={listed.address}
          onPress={() => setChosenId(listed.id)}
        />
      )}
      empty={{ icon: 'storefront-outline', title: t('noStores') }}
    />
  );
}
