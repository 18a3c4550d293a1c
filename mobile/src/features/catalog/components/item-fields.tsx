import { routes, type Item } from '@backoffice/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormNumber, PickerBox, useField } from '@/components/form';
import { Button, LookupSheet, Text } from '@/components/ui';
import { useUnits } from '@/features/stock/use-units';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import type { ProductFormProps } from '../product-form';
import { useSavedItems } from '../use-catalog';

interface SheetProps {
  title: string;
  selectedId: string | undefined;
  onPick: (item: Item) => void;
  onClear?: () => void;
  onClose: () => void;
}

function ItemSheet({ onClear, ...sheet }: SheetProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const { unitName } = useUnits();
  const search = useSearch();
  const items = useList(routes.listItems, { brandId: useScope().brandId, q: search.q });
  const footer =
    items.data?.length === 0 ? (
      <Text kind="small">{t('noItems')}</Text>
    ) : (
      onClear && sheet.selectedId && <Button kind="outline" label={t('common:none')} onPress={onClear} />
    );
  return (
    <LookupSheet
      {...sheet}
      search={search}
      list={items}
      describe={({ name, unit }) => ({ label: name, detail: unitName(unit) })}
      footer={footer}
    />
  );
}

interface Props extends ProductFormProps {
  /** The ingredient or add-on that uses a quantity of the item. Without it, this is the product's own stocked item. */
  at?: `recipe.${number}` | `addonGroups.${number}.options.${number}`;
  label: string;
  hint?: string;
  optional?: boolean;
  /** A field that shares the row, ahead of the item. */
  children?: ReactNode;
}

export function ItemFields({ form, at, optional, children, ...text }: Props) {
  const { t } = useTranslation(['catalog', 'common']);
  const { unitName } = useUnits();
  const { value, onChange, error } = useField({ form, name: at ? `${at}.itemId` : 'itemId' });
  const { data: saved = [] } = useSavedItems();
  const [picked, setPicked] = useState<Item>();
  const [isPicking, setIsPicking] = useState(false);
  const item = [picked, ...saved].find((known) => known?.id === value);
  function pick(next?: Item) {
    if (!next && at) form.setValue(`${at}.qty`, null, { shouldDirty: true });
    setPicked(next);
    onChange(next?.id ?? null);
    setIsPicking(false);
  }
  const unnamed = value ? '…' : optional ? t('common:none') : undefined;
  return (
    <View className="flex-row flex-wrap gap-3">
      {children ? <View className="shrink grow basis-32">{children}</View> : null}
      <View className="shrink grow basis-32">
        <PickerBox {...text} shown={item?.name ?? unnamed} error={error} onPress={() => setIsPicking(true)} />
      </View>
      {at && (value || !optional) ? (
        <View className="shrink grow basis-24">
          <FormNumber
            form={form}
            name={`${at}.qty`}
            kind="quantity"
            label={t('quantity')}
            suffix={item && unitName(item.unit)}
            placeholder={optional ? '1' : undefined}
            whenEmpty={optional ? null : undefined}
          />
        </View>
      ) : null}
      {isPicking && (
        <ItemSheet
          title={text.label}
          selectedId={item?.id}
          onPick={pick}
          onClear={optional ? pick : undefined}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
