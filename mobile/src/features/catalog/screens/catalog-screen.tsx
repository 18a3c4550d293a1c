import { routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ListScreen, Text } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useOpen } from '@/navigation/use-open';
import { CategoryChips } from '../components/category-chips';
import { ProductRow } from '../components/product-row';
import { useCategories } from '../use-catalog';

export function CatalogScreen() {
  const { t } = useTranslation(['catalog', 'common']);
  const { brandId } = useScope();
  const { open } = useOpen();
  const search = useSearch();
  const { data: categories = [] } = useCategories();
  const [chosenId, setChosenId] = useState<string>();
  // The chosen category may have been deleted since.
  const categoryId = categories.find(({ id }) => id === chosenId)?.id;
  const products = useList(routes.listProducts, { brandId, categoryId, q: search.q, orderBy: 'category' });
  const add = { label: t('addProduct'), onPress: () => open('ProductEdit', { categoryId }) };
  return (
    <ListScreen
      title={t('common:screens.Catalog')}
      list={products}
      search={search}
      add={add}
      filters={
        <>
          <Chip icon="create-outline" label={t('categories')} selected={false} onPress={() => open('Categories')} />
          <CategoryChips value={categoryId} onChange={setChosenId} />
        </>
      }
      empty={{ icon: 'pricetags-outline', title: t('noProducts'), detail: t('noProductsDetail'), action: add }}
      row={(product, index) => (
        <View className="gap-2">
          {products.data?.[index - 1]?.categoryId !== product.categoryId && (
            <Text kind="heading" role="heading" aria-level={2} className="px-1">
              {categories.find(({ id }) => id === product.categoryId)?.name}
            </Text>
          )}
          <ProductRow product={product} onPress={() => open('ProductEdit', { id: product.id })} />
        </View>
      )}
      footer={
        <Button kind="outline" icon="globe-outline" label={t('previewMenu')} onPress={() => open('MenuPreview')} />
      }
    />
  );
}
