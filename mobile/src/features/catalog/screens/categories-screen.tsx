import type { Category } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, RowCard } from '@/components/ui';
import { CategorySheet } from '../components/category-sheet';
import { useCategories } from '../use-catalog';

export function CategoriesScreen() {
  const { t } = useTranslation('catalog');
  const categories = useCategories();
  const [sheet, setSheet] = useState<{ category?: Category }>();
  const add = { label: t('addCategory'), onPress: () => setSheet({}) };
  return (
    <ListScreen
      title={t('categories')}
      list={categories}
      add={add}
      empty={{ icon: 'albums-outline', title: t('noCategories'), detail: t('noCategoriesDetail'), action: add }}
      row={(category) => <RowCard title={category.name} onPress={() => setSheet({ category })} />}
    >
      {sheet && <CategorySheet {...sheet} onClose={() => setSheet(undefined)} />}
    </ListScreen>
  );
}
