import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldWithAction } from '@/components/form';
import { Button, Section } from '@/components/ui';
import type { ProductFormProps } from '../product-form';
import { ItemFields } from './item-fields';
import { TrackStockFields } from './track-stock-fields';

export function RecipeSection({ form }: ProductFormProps) {
  const { t } = useTranslation('catalog');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'recipe' });
  const [itemId, tracksStock] = useWatch({ control: form.control, name: ['itemId', 'tracksStock'] });
  return (
    <Section title={t('recipe')} detail={t('recipeDetail')}>
      {(tracksStock || (fields.length === 0 && !itemId)) && <TrackStockFields form={form} />}
      {fields.map(({ id }, index) => (
        <FieldWithAction key={id} label={t('removeIngredient')} icon="trash-outline" onPress={() => remove(index)}>
          <ItemFields form={form} at={`recipe.${index}`} label={t('ingredient')} />
        </FieldWithAction>
      ))}
      {!tracksStock && (
        <Button
          kind="outline"
          icon="add"
          label={t('addIngredient')}
          onPress={() => append({ itemId: '', qty: 1 }, { shouldFocus: false })}
        />
      )}
      {fields.length === 0 && !tracksStock && (
        <ItemFields form={form} label={t('stockedItem')} hint={t('stockedItemHint')} optional />
      )}
    </Section>
  );
}
