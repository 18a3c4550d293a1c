import { routes, type Product } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ListScreen, Text } from '@/components/ui';
import { useImportAction } from '@/features/imports/kinds';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useOpen } from '@/navigation/use-open';
import { CategoryChips } from '../components/category-chips';
import { ProductRow } from '../components/product-row';
import { ProductSheet } from '../components/product-sheet';
import { useCategories } from '../use-catalog';

export function CatalogScreen() {
  const { t } = useTranslation(['catalog', 'common']);
  const { brandId, storeFilter } = useScope();
  const { open, canOpen } = useOpen();
  const search = useSearch();
  const { data: categories = [] } = useCategories();
  const [chosenId, setChosenId] = useState<string>();
  const [shown, setShown] = useState<Product>();
  const mayEdit = canOpen('ProductEdit');
  // The chosen category may have been deleted since.
  const categoryId = categories.find(({ id }) => id === chosenId)?.id;
  const products = useList(routes.listProducts, {
    ...storeFilter,
    brandId,
    categoryId,
    q: search.q,
    orderBy: 'category',
  });
  const add = { label: t('addProduct'), onPress: () => open('ProductEdit', { categoryId }) };
  const importAction = useImportAction('products');
  const soldOut = canOpen('SoldOut') && {
    icon: 'ban-outline' as const,
    label: t('markSoldOut'),
    onPress: () => open('SoldOut'),
  };
  const preview = { icon: 'globe-outline' as const, label: t('previewMenu'), onPress: () => open('MenuPreview') };
  const mainAction = mayEdit ? preview : soldOut;
  return (
    <ListScreen
      title={t('common:screens.Catalog')}
      list={products}
      search={search}
      add={mayEdit && add}
      filters={
        <>
          {canOpen('Categories') && (
            <Chip icon="create-outline" label={t('categories')} selected={false} onPress={() => open('Categories')} />
          )}
          <CategoryChips value={categoryId} onChange={setChosenId} />
        </>
      }
      empty={{
        icon: 'pricetags-outline',
        title: t('noProducts'),
        ...(mayEdit ? { detail: t('noProductsDetail'), action: add } : { detail: t('noProductsToRead') }),
      }}
      row={(product, index) => (
        <View className="gap-2">
          {products.data?.[index - 1]?.categoryId !== product.categoryId && (
            <Text kind="heading" role="heading" aria-level={2} className="px-1">
              {categories.find(({ id }) => id === product.categoryId)?.name}
            </Text>
          )}
          <ProductRow
            product={product}
            onPress={() => (mayEdit ? open('ProductEdit', { id: product.id }) : setShown(product))}
          />
        </View>
      )}
      actions={[mayEdit && soldOut, importAction]}
      footer={mainAction && <Button kind="outline" {...mainAction} />}
    >
      {shown && <ProductSheet product={shown} onClose={() => setShown(undefined)} />}
    </ListScreen>
  );
}
