import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '@/components/ui';
import type { ProductFormProps } from '../productForm';
import { ItemFields } from './ItemFields';
import { Removable } from './Removable';

export function RecipeSection({ form }: ProductFormProps) {
  const { t } = useTranslation('catalog');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'recipe' });
  return (
    <Section title={t('recipe')} detail={t('recipeDetail')}>
      {fields.map(({ id }, index) => (
        <Removable key={id} label={t('removeIngredient')} onRemove={() => remove(index)}>
          <ItemFields form={form} at={`recipe.${index}`} label={t('ingredient')} />
        </Removable>
      ))}
      <Button
        kind="outline"
        icon="add"
        label={t('addIngredient')}
        onPress={() => append({ itemId: '', qty: 1 }, { shouldFocus: false })}
      />
      {fields.length === 0 && <ItemFields form={form} label={t('stockedItem')} hint={t('stockedItemHint')} optional />}
    </Section>
  );
}
