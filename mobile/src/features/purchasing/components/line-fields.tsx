import type { StockItem } from '@backoffice/core';
import { memo, startTransition, useEffect, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormNumber } from '@/components/form';
import { IconButton, Section } from '@/components/ui';
import { useUnits } from '@/features/stock/use-units';
import type { FieldForm } from '@/hooks/use-save-form';

export type LineItem = Pick<StockItem, 'name' | 'unit' | 'costPer'>;

interface Props<Values extends FieldValues, Valid> {
  form: FieldForm<Values, Valid>;
  item: LineItem;
  detail?: string;
  quantityName: Path<Values>;
  costName: Path<Values>;
  emptyQuantity?: number;
  onRemove?: () => void;
}

const SCREENFUL = 5;

/** How many lines to draw: a screenful at a time, so that no key waits for the rest. It leaves room for one more. */
export function useDrawnLines(lineCount: number): number {
  const [drawn, setDrawn] = useState(SCREENFUL);
  useEffect(() => {
    if (drawn <= lineCount) startTransition(() => setDrawn(drawn + SCREENFUL));
  }, [drawn, lineCount]);
  return drawn;
}

function Line<Values extends FieldValues, Valid>({
  form,
  item,
  detail,
  quantityName,
  costName,
  emptyQuantity,
  onRemove,
}: Props<Values, Valid>) {
  const { t } = useTranslation(['purchasing', 'stock']);
  const { unitName, costUnit } = useUnits();
  return (
    <Section
      title={item.name}
      detail={detail}
      action={
        onRemove && (
          <IconButton icon="trash-outline" label={t('stock:removeItem', { name: item.name })} onPress={onRemove} />
        )
      }
    >
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-36">
          <FormNumber
            form={form}
            name={quantityName}
            kind="quantity"
            label={t('quantity')}
            suffix={unitName(item.unit)}
            whenEmpty={emptyQuantity}
          />
        </View>
        <View className="grow basis-36">
          <FormNumber form={form} name={costName} kind="money" label={t('cost', { unit: costUnit(item) })} />
        </View>
      </View>
    </Section>
  );
}

/** The quantity and cost of one item, on an order or a receipt. Its fields follow the form by themselves. */
export const LineFields = memo(Line, (before, after) =>
  (['item', 'detail', 'quantityName'] as const).every((prop) => before[prop] === after[prop]),
) as typeof Line;
