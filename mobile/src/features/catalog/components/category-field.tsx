import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, FieldWithAction, PickerBox, useField } from '@/components/form';
import type { ProductFormProps } from '../product-form';
import { useCategories } from '../use-catalog';
import { CategorySheet } from './category-sheet';

export function CategoryField({ form }: ProductFormProps) {
  const { t } = useTranslation('catalog');
  const { data: categories } = useCategories();
  const { value, onChange, error } = useField({ form, name: 'categoryId' });
  const [isAdding, setIsAdding] = useState(false);
  const add = () => setIsAdding(true);
  const field = { label: t('category'), error };
  const options = (categories ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FieldWithAction icon="add-circle-outline" label={t('addCategory')} onPress={add}>
      {categories?.length === 0 ? (
        <PickerBox {...field} shown={undefined} onPress={add} />
      ) : (
        <ChoiceBox {...field} options={options} value={value} onChange={onChange} />
      )}
      {isAdding && <CategorySheet onSaved={({ id }) => onChange(id)} onClose={() => setIsAdding(false)} />}
    </FieldWithAction>
  );
}
