import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, FormNumber, useField } from '@/components/form';
import type { ProductFormProps } from '../productForm';
import { useItems } from '../useCatalog';

type Usage = `recipe.${number}` | `addonGroups.${number}.options.${number}`;

interface ChoiceProps extends ProductFormProps {
  name: 'itemId' | `${Usage}.itemId`;
  label: string;
  hint?: string;
  optional?: boolean;
  onCleared?: () => void;
}

export function ItemChoice({ form, name, optional, onCleared, ...text }: ChoiceProps) {
  const { t } = useTranslation();
  const { data: items = [] } = useItems();
  const { value, onChange, error } = useField({ form, name });
  const options = items.map((item) => ({ value: item.id, label: item.name, detail: item.unit }));
  const choose = (itemId: unknown) => {
    if (!itemId) onCleared?.();
    onChange(itemId);
  };
  return (
    <ChoiceBox
      {...text}
      options={optional ? [{ value: null, label: t('none') }, ...options] : options}
      value={value}
      onChange={choose}
      error={error}
    />
  );
}

/** A stock item, and how much of it an ingredient or an add-on uses. */
export function ItemUsage({
  form,
  at,
  label,
  optional,
}: ProductFormProps & { at: Usage; label: string; optional?: boolean }) {
  const { t } = useTranslation('catalog');
  const itemId = useWatch({ control: form.control, name: `${at}.itemId` });
  const unit = useItems().data?.find(({ id }) => id === itemId)?.unit;
  return (
    <>
      <ItemChoice
        form={form}
        name={`${at}.itemId`}
        label={label}
        optional={optional}
        onCleared={() => form.setValue(`${at}.qty`, null, { shouldDirty: true })}
      />
      {itemId || !optional ? (
        <FormNumber
          form={form}
          name={`${at}.qty`}
          kind="quantity"
          label={t('quantity')}
          suffix={unit}
          placeholder={optional ? '1' : undefined}
          whenEmpty={optional ? null : undefined}
        />
      ) : null}
    </>
  );
}
