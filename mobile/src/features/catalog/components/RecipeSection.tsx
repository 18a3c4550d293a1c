import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Loaded, Section, Text } from '@/components/ui';
import type { ProductFormProps } from '../productForm';
import { useItems } from '../useCatalog';
import { ItemChoice, ItemUsage } from './ItemFields';

export function RecipeSection({ form }: ProductFormProps) {
  const { t } = useTranslation('catalog');
  const items = useItems();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'recipe' });
  return (
    <Section title={t('recipe')} detail={t('recipeDetail')}>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3 border-t border-line pt-4">
          <ItemUsage form={form} at={`recipe.${index}`} label={t('ingredient')} />
          <Button kind="link" label={t('removeIngredient')} onPress={() => remove(index)} className="self-end" />
        </View>
      ))}
      <Loaded reading={items}>
        {({ length }) =>
          length === 0 ? (
            <Text kind="small">{t('noItems')}</Text>
          ) : (
            <>
              <Button
                kind="outline"
                icon="add"
                label={t('addIngredient')}
                onPress={() => append({ itemId: '', qty: 1 }, { shouldFocus: false })}
              />
              {fields.length === 0 && (
                <ItemChoice form={form} name="itemId" label={t('stockedItem')} hint={t('stockedItemHint')} optional />
              )}
            </>
          )
        }
      </Loaded>
    </Section>
  );
}
