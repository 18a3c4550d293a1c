import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow, Chips, Frame, Loaded, Notice, Placeholder } from '@/components/ui';
import { onServer } from '@/config/server-address';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';
import { WebPage } from '../components/web-page';

export function MenuPreviewScreen() {
  const { t } = useTranslation(['catalog', 'common']);
  const { storeId } = useScope();
  const stores = useStores();
  const [chosenId, setChosenId] = useState(storeId);
  const store = stores.data?.find(({ id }) => id === chosenId) ?? stores.data?.[0];
  return (
    <Frame title={t('onlineMenu')} subtitle={store?.name}>
      <Loaded reading={stores}>
        {(all) =>
          store ? (
            <>
              {all.length > 1 && (
                <View className="border-b border-line bg-card px-4 py-1">
                  <ChipRow>
                    <Chips
                      label={t('common:store')}
                      options={all.map(({ id, name }) => ({ value: id, label: name }))}
                      value={store.id}
                      onChange={setChosenId}
                    />
                  </ChipRow>
                </View>
              )}
              {!store.onlineOrdering && (
                <View className="p-4">
                  <Notice title={t('orderingOff')} />
                </View>
              )}
              {/* Not menuUrl: a browser may frame the menu only from the app's own origin. */}
              <WebPage key={store.id} url={onServer(`/menu/${store.publicSlug}`)} title={t('onlineMenu')} />
            </>
          ) : (
            <Placeholder icon="storefront-outline" title={t('noStores')} detail={t('noStoresDetail')} />
          )
        }
      </Loaded>
    </Frame>
  );
}
