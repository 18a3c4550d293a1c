import type { Product } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button, ChipRow, Icon, Loaded, Pill, Placeholder, SearchBox, Sheet, Tappable, Text } from '@/components/ui';
import { CategoryChips } from '@/features/catalog/components/category-chips';
import { ProductPhoto } from '@/features/catalog/components/product-photo';
import { useProductsForSale } from '@/features/catalog/use-catalog';
import { useFormat } from '@/hooks/use-format';
import { useSearch } from '@/hooks/use-search';
import type { SaleLines } from '../use-sale-lines';
import { AddonSheet } from './addon-sheet';
import { RefusalNotice } from './refusal-notice';

function PickerRow({ product, count, onPress }: { product: Product; count: number; onPress: () => void }) {
  const { money, number } = useFormat();
  return (
    <Tappable
      role="button"
      repeats={product.addonGroups.length === 0}
      onPress={onPress}
      className="flex-row items-center gap-3 px-5 py-2 active:bg-grey-tint"
    >
      <ProductPhoto url={product.photoUrl} side={48} />
      <View className="flex-1">
        <Text kind={count > 0 ? 'strong' : 'body'} numberOfLines={2}>
          {product.name}
        </Text>
        <Text kind="small">{money(product.priceMinor)}</Text>
      </View>
      <View aria-live="polite">{count > 0 && <Pill tone="red" label={`× ${number(count)}`} />}</View>
      <Icon name="add-circle" size={28} color="brand" />
    </Tappable>
  );
}

/** Stays open, so that each further product is one tap. */
export function ProductPicker({ lines, onClose }: { lines: SaleLines; onClose: () => void }) {
  const { t } = useTranslation(['orders', 'common']);
  const { money } = useFormat();
  const search = useSearch();
  const [categoryId, setCategoryId] = useState<string>();
  const products = useProductsForSale({ categoryId, q: search.q });
  const [customised, setCustomised] = useState<Product>();
  const { priced, totals, refusal, add } = lines;
  const countOf = ({ id }: Product) => priced.reduce((sum, line) => sum + (line.productId === id ? line.qty : 0), 0);
  const empty =
    search.q || categoryId
      ? { title: t('common:noMatches'), detail: t('common:noMatchesDetail') }
      : { title: t('nothingForSale'), detail: t('nothingForSaleDetail') };
  return (
    <Sheet
      title={t('addProduct')}
      onClose={onClose}
      holdsList
      footer={
        <>
          {refusal && <RefusalNotice refusal={refusal} />}
          <Button
            label={[t('common:done'), totals && money(totals.totalMinor)].filter(Boolean).join(' · ')}
            onPress={onClose}
          />
        </>
      }
    >
      <View className="h-[620px] shrink">
        <View className="gap-1 px-4 pt-3">
          <SearchBox search={search} />
          <ChipRow>
            <CategoryChips value={categoryId} onChange={setCategoryId} />
          </ChipRow>
        </View>
        <FlatList
          key={`${categoryId} ${search.q}`}
          data={products.data}
          extraData={priced}
          onEndReached={products.loadMore}
          onEndReachedThreshold={2}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          renderItem={({ item }) => (
            <PickerRow
              product={item}
              count={countOf(item)}
              onPress={() => (item.addonGroups.length > 0 ? setCustomised(item) : add(item, []))}
            />
          )}
          ListEmptyComponent={
            <View>
              <Loaded reading={products}>{() => <Placeholder icon="pricetags-outline" {...empty} />}</Loaded>
            </View>
          }
        />
      </View>
      {customised && (
        <AddonSheet
          product={customised}
          onAdd={(optionIds) => {
            add(customised, optionIds);
            setCustomised(undefined);
          }}
          onClose={() => setCustomised(undefined)}
        />
      )}
    </Sheet>
  );
}
