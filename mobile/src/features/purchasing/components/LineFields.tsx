import type { StockItem } from '@backoffice/core';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber } from '@/components/form';
import { IconButton, Section } from '@/components/ui';
import { useUnits } from '@/features/inventory/useUnits';
import type { FieldForm } from '@/hooks/useSaveForm';

export type LineItem = Pick<StockItem, 'name' | 'unit' | 'costPer'>;

interface Props<Values extends FieldValues, Valid> {
  form: FieldForm<Values, Valid>;
  item: LineItem;
  detail?: string;
  quantityName: Path<Values>;
  costName: Path<Values>;
  onRemove: (() => void) | undefined;
}

/** The quantity and cost of one item, on an order or a receipt. */
export function LineFields<Values extends FieldValues, Valid>({
  form,
  item,
  detail,
  quantityName,
  costName,
  onRemove,
}: Props<Values, Valid>) {
  const { t } = useTranslation('purchasing');
  const { unitName, costUnit } = useUnits();
  return (
    <Section
      title={item.name}
      detail={detail}
      action={
        onRemove && <IconButton icon="trash-outline" label={t('removeItem', { name: item.name })} onPress={onRemove} />
      }
    >
      <FormNumber form={form} name={quantityName} kind="quantity" label={t('quantity')} suffix={unitName(item.unit)} />
      <FormNumber form={form} name={costName} kind="money" label={t('cost', { unit: costUnit(item) })} />
    </Section>
  );
}
