import { routes, type Product } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/components/form';
import { ListScreen, Notice } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useAction } from '@/hooks/use-save';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { StoreChoice, useChosenStore } from '../components/store-choice';

function SoldOutRow({ product: { id, name, soldOut, outOfStock }, storeId }: { product: Product; storeId: string }) {
  const { t } = useTranslation('catalog');
  const { run } = useAction();
  const mark = (isSoldOut: boolean) =>
    run((send) => send(routes.markSoldOut, { id, storeId, soldOut: isSoldOut }), {
      done: t(isSoldOut ? 'markedSoldOut' : 'unmarkedSoldOut', { name }),
    });
  return (
    <View className="rounded-2xl border border-line bg-card px-4 py-2">
      <SwitchRow
        label={name}
        hint={outOfStock ? t('outOfStock') : undefined}
        value={soldOut === true}
        onChange={mark}
      />
    </View>
  );
}

export function SoldOutScreen() {
  const { t } = useTranslation('catalog');
  const search = useSearch();
  const choice = useChosenStore('orders.sell');
  const { store, stores } = choice;
  const query = { brandId: useScope().brandId, storeId: store?.id, active: true, q: search.q };
  const products = useList(routes.listProducts, query, { live: true, enabled: store !== undefined });
  const lacking = store ? 'noProducts' : 'noStores';
  return (
    <ListScreen<Product>
      title={t('markSoldOut')}
      subtitle={store?.name}
      list={store ? products : { ...stores, data: stores.data && [] }}
      search={search}
      lead={
        <View className="gap-3">
          <StoreChoice {...choice} />
          <Notice title={t('markSoldOutDetail')} />
        </View>
      }
      empty={{ icon: 'pricetags-outline', title: t(lacking), detail: t(store ? 'noProductsToRead' : 'noStoresDetail') }}
      row={(product) => <SoldOutRow product={product} storeId={store?.id ?? ''} />}
    />
  );
}
