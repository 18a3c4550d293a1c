import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldWithAction, FormNumber, FormText } from '@/components/form';
import { Button, Section } from '@/components/ui';
import type { ProductFormProps } from '../product-form';
import { ItemFields } from './item-fields';

const blankOption = { name: '', priceDeltaMinor: 0, itemId: null, qty: null };

function AddonGroup({ form, index, onRemove }: ProductFormProps & { index: number; onRemove: () => void }) {
  const { t } = useTranslation('catalog');
  const group = `addonGroups.${index}` as const;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: `${group}.options` });
  return (
    <View className="gap-3 border-t border-line pt-4">
      <FieldWithAction label={t('removeGroup')} icon="trash-outline" onPress={onRemove}>
        <FormText form={form} name={`${group}.name`} label={t('groupName')} />
      </FieldWithAction>
      <View className="flex-row gap-3">
        {(['minChoices', 'maxChoices'] as const).map((bound) => (
          <View key={bound} className="flex-1">
            <FormNumber form={form} name={`${group}.${bound}`} kind="whole" label={t(bound)} />
          </View>
        ))}
      </View>
      {fields.map(({ id }, place) => (
        <View key={id} className="gap-3 rounded-2xl border border-line p-3">
          <FieldWithAction label={t('removeOption')} icon="trash-outline" onPress={() => remove(place)}>
            <FormText form={form} name={`${group}.options.${place}.name`} label={t('optionName')} />
          </FieldWithAction>
          <ItemFields form={form} at={`${group}.options.${place}`} label={t('usesItem')} optional>
            <FormNumber
              form={form}
              name={`${group}.options.${place}.priceDeltaMinor`}
              kind="money"
              signed
              whenEmpty={0}
              label={t('priceDelta')}
            />
          </ItemFields>
        </View>
      ))}
      <Button
        kind="link"
        icon="add"
        label={t('addOption')}
        onPress={() => append(blankOption)}
        className="self-start"
      />
    </View>
  );
}

export function AddonGroups({ form }: ProductFormProps) {
  const { t } = useTranslation('catalog');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'addonGroups' });
  return (
    <Section title={t('addons')} detail={t('addonsDetail')}>
      {fields.map(({ id }, index) => (
        <AddonGroup key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        kind="outline"
        icon="add"
        label={t('addGroup')}
        onPress={() => append({ name: '', minChoices: 0, maxChoices: 1, options: [blankOption] })}
      />
    </Section>
  );
}
