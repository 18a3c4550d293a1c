import { routes, type Store } from '@backoffice/core';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useStores } from '@/hooks/use-stores';
import { useParams } from '@/navigation/use-open';

export type StorePageName = 'OnlineOrdering' | 'OrderFlow' | 'PaymentMethods' | 'ReceiptDefaults';

export interface StorePageProps {
  title: string;
  store: Store;
}

/** Gives a page the store that it was opened for, from the list of stores until its own reading arrives. */
export function StorePage({ name, page: Page }: { name: StorePageName; page: ComponentType<StorePageProps> }) {
  const { t } = useTranslation('storeSettings');
  const { storeId } = useParams<StorePageName>();
  const listed = useStores().data?.find(({ id }) => id === storeId);
  const reading = useRead(routes.getStore, { id: storeId });
  const store = reading.data ?? listed;
  const title = t(`screens.${name}`);
  if (store) return <Page title={title} store={store} />;
  return (
    <Screen title={title}>
      <Loaded reading={reading}>{() => null}</Loaded>
    </Screen>
  );
}
