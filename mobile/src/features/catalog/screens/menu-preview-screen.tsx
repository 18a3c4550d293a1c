import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Frame, Loaded, Notice, Placeholder } from '@/components/ui';
import { onServer } from '@/config/server-address';
import { useRead } from '@/hooks/use-read';
import { StoreChoice, useChosenStore } from '../components/store-choice';
import { WebPage } from '../components/web-page';

function StoreMenu({ id }: { id: string }) {
  const { t } = useTranslation('catalog');
  const preview = useRead(routes.getMenuPreview, { id });
  return (
    <Loaded reading={preview}>
      {({ previewUrl }) => <WebPage key={previewUrl} url={onServer(previewUrl)} title={t('onlineMenu')} />}
    </Loaded>
  );
}

export function MenuPreviewScreen() {
  const { t } = useTranslation('catalog');
  const choice = useChosenStore('catalog.edit');
  const { store, stores } = choice;
  return (
    <Frame title={t('onlineMenu')} subtitle={store?.name}>
      <Loaded reading={stores}>
        {(all) =>
          store ? (
            <>
              {(all.length > 1 || !store.onlineOrdering) && (
                <View className="gap-3 border-b border-line bg-card px-4 py-3">
                  <StoreChoice {...choice} />
                  {!store.onlineOrdering && <Notice title={t('orderingOff')} detail={t('orderingOffDetail')} />}
                </View>
              )}
              <StoreMenu id={store.id} />
            </>
          ) : (
            <Placeholder icon="storefront-outline" title={t('noStores')} detail={t('noStoresDetail')} />
          )
        }
      </Loaded>
    </Frame>
  );
}
