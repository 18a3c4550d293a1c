import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormChoice } from '@/components/form';
import { Button } from '@/components/ui';
import type { ProductFormProps } from '../productForm';
import { useCategories } from '../useCatalog';
import { CategorySheet } from './CategorySheet';

export function CategoryField({ form }: ProductFormProps) {
  const { t } = useTranslation('catalog');
  const { data: categories = [] } = useCategories();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <View>
      <FormChoice
        form={form}
        name="categoryId"
        label={t('category')}
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Button
        kind="link"
        icon="add"
        label={t('addCategory')}
        onPress={() => setIsAdding(true)}
        className="self-start"
      />
      {isAdding && (
        <CategorySheet
          onSaved={({ id }) => form.setValue('categoryId', id, { shouldDirty: true, shouldValidate: true })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}
